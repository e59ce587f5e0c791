"""Lists the borders between labeled regions."""

from dataclasses import dataclass

import numpy as np

from remaison.imaging.arrays import FloatArray, IndexArray

LABEL_BITS = 32
# Every second pixel pair along a border gives its means as well, and halves the time to sort them.
SAMPLE_STEP = 2


@dataclass(frozen=True)
class Borders:
    low_labels: IndexArray
    high_labels: IndexArray
    """The two regions of each border."""
    first_pixels: IndexArray
    second_pixels: IndexArray
    """Flat indices of each pair of adjacent pixels that lie in different regions."""
    border_indices: IndexArray
    """The border that each pixel pair belongs to."""

    def sample_maximum(self, image: FloatArray) -> FloatArray:
        """Return the larger value of each pixel pair."""
        return np.asarray(np.maximum(image.take(self.first_pixels), image.take(self.second_pixels)))

    def sample_ramp(self, image: FloatArray, value_range: tuple[float, float]) -> FloatArray:
        """Return, for each pixel pair, 1 where `image` is below `value_range` and 0 where it is above."""
        low, high = value_range
        return np.asarray(np.clip((high - self.sample_maximum(image)) / (high - low), 0, 1))

    def sum_values(self, pair_values: FloatArray | None = None) -> FloatArray:
        """Sum pair_values over each border; without them, return the borders' lengths."""
        return SAMPLE_STEP * np.bincount(self.border_indices, pair_values)


def find_borders(labels: IndexArray) -> Borders:
    width = labels.shape[1]
    rows, columns = labels[::SAMPLE_STEP], labels[:, ::SAMPLE_STEP]
    row_indices, left_columns = np.divmod(np.flatnonzero(rows[:, :-1] != rows[:, 1:]), width - 1)
    upper_rows, column_indices = np.divmod(np.flatnonzero(columns[:-1] != columns[1:]), columns.shape[1])
    left, upper = row_indices * SAMPLE_STEP * width + left_columns, upper_rows * width + column_indices * SAMPLE_STEP
    first_pixels, second_pixels = np.concatenate([left, upper]), np.concatenate([left + 1, upper + width])

    low_labels, high_labels, border_indices = group_label_pairs(labels.take(first_pixels), labels.take(second_pixels))
    return Borders(low_labels, high_labels, first_pixels, second_pixels, border_indices)


def group_label_pairs(first: IndexArray, second: IndexArray) -> tuple[IndexArray, IndexArray, IndexArray]:
    """Return the low and high labels of the distinct unordered pairs, and the index of each given pair among them."""
    keys = np.minimum(first, second).astype(np.int64) << LABEL_BITS | np.maximum(first, second)
    unique_keys, indices = np.unique(keys, return_inverse=True)
    return unique_keys >> LABEL_BITS, unique_keys & (2**LABEL_BITS - 1), indices
