"""Beds, with the headboard at y = 0."""

from math import cos, hypot, pi, sin
from random import uniform

from bpy.types import Material

from artwork.furniture.legs import add_legs
from artwork.geometry.meshes import add_surface, thicken_surface
from artwork.geometry.noise import sample_creases, sample_noise
from artwork.geometry.poses import accept_pose
from artwork.geometry.solids import add_box, add_boxes, add_cylinder, add_sphere
from artwork.geometry.transforms import Point, Point2D, use_frame
from artwork.geometry.upholstery import add_cushion, add_pillow
from artwork.materials.textiles import create_fabric

WIDTH, LENGTH, MATTRESS_TOP = 1.6, 2.05, 0.5


def _add_cover(y_range: Point2D, height_offset: float, overhang: float, thickness: float, material: Material) -> None:
    """Add a cloth `height_offset` above the mattress, with vertical folds where it overhangs."""
    seed = uniform(0, 99)
    radius = 0.07 + height_offset

    def compute_point(u: float, v: float) -> Point:
        flat_x = (u - 0.5) * (WIDTH + 2 * overhang)
        flat_y = y_range[0] + v * (y_range[1] - y_range[0]) + 0.05 * sample_noise(flat_x * 1.5, seed, v)
        x, y = max(0.05 - WIDTH / 2, min(WIDTH / 2 - 0.05, flat_x)), max(flat_y, 0.05 - LENGTH)
        edge_distance = hypot(flat_x - x, flat_y - y)
        angle = min(edge_distance / radius, pi / 2)
        drop = max(0, edge_distance - radius * pi / 2)
        # All layers share one wrinkle field, so that they do not intersect.
        wrinkle = 0.024 * sample_creases(flat_x * 2.2, flat_y * 3.6, 1)
        wrinkle += 0.025 * sample_noise(flat_x * 2, flat_y * 2, 4)
        wrinkle += 0.008 * sample_creases(flat_x * 8, flat_y * 6, seed)
        fold_depth = drop * 0.14 * (1 + sin((flat_y + flat_x * 0.7) * 17 + 4 * sample_noise(flat_x * 2, flat_y * 2, 0)))
        offset_scale = ((radius + wrinkle) * sin(angle) + fold_depth) / max(edge_distance, 1e-6)
        z = MATTRESS_TOP - 0.07 + (radius + wrinkle) * cos(angle) - drop
        return x + (flat_x - x) * offset_scale, y + (flat_y - y) * offset_scale, max(z, 0.02)

    segment_counts = (110, round(abs(y_range[1] - y_range[0]) * 50))
    cover = thicken_surface(add_surface(compute_point, segment_counts, material), thickness)
    cover.modifiers.new("subdivision", "SUBSURF").render_levels = 1


@accept_pose
def add_bed(frame: Material, duvet: Material, accent: Material, blanket: Material | None = None) -> None:
    sheet = create_fabric("#EFEBE3", 300)
    add_box((0, -LENGTH / 2, 0.22), (WIDTH + 0.04, LENGTH, 0.14), frame, bevel=0.015)
    with use_frame((0, -LENGTH / 2, 0)):
        add_legs((WIDTH - 0.1, LENGTH - 0.14), 0.16, frame, 0.035)
    add_cushion((0, -LENGTH / 2, MATTRESS_TOP - 0.11), (WIDTH, LENGTH - 0.04, 0.22), sheet, radius=0.07, bulge=0)
    _add_cover((-LENGTH - 0.3, -0.75), 0.045, 0.33, 0.035, duvet)
    _add_cover((-1.0, -0.66), 0.085, 0.33, 0.04, sheet)
    if blanket:
        _add_cover((-1.98, -1.38), 0.08, 0.46, 0.014, blanket)
    for side in (-1, 1):
        add_pillow((side * 0.39, -0.32, MATTRESS_TOP), sheet, (0.74, 0.5), tilt=22)
        add_pillow((side * 0.38, -0.5, MATTRESS_TOP), duvet, (0.68, 0.44), tilt=32)
    add_pillow((0.04, -0.68, MATTRESS_TOP + 0.06), accent, (0.6, 0.34), tilt=30)


@accept_pose
def add_padded_headboard(material: Material) -> None:
    for index in range(8):
        add_cushion(((index - 3.5) * 0.225, -0.06, 0.68), (0.23, 0.11, 1.0), material, radius=0.05, bulge=0)


@accept_pose
def add_slatted_bed_end(height: float, wood: Material) -> None:
    for x in (-0.86, 0.86):
        add_cylinder((x, -0.04, 0), 0.037, height + 0.04, wood)
        add_sphere((x, -0.04, height + 0.08), 0.05, wood)
    add_boxes([((0, -0.04, z), (1.7, 0.034, 0.09)) for z in (0.3, height - 0.06)], wood, bevel=0.008)
    slats = [((index * 0.15, -0.04, height / 2 + 0.12), (0.06, 0.018, height - 0.38)) for index in range(-5, 6)]
    add_boxes(slats, wood, bevel=0.004)
