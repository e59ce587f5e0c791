"""Wooden and rattan chairs."""

from math import cos, radians, sin, tau

from bpy.types import Material

from artwork.furniture.legs import add_legs
from artwork.geometry.curves import add_tube, build_arc, smooth_path
from artwork.geometry.poses import accept_pose
from artwork.geometry.solids import add_box, add_cylinder
from artwork.geometry.transforms import Point, use_frame
from artwork.geometry.upholstery import add_cushion


@accept_pose
def add_spindle_chair(wood: Material) -> None:
    add_cushion((0, 0, 0.44), (0.43, 0.42, 0.04), wood, radius=0.018, bulge=0)
    add_legs((0.3, 0.28), 0.43, wood, 0.018, splay=0.06)
    add_tube([(-0.18, 0, 0.2), (0.18, 0, 0.2)], 0.01, wood)
    hoop = [(x, 0.23 + z * 0.25, 0.72 + z) for x, z in build_arc(0.21, 0, 180)]
    add_tube([(0.18, 0.16, 0.45), *hoop, (-0.18, 0.16, 0.45)], 0.013, wood)
    for top in hoop[6:19:3]:
        add_tube([(top[0] * 0.75, 0.17, 0.45), top], 0.007, wood)


@accept_pose
def add_bentwood_chair(wood: Material, seat: Material) -> None:
    add_cushion((0, 0, 0.44), (0.46, 0.42, 0.05), seat, radius=0.022, bulge=0.008)
    add_tube([(x, y - 0.02, 0.7 + y * 0.2) for x, y in build_arc(0.27, -15, 195)], 0.018, wood)
    for side in (-1, 1):
        x = side * 0.22
        add_tube([(x, -0.2, 0.47), (x, -0.21, 0)], 0.02, wood, 0.014)
        add_tube(smooth_path([(side * 0.25, 0.08, 0.72), (x, 0.2, 0.45), (side * 0.19, 0.22, 0)]), 0.018, wood, 0.014)
        add_tube([(x, -0.2, 0.27), (side * 0.205, 0.2, 0.27)], 0.011, wood)
    with use_frame((0, 0.228, 0.6), pitch=-8):
        add_box((0, 0, 0), (0.09, 0.012, 0.3), wood)


@accept_pose
def add_rattan_chair(cane: Material, cushion: Material) -> None:
    """Add a round chair whose ribs fan out from the seat to a tilted rim."""

    def compute_point(angle: float, fraction: float) -> Point:
        radius = 0.22 + 0.24 * fraction**0.6
        return radius * cos(angle), radius * sin(angle), 0.3 + fraction**1.5 * (0.08 + 0.17 * (1 + sin(angle)) ** 1.8)

    for rib in range(56):
        add_tube([compute_point(rib * tau / 56, step / 8) for step in range(9)], 0.006, cane, side_count=6)
    for fraction, radius in ((0, 0.014), (0.5, 0.007), (0.8, 0.007), (1, 0.018)):
        add_tube([compute_point(radians(angle), fraction) for angle in range(0, 361, 6)], radius, cane)
    add_legs((0.32, 0.32), 0.31, cane, 0.016, splay=0.09)
    add_cylinder((0, 0, 0.32), 0.31, 0.11, cushion, bevel=0.04)
