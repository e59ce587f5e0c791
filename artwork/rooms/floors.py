"""Floor coverings. Their top lies at z = 0."""

from itertools import product
from math import ceil, sqrt
from random import uniform

from bpy.types import Material

from artwork.geometry.solids import Box, add_box, add_boxes
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_paint, create_wood
from artwork.rendering.surface_masks import tag_surface
from artwork.rooms.plan import SURFACE_INDICES, Room

THICKNESS = 0.004
JOINT_WIDTH = 0.002


def _add_floor_rectangles(
    rectangles: list[tuple[float, float, float, float]], material: Material, joint_width: float = JOINT_WIDTH
) -> None:
    """Add (x, y, width, depth) rectangles, given by their minimum corner."""
    boxes: list[Box] = [
        ((x + width / 2, y + depth / 2, -THICKNESS / 2), (width - joint_width, depth - joint_width, THICKNESS))
        for x, y, width, depth in rectangles
    ]
    tag_surface(add_boxes(boxes, material), SURFACE_INDICES["floor"])


def add_plain_floor(room: Room, material: Material, top: float = 0) -> None:
    slab = add_box((0, -room.depth / 2, top - 0.05), (room.width + 0.4, room.depth + 0.4, 0.1), material, bevel=0)
    tag_surface(slab, SURFACE_INDICES["floor"])


def add_plank_floor(room: Room, color: str, plank_width: float = 0.17, roughness: float = 0.38) -> None:
    add_plain_floor(room, create_paint("#3A2C20"), top=-0.002)
    planks = []
    for column in range(ceil(room.width / plank_width)):
        y = -room.depth - uniform(0, 1.5)
        while y < 0:
            length = min(uniform(1.1, 2), 0.2 - y)
            planks.append((column * plank_width - room.width / 2, y, plank_width, length))
            y += length
    _add_floor_rectangles(planks, create_wood(color, "y", roughness, tint=0.17))


def add_herringbone_floor(room: Room, color: str) -> None:
    add_plain_floor(room, create_paint("#3A2C20"), top=-0.002)
    width, length = 0.095, 0.095 * 6
    origins = [
        (step * width + band * length, step * width - band * length)
        for step, band in product(range(-70, 9), range(-6, 7))
    ]
    origins = [(x, y) for x, y in origins if abs(x - y) / sqrt(2) < room.width / 2 + 0.9 and (x + y) / sqrt(2) < 0.05]
    with use_frame(yaw=45):
        _add_floor_rectangles([(x, y, length, width) for x, y in origins], create_wood(color, "x", 0.34, tint=0.22))
        _add_floor_rectangles(
            [(x, y + width, width, length) for x, y in origins], create_wood(color, "y", 0.34, tint=0.22)
        )


def add_tile_floor(room: Room, materials: list[Material], size: float = 0.3, joint_width: float = 0.006) -> None:
    """Two `materials` give a checkerboard."""
    add_plain_floor(room, create_paint("#A39A8B", 0.9), top=-0.001)
    cells = list(product(range(ceil(room.width / size)), range(ceil(room.depth / size))))
    for index, material in enumerate(materials):
        selected = [(column, row) for column, row in cells if (column + row) % len(materials) == index]
        _add_floor_rectangles(
            [(column * size - room.width / 2, -(row + 1) * size, size, size) for column, row in selected],
            material,
            joint_width,
        )
