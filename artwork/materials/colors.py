"""Conversions between sRGB, in which colors are written, and the linear RGB that Cycles uses."""

import numpy as np
from numpy.typing import NDArray
from PIL import ImageColor

LinearColor = tuple[float, float, float, float]


def parse_color(color: str) -> LinearColor:
    channels = [byte / 255 for byte in ImageColor.getrgb(color)]
    red, green, blue = (value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4 for value in channels)
    return red, green, blue, 1


def encode_srgb(linear: NDArray[np.float32]) -> NDArray[np.float32]:
    return np.where(linear <= 0.0031308, linear * 12.92, 1.055 * linear ** (1 / 2.4) - 0.055)
