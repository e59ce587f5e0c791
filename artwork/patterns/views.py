"""The panorama seen through windows: bright and slightly out of focus, as in an interior photograph."""

import numpy as np
from PIL import Image, ImageFilter

from artwork.patterns.canvas import FloatField, create_noise

VIEW_SIZE = (4096, 1280)
SKY_COLOR = (232, 241, 251)
DISTANT_COLORS = np.array([(160, 182, 168), (186, 203, 180), (214, 225, 200)])
NEAR_COLORS = np.array([(66, 86, 58), (132, 154, 92), (218, 226, 168)])


def _create_fractal_noise(octaves: dict[int, float]) -> FloatField:
    """`octaves` maps cell sizes in pixels to amplitudes."""
    return np.asarray(sum(amplitude * create_noise(VIEW_SIZE, cell_size) for cell_size, amplitude in octaves.items()))


def _draw_foliage(pixels: FloatField, top: float, edge_height: float, colors: FloatField) -> None:
    """Cover `pixels` with leaves below about `top`, a fraction of the image height."""
    rows = np.linspace(0, 1, VIEW_SIZE[1])[:, None]
    branch_noise = _create_fractal_noise({60: 0.6, 22: 0.45})
    density = (rows - top) / edge_height + branch_noise + _create_fractal_noise({230: 0.55, 8: 0.4, 3: 0.4})
    # A branch is lit on its upper side, where its density rises toward the bottom of the image.
    gradient = np.roll(branch_noise, -7, axis=0) - np.roll(branch_noise, 7, axis=0)
    brightness = 0.45 * gradient + _create_fractal_noise({150: 0.2, 7: 0.25, 3: 0.4})
    is_leaf = density > 0
    for channel in range(3):
        pixels[is_leaf, channel] = np.interp(brightness[is_leaf], (-1.3, 0, 1.3), colors[:, channel])


def draw_view() -> Image.Image:
    pixels = np.full((VIEW_SIZE[1], VIEW_SIZE[0], 3), SKY_COLOR, np.float32)
    _draw_foliage(pixels, 0.46, 0.035, DISTANT_COLORS)
    _draw_foliage(pixels, 0.47, 0.085, NEAR_COLORS)
    return Image.fromarray(pixels.astype(np.uint8)).filter(ImageFilter.GaussianBlur(0.7))
