"""Rooms with large unobstructed walls for the Paint tool."""

from artwork.furniture.beds import add_bed, add_padded_headboard
from artwork.furniture.books import add_book_stack
from artwork.furniture.chairs import add_spindle_chair
from artwork.furniture.finishes import create_brass, create_oak, create_walnut
from artwork.furniture.houseplants import add_bouquet, add_fig_tree, add_snake_plant
from artwork.furniture.lamps import add_dome_pendant, add_paper_lantern, add_table_lamp
from artwork.furniture.rugs import add_rug
from artwork.furniture.sofas import add_pouf, add_sofa
from artwork.furniture.storage import add_cabinet
from artwork.furniture.tables import add_pedestal_table, add_round_table, add_table
from artwork.furniture.tableware import add_bowl, add_candles, add_vase
from artwork.furniture.wall_decor import add_framed_print
from artwork.geometry.poses import Pose
from artwork.materials.surfaces import create_paint
from artwork.materials.textiles import create_fabric, create_leather, create_velvet
from artwork.patterns.prints import draw_botanical, draw_landscape, draw_shapes
from artwork.patterns.textiles import draw_checks, draw_jute, draw_kilim, draw_lattice
from artwork.rendering.camera import add_camera
from artwork.rendering.grading import Grade
from artwork.rendering.lights import add_sun
from artwork.rendering.picture import Picture
from artwork.rooms.daylight import add_daylight
from artwork.rooms.finishes import create_wall_paint
from artwork.rooms.fixtures import add_curtains, add_outlet, add_radiator
from artwork.rooms.floors import add_herringbone_floor, add_plank_floor
from artwork.rooms.moldings import add_baseboard, add_cornice
from artwork.rooms.plan import Opening, Room
from artwork.rooms.shell import add_shell


def build_living_room() -> None:
    window = Opening("right", -1.55, width=1.7, bottom=0.15, top=2.5, pane_counts=(2, 4))
    room = Room(5.4, 5.6, 2.8, (window, Opening("right", -4)))
    oak = create_oak()
    add_shell(room, create_wall_paint("#E0DBD1"))
    add_plank_floor(room, "#BE9C72")
    add_baseboard(room)
    add_cornice(room)
    add_curtains(room, window)
    add_rug(Pose(0.3, -1.7), (3.1, 2.1), draw_lattice("#E6DFD0", "#6B6256"), has_fringe=True)
    pillows = {
        -0.72: create_fabric("#EAE3D4", 80),
        -0.45: create_fabric("#55664E"),
        0.72: create_fabric(draw_checks("#E8E0CF", "#3F3C37", 9)),
    }
    add_sofa(
        Pose(0.25, -0.56),
        2.25,
        create_leather("#955D33"),
        create_walnut("z"),
        pillows=pillows,
        throw=(0.2, create_fabric("#E2DACB", 80)),
    )
    add_round_table(Pose(0.2, -1.75), 0.46, 0.4, oak)
    add_book_stack(Pose(0.05, -1.8, 0.4, -12), 2)
    add_vase(Pose(0.4, -1.68, 0.4), "gourd", 0.2, "#EAE4D8")
    add_candles(Pose(0.36, -1.93, 0.4, scale=0.7), create_brass())
    add_pedestal_table(Pose(-1.25, -0.45), 0.25, 0.52, create_walnut("z"))
    add_table_lamp(Pose(-1.25, -0.45, 0.52), "#3C3A36", watts=0)
    add_fig_tree(Pose(1.9, -0.55, scale=1.12), "#DCD3C3")
    add_pouf(Pose(1.4, -1.9), create_fabric("#C2A87F", 70))
    add_framed_print(Pose(-0.25, 0, 1.62), (0.55, 0.72), draw_botanical("#4C5C45"), oak)
    add_framed_print(Pose(0.38, 0, 1.52), (0.46, 0.52), draw_shapes("#C79A62", "#A8593A", "#3C3A36"), oak, margin=0.05)
    add_daylight(room)
    add_sun(58, 21, 10)
    add_camera((-0.55, -4.9, 1.2), (0.55, 0, 1.08), 34)


