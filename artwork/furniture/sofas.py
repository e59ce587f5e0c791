"""Upholstered seating. Seats are about 0.45 m high."""

from math import copysign, cos, hypot, pi, radians, sin
from typing import Literal

from bpy.types import Material

from artwork.furniture.legs import add_legs
from artwork.geometry.curves import add_tube, build_arc, sample_path
from artwork.geometry.meshes import add_surface
from artwork.geometry.poses import accept_pose
from artwork.geometry.solids import add_cylinder, add_lathe
from artwork.geometry.transforms import Point, use_frame
from artwork.geometry.upholstery import add_cushion, add_pillow, add_throw

Arms = Literal["slim", "block", "rolled"]
SOFA_DEPTH = 0.92
THROW_PROFILE = [
    (0.5, 0.5),
    (0.48, 0.9),
    (0.11, 0.91),
    (0, 0.5),
    (-0.2, 0.49),
    (-0.5, 0.49),
    (-0.5, 0.3),
    (-0.51, 0.05),
]


def _add_arm(x: float, width: float, bottom: float, arms: Arms, material: Material) -> None:
    top = 0.56 if arms == "rolled" else 0.62
    with use_frame((x, 0, (top + bottom) / 2), roll=90):
        radius = 0.085 if arms == "block" else 0.035
        add_cushion(
            (0, 0, 0), (top - bottom, SOFA_DEPTH, width), material, radius=radius, bulge=0.008, piping=arms == "slim"
        )
    if arms == "rolled":
        add_cushion((x * 1.02, -0.005, 0.56), (0.25, SOFA_DEPTH + 0.03, 0.22), material, radius=0.105, bulge=0)


@accept_pose
def add_sofa(
    width: float,
    material: Material,
    legs: Material | None = None,
    arms: Arms = "slim",
    seat_count: int = 2,
    pillows: dict[float, Material] | None = None,
    throw: tuple[float, Material] | None = None,
) -> None:
    """`pillows` and `throw` give each item's x and material. Without `legs` the base reaches the floor."""
    arm_width = {"slim": 0.12, "block": 0.25, "rolled": 0.18}[arms]
    bottom = 0.17 if legs else 0.025
    inner_width = width - 2 * arm_width
    seat_width = inner_width / seat_count
    radius, piping = (0.075, False) if arms == "block" else (0.045, True)
    add_cushion(
        (0, 0, (bottom + 0.29) / 2),
        (inner_width + 0.06, SOFA_DEPTH - 0.04, 0.29 - bottom),
        material,
        radius=0.025,
        bulge=0,
    )
    add_cushion((0, 0.38, (bottom + 0.74) / 2), (width - 0.04, 0.16, 0.74 - bottom), material, radius=0.05, bulge=0)
    for side in (-1, 1):
        _add_arm(side * (width - arm_width) / 2, arm_width, bottom, arms, material)
    for index in range(seat_count):
        x = (index + 0.5) * seat_width - inner_width / 2
        add_cushion(
            (x, -0.11, 0.365), (seat_width - 0.004, 0.74, 0.15), material, radius=radius, bulge=0.03, piping=piping
        )
        with use_frame((x, 0.21, 0.655), pitch=77, yaw=(-1) ** index):
            add_cushion(
                (0, 0, 0), (seat_width - 0.01, 0.43, 0.15), material, radius=radius + 0.01, bulge=0.045, piping=piping
            )
    if legs:
        add_legs((width - 0.18, SOFA_DEPTH - 0.16), bottom + 0.02, legs, 0.026, splay=0.02)
    for index, (x, fabric) in enumerate((pillows or {}).items()):
        size = 0.5 - index % 2 * 0.09
        add_pillow((x, -0.08 - index % 2 * 0.14, 0.46), fabric, (size, size - 0.03), tilt=22, yaw=-x * 18)
    if throw:
        add_throw(throw[0], 0.46, THROW_PROFILE, throw[1])


