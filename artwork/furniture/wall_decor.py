"""Wall decorations, centered on the origin with their backs at y = 0."""

from math import cos, sin, tau

from bpy.types import Material
from PIL import Image

from artwork.geometry.borders import add_rectangular_frame
from artwork.geometry.curves import add_tube, build_arc
from artwork.geometry.meshes import add_surface
from artwork.geometry.poses import Pose, accept_pose
from artwork.geometry.solids import add_box, add_cylinder
from artwork.geometry.transforms import Point2D, use_frame
from artwork.materials.images import create_print
from artwork.materials.surfaces import create_metal, create_paint


@accept_pose
def add_framed_print(
    size: Point2D, image: Image.Image, frame: Material, margin: float = 0.07, bar_width: float = 0.02
) -> None:
    """`margin` is the width of the mat between the frame and `image`."""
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
            tip_scale = 1.8 + index % 2 * 0.45
            add_tube([(x, y, 0.015), (x * tip_scale, y * tip_scale, 0.015)], 0.012, frame, 0.005)


@accept_pose
def add_clock(radius: float, frame: Material) -> None:
    dial_paint = create_paint("#22201E")
    with use_frame(pitch=90):
        add_cylinder((0, 0, 0), radius, 0.02, create_paint("#E9E2D2"))
        add_tube([(x, y, 0.02) for x, y in build_arc(radius)], radius * 0.08, frame)
    for hour in range(12):
        with use_frame(roll=hour * 30):
            add_box((0, -0.022, radius * 0.74), (radius * 0.06, 0.002, radius * 0.22), dial_paint, bevel=0)
    for angle, length in ((-55, 0.5), (62, 0.72)):
        with use_frame(roll=angle):
            add_box((0, -0.026, radius * length / 2), (radius * 0.05, 0.003, radius * length), dial_paint, bevel=0)


@accept_pose
def add_woven_plate(radius: float, materials: list[Material]) -> None:
    """Add a coiled basket whose rings cycle through `materials`."""
    for index in range(round(radius / 0.014)):
        ring = [(x, -0.01 - index * 0.003, z) for x, z in build_arc(0.008 + index * 0.014)]
        add_tube(ring, 0.009, materials[index // 2 % len(materials)], side_count=6)
