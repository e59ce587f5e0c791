"""Thumbnails of the Farmhouse, Craftsman and Colonial exterior styles."""

from dataclasses import replace

from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box, add_lathe, add_prism
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_paint, create_wood
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.blocks import Facade, add_block
from artwork.outdoor.buildings.details import add_chimney, add_lantern, add_pier, add_post, add_railing, add_steps
from artwork.outdoor.buildings.openings import Joinery, Opening
from artwork.outdoor.buildings.roofs import Roof, add_roof
from artwork.outdoor.buildings.tiling import add_tiling
from artwork.outdoor.landscape.backdrop import add_woodland
from artwork.outdoor.landscape.surfaces import PALE_GRAVEL, add_ground_cover, add_paving
from artwork.outdoor.materials import create_weathered_material
from artwork.outdoor.plants import lawn, perennials, shrubs, trees
from artwork.outdoor.plants.planting import add_cluster, add_hedge, add_plants, add_row
from artwork.outdoor.sky import CLEAR, GOLDEN, set_sky
from artwork.rendering.camera import add_camera


def build_farmhouse_exterior() -> None:
    add_camera((4.5, -18, 1.5), (0, 0, 3.9), 50)
    set_sky(replace(CLEAR, sun_elevation=28), -30, cloud_seed=7)
    add_woodland(17, [(-11, 11), (7.5, 13)])
    white = create_paint("#F2F0EA")
    black = create_paint("#1E2022")
    facade = Facade(
        finishes.create_battens("#F2F0EA"), Joinery(black, white, create_paint("#9A2E26")), corner_trim=white
    )
    roof = Roof("front_gable", finishes.create_battens("#484C52", 0.4, 0.45), white, pitch=48)
    front = [Opening(x, sill, 1.05, 1.65) for x in (-1.6, 1.6) for sill in (0.85, 4)]
    add_block(
        (-2.8, 0, 2.8, 8), 5.8, facade, roof, [*front, Opening(0, 0.45, 1.05, 2.1, "door"), Opening(0, 6.6, 0.65, 0.9)]
    )
    for left, right in ((-5.2, -2.8), (2.8, 5.2)):
        add_block(
            (left, 1, right, 7), 4, facade, replace(roof, shape="side_gable", pitch=42), [Opening(0, 0.85, 1.05, 1.65)]
        )
    with use_frame((0, 0.2, 2.8)):
        add_roof(replace(roof, shape="hip", pitch=20, overhang=0.25), 10.4, 4.2)
    add_box((0, -0.5, 0.22), (10.5, 3, 0.44), white)
    add_box((0, -1.85, 2.72), (10.3, 0.15, 0.22), white)
    for x in (-5.05, -3, -1, 1, 3, 5.05):
        add_post((x, -1.85, 0.44), 2.2, 0.16, white)
    for x in (-5, 1):
        add_railing((x, -1.85, 0.44), 4, 0.85, white)
    add_steps(0, -2, 1.9, 0.3, 3, create_wood("#A88A66"))
    lawn.add_lawn(lawn.LUSH, [add_ground_cover([(-0.9, -2), (1.4, -14), (3.6, -14), (0.9, -2)], PALE_GRAVEL)])
    for side in (-1, 1):
        add_row(shrubs.create_shrub(shrubs.BLUE_HYDRANGEA), (side * 1.7, -2.8), (side * 5.4, -2.8), 5, 0.85)
    add_row(perennials.create_grass(perennials.FEATHER_GRASS), (3.4, -9.5), (1.8, -4), 6, 0.8)