@accept_pose
def add_curved_seat(
    width: float, material: Material, base: Material, channel_count: int = 0, crest_height: float = 0.14
) -> None:
    """Add a barrel chair or, when wide, a curved sofa. `crest_height` raises the middle of the back above the arms."""
    corner_x = max(0.001, width / 2 - 0.42)
    path = [(corner_x + 0.33, -0.3), *build_arc(0.33, 0, 90, (corner_x, 0.0))]
    path += [(-x, y) for x, y in reversed(path)]

    def compute_point(u: float, v: float) -> Point:
        path_fraction = (1 - cos(u * pi)) / 2 * 0.5 + u * 0.5
        x, y = sample_path(path, path_fraction)
        (x0, y0), (x1, y1) = sample_path(path, path_fraction - 0.02), sample_path(path, path_fraction + 0.02)
        length = hypot(x1 - x0, y1 - y0)
        end_taper = (1 - max(0, 1 - min(path_fraction, 1 - path_fraction) * (width + 0.6) / 0.1) ** 2) ** 0.5
        channel_scale = 0.66 + 0.34 * abs(sin(path_fraction * pi * channel_count)) ** 0.55 if channel_count else 1
        angle = radians(v * 360 - 90)
        horizontal, vertical = (copysign(abs(value) ** 0.55, value) for value in (cos(angle), sin(angle)))
        half_height = (0.52 + crest_height * sin(path_fraction * pi) ** 1.5 + 0.1 * (channel_scale - 1)) / 2
        offset = 0.105 * horizontal * end_taper * channel_scale + 0.035 * vertical
        z = 0.1 + half_height * (1 + vertical * (0.8 + 0.2 * end_taper))
        return x + (y1 - y0) / length * offset, y - (x1 - x0) / length * offset, z

    add_surface(compute_point, (max(90, channel_count * 14), 40), material)
    add_cushion((0, -0.07, 0.19), (width - 0.22, 0.72, 0.2), material, radius=0.08, bulge=0)
    add_cushion((0, -0.1, 0.36), (width - 0.3, 0.72, 0.17), material, radius=0.08, bulge=0.025)
    with use_frame((0, -0.04, 0), scale=((width - 0.2) / 0.62, 1, 1)):
        add_cylinder((0, 0, 0), 0.31, 0.11, base)


@accept_pose
def add_pouf(material: Material, radius: float = 0.28) -> None:
    profile = [(0, 0), *build_arc(0.17, -90, 90, (radius - 0.17, 0.17)), (0, 0.335)]
    add_lathe(profile, material, flute_count=30)


@accept_pose
def add_lounge_chair(cushion: Material, frame: Material) -> None:
    add_cushion((0, -0.04, 0.36), (0.58, 0.6, 0.11), cushion, radius=0.035, bulge=0.025, piping=True)
    with use_frame((0, 0.29, 0.63), pitch=72):
        add_cushion((0, 0, 0), (0.56, 0.48, 0.09), cushion, radius=0.035, bulge=0.03, piping=True)
    for x in (-0.32, 0.32):
        add_tube([(x, -0.28, 0.56), (x, -0.34, 0)], 0.022, frame, 0.013)
        add_tube([(x, 0.24, 0.53), (x, 0.43, 0)], 0.022, frame, 0.013)
        add_tube([(x, -0.31, 0.3), (x, 0.33, 0.27)], 0.02, frame)
        add_tube([(x * 0.85, 0.27, 0.27), (x * 0.85, 0.43, 0.8)], 0.017, frame)
        with use_frame((x, 0, 0.555), pitch=-3):
            add_cushion((0, 0, 0), (0.06, 0.7, 0.026), frame, radius=0.012, bulge=0)
    for y, z, half_width in ((-0.31, 0.29, 0.32), (0.3, 0.27, 0.32), (0.42, 0.77, 0.28), (0.36, 0.56, 0.28)):
        add_tube([(-half_width, y, z), (half_width, y, z)], 0.018, frame)
