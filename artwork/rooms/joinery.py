"""Windows and doors, centered on x = 0 in their wall's frame."""

from math import cos, radians, sin

from bpy.types import Material

from artwork.geometry.borders import add_rectangular_frame
from artwork.geometry.curves import add_tube, build_arc, smooth_path
from artwork.geometry.poses import Pose
from artwork.geometry.solids import add_box, add_prism
from artwork.geometry.transforms import Point2D, use_frame
from artwork.materials.surfaces import create_metal, create_paint
from artwork.rooms.plan import Opening

SASH_Y = 0.13


def _build_outline(opening: Opening, offset: float) -> list[Point2D]:
    half_width = opening.width / 2 + offset
    head = [(half_width, opening.top + offset), (-half_width, opening.top + offset)]
    if opening.is_arched:
        head = build_arc(half_width, 0, 180, (0, opening.spring_height))
    return [(half_width, opening.bottom), *head, (-half_width, opening.bottom)]


def _add_surround(opening: Opening, offsets: Point2D, y_range: Point2D, material: Material) -> None:
    outline = [*_build_outline(opening, offsets[1]), *reversed(_build_outline(opening, offsets[0]))]
    add_prism(outline, y_range, material, bevel=0.003)


def _add_casing(opening: Opening, material: Material) -> None:
    _add_surround(opening, (-0.004, 0.085), (-0.018, SASH_Y), material)
    _add_surround(opening, (0.065, 0.095), (-0.032, 0), material)


def add_window(opening: Opening) -> None:
    paint = create_paint(opening.frame_color, 0.35)
    column_count, row_count = opening.pane_counts
    height = opening.spring_height - opening.bottom
    _add_surround(opening, (-0.05, 0.01), (SASH_Y - 0.03, SASH_Y + 0.03), paint)
    add_box((0, SASH_Y, opening.bottom + 0.035), (opening.width, 0.056, 0.07), paint)
    for column in range(1, column_count):
        x = opening.width * (column / column_count - 0.5)
        bar_width = 0.06 if column * 2 == column_count else 0.024
        add_box((x, SASH_Y, opening.bottom + height / 2), (bar_width, 0.05, height), paint)
    # An arched window has one more bar, at its spring height.
    for row in range(1, row_count + 1 if opening.is_arched else row_count):
        add_box((0, SASH_Y, opening.bottom + height * row / row_count), (opening.width, 0.04, 0.026), paint)
    if opening.is_arched:
        for angle in map(radians, (45, 90, 135)):
            tip = (cos(angle) * opening.width / 2, SASH_Y, opening.spring_height + sin(angle) * opening.width / 2)
            add_tube([(0, SASH_Y, opening.spring_height), tip], 0.013, paint)
    if opening.has_casing:
        _add_casing(opening, paint)
        add_box((0, 0.03, opening.bottom - 0.012), (opening.width + 0.24, 0.2, 0.035), paint, bevel=0.008)


def add_door(opening: Opening) -> None:
    paint = create_paint(opening.frame_color, 0.35)
    # The casing projects beyond the baseboards and rails that end at the door.
    with use_frame((0, -0.02, 0)):
        _add_casing(opening, paint)
    add_box((0, 0.06, opening.top / 2), (opening.width - 0.014, 0.04, opening.top - 0.014), paint)
    for bottom, top in ((0.2, 0.85), (1.05, opening.top - 0.15)):
        add_rectangular_frame(Pose(0, 0.04, (bottom + top) / 2), (opening.width - 0.26, top - bottom), paint)
    x = 0.07 - opening.width / 2
    add_tube(smooth_path([(x, 0.04, 0.98), (x, -0.02, 0.98), (x + 0.13, -0.02, 0.98)]), 0.01, create_metal("#B89A5E"))
