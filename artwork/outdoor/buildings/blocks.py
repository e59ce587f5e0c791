"""A block is four walls and a roof; a house is one or more blocks."""

from collections.abc import Sequence
from dataclasses import dataclass

from bpy.types import Material

from artwork.geometry.polygons import Rectangle, build_outline
from artwork.geometry.solids import add_box
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_paint
from artwork.outdoor.buildings.openings import Joinery, Opening, add_opening
from artwork.outdoor.buildings.roofs import GABLE_YAWS, Roof, add_roof, list_sides
from artwork.outdoor.buildings.tiling import Tiling, add_sheet, add_tiling
from artwork.outdoor.materials import create_lit_interior

STORY_HEIGHT = 2.95
ROOM_DEPTH = 1.9


@dataclass(frozen=True)
class Facade:
    cladding: Tiling
    joinery: Joinery
    corner_trim: Material | None = None
    base: Tiling | None = None
    base_height: float = 0.4
    gable: Tiling | None = None


def _add_wall(length: float, height: float, rise: float, facade: Facade, openings: Sequence[Opening]) -> None:
    half_length = length / 2
    holes = [opening.bounds for opening in openings]
    base_height = facade.base_height if facade.base else 0
    if facade.base:
        with use_frame((0, -0.03, 0)):
            add_tiling(build_outline(-half_length - 0.04, 0, half_length + 0.04, base_height), facade.base, holes)
    add_tiling(build_outline(-half_length, base_height, half_length, height), facade.cladding, holes)
    if rise:
        add_tiling(
            [(-half_length, height), (half_length, height), (0, height + rise)], facade.gable or facade.cladding, holes
        )
    if facade.corner_trim:
        add_box(
            (half_length - 0.025, 0.025, (height + base_height) / 2),
            (0.13, 0.13, height - base_height),
            facade.corner_trim,
        )
        if facade.gable and rise:
            add_box((0, -0.02, height), (length, 0.07, 0.16), facade.corner_trim)
    for opening in openings:
        add_opening(opening, facade.joinery, facade.cladding.material)


def add_block(
    footprint: Rectangle,
    height: float,
    facade: Facade,
    roof: Roof,
    front: Sequence[Opening] = (),
    sides: Sequence[Opening] = (),
) -> None:
    """`footprint` is (left, front, right, back). The left and right walls both get the `sides` openings."""
    left, near, right, far = footprint
    width, depth = right - left, far - near
    interior = create_lit_interior("#C9B8A0", 1.3) if facade.joinery.is_lit else create_paint("#8E877C")
    with use_frame(((left + right) / 2, (near + far) / 2, 0)):
        for (yaw, length, distance), openings in zip(list_sides(width, depth), (front, sides, (), sides), strict=True):
            rise = roof.compute_rise(length / 2) if yaw in GABLE_YAWS[roof.shape] else 0
            with use_frame(yaw=yaw), use_frame((0, -distance, 0)):
                _add_wall(length, height, rise, facade, openings)
                half_length = length / 2 - 0.12
                interior_outline = [
                    *build_outline(-half_length, 0, half_length, height)[:3],
                    (0, height + rise * 0.95),
                    (-half_length, height),
                ]
                add_sheet(interior_outline, interior, [opening.bounds for opening in openings], 0.12)
                if yaw == 0:
                    add_sheet(interior_outline, interior, y=ROOM_DEPTH)
        # The set merges the upper floor with the ceiling in a block of one story.
        for level in {0.05, min(STORY_HEIGHT, height - 0.05), height - 0.05}:
            add_box((0, 0, level), (width - 0.25, depth - 0.25, 0.06), interior, bevel=0)
        with use_frame((0, 0, height)):
            add_roof(roof, width, depth)
