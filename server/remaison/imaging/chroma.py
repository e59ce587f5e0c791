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
    darker_luminance = np.minimum(compute_luminance(light), compute_luminance(reference))
    tolerance = (
        TOLERANCE
        + TOLERANCE_PER_LEVEL * np.abs(compute_level_step(light, reference))[..., None]
        + TOLERANCE_PER_CHROMA * np.abs(reference_chroma)
        + NOISE / np.sqrt(darker_luminance)[..., None]
    )
    mismatch = (compute_chroma(light) - reference_chroma) / tolerance
    return np.asarray(np.hypot(mismatch[..., 0], mismatch[..., 1]))
