"""The Garden showcase: one fenced back yard before and after landscaping."""

from dataclasses import replace

from bpy.types import Material

from artwork.geometry.curves import build_arc
from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box, add_cylinder
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_mineral_material, create_paint
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.details import add_lantern
from artwork.outdoor.buildings.tiling import Tiling
from artwork.outdoor.landscape.backdrop import add_neighbor, add_woodland
from artwork.outdoor.landscape.fences import add_fence
from artwork.outdoor.landscape.ornaments import add_potted_plant, add_string_lights, add_trash_bin
from artwork.outdoor.landscape.seating import add_outdoor_sofa
from artwork.outdoor.landscape.structures import add_pergola
from artwork.outdoor.landscape.surfaces import add_ground_cover, add_paving
from artwork.outdoor.materials import create_weathered_material
from artwork.outdoor.plants import exotics, lawn, perennials, shrubs, trees
from artwork.outdoor.plants.planting import add_cluster, add_plants, add_row
from artwork.outdoor.sky import GOLDEN, OVERCAST, set_sky
from artwork.rendering.camera import add_camera
from artwork.rendering.lights import add_point_light

FENCE_PATH = ((-4.4, -1), (-4.4, 10.5), (4.4, 10.5), (4.4, -1))


def _add_surroundings(boards: Tiling, post_material: Material) -> None:
    depth_of_field = add_camera((-0.5, -0.6, 1.6), (0.2, 10, 1.45), 33).data.dof
    depth_of_field.use_dof = True
    depth_of_field.focus_distance = 7.5
    depth_of_field.aperture_fstop = 2
    add_woodland(17, [(-8.5, 19), (1.5, 27), (17, 22), (-2, 33), (-15, 27)])
    add_neighbor((8.2, 25), -8, finishes.create_brickwork("#8F5C44", "#B07C5C"), "front_gable")
    add_fence(FENCE_PATH, 1.85, boards, post_material)


def build_original_yard() -> None:
    boards = finishes.create_boards("#8F8574", 0.14)
    _add_surroundings(boards, create_weathered_material("#857A68", stain=0.3))
    set_sky(OVERCAST, -40, cloud_seed=4)
    concrete = create_weathered_material("#8E8B80", "#A8A498", stain=0.5)
    slabs = finishes.create_slabs(concrete, (0.6, 0.6), "#434A2C", 0.025)
    paved_outlines = [
        add_paving(build_outline(0.9, 7.6, 4.3, 10.4), slabs),
        add_paving(build_outline(0.9, 0, 1.5, 7.59), slabs),
    ]
    lawn.add_lawn(lawn.WORN, paved_outlines)
    add_trash_bin((3.7, 9.8), 8, "#3C4A40")
    add_trash_bin((2.95, 9.9), -6, "#4A4C50")
    weed = perennials.create_grass(perennials.WEED)
    for start, end in (((-4.2, 4), (-4.2, 10.3)), ((-4.2, 10.3), (0.8, 10.3)), ((4.2, 4), (4.2, 7.5))):
        add_row(weed, start, end, 34, 1.3, 0.14)
    add_cluster(weed, (0, 6), (3.5, 3.5), 28, 0.55)
    add_plants(shrubs.create_shrub(shrubs.JUNIPER), [(-3.6, 9.7)], 0.9)
    add_potted_plant((1.4, 9.9, 0.04), 0.17, "#A5694A", weed)


def _add_lounge() -> None:
    add_pergola((-1.15, 7.3, 2.65, 10.1), 2.5, "#9C7450")
    add_outdoor_sofa((0.75, 9.3, 0.1), 0, 3, ("#A45E3C", "#C9B48E", "#66745A", "#A45E3C"))
    add_outdoor_sofa((-0.75, 7.95, 0.1), 70, 1, ("#7C8A68",))
    add_outdoor_sofa((2.15, 7.95, 0.1), -70, 1, ("#B8924E",))
    add_cylinder((0.7, 8, 0.1), 0.48, 0.32, create_mineral_material("#8F897E", 0.5), bevel=0.02)
    add_lantern((0.55, 7.95, 0.57), 3, 0.28)
    add_potted_plant((0.92, 8.05, 0.42), 0.07, "#B9663F", exotics.create_fern(0.3))
    add_lantern((2.3, 6.95, 0.34), 4, 0.46)
    for y in (7.2, 8.6, 9.9):
        add_string_lights((-1.15, y, 2.42), (2.65, y, 2.42))
    add_point_light((0.75, 8.5, 2.05), 55, "#FFC080", 0.02)
    vine = [(2.65 - 0.06 * (step % 2), 7.25, 0.3 * step) for step in range(1, 9)]
    shrubs.add_climber(vine, 0.2, shrubs.PINK_CLIMBER)
    shrubs.add_climber([(2.8 - 0.3 * step, 7.25, 2.72) for step in range(7)], 0.27, shrubs.PINK_CLIMBER)


