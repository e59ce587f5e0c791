"""Thumbnails of the Mediterranean, Tropical and Desert garden styles."""

from dataclasses import replace

from artwork.geometry.polygons import build_outline
from artwork.geometry.transforms import add_object
from artwork.outdoor.buildings import finishes
from artwork.outdoor.buildings.details import add_pier
from artwork.outdoor.landscape.ornaments import add_fountain, add_potted_plant
from artwork.outdoor.landscape.rocks import add_pebbles, add_rock
from artwork.outdoor.landscape.structures import add_pool
from artwork.outdoor.landscape.surfaces import MULCH, add_ground, add_paving
from artwork.outdoor.materials import create_weathered_material
from artwork.outdoor.plants import exotics, perennials, shrubs, trees
from artwork.outdoor.plants.blossoms import Blossom
from artwork.outdoor.plants.planting import add_plants, add_row
from artwork.outdoor.sky import CLEAR, GOLDEN, set_sky
from artwork.rendering.camera import add_camera

PALO_VERDE = replace(trees.OLIVE, height=4.8, crown_radius=2.5, trunk_radius=0.1, leaf_colors=("#6F8244", "#B5B45A"))


def build_mediterranean_garden() -> None:
    add_camera((0, 0, 1.45), (0, 8, 1.6), 44)
    set_sky(replace(CLEAR, zenith_color="#3C84DC", cloud_cover=0.2, sun_color="#FFE2B8", sun_elevation=35), 58)
    add_ground(("#B8A484", "#E8DAC0"))
    add_paving(
        build_outline(-4, 1, 4, 9),
        finishes.create_slabs(create_weathered_material("#C49468", "#E0BE94"), (0.42, 0.42), "#C9B99C"),
    )
    add_pier((0, 10.2), (14, 0.4, 2), finishes.create_stucco("#EBD3A6", 0.2), "#B9693F")
    add_fountain((0.2, 7), create_weathered_material("#D8CCB2", stain=0.35))
    add_plants(trees.create_tree(trees.OLIVE), [(-2.1, 8.4)], 1.05)
    add_plants(shrubs.create_shrub(shrubs.CYPRESS), [(1.7, 14), (3.3, 13), (5, 14.5)], 0.95)
    shrubs.add_climber(
        [(1.3 + 0.4 * step, 9.95, 2 - 0.3 * (step % 3)) for step in range(8)], 0.42, shrubs.BOUGAINVILLEA
    )
    lavender = perennials.create_spikes(perennials.LAVENDER)
    add_row(lavender, (-1.35, 3.9), (-1.9, 7.5), 6, 1.05)
    add_row(lavender, (-3, 9.3), (3.5, 9.3), 9, 1.1)
    lemon = replace(trees.SERVICEBERRY, trunk_height=1.6, leaf_length=0.15, leaf_count=7000, leaf_colors=shrubs.GREENS)
    add_potted_plant((2.05, 6.2, 0.03), 0.36, "#BC6A40", trees.create_tree(lemon), 0.33)
    geranium = shrubs.create_shrub(shrubs.GERANIUM)
    add_potted_plant((1.4, 4.8, 0.03), 0.23, "#C4764A", geranium)
    add_potted_plant((1.0, 4.35, 0.03), 0.15, "#B0603C", geranium, 0.65)


def build_tropical_garden() -> None:
    add_camera((0, 0, 1.5), (0, 9, 1.75), 40)
    set_sky(replace(CLEAR, sun_elevation=55, cloud_cover=0.35), -35)
    add_ground(MULCH)
    add_paving(build_outline(-3, 0, 3, 8.4), finishes.create_boards("#96643C", is_vertical=False))
    add_pool((-1.3, 3.2, 1.6, 7.6), "#1C6F7A", create_weathered_material("#DDD2BA"))
    add_plants(exotics.create_palm(3.9), [(-2.2, 10), (2.9, 11), (0.4, 15), (-5, 14), (5.6, 15)])
    banana = exotics.create_banana(3)
    add_plants(banana, [(-2.7, 6.6), (2.9, 7.4), (-0.8, 10.5), (1.4, 10.6), (-3.8, 9.5), (4.2, 10)])
    add_plants(exotics.create_banana(1.4), [(-1.85, 3.9), (2.1, 4.6), (0.3, 9)])
    add_plants(exotics.create_fern(1.25), [(-1.9, 5.4), (2.2, 6), (-1.9, 8), (1.7, 8.4), (-0.6, 8.5)])
    cordyline = exotics.create_rosette(0.85, 0.13, 40, ("#7C1838", "#D8386A"), 35)
    add_plants(cordyline, [(-1.3, 8.6), (2.1, 7.4), (-2, 6.6)], z=0.45)
    hibiscus = replace(shrubs.ROSE, leaf_length=0.09, blossom=Blossom(("#F04A1C", "#FF9A20"), 0.06, 70))
    add_plants(shrubs.create_shrub(hibiscus), [(0.95, 8.7), (-2.7, 8.3)], 1.2)
    add_row(shrubs.create_shrub(shrubs.LAUREL), (-7, 12.5), (7, 12.5), 9, 1.3)


def build_desert_garden() -> None:
    add_camera((0, 0, 1.25), (0, 8, 1.5), 44)
    set_sky(replace(GOLDEN, zenith_color="#3F8AD6", cloud_cover=0.33), -66)
    sand = ("#B89468", "#E6CCA4")
    add_ground(sand, 70)
    add_pebbles((-4, 2, 4, 10), 0.016, 30_000, sand)
    add_pier((-2.6, 10.5), (6.4, 0.4, 2.1), finishes.create_stucco("#C4805C", 0.25), "#C4805C")
    add_pier((3.5, 11.5), (7, 0.4, 1.3), finishes.create_stucco("#E2B48A"), "#E2B48A")
    add_plants(trees.create_tree(PALO_VERDE), [(-3.2, 13), (5, 16), (-5.8, 5.8)])
    add_object(exotics.create_saguaro(3.5), (0.95, 8.2, 0))
    add_plants(shrubs.create_shrub(shrubs.DAISY), [(0.1, 7.4), (-1.7, 7.2), (2.9, 7.9)], 0.9)
    agave = exotics.create_rosette(0.85, 0.19, 38, ("#6C9490", "#9CBCB0"))
    add_plants(agave, [(-0.8, 4.3), (2.3, 7.2), (-2.2, 8.8)])
    add_plants(exotics.create_rosette(0.75, 0.03, 240, ("#6A8450", "#A8B478"), 0), [(-1, 8.3), (-2.6, 7)], z=0.2)
    add_plants(exotics.create_barrel_cactus(), [(0.55, 4.1), (1.15, 4.5), (0.7, 4.9), (-0.3, 6.6), (1.45, 3.8)], 0.9)
    sandstone = create_weathered_material("#B07E58", stain=0.4, grain=0.3)
    add_rock((1.45, 6), (0.6, 0.45, 0.38), sandstone)
    add_rock((-1.9, 6), (0.5, 0.4, 0.3), sandstone)
    add_plants(perennials.create_grass(perennials.DRY_GRASS), [(0.1, 8.8), (2.2, 9.4), (3.2, 9), (2.1, 5.2)])
