"""Empty rooms for the Furnish tool, and the first one furnished."""

from artwork.furniture.books import add_book_stack
from artwork.furniture.chairs import add_bentwood_chair
from artwork.furniture.finishes import create_brass, create_cane, create_oak, create_walnut
from artwork.furniture.houseplants import add_bouquet, add_fig_tree, add_palm
from artwork.furniture.lamps import add_table_lamp, add_woven_pendant
from artwork.furniture.rugs import add_rug
from artwork.furniture.storage import add_cabinet
from artwork.furniture.tables import add_pedestal_table
from artwork.furniture.tableware import add_bowl, add_candles, add_vase
from artwork.furniture.wall_decor import add_framed_print
from artwork.geometry.curves import add_tube, smooth_path
from artwork.geometry.poses import Pose
from artwork.geometry.solids import add_boxes, add_sphere
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import (
    create_marble,
    create_metal,
    create_mineral_material,
    create_paint,
    create_translucent_material,
)
from artwork.materials.textiles import create_fabric
from artwork.patterns.prints import draw_color_field
from artwork.patterns.textiles import draw_medallion
from artwork.rendering.camera import add_camera
from artwork.rendering.grading import Grade
from artwork.rendering.lights import add_sun
from artwork.rendering.picture import Picture
from artwork.rooms.cladding import add_cladding
from artwork.rooms.daylight import add_daylight
from artwork.rooms.finishes import create_brick, create_wall_paint
from artwork.rooms.fixtures import add_curtain_panel, add_fireplace, add_outlet, add_radiator
from artwork.rooms.floors import add_herringbone_floor, add_plain_floor, add_plank_floor
from artwork.rooms.moldings import add_baseboard, add_beams, add_cornice
from artwork.rooms.plan import TRIM_COLOR, Opening, Room
from artwork.rooms.shell import add_shell

ARCHED_WINDOWS = tuple(Opening("back", x, width=1.15, bottom=0.55, top=2.8, is_arched=True) for x in (-0.75, 1.15))
APARTMENT = Room(5.2, 6, 3.15, (*ARCHED_WINDOWS, Opening("right", -3.6, width=1.8)))


def build_empty_apartment() -> None:
    room = APARTMENT
    add_shell(room, create_wall_paint("#E8E0D2"))
    add_herringbone_floor(room, "#B08350")
    add_baseboard(room, height=0.17)
    add_cornice(room)
    for window in ARCHED_WINDOWS:
        add_radiator(Pose(window.position), 0.85, height=0.33)
    add_outlet(Pose(-2.0, 0, 0.32))
    add_daylight(room, fill_watts=22)
    add_sun(158, 33, 20)
    add_camera((1.25, -5.2, 1.3), (-0.55, 0, 1.15), 30)


def build_furnished_apartment() -> None:
    build_empty_apartment()
    walnut = create_walnut("z")
    brass = create_brass()
    oak = create_oak("z")
    for x, width in ((-1.62, 0.5), (0.2, 0.6), (2.02, 0.5)):
        add_curtain_panel(Pose(x), width, 2.95, create_translucent_material("#E9DECB", 0.3, 0.95, tint=0))
    add_tube([(-1.95, -0.13, 2.97), (2.35, -0.13, 2.97)], 0.011, brass)
    add_rug(Pose(0.05, -1.85), (2.9, 2.3), draw_medallion("#B07A60", "#7C7C74", "#D2BFA0", "#BE9B70"), has_fringe=True)
    with use_frame((0.05, -1.8, 0.015)):
        add_pedestal_table(Pose(), 0.68, 0.75, create_marble("#ECE6DA", "#A89880", 3), walnut)
        for yaw in (5, 78, 148, 228, 292):
            with use_frame(yaw=yaw):
                add_bentwood_chair(Pose(0, 0.76), walnut, create_fabric("#E2D7C0", 100))
        add_bouquet(Pose(0.05, 0.1, 0.75), "moon", 0.26, "#B0633F")
        add_bowl(Pose(-0.28, -0.2, 0.75), 0.16, walnut)
        for x, y, z in ((-0.32, -0.2, 0.81), (-0.24, -0.24, 0.81), (-0.25, -0.15, 0.82)):
            add_sphere((x, y, z), 0.04, create_paint("#E0922F", 0.4))
        add_candles(Pose(0.32, -0.15, 0.75), brass)
        add_woven_pendant(Pose(z=2.2), 0.42, create_cane())
    with APARTMENT.use_wall("left"):
        add_cabinet(Pose(-1.55, -0.03), (1.7, 0.42, 0.8), oak, (4, 1), "reeded", 0.16)
        add_framed_print(
            Pose(-1.45, 0, 1.75),
            (1.05, 1.25),
            draw_color_field("#E4D8C2", ["#B5603C", "#3F5348", "#D2A354"]),
            walnut,
            margin=0,
        )
        add_table_lamp(Pose(-1.0, -0.25, 0.8), "#3F5348", watts=4)
        add_book_stack(Pose(-1.55, -0.25, 0.8), 3)
        add_vase(Pose(-2.0, -0.25, 0.8), "gourd", 0.3, "#33322F")
    add_fig_tree(Pose(-2.0, -0.5, scale=1.25), "#B98763")
    add_palm(Pose(1.85, -0.75, scale=1.1), "#D9CDB8")


