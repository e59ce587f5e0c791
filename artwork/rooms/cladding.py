"""Brick, tile and board coverings for walls."""

from random import uniform

from bpy.types import Material

from artwork.geometry.solids import Box, add_boxes
from artwork.geometry.transforms import Point2D
from artwork.rooms.plan import Room, Wall


def add_courses(
    x_range: Point2D,
    z_range: Point2D,
    unit_size: Point2D,
    material: Material,
    joint_width: float = 0.01,
    stagger: float = 0.5,
) -> None:
    """Cover a rectangle of the wall at y = 0 with rows of bricks, tiles or boards of `unit_size`."""
    (start, end), (bottom, top), (width, height) = x_range, z_range, unit_size
    boxes: list[Box] = []
    for row in range(int(bottom / height), int(top / height) + 1):
        lower, upper = max(bottom, row * height), min(top, (row + 1) * height - joint_width)
        for column in range(int(start / width) - 2, int(end / width) + 1):
            x = (column + row % 2 * stagger) * width
            left, right = max(start, x), min(end, x + width - joint_width)
            if right - left > 0.01 and upper - lower > 0.005:
                center = ((left + right) / 2, uniform(-0.2, 0.2) * joint_width, (lower + upper) / 2)
                boxes.append((center, (right - left, 0.016, upper - lower)))
    add_boxes(boxes, material, bevel=0.002)


def add_cladding(room: Room, wall: Wall, unit_size: Point2D, material: Material, joint_width: float = 0.01) -> None:
    """Cover a whole wall except its rectangular openings."""
    with room.use_wall(wall):
        for span in room.get_solid_spans(wall, (0, room.height)):
            add_courses(span, (0, room.height), unit_size, material, joint_width)
        for opening in room.get_openings(wall):
            for z_range in ((0, opening.bottom), (opening.top, room.height)):
                add_courses(opening.x_range, z_range, unit_size, material, joint_width)


def add_slats(x_range: Point2D, height: float, material: Material, spacing: float = 0.06, gap: float = 0.02) -> None:
    slat_count = round((x_range[1] - x_range[0]) / spacing)
    centers = [(x_range[0] + (index + 0.5) * spacing, -0.012, height / 2) for index in range(slat_count)]
    add_boxes([(center, (spacing - gap, 0.024, height)) for center in centers], material, bevel=0.002)
