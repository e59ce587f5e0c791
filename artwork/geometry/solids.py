"""Boxes, prisms and solids of revolution."""

from collections.abc import Sequence
from itertools import product
from math import cos, pi, sin, tau

from bpy.types import Material, Object

from artwork.geometry.meshes import Face, add_mesh, bevel_edges, build_grid_faces, offset_faces
from artwork.geometry.transforms import ORIGIN, Point, Point2D

Box = tuple[Point, Point]
"""Center and size."""
BOX_FACES = ((0, 1, 3, 2), (4, 6, 7, 5), (0, 4, 5, 1), (2, 3, 7, 6), (0, 2, 6, 4), (1, 5, 7, 3))


def add_boxes(boxes: Sequence[Box], material: Material, bevel: float = 0) -> Object:
    """Add `boxes` as the islands of one mesh, so that materials tint each one separately."""
    vertices: list[Point] = []
    faces: list[Face] = []
    for (x, y, z), (width, depth, height) in boxes:
        faces += offset_faces(BOX_FACES, len(vertices))
        vertices += [(x + i * width, y + j * depth, z + k * height) for i, j, k in product((-0.5, 0.5), repeat=3)]
    return bevel_edges(add_mesh(vertices, faces, material), bevel, 5 if bevel > 0.012 else 2)


def add_box(center: Point, size: Point, material: Material, bevel: float = 0.003) -> Object:
    return add_boxes([(center, size)], material, bevel)


def add_prism(outline: Sequence[Point2D], y_range: Point2D, material: Material, bevel: float = 0) -> Object:
    """Extrude a counterclockwise (x, z) `outline` along y."""
    point_count = len(outline)
    vertices = [(x, y, z) for y in sorted(y_range, reverse=True) for x, z in outline]
    caps = [range(point_count - 1, -1, -1), range(point_count, 2 * point_count)]
    faces = [*build_grid_faces(2, point_count, closed=True), *caps]
    return bevel_edges(add_mesh(vertices, faces, material), bevel)


def add_lathe(profile: Sequence[Point2D], material: Material, location: Point = ORIGIN, flute_count: int = 0) -> Object:
    """Revolve a bottom-to-top (radius, z) `profile` about z, optionally with vertical flutes."""
    segment_count = flute_count * 6 or 48
    angles = [tau * index / segment_count for index in range(segment_count)]
    factors = [1 - (1 - abs(sin(angle * flute_count / 2))) * 2 / flute_count if flute_count else 1 for angle in angles]
    vertices = [
        (radius * factor * cos(angle), radius * factor * sin(angle), z)
        for radius, z in profile
        for angle, factor in zip(angles, factors, strict=True)
    ]
    faces = build_grid_faces(len(profile), segment_count, closed=True)
    return add_mesh(vertices, faces, material, smooth=True, location=location)


def add_cylinder(base: Point, radius: float, height: float, material: Material, bevel: float = 0.003) -> Object:
    bevel = min(bevel, radius / 3, height / 3)
    lower_profile = [(0, 0), (radius - 1.2 * bevel, 0), (radius - bevel, 0), (radius - 0.3 * bevel, 0.3 * bevel)]
    lower_profile += [(radius, bevel), (radius, 1.2 * bevel)]
    return add_lathe([*lower_profile, *((r, height - z) for r, z in reversed(lower_profile))], material, base)


def add_sphere(center: Point, radius: float, material: Material) -> None:
    angles = [pi * index / 20 for index in range(21)]
    add_lathe([(radius * sin(angle), -radius * cos(angle)) for angle in angles], material, center)
