"""The Exterior showcase: one gabled house before and after its renovation."""

from dataclasses import replace

from bpy.types import Material

from artwork.geometry.curves import smooth_path
from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_paint, create_wood
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.blocks import Facade, add_block
from artwork.outdoor.buildings.details import add_chimney, add_downspout, add_lantern, add_post, add_steps
from artwork.outdoor.buildings.openings import Joinery, Opening
from artwork.outdoor.buildings.roofs import Roof, add_roof
from artwork.outdoor.buildings.tiling import Tiling
from artwork.outdoor.landscape.backdrop import add_woodland
from artwork.outdoor.landscape.ornaments import add_path_light, add_potted_plant
from artwork.outdoor.landscape.surfaces import DARK_GRAVEL, add_ground_cover, add_paving
from artwork.outdoor.materials import create_weathered_material
from artwork.outdoor.plants import lawn, perennials, shrubs, trees
from artwork.outdoor.plants.planting import add_cluster, add_plants, add_row
from artwork.outdoor.sky import OVERCAST, SUNSET, set_sky
from artwork.rendering.camera import add_camera
from artwork.rendering.lights import add_point_light

DOOR_X = 0.9


def _add_surroundings() -> None:
    add_camera((3.0, -15.6, 1.5), (0.1, 0, 3.15), 34)
    add_woodland(13, [(-12.5, 9), (10.5, 13), (-7, 18), (15.5, 8), (3, 14), (-17, 14), (-2.5, 15)])


def _add_house(main: Facade, wing: Facade, covering: Tiling, trim: Material, post: Material, masonry: Tiling) -> None:
    roof = Roof("front_gable", covering, trim, pitch=42)
    front = [Opening(0, 0.8, 3.2, 1.8, sash_count=3), Opening(0, 3.5, 2.1, 1.45, sash_count=2)]
    add_block((-5.7, 0, -0.4, 8.5), 5.15, main, roof, front)
    front = [Opening(DOOR_X - 2.8, 0.32, 1.1, 2.15, "door"), Opening(1.15, 0.8, 2.5, 1.65, sash_count=3)]
    add_block((-0.4, 1.5, 6, 8), 3.1, wing, replace(roof, shape="side_gable", pitch=39), front)
    add_chimney((4.4, 4.7), 6.8, masonry)
    add_downspout(5.85, 1.5, 3.05, trim)
    with use_frame((DOOR_X, 1.6, 2.85)):
        add_roof(replace(roof, overhang=0.22), 2.1, 3.4)
        add_box((0, -1.6, -0.02), (2.2, 0.16, 0.2), post)
        add_box((0, -1.6, 0.5), (0.13, 0.13, 0.9), post)
    for side in (-1, 1):
        add_post((DOOR_X + side * 0.98, 0, 0.3), 2.45, 0.17, post)


def build_original_house() -> None:
    _add_surroundings()
    set_sky(OVERCAST, 40)
    white = create_weathered_material("#D6D2C4", grain=0.05)
    brown = create_paint("#5E4636")
    brick = finishes.create_brickwork("#8A5238", "#A86A46", "#B98458")
    joinery = Joinery(white, white, brown, casing_width=0.07, pane_counts=(1, 2), shutter=brown)
    facade = Facade(
        finishes.create_lap_siding("#C9BC96", "#D2C6A2", stain=0.2),
        joinery,
        corner_trim=white,
        base=brick,
        base_height=0.72,
    )
    _add_house(facade, facade, finishes.create_shingles("#66584A", "#857462", stain=0.4), white, white, brick)
    concrete = create_weathered_material("#9C988C", "#ADA89C", stain=0.4)
    add_steps(DOOR_X, 1.5, 2.3, 1.7, 2, concrete)
    path = add_paving(build_outline(0.35, -14, 1.45, -0.5), finishes.create_slabs(concrete, (9, 1.2), "#4A4E32", 0.025))
    lawn.add_lawn(lawn.DRY, [path, add_ground_cover(build_outline(-5.9, -1, -0.3, 0), ("#55463A", "#7A6852"))])
    add_plants(shrubs.create_shrub(shrubs.JUNIPER), [(-5.2, -0.6), (-1.3, -0.6), (5.4, 0.6)], 0.85)
    weed = perennials.create_grass(perennials.WEED)
    for start, end in (((0.3, -11), (0.3, -1)), ((1.5, -11), (1.5, -1)), ((-6, -0.4), (0, -0.4)), ((2, 1.3), (6, 1.3))):
        add_row(weed, start, end, 16, 0.8, 0.12)


