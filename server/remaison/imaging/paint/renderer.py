"""Repaints the marked part of a photo."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, dilate_mask, erode_mask
from remaison.imaging.light import decode_srgb, encode_light
from remaison.imaging.paint.coating import CORRECTION_ZERO, Paint, compute_color_correction, compute_painted_light
from remaison.imaging.paint.edges import blend_edge, choose_edge_width
from remaison.imaging.paint.finishes import Sheen
from remaison.imaging.paint.layers import Layer, MaskLayout, analyze_mask
from remaison.imaging.paint.lighting import estimate_lighting
from remaison.imaging.paint.shading import SHADING_SAMPLES, repaint_luma
from remaison.imaging.paint.surface import measure_surface
from remaison.imaging.paint.window import find_window

# The blackest wall paints reflect about this much, so #000000 keeps its shadows.
MIN_ALBEDO = 0.004


def render_paint(photo: ByteArray, mask: BoolArray, color_hex: str, sheen: Sheen) -> ByteArray:
    """Return a copy of the RGB `photo` with the non-empty `mask` repainted. `color_hex` is the paint's reflectance."""
    code_values = np.frombuffer(bytes.fromhex(color_hex.removeprefix("#")), np.uint8)
    paint = Paint(np.maximum(decode_srgb(code_values.astype(np.float32)), MIN_ALBEDO), sheen)
    layout = analyze_mask(photo, mask)
    result = photo.copy()
    for layer in layout.layers:
        _paint_layer(photo, layout, layer, paint, result)
    return result


def _paint_layer(photo: ByteArray, layout: MaskLayout, layer: Layer, paint: Paint, result: ByteArray) -> None:
    surface = measure_surface(layout.photo_light, layer.cells)
    lighting = estimate_lighting(layout.photo_light, surface, layout.other_cells)
    old_cell_colors = cv2.convertScaleAbs(encode_light(surface.light))

    edge_width = choose_edge_width(photo)
    window = find_window(layer.pixels, layout.cell_size, margin=2 * edge_width)
    photo, pixels, all_pixels = window.crop(photo), window.crop(layer.pixels), window.crop(layout.pixels)
    all_interior = erode_mask(all_pixels, edge_width)
    # The border between two layers is known only to a cell, so the pixels near it may show the other old color.
    interior = all_interior & ~dilate_mask(all_pixels & ~pixels, 2 * layout.cell_size)

    # Outside the interior, the surface's own shading is extended over the objects that hide it.
    luma = window.upsample(cv2.cvtColor(old_cell_colors, cv2.COLOR_RGB2GRAY))
    cv2.copyTo(cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY), interior.view(np.uint8), luma)
    painted_samples = compute_painted_light(SHADING_SAMPLES, paint, lighting)
    painted = repaint_luma(luma, interior, surface.typical_light, painted_samples)
    correction = window.upsample(compute_color_correction(surface, paint, lighting))
    cv2.addWeighted(painted, 1, correction, 1, -CORRECTION_ZERO, dst=painted)

    edge_indices = np.flatnonzero(pixels & ~all_interior)
    old_colors = window.sample(old_cell_colors, edge_indices)
    edge_colors = blend_edge(photo, painted, all_pixels, edge_indices, old_colors, edge_width)
    painted.reshape(-1, 3)[edge_indices] = edge_colors
    cv2.copyTo(painted, pixels.view(np.uint8), window.crop(result))
