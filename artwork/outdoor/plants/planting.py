"""Instances a plant mesh with a random yaw and scale."""

import random
from collections.abc import Iterable
from math import cos, dist, sin, sqrt

import numpy as np
from bpy.types import Mesh

from artwork.geometry.transforms import Point2D, add_object, use_frame
from artwork.outdoor.plants.sampling import GOLDEN_ANGLE


def add_plants(mesh: Mesh, positions: Iterable[Point2D], scale: float = 1, z: float = 0) -> None:
    for x, y in positions:
        with use_frame((x, y, z), yaw=random.uniform(0, 360), scale=scale * random.uniform(0.86, 1.14)):
            add_object(mesh)


def add_row(mesh: Mesh, start: Point2D, end: Point2D, plant_count: int, scale: float = 1, jitter: float = 0.1) -> None:
    points = np.linspace(start, end, plant_count).tolist()
    add_plants(mesh, [(random.gauss(x, jitter), random.gauss(y, jitter)) for x, y in points], scale)


def add_cluster(mesh: Mesh, center: Point2D, radii: Point2D, plant_count: int, scale: float = 1) -> None:
    """Spread `plant_count` plants evenly over an ellipse."""
    phase = random.uniform(0, 6)
    polar_coordinates = [
        (sqrt((index + 0.5) / plant_count), phase + index * GOLDEN_ANGLE) for index in range(plant_count)
    ]
    positions = [
        (center[0] + radii[0] * radius * cos(angle), center[1] + radii[1] * radius * sin(angle))
        for radius, angle in polar_coordinates
    ]
    add_plants(mesh, positions, scale)


def add_hedge(mesh: Mesh, start: Point2D, end: Point2D, scale: float = 1) -> None:
    """Join square shrubs along an axis-aligned line."""
    plant_count = int(dist(start, end) / (0.8 * scale)) + 2
    for x, y in np.linspace(start, end, plant_count).tolist():
        with use_frame((x, y, 0), yaw=90 * random.randrange(4), scale=scale):
            add_object(mesh)
