"""Grass blades scattered in the camera's view, wider and sparser with distance."""

from collections.abc import Sequence
from dataclasses import dataclass

import bpy
import numpy as np

from artwork.geometry.polygons import Outline, compute_inside_mask
from artwork.geometry.transforms import add_object
from artwork.outdoor.landscape.surfaces import add_ground
from artwork.outdoor.plants.builder import PlantBuilder
from artwork.outdoor.plants.sampling import (
    UP,
    Palette,
    interpolate_colors,
    sample_directions,
    sample_random_field,
    sample_uniform,
)

BLADE_COUNT = 330_000
DISTANCE_RANGE = (2.2, 42)
HALF_FIELD_OF_VIEW = 0.62


@dataclass(frozen=True)
class Turf:
    colors: Palette
    soil_colors: Palette
    height: float
    patchiness: float
    bare_threshold: float = np.inf
    """No grass grows where the unit-variance dryness field exceeds this value."""
    stripe_contrast: float = 0


LUSH = Turf(
    ("#496C30", "#6C8C3C", "#A0AC58"), ("#34481F", "#506A2A"), height=0.05, patchiness=0.17, stripe_contrast=0.17
)
MEADOW = Turf(("#4F7330", "#84994A", "#C9C080"), ("#3C4C24", "#5C6A30"), height=0.2, patchiness=0.2)
DRY = Turf(("#55733A", "#7F9048", "#B3A874"), ("#5E5A38", "#8A7C56"), height=0.06, patchiness=0.22, bare_threshold=1.9)
WORN = Turf(
    ("#4E7034", "#7C8F46", "#B0A26C"), ("#62533C", "#8F7C5C"), height=0.075, patchiness=0.24, bare_threshold=0.9
)
SPARSE = Turf(
    ("#5F7A3A", "#8E9650", "#B8A874"), ("#7A634A", "#A58C6C"), height=0.08, patchiness=0.2, bare_threshold=-0.7
)


def add_lawn(turf: Turf, excluded_outlines: Sequence[Outline] = ()) -> None:
    """Cover the ground outside `excluded_outlines`. The scene must already have its camera."""
    add_ground(turf.soil_colors)
    camera = np.array(bpy.context.scene.camera.matrix_world)
    heading = np.arctan2(-camera[1, 2], -camera[0, 2])
    angles = heading + sample_uniform(-HALF_FIELD_OF_VIEW, HALF_FIELD_OF_VIEW, BLADE_COUNT)
    distances = np.exp(sample_uniform(np.log(DISTANCE_RANGE[0]), np.log(DISTANCE_RANGE[1]), BLADE_COUNT))[:, None]
    roots = camera[:3, 3] * (1, 1, 0) + np.column_stack([np.cos(angles), np.sin(angles), 0 * angles]) * distances
    dryness = (
        0.7 * sample_random_field(roots, 0.9)
        + 0.55 * sample_random_field(roots, 3.5)
        + 0.4 * sample_random_field(roots, 14)
    )
    is_kept = dryness + sample_uniform(-0.7, 0.7, BLADE_COUNT) < turf.bare_threshold
    for outline in excluded_outlines:
        is_kept &= ~compute_inside_mask(roots, outline)
    roots, distances, dryness = roots[is_kept], distances[is_kept], dryness[is_kept]

    blade_count = len(roots)
    height_scales = np.exp(turf.patchiness * 1.3 * (sample_random_field(roots, 11) - 0.6 * dryness))
    heights = (turf.height * height_scales * sample_uniform(0.5, 1.2, blade_count))[:, None]
    tips = roots + (UP + sample_directions(blade_count) * (0.8, 0.8, 0)) * heights
    across = sample_directions(blade_count) * (1, 1, 0) * (0.0012 + 0.00065 * distances)
    blades = np.stack([roots - across, roots + across, tips - 0.25 * across, tips + 0.25 * across], axis=1)
    stripes = turf.stripe_contrast * np.tanh(4 * np.sin(roots[:, 0] * 4.2))
    shades = 0.5 + turf.patchiness * dryness + stripes + sample_uniform(-0.25, 0.25, blade_count)
    builder = PlantBuilder()
    builder.add_grids(blades.reshape(-1, 2, 2, 3), interpolate_colors(turf.colors, shades)[:, None, None], 0.4)
    add_object(builder.build_mesh(gloss=0.012))
