"""Helpers for drawing textures with Pillow and NumPy."""

from collections.abc import Sequence
from math import cos, sin

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor, ImageDraw

from artwork.geometry.transforms import Point2D
from artwork.seeding import create_generator

FloatField = NDArray[np.floating]
CANVAS_SIZE = (512, 512)


def create_canvas(color: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGB", CANVAS_SIZE, color)
    return image, ImageDraw.Draw(image)


def transform_points(points: Sequence[Point2D], origin: Point2D, angle: float) -> list[Point2D]:
    """Rotate `points` by `angle` radians, then translate them by `origin`."""
    return [
        (origin[0] + x * cos(angle) - y * sin(angle), origin[1] + x * sin(angle) + y * cos(angle)) for x, y in points
    ]


def create_noise(size: tuple[int, int], cell_size: float) -> FloatField:
    """Return smooth noise with about unit variance and features of `cell_size` pixels."""
    shape = (int(size[1] / cell_size) + 2, int(size[0] / cell_size) + 2)
    cells = create_generator().normal(size=shape)
    return np.asarray(cv2.resize(cells, size, interpolation=cv2.INTER_CUBIC), np.float32)


def roughen_image(image: Image.Image, distortion: float, mottle: float) -> Image.Image:
    """Displace pixels by about `distortion` pixels and vary their brightness, to imitate yarn and brushwork."""
    rows, columns = np.indices((image.height, image.width), np.float32)
    x_map, y_map = (
        axis + distortion * (create_noise(image.size, 40) + 0.6 * create_noise(image.size, 3))
        for axis in (columns, rows)
    )
    pixels = cv2.remap(np.asarray(image), x_map, y_map, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)
    gain = 1 + mottle * sum(create_noise(image.size, cell_size) for cell_size in (2, 7, 60)) / 2
    return Image.fromarray(np.clip(pixels * np.asarray(gain)[..., None], 0, 255).astype(np.uint8))


def map_colors(indices: FloatField, colors: list[str]) -> Image.Image:
    """Color each pixel by its index, cycling through `colors`."""
    palette = np.array([ImageColor.getrgb(color) for color in colors], np.uint8)
    return Image.fromarray(palette[np.floor(indices).astype(int) % len(colors)])


def create_grid(size: int = 768) -> tuple[FloatField, FloatField]:
    """Return x and y coordinates in [-1, 1]."""
    x, y = np.meshgrid(np.linspace(-1, 1, size), np.linspace(-1, 1, size))
    return x, y


def compute_triangle_wave(values: FloatField) -> FloatField:
    """Return a triangle wave in [0, 1] with period 1."""
    return np.asarray(np.abs(values % 1 - 0.5) * 2, np.float32)
