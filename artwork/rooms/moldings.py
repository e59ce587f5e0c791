"""Baseboards, cornices, wall panels and beams."""

from bpy.types import Material

from artwork.geometry.borders import add_rectangular_frame
from artwork.geometry.curves import build_arc
from artwork.geometry.poses import Pose
from artwork.geometry.solids import add_boxes, add_prism
from artwork.geometry.transforms import Point2D, use_frame
from artwork.materials.surfaces import create_paint, create_wood
from artwork.rooms.plan import TRIM_COLOR, WALLS, Room


def add_molding(room: Room, profile: list[Point2D], material: Material) -> None:
    """Extrude a (projection, z) `profile` along each wall, except at its openings."""
    heights = [z for _, z in profile]
    outline = [(0, heights[0]), *profile, (0, heights[-1])]
    for wall in WALLS:
        with room.use_wall(wall), use_frame(yaw=-90):
            for span in room.get_solid_spans(wall, (min(heights), max(heights))):
                add_prism(outline, span, material)


def add_baseboard(room: Room, color: str = TRIM_COLOR, height: float = 0.13) -> None:
    profile = [(0.02, 0.003), (0.02, height - 0.035), (0.012, height - 0.025), (0.012, height - 0.008), (0.005, height)]
    add_molding(room, profile, create_paint(color, 0.35))


def add_cornice(room: Room, color: str = TRIM_COLOR) -> None:
    top = room.height
    cove = build_arc(0.075, 180, 90, (0.1, top - 0.1))
    profile = [(0.012, top - 0.14), (0.012, top - 0.115), (0.025, top - 0.115), *cove, (0.12, top - 0.025), (0.12, top)]
    add_molding(room, profile, create_paint(color))


def add_dado(room: Room, height: float, material: Material) -> None:
    """Cover the walls up to `height` and cap the covering with a rail."""
    add_molding(room, [(0.006, 0), (0.006, min(height, 0.5))], material)
    add_molding(room, [(0.006, 0.5), (0.006, height)], material)
    add_molding(
        room, [(0.014, height - 0.05), (0.02, height - 0.015), (0.034, height), (0.034, height + 0.02)], material
    )


def add_wall_panels(x_ranges: list[Point2D], z_ranges: list[Point2D], material: Material) -> None:
    for left, right in x_ranges:
        for bottom, top in z_ranges:
            pose = Pose((left + right) / 2, -0.004, (bottom + top) / 2)
            add_rectangular_frame(pose, (right - left, top - bottom), material)
            add_rectangular_frame(pose, (right - left - 0.055, top - bottom - 0.055), material, 0.012, 0.009)


def add_beams(room: Room, color: str, spacing: float = 0.9) -> None:
    beam_count = round(room.width / spacing)
    centers = [
        (room.width * ((index + 0.5) / beam_count - 0.5), -room.depth / 2, room.height - 0.08)
        for index in range(beam_count)
    ]
    add_boxes([(center, (0.14, room.depth, 0.17)) for center in centers], create_wood(color, "y", 0.7), bevel=0.008)
