"""Paving, beds, fences and rocks."""

import random
from collections.abc import Sequence
from itertools import pairwise
from math import atan2, degrees, dist

import numpy as np
from bpy.types import Material

from artwork.geometry.meshes import add_mesh, build_grid_faces
from artwork.geometry.solids import add_box, add_prism
from artwork.geometry.transforms import Point, Point2D, add_object, use_frame
from artwork.outdoor.buildings.tiling import Outline, Rectangle, Tiling, add_tiling, build_outline
from artwork.outdoor.materials import create_aggregate
from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import Palette, sample_colors, sample_noise, sample_uniform

MULCH = ("#241A14", "#4C3828")
PALE_GRAVEL = ("#B0A590", "#D8CEBA", "#F0E9DA")
DARK_GRAVEL = ("#34363A", "#6C6E70")


def add_paving(outline: Outline, tiling: Tiling, z: float = 0.025) -> Outline:
    """Pave a convex, counterclockwise `outline` and return it, for `add_lawn` to exclude."""
    with use_frame((0, 0, z), pitch=-90):
        add_prism(outline, (0.002, z), tiling.material)
        add_tiling(outline, tiling)
    return outline


def add_bed(outline: Outline, colors: Palette = MULCH, z: float = 0.012) -> Outline:
    """Spread mulch or gravel over `outline` and return it, for `add_lawn` to exclude."""
    add_mesh([(x, y, z) for x, y in outline], [range(len(outline))], create_aggregate(*colors))
    return outline


def add_fence(path: Sequence[Point2D], height: float, boards: Tiling, post_material: Material) -> None:
    """The boards face the right of the direction of `path`."""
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


def add_rock(center: Point2D, radii: Point, material: Material) -> None:
    latitudes, longitudes = np.meshgrid(np.linspace(-0.6, np.pi / 2, 22), np.arange(40) * np.pi / 20, indexing="ij")
    rings = np.cos(latitudes)
    points = np.stack([rings * np.cos(longitudes), rings * np.sin(longitudes), np.sin(latitudes)], axis=-1).reshape(
        -1, 3
    )
    relief = (
        0.1 * sample_noise(points, 1.8) - 0.08 * np.abs(sample_noise(points, 3.5)) + 0.015 * sample_noise(points, 12)
    )
    vertices = points * (1 + relief[:, None]) * radii
    add_mesh(vertices.tolist(), build_grid_faces(22, 40, closed=True), material, location=(*center, radii[2] * 0.25))


def add_pebbles(area: Rectangle, radius: float, count: int, colors: Palette) -> None:
    left, near, right, far = area
    centers = np.column_stack([sample_uniform(left, right, count), sample_uniform(near, far, count), np.zeros(count)])
    angles = np.linspace(0, 2 * np.pi, 6)
    dome = np.array(
        [[(r * np.cos(angle), r * np.sin(angle), z) for angle in angles] for r, z in ((1, 0), (0.8, 0.7), (0, 1))]
    )
    sizes = radius * sample_uniform(0.6, 1.3, count, 1, 1, 3) * (0.6 + sample_uniform(0, 1, count, 1, 1, 1) ** 8 * 1.6)
    builder = PlantBuilder()
    builder.add_grids(centers[:, None, None] + dome * sizes, sample_colors(colors, count)[:, None, None])
    add_object(builder.build_mesh(gloss=0))