def _add_borders() -> None:
    hydrangea = shrubs.create_shrub(shrubs.WHITE_HYDRANGEA)
    rose = shrubs.create_shrub(shrubs.ROSE)
    lavender = perennials.create_spikes(perennials.LAVENDER)
    salvia = perennials.create_spikes(perennials.SALVIA)
    add_plants(
        trees.create_tree(replace(trees.SERVICEBERRY, trunk_height=1.9, crown_radius=1.35)),
        [(-3.1, 8.9), (-5.6, 1.2)],
        0.95,
    )
    add_plants(shrubs.create_shrub(shrubs.LAUREL), [(-2.2, 10), (-3.9, 8.2), (3.7, 9.2)], 0.55)
    add_plants(hydrangea, [(-2.1, 7.6), (-2.9, 6.7), (-3.1, 5.5), (3.3, 6.3), (3.5, 5.1), (-1.8, 8.9)])
    add_plants(rose, [(-2.5, 4.3), (2.9, 4.2)], 0.85)
    add_plants(shrubs.create_shrub(shrubs.BOXWOOD), [(-1.35, 6.6), (2.7, 6.3), (1.75, 3.5), (-1.9, 5.3)], 0.75)
    add_plants(lavender, [(-1.7, 3.3), (-1.85, 3.9), (-2.2, 3.2), (2.2, 4.9), (2.3, 5.5), (-1.55, 2.7)], 0.9)
    add_plants(salvia, [(-2.2, 6), (-2.3, 5.1), (2.3, 3.9), (2.2, 3.2), (2.75, 5.4)])
    add_plants(
        perennials.create_grass(perennials.FEATHER_GRASS), [(-1.95, 4.6), (2.05, 4.3), (-1.9, 6.5), (1.75, 2.8)], 0.85
    )
    add_plants(perennials.create_allium(), [(-2.3, 4.7), (-2.1, 3.7), (2.5, 4.6), (2.4, 3.6), (-2.4, 6.2)])
    add_plants(perennials.create_spikes(perennials.FOXGLOVE), [(-3.5, 6), (-3.2, 4.6), (3.9, 5.8), (-2.7, 7.8)], 1.1)
    add_plants(
        shrubs.create_shrub(shrubs.CRANESBILL), [(-1.65, 5.9), (2.05, 6.1), (1.8, 5.3), (1.45, 3.2), (-1.5, 4.3)], 0.85
    )


def build_landscaped_yard() -> None:
    _add_surroundings(finishes.create_boards("#39423E", 0.14, tint=0.15), create_paint("#333B38"))
    set_sky(replace(GOLDEN, sun_elevation=29, sun_strength=7), -60, cloud_seed=1)
    limestone = create_weathered_material("#A69E8A", "#BEB5A0", stain=0.35, grain=0.2)
    terrace = add_paving(build_outline(-1.4, 6.75, 2.9, 10.4), finishes.create_slabs(limestone, (0.9, 0.6)), 0.085)
    excluded_outlines = [terrace]
    for index, x in enumerate((-0.3, -0.15, 0.05, 0.28, 0.48, 0.6)):
        y = 2.7 + index * 0.71
        with use_frame((x, y, 0.01), yaw=(-1) ** index * 1.5):
            add_box(
                (0, 0, 0),
                (0.95, 0.48, 0.05),
                create_mineral_material("#A9A290", 0.7, 3, relief=0.008, tint=0.15),
                bevel=0.012,
            )
        excluded_outlines.append(build_outline(x - 0.47, y - 0.25, x + 0.47, y + 0.23))
    for side in (-1, 1):
        edge = [(0.2 + side * x * 0.62, y) for x, y in build_arc(2.9, -75, 55, (0, 4.7))]
        excluded_outlines.append(add_ground_cover([*edge, (edge[-1][0], 10.5), (side * 4.4, 10.5), (side * 4.4, 1)]))
    lawn.add_lawn(lawn.LUSH, excluded_outlines)
    _add_lounge()
    _add_borders()
