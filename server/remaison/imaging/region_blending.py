"""Cropping around a mask, and blending an edited crop back without a seam."""

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from remaison.imaging.masks import MaskArray

Box = tuple[int, int, int, int]

CONTEXT_PADDING_RATIO = 0.3
MIN_CONTEXT_SIDE = 512
RING_WIDTH = 24
MAX_FEATHER_WIDTH = 12
# A ring pixel further than this from the median shift was redrawn, not just recolored.
MAX_RESIDUAL = 32
MAX_COLOR_SHIFT = 48
GAIN_LIMITS = (0.8, 1.25)
# Pulls the gain towards 1 where the ring is too flat to measure contrast.
GAIN_PRIOR_VARIANCE = 25


def compute_context_box(mask: MaskArray) -> Box:
    """Return (left, top, right, bottom) around a non-empty mask, with context on every side."""
    left, right = _pad_span(mask.any(axis=0))
    top, bottom = _pad_span(mask.any(axis=1))
    return left, top, right, bottom


def blend_edit(photo: Image.Image, edited: Image.Image, mask: MaskArray) -> Image.Image:
    """Match the colors of `edited` to `photo` around `mask`, and fade it in from the mask's edge inward."""
    ring = ~mask & (_compute_inside_distance(~mask) <= RING_WIDTH)
    if ring.any():
        edited = edited.point(_fit_color_table(np.asarray(edited)[ring], np.asarray(photo)[ring]))
    distance = _compute_inside_distance(mask)
    feather_width = np.clip(distance.max() / 4, 1, MAX_FEATHER_WIDTH)
    alpha = np.minimum(distance, feather_width) * (255 / feather_width)
    return Image.composite(edited, photo, Image.fromarray(alpha.round().astype(np.uint8)))


def _pad_span(is_marked: NDArray[np.bool_] | np.bool_) -> tuple[int, int]:
    indices = np.flatnonzero(is_marked)
    start, stop = int(indices[0]), int(indices[-1]) + 1
    padded_length = round((stop - start) * (1 + 2 * CONTEXT_PADDING_RATIO))
    length = min(max(padded_length, MIN_CONTEXT_SIDE), is_marked.size)
    padded_start = min(max((start + stop - length) // 2, 0), is_marked.size - length)
    return padded_start, padded_start + length


def _compute_inside_distance(mask: MaskArray) -> NDArray[np.float32]:
    return np.asarray(cv2.distanceTransform(mask.astype(np.uint8), cv2.DIST_L2, 3), np.float32)


def _fit_color_table(edited_pixels: NDArray[np.uint8], photo_pixels: NDArray[np.uint8]) -> list[int]:
    """Fit a gain and an offset per channel, as the lookup table that `Image.point` takes."""
    shifts = photo_pixels.astype(np.float32) - edited_pixels
    residuals = np.abs(shifts - np.median(shifts, axis=0)).max(axis=1)
    is_inlier = residuals <= max(MAX_RESIDUAL, residuals.min())
    source, target = edited_pixels[is_inlier], photo_pixels[is_inlier]

    source_mean, target_mean = source.mean(axis=0), target.mean(axis=0)
    covariance = ((source - source_mean) * (target - target_mean)).mean(axis=0)
    gain = np.clip((covariance + GAIN_PRIOR_VARIANCE) / (source.var(axis=0) + GAIN_PRIOR_VARIANCE), *GAIN_LIMITS)
    shift = np.clip(target_mean - source_mean, -MAX_COLOR_SHIFT, MAX_COLOR_SHIFT)
    table = (np.arange(256)[:, None] - source_mean) * gain + source_mean + shift
    return [round(value) for value in table.clip(0, 255).T.flat]
