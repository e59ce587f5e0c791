"""Tables, centered on the origin."""

from itertools import product

from bpy.types import Material

from artwork.furniture.legs import add_legs
from artwork.geometry.poses import accept_pose
from artwork.geometry.solids import add_box, add_boxes, add_cylinder, add_lathe
from artwork.geometry.transforms import Point


@accept_pose
def add_pedestal_table(radius: float, height: float, top: Material, base: Material | None = None) -> None:
    add_cylinder((0, 0, height - 0.035), radius, 0.035, top, bevel=0.01)
    base_radius = min(radius * 0.58, 0.28)
    add_lathe([(base_radius, 0), (base_radius, height - 0.03)], base or top, flute_count=round(base_radius * 120))


@accept_pose
def add_round_table(radius: float, height: float, top: Material, legs: Material | None = None) -> None:
    add_cylinder((0, 0, height - 0.026), radius, 0.026, top, bevel=0.008)
    add_legs((radius, radius), height - 0.02, legs or top, 0.021, splay=height * 0.12)


@accept_pose
def add_table(size: Point, top: Material, frame: Material | None = None, leg_width: float = 0.06) -> None:
    width, depth, height = size
    add_box((0, 0, height - 0.02), (width, depth, 0.04), top, bevel=0.006)
    x, y = width / 2 - leg_width, depth / 2 - leg_width
    legs = [
        ((i * x, j * y, height / 2 - 0.02), (leg_width, leg_width, height - 0.04))
        for i, j in product((-1, 1), repeat=2)
    ]
    add_boxes(legs, frame or top, bevel=0.004)
    add_box((0, 0, height - 0.04 - leg_width / 2), (2 * x + 0.01, 2 * y + 0.01, leg_width), frame or top)


@accept_pose
def add_slab_table(size: Point, material: Material) -> None:
    width, depth, height = size
    add_box((0, 0, height - 0.03), (width, depth, 0.06), material, bevel=0.008)
    supports = [((side * width * 0.3, 0.0, height / 2 - 0.03), (0.08, depth * 0.75, height - 0.06)) for side in (-1, 1)]
    add_boxes(supports, material, bevel=0.006)
