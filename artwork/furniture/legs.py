"""The legs of tables, chairs, sofas, beds and cabinets."""

from itertools import product

from bpy.types import Material

from artwork.geometry.curves import add_tube
from artwork.geometry.transforms import Point2D


def add_legs(spacing: Point2D, height: float, material: Material, radius: float = 0.02, splay: float = 0) -> None:
    """Add four tapered legs whose lower ends are `splay` meters outside their upper ends."""
    for i, j in product((-1, 1), repeat=2):
        x, y = i * spacing[0] / 2, j * spacing[1] / 2
        add_tube([(x, y, height), (x + i * splay, y + j * splay, 0)], radius, material, radius * 0.6)
