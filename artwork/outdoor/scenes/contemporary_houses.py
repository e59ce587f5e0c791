"""Thumbnails of the Modern, Scandinavian and Mediterranean exterior styles."""

from dataclasses import replace

from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_paint, create_wood
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.blocks import Facade, add_block
from artwork.outdoor.buildings.details import add_chimney, add_lantern, add_railing, add_steps
from artwork.outdoor.buildings.openings import Joinery, Opening
from artwork.outdoor.buildings.roofs import Roof
from artwork.outdoor.landscape.backdrop import add_woodland
from artwork.outdoor.landscape.ornaments import add_potted_plant
from artwork.outdoor.landscape.rocks import add_rock
from artwork.outdoor.landscape.structures import add_pool
from artwork.outdoor.landscape.surfaces import PALE_GRAVEL, add_ground, add_paving
from artwork.outdoor.materials import create_weathered_material
from artwork.outdoor.plants import lawn, perennials, shrubs, trees
from artwork.outdoor.plants.planting import add_cluster, add_plants, add_row
from artwork.outdoor.sky import CLEAR, DUSK, GOLDEN, HAZY, set_sky
from artwork.rendering.camera import add_camera


def build_modern_exterior() -> None:
    add_camera((-6, -15, 1.4), (-0.2, 0, 3), 44)
    set_sky(replace(DUSK, ambient_color="#C9D3F2", sun_strength=0.9), -40)
    add_woodland(16, [(13, 13), (-7, 18)])
    black = create_paint("#1B1C1E")
    white = finishes.create_stucco("#F0EEE8", 0.08)
    joinery = Joinery(black, black, black, casing_width=0.02, pane_counts=(1, 1), is_lit=True)
    cedar = finishes.create_boards("#B57C48")
    roof = Roof("flat", cedar, black, overhang=0.5)
    add_block(
        (-4.4, 0.6, 5.2, 8),
        3,
        Facade(cedar, joinery),
        roof,
        [Opening(0.9, 0.15, 6.6, 2.6, sash_count=4)],
        [Opening(0, 0.15, 3, 2.6, sash_count=2)],
    )
    with use_frame((0, 0, 3.2)):
        glazing = [Opening(-0.5, 0.6, 4.6, 1.9, sash_count=3)]
        add_block((-5, -0.9, 2, 6), 3.1, Facade(white, joinery), replace(roof, overhang=0.04), glazing)
    add_chimney((2.5, 3.4), 6.9, finishes.create_stonework("#55565A", "#7C7C7C"))
    stone = create_weathered_material("#C6C2B8", "#D4D0C6", stain=0.1)
    terrace = add_paving(build_outline(-5, -2, 6, 0.6), finishes.create_slabs(stone, (1.2, 1.2)), 0.08)
    lawn.add_lawn(lawn.LUSH, [terrace, add_pool((-4.2, -10.5, 3, -2.2), "#1B5668", stone)])
    add_row(perennials.create_grass(perennials.FOUNTAIN_GRASS), (-5.5, -7), (-5.6, 0), 8, 0.8)
    add_plants(trees.create_tree(trees.SERVICEBERRY), [(6.8, -0.5)], 1.1)


