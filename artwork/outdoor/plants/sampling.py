"""Vectorized random sampling, seeded through the `random` module."""

import random
from collections.abc import Sequence

import numpy as np
from numpy.typing import ArrayLike, NDArray

from artwork.materials.colors import parse_color
from artwork.seeding import create_generator

FloatArray = NDArray[np.float64]
Palette = Sequence[str]
UP = np.array([0.0, 0.0, 1.0])
GOLDEN_ANGLE = 2.39996


def sample_uniform(low: float, high: float, *shape: int) -> FloatArray:
    return create_generator().uniform(low, high, shape)


def normalize_vectors(vectors: FloatArray) -> FloatArray:
    return np.asarray(vectors / (np.linalg.norm(vectors, axis=-1, keepdims=True) + 1e-9))


def sample_directions(direction_count: int) -> FloatArray:
    return normalize_vectors(create_generator().normal(size=(direction_count, 3)))


def sample_random_field(points: FloatArray, frequency: float) -> FloatArray:
    """Evaluate a new smooth random field, of about unit variance, at `points` of shape (..., 3)."""
    wave_count = 10
    waves = sample_directions(wave_count) * sample_uniform(0.5, 2, wave_count, 1) * frequency
    phases = sample_uniform(0, 2 * np.pi, wave_count)
    return np.asarray(np.sin(points @ waves.T + phases).sum(axis=-1) * np.sqrt(2 / wave_count))


def interpolate_colors(palette: Palette, fractions: ArrayLike) -> FloatArray:
    """Return the linear RGB at each of `fractions` (0 to 1) along `palette`."""
    channels = np.array([parse_color(color)[:3] for color in palette]).T
    stops = np.linspace(0, 1, len(palette))
    return np.stack([np.interp(np.asarray(fractions), stops, channel) for channel in channels], axis=-1)


def sample_colors(palette: Palette, color_count: int) -> FloatArray:
    return interpolate_colors(palette, sample_uniform(0, 1, color_count))


def sample_arcs(
    bases: ArrayLike, elevations: FloatArray, bend: float, lengths: FloatArray, point_count: int = 6
) -> FloatArray:
    """Return (arc, point, xyz) curves on random azimuths that start at `elevations` and sag by about `bend` degrees."""
    arc_count = len(elevations)
    # The golden angle spreads even a few arcs evenly around the stem.
    azimuths = (np.arange(arc_count) * GOLDEN_ANGLE + sample_uniform(0, 0.5, arc_count) + random.uniform(0, 6))[:, None]
    sag = bend * sample_uniform(0.6, 1.3, arc_count, 1) * np.linspace(0, 1, point_count) ** 1.5
    angles = np.radians(elevations[:, None] - sag)
    steps = np.stack([np.cos(angles) * np.cos(azimuths), np.cos(angles) * np.sin(azimuths), np.sin(angles)], axis=-1)
    steps[:, 0] = 0
    offsets = np.cumsum(steps, axis=1) * lengths[:, None, None] / (point_count - 1)
    return np.asarray(np.reshape(bases, (-1, 1, 3)) + offsets)
