"""Adds the specular reflection that tells satin and gloss from matte.

One photo gives neither the surface's orientation nor the lights' positions, so the highlight is
plausible and not measured: an upright lobe, like a window's reflection, where the surface is
lit most.
"""

from dataclasses import dataclass

import cv2
import numpy as np

from remaison.imaging.arrays import FloatArray
from remaison.imaging.paint.surface import Surface


@dataclass(frozen=True)
class Sheen:
    highlight_reflectance: float
    """Reflectance added at the center of the highlight."""
    highlight_width: float
    """Standard deviation of the highlight, as a share of the surface's width."""
    contrast: float
    """Exponent on shading: a smoother film scatters less, so lit and unlit parts differ more."""


MATTE = Sheen(highlight_reflectance=0.0, highlight_width=1.0, contrast=1.0)
SATIN = Sheen(highlight_reflectance=0.04, highlight_width=0.2, contrast=1.06)
GLOSS = Sheen(highlight_reflectance=0.12, highlight_width=0.055, contrast=1.18)

HIGHLIGHT_HEIGHT = 0.3
MAX_HIGHLIGHT_SHADING = 1.5


def compute_specular_light(surface: Surface, sheen: Sheen) -> FloatArray:
    """Return the reflected light of each cell, as a multiple of the illuminant."""
    weights = surface.cells.astype(np.float32)
    _, _, width, height = cv2.boundingRect(surface.cells.view(np.uint8))
    shading = np.minimum(surface.shading, MAX_HIGHLIGHT_SHADING)
    brightness = cv2.blur(shading * weights, (width // 6 + 1, height // 3 + 1))
    center_x, center_y = cv2.minMaxLoc(brightness * weights)[3]

    rows, columns = (np.arange(length, dtype=np.float32) for length in weights.shape)
    lobe = np.outer(
        np.exp(-0.5 * ((rows - center_y) / (HIGHLIGHT_HEIGHT * height)) ** 2),
        np.exp(-0.5 * ((columns - center_x) / (sheen.highlight_width * width)) ** 2),
    )
    return np.asarray(sheen.highlight_reflectance * lobe * shading)
