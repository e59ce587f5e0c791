"""Splits a photo into regions that no edge crosses."""

import heapq
from dataclasses import dataclass

import cv2
import numpy as np

from remaison.imaging.arrays import ByteArray, FloatArray, IndexArray

GRID_SPACING = 24
MAX_SEED_STRENGTH = 0.55
# Without a cap, the strong edges at a border's two ends would outweigh its flat middle.
MAX_BORDER_STRENGTH = 1.6
MINIMUM_WINDOW = np.ones((7, 7), np.uint8)


@dataclass(frozen=True)
class Borders:
    """Every pair of horizontally or vertically adjacent pixels of different regions."""

    first_pixels: IndexArray
    second_pixels: IndexArray


def split_into_fragments(photo: ByteArray, edge_strength: FloatArray) -> IndexArray:
    """Returns watershed labels, seeded in flat areas and at local minima of edge_strength.

    A grid cuts the flat areas, so that a gap in an outline joins two fragments and not two surfaces.
    """
    smooth = cv2.blur(edge_strength, (3, 3))
    is_seed = smooth < MAX_SEED_STRENGTH
    is_seed[::GRID_SPACING] = is_seed[:, ::GRID_SPACING] = False
    is_seed |= (smooth >= MAX_SEED_STRENGTH) & (smooth <= cv2.erode(smooth, MINIMUM_WINDOW))
    # cv2.watershed overwrites the outermost pixels, so it gets a margin.
    _, seeds = cv2.connectedComponents(np.pad(is_seed, 1).view(np.uint8), connectivity=4)
    padded_photo = cv2.copyMakeBorder(photo, 1, 1, 1, 1, cv2.BORDER_REPLICATE)
    labels = cv2.watershed(padded_photo, seeds)[1:-1, 1:-1]
    # It also marks the lines between fragments with -1; they join a neighbor.
    neighbor_labels = cv2.dilate(labels.astype(np.float32), np.ones((3, 3), np.uint8))
    return np.where(labels > 0, labels, np.maximum(neighbor_labels, 0).astype(np.int32))


def find_borders(labels: IndexArray) -> Borders:
    width = labels.shape[1]
    flat = labels.ravel()
    left = np.flatnonzero(flat[:-1] != flat[1:])
    left = left[left % width != width - 1]
    upper = np.flatnonzero(flat[:-width] != flat[width:])
    return Borders(np.concatenate([left, upper]), np.concatenate([left + 1, upper + width]))


def merge_fragments(labels: IndexArray, edge_strength: FloatArray) -> IndexArray:
    """Merges regions, weakest border first, while a border's mean strength is below 1.

    The mean is over the whole border of the regions merged so far, so an outline with gaps holds.
    """
    label_count = int(labels.max()) + 1
    neighbors = _sum_border_strengths(labels, edge_strength, label_count)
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
    labels: IndexArray, edge_strength: FloatArray, label_count: int
) -> list[dict[int, tuple[float, int]]]:
    """Returns, for each label, {neighbor label: (total strength, length)}."""
    borders = find_borders(labels)
    first, second = labels.take(borders.first_pixels), labels.take(borders.second_pixels)
    strengths = np.maximum(edge_strength.take(borders.first_pixels), edge_strength.take(borders.second_pixels))
    keys = np.minimum(first, second).astype(np.int64) * label_count + np.maximum(first, second)
    keys, pair_indices, lengths = np.unique(keys, return_inverse=True, return_counts=True)
    totals = np.bincount(pair_indices, np.minimum(strengths, MAX_BORDER_STRENGTH))
    neighbors: list[dict[int, tuple[float, int]]] = [{} for _ in range(label_count)]
    for key, total, length in zip(keys.tolist(), totals.tolist(), lengths.tolist(), strict=True):
        low, high = divmod(key, label_count)
        neighbors[low][high] = neighbors[high][low] = (total, length)
    return neighbors