def build_scandinavian_exterior() -> None:
    add_camera((6.5, -14.5, 1.4), (0.6, 0, 3.3), 50)
    set_sky(
        replace(HAZY, zenith_color="#78A6DC", cloud_cover=0.45, sun_strength=4, sun_elevation=26), -20, cloud_seed=2
    )
    add_woodland(18, [(-8, 9), (-5.5, 3), (5.5, 9), (-12, 14), (2, 16), (6.2, 1.5), (-3, 15)], (trees.BIRCH,))
    pine = create_wood("#DDB884", "z")
    cladding = finishes.create_boards("#2B2C2E", 0.16)
    roof = Roof(
        "front_gable", finishes.create_battens("#303236", 0.45), create_paint("#222325"), pitch=52, overhang=0.08
    )
    front = [Opening(0, 0.35, 3.9, 2.3, sash_count=3), Opening(0, 3.3, 1.7, 1.7)]
    facade = Facade(cladding, Joinery(pine, pine, pine, casing_width=0.11, pane_counts=(1, 1), is_lit=True))
    add_block((-2.9, 0, 2.9, 9), 3.3, facade, roof, front, [Opening(x, 0.6, 1, 2) for x in (-2.2, 1.5)])
    add_box((1.3, 3, 6.2), (0.22, 0.22, 2), create_paint("#222325"), bevel=0.08)
    add_steps(0, 0, 6, 1.6, 2, create_wood("#CDB592"))
    lawn.add_lawn(lawn.MEADOW, [build_outline(-3, -2, 3, 9)])
    granite = create_weathered_material("#6E6D68", stain=0.4, grain=0.4)
    add_rock((0.6, -5.5), (0.9, 0.6, 0.4), granite)
    add_rock((4.8, -3), (0.7, 0.6, 0.45), granite)
    add_cluster(perennials.create_spikes(perennials.SALVIA), (5.2, -5.4), (0.9, 1.2), 6, 0.9)
    add_cluster(perennials.create_grass(perennials.FEATHER_GRASS), (-1.5, -3.4), (2, 1), 12)


def build_mediterranean_exterior() -> None:
    add_camera((-3, -17, 1.5), (0.2, 0, 3.5), 49)
    set_sky(replace(CLEAR, zenith_color="#3C84DC", cloud_cover=0.25, sun_color=GOLDEN.sun_color, sun_elevation=30), -48)
    add_woodland(16, [])
    walnut = create_wood("#5A3A24", "z")
    stucco = finishes.create_stucco("#EFE0C4", 0.14)
    facade = Facade(
        stucco,
        Joinery(
            walnut, stucco.material, walnut, casing_width=0.05, pane_counts=(2, 3), shutter=create_paint("#4F7C8A")
        ),
    )
    roof = Roof("hip", finishes.create_barrel_tiles(), walnut, pitch=33, overhang=0.5)
    front = [Opening(0, 0.3, 1.6, 2.6, "door", is_arched=True), Opening(0, 3.7, 1.3, 1.9, sash_count=2)]
    add_block((-4.3, 0, 0, 5), 6.2, facade, roof, front)
    arcade = [Opening(x, 0.3, 1.15, 2.5, is_arched=True) for x in (-1.6, 0, 1.6)]
    add_block((0, 0.6, 5.3, 7), 3.6, facade, roof, arcade)
    add_chimney((3.4, 4), 6.2, stucco)
    add_box((-2.15, -0.35, 3.55), (2.3, 0.7, 0.12), stucco.material)
    add_railing((-3.25, -0.66, 3.6), 2.2, 0.85, create_paint("#201C1A"), 0.022)
    clay = create_weathered_material("#B87850", "#D29E74")
    add_steps(-2.15, 0, 2.6, 0.7, 2, clay)
    add_lantern((-3.4, -0.14, 2.2))
    add_ground(PALE_GRAVEL)
    add_paving(build_outline(-3.4, -16, -0.9, -1), finishes.create_slabs(clay, (0.4, 0.4), "#C9B99C"))
    add_plants(shrubs.create_shrub(shrubs.CYPRESS), [(-5.2, -0.4), (6.2, 1), (1.2, 9)], 1.15)
    shrubs.add_climber(
        [(-0.2, -0.1, 0.5 * step) for step in range(1, 8)] + [(0.5 * step, 0, 3.45) for step in range(4)],
        0.42,
        shrubs.BOUGAINVILLEA,
    )
    lavender = perennials.create_spikes(perennials.LAVENDER)
    add_cluster(lavender, (2.2, -4.6), (2.8, 3.6), 44)
    add_row(lavender, (-4.1, -9), (-4.1, -2), 9)
    add_potted_plant((-3.85, -0.8, 0), 0.32, "#B9693F", shrubs.create_shrub(shrubs.BOXWOOD))
