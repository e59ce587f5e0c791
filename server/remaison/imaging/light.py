"""Converts between 8-bit sRGB code values and scene-linear light.

Cameras compress highlights. The model is linear up to a knee, with an exponential shoulder above
it, so that a sun patch on a white wall is read as several times brighter than the wall.
"""

import cv2
import numpy as np

from remaison.imaging.arrays import ByteArray, FloatArray

SHOULDER_KNEE = 0.6
CLIPPED_LIGHT = 1.8
LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722], np.float32)


def decode_srgb(code_values: FloatArray) -> FloatArray:
    """Apply the sRGB transfer function alone to code_values in 0..255."""
    values = code_values / 255
    return np.where(values <= 0.04045, values / 12.92, ((values + 0.055) / 1.055) ** 2.4)


def encode_light(light: FloatArray) -> FloatArray:
    """Return unrounded code values in 0..255 for non-negative scene-linear light."""
    headroom = 1 - SHOULDER_KNEE
    shoulder = 1 - headroom * np.exp(-(light - SHOULDER_KNEE) / headroom)
    values = np.where(light <= SHOULDER_KNEE, light, shoulder)
    encoded = np.where(values <= 0.0031308, values * 12.92, 1.055 * values ** (1 / 2.4) - 0.055)
    return 255 * encoded


def _build_light_table() -> FloatArray:
    # Code values 0 and 255 stand for the middle of their intervals, which keeps logarithms finite.
    values = decode_srgb(np.clip(np.arange(256), 0.5, 254.6))
    headroom = 1 - SHOULDER_KNEE
    shoulder = SHOULDER_KNEE - headroom * np.log((1 - values) / headroom)
    return np.where(values <= SHOULDER_KNEE, values, shoulder).astype(np.float32)


LIGHT_TABLE = _build_light_table()


def decode_light(pixels: ByteArray) -> FloatArray:
    """Return the scene-linear light of 8-bit pixels; every value is positive."""
    return cv2.LUT(pixels, LIGHT_TABLE)


def compute_luminance(light: FloatArray) -> FloatArray:
    # A matrix product would wake the BLAS threads, which costs more than the sum.
    return np.asarray(np.einsum("...c,c", light, LUMINANCE_WEIGHTS))


def convert_to_log_color(light: FloatArray) -> FloatArray:
    """Return (level, warmth, greenness) on the last axis.

    Level is log luminance. Warmth is log(R / B), the axis along which lamps and daylight differ.
    Greenness is log(G / sqrt(R B)). Shading changes only the level.
    """
    red, green, blue = np.moveaxis(np.log(light), -1, 0)
    level = np.log(compute_luminance(light))
    return np.stack([level, red - blue, green - (red + blue) / 2], axis=-1)


def convert_from_log_color(log_color: FloatArray) -> FloatArray:
    level, warmth, greenness = np.moveaxis(log_color, -1, 0)
    light = np.exp(np.stack([warmth / 2, greenness, -warmth / 2], axis=-1))
    return np.asarray(light * (np.exp(level) / compute_luminance(light))[..., None])


def decode_code_values(code_values: FloatArray) -> FloatArray:
    """Return the scene-linear light of fractional code values, such as means."""
    return np.asarray(np.interp(code_values, np.arange(256), LIGHT_TABLE), np.float32)
