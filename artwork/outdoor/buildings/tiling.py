"""Lays boards, bricks, shingles or slabs over a convex outline in the xz plane, facing -y."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from bpy.types import Material

from artwork.geometry.meshes import Face, add_mesh, build_grid_faces
from artwork.geometry.transforms import Point, Point2D

Outline = Sequence[Point2D]
Rectangle = tuple[float, float, float, float]
"""Left, bottom, right and top."""


@dataclass(frozen=True)
class Tiling:
    material: Material
    backing: Material
    """The material that shows in the gaps."""
    length_range: Point2D
    course_range: Point2D
    gap: float = 0.008
    thickness: float = 0.015
    lap: float = 0
    """Extra thickness at the lower edge of a tile."""
    unevenness: float = 0.001
    bevel: float = 0.002
    is_vertical: bool = False


def build_outline(left: float, bottom: float, right: float, top: float) -> list[Point2D]:
    return [(left, bottom), (right, bottom), (right, top), (left, top)]


def _lay_courses(bounds: Rectangle, tiling: Tiling) -> Iterator[Rectangle]:
    left, bottom, right, top = bounds
    is_staggered = False
    while bottom < top:
        course_top = bottom + random.uniform(*tiling.course_range)
        start = left - is_staggered * random.uniform(*tiling.length_range) / 2
        joint = min(tiling.gap, 0.02)
        while start < right:
            end = start + random.uniform(*tiling.length_range)
            yield start, bottom, end - joint, course_top - tiling.gap
            start = end
        bottom, is_staggered = course_top, not is_staggered


def _lay_tiles(bounds: Rectangle, tiling: Tiling) -> list[Rectangle]:
    if not tiling.is_vertical:
        return list(_lay_courses(bounds, tiling))
    left, bottom, right, top = bounds
    return [(x0, z0, x1, z1) for z0, x0, z1, x1 in _lay_courses((bottom, left, top, right), tiling)]


def _subtract_holes(tile: Rectangle, holes: Sequence[Rectangle]) -> list[Rectangle]:
    left, bottom, right, top = tile
    for hole in holes:
        x0, z0, x1, z1 = max(left, hole[0]), max(bottom, hole[1]), min(right, hole[2]), min(top, hole[3])
        if x0 < x1 and z0 < z1:
            parts = ((left, bottom, x0, top), (x1, bottom, right, top), (x0, bottom, x1, z0), (x0, z1, x1, top))
            remainders = [part for part in parts if part[0] < part[2] and part[1] < part[3]]
            return [piece for part in remainders for piece in _subtract_holes(part, holes)]
    return [tile]


def _clip_polygon(polygon: Outline, outline: Outline) -> Outline:
    """Clip with the Sutherland-Hodgman algorithm; `outline` is convex and counterclockwise."""
    for (x0, z0), (x1, z1) in zip(outline, [*outline[1:], outline[0]], strict=True):
        sides = [(x1 - x0) * (z - z0) - (z1 - z0) * (x - x0) for x, z in polygon]
        clipped = []
        for index, (x, z) in enumerate(polygon):
            if sides[index - 1] * sides[index] < 0:
                fraction = sides[index] / (sides[index] - sides[index - 1])
                clipped.append((x + (polygon[index - 1][0] - x) * fraction, z + (polygon[index - 1][1] - z) * fraction))
            if sides[index] >= 0:
                clipped.append((x, z))
        polygon = clipped
    return polygon


def _cut_tile(tile: Rectangle, outline: Outline, holes: Sequence[Rectangle]) -> list[Outline]:
    polygons = (_clip_polygon(build_outline(*piece), outline) for piece in _subtract_holes(tile, holes))
    return [polygon for polygon in polygons if len(polygon) >= 3]


def _compute_bounds(outline: Outline) -> Rectangle:
    xs, zs = zip(*outline, strict=True)
    return min(xs), min(zs), max(xs), max(zs)


def add_sheet(outline: Outline, material: Material, holes: Sequence[Rectangle] = (), y: float = 0) -> None:
    vertices: list[Point] = []
    faces: list[Face] = []
    for polygon in _cut_tile(_compute_bounds(outline), outline, holes):
        faces.append(range(len(vertices), len(vertices) + len(polygon)))
        vertices += [(x, y, z) for x, z in polygon]
    add_mesh(vertices, faces, material)


def add_tiling(outline: Outline, tiling: Tiling, holes: Sequence[Rectangle] = ()) -> None:
    add_sheet(outline, tiling.backing, holes)
    vertices: list[Point] = []
    faces: list[Face] = []
    for tile in _lay_tiles(_compute_bounds(outline), tiling):
        left, bottom, right, top = tile
        thickness = tiling.thickness + random.uniform(0, tiling.unevenness)
        for polygon in _cut_tile(tile, outline, holes):
            start, count = len(vertices), len(polygon)
            vertices += [(x, 0, z) for x, z in polygon]
            for x, z in polygon:
                inset_x = min(max(x, left + tiling.bevel), right - tiling.bevel)
                inset_z = min(max(z, bottom + tiling.bevel), top - tiling.bevel)
                vertices.append((inset_x, -thickness - tiling.lap * (top - z) / (top - bottom), inset_z))
            faces += [[start + index for index in face] for face in build_grid_faces(2, count, closed=True)]
            faces.append(range(start + count, start + 2 * count))
    if faces:
        add_mesh(vertices, faces, tiling.material)
