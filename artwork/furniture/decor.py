"""Ceramics, books, rugs and wall decorations."""

from math import cos, sin, tau
from random import choice, uniform

from bpy.types import Material
from PIL import Image

from artwork.geometry.curves import add_tube, build_arc, smooth_path
from artwork.geometry.meshes import add_surface, thicken_surface
from artwork.geometry.poses import Pose, accept_pose
from artwork.geometry.solids import add_box, add_boxes, add_cylinder, add_lathe
from artwork.geometry.transforms import Point, Point2D, use_frame
from artwork.geometry.upholstery import sample_noise
from artwork.materials.surfaces import create_metal, create_mineral, create_paint
from artwork.materials.textiles import create_fabric, create_print
from artwork.rooms.moldings import add_rectangular_frame

VASE_PROFILES: dict[str, list[Point2D]] = {
    "moon": [(0.2, 0), (0.52, 0.25), (0.52, 0.7), (0.16, 0.9), (0.19, 1)],
    "bottle": [(0.2, 0), (0.28, 0.2), (0.26, 0.55), (0.06, 0.66), (0.07, 1)],
    "urn": [(0.17, 0), (0.28, 0.25), (0.44, 0.7), (0.13, 0.86), (0.22, 1)],
    "gourd": [(0.2, 0), (0.42, 0.25), (0.08, 0.52), (0.3, 0.72), (0.08, 0.9), (0.1, 1)],
    "beaker": [(0.22, 0), (0.27, 0.1), (0.27, 0.6), (0.24, 1)],
}
BOOK_COLORS = ["#E4DCCB", "#D2C3A8", "#9A5A3E", "#3E4A44", "#2F3338", "#B99C6B", "#EEE9DF", "#74838C", "#7B4038"]


@accept_pose
def add_vase(shape: str, height: float, color: str, roughness: float = 0.65) -> None:
    profile = [(radius * height, z * height) for radius, z in smooth_path(VASE_PROFILES[shape])]
    lip_radius = profile[-1][0] - 0.006
    profile += [(lip_radius, height), (lip_radius * 0.8, height * 0.85), (0, height * 0.85)]
    add_lathe(profile, create_mineral(color, 0.3, 14, roughness, relief=0.0005))


@accept_pose
def add_bowl(radius: float, material: Material) -> None:
    profile = smooth_path([(radius * 0.35, 0.004), (radius * 0.9, radius * 0.12), (radius, radius * 0.5)])
    thicken_surface(add_lathe([(0, 0.004), *profile], material), 0.008)


@accept_pose
def add_candles(holder: Material) -> None:
    for x, y, height in ((0, 0, 0.16), (0.08, 0.04, 0.1)):
        add_lathe(
            [(0.035, 0), (0.03, 0.008), (0.007, 0.02), (0.007, height - 0.03), (0.016, height)], holder, (x, y, 0)
        )
        add_cylinder((x, y, height - 0.01), 0.01, 0.19, create_paint("#EFE6D2"))


@accept_pose
def add_book_stack(count: int) -> None:
    pages = create_paint("#E8E1D0", 0.9)
    for index in range(count):
        width, depth = 0.3 - index * 0.025, 0.22 - index * 0.015
        with use_frame((0, 0, 0.015 + index * 0.03), yaw=uniform(-8, 8)):
            add_box((0, 0.002, 0), (width - 0.008, depth - 0.006, 0.023), pages, bevel=0)
            boards: list[tuple[Point, Point]] = [((0, 0, z), (width, depth, 0.003)) for z in (-0.013, 0.013)]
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


@accept_pose
def add_rug(size: Point2D, pattern: Image.Image | str, has_fringe: bool = False) -> None:
    width, depth = size

    def compute_point(u: float, v: float) -> Point:
        x, y = (u - 0.5) * width, (v - 0.5) * depth
        z = 0.011 + 0.005 * sample_noise(x * 3, y * 5, 0)
        return x + 0.012 * sample_noise(y * 3, x, 1), y + 0.012 * sample_noise(x * 3, y, 2), z

    thicken_surface(add_surface(compute_point, (50, 40), create_fabric(pattern, 85)), 0.012)
    if has_fringe:
        yarn = create_paint("#DDD3BE", 1)
        for index in range(round(depth / 0.025)):
            for u in (0, 1):
                x, y, z = compute_point(u, index * 0.025 / depth)
                add_tube(
                    [(x, y, z), (x + (u - 0.5) * uniform(0.12, 0.17), y + uniform(-0.02, 0.02), 0.004)],
                    0.004,
                    yarn,
                    side_count=4,
                )


@accept_pose
def add_framed_print(
    size: Point2D, image: Image.Image, frame: Material, margin: float = 0.07, bar_width: float = 0.02
) -> None:
    """Hang a picture centered on the origin, with its back at y = 0."""
    width, height = size
    add_rectangular_frame(Pose(), size, frame, bar_width, 0.035)
    add_box((0, -0.01, 0), (width - 0.01, 0.016, height - 0.01), create_paint("#F0ECE3", 0.8), bevel=0)
    inset = 2 * (margin + bar_width)
    add_surface(
        lambda u, v: ((u - 0.5) * (width - inset), -0.02, (v - 0.5) * (height - inset)), (1, 1), create_print(image)
    )


@accept_pose
def add_round_mirror(radius: float, frame: Material, ray_count: int = 0) -> None:
    """`ray_count` adds the rays of a sunburst."""
    with use_frame(pitch=90):
        add_cylinder((0, 0, 0), radius, 0.02, create_metal("#E8ECEB", 0.02))
        add_tube([(x, y, 0.02) for x, y in build_arc(radius)], 0.014, frame)
        for index in range(ray_count):
            x, y = cos(index * tau / ray_count) * radius, sin(index * tau / ray_count) * radius
            reach = 1.8 + index % 2 * 0.45
            add_tube([(x, y, 0.015), (x * reach, y * reach, 0.015)], 0.012, frame, 0.005)


@accept_pose
def add_clock(radius: float, frame: Material) -> None:
    ink = create_paint("#22201E")
    with use_frame(pitch=90):
        add_cylinder((0, 0, 0), radius, 0.02, create_paint("#E9E2D2"))
        add_tube([(x, y, 0.02) for x, y in build_arc(radius)], radius * 0.08, frame)
    for hour in range(12):
        with use_frame(roll=hour * 30):
            add_box((0, -0.022, radius * 0.74), (radius * 0.06, 0.002, radius * 0.22), ink, bevel=0)
    for angle, length in ((-55, 0.5), (62, 0.72)):
        with use_frame(roll=angle):
            add_box((0, -0.026, radius * length / 2), (radius * 0.05, 0.003, radius * length), ink, bevel=0)


@accept_pose
def add_woven_plate(radius: float, materials: list[Material]) -> None:
    """Hang a coiled basket whose rings cycle through `materials`."""
    for index in range(round(radius / 0.014)):
        ring = [(x, -0.01 - index * 0.003, z) for x, z in build_arc(0.008 + index * 0.014)]
        add_tube(ring, 0.009, materials[index // 2 % len(materials)], side_count=6)
