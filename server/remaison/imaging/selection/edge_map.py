"""Measures the strength and sharpness of a photo's edges."""

import cv2
import numpy as np

from remaison.imaging.arrays import ByteArray, FloatArray

# The offset keeps the logarithm from amplifying noise in the darkest code values.
DARK_OFFSET = 20
LOG_TABLE = np.log(np.arange(256, dtype=np.float32) + DARK_OFFSET)
OPPONENT_MATRIX = np.array([[0.299, 0.587, 0.114], [1, 0, -1], [-0.5, 1, -0.5]], np.float32)

BRIGHTNESS_SIGMA = 0.8
CHROMA_SIGMA = 1.5
CHROMA_WEIGHT = 0.45
RIDGE_KERNEL = np.ones((9, 9), np.uint8)
PEAK_KERNEL = np.ones((3, 3), np.uint8)

# The weakest edge that counts, in code values, is a constant plus a multiple of the photo's noise.
MIN_EDGE_CONTRAST = 0.004
BASE_EDGE_LEVELS = 0.7
QUANTIZATION_LEVELS = 0.4
NOISE_MULTIPLE = 1.5
NOISE_PERCENTILE = 15

FINE_SIGMA = 0.6
COARSE_SIGMA = 2.0
STRONG_EDGE_CONTRAST = 0.1
OUTLINE_PERCENTILE = 75


def convert_to_opponent_colors(photo: ByteArray) -> FloatArray:
    """Return (brightness, red - blue, green - magenta) of log code values.

    Shading adds to brightness and leaves the two chroma channels almost unchanged.
    """
    return cv2.transform(cv2.LUT(photo, LOG_TABLE), OPPONENT_MATRIX)


def compute_edge_strength(colors: FloatArray) -> FloatArray:
    """Return the ridges of the color gradient, scaled so that values above 1 are not noise.

    Gradual shading has a broad gradient and no ridge.
    """
    brightness, red_blue, green_magenta = cv2.split(colors)
    chroma_gradient = cv2.magnitude(
        _compute_gradient(red_blue, CHROMA_SIGMA), _compute_gradient(green_magenta, CHROMA_SIGMA)
    )
    # A saturated color has a dark channel, whose noise dominates the chroma.
    saturation = cv2.blur(cv2.magnitude(red_blue, green_magenta), (5, 5))
    chroma_weight = CHROMA_WEIGHT / (1 + saturation * saturation)
    gradient = cv2.magnitude(_compute_gradient(brightness, BRIGHTNESS_SIGMA), chroma_weight * chroma_gradient)
    ridges = cv2.morphologyEx(gradient, cv2.MORPH_TOPHAT, RIDGE_KERNEL)

    code_value_step = cv2.blur(cv2.exp(-brightness), (5, 5))
    local_noise = cv2.blur(cv2.divide(ridges, code_value_step), (15, 15))[::8, ::8]
    noise_levels = float(np.percentile(local_noise, NOISE_PERCENTILE))
    edge_levels = BASE_EDGE_LEVELS + NOISE_MULTIPLE * max(noise_levels, QUANTIZATION_LEVELS)
    return np.asarray(ridges / (MIN_EDGE_CONTRAST + code_value_step * edge_levels))


def compute_edge_sharpness(colors: FloatArray) -> FloatArray:
    """Return about 1 on an object's outline, and less on a shadow's, which has a penumbra."""
    brightness = cv2.extractChannel(colors, 0)
    fine = cv2.dilate(_compute_gradient(brightness, FINE_SIGMA), PEAK_KERNEL)
    coarse = cv2.dilate(_compute_gradient(brightness, COARSE_SIGMA), PEAK_KERNEL)
    sharpness = fine / (coarse + 1e-3)
    # In a blurred photo, outlines are soft too.
    strong_edges = sharpness[::3, ::3][coarse[::3, ::3] > STRONG_EDGE_CONTRAST]
    outline_sharpness = float(np.percentile(strong_edges, OUTLINE_PERCENTILE)) if strong_edges.size else 1.0
    return np.asarray(sharpness / np.clip(outline_sharpness, 0.5, 1))


def _compute_gradient(channel: FloatArray, sigma: float) -> FloatArray:
    """Return the gradient magnitude, scaled so that a sharp step gives about its height."""
    smooth = cv2.GaussianBlur(channel, (0, 0), sigma)
    x_gradient, y_gradient = cv2.Sobel(smooth, -1, 1, 0), cv2.Sobel(smooth, -1, 0, 1)
    return np.asarray(cv2.magnitude(x_gradient, y_gradient) * ((sigma + 0.4) / 3.2))
