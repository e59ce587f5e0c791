"""Grows a surface from seed regions across shadows and sun patches, and behind thin objects."""

import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray, close_mask, dilate_mask, fill_convex_hull, find_cells_above
from remaison.imaging.chroma import compute_chroma_mismatch, compute_level_step
from remaison.imaging.selection.evidence import Contact, compute_log_odds, measure_contact
from remaison.imaging.selection.region_graph import RegionGraph

MAX_ROUND_COUNT = 4
# Small regions do not set the expected color, which would otherwise drift into an object step by step.
MIN_REFERENCE_AREA = 300
MAX_FOLD_COMPACTNESS = 0.45
MAX_FOLD_AREA_SHARE = 0.012

MAX_GAP_CELLS = 3
MAX_CORNER_AREA = 160
SIDE_AREA_SHARE_RANGE = (0.002, 0.03)
MAX_SIDE_CONTACT_SHARE = 0.25

MIN_PENUMBRA_CONTACT_SHARE = 0.5
MIN_PENUMBRA_PERIMETER_SHARE = 0.2

DAPPLE_RADIUS_CELLS = 7
MAX_DAPPLE_AREA = 700
MAX_LEAF_SHADOW_AREA = 120
MIN_SUN_LEVEL_STEP = 0.2
MAX_DAPPLE_MISMATCH = 0.7
MIN_DAPPLE_LEVEL_STEP = -0.3


def grow_surface(
    graph: RegionGraph, is_seed: BoolArray, is_excluded: BoolArray, bonus: FloatArray | float = 0
) -> BoolArray:
    """Return which regions show the same surface as the seeds. `bonus` is added to each region's log odds."""
    is_selected = is_seed.copy()
    if not is_seed[graph.cell_labels].any():
        return is_selected
    for _ in range(MAX_ROUND_COUNT):
        reference_cells = (is_seed | (is_selected & (graph.areas > MIN_REFERENCE_AREA)))[graph.cell_labels]
        contact = measure_contact(graph, is_selected)
        is_likely = compute_log_odds(graph, is_selected, reference_cells, contact) + bonus > 0
        is_likely &= _find_candidates(graph, reference_cells, contact)
        is_added = (is_likely | _find_shadows(graph, is_selected, contact)) & ~is_excluded & ~is_selected
        if not is_added.any():
            break
        is_selected |= is_added
    return is_selected | _find_dapples(graph, is_selected, is_excluded)


def _find_candidates(graph: RegionGraph, cells: BoolArray, contact: Contact) -> BoolArray:
    """A flat surface is convex in a photo, so the ceiling and the next wall lie outside the hull of `cells`."""
    area_shares = graph.areas / graph.labels.size
    # The wall continues beyond a lamp's pole or a stem. A long sharp border with the selection is a corner instead.
    is_beside = (
        ~graph.find_regions_within(find_cells_above(cells))
        & (area_shares > SIDE_AREA_SHARE_RANGE[0])
        & (area_shares < SIDE_AREA_SHARE_RANGE[1])
        & ~_find_folds(graph)
        & (contact.lengths - contact.soft_lengths < MAX_SIDE_CONTACT_SHARE * graph.perimeters)
    )
    hull = fill_convex_hull(cells)
    is_in_corner = graph.find_regions_within(dilate_mask(hull, 1)) & (graph.areas < MAX_CORNER_AREA)
    return (contact.distances < MAX_GAP_CELLS) & (graph.find_regions_within(hull) | is_in_corner | is_beside)


def _find_shadows(graph: RegionGraph, is_selected: BoolArray, contact: Contact) -> BoolArray:
    """Return the regions of the same chroma beyond a long penumbra."""
    return np.asarray(
        (graph.areas > MIN_REFERENCE_AREA)
        & ~_find_folds(graph)
        & (contact.soft_lengths > MIN_PENUMBRA_CONTACT_SHARE * contact.lengths)
        & (contact.soft_lengths > MIN_PENUMBRA_PERIMETER_SHARE * contact.shorter_perimeters)
        & (compute_chroma_mismatch(graph.light, graph.average_light(is_selected)) < 1)
    )


def _find_folds(graph: RegionGraph) -> BoolArray:
    """Return the small, narrow regions. A curtain's folds would otherwise pass for shadows, one after another."""
    return (graph.compactness < MAX_FOLD_COMPACTNESS) & (graph.areas < MAX_FOLD_AREA_SHARE * graph.labels.size)


def _find_dapples(graph: RegionGraph, is_selected: BoolArray, is_excluded: BoolArray) -> BoolArray:
    """Return the sunlight that falls through leaves: small regions of the surface's chroma that it surrounds."""
    surface_light = graph.average_light(is_selected)
    level_steps = compute_level_step(graph.light, surface_light)
    surroundings = close_mask((is_selected | is_excluded)[graph.cell_labels], DAPPLE_RADIUS_CELLS)
    return np.asarray(
        graph.find_regions_within(surroundings & fill_convex_hull(is_selected[graph.cell_labels]))
        & ~is_excluded
        & (graph.areas < np.where(level_steps > MIN_SUN_LEVEL_STEP, MAX_DAPPLE_AREA, MAX_LEAF_SHADOW_AREA))
        & (compute_chroma_mismatch(graph.light, surface_light) < MAX_DAPPLE_MISMATCH)
        & (level_steps > MIN_DAPPLE_LEVEL_STEP)
    )
