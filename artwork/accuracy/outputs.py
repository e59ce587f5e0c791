"""Renders a benchmark room and writes its files."""

from pathlib import Path

import bpy
import numpy as np
from PIL import Image

from artwork.accuracy.exposure import apply_exposure, measure_exposure
from artwork.accuracy.paint_room import PaintRoom, build_paint_room
from artwork.rendering.cycles import FloatImage, Size, render_linear, reset_scene
from artwork.rendering.surface_masks import render_surface_coverage
from artwork.rooms.plan import SURFACE_INDICES

PHOTO_SIZE = (768, 576)
# A mean color difference needs no detail, and half the size renders four times as fast.
TRUTH_SIZE = (384, 288)
SAMPLE_COUNT = 8
BOUNCE_COUNT = 8


def _render_room(room: PaintRoom, color_hex: str, size: Size) -> FloatImage:
    reset_scene()
    settings = bpy.context.scene.cycles
    settings.max_bounces = settings.diffuse_bounces = BOUNCE_COUNT
    build_paint_room(room, color_hex)
    return render_linear(size, SAMPLE_COUNT)


def write_scene(room: PaintRoom, output_directory: Path) -> None:
    """Write photo.jpg, mask.png and one truth-RRGGBB.jpg per paint, all at the photo's exposure."""
    linear = _render_room(room, room.original_hex, PHOTO_SIZE)
    coverages = render_surface_coverage(PHOTO_SIZE)
    painted_indices = {SURFACE_INDICES[wall] for wall in room.painted_walls}
    coverage = np.sum([coverages[index] for index in painted_indices & coverages.keys()], axis=0)
    gains = measure_exposure(room, linear)
    truths = {color: apply_exposure(room, _render_room(room, color, TRUTH_SIZE), gains) for color in room.paint_hexes}

    output_directory.mkdir(parents=True)
    apply_exposure(room, linear, gains).save(output_directory / "photo.jpg", quality=90, optimize=True)
    Image.fromarray(coverage >= 0.5).save(output_directory / "mask.png", optimize=True)
    for color_hex, truth in truths.items():
        truth.save(output_directory / f"truth-{color_hex}.jpg", quality=90, subsampling=0, optimize=True)
