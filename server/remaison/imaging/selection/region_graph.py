"""Summarizes regions and their borders, so that growing a surface touches no pixels."""

from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, IndexArray
from remaison.imaging.light import decode_code_values
from remaison.imaging.selection.borders import SAMPLE_STEP, find_borders

CELL_SIZE = 4
SOFT_SHARPNESS_RANGE = (0.58, 0.76)
WEAK_STRENGTH_RANGE = (0.8, 2.0)


@dataclass(frozen=True)
class RegionGraph:
    labels: IndexArray
    areas: FloatArray
    perimeters: FloatArray
    light: FloatArray
    """Scene-linear light of each region's mean color."""
    cell_labels: IndexArray
    cell_colors: ByteArray
    """Every CELL_SIZE-th label and pixel, for tests of position and shape."""
    center_cells: IndexArray
    """Flat index of the cell at the centroid of each region's outline."""
    border_labels: IndexArray
    border_neighbors: IndexArray
    """Each pair of adjacent regions appears once in each order."""
    border_lengths: FloatArray
    soft_lengths: FloatArray
    """Length of border that is blurred like a shadow's."""
    weak_lengths: FloatArray
    """Length of border that has no visible edge."""

    @property
    def compactness(self) -> FloatArray:
        """1 for a square, near 0 for a sliver."""
        return np.asarray(np.minimum(4 * np.sqrt(self.areas) / self.perimeters, 1))

    def sum_borders(self, lengths: FloatArray, neighbors: BoolArray) -> FloatArray:
        """Sum lengths over each region's borders with the regions marked in neighbors."""
        return np.bincount(self.border_labels, lengths * neighbors[self.border_neighbors], len(self.areas))

    def average_cells(self, values: FloatArray) -> FloatArray:
        """Average a per-cell map over each region. The centroid counts too, for regions smaller than a cell."""
        labels, count = self.cell_labels.ravel(), len(self.areas)
        total = np.bincount(labels, values.ravel(), count) + values.take(self.center_cells)
        return np.asarray(total / (np.bincount(labels, minlength=count) + 1))

    def average_light(self, regions: BoolArray) -> FloatArray:
        return np.asarray(np.average(self.light[regions], axis=0, weights=self.areas[regions]))

    def find_regions_within(self, cells: BoolArray) -> BoolArray:
        return np.asarray(self.average_cells(cells) > 0.5)


def sample_cells(image: NDArray[Any]) -> NDArray[Any]:
    return np.ascontiguousarray(image[::CELL_SIZE, ::CELL_SIZE])


def build_region_graph(
    photo: ByteArray, labels: IndexArray, edge_strength: FloatArray, edge_sharpness: FloatArray
) -> RegionGraph:
    flat_labels = labels.ravel().astype(np.intp)
    areas = np.maximum(np.bincount(flat_labels), 1)

    def average_regions(values: FloatArray) -> FloatArray:
        return np.asarray(np.bincount(flat_labels, values.ravel()) / areas)

    cell_labels = sample_cells(labels).astype(np.intp)
    borders = find_borders(labels)
    outline = np.concatenate([borders.first_pixels, borders.second_pixels])
    outline_labels = flat_labels.take(outline)
    outline_lengths = np.maximum(np.bincount(outline_labels, minlength=len(areas)), 1)
    rows, columns = (
        (np.bincount(outline_labels, axis, len(areas)) / outline_lengths).astype(np.intp) // CELL_SIZE
        for axis in np.divmod(outline, labels.shape[1])
    )
    softness = borders.sample_ramp(edge_sharpness, SOFT_SHARPNESS_RANGE)
    weakness = borders.sample_ramp(edge_strength, WEAK_STRENGTH_RANGE)
    return RegionGraph(
        labels=labels,
        areas=areas,
        perimeters=SAMPLE_STEP * outline_lengths,
        light=decode_code_values(np.stack([average_regions(channel) for channel in cv2.split(photo)], axis=1)),
        cell_labels=cell_labels,
        cell_colors=sample_cells(photo),
        center_cells=rows * cell_labels.shape[1] + columns,
        border_labels=np.concatenate([borders.low_labels, borders.high_labels]),
        border_neighbors=np.concatenate([borders.high_labels, borders.low_labels]),
        border_lengths=np.tile(borders.sum_values(), 2),
        soft_lengths=np.tile(borders.sum_values(softness * (1 - weakness)), 2),
        weak_lengths=np.tile(borders.sum_values(weakness), 2),
    )
