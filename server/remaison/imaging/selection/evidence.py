"""Weighs, for every region, the evidence that it shows the selected surface."""

from dataclasses import dataclass

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray, fill_unknown
from remaison.imaging.chroma import compute_chroma, compute_chroma_mismatch, compute_level_step
from remaison.imaging.light import decode_code_values
from remaison.imaging.selection.region_graph import RegionGraph

# Log odds per unit of each cue: from a logistic regression on tuning rooms, adjusted for IoU.
BASE_LOG_ODDS = -2.0
CUE_WEIGHTS = {
    "chroma_mismatch": -0.6,
    "distinctive_match": 1.0,
    "large_match": 1.0,
    "level_step": -1.0,
    "penumbra": 3.3,
    "seamless_with_others": -7.0,
    "compactness": 1.0,
    "height": 1.7,
    "distance": -0.3,
}

MAX_MISMATCH = 4
MAX_LEVEL_STEP = 4
# White, gray and beige furniture lies within this ellipse of chroma, so matching a wall inside it proves little.
NEUTRAL_CHROMA = np.array([0.15, 0.0])
NEUTRAL_CHROMA_RADII = np.array([0.5, 0.15])
FURNITURE_HEIGHT_SHARE = 0.2


@dataclass(frozen=True)
class Contact:
    """How each region touches the selection."""

    lengths: FloatArray
    soft_lengths: FloatArray
    """The part of the shared border that is blurred like a shadow's."""
    shorter_perimeters: FloatArray
    """The region's perimeter, or the selection's if that is shorter."""
    distances: FloatArray
    """In cells."""


def measure_contact(graph: RegionGraph, is_selected: BoolArray) -> Contact:
    cell_distances = cv2.distanceTransform((~is_selected)[graph.cell_labels].view(np.uint8), cv2.DIST_L2, 3)
    distances = cell_distances.take(graph.center_cells)
    np.minimum.at(distances, graph.cell_labels.ravel(), cell_distances.ravel())
    return Contact(
        lengths=graph.sum_borders(graph.border_lengths, is_selected),
        soft_lengths=graph.sum_borders(graph.soft_lengths, is_selected),
        shorter_perimeters=np.minimum(graph.perimeters, 4 * np.sqrt(graph.areas[is_selected].sum())),
        distances=distances,
    )


def compute_log_odds(
    graph: RegionGraph, is_selected: BoolArray, reference_cells: BoolArray, contact: Contact
) -> FloatArray:
    cues = _measure_cues(graph, is_selected, reference_cells, contact)
    return np.asarray(BASE_LOG_ODDS + sum(weight * cues[name] for name, weight in CUE_WEIGHTS.items()))


def _measure_cues(
    graph: RegionGraph, is_selected: BoolArray, reference_cells: BoolArray, contact: Contact
) -> dict[str, FloatArray]:
    """`reference_cells` give the surface's color, which is extrapolated to each region."""
    expected = decode_code_values(fill_unknown(graph.cell_colors, reference_cells).reshape(-1, 3)[graph.center_cells])
    mismatch = np.minimum(compute_chroma_mismatch(graph.light, expected), MAX_MISMATCH)
    match = np.exp(-0.5 * mismatch**2)
    surface_chroma = compute_chroma(graph.average_light(is_selected))
    distinctiveness = min(1.0, float(np.linalg.norm((surface_chroma - NEUTRAL_CHROMA) / NEUTRAL_CHROMA_RADII)))

    # Furniture stands on the floor, so it hides the lowest rows of a wall.
    row_count, column_count = reference_cells.shape
    rows_above_bottom = np.flatnonzero(reference_cells.any(axis=1))[-1] - graph.center_cells // column_count
    return {
        "chroma_mismatch": mismatch,
        "distinctive_match": match * distinctiveness,
        "large_match": match * np.log10(np.minimum(graph.areas / 100, 30)),
        "level_step": np.minimum(np.abs(compute_level_step(graph.light, expected)), MAX_LEVEL_STEP),
        "penumbra": np.sqrt(np.minimum(contact.soft_lengths / contact.shorter_perimeters, 1)),
        "seamless_with_others": graph.sum_borders(graph.weak_lengths, ~is_selected) / graph.perimeters,
        "compactness": graph.compactness,
        "height": np.clip(rows_above_bottom / (FURNITURE_HEIGHT_SHARE * row_count), 0, 1),
        "distance": np.log1p(contact.distances),
    }
