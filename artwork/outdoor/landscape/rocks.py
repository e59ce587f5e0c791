"""Boulders and pebbles."""

import numpy as np
from bpy.types import Material

from artwork.geometry.meshes import add_mesh, build_grid_faces
from artwork.geometry.polygons import Rectangle
from artwork.geometry.transforms import Point, Point2D, add_object
from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import Palette, sample_colors, sample_random_field, sample_uniform


def add_rock(center: Point2D, radii: Point, material: Material) -> None:
    latitudes, longitudes = np.meshgrid(np.linspace(-0.6, np.pi / 2, 22), np.arange(40) * np.pi / 20, indexing="ij")
    rings = np.cos(latitudes)
    points = np.stack([rings * np.cos(longitudes), rings * np.sin(longitudes), np.sin(latitudes)], axis=-1)
    points = points.reshape(-1, 3)
    relief = (
        0.1 * sample_random_field(points, 1.8)
        - 0.08 * np.abs(sample_random_field(points, 3.5))
        + 0.015 * sample_random_field(points, 12)
    )
    vertices = points * (1 + relief[:, None]) * radii
    add_mesh(vertices.tolist(), build_grid_faces(22, 40, closed=True), material, location=(*center, radii[2] * 0.25))


def add_pebbles(bounds: Rectangle, radius: float, pebble_count: int, colors: Palette) -> None:
    left, near, right, far = bounds
    centers = np.column_stack(
        [sample_uniform(left, right, pebble_count), sample_uniform(near, far, pebble_count), np.zeros(pebble_count)]
    )
    angles = np.linspace(0, 2 * np.pi, 6)
    dome = np.array(
        [[(r * np.cos(angle), r * np.sin(angle), z) for angle in angles] for r, z in ((1, 0), (0.8, 0.7), (0, 1))]
    )
    proportions = sample_uniform(0.6, 1.3, pebble_count, 1, 1, 3)
    scales = 0.6 + sample_uniform(0, 1, pebble_count, 1, 1, 1) ** 8 * 1.6
    sizes = radius * proportions * scales
    builder = PlantBuilder()
    builder.add_grids(centers[:, None, None] + dome * sizes, sample_colors(colors, pebble_count)[:, None, None])
    add_object(builder.build_mesh(gloss=0))
