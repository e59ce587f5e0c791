"""Completes a blue, violet or red surface by hue alone, which wood, leaves and pale fabrics do not share."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray, dilate_mask, find_connected
from remaison.imaging.selection.region_graph import sample_cells

MIN_BLUE = 0.25
MIN_MAGENTA = 0.25
MIN_CHROMA_SHARE = 0.4
MAX_HUE_TANGENT = 0.3
MIN_UNIFORMITY = 0.9
MIN_OBJECT_BRIGHTNESS = 0.6
STEM_RADIUS = 2


def complete_by_hue(colors: FloatArray, mask: BoolArray, pictures: BoolArray) -> BoolArray:
    """Add the adjoining pixels of the surface's hue, and remove bright ones of another hue."""
    samples = sample_cells(colors)[sample_cells(mask)]
    if not samples.size:
        return mask
    brightness, red_blue, green_magenta = np.median(samples, axis=0)
    if -red_blue < MIN_BLUE and -green_magenta < MIN_MAGENTA:
        return mask

    # In these coordinates the surface's chroma is (1, 0).
    rotation = np.array([[0, red_blue, green_magenta], [0, -green_magenta, red_blue]]) / (
        red_blue**2 + green_magenta**2
    )
    along, across = cv2.split(cv2.transform(colors, rotation))
    has_hue = (along > MIN_CHROMA_SHARE) & (np.abs(across) < MAX_HUE_TANGENT * along)
    if np.count_nonzero(has_hue & mask) < MIN_UNIFORMITY * np.count_nonzero(mask):
        return mask
    is_near = find_connected(dilate_mask(has_hue, STEM_RADIUS), mask & has_hue) & ~pictures
    # A wall ends at upright corners, so the same hue beyond its columns is the next wall.
    is_near &= np.outer(mask.any(axis=1), mask.any(axis=0))
    is_bright = colors[..., 0] > brightness + MIN_OBJECT_BRIGHTNESS
    return np.asarray(np.where(has_hue, mask | is_near, mask & ~(is_bright & (along < MIN_CHROMA_SHARE / 2))))
