"""Separates the old surface's color into its albedo and the light that falls on it.

A photo shows only their product. Every candidate illuminant on a grid implies an albedo for the
surface and for its neighbors (trim, ceiling, furniture), which receive about the same light. The
estimate is the posterior mean over that grid. All colors are (level, warmth, greenness), as in
convert_to_log_color.
"""

from dataclasses import dataclass
from math import log

import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray, dilate_mask
from remaison.imaging.light import CLIPPED_LIGHT, convert_from_log_color, convert_to_log_color
from remaison.imaging.paint.interreflection import compute_bounce_gain, list_feedback_hypotheses
from remaison.imaging.paint.surface import Surface


@dataclass(frozen=True)
class ColorCluster:
    """One Gaussian of a mixture."""

    weight: float
    mean: tuple[float, float, float]
    deviation: tuple[float, float, float]


@dataclass(frozen=True)
class Lighting:
    illuminant: FloatArray
    """Light that a perfect white would show where the surface has its typical_light."""
    old_albedo: FloatArray
    feedback: float


NEIGHBOR_ALBEDOS = (
    ColorCluster(0.35, (log(0.78), 0.06, 0.0), (0.15, 0.08, 0.025)),  # white trim and ceilings
    ColorCluster(0.30, (log(0.55), 0.18, 0.0), (0.55, 0.16, 0.04)),  # textiles, whites in other light
    ColorCluster(0.35, (log(0.20), 0.60, 0.0), (1.10, 0.90, 0.40)),  # wood, plants, everything else
)
SURFACE_ALBEDOS = (
    ColorCluster(0.5, (log(0.72), 0.15, 0.0), (0.15, 0.15, 0.04)),  # white and off-white
    ColorCluster(0.5, (log(0.25), 0.20, 0.0), (1.20, 1.20, 0.40)),
)
# Auto exposure and white balance bring the light source near middle brightness and neutral.
LIGHT_SOURCES = (
    ColorCluster(0.6, (log(0.45), 0.05, 0.0), (0.65, 0.15, 0.03)),  # daylight
    ColorCluster(0.4, (log(0.40), 0.40, 0.0), (0.65, 0.35, 0.05)),  # lamps, partly corrected
)
MAX_ALBEDO = 0.9
MAX_ALBEDO_DEVIATION = 0.05

GRID_AXES = (
    np.linspace(log(0.06), log(3.0), 31, dtype=np.float32),
    np.linspace(-0.6, 1.4, 19, dtype=np.float32),
    np.linspace(-0.16, 0.16, 9, dtype=np.float32),
)
NEIGHBOR_DISTANCE_CELLS = 6
CEILING_DISTANCE_CELLS = 8
NEIGHBOR_SAMPLE_COUNT = 120
# Neighboring cells belong to a few objects, so together they weigh as this many observations.
INDEPENDENT_NEIGHBOR_COUNT = 10


def estimate_lighting(photo_light: FloatArray, surface: Surface, others: BoolArray) -> Lighting:
    """Estimate the lighting of surface; others marks the cells that show other objects."""
    grid = np.stack(np.meshgrid(*GRID_AXES, indexing="ij"), axis=-1)
    illuminants = convert_from_log_color(grid)
    albedos = surface.typical_light / illuminants
    albedo_excess = np.maximum(np.log(albedos.max(axis=-1) / MAX_ALBEDO), 0)
    log_posterior = (
        _compute_neighbor_log_likelihood(_sample_neighbors(photo_light, surface, others))
        + _compute_log_density(convert_to_log_color(albedos), SURFACE_ALBEDOS)
        - 0.5 * (albedo_excess / MAX_ALBEDO_DEVIATION) ** 2
    )

    feedbacks, feedback_priors = list_feedback_hypotheses(surface.cells)
    gains = compute_bounce_gain(np.minimum(albedos, MAX_ALBEDO), feedbacks.reshape(-1, 1, 1, 1, 1))
    light_sources = convert_to_log_color(illuminants / gains)
    light_sources[..., 0] = grid[..., 0]  # the camera exposes for direct and bounced light together
    log_posterior = log_posterior + _compute_log_density(light_sources, LIGHT_SOURCES)

    posterior = np.exp(log_posterior - log_posterior.max()) * feedback_priors.reshape(-1, 1, 1, 1)
    posterior /= posterior.sum()
    illuminant = convert_from_log_color(np.tensordot(posterior.sum(axis=0), grid, axes=3))
    old_albedo = np.minimum(surface.typical_light / illuminant, MAX_ALBEDO)
    return Lighting(illuminant, old_albedo, float(posterior.sum(axis=(1, 2, 3)) @ feedbacks))


def _sample_neighbors(photo_light: FloatArray, surface: Surface, others: BoolArray) -> FloatArray:
    """Return the log colors that nearby cells would have under the surface's typical light."""
    is_near = dilate_mask(surface.cells, NEIGHBOR_DISTANCE_CELLS)
    # The ceiling is the most dependable white, and can begin beyond a wooden cornice.
    is_near[:-CEILING_DISTANCE_CELLS] |= is_near[CEILING_DISTANCE_CELLS:].copy()
    indices = np.flatnonzero(others & is_near)
    indices = indices[:: len(indices) // NEIGHBOR_SAMPLE_COUNT + 1]
    light = photo_light.reshape(-1, 3)[indices]
    normalized_light = light / surface.shading.reshape(-1, 1)[indices]
    return convert_to_log_color(normalized_light[light.max(axis=1) < CLIPPED_LIGHT])


def _compute_neighbor_log_likelihood(neighbors: FloatArray) -> FloatArray:
    """Evaluate each Gaussian per axis, then combine the axes in one matrix product."""
    factors = [
        np.stack(
            [_compute_gaussian(neighbors[:, axis, None] - values, cluster, axis) for cluster in NEIGHBOR_ALBEDOS],
            axis=1,
        )
        for axis, values in enumerate(GRID_AXES)
    ]
    weights = np.array([cluster.weight for cluster in NEIGHBOR_ALBEDOS], np.float32)
    levels = (factors[0] * weights[:, None]).swapaxes(1, 2)
    colors = factors[1][..., None] * factors[2][..., None, :]
    densities = levels @ colors.reshape(*colors.shape[:2], colors.shape[2] * colors.shape[3])
    log_likelihood = np.log(densities + 1e-4).sum(axis=0).reshape([len(a) for a in GRID_AXES])
    return np.asarray(log_likelihood * INDEPENDENT_NEIGHBOR_COUNT / NEIGHBOR_SAMPLE_COUNT)


def _compute_log_density(colors: FloatArray, clusters: tuple[ColorCluster, ...]) -> FloatArray:
    density = sum(
        cluster.weight * np.prod([_compute_gaussian(colors[..., axis], cluster, axis) for axis in range(3)], axis=0)
        for cluster in clusters
    )
    return np.asarray(np.log(density + 1e-12))


def _compute_gaussian(values: FloatArray, cluster: ColorCluster, axis: int) -> FloatArray:
    # The cap keeps products of three factors out of float32's slow subnormal range.
    squared_distance = np.minimum(((values - cluster.mean[axis]) / cluster.deviation[axis]) ** 2, 40)
    return np.asarray(np.exp(-0.5 * squared_distance) / cluster.deviation[axis])
