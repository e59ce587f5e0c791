"""Chimneys, steps, posts, railings and fittings."""

from bpy.types import Material

from artwork.geometry.curves import add_tube
from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import Box, add_box, add_boxes, add_cylinder
from artwork.geometry.transforms import Point, Point2D, use_frame
from artwork.materials.surfaces import create_emitter, create_mineral_material, create_paint
from artwork.outdoor.buildings.roofs import list_sides
from artwork.outdoor.buildings.tiling import Tiling, add_tiling
from artwork.outdoor.materials import FIXTURE_COLOR
from artwork.rendering.lights import add_point_light

STEP_RISE = 0.15
STEP_RUN = 0.34


def add_pier(center: Point2D, size: Point, cladding: Tiling, cap_color: str = "#B0AA9E") -> None:
    """A clad box with a stone cap: a pier, a planter or a garden wall."""
    width, depth, height = size
    with use_frame((*center, 0)):
        for yaw, length, distance in list_sides(width, depth):
            with use_frame(yaw=yaw), use_frame((0, -distance, 0)):
                add_tiling(build_outline(-length / 2, 0, length / 2, height), cladding)
        add_box(
            (0, 0, height + 0.03), (width + 0.12, depth + 0.12, 0.07), create_mineral_material(cap_color), bevel=0.008
        )


def add_chimney(center: Point2D, height: float, cladding: Tiling) -> None:
    add_pier(center, (0.85, 0.65, height), cladding)
    add_cylinder((*center, height), 0.12, 0.36, create_mineral_material("#6A5548"))


def add_steps(x: float, y: float, width: float, landing_depth: float, step_count: int, material: Material) -> None:
    """Add `step_count` steps that descend toward -y from a landing against the wall at `y`."""
    for index in range(step_count):
        depth, top = landing_depth + index * STEP_RUN, (step_count - index) * STEP_RISE
        add_box((x, y - depth / 2, top - 0.1), (width - 0.04, depth - 0.04, 0.1), material)
        add_box((x, y - depth / 2, top - 0.025), (width, depth, 0.05), material, bevel=0.008)


def add_post(base: Point, height: float, width: float, material: Material) -> None:
    with use_frame(base):
        collars = [((0, 0, z), (width + 0.06, width + 0.06, 0.12)) for z in (0.06, height - 0.061)]
        add_boxes([((0, 0, height / 2), (width, width, height - 0.01)), *collars], material, bevel=0.005)


def add_railing(start: Point, length: float, height: float, material: Material, picket_width: float = 0.035) -> None:
    """Add a balustrade or a picket fence that runs along +x."""
    spacing = picket_width + 0.08
    pickets = [((i * spacing, 0, height / 2), (picket_width, 0.025, height)) for i in range(int(length / spacing) + 1)]
    rails = [((length / 2, 0.02, height * fraction), (length, 0.05, 0.06)) for fraction in (0.15, 0.88)]
    with use_frame(start):
        add_boxes([*pickets, *rails], material)


def add_downspout(x: float, y: float, height: float, material: Material) -> None:
    add_tube(
        [(x, y - 0.36, height - 0.1), (x, y - 0.09, height - 0.5), (x, y - 0.09, height - 0.6), (x, y - 0.09, 0.1)],
        0.04,
        material,
    )


def add_lantern(center: Point, watts: float = 0, height: float = 0.34) -> None:
    """Add a framed lantern; with `watts`, it also lights what is in front of it."""
    width = height * 0.5
    bars: list[Box] = [((0, 0, side * height / 2), (width + 0.03, width + 0.03, 0.025)) for side in (-1, 1)]
    bars += [((i * width / 2, j * width / 2, 0), (0.016, 0.016, height)) for i in (-1, 1) for j in (-1, 1)]
    with use_frame(center):
        add_boxes(bars, create_paint(FIXTURE_COLOR))
        bulb = add_cylinder((0, 0, -height / 2), width * 0.24, height * 0.62, create_emitter("#FFAE58", 4))
        bulb.visible_shadow = False
        if watts:
            add_point_light((0, -0.02, height * 0.2), watts, "#FFB870", 0.02)
