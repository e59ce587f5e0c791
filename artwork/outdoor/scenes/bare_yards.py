"""The second and third Garden examples."""

from artwork.geometry.polygons import build_outline
from artwork.materials.surfaces import create_paint
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.blocks import Facade, add_block
from artwork.outdoor.buildings.details import add_downspout, add_lantern, add_pier, add_steps
from artwork.outdoor.buildings.openings import Joinery, Opening
from artwork.outdoor.buildings.roofs import Roof
from artwork.outdoor.landscape.backdrop import add_neighbor, add_woodland
from artwork.outdoor.landscape.fences import add_fence
from artwork.outdoor.landscape.ornaments import add_potted_plant
from artwork.outdoor.landscape.rocks import add_pebbles
from artwork.outdoor.landscape.structures import add_shed
from artwork.outdoor.landscape.surfaces import add_paving
from artwork.outdoor.materials import create_weathered_material
from artwork.outdoor.plants import lawn, perennials, shrubs, trees
from artwork.outdoor.plants.planting import add_plants, add_row
from artwork.outdoor.sky import CLEAR, HAZY, set_sky
from artwork.rendering.camera import add_camera


def build_dirt_yard() -> None:
    add_camera((2.8, -1, 1.6), (-0.6, 10, 1.6), 30)
    set_sky(CLEAR, 55, cloud_seed=8)
    add_woodland(24, [(5, 23), (-16, 22), (11, 27)])
    white = create_paint("#E8E6E0")
    facade = Facade(
        finishes.create_lap_siding("#A7B0B4"),
        Joinery(white, white, white, pane_counts=(1, 1)),
        corner_trim=white,
        base=finishes.create_stucco("#9C988E"),
        base_height=0.3,
    )
    front = [Opening(1.6, 0.32, 2.4, 2.05, sash_count=2), Opening(-2.2, 1.15, 1.7, 1.2, sash_count=2)]
    roof = Roof("side_gable", finishes.create_shingles("#4E5054", "#6C6C6E"), white, pitch=30)
    add_block((-7, 10, 1.6, 17), 3, facade, roof, front, [Opening(-1, 1.1, 1, 1.2)])
    add_downspout(1.45, 10, 2.95, white)
    add_lantern((0.6, 9.88, 2.1), height=0.24)
    concrete = create_weathered_material("#B0ACA2", "#BAB6AC", stain=0.25, grain=0.1)
    add_steps(-1.1, 10, 2.6, 0.4, 2, concrete)
    patio = add_paving(build_outline(-3.2, 7.2, 1, 10), finishes.create_slabs(concrete, (4.3, 2.9)), 0.06)
    boards = finishes.create_boards("#C09C6C", 0.14)
    add_fence([(-7.2, -2), (-7.2, 10)], 1.8, boards, boards.material)
    add_fence([(1.6, 13), (5.2, 13), (5.2, -2)], 1.8, boards, boards.material)
    lawn.add_lawn(lawn.SPARSE, [patio])
    add_pebbles((-7, 1, 5, 10), 0.012, 26_000, ("#6E5A44", "#B5A488"))
    weed = perennials.create_grass(perennials.WEED)
    add_row(weed, (-3, 4), (4, 6), 16, 0.55, 1)
    add_row(weed, (1.7, 12.8), (5, 12.8), 14, 1.1, 0.12)
    add_row(weed, (-7, 9.8), (-3.4, 9.8), 12, 0.9, 0.12)


def build_walled_courtyard() -> None:
    add_camera((0.9, 0, 1.55), (-0.3, 9, 1.5), 29)
    set_sky(HAZY, -50, cloud_seed=5)
    add_woodland(26, [(12.5, 21), (-14, 26)])
    brick = finishes.create_brickwork("#6C4636", "#96624A", "#AE8464", mortar_color="#9C9484", stain=0.5)
    add_neighbor((-5.2, 19), 0, finishes.create_brickwork("#A08C64", "#BCA880"), "side_gable")
    add_neighbor((2.45, 20), 0, finishes.create_stucco("#D8D4C8", 0.2), "side_gable")
    add_pier((0, 9.6), (7.2, 0.24, 2), brick, "#7E7A70")
    for x in (-3.5, 3.5):
        add_pier((x, 4.7), (0.24, 9.4, 1.85), brick, "#7E7A70")
    add_shed((2.05, 8.1), 0)
    slabs = finishes.create_slabs(
        create_weathered_material("#85837A", "#A6A294", "#9C9080", stain=0.55), (0.6, 0.6), "#414A28", 0.022
    )
    lawn.add_lawn(lawn.SPARSE, [add_paving(build_outline(-2.3, 0, 3.4, 8.3), slabs)])
    weed = perennials.create_grass(perennials.WEED)
    add_row(weed, (-2.9, 3), (-2.9, 9), 22, 1.1, 0.22)
    add_row(weed, (-2.9, 9), (0.8, 9), 14, 1.1, 0.2)
    for y in (3.6, 4.8, 6, 7.2):
        add_row(weed, (-2.2, y), (3.2, y), 5, 0.32, 0.3)
    add_potted_plant((0.55, 7.3, 0.04), 0.18, "#A5694A", perennials.create_grass(perennials.DRY_GRASS), 0.45)
    add_potted_plant((0.15, 7.6, 0.04), 0.13, "#96705A", weed, 0.6)
    add_plants(trees.create_tree(trees.BIRCH), [(-5.4, 11.5)], 0.8)
    add_plants(shrubs.create_shrub(shrubs.JUNIPER), [(-2.7, 8.8)], 0.7)
