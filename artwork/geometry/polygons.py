"""Two-dimensional outlines: construction, clipping and containment."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from artwork.geometry.transforms import Point2D

Outline = Sequence[Point2D]
Rectangle = tuple[float, float, float, float]
"""Left, bottom, right and top."""


def build_outline(left: float, bottom: float, right: float, top: float) -> list[Point2D]:
    return [(left, bottom), (right, bottom), (right, top), (left, top)]


def compute_bounds(outline: Outline) -> Rectangle:
    xs, ys = zip(*outline, strict=True)
    return min(xs), min(ys), max(xs), max(ys)


def _list_edges(outline: Outline) -> list[tuple[Point2D, Point2D]]:
    return list(pairwise([*outline, outline[0]]))


def _subtract_holes(rectangle: Rectangle, holes: Sequence[Rectangle]) -> list[Rectangle]:
    left, bottom, right, top = rectangle
    for hole in holes:
        x0, y0, x1, y1 = max(left, hole[0]), max(bottom, hole[1]), min(right, hole[2]), min(top, hole[3])
        if x0 < x1 and y0 < y1:
            parts = ((left, bottom, x0, top), (x1, bottom, right, top), (x0, bottom, x1, y0), (x0, y1, x1, top))
            remainders = [part for part in parts if part[0] < part[2] and part[1] < part[3]]
            return [piece for part in remainders for piece in _subtract_holes(part, holes)]
    return [rectangle]


def _clip_polygon(polygon: Outline, outline: Outline) -> Outline:
    """Clip with the Sutherland-Hodgman algorithm; `outline` is convex and counterclockwise."""
    for (x0, y0), (x1, y1) in _list_edges(outline):
        sides = [(x1 - x0) * (y - y0) - (y1 - y0) * (x - x0) for x, y in polygon]
        clipped = []
        for index, (x, y) in enumerate(polygon):
            if sides[index - 1] * sides[index] < 0:
                fraction = sides[index] / (sides[index] - sides[index - 1])
                clipped.append((x + (polygon[index - 1][0] - x) * fraction, y + (polygon[index - 1][1] - y) * fraction))
            if sides[index] >= 0:
                clipped.append((x, y))
        polygon = clipped
    return polygon


def clip_rectangle(rectangle: Rectangle, outline: Outline, holes: Sequence[Rectangle]) -> list[Outline]:
    """Return the parts of `rectangle` that lie inside the convex `outline` and outside `holes`."""
    polygons = (_clip_polygon(build_outline(*piece), outline) for piece in _subtract_holes(rectangle, holes))
    return [polygon for polygon in polygons if len(polygon) >= 3]


def compute_inside_mask(points: NDArray[np.float64], outline: Outline) -> NDArray[np.bool_]:
    """Return whether the x and y of each row of `points` lie inside `outline`, by the even-odd rule."""
    x, y = points[:, 0], points[:, 1]
    inside = np.zeros(len(points), bool)
    for (x0, y0), (x1, y1) in _list_edges(outline):
        if y0 != y1:
            inside ^= ((y0 > y) != (y1 > y)) & (x < x0 + (y - y0) * (x1 - x0) / (y1 - y0))
    return inside
