"""Splits a photo into regions that no edge crosses."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, IndexArray
from remaison.imaging.selection.borders import find_borders, group_label_pairs

GRID_SPACING = 32
MAX_SEED_STRENGTH = 0.55
# Without a cap, the strong edges at a border's two ends would outweigh its flat middle.
MAX_BORDER_STRENGTH = 1.6
MERGE_LIMITS = (0.35, 0.5, 0.65, 0.8, 0.9, 1, 1, 1)
PENUMBRA_DISCOUNT = 0.4
WIDE_PENUMBRA_SHARPNESS_RANGE = (0.46, 0.64)
MIN_LINE_CONTRAST = 12
LINE_SEED_WINDOW = np.ones((15, 15), np.uint8)
SEED_WINDOW = np.ones((9, 9), np.uint8)
LINE_KERNEL = np.ones((7, 7), np.uint8)


def split_into_fragments(photo: ByteArray, edge_strength: FloatArray) -> IndexArray:
    """Return watershed labels, seeded in flat areas and at local minima of edge_strength.

    A grid cuts the flat areas, so that a gap in an outline joins two fragments and not two surfaces.
    """
    smooth = cv2.blur(edge_strength, (3, 3))
    is_seed = smooth < MAX_SEED_STRENGTH
    is_seed[::GRID_SPACING] = is_seed[:, ::GRID_SPACING] = False
    is_seed |= (smooth >= MAX_SEED_STRENGTH) & (smooth <= cv2.erode(smooth, SEED_WINDOW))
    is_seed |= _find_line_centers(photo) & (smooth > MAX_BORDER_STRENGTH)
    # cv2.watershed overwrites the outermost pixels, so it gets a margin.
    _, seeds = cv2.connectedComponents(np.pad(is_seed, 1).view(np.uint8), connectivity=4)
    padded_photo = cv2.copyMakeBorder(photo, 1, 1, 1, 1, cv2.BORDER_REPLICATE)
    labels = cv2.watershed(padded_photo, seeds)[1:-1, 1:-1]
    # It also marks the lines between fragments with -1; they join a neighbor.
    neighbor_labels = cv2.dilate(labels.astype(np.float32), np.ones((3, 3), np.uint8))
    return np.where(labels > 0, labels, np.maximum(neighbor_labels, 0).astype(np.int32))


def _find_line_centers(photo: ByteArray) -> BoolArray:
    """Frames and stems have no flat middle. Without seeds of their own, the wall's fragments would flood them."""
    gray = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)
    contrast = cv2.max(
        *(cv2.morphologyEx(gray, operation, LINE_KERNEL) for operation in (cv2.MORPH_BLACKHAT, cv2.MORPH_TOPHAT))
    )
    return np.asarray((contrast > MIN_LINE_CONTRAST) & (contrast == cv2.dilate(contrast, LINE_SEED_WINDOW)))


def merge_fragments(labels: IndexArray, edge_strength: FloatArray, edge_sharpness: FloatArray) -> IndexArray:
    """Merge regions across their weakest borders first, until each border's mean strength is at least 1.

    The mean is over the whole border of the regions merged so far, so an outline with gaps holds.
    """
    borders = find_borders(labels)
    strengths = np.minimum(borders.sample_maximum(edge_strength), MAX_BORDER_STRENGTH)
    strengths *= 1 - PENUMBRA_DISCOUNT * borders.sample_ramp(edge_sharpness, WIDE_PENUMBRA_SHARPNESS_RANGE)
    low, high, totals, lengths = (
        borders.low_labels,
        borders.high_labels,
        borders.sum_values(strengths),
        borders.sum_values(),
    )
    areas = np.bincount(labels.ravel())
    roots = np.arange(len(areas))
    for limit in MERGE_LIMITS:
        is_weak = totals < limit * lengths
        parents = _choose_parents(
            low[is_weak], high[is_weak], (totals / lengths)[is_weak], np.bincount(roots, areas, len(areas))
        )
        roots = parents[roots]
        remains = parents[low] != parents[high]
        low, high, border_indices = group_label_pairs(parents[low[remains]], parents[high[remains]])
        totals, lengths = (np.bincount(border_indices, values[remains]) for values in (totals, lengths))
    return np.unique(roots, return_inverse=True)[1].astype(np.int32).take(labels)


def _choose_parents(low: IndexArray, high: IndexArray, strengths: FloatArray, areas: FloatArray) -> IndexArray:
    """Join each region to the larger neighbor with the weakest border, so that no region bridges two surfaces."""
    is_low_smaller = areas[low] <= areas[high]
    smaller, larger = np.where(is_low_smaller, low, high), np.where(is_low_smaller, high, low)
    order = np.argsort(strengths)
    regions, first_indices = np.unique(smaller[order], return_index=True)
    parents = np.arange(len(areas))
    parents[regions] = larger[order[first_indices]]
    while (parents != parents[parents]).any():
        parents = parents[parents]
    return parents
