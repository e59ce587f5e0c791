"""Rooms with one prominent piece of furniture for the Replace tool, and the first one with it replaced."""

from artwork.furniture.books import add_book_stack
from artwork.furniture.finishes import create_black_steel, create_brass, create_oak, create_walnut
from artwork.furniture.houseplants import add_bouquet, add_olive_tree, add_palm
from artwork.furniture.lamps import add_floor_lamp, add_paper_lantern
from artwork.furniture.rugs import add_rug
from artwork.furniture.sofas import add_curved_seat, add_sofa
from artwork.furniture.storage import add_bookcase, add_cabinet
from artwork.furniture.tables import add_pedestal_table, add_round_table
from artwork.furniture.tableware import add_bowl, add_vase
from artwork.furniture.wall_decor import add_framed_print, add_round_mirror
from artwork.geometry.poses import Pose
from artwork.geometry.transforms import use_frame
from artwork.geometry.upholstery import add_pillow
from artwork.materials.surfaces import create_mineral_material, create_paint, create_wood
from artwork.materials.textiles import create_fabric, create_velvet
from artwork.patterns.prints import draw_ink_circle, draw_landscape
from artwork.patterns.textiles import draw_medallion, draw_stripes
from artwork.rendering.camera import add_camera
from artwork.rendering.grading import Grade
from artwork.rendering.lights import add_sun
from artwork.rendering.picture import Picture
from artwork.rooms.cladding import add_slats
from artwork.rooms.daylight import add_daylight
from artwork.rooms.finishes import create_wall_paint
from artwork.rooms.fixtures import add_curtains, add_outlet
from artwork.rooms.floors import add_plank_floor, add_tile_floor
from artwork.rooms.moldings import add_baseboard, add_dado, add_wall_panels
from artwork.rooms.plan import Opening, Room
from artwork.rooms.shell import add_shell

LOUNGE_GRADE = Grade(key=0.42)


def _add_lounge() -> None:
    """Add everything but the sofa, which callers add last so that the random details match in both pictures."""
    window = Opening(
        "left", -1.75, width=2.1, bottom=0.05, top=2.5, pane_counts=(3, 1), frame_color="#2A2928", has_casing=False
    )
    room = Room(5.4, 5.4, 2.75, (window,))
    oak = create_oak("z")
    black = create_black_steel()
    add_shell(room, create_mineral_material("#DED0BC", 0.16, 1.8, relief=0))
    add_plank_floor(room, "#C9B08C", 0.2)
    add_baseboard(room, "#DED0BC", 0.07)
    add_slats((1.3, 2.7), room.height, oak)
    add_rug(Pose(0, -1.45), (3.3, 2.0), draw_stripes(["#E3DACA"] * 9 + ["#B9AB93"], 129))
    add_framed_print(Pose(-0.52, 0, 1.62), (0.78, 1.0), draw_ink_circle(), oak)
    add_framed_print(
        Pose(0.37, 0, 1.62), (0.78, 1.0), draw_landscape(["#E6DAC5", "#D3B793", "#B9794E", "#7C8064", "#3D463C"]), oak
    )
    add_palm(Pose(-1.8, -0.55), "#A9765A")
    add_pedestal_table(Pose(1.5, -0.7), 0.23, 0.48, black)
    add_bouquet(Pose(1.52, -0.68, 0.48), "bottle", 0.24, "#E9E2D5")
    add_paper_lantern(Pose(1.4, -0.6, 1.85), 0.27)
    add_daylight(room)
    add_sun(-62, 24, 11)
    add_camera((0.1, -4.5, 1.1), (-0.1, 0, 0.98), 37)


def build_lounge_with_worn_sofa() -> None:
    _add_lounge()
    add_sofa(Pose(-0.08, -0.68), 2.15, create_fabric("#77736C", 120), arms="rolled", seat_count=3)


