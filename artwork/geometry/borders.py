"""Rectangular borders of four bars, such as picture frames, panel moldings and window sashes."""

from bpy.types import Material

from artwork.geometry.poses import accept_pose
from artwork.geometry.solids import Box, add_boxes
from artwork.geometry.transforms import Point2D


def build_border(width: float, height: float, bar_width: float, y: float, depth: float) -> list[Box]:
    """Return four bars, centered on `y`, that line the inside of an upright rectangle centered on the origin."""
    stiles = [((side * (width - bar_width) / 2, y, 0), (bar_width, depth, height)) for side in (-1, 1)]
    rails = [((0, y, side * (height - bar_width) / 2), (width - 2 * bar_width, depth, bar_width)) for side in (-1, 1)]
    return [*stiles, *rails]


@accept_pose
def add_rectangular_frame(size: Point2D, material: Material, bar_width: float = 0.028, depth: float = 0.018) -> None:
    """Add an upright frame of outer `size`, centered on the origin with its back at y = 0."""
    add_boxes(build_border(*size, bar_width, -depth / 2, depth), material, bevel=min(bar_width, depth) * 0.25)
