"""Thumbnails of the Cottage, Modern and Zen garden styles."""

from dataclasses import replace
from math import hypot, sin

from artwork.geometry.curves import add_tube, build_arc
from artwork.geometry.meshes import add_surface
from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box
from artwork.geometry.transforms import Point, use_frame
from artwork.materials.surfaces import create_paint
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.details import add_pier, add_railing
from artwork.outdoor.landscape.backdrop import add_woodland
from artwork.outdoor.landscape.fences import add_fence
from artwork.outdoor.landscape.ornaments import add_stone_lantern
from artwork.outdoor.landscape.rocks import add_rock
from artwork.outdoor.landscape.seating import add_outdoor_sofa
from artwork.outdoor.landscape.structures import add_pool
from artwork.outdoor.landscape.surfaces import DARK_GRAVEL, MULCH, add_ground, add_paving
from artwork.outdoor.materials import create_aggregate, create_weathered_material
from artwork.outdoor.plants import exotics, lawn, perennials, shrubs, trees
from artwork.outdoor.plants.planting import add_cluster, add_plants, add_row
from artwork.outdoor.sky import DUSK, GOLDEN, HAZY, set_sky
from artwork.rendering.camera import add_camera
from artwork.rendering.lights import add_point_light

ZEN_ISLANDS = ((-0.75, 5.2, 0.7), (1.25, 6.9, 0.85))
"""Center and radius of each moss island."""


def build_cottage_garden() -> None:
    add_camera((0.15, 0, 1.4), (0, 6, 1.35), 46)
    set_sky(replace(GOLDEN, sun_elevation=36, sun_color="#FFE6C2"), -55)
    add_woodland(15, [(-7, 22), (8, 24)])
    lawn.add_lawn(lawn.LUSH, [build_outline(-5, 0, 5, 6.4)])
    add_paving(
        build_outline(-0.48, 0, 0.48, 6.4), finishes.create_brickwork("#96644C", "#BC8C6C", mortar_color="#5C5A3C")
    )
    white = create_paint("#F2F0EA")
    arch = [
        (x, 6.2, z)
        for x, z in [
            (0.85, 0),
            (0.85, 0.5),
            (0.85, 0.9),
            (0.85, 1.3),
            *build_arc(0.85, 0, 180, (0, 1.7))[::3],
            (-0.85, 1.3),
            (-0.85, 0.9),
            (-0.85, 0),
        ]
    ]
    add_tube(arch, 0.035, white)
    shrubs.add_climber(arch[2:-1], 0.27, replace(shrubs.PINK_CLIMBER, radius=0.055, head_count=60))
    for x in (-4.5, 0.9):
        add_railing((x, 6.1, 0), 3.6, 1.1, white, 0.07)
    add_outdoor_sofa((0, 11, 0), 0, 2)
    add_row(shrubs.create_shrub(shrubs.WHITE_HYDRANGEA), (-3, 12.2), (3, 12.2), 6, 1.3)
    plantings = (
        (perennials.create_spikes(perennials.LAVENDER), [(-0.8, 3.2), (0.85, 4.3), (-0.8, 5.1)]),
        (shrubs.create_shrub(shrubs.DAISY), [(0.8, 3.3), (-0.85, 4.2), (0.85, 5.3)]),
        (perennials.create_spikes(perennials.FOXGLOVE), [(-1.35, 4.3), (-1.6, 5.2), (1.35, 3.7), (2.1, 5.6)]),
        (perennials.create_spikes(perennials.DELPHINIUM), [(1.55, 5), (-2.1, 5.6), (1.8, 4.6)]),
        (shrubs.create_shrub(shrubs.ROSE), [(-1.5, 3.6), (1.6, 4.2), (-2.2, 4.8), (2.6, 7), (-2.5, 7.2)]),
    )
    for mesh, positions in plantings:
        add_plants(mesh, positions)