def build_lounge_with_new_sofa() -> None:
    _add_lounge()
    with use_frame((-0.08, -0.68, 0.01)):
        add_curved_seat(Pose(), 2.35, create_velvet("#8E4525"), create_brass(), channel_count=19, crest_height=0.22)
        add_pillow((-0.68, 0.02, 0.45), create_fabric("#EAE2D2", 85), (0.46, 0.44), yaw=22)
        add_pillow((0.7, 0.02, 0.45), create_velvet("#46543F"), (0.46, 0.44), yaw=-22)


def build_reading_corner() -> None:
    window = Opening("right", -1.15, width=1.2, bottom=0.65, top=2.35)
    room = Room(4.2, 5, 2.7, (window, Opening("right", -3.4)))
    blue = create_paint("#465968", 0.45)
    add_shell(room, create_wall_paint("#DDD6C8"), create_wall_paint("#465968"))
    add_plank_floor(room, "#7D5A3C", 0.11)
    add_baseboard(room)
    add_curtains(room, window, panel_width=0.4)
    for x in (-1.5, -0.55, 0.4):
        add_bookcase(Pose(x), 0.95, 2.5, blue)
    add_rug(
        Pose(0.45, -1.55, yaw=8),
        (2.3, 1.6),
        draw_medallion("#8C4034", "#323D4C", "#CDB896", "#A9764A"),
        has_fringe=True,
    )
    add_sofa(Pose(0.5, -1.3, 0.01, yaw=-22), 0.95, create_velvet("#A67A32"), create_walnut("z"), seat_count=1)
    add_round_table(Pose(-0.45, -1.2), 0.24, 0.52, create_walnut())
    add_book_stack(Pose(-0.45, -1.2, 0.52, 20, 0.85), 3)
    add_floor_lamp(Pose(1.35, -0.5), create_brass())
    add_daylight(room)
    add_sun(88, 32, 10)
    add_camera((-0.55, -4.2, 1.15), (0.6, 0, 0.85), 33)


def build_hallway() -> None:
    door = Opening("back", 1.5, 0.9, 0, 2.15, "door", frame_color="#4F6657")
    window = Opening("left", -1.2, 1.0, 0.9, 2.4, is_arched=True, pane_counts=(2, 2), has_casing=False)
    room = Room(4.4, 5, 2.8, (door, window, Opening("left", -3.5)))
    sage = create_paint("#A9B29C")
    add_shell(room, create_wall_paint("#EAE4D8"))
    add_tile_floor(
        room, [create_mineral_material(color, 0.3, 6, 0.3, 0, 0.06) for color in ("#E0DBD0", "#4A4A48")], 0.36, 0.003
    )
    add_dado(room, 0.85, sage)
    add_baseboard(room, "#A9B29C", 0.16)
    add_wall_panels([(x, x + 0.62) for x in (-2.1, -1.35, -0.6, 0.15)], [(0.26, 0.7)], sage)
    add_cabinet(Pose(-0.35, -0.05), (1.35, 0.48, 0.98), create_wood("#7A4527", roughness=0.3), (2, 3), "paneled", 0.12)
    add_round_mirror(Pose(-0.35, 0, 1.72), 0.4, create_brass())
    add_bouquet(Pose(-0.82, -0.28, 0.98), "urn", 0.22, "#DDE0DC")
    add_bowl(Pose(0.05, -0.3, 0.98), 0.12, create_brass())
    add_olive_tree(Pose(-1.65, -0.5, scale=0.85), "#B5714F")
    add_vase(Pose(0.68, -0.28), "urn", 0.5, "#A8957A")
    add_outlet(Pose(0.78, 0, 1.15))
    add_daylight(room, 30)
    add_sun(-60, 27, 10)
    add_camera((1.15, -4.1, 1.25), (-0.2, 0, 1.05), 30)


PICTURES = [
    Picture("examples/replace-1", build_lounge_with_worn_sofa, LOUNGE_GRADE, sample_count=12),
    Picture("examples/replace-2", build_reading_corner, Grade(key=0.13), sample_count=10),
    Picture("examples/replace-3", build_hallway, Grade(key=0.38), sample_count=10),
    Picture("showcase/replace", build_lounge_with_new_sofa, LOUNGE_GRADE, sample_count=20),
]
