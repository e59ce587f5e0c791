"""Splines, arcs and tubes."""

from collections.abc import Sequence
from math import cos, radians, sin, tau
from typing import TypeVar, cast

import numpy as np
from bpy.types import Material
from mathutils import Vector

from artwork.geometry.meshes import add_mesh, build_grid_faces
from artwork.geometry.transforms import Point, Point2D

AnyPoint = TypeVar("AnyPoint", Point, Point2D)


def smooth_path(points: Sequence[AnyPoint], iteration_count: int = 3) -> list[AnyPoint]:
    """Round a polyline with Chaikin's algorithm, keeping both end points."""
    path = np.array(points, dtype=float)
    for _ in range(iteration_count):
        cuts = np.stack([0.75 * path[:-1] + 0.25 * path[1:], 0.25 * path[:-1] + 0.75 * path[1:]], axis=1)
        path = np.concatenate([path[:1], cuts.reshape(-1, path.shape[1])[1:-1], path[-1:]])
    return [cast(AnyPoint, tuple(point)) for point in path.tolist()]


def sample_path(points: Sequence[Point2D], fraction: float) -> Point2D:
    """Return the point at `fraction` of the polyline's arc length."""
    path = np.array(points)
    distances = np.concatenate([[0], np.cumsum(np.linalg.norm(np.diff(path, axis=0), axis=1))])
    distance = fraction * distances[-1]
    return float(np.interp(distance, distances, path[:, 0])), float(np.interp(distance, distances, path[:, 1]))


def build_arc(radius: float, start_angle: float = 0, end_angle: float = 360, center: Point2D = (0, 0)) -> list[Point2D]:
    point_count = max(3, round(abs(end_angle - start_angle) / 7.5) + 1)
    angles = np.linspace(radians(start_angle), radians(end_angle), point_count)
    return [(center[0] + radius * cos(angle), center[1] + radius * sin(angle)) for angle in angles]


def add_tube(
    points: Sequence[Point], radius: float, material: Material, end_radius: float | None = None, side_count: int = 10
) -> None:
    """Sweep a circle along `points`, tapering linearly to `end_radius`."""
    path = [Vector(point) for point in points]
    radii = np.linspace(radius, radius if end_radius is None else end_radius, len(path)).tolist()
    angles = [tau * side / side_count for side in range(side_count)]
    normal = (path[1] - path[0]).orthogonal()
    vertices = []
    for index, center in enumerate(path):
        tangent = (path[min(index + 1, len(path) - 1)] - path[max(index - 1, 0)]).normalized()
        normal = (normal - tangent * normal.dot(tangent)).normalized()
        binormal = tangent.cross(normal)
        vertices += [center + (normal * cos(angle) + binormal * sin(angle)) * radii[index] for angle in angles]
    caps = [range(side_count - 1, -1, -1), range(len(vertices) - side_count, len(vertices))]
    add_mesh(vertices, [*build_grid_faces(len(path), side_count, closed=True), *caps], material, smooth=True)
