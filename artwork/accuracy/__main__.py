"""Render the Paint benchmark's scenes that do not exist yet."""

from pathlib import Path

import bpy
import numpy as np
from PIL import Image

from artwork.accuracy.paint_room import PaintRoom, build_paint_room
from artwork.accuracy.rooms import ROOMS_BY_SPLIT
from artwork.materials.colors import parse_color
from artwork.rendering.cycles import FloatImage, Size, render_linear, reset_scene
from artwork.rendering.grading import Grade, apply_grade, measure_gains
from artwork.rendering.outputs import PROJECT_DIRECTORY
from artwork.rendering.surface_masks import render_surface_coverage
from artwork.rooms.plan import SURFACE_INDICES

SCENE_DIRECTORY = PROJECT_DIRECTORY / "server/benchmarks/paint_scenes"
PHOTO_SIZE = (768, 576)
# A mean color difference needs no detail, and half the size renders four times as fast.
TRUTH_SIZE = (384, 288)
SAMPLE_COUNT = 8
BOUNCE_COUNT = 8
GRADE = Grade(key=0.36, white_balance=0, contrast=1.2)
DARK_ROOM_PERCENTILE, DARK_ROOM_LEVEL = 85, 0.75
SHOULDER_KNEE = 0.5


def _render_room(room: PaintRoom, color_hex: str, size: Size) -> FloatImage:
    reset_scene()
    settings = bpy.context.scene.cycles
    settings.max_bounces = settings.diffuse_bounces = BOUNCE_COUNT
    build_paint_room(room, color_hex)
    return render_linear(size, SAMPLE_COUNT)


def _measure_exposure(room: PaintRoom, linear: FloatImage) -> FloatImage:
    """Return gains that expose for the median, unless that would clip the whites of a dark room."""
    balance = np.reciprocal(np.array(parse_color(room.light.white_point)[:3], np.float32))
    gains = balance * measure_gains(linear * balance, GRADE)
    bright_level = float(np.percentile((linear * gains).mean(axis=2), DARK_ROOM_PERCENTILE))
    return np.asarray(gains * min(1.0, DARK_ROOM_LEVEL / bright_level), np.float32)


def _develop_image(room: PaintRoom, linear: FloatImage, gains: FloatImage) -> Image.Image:
    if room.is_filmic:
        return apply_grade(linear, GRADE, gains)
    exposed, headroom = np.maximum(linear * gains, 0), 1 - SHOULDER_KNEE
    display = np.minimum(exposed, SHOULDER_KNEE) + headroom * np.tanh(np.maximum(exposed - SHOULDER_KNEE, 0) / headroom)
    encoded = np.where(display <= 0.0031308, display * 12.92, 1.055 * display ** (1 / 2.4) - 0.055)
    return Image.fromarray(np.rint(encoded * 255).astype(np.uint8))


def write_scene(room: PaintRoom, output_directory: Path) -> None:
    """Write photo.jpg, mask.png and one truth-RRGGBB.jpg per paint, all at the photo's exposure."""
    linear = _render_room(room, room.old_hex, PHOTO_SIZE)
    coverages = render_surface_coverage(PHOTO_SIZE)
    painted_indices = {SURFACE_INDICES[wall] for wall in room.painted_walls}
    coverage = np.sum([coverages[index] for index in painted_indices & coverages.keys()], axis=0)
    gains = _measure_exposure(room, linear)
    truths = {color: _develop_image(room, _render_room(room, color, TRUTH_SIZE), gains) for color in room.paint_hexes}

    output_directory.mkdir(parents=True)
    _develop_image(room, linear, gains).save(output_directory / "photo.jpg", quality=90, optimize=True)
    Image.fromarray(coverage >= 0.5).save(output_directory / "mask.png", optimize=True)
    for color_hex, truth in truths.items():
        truth.save(output_directory / f"truth-{color_hex}.jpg", quality=90, subsampling=0, optimize=True)


def main() -> None:
    for split, rooms in ROOMS_BY_SPLIT.items():
        for room in rooms:
            output_directory = SCENE_DIRECTORY / split / room.name
            if not output_directory.exists():
                write_scene(room, output_directory)
                print(f"Wrote {output_directory}", flush=True)


if __name__ == "__main__":
    main()
