"""Repaints at full resolution, with lookup tables and one filtered channel."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, downsample, get_size, upsample
from remaison.imaging.light import encode_light

# JPEG keeps luma at full resolution and chroma at half, so shading is read from luma.
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114], np.float32)
SHADING_SAMPLES = np.geomspace(1e-3, 1e3, 1024, dtype=np.float32)

FILTER_FACTOR = 4
FILTER_WINDOW = (5, 5)
MIN_NOISE_LEVELS = 1.5
MAX_NOISE_LEVELS = 4.0


def repaint_luma(
    luma: ByteArray, interior: BoolArray, typical_light: FloatArray, painted_samples: FloatArray
) -> ByteArray:
    """Return RGB pixels; painted_samples is the new paint's light at each of SHADING_SAMPLES."""
    old_luma = encode_light(SHADING_SAMPLES[:, None] * typical_light) @ LUMA_WEIGHTS
    new_colors = encode_light(painted_samples)
    new_luma = new_colors @ LUMA_WEIGHTS
    code_values = np.arange(256)
    luma_table = np.interp(np.clip(code_values, 0.5, 254.3), old_luma, new_luma).astype(np.float32)
    color_table = np.dstack([np.interp(code_values, new_luma, channel) for channel in new_colors.T])

    painted_luma = cv2.LUT(luma, luma_table)
    typical_luma = int(encode_light(typical_light) @ LUMA_WEIGHTS)
    noise_gain = float(np.gradient(luma_table)[np.clip(typical_luma, 2, 240)])
    if noise_gain > 1:
        painted_luma = _limit_noise(painted_luma, _estimate_noise(luma, interior), noise_gain)
    indices = cv2.convertScaleAbs(painted_luma)
    return cv2.LUT(cv2.merge([indices] * 3), np.rint(color_table).astype(np.uint8))


def _estimate_noise(luma: ByteArray, interior: BoolArray) -> float:
    """Return the amplitude, in code values, of noise, quantization steps and JPEG artifacts."""
    rows = luma[::8].astype(np.int16)
    differences = np.abs(rows[:, 4:] - rows[:, :-4])[interior[::8, 4:]]
    amplitude = 1.5 * float(np.median(differences)) if differences.size else 0.0
    return min(MIN_NOISE_LEVELS + amplitude, MAX_NOISE_LEVELS)


def _limit_noise(luma: FloatArray, noise_levels: float, noise_gain: float) -> FloatArray:
    """Bring noise back to its amplitude in the photo, and keep stronger detail amplified.

    This is a self-guided filter (He, Sun and Tang, 2010) with coefficients at reduced resolution.
    """
    mean = cv2.blur(downsample(luma, FILTER_FACTOR), FILTER_WINDOW)
    variance = np.maximum(cv2.blur(downsample(luma * luma, FILTER_FACTOR), FILTER_WINDOW) - mean * mean, 0)
    detail_share = variance / (variance + (noise_levels * noise_gain) ** 2)
    slope = np.maximum(detail_share, 1 / noise_gain)
    intercept = cv2.blur((1 - slope) * mean, FILTER_WINDOW)
    slope = cv2.blur(slope, FILTER_WINDOW)
    return cv2.accumulateProduct(upsample(slope, get_size(luma)), luma, upsample(intercept, get_size(luma)))
