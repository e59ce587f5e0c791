"""Handles plaster, brick, stone and siding, whose own edges would otherwise end the selection."""

from dataclasses import replace

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray, close_mask, dilate_mask, erode_mask, label_components
from remaison.imaging.selection.edge_map import convert_to_opponent_colors
from remaison.imaging.selection.segmentation import EdgeImage

WINDOW_RADIUS = 24

GRAIN_PERCENTILE = 40
MAX_SMOOTH_GRAIN = 0.3
MAX_GRAIN_FACTOR = 2.0

BLOCK_GRID = (3, 3)
MIN_EDGE_SHARE = 0.3
MAX_BLOCK_DEVIATION = np.array([0.12, 0.06, 0.04])

JOINT_WIDTH = 9
COLOR_TOLERANCE = np.array([0.5, 0.12, 0.05], np.float32)
COLOR_TOLERANCE_PER_CHROMA = 0.15
TEXTURE_WINDOW = (21, 21)


def adapt_to_grain(image: EdgeImage, row: int, column: int) -> EdgeImage:
    """Weaken all edges if the surface at the point is grainier than the photo's smoothest parts, as plaster is."""
    grain = float(np.percentile(_crop_window(image.strength, row, column), GRAIN_PERCENTILE))
    return replace(image, strength=image.strength / min(max(grain / MAX_SMOOTH_GRAIN, 1.0), MAX_GRAIN_FACTOR))


def is_textured(image: EdgeImage, row: int, column: int) -> bool:
    """Return whether all blocks around the point are dense with edges and alike in color, unlike clutter."""
    is_edge = (_crop_window(image.strength, row, column) > 1).astype(np.float32)
    edge_shares = cv2.resize(is_edge, BLOCK_GRID, interpolation=cv2.INTER_AREA)
    colors = cv2.resize(_crop_window(image.colors, row, column), BLOCK_GRID, interpolation=cv2.INTER_AREA)
    return bool(edge_shares.min() > MIN_EDGE_SHARE and (colors.std(axis=(0, 1)) < MAX_BLOCK_DEVIATION).all())


def select_texture(image: EdgeImage, row: int, column: int) -> BoolArray:
    """Return the textured area around the point that has its color, once a median filter has removed the joints."""
    colors = convert_to_opponent_colors(cv2.medianBlur(image.photo, JOINT_WIDTH))
    color = np.median(_crop_window(colors, row, column), axis=(0, 1))
    tolerance = COLOR_TOLERANCE + COLOR_TOLERANCE_PER_CHROMA * np.linalg.norm(color[1:])
    is_alike = cv2.inRange(colors, color - tolerance, color + tolerance) > 0
    is_alike &= cv2.blur((image.strength > 1).astype(np.float32), TEXTURE_WINDOW) > MIN_EDGE_SHARE / 2

    # Eroding first cuts the thin links to other objects of the same color.
    radius = JOINT_WIDTH // 2
    components = label_components(erode_mask(close_mask(is_alike, radius // 2), radius))
    counts = np.bincount(_crop_window(components, row, column).ravel())
    counts[0] = 0
    return dilate_mask((components == counts.argmax()) & (components > 0), radius + 1)


def _crop_window(image: FloatArray, row: int, column: int) -> FloatArray:
    top, left = max(row - WINDOW_RADIUS, 0), max(column - WINDOW_RADIUS, 0)
    return image[top : row + WINDOW_RADIUS, left : column + WINDOW_RADIUS]
