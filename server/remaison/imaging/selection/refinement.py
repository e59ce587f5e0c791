"""Completes a surface pixel by pixel, where its details are too small to be regions."""

from dataclasses import dataclass

import cv2
import numpy as np

from remaison.imaging.arrays import (
    BoolArray,
    FloatArray,
    IndexArray,
    close_mask,
    compute_cell_coverage,
    dilate_mask,
    downsample,
    erode_mask,
    fill_convex_hull,
    fill_unknown,
    find_connected,
    get_size,
    upsample,
    upsample_mask,
)
from remaison.imaging.selection.hue import complete_by_hue
from remaison.imaging.selection.region_graph import CELL_SIZE
from remaison.imaging.selection.straightening import straighten_outline

GREEN_WEIGHT = 1.4
MIN_OBJECT_DISTANCE = 0.25
MIN_OBJECT_CHROMA = 0.05
SHADOW_CHROMA = 0.12
SHADOW_CHROMA_PER_SATURATION = 0.4
MAX_SHADOW_DEPTH = 0.9
MIN_SEAM_RANGE = 0.4

MAX_GAP_DISTANCE = 0.22
MAX_GAP_BRIGHTNESS = 0.1
MAX_GAP_CHROMA = 0.12
LEAF_RADIUS = 9
MIN_LEAF_GREEN = 0.06
FOLIAGE_WINDOW = (25, 25)
MIN_FOLIAGE_DENSITY = 0.04
HULL_MARGIN = 10
MIN_MERGED_SHARE = 0.4
MAX_MERGED_AREA = 8000

CONTRAST_KERNEL = np.ones((5, 5), np.uint8)
MAX_FAINT_CONTRAST = 0.15
MIN_OUTLINE_CONTRAST = 0.1
MAX_MIXED_SHARE = 0.75
MAX_BRIGHT_MIXED_SHARE = 0.96
MIN_BRIGHT_OBJECT_STEP = 0.4


@dataclass(frozen=True)
class Comparison:
    """How each pixel differs from the surface's color nearby."""

    distance: FloatArray
    is_similar: BoolArray
    is_object: BoolArray
    is_green: BoolArray
    is_brighter: BoolArray


def refine_surface(colors: FloatArray, labels: IndexArray, mask: BoolArray, pictures: BoolArray) -> BoolArray:
    """Add the gaps between leaves, remove thin objects, and add the outline pixels that partly show the surface.

    The renderer cannot change a pixel outside the mask, so one left out keeps the old color.
    """
    cells = compute_cell_coverage(erode_mask(mask, 1), CELL_SIZE) == 255
    if not cells.any():
        return mask
    comparison = _compare_with_surface(colors, cells)
    contrast = cv2.dilate(comparison.distance, CONTRAST_KERNEL)
    mask = straighten_outline(mask, contrast < MAX_FAINT_CONTRAST)
    mask = (mask | _find_foliage_gaps(comparison, labels, mask, pictures)) & ~comparison.is_object
    mask = complete_by_hue(colors, mask, pictures)
    # On a log scale, a pixel that is half dark wall and half bright object lies close to the object.
    max_mixed_shares = np.where(comparison.is_brighter, np.float32(MAX_BRIGHT_MIXED_SHARE), np.float32(MAX_MIXED_SHARE))
    is_mixed = (contrast > MIN_OUTLINE_CONTRAST) & (comparison.distance < max_mixed_shares * contrast)
    return np.asarray(mask | (is_mixed & dilate_mask(mask, 1)))


def _compare_with_surface(colors: FloatArray, cells: BoolArray) -> Comparison:
    expected = cv2.medianBlur(fill_unknown(downsample(colors, CELL_SIZE), cells), 3)
    brightness, red_blue, green_magenta = cv2.split(colors - upsample(expected, get_size(colors)))
    chroma_distance = cv2.magnitude(red_blue, GREEN_WEIGHT * green_magenta)
    distance = cv2.magnitude(brightness, chroma_distance)

    # In these coordinates a shadow changes the chroma of a saturated surface in proportion to its depth.
    saturation = float(np.median(np.abs(expected[cells][:, 1:]).sum(axis=1)))
    shadow_chroma = MIN_OBJECT_CHROMA + (SHADOW_CHROMA + SHADOW_CHROMA_PER_SATURATION * saturation) * np.abs(brightness)
    is_object = ((distance > MIN_OBJECT_DISTANCE) & (chroma_distance > shadow_chroma)) | (distance > MAX_SHADOW_DEPTH)
    # Where two selected walls of different colors meet, the expected color is a blur of both.
    color_range = cv2.transform(
        cv2.morphologyEx(expected, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8)), np.array([[0.2, 1, 1]])
    )
    is_seam = upsample_mask((color_range > MIN_SEAM_RANGE) & close_mask(cells, 1), get_size(colors))
    is_similar = (
        (distance < MAX_GAP_DISTANCE)
        & (brightness < MAX_GAP_BRIGHTNESS)
        & (chroma_distance < MAX_GAP_CHROMA * (1 + saturation))
    )
    return Comparison(
        distance,
        is_similar,
        is_object & ~is_seam,
        is_green=colors[..., 2] > MIN_LEAF_GREEN,
        is_brighter=brightness > MIN_BRIGHT_OBJECT_STEP,
    )


def _find_foliage_gaps(comparison: Comparison, labels: IndexArray, mask: BoolArray, pictures: BoolArray) -> BoolArray:
    """Return the surface's color where it shows between the leaves of a plant that stands before `mask`."""
    leaves = comparison.is_object & close_mask(comparison.is_similar, LEAF_RADIUS) & ~pictures
    density = cv2.blur(np.multiply(leaves & comparison.is_green, 255, dtype=np.uint8), FOLIAGE_WINDOW)
    foliage = (density > 255 * MIN_FOLIAGE_DENSITY) & dilate_mask(fill_convex_hull(mask), HULL_MARGIN) & ~pictures
    gaps = foliage & comparison.is_similar & ~mask

    gaps &= find_connected(gaps | (foliage & dilate_mask(leaves, 1)), dilate_mask(mask, 1))

    areas = np.bincount(labels.ravel())
    is_merged = (np.bincount(labels[gaps], minlength=len(areas)) > MIN_MERGED_SHARE * areas) & (areas < MAX_MERGED_AREA)
    return np.asarray(gaps | is_merged.take(labels))
