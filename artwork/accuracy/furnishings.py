"""Furniture along the back wall, with the frames, leaves and pale fabrics that make wall selection difficult."""

from artwork.furniture.beds import add_bed, add_padded_headboard
from artwork.furniture.books import add_book_stack
from artwork.furniture.chairs import add_spindle_chair
from artwork.furniture.finishes import create_black_steel, create_brass, create_oak, create_walnut
from artwork.furniture.houseplants import add_bouquet, add_fig_tree, add_olive_tree, add_palm
from artwork.furniture.lamps import add_dome_pendant, add_floor_lamp, add_table_lamp
from artwork.furniture.rugs import add_rug
from artwork.furniture.sofas import add_lounge_chair, add_sofa
from artwork.furniture.storage import add_bookcase, add_cabinet, add_shelves
from artwork.furniture.tables import add_round_table, add_table
from artwork.furniture.tableware import add_vase
from artwork.furniture.wall_decor import add_framed_print, add_round_mirror
from artwork.geometry.poses import Pose
from artwork.materials.surfaces import create_paint
from artwork.materials.textiles import create_fabric, create_leather
from artwork.patterns.prints import draw_botanical, draw_landscape, draw_shapes

LANDSCAPE_COLORS = ["#CBD3D2", "#8FA5A8", "#4F6C78", "#2F4450"]


def add_living_room(fabric_color: str, lamp_watts: float) -> None:
    oak = create_oak()
    add_rug(Pose(0, -1.8), (3, 2), fabric_color)
    pillows = {-0.7: create_fabric("#B5602F"), 0.7: create_fabric("#DDD6C8")}
    add_sofa(Pose(0, -0.56), 2.1, create_fabric(fabric_color), create_walnut("z"), pillows=pillows)
    add_round_table(Pose(0, -1.8), 0.45, 0.4, create_walnut())
    add_bouquet(Pose(0.1, -1.75, 0.4), "moon", 0.18, "#D8D0C2")
    add_olive_tree(Pose(-1.65, -0.55), "#C4A988")
    add_floor_lamp(Pose(1.5, -0.4), create_brass(), lamp_watts)
    add_framed_print(Pose(-0.35, 0, 1.65), (0.55, 0.72), draw_landscape(LANDSCAPE_COLORS), oak)
    add_framed_print(Pose(0.35, 0, 1.65), (0.55, 0.72), draw_botanical("#4C5C45"), oak)


def add_bedroom(fabric_color: str, lamp_watts: float) -> None:
    walnut = create_walnut()
    add_padded_headboard(Pose(0), create_fabric("#85796B"))
    add_bed(Pose(0, -0.1), walnut, create_fabric(fabric_color, 260), create_fabric("#9A4B2F"))
    for x in (-1.25, 1.25):
        add_cabinet(Pose(x, -0.04), (0.5, 0.38, 0.54), walnut, (1, 2), leg_height=0.2)
        add_table_lamp(Pose(x, -0.24, 0.54), "#C9BFAE", watts=lamp_watts)
    add_fig_tree(Pose(1.9, -0.6), "#B9AE9C")
    add_framed_print(Pose(0, 0, 1.85), (1, 0.62), draw_shapes("#C79A62", "#A8593A", "#3C3A36"), create_black_steel())


def add_dining_room(fabric_color: str, lamp_watts: float) -> None:
    add_cabinet(Pose(-0.3, -0.03), (1.7, 0.42, 0.8), create_walnut("z"), (4, 1), leg_height=0.18)
    add_table_lamp(Pose(-0.9, -0.24, 0.8), "#3C3A36", watts=lamp_watts)
    add_vase(Pose(0.3, -0.24, 0.8), "moon", 0.26, "#B5714F")
    add_round_mirror(Pose(-0.2, 0, 1.6), 0.36, create_brass())
    add_rug(Pose(0.2, -1.9), (2.6, 1.9), fabric_color)
    add_table(Pose(0.2, -1.9), (1.6, 0.9, 0.75), create_oak())
    for pose in (Pose(-0.2, -1.35), Pose(0.6, -1.35), Pose(1.2, -1.9, yaw=-85)):
        add_spindle_chair(pose, create_paint("#262524", 0.4))
    add_dome_pendant(Pose(0.2, -1.9, 1.9), 0.22, create_paint("#33473F", 0.3))
    add_palm(Pose(1.6, -0.6), "#A85F3C")


def add_study(fabric_color: str, lamp_watts: float) -> None:
    oak = create_oak()
    add_table(Pose(0.4, -0.38), (1.5, 0.68, 0.74), oak, create_black_steel(), 0.03)
    add_spindle_chair(Pose(0.4, -0.95, yaw=170), create_walnut())
    add_table_lamp(Pose(0.95, -0.25, 0.74), "#7C8570", watts=lamp_watts)
    add_book_stack(Pose(-0.05, -0.3, 0.74, 10), 3)
    add_shelves(Pose(0.4), 1.1, [1.45, 1.85], oak)
    add_bookcase(Pose(-1.3, -0.02), 0.85, 1.9, create_walnut("z"))
    add_lounge_chair(Pose(1.5, -1.7, yaw=-50), create_leather("#8A5430"), create_walnut("z"))
    add_rug(Pose(0.2, -1.9), (2.4, 1.7), fabric_color)
