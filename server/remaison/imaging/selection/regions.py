"""Splits a photo into regions that no edge crosses."""

import heapq

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, IndexArray
from remaison.imaging.selection.borders import find_borders

GRID_SPACING = 32
MAX_SEED_STRENGTH = 0.55
# Without a cap, the strong edges at a border's two ends would outweigh its flat middle.
MAX_BORDER_STRENGTH = 1.6
PENUMBRA_DISCOUNT = 0.4
WIDE_PENUMBRA_SHARPNESS_RANGE = (0.46, 0.64)
MIN_LINE_CONTRAST = 12
LINE_WINDOW = np.ones((11, 11), np.uint8)
MINIMUM_WINDOW = np.ones((7, 7), np.uint8)


def split_into_fragments(photo: ByteArray, edge_strength: FloatArray) -> IndexArray:
    """Return watershed labels, seeded in flat areas and at local minima of edge_strength.

    A grid cuts the flat areas, so that a gap in an outline joins two fragments and not two surfaces.
    """
    smooth = cv2.blur(edge_strength, (3, 3))
    is_seed = smooth < MAX_SEED_STRENGTH
    is_seed[::GRID_SPACING] = is_seed[:, ::GRID_SPACING] = False
    is_seed |= (smooth >= MAX_SEED_STRENGTH) & (smooth <= cv2.erode(smooth, MINIMUM_WINDOW))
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
        *(cv2.morphologyEx(gray, operation, MINIMUM_WINDOW) for operation in (cv2.MORPH_BLACKHAT, cv2.MORPH_TOPHAT))
    )
    return np.asarray((contrast > MIN_LINE_CONTRAST) & (contrast == cv2.dilate(contrast, LINE_WINDOW)))


def merge_fragments(labels: IndexArray, edge_strength: FloatArray, edge_sharpness: FloatArray) -> IndexArray:
    """Merge regions, weakest border first, while a border's mean strength is below 1.

    The mean is over the whole border of the regions merged so far, so an outline with gaps holds.
    """
    label_count = int(labels.max()) + 1
    neighbors = _sum_border_strengths(labels, edge_strength, edge_sharpness, label_count)
    queue = [
        (total / length, first, second)
        for first, borders in enumerate(neighbors)
        for second, (total, length) in borders.items()
        if first < second and total < length
    ]
    heapq.heapify(queue)
    parents = np.arange(label_count)
    while queue:
        strength, kept, removed = heapq.heappop(queue)
        border = neighbors[kept].get(removed)
        if border is None or border[0] / border[1] != strength:
            continue  # an earlier merge changed this border
        if len(neighbors[kept]) < len(neighbors[removed]):
            kept, removed = removed, kept
        parents[removed] = kept
        for other, (total, length) in neighbors[removed].items():
            del neighbors[other][removed]
            if other != kept:
                kept_total, kept_length = neighbors[kept].get(other, (0.0, 0))
                total, length = total + kept_total, length + kept_length
                neighbors[kept][other] = neighbors[other][kept] = (total, length)
                if total < length:
                    heapq.heappush(queue, (total / length, kept, other))
        neighbors[removed] = {}

    while (parents != parents[parents]).any():
        parents = parents[parents]
    return np.unique(parents, return_inverse=True)[1].astype(np.int32).take(labels)


def _sum_border_strengths(
    labels: IndexArray, edge_strength: FloatArray, edge_sharpness: FloatArray, label_count: int
) -> list[dict[int, tuple[float, int]]]:
    """Return, for each label, {neighbor label: (total strength, length)}."""
    borders = find_borders(labels)
    strengths = np.minimum(borders.sample_maximum(edge_strength), MAX_BORDER_STRENGTH)
    totals = borders.sum_values(
        strengths * (1 - PENUMBRA_DISCOUNT * borders.sample_ramp(edge_sharpness, WIDE_PENUMBRA_SHARPNESS_RANGE))
    )
    lengths = borders.sum_values()
    # A fragment without a weak border never merges. Leaving those out skips most of the fragments in clutter.
    can_merge = np.zeros(label_count, np.bool_)
    can_merge[borders.low_labels[totals < lengths]] = can_merge[borders.high_labels[totals < lengths]] = True
    is_kept = can_merge[borders.low_labels] & can_merge[borders.high_labels]

    neighbors: list[dict[int, tuple[float, int]]] = [{} for _ in range(label_count)]
    columns = (column[is_kept].tolist() for column in (borders.low_labels, borders.high_labels, totals, lengths))
    for low, high, total, length in zip(*columns, strict=True):
        neighbors[low][high] = neighbors[high][low] = (total, length)
    return neighbors
