"""Converts linear radiance to an sRGB image."""

from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image

from artwork.materials.colors import encode_srgb
from artwork.rendering.cycles import FloatImage

LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722], np.float32)
MIDDLE_GRAY = 0.18
WHITE_LEVEL = 7.0
BLOOM_STRENGTH = 0.035
SHARPEN_STRENGTH = 0.45
GRAIN_DEVIATION = 0.9


@dataclass(frozen=True)
class Grade:
    key: float = 0.4
    """Median luminance after exposure: about 0.45 for a bright room, 0.2 outdoors and 0.12 for a dark room."""
    white_balance: float = 0.3
    """Fraction of the average color cast to remove."""
    contrast: float = 1.35
    saturation: float = 0.88


def measure_gains(linear: FloatImage, grade: Grade) -> FloatImage:
    """Return the per-channel gains of automatic exposure and white balance."""
    luminance = linear @ LUMINANCE_WEIGHTS
    median = np.median(luminance)
    is_bright = luminance >= median
    color_cast = np.median(linear[is_bright] / luminance[is_bright][:, None], axis=0)
    return np.asarray(grade.key / median / color_cast**grade.white_balance, np.float32)


def _blur_image(image: FloatImage, sigma: float) -> FloatImage:
    return np.asarray(cv2.GaussianBlur(image, (0, 0), sigma), np.float32)


def _apply_tone_curve(exposed: FloatImage, contrast: float) -> FloatImage:
    """Apply a sigmoid that keeps MIDDLE_GRAY and maps WHITE_LEVEL to 1."""
    shoulder = MIDDLE_GRAY**contrast * (1 / MIDDLE_GRAY - 1)
    powered = exposed**contrast
    display = np.clip(powered / (powered + shoulder) * (1 + shoulder / WHITE_LEVEL**contrast), 0, 1)
    return encode_srgb(display)


def apply_grade(linear: FloatImage, grade: Grade, gains: FloatImage) -> Image.Image:
    """Pass the same `gains` for two renders to give them the same exposure."""
    exposed = np.maximum(linear * gains, 0)
    exposed += BLOOM_STRENGTH * _blur_image(np.clip(exposed - 1, 0, 12), linear.shape[1] / 90)
    luminance = (exposed @ LUMINANCE_WEIGHTS)[..., None]
    encoded = _apply_tone_curve(np.maximum(luminance + (exposed - luminance) * grade.saturation, 0), grade.contrast)
    encoded += SHARPEN_STRENGTH * (encoded - _blur_image(encoded, 0.9))
    grain = np.random.default_rng(0).normal(0, GRAIN_DEVIATION, luminance.shape)
    return Image.fromarray(np.clip(encoded * 255 + grain + 0.5, 0, 255).astype(np.uint8))
