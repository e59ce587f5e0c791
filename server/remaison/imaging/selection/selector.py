"""Selects the surface at a point of a photo."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, get_size, upsample
from remaison.imaging.selection.edge_map import (
    compute_edge_sharpness,
    compute_edge_strength,
    convert_to_opponent_colors,
)
from remaison.imaging.selection.growth import grow_surface
from remaison.imaging.selection.refinement import refine_surface
from remaison.imaging.selection.region_graph import build_region_graph
from remaison.imaging.selection.regions import merge_fragments, split_into_fragments

WORKING_LONG_SIDE = 768


def select_surface(photo: ByteArray, x: int, y: int) -> BoolArray:
    """Returns the mask of the surface at pixel (x, y) of the RGB photo."""
    scale = min(1, WORKING_LONG_SIDE / max(photo.shape))
    small = cv2.resize(photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    row, column = y * small.shape[0] // photo.shape[0], x * small.shape[1] // photo.shape[1]

    colors = convert_to_opponent_colors(small)
    edge_strength = compute_edge_strength(colors)
    labels = merge_fragments(split_into_fragments(small, edge_strength), edge_strength)
    graph = build_region_graph(small, labels, edge_strength, compute_edge_sharpness(colors))
    mask = refine_surface(colors, grow_surface(small, graph, int(labels[row, column])))
    return upsample(mask.view(np.uint8) * np.uint8(255), get_size(photo)) > 100
