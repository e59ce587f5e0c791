"""Cabinets and shelves, with their backs at y = 0."""

from itertools import product
from random import choice, uniform
from typing import Literal

from bpy.types import Material

from artwork.furniture.books import add_book_row, add_book_stack
from artwork.furniture.legs import add_legs
from artwork.furniture.tableware import VASE_PROFILES, add_vase
from artwork.geometry.borders import add_rectangular_frame
from artwork.geometry.curves import add_tube
from artwork.geometry.poses import Pose, accept_pose
from artwork.geometry.solids import add_box, add_boxes, add_sphere
from artwork.geometry.transforms import Point, Point2D, use_frame
from artwork.materials.surfaces import create_metal

Front = Literal["flat", "paneled", "reeded"]
CERAMIC_COLORS = ["#E6DFD2", "#B5714F", "#33322F", "#C9B79C", "#7C8570"]


def _add_front(size: Point2D, front: Front, material: Material) -> None:
    width, height = size
    add_box((0, -0.008, 0), (width, 0.016, height), material, bevel=0.002)
    if front == "paneled":
        add_rectangular_frame(Pose(0, -0.016), size, material, min(0.06, height / 5), 0.009)
        if min(size) > 0.25:
            add_box((0, -0.016, 0), (width - 0.17, 0.014, height - 0.17), material, bevel=0.006)
    elif front == "reeded":
        reed_count = round(width / 0.025)
        for index in range(reed_count):
            x = width * ((index + 0.5) / reed_count - 0.5)
            add_tube([(x, -0.014, -height / 2), (x, -0.014, height / 2)], 0.011, material)


@accept_pose
def add_cabinet(
    size: Point, material: Material, front_counts: tuple[int, int], front: Front = "flat", leg_height: float = 0
) -> None:
    """`size` includes the legs. `front_counts` gives columns and rows; several rows make drawers."""
    width, depth, height = size
    column_count, row_count = front_counts
    body_height = height - leg_height - 0.022
    add_box((0, -depth / 2, leg_height + body_height / 2), (width, depth, body_height), material)
    add_box((0, -depth / 2 - 0.012, height - 0.011), (width + 0.006, depth + 0.024, 0.022), material)
    front_width, front_height = (width - 0.01) / column_count, body_height / row_count
    knob = create_metal("#B2935A")
    for column, row in product(range(column_count), range(row_count)):
        with use_frame(
            ((column + 0.5 - column_count / 2) * front_width, -depth, leg_height + (row + 0.5) * front_height)
        ):
            _add_front((front_width - 0.007, front_height - 0.007), front, material)
            knob_x = (-1) ** column * (front_width / 2 - 0.035) if row_count == 1 else 0
            add_sphere((knob_x, -0.038, 0), 0.014, knob)
    if leg_height:
        with use_frame((0, -depth / 2, 0)):
            add_legs((width - 0.12, depth - 0.1), leg_height, material, 0.023, splay=leg_height * 0.12)


@accept_pose
def add_shelves(width: float, heights: list[float], material: Material, depth: float = 0.22) -> None:
    """Add shelves that alternate books with ceramics."""
    add_boxes([((0, -depth / 2, z - 0.016), (width, depth, 0.032)) for z in heights], material, bevel=0.003)
    shapes = list(VASE_PROFILES)
    for index, z in enumerate(heights):
        side, y = (-1) ** index, -depth / 2
        if index % 3 == 2:
            add_book_stack(Pose(side * width * 0.22, y, z, scale=0.8), 3)
        else:
            row_width = width * uniform(0.42, 0.58)
            add_book_row(Pose(side * (width - row_width - 0.06) / 2, y, z), row_width)
        color = CERAMIC_COLORS[index % len(CERAMIC_COLORS)]
        add_vase(Pose(-side * width * uniform(0.22, 0.32), y, z), choice(shapes), uniform(0.15, 0.23), color)


@accept_pose
def add_bookcase(width: float, height: float, material: Material) -> None:
    add_cabinet(Pose(), (width, 0.34, 0.7), material, (2, 1), "paneled")
    add_rectangular_frame(Pose(z=(height + 0.66) / 2), (width, height - 0.66), material, 0.04, 0.28)
    heights = [0.705 + 0.35 * index for index in range(int((height - 0.65) / 0.35))]
    add_shelves(Pose(), width - 0.08, heights, material, 0.26)
