"""Pergolas, pools and sheds."""

from bpy.types import Material

from artwork.geometry.polygons import Outline, Rectangle, build_outline
from artwork.geometry.solids import add_box, add_boxes
from artwork.geometry.transforms import Point2D, use_frame
from artwork.materials.surfaces import create_wood
from artwork.outdoor.buildings.blocks import Facade, add_block
from artwork.outdoor.buildings.finishes import create_lap_siding, create_stucco
from artwork.outdoor.buildings.openings import Joinery, Opening
from artwork.outdoor.buildings.roofs import Roof
from artwork.outdoor.materials import create_water, create_weathered_material


def add_pergola(footprint: Rectangle, height: float, color: str) -> None:
    left, near, right, far = footprint
    width, depth, center_x = right - left, far - near, (left + right) / 2
    posts = [((x, y, height / 2), (0.13, 0.13, height)) for x in (left, right) for y in (near, far)]
    add_boxes(posts, create_wood(color, "z", 0.6), bevel=0.005)
    add_boxes(
        [((center_x, y, height), (width + 0.6, 0.15, 0.18)) for y in (near, far)], create_wood(color), bevel=0.005
    )
    rafters = [((left + width * i / 11, (near + far) / 2, height + 0.15), (0.05, depth + 0.7, 0.14)) for i in range(12)]
    add_boxes(rafters, create_wood(color, "y", 0.6), bevel=0.004)


def add_pool(footprint: Rectangle, water_color: str, coping: Material) -> Outline:
    left, near, right, far = footprint
    x, y, width, depth = (left + right) / 2, (near + far) / 2, right - left, far - near
    add_box((x, y, 0.03), (width, depth, 0.06), create_water(water_color), bevel=0)
    edges = [((edge, y, 0.05), (0.28, depth - 0.29, 0.1)) for edge in (left, right)]
    add_boxes(edges + [((x, edge, 0.05), (width + 0.28, 0.28, 0.1)) for edge in (near, far)], coping, bevel=0.01)
    return build_outline(*footprint)


def add_shed(center: Point2D, yaw: float) -> None:
    timber = create_weathered_material("#6F6252", "#857560", stain=0.35)
    facade = Facade(
        create_lap_siding("#6A5A48", "#94826A", stain=0.4),
        Joinery(timber, timber, timber, casing_width=0.06),
        corner_trim=timber,
    )
    roof = Roof("front_gable", create_stucco("#4A4C48", 0.4), timber, pitch=24, overhang=0.14)
    with use_frame((*center, 0), yaw=yaw):
        add_block(
            (-1.1, -1.1, 1.1, 1.1), 2, facade, roof, [Opening(0, 0.08, 0.85, 1.78, "door")], [Opening(0, 1, 0.8, 0.6)]
        )
