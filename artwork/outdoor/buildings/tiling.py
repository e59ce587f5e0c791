"""Covers a convex outline in the xz plane, facing -y, with boards, bricks, shingles or slabs."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from bpy.types import Material

from artwork.geometry.meshes import Face, add_mesh, build_grid_faces, offset_faces
from artwork.geometry.polygons import Outline, Rectangle, clip_rectangle, compute_bounds
from artwork.geometry.transforms import Point, Point2D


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


def _compute_course_bounds(bounds: Rectangle, tiling: Tiling) -> Iterator[Rectangle]:
    left, bottom, right, top = bounds
    is_staggered = False
    while bottom < top:
        course_top = bottom + random.uniform(*tiling.course_range)
        start = left - is_staggered * random.uniform(*tiling.length_range) / 2
        joint_width = min(tiling.gap, 0.02)
        while start < right:
            end = start + random.uniform(*tiling.length_range)
            yield start, bottom, end - joint_width, course_top - tiling.gap
            start = end
        bottom, is_staggered = course_top, not is_staggered


def _compute_tile_bounds(bounds: Rectangle, tiling: Tiling) -> list[Rectangle]:
    if not tiling.is_vertical:
        return list(_compute_course_bounds(bounds, tiling))
    left, bottom, right, top = bounds
    return [(x0, z0, x1, z1) for z0, x0, z1, x1 in _compute_course_bounds((bottom, left, top, right), tiling)]


def add_sheet(outline: Outline, material: Material, holes: Sequence[Rectangle] = (), y: float = 0) -> None:
    vertices: list[Point] = []
    faces: list[Face] = []
    for polygon in clip_rectangle(compute_bounds(outline), outline, holes):
        faces.append(range(len(vertices), len(vertices) + len(polygon)))
        vertices += [(x, y, z) for x, z in polygon]
    add_mesh(vertices, faces, material)


def add_tiling(outline: Outline, tiling: Tiling, holes: Sequence[Rectangle] = ()) -> None:
    add_sheet(outline, tiling.backing, holes)
    vertices: list[Point] = []
    faces: list[Face] = []
    for tile in _compute_tile_bounds(compute_bounds(outline), tiling):
        left, bottom, right, top = tile
        thickness = tiling.thickness + random.uniform(0, tiling.unevenness)
        for polygon in clip_rectangle(tile, outline, holes):
            start, point_count = len(vertices), len(polygon)
            vertices += [(x, 0, z) for x, z in polygon]
            for x, z in polygon:
                inset_x = min(max(x, left + tiling.bevel), right - tiling.bevel)
                inset_z = min(max(z, bottom + tiling.bevel), top - tiling.bevel)
                vertices.append((inset_x, -thickness - tiling.lap * (top - z) / (top - bottom), inset_z))
            faces += offset_faces(build_grid_faces(2, point_count, closed=True), start)
            faces.append(range(start + point_count, start + 2 * point_count))
    if faces:
        add_mesh(vertices, faces, tiling.material)
