"""Fits a loosely brushed mask to the surfaces under it, so that the objects it covers keep their color."""

import cv2
import numpy as np

from remaison.imaging.arrays import (
    BoolArray,
    ByteArray,
    close_mask,
    dilate_mask,
    get_size,
    label_components,
    upsample_mask,
)
from remaison.imaging.light import decode_light
from remaison.imaging.materials import find_materials
from remaison.imaging.selection.growth import grow_surface
from remaison.imaging.selection.pictures import find_pictures
from remaison.imaging.selection.refinement import refine_surface
from remaison.imaging.selection.region_graph import CELL_SIZE, RegionGraph, sample_cells
from remaison.imaging.selection.segmentation import EdgeImage, detect_edges, segment_image

WORKING_LONG_SIDE = 512
OVERSHOOT_CELLS = 5
WHOLE_PHOTO_COVERAGE = 0.9
WALL_HEIGHT_RANGE = (0.17, 0.62)

MIN_MATERIAL_SHARE = 0.14
MIN_FOUND_SHARE = 0.2
MIN_MAIN_REGION_SHARE = 0.04
MIN_WALL_SHARE = 0.018
MIN_MAIN_REGIONS_TOTAL = 0.3
MIN_DOOR_SHARE = 0.25
MIN_DOOR_UNIFORMITY = 0.93

MIN_PLAIN_AREA = 500
MIN_PLAIN_CORE_COVERAGE = 0.3
CORE_BONUS = 0.7
JOINT_CELLS = 1


def snap_mask(photo: ByteArray, mask: BoolArray) -> BoolArray:
    """Return the surfaces that `mask` is meant to cover, including their parts outside it."""
    image = detect_edges(photo, WORKING_LONG_SIDE)
    grid_size = get_size(sample_cells(image.strength))
    marked = cv2.resize(mask.view(np.uint8), grid_size, interpolation=cv2.INTER_NEAREST_EXACT) > 0
    if not marked.any():
        return mask
    surfaces = _find_surfaces(image, marked)

    # The user meant each separate stroke, so one in which little was found is taken as it is.
    strokes = label_components(marked)
    found_shares = np.bincount(strokes.ravel(), sample_cells(surfaces).ravel()) / np.maximum(
        np.bincount(strokes.ravel()), 1
    )
    missed = dilate_mask(marked & (found_shares < MIN_FOUND_SHARE).take(strokes), 2)
    return upsample_mask(surfaces | upsample_mask(missed, get_size(surfaces)), get_size(photo))


def _find_surfaces(image: EdgeImage, marked: BoolArray) -> BoolArray:
    graph = segment_image(image)
    is_whole_photo = marked.mean() > WHOLE_PHOTO_COVERAGE
    core = _find_wall_rows(marked) if is_whole_photo else _find_core(marked)
    materials = np.logical_or.reduce(find_materials(decode_light(graph.cell_colors), marked, MIN_MATERIAL_SHARE))
    is_material = graph.average_cells(materials) > 0.5 * graph.average_cells(marked)
    pictures = find_pictures(image)
    is_picture = graph.find_regions_within(sample_cells(pictures))
    shares_of_core = np.bincount(graph.cell_labels[core], minlength=len(graph.areas)) / core.sum()
    is_main = (
        (shares_of_core > (MIN_WALL_SHARE if is_whole_photo else MIN_MAIN_REGION_SHARE)) & is_material & ~is_picture
    )

    if shares_of_core[is_main].sum() < MIN_MAIN_REGIONS_TOTAL or _are_doors(sample_cells(pictures), core, materials):
        # Brick, siding and paneled doors have no large plain region, so only color tells them from objects.
        is_selected = is_material | graph.find_regions_within(dilate_mask(materials, 1))
        return close_mask(dilate_mask(is_selected.take(graph.labels), 1), JOINT_CELLS * CELL_SIZE)
    if is_whole_photo:
        is_selected = grow_surface(graph, is_main, is_picture)
    else:
        is_selected = _grow_under_brush(graph, core, is_main, is_material & ~is_picture, is_picture)
    return refine_surface(image.colors, graph.labels, is_selected.take(graph.labels), pictures)


def _grow_under_brush(
    graph: RegionGraph, core: BoolArray, is_main: BoolArray, is_material: BoolArray, is_picture: BoolArray
) -> BoolArray:
    """Grow more readily than after a tap: an unpainted hole under the brush is worse than a painted vase."""
    core_coverages = graph.average_cells(core)
    is_plain = is_material & (graph.areas > MIN_PLAIN_AREA) & (core_coverages > MIN_PLAIN_CORE_COVERAGE)
    is_selected = grow_surface(graph, is_main | is_plain, is_picture, bonus=CORE_BONUS * core_coverages)
    joints = close_mask(is_selected[graph.cell_labels], JOINT_CELLS)
    return is_selected | (is_material & graph.find_regions_within(joints))


def _are_doors(framed_cells: BoolArray, core: BoolArray, materials: BoolArray) -> bool:
    """Return whether the framed shapes fill much of `core` and, unlike pictures, are of its material throughout."""
    return bool(
        framed_cells[core].mean() > MIN_DOOR_SHARE and materials[framed_cells & core].mean() > MIN_DOOR_UNIFORMITY
    )


def _find_core(marked: BoolArray) -> BoolArray:
    """Return the cells too far inside `marked` to be overshoot. A narrow stroke keeps its middle half."""
    depth = np.minimum(cv2.distanceTransform(marked.view(np.uint8), cv2.DIST_L2, 3), 2 * OVERSHOOT_CELLS)
    window = np.ones((4 * OVERSHOOT_CELLS + 1,) * 2, np.uint8)
    return np.asarray(depth > cv2.dilate(depth, window) / 2)


def _find_wall_rows(marked: BoolArray) -> BoolArray:
    """A mask of the whole photo points at nothing, so it is taken to mean the walls, between ceiling and floor."""
    top, bottom = (int(share * len(marked)) for share in WALL_HEIGHT_RANGE)
    rows = np.zeros_like(marked)
    rows[top : bottom + 1] = True
    return rows
