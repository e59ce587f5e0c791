"""The panorama seen through windows: bright and slightly out of focus, as in an interior photograph."""

from random import choice, gauss, uniform

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from artwork.patterns.canvas import create_canvas

SIZE = (3072, 1024)
HORIZON_ROW = 600
LEAF_SHADE = np.array([84, 108, 74])
LEAF_HIGHLIGHT = np.array([214, 226, 160])


def _draw_buildings(draw: ImageDraw.ImageDraw) -> None:
    for left in range(0, SIZE[0], 256):
        top = uniform(250, 430)
        draw.rectangle((left, top, left + 256, SIZE[1]), choice(["#E8D9C5", "#D8B9A3", "#EFE7DA", "#CFC9C2"]))
        draw.rectangle((left, top - 26, left + 256, top), "#A9AFB8")
        for x in range(left + 20, left + 240, 48):
            for y in range(int(top) + 24, SIZE[1], 76):
                draw.rectangle((x, y, x + 24, y + 44), "#909CA6", "#FAF7F2", 3)


def _draw_tree(draw: ImageDraw.ImageDraw, x: float, y: float, radius: float) -> None:
    draw.line((x, y, x + uniform(-15, 15), HORIZON_ROW + 110), "#8C8270", 7)
    for _ in range(26):
        clump_x, clump_y, exposure = gauss(x, radius * 0.45), gauss(y, radius * 0.5), uniform(0.25, 0.75)
        for _ in range(70):
            offset_x, offset_y = gauss(0, radius * 0.15), gauss(0, radius * 0.11)
            light = min(1, max(0, exposure - offset_y / radius * 1.6 + uniform(-0.2, 0.2)))
            color = tuple((LEAF_SHADE + (LEAF_HIGHLIGHT - LEAF_SHADE) * light).astype(int).tolist())
            draw.circle((clump_x + offset_x, clump_y + offset_y), uniform(1.5, 4), color)


def draw_view(has_buildings: bool) -> Image.Image:
    image, draw = create_canvas("#E6F0FA", SIZE)
    draw.rectangle((0, HORIZON_ROW + 30, *SIZE), "#C3D0A0")
    if has_buildings:
        _draw_buildings(draw)
    for x in range(0, SIZE[0], 420 if has_buildings else 190):
        _draw_tree(draw, x + uniform(-50, 50), uniform(370, 540), uniform(90, 140))
    for x in range(0, SIZE[0], 80):
        _draw_tree(draw, x, HORIZON_ROW + uniform(70, 150), 70)
    return image.filter(ImageFilter.GaussianBlur(1.3))
