"""Splits the user's mask into layers, each of which is repainted from one old color."""

from dataclasses import dataclass

import cv2
import numpy as np

from remaison.imaging.arrays import (
    BoolArray,
    ByteArray,
    FloatArray,
    compute_cell_coverage,
    downsample,
    erode_mask,
    fill_unknown,
    get_size,
)
from remaison.imaging.light import decode_light
from remaison.imaging.materials import find_materials
from remaison.imaging.paint.edges import choose_edge_width
from remaison.imaging.paint.mask_fit import is_mask_fitted
from remaison.imaging.selection.snapping import snap_mask

CELL_COUNT_ON_LONG_SIDE = 192
MIN_LAYER_SHARE = 0.04
MIN_PURE_SHARE = 0.1


@dataclass(frozen=True)
class Layer:
    pixels: BoolArray
    cells: BoolArray
    """Low-resolution cells that show only the layer's material."""


@dataclass(frozen=True)
class MaskLayout:
    cell_size: int
    photo_light: FloatArray
    """Scene-linear light of each cell of the photo."""
    pixels: BoolArray
    """The pixels of all layers."""
    other_cells: BoolArray
    """Cells that show other objects than the painted surfaces."""
    layers: list[Layer]


def analyze_mask(photo: ByteArray, mask: BoolArray) -> MaskLayout:
    surfaces = mask if is_mask_fitted(photo, mask) else snap_mask(photo, mask)
    if not (mask & surfaces).any():
        surfaces = mask
    pixels = mask & surfaces

    cell_size = max(1, round(max(photo.shape) / CELL_COUNT_ON_LONG_SIDE))
    photo_light = decode_light(downsample(photo, cell_size))
    cells = _find_pure_cells(pixels, cell_size, choose_edge_width(photo))
    materials = find_materials(photo_light, cells, MIN_LAYER_SHARE)
    layers = [Layer(pixels, cells)] if len(materials) == 1 else _assign_pixels(pixels, materials)
    return MaskLayout(cell_size, photo_light, pixels, compute_cell_coverage(surfaces, cell_size) == 0, layers)


def _find_pure_cells(pixels: BoolArray, cell_size: int, edge_width: int) -> BoolArray:
    """Return the cells that lie clear of the edge of `pixels` or, in a mask too thin for that, the fullest cells."""
    cells = compute_cell_coverage(erode_mask(pixels, edge_width), cell_size) == 255
    if np.count_nonzero(cells) * cell_size**2 > MIN_PURE_SHARE * np.count_nonzero(pixels):
        return np.asarray(cells)
    coverage = compute_cell_coverage(pixels, cell_size)
    return np.asarray(coverage >= 0.8 * coverage.max())


def _assign_pixels(pixels: BoolArray, materials: list[BoolArray]) -> list[Layer]:
    shares = fill_unknown(np.dstack(materials), np.logical_or.reduce(materials))
    layer_indices = cv2.resize(
        shares.argmax(axis=2).astype(np.uint8), get_size(pixels), interpolation=cv2.INTER_NEAREST
    )
    layers = [Layer(pixels & (layer_indices == index), cells) for index, cells in enumerate(materials)]
    return [layer for layer in layers if layer.pixels.any()]