def build_bedroom() -> None:
    window = Opening("left", -1.35, width=1.2, bottom=0.8, top=2.3, pane_counts=(2, 2))
    room = Room(4.6, 5.2, 2.65, (window, Opening("left", -3.7)))
    walnut = create_walnut()
    add_shell(room, create_wall_paint("#C5CFD2"))
    add_plank_floor(room, "#8F6A48", 0.12)
    add_baseboard(room)
    add_rug(Pose(0.1, -1.9), (2.9, 2.0), draw_jute("#CDBB9A"))
    add_padded_headboard(Pose(0.1), create_fabric("#B8A68C"))
    add_bed(
        Pose(0.1, -0.1), walnut, create_fabric("#E9E4DA", 260), create_velvet("#A5603C"), create_fabric("#94795A", 90)
    )
    for x in (-1.15, 1.35):
        add_cabinet(Pose(x, -0.04), (0.5, 0.38, 0.54), walnut, (1, 2), leg_height=0.2)
    add_table_lamp(Pose(1.35, -0.24, 0.54), "#E6DFD2", watts=0)
    add_bouquet(Pose(-1.24, -0.24, 0.54), "bottle", 0.24, "#B5714F")
    add_book_stack(Pose(-1.04, -0.28, 0.54, 80, 0.7), 2)
    add_snake_plant(Pose(-1.95, -0.4, scale=1.15), "#E2DCD0")
    add_paper_lantern(Pose(0.1, -1.5, 2.28), 0.26, emission_strength=0.15)
    with room.use_wall("left"):
        add_radiator(Pose(-1.35), 0.9)
    add_daylight(room, fill_watts=6)
    add_sun(-68, 20, 10)
    add_camera((1.65, -4.7, 1.25), (-0.3, 0, 1.02), 31)


def build_dining_room() -> None:
    door = Opening("back", -1.35, width=0.85, bottom=0, top=2.1, kind="door")
    room = Room(5, 5.6, 2.9, (door, Opening("left", -2.4, width=2), Opening("left", -4.5)))
    oak = create_oak()
    add_shell(room, create_wall_paint("#E2D2B6"))
    add_herringbone_floor(room, "#A57C52")
    add_baseboard(room, height=0.16)
    add_cornice(room)
    add_outlet(Pose(-0.62, 0, 0.32))
    add_rug(Pose(0.45, -1.5), (2.7, 2.0), draw_kilim(["#CFC2AA", "#B9A88E", "#CFC2AA", "#8F8B80"], 2), has_fringe=True)
    add_fig_tree(Pose(2.05, -0.4), "#D9CDB8")
    add_table(Pose(0.55, -1.45), (1.7, 0.9, 0.75), oak)
    black = create_paint("#262524", 0.4)
    for pose in (Pose(0.15, -0.9), Pose(0.95, -0.9), Pose(-0.45, -1.5, yaw=80), Pose(0.95, -2.05, yaw=172)):
        add_spindle_chair(pose, black)
    add_bouquet(Pose(0.7, -1.4, 0.75), "urn", 0.24, "#EAE4D8")
    add_bowl(Pose(0.25, -1.5, 0.75), 0.16, create_walnut())
    add_dome_pendant(Pose(0.55, -1.45, 1.85), 0.24, create_paint("#33473F", 0.3))
    with room.use_wall("right"):
        add_cabinet(Pose(1.6, -0.03), (1.4, 0.42, 0.78), create_walnut("z"), (4, 1), "reeded", 0.18)
        add_framed_print(
            Pose(1.5, 0, 1.6), (0.85, 0.7), draw_landscape(["#DDD9CC", "#A9B5B0", "#6C8280", "#3B4B48"]), oak
        )
        add_vase(Pose(1.15, -0.24, 0.78), "moon", 0.26, "#B5714F")
        add_candles(Pose(1.9, -0.24, 0.78), create_brass())
    add_daylight(room, 18, 4)
    add_sun(-55, 17, 8)
    add_camera((-0.9, -5.1, 1.25), (0.6, 0, 1.2), 30)


PICTURES = [
    Picture("examples/paint-1", build_living_room, Grade(key=0.5), sample_count=20, has_selections=True),
    Picture("examples/paint-2", build_bedroom, Grade(key=0.42), sample_count=10, has_selections=True),
    Picture("examples/paint-3", build_dining_room, Grade(key=0.48), sample_count=10, has_selections=True),
]
