"""Images for framed prints."""

from math import cos, radians, sin
from random import gauss, randrange, uniform

import numpy as np
from PIL import Image, ImageDraw

from artwork.patterns.canvas import (
    create_canvas,
    create_grid,
    create_noise,
    map_colors,
    roughen_image,
    transform_points,
)

PAPER_COLOR = "#E9E0CF"


def _repaint_with_strokes(image: Image.Image) -> Image.Image:
    """Cover `image` with translucent strokes of its own colors, from broad to fine."""
    painting = image.copy()
    draw, pixels = ImageDraw.Draw(painting, "RGBA"), np.asarray(image)
    for width, stroke_count in ((16, 700), (7, 2200), (2, 5000)):
        for _ in range(stroke_count):
            x, y, angle = randrange(image.width), randrange(image.height), gauss(-0.08, 0.22)
            color = np.clip(pixels[y, x] * gauss(1, 0.06) + gauss(0, 4), 0, 255).astype(int).tolist()
            half_length = uniform(6, 14) + width * 1.5
            offset_x, offset_y = half_length * cos(angle), half_length * sin(angle)
            draw.line((x - offset_x, y - offset_y, x + offset_x, y + offset_y), (*color, 110), width)
    return roughen_image(painting, 1.2, 0.025)


def draw_landscape(colors: list[str]) -> Image.Image:
    """Brushed hills, colored from the sky to the foreground."""
    _, y = create_grid(512)
    layers = np.zeros_like(y)
    for index in range(1, len(colors)):
        ridge = 0.1 * create_noise((512, 1), 190) + 0.012 * create_noise((512, 512), 16)
        layers = np.where(y > -0.45 + 1.25 * index / len(colors) + ridge, index, layers)
    return _repaint_with_strokes(map_colors(layers, colors))


def draw_shapes(
    arch_color: str, circle_color: str, semicircle_color: str, background_color: str = PAPER_COLOR
) -> Image.Image:
    image, draw = create_canvas(background_color)
    draw.rounded_rectangle((60, 150, 290, 460), 115, arch_color, corners=(True, True, False, False))
    draw.circle((365, 135), 72, circle_color)
    draw.pieslice((205, 205, 465, 460), 0, 180, semicircle_color)
    for radius in (30, 48, 66):
        draw.arc((175 - radius, 265 - radius, 175 + radius, 265 + radius), 180, 360, background_color, 4)
        for side in (-1, 1):
            draw.line((175 + side * (radius - 2), 265, 175 + side * (radius - 2), 460), background_color, 4)
    return roughen_image(image, 0.5, 0.035)


def draw_color_field(background_color: str, colors: list[str]) -> Image.Image:
    """Overlapping rounded rectangles with irregular edges."""
    image, draw = create_canvas(background_color)
    blocks = ((40, 50, 300, 330), (240, 170, 475, 465), (85, 365, 275, 450), (340, 55, 445, 135))
    for block, color in zip(blocks, colors, strict=False):
        draw.rounded_rectangle(block, 60, color)
    return _repaint_with_strokes(image)


def draw_botanical(ink_color: str, background_color: str = PAPER_COLOR) -> Image.Image:
    image, draw = create_canvas(background_color)
    bend = uniform(-70, 70)
    stem = [(256 - bend / 2 + bend * (step / 12) ** 2, 470 - step * 29) for step in range(13)]
    draw.line(stem, ink_color, 4)
    for index, (x, y) in enumerate(stem[2:]):
        angle, length = radians(-90 + (-1) ** index * (62 - index * 4)), 165 - index * 8
        outline = [
            (step / 8 * length, side * 20 * sin(step / 8 * np.pi)) for side in (1, -1) for step in range(9)[::side]
        ]
        draw.polygon(transform_points(outline, (x, y), angle), ink_color)
    return roughen_image(image, 1, 0.03)


def draw_ink_circle() -> Image.Image:
    image, draw = create_canvas(PAPER_COLOR)
    for radius in range(120, 168, 2):
        draw.arc((256 - radius, 256 - radius, 256 + radius, 256 + radius), 120, uniform(370, 460), "#26231F", 3)
    return roughen_image(image, 2.2, 0.02)