def build_modern_garden() -> None:
    add_camera((0, 0, 1.5), (0, 9, 1.05), 42)
    set_sky(replace(DUSK, ambient_color="#CDD6F2", sun_strength=0.8), -30)
    add_woodland(24, [])
    add_ground(DARK_GRAVEL)
    stone = create_weathered_material("#D2D0CA", "#DEDCD6", stain=0.06, grain=0.05)
    add_pool((-0.75, 2, 0.75, 7.4), "#123840", stone)
    add_paving(build_outline(-4, 7.55, 4, 10), finishes.create_slabs(stone, (1.2, 0.6)), 0.08)
    add_fence(
        [(-5.7, 10), (5.7, 10)],
        2.3,
        finishes.create_boards("#A87444", 0.08, is_vertical=False),
        create_paint("#222426"),
    )
    add_box((0, 9.8, 1.3), (2.9, 0.2, 2.6), finishes.create_stucco("#3A3D42").material)
    add_outdoor_sofa((0, 9, 0.1), 0, 3, ("#3A3D42", "#9A9C98", "#3A3D42"))
    boxwood = shrubs.create_shrub(shrubs.BOXWOOD)
    tree = trees.create_tree(replace(trees.SERVICEBERRY, trunk_height=1.7, crown_radius=1.2))
    for side in (-1, 1):
        add_row(boxwood, (side * 1.3, 3.6), (side * 1.3, 7), 4, 0.85, 0)
        add_row(perennials.create_grass(perennials.FOUNTAIN_GRASS), (side * 2.15, 4.5), (side * 2.2, 7), 4, 0.8)
        add_box((side * 2.5, 8.7, 0.35), (0.95, 0.95, 0.7), stone, bevel=0.01)
        add_plants(tree, [(side * 2.5, 8.7)], 0.85, 0.4)
        add_point_light((side * 2.3, 8.4, 1.0), 45, radius=0.01)
        add_point_light((side * 2.2, 9.7, 0.3), 40, radius=0.01)
        add_point_light((side * 0.8, 9.55, 0.6), 25, radius=0.01)


def _compute_raked_point(u: float, v: float) -> Point:
    x, y = (u - 0.5) * 8, 2 + v * 7
    distance = min(hypot(x - island_x, y - island_y) - radius for island_x, island_y, radius in ZEN_ISLANDS)
    return x, y, 0.035 + 0.03 * sin((distance if distance < 0.95 else y) * 33)


def build_zen_garden() -> None:
    add_camera((0, 0, 1.9), (0, 7, 0.85), 47)
    set_sky(replace(HAZY, sun_strength=4, sun_elevation=27, sun_angle=2, ambient_strength=0.95), -82)
    add_ground(MULCH)
    add_surface(_compute_raked_point, (320, 320), create_aggregate("#8F8B80", "#D2CDC0", scale=70))
    granite = create_weathered_material("#6C6C68", stain=0.5, grain=0.4)
    moss = shrubs.create_shrub(shrubs.MOSS)
    for x, y, radius in ZEN_ISLANDS:
        add_cluster(moss, (x, y), (radius * 0.55, radius * 0.55), 6, 0.7)
    add_rock((-0.85, 5.3), (0.36, 0.3, 0.68), granite)
    add_rock((-0.38, 5.0), (0.3, 0.25, 0.25), granite)
    add_stone_lantern((1.15, 6.6), create_weathered_material("#A09E94", stain=0.5, grain=0.3))
    add_plants(trees.create_tree(trees.RED_MAPLE), [(-1.35, 7.9)], 0.95)
    add_row(shrubs.create_shrub(shrubs.BOXWOOD), (-3.5, 8.7), (3.5, 8.7), 8, 1.15, 0.2)
    add_pier((0, 9.6), (12, 0.3, 1.75), finishes.create_stucco("#E6DFCE"), "#3A3C40")
    bamboo = exotics.create_bamboo(4.5)
    for y in (10.4, 11.6, 13):
        with use_frame((0, y, 0)):
            add_row(bamboo, (-6, 0), (6, 0), 13)