def build_empty_loft() -> None:
    windows = tuple(
        Opening("right", y, 1.7, 0.65, 2.85, pane_counts=(4, 4), frame_color="#262626", has_casing=False)
        for y in (-1.3, -3.5, -5.7)
    )
    room = Room(5.6, 7, 3.25, windows)
    add_shell(room, create_wall_paint("#E4E1DA"), create_mineral_material("#ADA496"))
    add_cladding(room, "back", (0.225, 0.075), create_brick())
    add_plain_floor(room, create_mineral_material("#85817A", 1, 2.2, 0.42, relief=0))
    add_tube([(-2.8, -0.3, 3.04), (2.8, -0.3, 3.04)], 0.13, create_metal("#B5B5B2", 0.35), side_count=24)
    steel = create_metal("#9C9C9A", 0.4)
    add_tube(
        smooth_path(
            [(-1.3, -0.03, 0.4), (-1.3, -0.03, 2.6), (-1.3, -0.03, 2.8), (-1.5, -0.03, 2.8), (-2.8, -0.03, 2.8)]
        ),
        0.011,
        steel,
    )
    add_outlet(Pose(-1.3, -0.03, 0.38))
    with room.use_wall("right"):
        for window in windows:
            add_radiator(Pose(window.center), 1.2, "#3A3A3A", 0.4)
    add_daylight(room)
    add_sun(62, 30, 14)
    add_camera((-1.5, -5.9, 1.4), (1.0, 0, 1.3), 27)


def build_empty_cottage() -> None:
    window = Opening("left", -1.5, width=1.6, bottom=0.05, top=2.15, pane_counts=(4, 4))
    niches = (Opening("back", x, 0.85, 0.7, 2.05, "niche") for x in (-1.45, 1.45))
    door = Opening("right", -1.2, 0.82, 0, 2.03, "door")
    room = Room(4.6, 5.6, 2.55, (window, door, *niches))
    white = create_paint(TRIM_COLOR, 0.35)
    add_shell(room, create_wall_paint("#D3D6C6"))
    add_plank_floor(room, "#C2A37A", 0.21, 0.45)
    add_baseboard(room)
    add_beams(room, "#9A7B57", 0.75)
    add_fireplace(Pose(), white, white)
    add_boxes([((x, 0.1, z), (0.85, 0.23, 0.03)) for x in (-1.45, 1.45) for z in (0.71, 1.16, 1.6)], white, bevel=0.003)
    add_outlet(Pose(-1.9, 0, 0.3))
    add_daylight(room, 28, 16)
    add_sun(-78, 22, 14, "#FFE0B8")
    add_camera((0.15, -5.1, 1.25), (-0.05, 0, 1.1), 27)


PICTURES = [
    Picture("examples/furnish-1", build_empty_apartment, Grade(key=0.56, white_balance=0.5), sample_count=10),
    Picture("examples/furnish-2", build_empty_loft, Grade(key=0.25), sample_count=10),
    Picture("examples/furnish-3", build_empty_cottage, Grade(key=0.44, white_balance=0.45), sample_count=10),
    Picture("showcase/furnish", build_furnished_apartment, Grade(key=0.38), sample_count=24),
]
