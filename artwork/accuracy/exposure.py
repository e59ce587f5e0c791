"""Converts a benchmark room's linear render to sRGB, as a camera would."""

import numpy as np
from PIL import Image

from artwork.accuracy.paint_room import PaintRoom
from artwork.materials.colors import encode_srgb, parse_color
from artwork.rendering.cycles import FloatImage
from artwork.rendering.grading import Grade, apply_grade, measure_gains

GRADE = Grade(key=0.36, white_balance=0, contrast=1.2)
DARK_ROOM_PERCENTILE, DARK_ROOM_LEVEL = 85, 0.75
SHOULDER_KNEE = 0.5


def measure_exposure(room: PaintRoom, linear: FloatImage) -> FloatImage:
    """Return gains that expose for the median, unless that would clip the highlights of a dark room."""
    balance = np.reciprocal(np.array(parse_color(room.light.white_point)[:3], np.float32))
    gains = balance * measure_gains(linear * balance, GRADE)
    bright_level = float(np.percentile((linear * gains).mean(axis=2), DARK_ROOM_PERCENTILE))
    return np.asarray(gains * min(1.0, DARK_ROOM_LEVEL / bright_level), np.float32)


def apply_exposure(room: PaintRoom, linear: FloatImage, gains: FloatImage) -> Image.Image:
    if room.is_filmic:
        return apply_grade(linear, GRADE, gains)
    exposed, headroom = np.maximum(linear * gains, 0), 1 - SHOULDER_KNEE
    display = np.minimum(exposed, SHOULDER_KNEE) + headroom * np.tanh(np.maximum(exposed - SHOULDER_KNEE, 0) / headroom)
    return Image.fromarray(np.rint(encode_srgb(display) * 255).astype(np.uint8))
