"""Limits the full-resolution work to the rows that a mask covers."""

from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray

from remaison.imaging.arrays import BoolArray, ByteArray, IndexArray, upsample


@dataclass(frozen=True)
class Window:
    """Rows `top` to `bottom` of a photo. `top` is a multiple of `cell_size`, so pixels and cells stay aligned."""

    top: int
    bottom: int
    width: int
    cell_size: int

    def crop(self, image: NDArray[Any]) -> NDArray[Any]:
        return image[self.top : self.bottom]

    def upsample(self, cell_map: ByteArray) -> ByteArray:
        return upsample(self._crop_cells(cell_map), (self.width, self.bottom - self.top))

    def sample(self, cell_map: ByteArray, pixel_indices: IndexArray) -> ByteArray:
        """Return the cells under the window's flat `pixel_indices`."""
        cells = self._crop_cells(cell_map)
        rows, columns = np.divmod(pixel_indices, self.width)
        return np.asarray(cells[rows * len(cells) // (self.bottom - self.top), columns * cells.shape[1] // self.width])

    def _crop_cells(self, cell_map: ByteArray) -> ByteArray:
        return cell_map[self.top // self.cell_size : round(self.bottom / self.cell_size)]


def find_window(mask: BoolArray, cell_size: int, margin: int) -> Window:
    height, width = mask.shape
    rows = np.flatnonzero(mask.any(axis=1))
    top = max((int(rows[0]) - margin) // cell_size - 1, 0) * cell_size
    bottom = min(((int(rows[-1]) + margin) // cell_size + 2) * cell_size, height)
    return Window(top, bottom, width, cell_size)
