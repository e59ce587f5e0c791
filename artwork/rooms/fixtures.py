"""Curtains, radiators, outlets and fireplaces, with their backs at y = 0."""

from math import sin, tau
from random import uniform

from bpy.types import Material

from artwork.geometry.curves import add_tube
from artwork.geometry.meshes import add_surface
from artwork.geometry.noise import sample_noise
from artwork.geometry.poses import Pose, accept_pose
from artwork.geometry.solids import add_box, add_boxes, add_sphere
from artwork.geometry.transforms import Point
from artwork.materials.surfaces import (
    create_metal,
    create_mineral_material,
    create_paint,
    create_translucent_material,
    create_wood,
)
from artwork.rooms.plan import Opening, Room


@accept_pose
def add_curtain_panel(width: float, height: float, material: Material) -> None:
    seed = uniform(0, 99)

    def compute_point(u: float, v: float) -> Point:
        drop_fraction = 1 - v
        phase = u * width / 0.1 * tau + 5 * (0.25 + drop_fraction) * sample_noise(u * 4, v * 1.2, seed)
        x = (u - 0.5) * width * (0.9 + 0.14 * drop_fraction) + 0.012 * sin(phase * 2) * drop_fraction
        y = -0.13 + (0.022 + 0.026 * drop_fraction) * sin(phase) + 0.03 * drop_fraction * sample_noise(u * 3, seed, v)
        return x, y, 0.015 + v * height

    add_surface(compute_point, (round(width * 130), 24), material)


def add_curtains(room: Room, window: Opening, material: Material | None = None, panel_width: float = 0.5) -> None:
    """Add a pair of open curtains, of sheer linen unless `material` is given."""
    material = material or create_translucent_material("#EFE9DD", 0.4, 0.95, tint=0)
    height = min(window.top + 0.22, room.height - 0.16)
    rod_half_length = window.width / 2 + panel_width * 0.8
    metal = create_metal("#3A342E", 0.4)
    with room.use_wall(window.wall):
        add_tube(
            [
                (window.center - rod_half_length, -0.13, height + 0.02),
                (window.center + rod_half_length, -0.13, height + 0.02),
            ],
            0.011,
            metal,
        )
        for side in (-1, 1):
            add_curtain_panel(
                Pose(window.center + side * (rod_half_length - panel_width / 2)), panel_width, height, material
            )
            add_sphere((window.center + side * rod_half_length, -0.13, height + 0.02), 0.022, metal)


@accept_pose
def add_radiator(width: float, color: str = "#ECE9E1", height: float = 0.48) -> None:
    paint = create_paint(color, 0.3)
    column_count = round(width / 0.05)
    columns = [
        (((index + 0.5) * 0.05 - width / 2, -0.09, 0.13 + height / 2), (0.034, 0.09, height))
        for index in range(column_count)
    ]
    add_boxes(columns, paint, bevel=0.016)
    pipe_x = width / 2 + 0.04
    add_tube([(-width / 2, -0.09, 0.08 + height), (width / 2, -0.09, 0.08 + height)], 0.018, paint)
    add_tube([(-pipe_x, -0.09, 0.18), (pipe_x, -0.09, 0.18)], 0.018, paint)
    for x in (-pipe_x, pipe_x):
        add_tube([(x, -0.09, 0), (x, -0.09, 0.24)], 0.011, create_metal("#B9B4AA"))


@accept_pose
def add_outlet() -> None:
    add_box((0, -0.004, 0), (0.082, 0.01, 0.082), create_paint("#F2F0EA", 0.3))
    add_boxes([((x, -0.009, 0), (0.007, 0.002, 0.016)) for x in (-0.012, 0.012)], create_paint("#3A3835"))


@accept_pose
def add_fireplace(surround: Material, mantel: Material) -> None:
    """Add a surround 1.3 m wide whose mantel top lies at z = 1.2."""
    soot = create_mineral_material("#25221F", 0.7, 9)
    add_box((0, -0.01, 0.45), (1, 0.02, 0.9), soot)
    add_box((0, -0.25, 0.012), (1.45, 0.5, 0.03), create_mineral_material("#55524E", roughness=0.5))
    add_box((0, -0.1, 0.99), (1.26, 0.2, 0.27), surround)
    add_box((0, -0.115, 1.125), (1.34, 0.23, 0.04), mantel, bevel=0.01)
    add_box((0, -0.14, 1.172), (1.46, 0.28, 0.055), mantel, bevel=0.008)
    for x in (-0.53, 0.53):
        add_box((x, -0.11, 0.55), (0.21, 0.22, 1.1), surround)
        add_boxes(
            [((x, -0.12, z), (0.24, 0.24, height)) for z, height in ((0.1, 0.16), (0.86, 0.04))], surround, bevel=0.005
        )
    log = create_wood("#8A7258", roughness=0.9, tint=0.4)
    for index in range(6):
        x, z = uniform(-0.06, 0.06), 0.07 + index // 2 * 0.07
        add_tube(
            [(x - 0.24, uniform(-0.2, -0.07), z), (x + 0.24, uniform(-0.2, -0.07), z + uniform(0, 0.06))], 0.04, log
        )
