"""Lists the borders between labeled regions."""

from dataclasses import dataclass

import numpy as np

from remaison.imaging.arrays import FloatArray, IndexArray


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
        return np.interp(self.sample_maximum(image), value_range, (1, 0))

    def sum_values(self, pair_values: FloatArray | None = None) -> FloatArray:
        """Sum pair_values over each border; without them, returns the borders' lengths."""
        return np.bincount(self.border_indices, pair_values)


def find_borders(labels: IndexArray) -> Borders:
    width, flat_labels = labels.shape[1], labels.ravel()
    left = np.flatnonzero(flat_labels[:-1] != flat_labels[1:])
    left = left[left % width != width - 1]
    upper = np.flatnonzero(flat_labels[:-width] != flat_labels[width:])
    first_pixels, second_pixels = np.concatenate([left, upper]), np.concatenate([left + 1, upper + width])

    first, second = labels.take(first_pixels), labels.take(second_pixels)
    label_count = int(labels.max()) + 1
    keys = np.minimum(first, second).astype(np.int64) * label_count + np.maximum(first, second)
    unique_keys, border_indices = np.unique(keys, return_inverse=True)
    return Borders(unique_keys // label_count, unique_keys % label_count, first_pixels, second_pixels, border_indices)
