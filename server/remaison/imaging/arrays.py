"""Array types and resampling functions shared by the Paint renderer and surface selection."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's stubs return arrays of unspecified dtype, so these aliases document the dtype
# and do not enforce it.
ByteArray = NDArray[Any]
FloatArray = NDArray[Any]
IndexArray = NDArray[Any]
BoolArray = NDArray[np.bool_]


def get_size(array: NDArray[Any]) -> tuple[int, int]:
    """Return (width, height), the order that OpenCV and Pillow use."""
    return array.shape[1], array.shape[0]


def downsample(array: NDArray[Any], factor: int) -> NDArray[Any]:
    """Average blocks of factor x factor pixels; an integer factor takes OpenCV's fast path."""
    return cv2.resize(array, None, fx=1 / factor, fy=1 / factor, interpolation=cv2.INTER_AREA)


def upsample(array: NDArray[Any], size: tuple[int, int]) -> NDArray[Any]:
    return cv2.resize(array, size, interpolation=cv2.INTER_LINEAR)


def compute_cell_coverage(mask: BoolArray, factor: int) -> ByteArray:
    """Return the marked share, in 0..255, of each block of factor x factor pixels."""
    return downsample(np.multiply(mask, 255, dtype=np.uint8), factor)


def upsample_mask(mask: BoolArray, size: tuple[int, int]) -> BoolArray:
    return upsample(np.multiply(mask, 255, dtype=np.uint8), size) > 127


def dilate_mask(mask: BoolArray, radius: int) -> BoolArray:
    kernel = np.ones((2 * radius + 1, 2 * radius + 1), np.uint8)
    return cv2.dilate(mask.view(np.uint8), kernel).view(np.bool_)


def erode_mask(mask: BoolArray, radius: int) -> BoolArray:
    """Erode mask; the image border does not count as an edge."""
    return ~dilate_mask(~mask, radius)


def close_mask(mask: BoolArray, radius: int) -> BoolArray:
    """Fill the gaps of mask that are at most 2 * radius wide."""
    return erode_mask(dilate_mask(mask, radius), radius)


def fill_convex_hull(mask: BoolArray) -> BoolArray:
    contours, _ = cv2.findContours(mask.view(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    hull = np.zeros(mask.shape, np.uint8)
    if contours:
        cv2.fillConvexPoly(hull, cv2.convexHull(np.concatenate(contours)), 1)
    return hull.view(np.bool_)


def find_cells_above(mask: BoolArray) -> BoolArray:
    """Return the cells above the topmost marked cell of their column."""
    return np.asarray(np.maximum.accumulate(mask[::-1])[::-1] & ~np.maximum.accumulate(mask))


def label_components(mask: BoolArray) -> IndexArray:
    """Number the connected components of `mask` from 1; unmarked pixels get 0."""
    return cv2.connectedComponents(mask.view(np.uint8))[1]


def find_connected(mask: BoolArray, seeds: BoolArray) -> BoolArray:
    """Return the connected components of `mask` that contain a pixel of `seeds`."""
    components = label_components(mask)
    is_seeded = np.zeros(components.max() + 1, np.bool_)
    is_seeded[components[seeds & mask]] = True
    return np.asarray(is_seeded.take(components))


def fill_unknown(values: FloatArray, known: BoolArray) -> FloatArray:
    """Replace values outside known by an average of the nearest known values (push-pull)."""
    weights: FloatArray = known.astype(np.float32)
    if values.ndim == 3:
        weights = cv2.merge([weights] * values.shape[2])
    return _interpolate_pyramid(values.astype(np.float32) * weights, weights)


def _interpolate_pyramid(weighted_values: FloatArray, weights: FloatArray) -> FloatArray:
    if max(weights.shape[:2]) == 1:
        return np.asarray(weighted_values / np.maximum(weights, 1e-20))
    coarse_values, coarse_weights = cv2.pyrDown(weighted_values), cv2.pyrDown(weights)
    # A coarse cell counts as known when a quarter of it is, so near values outweigh far ones.
    gain = 1 / np.maximum(coarse_weights, 0.25)
    coarse = _interpolate_pyramid(coarse_values * gain, coarse_weights * gain)
    return np.asarray(weighted_values + (1 - weights) * upsample(coarse, get_size(weights)))
