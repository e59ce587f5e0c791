"""Board fences."""

import random
from collections.abc import Sequence
from itertools import pairwise
from math import atan2, degrees, dist

from bpy.types import Material

from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box
from artwork.geometry.transforms import Point2D, use_frame
from artwork.outdoor.buildings.tiling import Tiling, add_tiling


def add_fence(path: Sequence[Point2D], height: float, boards: Tiling, post_material: Material) -> None:
    """The boards face to the right of the direction of `path`."""
    for start, end in pairwise(path):
        length = dist(start, end)
        panel_count = max(1, round(length / 1.9))
        width = length / panel_count
        with use_frame((*start, 0), yaw=degrees(atan2(end[1] - start[1], end[0] - start[0]))):
            for index in range(panel_count):
                top = height + random.uniform(-0.012, 0.012)
                add_tiling(build_outline(index * width, 0, (index + 1) * width, top), boards)
                add_box(((index + 0.5) * width, -0.01, top + 0.015), (width, 0.07, 0.035), post_material)
                add_box((index * width, -0.02, height / 2 + 0.04), (0.1, 0.1, height + 0.08), post_material)
