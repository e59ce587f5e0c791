"""Grows a surface from one region across shadows and sun patches, and behind thin objects."""

import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, IndexArray, dilate_mask, fill_unknown
from remaison.imaging.light import convert_to_log_color, decode_code_values
from remaison.imaging.selection.outlines import fill_convex_hull, find_pictures
from remaison.imaging.selection.region_graph import RegionGraph

CELL_SIZE = 4
MAX_ROUND_COUNT = 8

# Tolerances for (warmth, greenness): direct and bounced light differ in color, mostly in warmth.
CHROMA_TOLERANCE = np.array([0.08, 0.03])
CHROMA_TOLERANCE_PER_LEVEL = np.array([0.25, 0.06])
CHROMA_TOLERANCE_PER_CHROMA = 0.2
CHROMA_NOISE_LEVELS = 3.0
MAX_LEVEL_STEP = 2.0
MAX_EQUAL_LEVEL_STEP = 0.2
MIN_DISTINCTIVE_GREENNESS = 0.12
WHITE_WARMTH_RANGE = (-0.3, 1.3)

MIN_SOFT_SHARE = 0.4
MIN_SMOOTH_SHARE = 0.45
MIN_ENCLOSED_SHARE = 0.55
MAX_SPECK_AREA = 250


def grow_surface(photo: ByteArray, graph: RegionGraph, seed_label: int) -> BoolArray:
    """Returns the mask of the regions that show the same surface as region seed_label."""
    cell_labels = graph.labels[::CELL_SIZE, ::CELL_SIZE]
    cell_code_values = photo[::CELL_SIZE, ::CELL_SIZE]
    center_cells = tuple((graph.centers // CELL_SIZE).T)
    colors = convert_to_log_color(decode_code_values(graph.code_values))
    perimeters = np.maximum(graph.count_border_pixels(), 1)
    is_smooth = graph.smooth_shares > MIN_SMOOTH_SHARE
    is_selected = np.arange(len(graph.areas)) == seed_label

    for _ in range(MAX_ROUND_COUNT):
        cells = is_selected[cell_labels]
        if not cells.any():
            break
        expected = fill_unknown(cell_code_values, cells)[center_cells]
        expected_colors = convert_to_log_color(decode_code_values(expected))
        level_steps = colors[:, 0] - expected_colors[:, 0]
        is_same_paint = _match_chroma(colors, expected_colors, graph.code_values)

        touches_selection = is_selected[graph.border_neighbors]
        contact = graph.count_border_pixels(touches_selection)
        soft_contact = graph.count_border_pixels(touches_selection & graph.is_soft_border)
        hull = dilate_mask(fill_convex_hull(cells), 1)
        hull_shares = _compute_shares(cell_labels, hull, center_cells)
        is_inside = hull_shares > 0.7
        is_visible = is_inside & ~find_pictures(cells)[center_cells]

        is_shadow = (soft_contact > MIN_SOFT_SHARE * contact) & (soft_contact > 0.08 * perimeters)
        is_shadow &= is_smooth | (contact > 0.35 * perimeters)
        is_speck = (contact > MIN_ENCLOSED_SHARE * perimeters) & (graph.areas < MAX_SPECK_AREA)
        is_sun_patch = is_inside & is_smooth & (level_steps > 0.4) & (soft_contact > 0.15 * perimeters)
        is_gap = is_visible & is_smooth & (np.abs(level_steps) < MAX_EQUAL_LEVEL_STEP)
        is_distinctive = is_visible & _is_distinctive(expected_colors)
        is_added = is_same_paint & (is_shadow | is_speck | is_sun_patch | is_gap | is_distinctive)
        if not (is_added & ~is_selected).any():
            break
        is_selected |= is_added
    return np.asarray(is_selected.take(graph.labels))


def _compute_shares(cell_labels: IndexArray, cells: BoolArray, center_cells: tuple[IndexArray, ...]) -> FloatArray:
    label_count = len(center_cells[0])
    inside = np.bincount(cell_labels.ravel(), cells.ravel(), label_count) + cells[center_cells]
    return inside / (np.bincount(cell_labels.ravel(), minlength=label_count) + 1)


def _match_chroma(colors: FloatArray, expected: FloatArray, code_values: FloatArray) -> BoolArray:
    """Returns whether each color can be the expected one under more or less light."""
    steps = np.abs(colors - expected)
    tolerances = (
        CHROMA_TOLERANCE
        + CHROMA_TOLERANCE_PER_LEVEL * steps[:, :1]
        + CHROMA_TOLERANCE_PER_CHROMA * np.abs(expected[:, 1:])
        + CHROMA_NOISE_LEVELS / (code_values.min(axis=1, keepdims=True) + 8)
    )
    return np.asarray((steps[:, 1:] < tolerances).all(axis=1) & (steps[:, 0] < MAX_LEVEL_STEP))


def _is_distinctive(colors: FloatArray) -> BoolArray:
    """Returns whether no white, gray or wooden object has these colors under any light."""
    _, warmth, greenness = colors.T
    return np.asarray(
        (np.abs(greenness) > MIN_DISTINCTIVE_GREENNESS + 0.1 * np.abs(warmth)) | (warmth < WHITE_WARMTH_RANGE[0])
    )
