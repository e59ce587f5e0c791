"""Straightens the faint parts of a selection's outline."""

import cv2
import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from remaison.imaging.arrays import BoolArray

OUTLINE_WINDOW = 61


def straighten_outline(mask: BoolArray, is_faint: BoolArray) -> BoolArray:
    """Remove the bumps of an outline where it follows a faint edge, as between a white wall and white trim.

    A running median of the coordinates keeps straight lines and corners.
    """
    contours, _ = cv2.findContours(mask.view(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    polygons = []
    for contour in contours:
        points = np.asarray(contour, np.int32).reshape(-1, 2)
        if len(points) > 4 * OUTLINE_WINDOW:
            padded = np.pad(points, ((OUTLINE_WINDOW // 2,) * 2, (0, 0)), mode="wrap")
            medians = np.sort(sliding_window_view(padded, OUTLINE_WINDOW, axis=0))[..., OUTLINE_WINDOW // 2]
            points = np.where(is_faint[points[:, 1], points[:, 0], None], medians, points)
        polygons.append(points)
    straightened = cv2.fillPoly(np.zeros(mask.shape, np.uint8), polygons, 1).view(np.bool_)
    return np.where(is_faint, straightened, mask)
