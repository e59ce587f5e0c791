"""Measures the old surface at low resolution, where all lighting is estimated."""

from dataclasses import dataclass

import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray, fill_unknown
from remaison.imaging.light import compute_luminance


@dataclass(frozen=True)
class Surface:
    """One evenly colored surface. Maps cover the whole photo, at low resolution."""

    cells: BoolArray
    """Cells that show only this surface."""
    light: FloatArray
    """Scene-linear light of the surface, extended behind everything that hides it."""
    typical_light: FloatArray
    """Per-channel median of light over cells."""
    shading: FloatArray
    """Luminance of light relative to that of typical_light."""


def measure_surface(photo_light: FloatArray, cells: BoolArray) -> Surface:
    light = fill_unknown(photo_light, cells)
    typical_light = np.median(photo_light[cells], axis=0)
    shading = compute_luminance(light) / compute_luminance(typical_light)
    return Surface(cells, light, typical_light, shading)
