"""Summarizes regions and their borders, so that growing a surface touches no pixels."""

from dataclasses import dataclass

import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, IndexArray
from remaison.imaging.selection.regions import find_borders

MAX_SOFT_SHARPNESS = 0.76


@dataclass(frozen=True)
class RegionGraph:
    labels: IndexArray
    areas: FloatArray
    centers: IndexArray
    """(row, column) of each region's centroid."""
    code_values: FloatArray
    """Mean RGB of each region."""
    smooth_shares: FloatArray
    """Share of each region's pixels that lie on no edge."""
    border_labels: IndexArray
    border_neighbors: IndexArray
    """Each border pixel appears with its region in border_labels and the adjacent one here."""
    is_soft_border: BoolArray

    def count_border_pixels(self, condition: BoolArray | None = None) -> IndexArray:
        return np.bincount(self.border_labels, condition, len(self.areas))


def build_region_graph(
    photo: ByteArray, labels: IndexArray, edge_strength: FloatArray, edge_sharpness: FloatArray
) -> RegionGraph:
    flat_labels = labels.ravel().astype(np.intp)
    areas = np.maximum(np.bincount(flat_labels), 1)

    def average(values: FloatArray) -> FloatArray:
        return np.asarray(np.bincount(flat_labels, values.ravel()) / areas)

    borders = find_borders(labels)
    first, second = labels.take(borders.first_pixels), labels.take(borders.second_pixels)
    is_soft = (edge_sharpness.take(borders.first_pixels) < MAX_SOFT_SHARPNESS) | (
        edge_strength.take(borders.first_pixels) < 1
    )
    centers = np.stack([average(axis) for axis in np.unstack(np.indices(labels.shape))], axis=1)
    return RegionGraph(
        labels=labels,
        areas=areas,
        centers=centers.astype(np.intp),
        code_values=np.stack([average(photo[..., channel]) for channel in range(3)], axis=1),
        smooth_shares=average(edge_strength < 1),
        border_labels=np.concatenate([first, second]),
        border_neighbors=np.concatenate([second, first]),
        is_soft_border=np.concatenate([is_soft, is_soft]),
    )
