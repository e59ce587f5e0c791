"""Roofs over a rectangle centered on the origin, with the wall top at z = 0."""

from dataclasses import dataclass
from math import cos, radians, tan
from typing import Literal

from bpy.types import Material

from artwork.geometry.curves import add_tube
from artwork.geometry.solids import add_box, add_prism
from artwork.geometry.transforms import use_frame
from artwork.outdoor.buildings.tiling import Tiling, add_tiling

DECK_THICKNESS = 0.17
RoofShape = Literal["front_gable", "side_gable", "hip", "flat"]
GABLE_YAWS: dict[RoofShape, tuple[int, ...]] = {"front_gable": (0, 180), "side_gable": (90, 270), "hip": (), "flat": ()}


@dataclass(frozen=True)
class Roof:
    shape: RoofShape
    covering: Tiling
    trim: Material
    pitch: float = 35
    overhang: float = 0.38

    def compute_rise(self, run: float) -> float:
        return run * tan(radians(self.pitch))


def list_sides(width: float, depth: float) -> list[tuple[int, float, float]]:
    """Return the yaw, the length and the distance from the center of the front, right, back and left sides."""
    return [(0, width, depth / 2), (90, depth, width / 2), (180, width, depth / 2), (270, depth, width / 2)]


def _add_slope(roof: Roof, length: float, distance: float, yaw: int) -> None:
    # The yaw term separates the coplanar rake boards of opposite slopes, which would render black.
    eave_x = length / 2 + roof.overhang + yaw * 1e-5
    run = (min(distance, length / 2) if roof.shape == "hip" else distance) + roof.overhang
    ridge_x = max(eave_x - run, 0.01) if roof.shape == "hip" else eave_x
    cosine = cos(radians(roof.pitch))
    slope_length = run / cosine
    outline = [(-eave_x, 0), (eave_x, 0), (ridge_x, slope_length), (-ridge_x, slope_length)]
    eave_y, eave_z = -distance - roof.overhang, DECK_THICKNESS / cosine - roof.compute_rise(roof.overhang) - 0.02
    with use_frame((0, eave_y, eave_z), pitch=roof.pitch - 90):
        add_prism(outline, (0.004, DECK_THICKNESS), roof.trim)
        with use_frame(scale=(1 + 0.04 / eave_x, 1, 1)):
            add_tiling(outline, roof.covering)
        add_tube([(-ridge_x, 0, slope_length), (ridge_x, 0, slope_length)], 0.06, roof.covering.material)
        if roof.shape == "hip":
            add_tube([(eave_x, -0.02, 0), (ridge_x, -0.02, slope_length)], 0.075, roof.covering.material)
    add_box((0, eave_y - 0.02, eave_z - 0.075), (2 * eave_x - 0.01, 0.13, 0.11), roof.trim, bevel=0.02)


def add_roof(roof: Roof, width: float, depth: float) -> None:
    if roof.shape == "flat":
        width, depth = width + 2 * roof.overhang, depth + 2 * roof.overhang
        add_box((0, 0, 0.13), (width, depth, 0.22), roof.trim)
        add_box((0, 0, 0.01), (width - 0.08, depth - 0.08, 0.03), roof.covering.material)
        return
    for yaw, length, distance in list_sides(width, depth):
        if yaw not in GABLE_YAWS[roof.shape]:
            with use_frame(yaw=yaw):
                _add_slope(roof, length, distance, yaw)
