"""Stacks and rows of books."""

from random import choice, uniform

from artwork.geometry.poses import accept_pose
from artwork.geometry.solids import Box, add_box, add_boxes
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_paint

BOOK_COLORS = ["#E4DCCB", "#D2C3A8", "#9A5A3E", "#3E4A44", "#2F3338", "#B99C6B", "#EEE9DF", "#74838C", "#7B4038"]


@accept_pose
def add_book_stack(book_count: int) -> None:
    pages = create_paint("#E8E1D0", 0.9)
    for index in range(book_count):
        width, depth = 0.3 - index * 0.025, 0.22 - index * 0.015
        with use_frame((0, 0, 0.015 + index * 0.03), yaw=uniform(-8, 8)):
            add_box((0, 0.002, 0), (width - 0.008, depth - 0.006, 0.023), pages, bevel=0)
            boards: list[Box] = [((0, 0, z), (width, depth, 0.003)) for z in (-0.013, 0.013)]
            add_boxes([*boards, ((0, -depth / 2, 0), (width, 0.003, 0.028))], create_paint(choice(BOOK_COLORS)))


@accept_pose
def add_book_row(width: float) -> None:
    covers = [create_paint(color, 0.6) for color in BOOK_COLORS]
    x = -width / 2
    while x < width / 2 - 0.02:
        thickness, height, y = uniform(0.016, 0.038), uniform(0.18, 0.25), uniform(-0.008, 0.008)
        add_box((x + thickness / 2, y, height / 2), (thickness - 0.001, 0.16, height), choice(covers))
        title_size = (thickness * 0.3, 0.001, height * uniform(0.15, 0.45))
        add_box((x + thickness / 2, y - 0.08, height * 0.62), title_size, choice(covers), bevel=0)
        x += thickness
