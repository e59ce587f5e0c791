"""Completes a surface pixel by pixel, where its gaps are too small to be regions."""

import cv2
import numpy as np

from remaison.imaging.arrays import (
    BoolArray,
    FloatArray,
    dilate_mask,
    downsample,
    erode_mask,
    fill_unknown,
    get_size,
    upsample,
)
from remaison.imaging.selection.outlines import fill_convex_hull, find_pictures

CELL_SIZE = 4
CONTRAST_KERNEL = np.ones((7, 7), np.uint8)
DISTANCE_WEIGHTS = np.array([[1.0, 1.0, 2.0]], np.float32)

GAP_REACH = 30
MIN_FOLIAGE_CONTRAST = 0.35
MAX_GAP_DISTANCE_SHARE = 0.3
MAX_GAP_DISTANCE = 0.25
MIN_OUTLINE_CONTRAST = 0.1
MAX_MIXED_DISTANCE_SHARE = 0.85


def refine_surface(colors: FloatArray, mask: BoolArray) -> BoolArray:
    """Adds the gaps between leaves, then the outline pixels that partly show the surface.

    The renderer cannot change a pixel outside the mask, so one left out keeps the old color.
    """
    cells = downsample(erode_mask(mask, 1).view(np.uint8) * np.uint8(255), CELL_SIZE) == 255
    if not cells.any():
        return mask
    expected = upsample(fill_unknown(downsample(colors, CELL_SIZE), cells), get_size(mask))
    differences = colors - expected
    distance = cv2.sqrt(cv2.transform(differences * differences, DISTANCE_WEIGHTS))
    contrast = cv2.dilate(distance, CONTRAST_KERNEL)

    is_gap = (
        (contrast > MIN_FOLIAGE_CONTRAST)
        & (distance < np.minimum(MAX_GAP_DISTANCE_SHARE * contrast, MAX_GAP_DISTANCE))
        & fill_convex_hull(mask)
        & dilate_mask(mask, GAP_REACH)
        & ~find_pictures(mask)
    )
    mask = mask | is_gap
    is_mixed = (contrast > MIN_OUTLINE_CONTRAST) & (distance < MAX_MIXED_DISTANCE_SHARE * contrast)
    return np.asarray(mask | (is_mixed & dilate_mask(mask, 1)))
