"""Ornamental grasses and flowering stems."""

from dataclasses import dataclass

import numpy as np
from bpy.types import Mesh

from artwork.outdoor.plants.blossoms import Blossom, add_flower_heads
from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import (
    UP,
    FloatArray,
    Palette,
    interpolate_colors,
    sample_arcs,
    sample_colors,
    sample_directions,
    sample_uniform,
)


@dataclass(frozen=True)
class Grass:
    length: float
    colors: Palette
    """From the base of a blade to its tip."""
    blade_count: int = 900
    blade_width: float = 0.007
    bend: float = 85


@dataclass(frozen=True)
class Spike:
    height: float
    stem_count: int
    spread: float
    """Maximum tilt of a stem, in degrees."""
    flower_colors: Palette
    flower_fraction: float
    flower_radius: float
    floret_count: int
    leaf_colors: Palette = ("#44682F", "#74964A")
    leaf_length: float = 0.07


FEATHER_GRASS = Grass(0.85, ("#587A34", "#9BAE58", "#EBDCA6"), 1500, 0.005)
FOUNTAIN_GRASS = Grass(1.25, ("#46682E", "#7A9A48", "#C9C589"), 1100, 0.009, 75)
DRY_GRASS = Grass(0.7, ("#8C8A50", "#E2C990"), 800, 0.006, 55)
WEED = Grass(0.3, ("#4C6A2E", "#8C9C4C"), 45, 0.012)
LAVENDER = Spike(0.62, 420, 62, ("#7462A8", "#AE9CD6"), 0.2, 0.008, 14, ("#5F7A58", "#9AAC8A"), 0.05)
SALVIA = Spike(0.72, 110, 32, ("#50388E", "#8868BE"), 0.42, 0.011, 48)
FOXGLOVE = Spike(1.5, 7, 13, ("#D067A6", "#F3B7D3", "#FFF1EC"), 0.45, 0.042, 90, leaf_length=0.2)
DELPHINIUM = Spike(1.6, 8, 12, ("#3F55C8", "#8FA2EE"), 0.42, 0.045, 130, leaf_length=0.15)


def _sample_bases(base_count: int, radius: float) -> FloatArray:
    return sample_directions(base_count) * (radius, radius, 0)


def create_grass(grass: Grass) -> Mesh:
    builder = PlantBuilder()
    blade_count = grass.blade_count
    lengths = grass.length * sample_uniform(0.5, 1.1, blade_count)
    spines = sample_arcs(
        _sample_bases(blade_count, grass.length / 9), sample_uniform(62, 90, blade_count), grass.bend, lengths
    )
    colors = interpolate_colors(grass.colors, np.linspace(0, 1, 6) * sample_uniform(0.6, 1.2, blade_count, 1))
    builder.add_ribbons(spines, grass.blade_width * np.array([0.8, 1, 1, 0.9, 0.7, 0.15]), colors)
    return builder.build_mesh()


def _add_stalks(builder: PlantBuilder, stalk_count: int, height: float, spread: float, colors: Palette) -> FloatArray:
    elevations = 90 - spread * sample_uniform(0, 1, stalk_count) ** 0.5
    spines = sample_arcs(
        _sample_bases(stalk_count, 0.12), elevations, 0, height * sample_uniform(0.7, 1.1, stalk_count), 2
    )
    builder.add_stems(spines, height * 0.004, sample_colors(colors, stalk_count)[:, None], 3)
    return spines


def _interpolate_stalks(spines: FloatArray, fractions: FloatArray) -> FloatArray:
    return np.asarray(spines[:, :1] + (spines[:, 1:] - spines[:, :1]) * fractions[..., None]).reshape(-1, 3)


def create_spikes(spike: Spike) -> Mesh:
    builder = PlantBuilder()
    spines = _add_stalks(builder, spike.stem_count, spike.height, spike.spread, spike.leaf_colors)

    leaf_fractions = sample_uniform(0.08, 0.9 - spike.flower_fraction, spike.stem_count, 10 + 200 // spike.stem_count)
    bases = _interpolate_stalks(spines, leaf_fractions)
    colors = sample_colors(spike.leaf_colors, len(bases))
    builder.add_leaves(bases, sample_directions(len(bases)) + 0.8 * UP, spike.leaf_length, colors, 0.36)

    tip_distances = sample_uniform(0, 1, spike.stem_count, spike.floret_count)
    centers = _interpolate_stalks(spines, 1 - tip_distances * spike.flower_fraction)
    normals = sample_directions(len(centers))
    bases = centers + normals * spike.flower_radius * (0.2 + tip_distances.reshape(-1, 1))
    colors = np.repeat(sample_colors(spike.flower_colors, spike.stem_count), spike.floret_count, axis=0)
    builder.add_leaves(bases, normals, 0.012 + spike.flower_radius * 0.7, colors, 0.8, translucency=0.15)
    return builder.build_mesh(gloss=0.005)


def create_allium() -> Mesh:
    builder = PlantBuilder()
    blossom = Blossom(("#8A4FB5", "#C088DA"), 0.05, 5, 500)
    add_flower_heads(builder, _add_stalks(builder, blossom.head_count, 1.05, 17, ("#6C8F48",))[:, -1], blossom)
    return builder.build_mesh()
