"""Repaints the marked part of a photo."""

import cv2
import numpy as np

from remaison.imaging.arrays import (
    BoolArray,
    ByteArray,
    downsample,
    erode_mask,
    get_size,
    upsample,
)
from remaison.imaging.light import decode_light, decode_srgb, encode_light
from remaison.imaging.paint.coating import (
    CORRECTION_ZERO,
    Paint,
    compute_color_correction,
    compute_painted_light,
)
from remaison.imaging.paint.edges import blend_edge
from remaison.imaging.paint.finishes import Sheen
from remaison.imaging.paint.lighting import estimate_lighting
from remaison.imaging.paint.shading import SHADING_SAMPLES, repaint_luma
from remaison.imaging.paint.surface import measure_surface

CELL_COUNT_ON_LONG_SIDE = 256
MIN_ALBEDO = 0.004


def render_paint(photo: ByteArray, mask: BoolArray, color_hex: str, sheen: Sheen) -> ByteArray:
    """Returns a copy of the RGB photo with mask repainted; color_hex is the paint's reflectance."""
    code_values = np.frombuffer(bytes.fromhex(color_hex.removeprefix("#")), np.uint8)
    paint = Paint(np.maximum(decode_srgb(code_values.astype(np.float32)), MIN_ALBEDO), sheen)
    size = get_size(photo)
    factor = max(1, round(max(size) / CELL_COUNT_ON_LONG_SIDE))
    edge_width = 2 if max(size) <= 1024 else 3

    photo_light = decode_light(downsample(photo, factor))
    interior = erode_mask(mask, edge_width)
    coverage = downsample(mask.view(np.uint8) * np.uint8(255), factor)
    cells = coverage == coverage.max()
    surface = measure_surface(photo_light, cells)
    lighting = estimate_lighting(photo_light, surface, coverage == 0)

    old_surface = upsample(cv2.convertScaleAbs(encode_light(surface.light)), size)
    cv2.copyTo(photo, interior.view(np.uint8), old_surface)
    painted = repaint_luma(
        cv2.cvtColor(old_surface, cv2.COLOR_RGB2GRAY),
        interior,
        surface.typical_light,
        compute_painted_light(SHADING_SAMPLES, paint, lighting),
    )
    correction = upsample(compute_color_correction(surface, paint, lighting), size)
    painted = cv2.addWeighted(painted, 1, correction, 1, -CORRECTION_ZERO)

    result = cv2.copyTo(painted, interior.view(np.uint8), photo.copy())
    edge_indices = np.flatnonzero(mask & ~interior)
    result.reshape(-1, 3)[edge_indices] = blend_edge(photo, old_surface, painted, mask, edge_indices, edge_width)
    return result
