"""Selects the surface at a point of a photo."""

import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, erode_mask, get_size, upsample_mask
from remaison.imaging.selection.growth import grow_surface
from remaison.imaging.selection.pictures import find_pictures
from remaison.imaging.selection.refinement import refine_surface
from remaison.imaging.selection.region_graph import RegionGraph, sample_cells
from remaison.imaging.selection.segmentation import EdgeImage, detect_edges, segment_image
from remaison.imaging.selection.texture import adapt_to_grain, is_textured, select_texture

WORKING_LONG_SIDE = 768
FRAME_SHADOW_WIDTH = 2
MAX_SLIVER_AREA = 700
TAP_RADIUS = 16
MAX_TAP_COLOR_DISTANCE = 0.12


def select_surface(photo: ByteArray, x: int, y: int) -> BoolArray:
    """Return the mask of the surface at pixel (x, y) of the RGB `photo`. It always contains that pixel."""
    image = detect_edges(photo, WORKING_LONG_SIDE)
    height, width = image.strength.shape
    row, column = y * height // photo.shape[0], x * width // photo.shape[1]
    select = select_texture if is_textured(image, row, column) else _select_plain_surface
    mask = upsample_mask(select(image, row, column), get_size(photo))
    mask[y, x] = True
    return mask


def _select_plain_surface(image: EdgeImage, row: int, column: int) -> BoolArray:
    image = adapt_to_grain(image, row, column)
    graph = segment_image(image)
    # A picture's contour includes its frame's shadow, which lies on the wall.
    pictures = erode_mask(find_pictures(image), FRAME_SHADOW_WIDTH)
    if pictures[row, column]:
        pictures[:] = False  # the user chose a framed shape, such as a cabinet door
    is_seed = np.arange(len(graph.areas)) == _choose_seed(image, graph, row, column)
    is_selected = grow_surface(graph, is_seed, graph.find_regions_within(sample_cells(pictures)))
    return refine_surface(image.colors, graph.labels, is_selected.take(graph.labels), pictures)


def _choose_seed(image: EdgeImage, graph: RegionGraph, row: int, column: int) -> int:
    """Return the point's region or, if that is a sliver, the largest one of its color under the fingertip."""
    if graph.areas[graph.labels[row, column]] > MAX_SLIVER_AREA:
        return int(graph.labels[row, column])
    window = np.s_[max(row - TAP_RADIUS, 0) : row + TAP_RADIUS, max(column - TAP_RADIUS, 0) : column + TAP_RADIUS]
    distances = np.linalg.norm(image.colors[window] - image.colors[row, column], axis=2)
    labels = graph.labels[window][distances < MAX_TAP_COLOR_DISTANCE]
    return int(labels[np.argmax(graph.areas[labels])])
