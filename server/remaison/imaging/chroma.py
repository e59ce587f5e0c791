"""Tests whether two colors can be one material under different amounts of light."""

import numpy as np

from remaison.imaging.arrays import FloatArray
from remaison.imaging.light import compute_luminance

# Columns: the warm-cool axis, along which direct and bounced light differ, and the green-magenta axis.
CHROMA_AXES = np.array([[1, -0.5], [0, 1], [-1, -0.5]], np.float32)
TOLERANCE = np.array([0.04, 0.015], np.float32)
TOLERANCE_PER_LEVEL = np.array([0.08, 0.015], np.float32)
TOLERANCE_PER_CHROMA = 0.12
NOISE = 0.004


def compute_chroma(light: FloatArray) -> FloatArray:
    """Return two coordinates that shading leaves unchanged.

    The square root, unlike a logarithm, keeps the noise of a nearly black channel small.
    """
    root = np.sqrt(light)
    return np.asarray(root @ CHROMA_AXES / (root @ np.full((3, 2), 1 / 3, np.float32)))


def compute_level_step(light: FloatArray, reference: FloatArray) -> FloatArray:
    return np.asarray(np.log(compute_luminance(light) / compute_luminance(reference)))


def compute_chroma_mismatch(light: FloatArray, reference: FloatArray) -> FloatArray:
    """Return the chroma difference in units of what a change of light explains: above 1, the materials differ."""
    reference_chroma = compute_chroma(reference)
    luminance, reference_luminance = compute_luminance(light)[..., None], compute_luminance(reference)[..., None]
    tolerance = (
        TOLERANCE
        + TOLERANCE_PER_LEVEL * np.abs(np.log(luminance / reference_luminance))
        + TOLERANCE_PER_CHROMA * np.abs(reference_chroma)
        + NOISE / np.sqrt(np.minimum(luminance, reference_luminance))
    )
    mismatch = (compute_chroma(light) - reference_chroma) / tolerance
    return np.asarray(np.sqrt(mismatch[..., 0] ** 2 + mismatch[..., 1] ** 2))
