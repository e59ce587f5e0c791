"""Rug, upholstery and wallpaper patterns."""

from math import cos, sin, tau
from random import choice, uniform

import numpy as np
from PIL import Image

from artwork.patterns.canvas import (
    compute_triangle_wave,
    create_canvas,
    create_grid,
    map_colors,
    roughen_image,
    transform_points,
)


def draw_lattice(background_color: str, line_color: str) -> Image.Image:
    x, y = create_grid()
    distance = np.abs(compute_triangle_wave(x * 3) - compute_triangle_wave(y * 3 * 0.7))
    return roughen_image(map_colors((distance < 0.04) * 1.0, [background_color, line_color]), 1.6, 0.04)


def draw_stripes(colors: list[str], stripe_count: int) -> Image.Image:
    x, _ = create_grid(512)
    return roughen_image(map_colors((x + 1) / 2 * stripe_count, colors), 0.4, 0.03)


def draw_checks(background_color: str, stripe_color: str, stripe_count: int = 8) -> Image.Image:
    stripes = draw_stripes([background_color, stripe_color], stripe_count)
    return Image.blend(stripes, stripes.rotate(90), 0.5)


def draw_jute(color: str = "#BFA57C") -> Image.Image:
    x, y = create_grid()
    braid = compute_triangle_wave(y * 45 + compute_triangle_wave(x * 60) * 0.5)
    return roughen_image(
        Image.blend(map_colors(braid * 1.35, [color, "#5E4A30"]), map_colors(x, [color]), 0.5), 1, 0.08
    )


def draw_kilim(colors: list[str], repeat_count: float = 1.5) -> Image.Image:
    x, y = (np.round(axis * 60) / 60 for axis in create_grid())
    diamonds = (compute_triangle_wave(x * repeat_count) + compute_triangle_wave(y * repeat_count)) * 4
    zigzag = np.abs(y) * 22 + compute_triangle_wave(x * 8)
    return roughen_image(map_colors(np.where(np.abs(y) > 0.68, zigzag, diamonds), colors), 1, 0.07)


def draw_medallion(background_color: str, dark_color: str, light_color: str, accent_color: str) -> Image.Image:
    """A Persian rug: an ornamented field, a lobed medallion and a banded border."""
    x, y = (np.abs(axis) for axis in create_grid())
    ornament = np.sin(x * 62 + 2 * np.sin(y * 41)) * np.sin(y * 52 + 2 * np.cos(x * 37))
    radius = (np.hypot(x, y) + x + y) / 2 * (1 + 0.06 * np.cos(np.arctan2(y, x) * 16))
    edge = np.maximum(x, y)
    field = np.digitize(radius, [0.1, 0.2, 0.23, 0.4, 0.43, 0.95, 0.98])
    border = np.digitize(edge, [0.73, 0.76, 0.78, 0.91, 0.93, 0.97])
    zones = np.where(edge > 0.72, np.take([1, 2, 3, 1, 2, 0, 1], border), np.take([0, 3, 2, 1, 2, 0, 2, 3], field))
    indices = zones + (ornament > 0.55) * 2.0 + (ornament < -0.7)
    return roughen_image(map_colors(indices, [background_color, dark_color, light_color, accent_color]), 0.6, 0.06)


def draw_floral(background_color: str, petal_colors: list[str], leaf_color: str) -> Image.Image:
    """A half-drop repeat of flower sprays."""
    image, draw = create_canvas(background_color)
    for center_x, center_y in ((128, 128), (384, 384), (384, 110), (128, 400)):
        spread = 62 if center_x == center_y else 20
        for _ in range(spread // 3):
            angle, length = uniform(0, tau), spread * uniform(1.2, 1.9)
            x, y = center_x + cos(angle) * length, center_y + sin(angle) * length
            draw.line((center_x, center_y, x, y), leaf_color, 2)
            leaf = [(0, 0), (-14, 8), (-34, 0), (-14, -8)]
            draw.polygon(transform_points(leaf, (x, y), angle), leaf_color)
        for _ in range(spread // 12):
            x, y, color = center_x + uniform(-spread, spread), center_y + uniform(-spread, spread), choice(petal_colors)
            for petal in range(6):
                draw.circle((x + 15 * cos(petal * tau / 6), y + 15 * sin(petal * tau / 6)), 11, color, background_color)
            draw.circle((x, y), 7, leaf_color)
    return roughen_image(image, 0.6, 0.015)


def draw_fans(background_color: str, line_color: str) -> Image.Image:
    """A seamless repeat of Art Deco scallops."""
    image, draw = create_canvas(background_color)
    for row in range(-1, 4):
        for column in range(-1, 2):
            x, y = column * 512 + row % 2 * 256, row * 256
            draw.circle((x, y), 256, background_color, line_color, 9)
            for ray in range(1, 10):
                draw.line((x, y + 256, x + 256 * cos(ray * tau / 20), y - 256 * sin(ray * tau / 20)), line_color, 4)
    return image
