"""Pots, lights and other small garden objects."""

from math import dist

import numpy as np
from bpy.types import Material, Mesh

from artwork.geometry.curves import add_tube
from artwork.geometry.solids import add_boxes, add_cylinder, add_lathe, add_prism, add_sphere
from artwork.geometry.transforms import Point, Point2D, use_frame
from artwork.materials.surfaces import create_emitter, create_mineral_material, create_paint
from artwork.outdoor.materials import FIXTURE_COLOR, create_water
from artwork.outdoor.plants.planting import add_plants
from artwork.rendering.lights import add_point_light

CABLE_SAG = 0.28
POT_PROFILE = (
    (0, 0),
    (0.62, 0),
    (0.85, 0.7),
    (0.96, 1.4),
    (0.95, 1.75),
    (1.04, 1.78),
    (1.04, 1.92),
    (0.9, 1.92),
    (0.88, 1.7),
    (0, 1.7),
)


def add_potted_plant(base: Point, radius: float, color: str, plant: Mesh, plant_scale: float = 1) -> None:
    with use_frame(base, scale=radius):
        add_lathe(POT_PROFILE, create_mineral_material(color, 0.45, 1.5))
    add_plants(plant, [base[:2]], plant_scale, base[2] + radius * 1.8)


def add_path_light(position: Point2D) -> None:
    black = create_paint(FIXTURE_COLOR)
    with use_frame((*position, 0)):
        add_cylinder((0, 0, 0), 0.035, 0.44, black)
        add_cylinder((0, 0, 0.44), 0.032, 0.07, create_emitter("#FFC27A", 9)).visible_shadow = False
        add_cylinder((0, 0, 0.51), 0.06, 0.02, black)
        add_point_light((0, 0, 0.49), 5, "#FFB870", 0.01)


def add_string_lights(start: Point, end: Point) -> None:
    fractions = np.linspace(0, 1, int(dist(start, end) / 0.4) + 2)
    points = np.linspace(start, end, len(fractions))
    points[:, 2] -= 4 * CABLE_SAG * fractions * (1 - fractions)
    add_tube(points.tolist(), 0.006, create_paint(FIXTURE_COLOR))
    bulb = create_emitter("#FFAE50", 9)
    for x, y, z in points[1:-1].tolist():
        add_sphere((x, y, z - 0.05), 0.024, bulb)


def add_stone_lantern(position: Point2D, material: Material) -> None:
    with use_frame((*position, 0)):
        add_lathe([(0.3, 0), (0.3, 0.1), (0.13, 0.16), (0.11, 0.55), (0.28, 0.66), (0.28, 0.73), (0, 0.73)], material)
        add_boxes([((x, y, 0.86), (0.08, 0.08, 0.28)) for x in (-0.13, 0.13) for y in (-0.13, 0.13)], material)
        add_cylinder((0, 0, 0.73), 0.1, 0.26, create_emitter("#FFC27A", 1.5))
        add_lathe([(0, 0.99), (0.46, 0.99), (0.48, 1.05), (0.24, 1.13), (0.06, 1.26), (0, 1.26)], material)
        add_sphere((0, 0, 1.32), 0.075, material)


def add_fountain(position: Point2D, material: Material) -> None:
    basin = [(0.85, 0), (0.85, 0.36), (0.92, 0.38), (0.92, 0.46), (0.76, 0.46), (0.76, 0.2)]
    column = [
        (0.2, 0.2),
        (0.1, 0.6),
        (0.15, 0.8),
        (0.42, 0.95),
        (0.48, 1.06),
        (0.08, 1.04),
        (0.06, 1.3),
        (0.24, 1.42),
        (0.05, 1.44),
        (0, 1.62),
    ]
    with use_frame((*position, 0)):
        add_lathe(basin + column, material)
        add_cylinder((0, 0, 0), 0.78, 0.39, create_water("#3F8C8C"))


def add_trash_bin(position: Point2D, yaw: float, color: str) -> None:
    plastic = create_paint(color, 0.45)
    with use_frame((*position, 0.03), yaw=yaw):
        add_prism([(-0.21, 0), (0.21, 0), (0.28, 0.95), (-0.28, 0.95)], (-0.28, 0.28), plastic, bevel=0.04)
        add_boxes([((0, 0, 0.93), (0.6, 0.62, 0.05)), ((0, 0, 0.99), (0.58, 0.64, 0.05))], plastic, bevel=0.02)
        for x in (-0.29, 0.23):
            with use_frame((x, 0.24, 0.1), roll=90):
                add_cylinder((0, 0, 0), 0.1, 0.06, create_paint(FIXTURE_COLOR))
