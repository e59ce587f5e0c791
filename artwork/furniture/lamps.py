"""Lamps. The origin is the base of a standing lamp, and the center of a pendant's shade."""

from math import cos, pi, sin, tau

from bpy.types import Material

from artwork.furniture.tableware import add_vase
from artwork.geometry.curves import add_tube, build_arc, smooth_path
from artwork.geometry.poses import Pose, accept_pose
from artwork.geometry.solids import add_cylinder, add_lathe, add_sphere
from artwork.geometry.transforms import Point, use_frame
from artwork.materials.surfaces import create_emitter, create_paint
from artwork.materials.textiles import create_lampshade
from artwork.rendering.lights import add_point_light

SHADE_COLOR = "#E6DAC3"


def _add_shade(z: float, radius: float, height: float, taper: float, watts: float) -> None:
    material = create_lampshade(SHADE_COLOR, 0.55 if watts else 0)
    add_lathe([(radius, z), (radius * taper, z + height)], material, flute_count=44)
    if watts:
        add_point_light((0, 0, z + height / 2), watts)


def _add_cord(bottom: float) -> None:
    add_tube([(0, 0, bottom), (0, 0, 2)], 0.004, create_paint("#2A2724"))


@accept_pose
def add_table_lamp(color: str, shape: str = "moon", watts: float = 3) -> None:
    add_vase(Pose(), shape, 0.26, color, roughness=0.35)
    add_tube([(0, 0, 0.2), (0, 0, 0.34)], 0.008, create_paint("#8A7345"))
    _add_shade(0.3, 0.19, 0.22, 0.62, watts)


@accept_pose
def add_floor_lamp(stand_material: Material, watts: float = 5, taper: float = 0.8) -> None:
    add_cylinder((0, 0, 0), 0.14, 0.025, stand_material)
    add_tube([(0, 0, 0), (0, 0, 1.4)], 0.012, stand_material)
    _add_shade(1.34, 0.23, 0.29, taper, watts)


def _add_dome(radius: float, material: Material) -> None:
    add_lathe(build_arc(radius, 0, 90), material)
    add_lathe(build_arc(radius - 0.004, 0, 90), create_emitter("#FFD9A3", 1.2))
    add_sphere((0, 0, 0.01), 0.04, create_emitter("#FFE2B5", 6))


@accept_pose
def add_arc_lamp(metal: Material) -> None:
    """The arc reaches 1.15 m toward -x."""
    add_cylinder((0, 0, 0), 0.16, 0.04, metal)
    add_tube(
        smooth_path([(0, 0, 0), (0.03, 0, 1.5), (-0.3, 0, 2.15), (-1, 0, 2.15), (-1.15, 0, 1.85)], 4), 0.011, metal
    )
    with use_frame((-1.15, 0, 1.69)):
        _add_dome(0.18, metal)


@accept_pose
def add_dome_pendant(radius: float, material: Material) -> None:
    _add_dome(radius, material)
    add_cylinder((0, 0, radius - 0.01), 0.028, 0.07, material)
    _add_cord(radius)


@accept_pose
def add_paper_lantern(radius: float, height_ratio: float = 0.85, emission_strength: float = 0.5) -> None:
    angles = [pi * (0.06 + 0.88 * index / 120) for index in range(121)]
    profile = [
        (radius * sin(angle) * (1 + 0.014 * (index % 5 == 0)), -radius * height_ratio * cos(angle))
        for index, angle in enumerate(angles)
    ]
    add_lathe(profile, create_lampshade("#EDE6D6", emission_strength))
    _add_cord(radius * height_ratio * 0.9)


@accept_pose
def add_woven_pendant(radius: float, cane: Material) -> None:
    def compute_point(angle: float, fraction: float) -> Point:
        ring_radius = radius * (0.12 + 0.88 * sin(fraction * pi / 2) ** 0.8)
        return ring_radius * cos(angle), ring_radius * sin(angle), radius * (0.6 - 1.1 * fraction**1.6)

    for strand in range(88):
        twist = (-1) ** strand * 0.09
        add_tube(
            [compute_point(strand * tau / 88 + step * twist, step / 10) for step in range(11)],
            0.0045,
            cane,
            side_count=5,
        )
    add_tube([compute_point(step * tau / 40, 1) for step in range(41)], 0.009, cane)
    add_sphere((0, 0, 0), 0.05, create_emitter("#FFD9A0", 8))
    _add_cord(0)


@accept_pose
def add_globe_chandelier(metal: Material, radius: float = 0.42) -> None:
    arm_count = 6
    glass = create_lampshade("#F2EEE6", 0.9)
    add_tube([(0, 0, -0.04), (0, 0, 2)], 0.009, metal)
    add_sphere((0, 0, 0), 0.035, metal)
    for index in range(arm_count):
        angle = index * tau / arm_count + 0.3
        tip = (radius * cos(angle), radius * sin(angle), (-1) ** index * 0.09)
        add_tube([(0, 0, 0), tip], 0.007, metal)
        add_sphere(tip, 0.075, glass)
