"""Flower heads: spheres of petals."""

from dataclasses import dataclass

import numpy as np

from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import FloatArray, Palette, sample_colors, sample_directions, sample_uniform


@dataclass(frozen=True)
class Blossom:
    colors: Palette
    radius: float
    head_count: int
    petal_count: int = 40


def add_flower_heads(builder: PlantBuilder, centers: FloatArray, blossom: Blossom) -> None:
    head_count, petal_count = len(centers), blossom.petal_count
    normals = sample_directions(head_count * petal_count)
    radii = np.repeat(blossom.radius * sample_uniform(0.65, 1.15, head_count, 1), petal_count, axis=0)
    bases = np.repeat(centers, petal_count, axis=0) + normals * radii * (1, 1, 0.8)
    colors = np.repeat(sample_colors(blossom.colors, head_count), petal_count, axis=0)
    petal_length = blossom.radius * 5 / petal_count**0.5
    builder.add_leaves(
        bases, normals + 0.5 * sample_directions(len(bases)), petal_length, colors, 0.9, translucency=0.12
    )
