"""Windows and doors, built in the frame of their wall."""

import random
from dataclasses import dataclass
from math import sin
from typing import Literal

from bpy.types import Material

from artwork.geometry.borders import build_border
from artwork.geometry.curves import build_arc
from artwork.geometry.meshes import add_surface
from artwork.geometry.polygons import Rectangle, build_outline
from artwork.geometry.solids import add_box, add_boxes, add_prism, add_sphere
from artwork.geometry.transforms import Point, use_frame
from artwork.materials.surfaces import create_emitter, create_metal, create_paint, create_translucent_material
from artwork.outdoor.buildings.tiling import Tiling, add_sheet, add_tiling
from artwork.outdoor.materials import create_glazing

FURNITURE_COLORS = ("#6B4A32", "#C9BBA5", "#4A5648", "#A8683C")


@dataclass(frozen=True)
class Opening:
    x: float
    """Offset of the center from the middle of the wall."""
    sill: float
    width: float
    height: float
    kind: Literal["window", "door", "garage"] = "window"
    sash_count: int = 1
    is_arched: bool = False

    @property
    def bounds(self) -> Rectangle:
        return self.x - self.width / 2, self.sill, self.x + self.width / 2, self.sill + self.height


@dataclass(frozen=True)
class Joinery:
    frame: Material
    casing: Material
    door: Material
    casing_width: float = 0.1
    pane_counts: tuple[int, int] = (2, 2)
    """Columns and rows of each sash."""
    shutter: Material | None = None
    garage: Tiling | None = None
    is_lit: bool = False


def _add_sash(width: float, height: float, joinery: Joinery) -> None:
    column_count, row_count = joinery.pane_counts
    bars = build_border(width, height, 0.05, 0.04, 0.08)
    bars += [
        ((width * (index / column_count - 0.5), 0.04, 0), (0.024, 0.03, height)) for index in range(1, column_count)
    ]
    bars += [((0, 0.04, height * (index / row_count - 0.5)), (width, 0.034, 0.026)) for index in range(1, row_count)]
    add_boxes(bars, joinery.frame)
    # Real panes are never coplanar, so each one reflects a slightly different view.
    with use_frame((0, 0.06, 0), yaw=random.uniform(-0.8, 0.8), pitch=random.uniform(-0.5, 0.5)):
        glazing = create_glazing(0.17 if joinery.is_lit else 0.22)
        add_sheet(build_outline(-width / 2, -height / 2, width / 2, height / 2), glazing)


def _add_curtain(x: float, width: float, height: float) -> None:
    def compute_point(u: float, v: float) -> Point:
        return x + (u - 0.5) * width, 0.24 + 0.03 * sin(u * width * 55 + sin(u * 9 + v)), (v - 0.5) * height

    add_surface(compute_point, (40, 2), create_translucent_material("#E8E2D6", 0.45, 0.9, 0))


def _add_furnishings(width: float, height: float) -> None:
    lamp_x = random.uniform(-0.2, 0.2) * width
    add_sphere((lamp_x, 0.9, height * 0.36), 0.12, create_emitter("#FFDCA8", 9))
    add_box((lamp_x, 0.9, height * 0.36 + 0.4), (0.015, 0.015, 0.6), create_paint("#201C18"), bevel=0)
    add_box(
        (-lamp_x, 1.0, -height / 2), (width * 0.55, 0.6, 0.8), create_paint(random.choice(FURNITURE_COLORS)), bevel=0.08
    )
    add_box((-2 * lamp_x, 1.85, 0.3), (0.6, 0.03, 0.75), create_paint(random.choice(FURNITURE_COLORS)))


def _add_shutter(x: float, width: float, height: float, material: Material) -> None:
    slat_count = int(height / 0.06)
    slats = [
        ((0, -0.045, height * ((index + 0.5) / slat_count - 0.5)), (width - 0.02, 0.03, 0.036))
        for index in range(slat_count)
    ]
    with use_frame((x, 0, 0)):
        panel = ((0, -0.025, 0), (width - 0.01, 0.02, height - 0.01))
        add_boxes([panel, *slats, *build_border(width, height, 0.05, -0.05, 0.05)], material)


def _add_window(opening: Opening, joinery: Joinery) -> None:
    width, height = opening.width, opening.height
    sash_width = width / opening.sash_count
    for index in range(opening.sash_count):
        with use_frame(((index + 0.5) * sash_width - width / 2, 0, 0)):
            _add_sash(sash_width, height, joinery)
    sill_size = (width + 2 * joinery.casing_width + 0.06, 0.2, 0.05)
    add_box((0, -0.01, -height / 2 - 0.02), sill_size, joinery.casing)
    for side in (-1, 1):
        curtain_width = min(0.6, width * random.uniform(0.14, 0.3))
        _add_curtain(side * (width - curtain_width) / 2, curtain_width, height)
        if joinery.shutter and not opening.is_arched:
            _add_shutter(side * (width / 2 + joinery.casing_width + 0.21), 0.4, height + 0.08, joinery.shutter)
    if joinery.is_lit:
        _add_furnishings(width, height)


def _add_door(width: float, height: float, joinery: Joinery) -> None:
    pane_bounds = (-width * 0.3, height * 0.14, width * 0.3, height * 0.4)
    add_sheet(build_outline(-width / 2, -height / 2, width / 2, height / 2), joinery.door, [pane_bounds], 0.05)
    add_sheet(build_outline(*pane_bounds), create_glazing(0.15), y=0.06)
    add_box((0, 0.045, height * 0.27), (0.025, 0.02, height * 0.26), joinery.door)
    panels = [((side * width * 0.17, 0.045, -height * 0.17), (width * 0.26, 0.03, height * 0.48)) for side in (-1, 1)]
    add_boxes(panels, joinery.door, bevel=0.008)
    add_box((width * 0.4, 0.01, -0.05), (0.028, 0.05, 0.3), create_metal("#8A7A58"))


def _add_spandrels(width: float, height: float, wall_material: Material) -> None:
    radius = width / 2
    for start, corner_x in ((0, radius), (90, -radius)):
        arc = build_arc(radius, start + 90, start, (0, height / 2 - radius))
        add_prism([*arc, (corner_x, height / 2)], (-0.01, 0.09), wall_material)


def add_opening(opening: Opening, joinery: Joinery, wall_material: Material) -> None:
    width, height, casing = opening.width, opening.height, joinery.casing_width
    with use_frame((opening.x, 0, opening.sill + height / 2)):
        if opening.is_arched:
            _add_spandrels(width, height, wall_material)
        else:
            add_boxes(build_border(width + 2 * casing, height + 2 * casing, casing + 0.004, 0.03, 0.17), joinery.casing)
        if opening.kind == "window":
            _add_window(opening, joinery)
        elif opening.kind == "door":
            _add_door(width, height, joinery)
        elif joinery.garage:
            with use_frame((0, 0.1, 0)):
                add_tiling(build_outline(-width / 2, -height / 2, width / 2, height / 2), joinery.garage)