def _add_planting() -> None:
    hydrangea = shrubs.create_shrub(shrubs.WHITE_HYDRANGEA)
    boxwood = shrubs.create_shrub(shrubs.BOXWOOD)
    lavender = perennials.create_spikes(perennials.LAVENDER)
    salvia = perennials.create_spikes(perennials.SALVIA)
    feather_grass = perennials.create_grass(perennials.FEATHER_GRASS)
    add_row(hydrangea, (-5.6, -0.9), (-1.0, -0.9), 6, 0.9)
    add_row(hydrangea, (2.9, 0.5), (6.4, 0.5), 5, 0.9)
    add_row(boxwood, (-6, -2.1), (-0.9, -2.1), 7, 0.75)
    add_row(boxwood, (2.6, -0.8), (6.6, -0.8), 6, 0.75)
    add_cluster(perennials.create_grass(perennials.FOUNTAIN_GRASS), (-6.9, -1), (0.9, 1), 5, 1.2)
    add_cluster(salvia, (5.2, -1.9), (1.6, 0.4), 8, 0.85)
    add_row(lavender, (-0.4, -9.8), (-0.45, -2.8), 11, 0.9)
    add_row(feather_grass, (-1.15, -9.2), (-1.3, -3), 9, 0.9)
    add_row(lavender, (2.25, -9.3), (2.25, -2), 11, 0.75)
    add_row(feather_grass, (2.9, -7), (3.3, -1.9), 8, 0.85)
    add_plants(trees.create_tree(trees.SERVICEBERRY), [(-8.3, 1), (-10.2, -5.2)], 1.15)
    add_row(shrubs.create_shrub(shrubs.CRANESBILL), (-1.1, -10.1), (-0.3, -10.5), 3, 0.8)
    add_plants(trees.create_tree(trees.CHERRY), [(8.4, 1.2)])
    add_row(shrubs.create_shrub(shrubs.MOSS), (-1.9, -8.6), (-2.2, -3.4), 8, 0.7)
    add_row(shrubs.create_shrub(shrubs.CRANESBILL), (3.8, -2.5), (8, -2.3), 9)
    add_cluster(feather_grass, (7.6, -1), (0.9, 0.8), 6, 1.2)
    for side in (-1, 1):
        add_potted_plant((DOOR_X + side * 0.85, 1.0, 0.3), 0.2, "#2A2A2A", boxwood, 0.6)


def build_renovated_house() -> None:
    _add_surroundings()
    set_sky(SUNSET, -48, cloud_seed=2)
    black = create_paint("#1E2022")
    cedar = create_wood("#B47A45", "z")
    stone = finishes.create_stonework("#A2968A", "#C9BDA8", "#DDD4C2")
    joinery = Joinery(black, black, cedar, casing_width=0.035, pane_counts=(2, 3), is_lit=True)
    boards = finishes.create_boards("#AC7E52")
    main = Facade(
        finishes.create_battens("#EEEAE0"),
        joinery,
        corner_trim=create_paint("#EEEAE0"),
        base=stone,
        base_height=0.6,
        gable=boards,
    )
    _add_house(
        main, Facade(stone, joinery, gable=boards), finishes.create_battens("#3E4042", 0.4, 0.42), black, cedar, stone
    )
    limestone = create_weathered_material("#A9A394", "#C0BAAA", stain=0.3, grain=0.18)
    add_steps(DOOR_X, 1.5, 2.3, 1.7, 2, limestone)
    for index in range(13):
        add_box((DOOR_X, -1.1 - index, 0.03), (1.7, 0.78, 0.06), limestone, bevel=0.008)
    bed = [
        (-9, 2),
        (-9, -3),
        (-4, -2.7),
        (-2, -3.4),
        (-1.9, -8),
        (-0.8, -11),
        (2.6, -9.6),
        (3.1, -7),
        (3.9, -3),
        (9, -2.6),
        (9, 2),
    ]
    lawn.add_lawn(
        lawn.LUSH,
        [add_ground_cover(smooth_path(bed)), add_ground_cover(build_outline(0, -15, 1.8, 0), DARK_GRAVEL, 0.02)],
    )
    _add_planting()
    for x in (DOOR_X - 0.88, DOOR_X + 0.88):
        add_lantern((x, 1.34, 2.05), 14)
    add_point_light((DOOR_X, 0.6, 3.0), 22)
    for position in ((0.1, -3.6), (1.7, -5.6), (0.1, -7.6)):
        add_path_light(position)