def build_craftsman_exterior() -> None:
    add_camera((-3.5, -16.5, 1.5), (0, -1, 3.2), 49)
    set_sky(replace(GOLDEN, sun_elevation=19), -28, cloud_seed=3)
    add_woodland(15, [(-6.5, 10), (8, 9), (1, 16), (14, 14)], (trees.AUTUMN_MAPLE,))
    cream = create_paint("#EADFC4")
    oak = create_wood("#96582C", "z")
    stone = finishes.create_stonework("#6E655A", "#988A76", "#B5A892")
    shakes = finishes.create_shingles("#94703F", "#B58C54", stain=0.1)
    joinery = Joinery(create_paint("#5E2A22"), cream, oak, casing_width=0.14, pane_counts=(2, 2), is_lit=True)
    facade = Facade(
        finishes.create_lap_siding("#56684F", "#5E7056"),
        joinery,
        corner_trim=cream,
        base=stone,
        base_height=0.8,
        gable=shakes,
    )
    roof = Roof("front_gable", finishes.create_shingles("#4C4038", "#6C5C4E"), cream, pitch=27, overhang=0.75)
    front = [
        Opening(-2.6, 1.1, 2.3, 1.5, sash_count=3),
        Opening(0.9, 0.6, 1.1, 2.1, "door"),
        Opening(2.9, 1.1, 1.3, 1.5, sash_count=2),
    ]
    add_block((-4.6, 0, 4.6, 9), 3.9, facade, roof, [*front, Opening(-0.3, 4.5, 1.7, 0.65, sash_count=3)])
    add_chimney((-3.6, 2.5), 6.3, stone)
    with use_frame((1.8, -1, 3.05)):
        add_roof(replace(roof, overhang=0.55), 4.8, 2.8)
        with use_frame((0, -1.3, 0)):
            add_tiling([(-2.4, 0), (2.4, 0), (0, roof.compute_rise(2.4))], shakes)
            add_box((0, 0, -0.08), (5, 0.3, 0.28), cream)
            add_box((0, -0.25, 0.6), (0.15, 0.5, 1.1), cream)
    for x in (-0.25, 3.85):
        add_pier((x, -2.3), (0.72, 0.72, 1.35), stone)
        add_prism([(x - 0.26, 1.4), (x + 0.26, 1.4), (x + 0.15, 2.85), (x - 0.15, 2.85)], (-2.5, -2.1), cream)
    concrete = create_weathered_material("#ABA392", "#BDB5A4")
    add_steps(1.8, 0, 3.5, 2.4, 4, concrete)
    add_lantern((1.85, -0.15, 2.2), 25)
    lawn.add_lawn(
        lawn.LUSH,
        [add_paving([(-1.8, -14), (0, -14), (2.5, -3.4), (0.7, -3.4)], finishes.create_slabs(concrete, (0.9, 0.6)))],
    )
    add_row(shrubs.create_shrub(shrubs.JUNIPER), (-5, -1), (-1.3, -1.2), 4, 0.9)
    add_row(perennials.create_grass(perennials.FEATHER_GRASS), (-4.8, -2.5), (-0.2, -3.5), 8)
    add_cluster(shrubs.create_shrub(shrubs.DAISY), (3.2, -5), (1, 1.4), 9, 1.2)


def build_colonial_exterior() -> None:
    add_camera((0, -20, 1.6), (0, 0, 4.3), 51)
    set_sky(replace(CLEAR, sun_elevation=33), 42, cloud_seed=9)
    add_woodland(16, [(-9.5, 10), (9.5, 10)])
    white = create_paint("#F2F0EA")
    black = create_paint("#1C2024")
    brick = finishes.create_brickwork("#7E3828", "#A24E36", "#B0644A", mortar_color="#B09C88", stain=0.12)
    joinery = Joinery(white, white, black, casing_width=0.09, pane_counts=(3, 4), shutter=black)
    roof = Roof("side_gable", finishes.create_shingles("#4A4E56", "#666A72"), white, pitch=42, overhang=0.3)
    front = [Opening(x, sill, 0.9, 1.55) for x in (-4.3, -2.25, 2.25, 4.3) for sill in (1, 3.7)]
    add_block(
        (-5.5, 0, 5.5, 7),
        5.9,
        Facade(brick, joinery),
        roof,
        [*front, Opening(0, 0.45, 1.1, 2.2, "door"), Opening(0, 4.05, 0.9, 1.2)],
    )
    add_box((0, -0.08, 5.62), (11.1, 0.2, 0.3), white)
    gabled = replace(roof, shape="front_gable", pitch=32, overhang=0.14)
    dormer = Facade(finishes.create_lap_siding("#F2F0EA"), replace(joinery, shutter=None, pane_counts=(2, 2)))
    for x in (-3, 0, 3):
        with use_frame((x, 0.5, 6.4)):
            add_block((-0.6, 0, 0.6, 2.4), 1.4, dormer, gabled, [Opening(0, 0.35, 0.7, 0.9)])
    for side in (-1, 1):
        add_chimney((side * 5, 3.4), 10, brick)
        add_lathe([(0.2, 0), (0.2, 0.1), (0.15, 0.14), (0.12, 2.3), (0.19, 2.42)], white, (side * 1.05, -1.2, 0.45))
        add_hedge(shrubs.create_shrub(shrubs.HEDGE), (side * 2, -1), (side * 6, -1), 0.75)
        add_row(shrubs.create_shrub(shrubs.BOXWOOD), (side * 1.4, -9.5), (side * 1.5, -2.8), 5, 0.85, 0)
    add_plants(trees.create_tree(trees.CHERRY), [(-7.2, -2.5)])
    with use_frame((0, -0.65, 3.1)):
        add_roof(gabled, 2.5, 1.4)
        add_prism([(-1.25, -0.25), (1.25, -0.25), (1.25, 0), (0, 0.78), (-1.25, 0)], (-0.72, 0.6), white)
    add_steps(0, 0, 2.7, 1.5, 3, create_weathered_material("#BDB8AC"))
    lawn.add_lawn(lawn.LUSH, [add_paving(build_outline(-0.9, -16, 0.9, -2.1), brick)])
