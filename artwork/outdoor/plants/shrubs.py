"""Shrubs, hedges and climbers: shells of leaves, optionally in flower."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from bpy.types import Mesh

from artwork.geometry.transforms import Point, add_object
from artwork.outdoor.plants.blossoms import Blossom, add_flower_heads
from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import (
    UP,
    Palette,
    interpolate_colors,
    sample_colors,
    sample_directions,
    sample_random_field,
    sample_uniform,
)
from artwork.seeding import create_generator

GREENS = ("#34542A", "#547A33", "#86A245")


@dataclass(frozen=True)
class Shrub:
    radius: float
    height: float
    leaf_length: float
    leaf_count: int
    leaf_colors: Palette = GREENS
    irregularity: float = 0.12
    squareness: float = 2
    """Superellipsoid exponent: 2 is round and 8 is a clipped block."""
    taper: float = 0
    blossom: Blossom | None = None


BOXWOOD = Shrub(0.4, 0.72, 0.03, 11_000, irregularity=0.025)
HEDGE = Shrub(0.62, 1.1, 0.05, 15_000, irregularity=0.022, squareness=6)
LAUREL = Shrub(1.1, 2.1, 0.068, 19_000, ("#2E4828", "#4A6A32", "#738C42"), 0.16)
JUNIPER = Shrub(0.75, 1.05, 0.05, 12_000, ("#3B4F32", "#5C7040", "#85874B"), 0.13)
CYPRESS = Shrub(0.55, 6, 0.075, 26_000, ("#2A4426", "#46622F", "#66803A"), 0.05, taper=0.55)
MOSS = Shrub(0.6, 0.3, 0.028, 12_000, ("#46662A", "#86A03A"), 0.07)
CRANESBILL = Shrub(0.38, 0.38, 0.045, 2600, blossom=Blossom(("#E9B4D4", "#FFF4FA"), 0.016, 150, 12))
WHITE_HYDRANGEA = Shrub(0.6, 1.05, 0.11, 2200, blossom=Blossom(("#D9E5B5", "#FFFDF2", "#FFFFFA"), 0.085, 55, 260))
BLUE_HYDRANGEA = Shrub(0.6, 1.0, 0.11, 2200, blossom=Blossom(("#7F95DD", "#B3A5E3", "#D6AEDB"), 0.085, 55, 130))
ROSE = Shrub(
    0.55, 1.1, 0.055, 5000, irregularity=0.17, blossom=Blossom(("#DB5F8A", "#F4A3B9", "#FDD9DD"), 0.038, 150, 60)
)
GERANIUM = Shrub(0.3, 0.42, 0.06, 1200, blossom=Blossom(("#C8202A", "#F0483C"), 0.04, 55))
DAISY = Shrub(0.36, 0.5, 0.05, 1500, irregularity=0.2, blossom=Blossom(("#F0B323", "#FBDC55"), 0.022, 190, 12))
PINK_CLIMBER = Blossom(("#E2779B", "#F8BCCB", "#FFE6E8"), 0.04, 30, 60)
BOUGAINVILLEA = Blossom(("#B81A6C", "#E5439A"), 0.07, 70, 26)


def create_shrub(shrub: Shrub) -> Mesh:
    builder = PlantBuilder()
    leaf_count = shrub.leaf_count
    radii = np.array([shrub.radius, shrub.radius, shrub.height * 0.57])
    directions = sample_directions(leaf_count)
    surface = directions / np.linalg.norm(directions, shrub.squareness, axis=1, keepdims=True)
    surface[:, :2] *= 1 - shrub.taper * (0.3 + 0.7 * surface[:, 2:])
    radial_noise = sample_random_field(surface * radii, 3.2 / shrub.radius) + 0.6 * sample_random_field(
        surface * radii, 10 / shrub.radius
    )
    surface *= radii * (1 + shrub.irregularity * radial_noise[:, None] * (1, 1, min(1, shrub.radius / radii[2])))
    depths = sample_uniform(0, 1, leaf_count) ** 2
    center = UP * shrub.height * 0.43
    bases = center + surface * (1 - 0.4 * depths[:, None] * (1, 1, 0.6))
    shades = 0.6 - 0.5 * depths + 0.12 * radial_noise + sample_uniform(-0.25, 0.25, leaf_count)
    normals = directions + 0.5 * UP + 0.8 * sample_directions(leaf_count)
    builder.add_leaves(bases, normals, shrub.leaf_length, interpolate_colors(shrub.leaf_colors, shades))
    if shrub.blossom:
        heads = surface[directions[:, 2] > -0.25][: shrub.blossom.head_count]
        add_flower_heads(builder, center + heads * 1.04, shrub.blossom)
    return builder.build_mesh()


def add_climber(path: Sequence[Point], radius: float, blossom: Blossom) -> None:
    """Cover each point of `path` with leaves and `blossom.head_count` flower heads."""
    builder = PlantBuilder()
    leaf_count = int(9000 * radius**2) * len(path)
    anchors = np.array(path)[create_generator().integers(len(path), size=leaf_count)]
    directions = sample_directions(leaf_count)
    offsets = directions * radius * (1 + 0.3 * sample_random_field(anchors + directions * radius, 6))[:, None]
    bases = anchors + offsets * sample_uniform(0.3, 1, leaf_count, 1)
    builder.add_leaves(bases, directions + UP + sample_directions(leaf_count), 0.07, sample_colors(GREENS, leaf_count))
    add_flower_heads(builder, (anchors + offsets)[: blossom.head_count * len(path)], blossom)
    add_object(builder.build_mesh())
