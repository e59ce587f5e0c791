"""Instances a plant mesh with a random turn and size."""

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


def add_row(mesh: Mesh, start: Point2D, end: Point2D, count: int, scale: float = 1, jitter: float = 0.1) -> None:
    points = np.linspace(start, end, count).tolist()
    add_plants(mesh, [(random.gauss(x, jitter), random.gauss(y, jitter)) for x, y in points], scale)


def add_drift(mesh: Mesh, center: Point2D, radii: Point2D, count: int, scale: float = 1) -> None:
    """Spread `count` plants evenly over an ellipse."""
    phase = random.uniform(0, 6)
    polar = [(sqrt((index + 0.5) / count), phase + index * GOLDEN_ANGLE) for index in range(count)]
    add_plants(mesh, [(center[0] + radii[0] * r * cos(a), center[1] + radii[1] * r * sin(a)) for r, a in polar], scale)


def add_hedge(mesh: Mesh, start: Point2D, end: Point2D, scale: float = 1) -> None:
    """Join square shrubs along an axis-aligned line."""
    count = int(dist(start, end) / (0.8 * scale)) + 2
    for x, y in np.linspace(start, end, count).tolist():
        with use_frame((x, y, 0), yaw=90 * random.randrange(4), scale=scale):
            add_object(mesh)
