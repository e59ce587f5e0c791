"""Tells a mask that follows the photo's edges from a loosely brushed one."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, erode_mask

SAMPLE_STEP = 2
INNER_DISTANCE = 4
MIN_CONTRAST_RATIO = 2.0


def is_mask_fitted(photo: ByteArray, mask: BoolArray) -> bool:
    """Return whether the photo has clearly more contrast on mask's outline than just inside it."""
    gray = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)[::SAMPLE_STEP, ::SAMPLE_STEP]
    mask = np.ascontiguousarray(mask[::SAMPLE_STEP, ::SAMPLE_STEP])
    contrast = cv2.morphologyEx(gray, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8))
    outline = contrast[_find_outline(mask)]
    inner_outline = contrast[_find_outline(erode_mask(mask, INNER_DISTANCE))]
    if not inner_outline.size:
        return bool(outline.size)
    return bool(np.log(outline + 1.0).mean() - np.log(inner_outline + 1.0).mean() > np.log(MIN_CONTRAST_RATIO))


def _find_outline(mask: BoolArray) -> BoolArray:
    return mask & ~erode_mask(mask, 1)
