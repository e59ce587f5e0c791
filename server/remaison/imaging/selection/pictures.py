"""Finds framed pictures by their shape, because a picture's mat can have exactly the wall's color."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, IndexArray
from remaison.imaging.selection.segmentation import EdgeImage

EDGE_STRENGTH = 2.5
FRAME_KERNEL = np.ones((11, 11), np.uint8)
FRAME_CONTRASTS = (0.07, 0.2)
PICTURE_SHARE_RANGE = (0.001, 0.1)
MAX_CORNER_ERROR = 0.025
MIN_SOLIDITY = 0.9
MIN_CONTENT_SHARE = 0.06


def find_pictures(image: EdgeImage) -> BoolArray:
    """Return the framed quadrilaterals that have edges inside."""
    is_edge = image.strength > EDGE_STRENGTH
    dark_lines = cv2.morphologyEx(cv2.extractChannel(image.colors, 0), cv2.MORPH_BLACKHAT, FRAME_KERNEL)
    min_area, max_area = (share * is_edge.size for share in PICTURE_SHARE_RANGE)
    pictures = np.zeros(is_edge.shape, np.uint8)
    for contrast in FRAME_CONTRASTS:
        contours, _ = cv2.findContours((dark_lines > contrast).view(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
        for contour in contours:
            has_picture_size = len(contour) >= 4 and min_area < cv2.contourArea(contour) < max_area
            if has_picture_size and _is_quadrilateral(contour) and _has_content(contour, is_edge):
                cv2.fillPoly(pictures, [contour], 1)
    return pictures.view(np.bool_)


def _is_quadrilateral(contour: IndexArray) -> bool:
    hull = cv2.convexHull(contour)
    corners = cv2.approxPolyDP(hull, MAX_CORNER_ERROR * cv2.arcLength(hull, closed=True), closed=True)
    return len(corners) == 4 and cv2.contourArea(contour) > MIN_SOLIDITY * cv2.contourArea(hull)


def _has_content(contour: IndexArray, is_edge: BoolArray) -> bool:
    """Tell a picture from a sun patch or a door panel, whose middles are plain."""
    left, top, width, height = cv2.boundingRect(contour)
    middle = is_edge[top + height // 4 : top + height * 3 // 4 + 1, left + width // 4 : left + width * 3 // 4 + 1]
    return bool(middle.mean() > MIN_CONTENT_SHARE)
