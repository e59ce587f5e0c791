"""The second and third Exterior examples."""

from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box
from artwork.materials.surfaces import create_paint
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.blocks import Facade, add_block
from artwork.outdoor.buildings.details import add_chimney, add_downspout, add_lantern, add_pier, add_steps
from artwork.outdoor.buildings.openings import Joinery, Opening
from artwork.outdoor.buildings.roofs import Roof
from artwork.outdoor.landscape.backdrop import add_neighbor, add_woodland
from artwork.outdoor.landscape.fences import add_fence
from artwork.outdoor.landscape.ornaments import add_trash_bin
from artwork.outdoor.landscape.surfaces import add_paving
from artwork.outdoor.materials import create_weathered_material
from artwork.outdoor.plants import lawn, perennials, shrubs, trees
from artwork.outdoor.plants.planting import add_hedge, add_plants, add_row
from artwork.outdoor.sky import CLEAR, HAZY, set_sky
from artwork.rendering.camera import add_camera


def build_brick_ranch() -> None:
    add_camera((-3.6, -15.5, 1.6), (0.4, 0, 2.7), 36)
    set_sky(CLEAR, -42, cloud_seed=3)
    add_woodland(14, [(-9, 13), (4, 15), (12, 12), (-2, 19), (19, 14), (-15, 9)])
    white = create_weathered_material("#DDDAD0", grain=0.04, stain=0.12)
    brick = finishes.create_brickwork("#74402E", "#9A583C", "#B07450")
    panels = finishes.create_slabs(white, (9, 0.53), "#8C8A82", 0.02)
    joinery = Joinery(
        white,
        white,
        create_paint("#6B4A34"),
        casing_width=0.05,
        pane_counts=(1, 2),
        shutter=create_paint("#55604E"),
        garage=panels,
    )
    facade = Facade(brick, joinery)
    roof = Roof("hip", finishes.create_shingles("#5A5856", "#7C7872"), white, pitch=27, overhang=0.5)
    front = [
        Opening(-2.2, 0.95, 2.5, 1.4, sash_count=3),
        Opening(0.75, 0.3, 1, 2.05, "door"),
        Opening(2.7, 1.15, 1, 1.2),
    ]
    add_block((-6.4, 1, 2, 9), 2.85, facade, roof, front, [Opening(0, 1.1, 1.2, 1.2)])
    add_block((2, -0.8, 6.7, 8.9), 2.85, facade, roof, [Opening(0, 0.02, 3.2, 2.14, "garage")])
    add_chimney((-3.6, 4.4), 5.3, brick)
    add_downspout(-6.3, 1, 2.8, white)
    add_lantern((-0.65, 0.88, 2.05), height=0.24)
    concrete = create_weathered_material("#9E9A90", "#B0AB9E", stain=0.45)
    add_steps(-1.45, 1, 1.7, 0.9, 2, concrete)
    slabs = finishes.create_slabs(concrete, (4, 2.4), "#45462F", 0.03)
    paved_outlines = [
        add_paving(build_outline(2.4, -18, 6.3, -0.8), slabs),
        add_paving(build_outline(-2.2, -1.9, 2.39, -0.2), slabs),
    ]
    lawn.add_lawn(lawn.DRY, paved_outlines)
    add_hedge(shrubs.create_shrub(shrubs.HEDGE), (-5.8, 0.2), (-3.1, 0.2), 0.72)
    add_plants(shrubs.create_shrub(shrubs.JUNIPER), [(0.9, 0.3), (-7.3, 0.8)], 0.9)
    add_trash_bin((7.3, -0.3), -10, "#35506A")
    add_plants(trees.create_tree(trees.OAK), [(-13.5, -13)], 0.85)


def build_stucco_house() -> None:
    add_camera((5.2, -14.5, 1.6), (0.3, 0, 3.5), 35)
    set_sky(HAZY, -25, cloud_seed=6)
    add_woodland(15, [(-10, 16), (8, 13), (3, 22), (-19, 20)], (trees.LINDEN, trees.OAK))
    add_neighbor((-13.5, 5), 0, finishes.create_brickwork("#86563F", "#A87858"), "front_gable")
    white = create_weathered_material("#D8D6CE", grain=0.04)
    brown = create_paint("#4E3A2E")
    brick = finishes.create_brickwork("#6E4434", "#93604A")
    joinery = Joinery(
        brown, create_weathered_material("#9C988E"), create_paint("#6E3630"), casing_width=0.05, pane_counts=(1, 1)
    )
    facade = Facade(finishes.create_stucco("#B3B0A8", 0.38), joinery, base=brick, base_height=0.55)
    front = [Opening(x, sill, 1.9, 1.3, sash_count=3) for x in (-2.5, 2.5) for sill in (1, 3.6)]
    front += [Opening(0, 0.3, 1, 2.1, "door"), Opening(0, 3.9, 0.7, 1)]
    roof = Roof("side_gable", finishes.create_shingles("#744C3C", "#94624A", stain=0.5), white, pitch=38)
    add_block((-4.3, 0, 4.3, 7), 5.5, facade, roof, front, [Opening(0.5, 3.6, 0.9, 1.2), Opening(-1, 1.1, 0.9, 1.2)])
    add_chimney((-2.9, 3.3), 9.1, brick)
    add_downspout(4.1, 0, 5.45, white)
    concrete = create_weathered_material("#8F8C84", "#A5A196", stain=0.5)
    add_box((0, -0.4, 2.62), (1.9, 0.8, 0.1), concrete)
    add_steps(0, 0, 1.6, 0.7, 2, concrete)
    slabs = finishes.create_slabs(concrete, (0.6, 0.6), "#434A2C", 0.02)
    paved_outlines = [
        add_paving(build_outline(-0.6, -6.2, 0.6, -1), slabs),
        add_paving(build_outline(-20, -14, 20, -6.21), slabs),
    ]
    lawn.add_lawn(lawn.DRY, paved_outlines)
    for x in (-4.3, 4.3):
        add_pier((x, -6), (7, 0.24, 0.42), brick, "#8F8C84")
    boards = finishes.create_boards("#86765F", 0.14)
    add_fence([(4.3, 4), (14, 4)], 1.8, boards, boards.material)
    add_fence([(-9, 3), (-4.3, 3)], 1.8, boards, boards.material)
    add_trash_bin((5, 1.2), 5, "#3C4A40")
    add_plants(shrubs.create_shrub(shrubs.LAUREL), [(-4.3, -1)], 0.65)
    add_row(perennials.create_grass(perennials.WEED), (0.8, -6.22), (7, -6.22), 9, 0.55, 0.03)
