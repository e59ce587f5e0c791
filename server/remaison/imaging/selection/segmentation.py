"""Prepares a photo for selection: its colors, edges and regions at a working resolution."""

from dataclasses import dataclass

import cv2

from remaison.imaging.arrays import ByteArray, FloatArray
from remaison.imaging.selection.ceiling import separate_ceiling
from remaison.imaging.selection.edge_map import (
    compute_edge_sharpness,
    compute_edge_strength,
    convert_to_opponent_colors,
)
from remaison.imaging.selection.region_graph import RegionGraph, build_region_graph
from remaison.imaging.selection.regions import merge_fragments, split_into_fragments


@dataclass(frozen=True)
class EdgeImage:
    photo: ByteArray
    colors: FloatArray
    strength: FloatArray


def detect_edges(photo: ByteArray, long_side: int) -> EdgeImage:
    """Reduce photo to at most long_side pixels and measure its edges."""
    scale = min(1, long_side / max(photo.shape))
    small_photo = cv2.resize(photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    colors = convert_to_opponent_colors(small_photo)
    return EdgeImage(small_photo, colors, compute_edge_strength(colors))


def segment_image(image: EdgeImage) -> RegionGraph:
    sharpness = compute_edge_sharpness(image.colors)
    labels = merge_fragments(split_into_fragments(image.photo, image.strength), image.strength, sharpness)
    return build_region_graph(image.photo, separate_ceiling(labels), image.strength, sharpness)
