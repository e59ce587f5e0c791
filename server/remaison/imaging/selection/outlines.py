"""Geometric tests: a flat surface is convex in a photo, and so is a picture that hangs on it."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray

MIN_PICTURE_SOLIDITY = 0.9
MIN_PICTURE_SHARE = 0.001


def fill_convex_hull(mask: BoolArray) -> BoolArray:
    contours, _ = cv2.findContours(mask.view(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    hull = np.zeros(mask.shape, np.uint8)
    if contours:
        cv2.fillConvexPoly(hull, cv2.convexHull(np.concatenate(contours)), 1)
    return hull.view(np.bool_)


def find_pictures(mask: BoolArray) -> BoolArray:
    """Returns the convex holes of mask. A picture's mat can have exactly the wall's color."""
    contours, hierarchy = cv2.findContours(mask.view(np.uint8), cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    pictures = np.zeros(mask.shape, np.uint8)
    for index, contour in enumerate(contours):
        area = cv2.contourArea(contour)
        is_hole = hierarchy[0, index, 3] >= 0
        if is_hole and area > MIN_PICTURE_SHARE * mask.size:
            hull = cv2.convexHull(contour)
            if area > MIN_PICTURE_SOLIDITY * cv2.contourArea(hull):
                cv2.fillPoly(pictures, [contour], 1)
    return pictures.view(np.bool_)
