"""Palms, ferns, bananas, bamboo and succulents."""

import numpy as np
from bpy.types import Mesh

from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import (
    UP,
    FloatArray,
    Palette,
    interpolate_colors,
    normalize_vectors,
    sample_arcs,
    sample_colors,
    sample_directions,
    sample_random_field,
    sample_uniform,
)

TROPICAL_GREENS = ("#35592C", "#587F34", "#8FA844")
CACTUS_GREENS = ("#6C7E5C", "#87996C")


def _add_fronds(
    builder: PlantBuilder, base: FloatArray, frond_count: int, length: float, lowest_elevation: float
) -> None:
    point_count = 36
    elevations = np.linspace(lowest_elevation, 85, frond_count)
    spines = sample_arcs(base, elevations, 70, length * sample_uniform(0.8, 1.1, frond_count), point_count)
    colors = sample_colors(TROPICAL_GREENS, frond_count)
    builder.add_stems(spines, length * 0.005, colors[:, None], 3)
    tangents = normalize_vectors(np.gradient(spines, axis=1))
    across = normalize_vectors(np.cross(spines[:, -1] - spines[:, 0], UP))[:, None]
    for index in range(5, point_count):
        leaflet_length = length * 0.25 * np.sin(0.35 + 2.45 * index / point_count)
        for side in (-1, 1):
            axes = side * across[:, 0] + 0.6 * tangents[:, index] - 0.3 * UP + 0.1 * sample_directions(frond_count)
            normals = np.cross(across[:, 0], tangents[:, index])
            builder.add_leaves(spines[:, index], normals, leaflet_length, colors, 0.11, axes)


def create_fern(length: float = 0.9) -> Mesh:
    builder = PlantBuilder()
    _add_fronds(builder, np.zeros(3), 24, length, 35)
    return builder.build_mesh()


def create_palm(height: float) -> Mesh:
    builder = PlantBuilder()
    ring_count = 60
    trunk = sample_arcs(np.zeros(3), np.array([76.0]), -14, np.array([height]), ring_count)
    rings = np.arange(ring_count) % 2
    radii = np.linspace(0.14, 0.09, ring_count) + 0.012 * rings
    builder.add_stems(trunk, radii, interpolate_colors(("#6A5A45", "#A39378"), rings), 10)
    _add_fronds(builder, trunk[0, -1], 28, 2.3, -10)
    return builder.build_mesh(gloss=0.04)


def create_banana(height: float) -> Mesh:
    builder = PlantBuilder()
    leaf_count, point_count = 13, 30
    stalks = sample_arcs(
        np.zeros(3), sample_uniform(74, 89, leaf_count), 8, height * sample_uniform(0.2, 0.6, leaf_count)
    )
    colors = sample_colors(TROPICAL_GREENS, leaf_count)[:, None]
    builder.add_stems(stalks, np.linspace(0.02, 0.006, 6) * height, colors)
    lengths = height * sample_uniform(0.45, 0.62, leaf_count)
    spines = sample_arcs(stalks[:, -1], sample_uniform(45, 82, leaf_count), 75, lengths, point_count)
    widths = height * 0.17 * np.sin(np.linspace(0.02, 3.13, point_count)) ** 0.55
    veins = sample_uniform(0.8, 1.15, leaf_count, point_count, 1)
    builder.add_ribbons(spines, widths * sample_uniform(0.93, 1, leaf_count, point_count), colors * veins)
    builder.add_stems(spines, np.linspace(0.005, 0.001, point_count) * height, colors * 1.8)
    return builder.build_mesh(gloss=0.05)


def create_rosette(length: float, width: float, leaf_count: int, palette: Palette, bend: float = -12) -> Mesh:
    """An agave, or with many narrow leaves a yucca or cordyline."""
    builder = PlantBuilder()
    lengths = length * sample_uniform(0.85, 1.05, leaf_count)
    spines = sample_arcs(0.05 * UP, np.linspace(10, 84, leaf_count), bend, lengths, 7)
    widths = width * np.array([0.55, 0.75, 0.95, 1, 0.8, 0.45, 0.02])
    builder.add_ribbons(spines, widths, sample_colors(palette, leaf_count)[:, None], 0.08)
    return builder.build_mesh()


def _add_cactus_column(builder: PlantBuilder, spine: FloatArray, radius: float, palette: Palette) -> None:
    angles = np.linspace(0, np.pi / 2, 7)[1:]
    points = np.concatenate([spine, spine[-1] + UP * radius * np.sin(angles)[:, None]])
    radii = radius * np.concatenate([np.ones(len(spine)), np.cos(angles)])
    radii *= 1 + 0.05 * sample_random_field(points, 4)
    builder.add_stems(
        points[None], radii, interpolate_colors(palette, np.linspace(0, 1, len(points))), 40, rib_depth=0.2
    )


def create_saguaro(height: float) -> Mesh:
    builder = PlantBuilder()
    _add_cactus_column(builder, np.linspace(0 * UP, height * UP, 24), height * 0.055, CACTUS_GREENS)
    angles = np.linspace(0, np.pi / 2, 8)
    for arm_x, start, end in ((0.2, 0.36, 0.76), (-0.19, 0.47, 0.84)):
        elbow = np.column_stack([arm_x * np.sin(angles), 0 * angles, start + 0.15 * (1 - np.cos(angles))])
        _add_cactus_column(builder, np.vstack([elbow, (arm_x, 0, end)]) * height, height * 0.046, CACTUS_GREENS)
    return builder.build_mesh()


def create_barrel_cactus() -> Mesh:
    builder = PlantBuilder()
    _add_cactus_column(builder, np.linspace(0 * UP, 0.15 * UP, 2), 0.24, ("#6C8A3C", "#9DAA48", "#E8CF6A"))
    return builder.build_mesh()


def create_bamboo(height: float) -> Mesh:
    builder = PlantBuilder()
    cane_count = 14
    lengths = height * sample_uniform(0.75, 1.1, cane_count)
    canes = sample_arcs(
        sample_directions(cane_count) * (0.4, 0.4, 0), sample_uniform(85, 90, cane_count), 12, lengths, 20
    )
    builder.add_stems(canes, np.linspace(0.022, 0.006, 20), sample_colors(("#6F8C38", "#B2B356"), cane_count)[:, None])
    bases = np.repeat(canes[:, 7:].reshape(-1, 3), 36, axis=0)
    bases += sample_directions(len(bases)) * sample_uniform(0.05, 0.4, len(bases), 1)
    colors = sample_colors(("#4C7A30", "#9DB84C"), len(bases))
    builder.add_leaves(bases, sample_directions(len(bases)) + UP, 0.15, colors, 0.17)
    return builder.build_mesh()
