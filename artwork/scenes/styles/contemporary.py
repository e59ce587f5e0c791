"""Thumbnails of the contemporary interior styles."""

from artwork.furniture.books import add_book_stack
from artwork.furniture.finishes import create_black_steel, create_cane, create_oak, create_walnut
from artwork.furniture.houseplants import add_bouquet, add_fig_tree, add_palm
from artwork.furniture.lamps import add_arc_lamp, add_dome_pendant, add_paper_lantern, add_woven_pendant
from artwork.furniture.rugs import add_rug
from artwork.furniture.sofas import add_curved_seat, add_pouf, add_sofa
from artwork.furniture.tables import add_round_table, add_slab_table, add_table
from artwork.furniture.tableware import add_bowl, add_candles, add_vase
from artwork.furniture.wall_decor import add_clock, add_framed_print
from artwork.geometry.curves import add_tube
from artwork.geometry.poses import Pose
from artwork.geometry.solids import add_box, add_cylinder
from artwork.geometry.upholstery import add_cushion, add_pillow
from artwork.materials.surfaces import create_metal, create_mineral_material, create_paint, create_wood
from artwork.materials.textiles import create_fabric, create_leather, create_velvet
from artwork.patterns.prints import draw_botanical, draw_color_field, draw_ink_circle, draw_landscape, draw_shapes
from artwork.patterns.textiles import draw_checks, draw_jute, draw_lattice, draw_stripes
from artwork.rendering.grading import Grade
from artwork.rendering.picture import Picture
from artwork.rooms.cladding import add_cladding, add_courses, add_slats
from artwork.rooms.finishes import create_brick, create_wall_paint
from artwork.rooms.floors import add_plain_floor, add_plank_floor, add_tile_floor
from artwork.rooms.moldings import add_baseboard
from artwork.rooms.plan import Opening
from artwork.scenes.styles.studio import add_studio


def build_scandinavian_interior() -> None:
    room = add_studio(create_wall_paint("#ECEBE7"), camera_x=0.5)
    birch = create_wood("#D6BC94")
    add_plank_floor(room, "#D9C6A6")
    add_baseboard(room)
    add_rug(Pose(0, -1.2), (2.6, 1.4), draw_lattice("#ECE8DF", "#3B3937"))
    pillows = {
        -0.52: create_fabric("#7F97A3"),
        -0.28: create_fabric("#EEEAE1"),
        0.55: create_fabric(draw_checks("#EEEAE1", "#333333")),
    }
    add_sofa(
        Pose(-0.25, -0.55),
        1.85,
        create_fabric("#B4B5B3"),
        birch,
        pillows=pillows,
        throw=(0.15, create_fabric("#F0ECE3", 70)),
    )
    add_round_table(Pose(0.1, -1.4), 0.36, 0.4, create_paint("#F0EEE9"), birch)
    add_candles(Pose(0.1, -1.4, 0.4, scale=0.8), create_black_steel())
    add_framed_print(Pose(-0.7, 0, 1.6), (0.58, 0.78), draw_botanical("#41564A", "#EEEBE4"), birch)
    add_framed_print(
        Pose(-0.05, 0, 1.5), (0.48, 0.58), draw_shapes("#93A7B0", "#D8B98E", "#333333", "#EEEBE4"), create_black_steel()
    )
    add_dome_pendant(Pose(0.5, -0.8, 1.85), 0.2, create_black_steel())
    add_fig_tree(Pose(1.05, -0.45, scale=0.9), "#E9E6DF")


def build_industrial_interior() -> None:
    window = Opening("back", 0.85, 1.3, 0.95, 2.55, pane_counts=(4, 4), frame_color="#1E1E1E", has_casing=False)
    room = add_studio(create_mineral_material("#8F877B"), window, camera_x=-0.5)
    steel = create_black_steel()
    add_cladding(room, "back", (0.225, 0.075), create_brick())
    add_plain_floor(room, create_mineral_material("#85827D", 0.6, 2, 0.35, relief=0))
    add_sofa(Pose(0, -0.6), 2.1, create_leather("#4F3020"), steel, pillows={-0.62: create_fabric("#8A8782")})
    add_table(Pose(-0.1, -1.45), (1.1, 0.5, 0.38), create_wood("#8C6A48", roughness=0.6), steel, 0.03)
    add_book_stack(Pose(0.1, -1.45, 0.38), 2)
    add_clock(Pose(-0.8, -0.02, 1.55), 0.35, steel)
    for x, z in ((-0.3, 1.92), (0.15, 1.7)):
        add_dome_pendant(Pose(x, -0.9, z), 0.17, steel)
    add_tube([(-1.33, -0.06, 0), (-1.33, -0.06, 2.7)], 0.035, steel)


def build_japandi_interior() -> None:
    room = add_studio(create_mineral_material("#D3C4AC", 0.22, 2, relief=0))
    oak = create_oak("z")
    add_plank_floor(room, "#BFA37E")
    add_slats((0.45, 2.2), 2.7, oak, 0.085, 0.04)
    add_rug(Pose(0, -1.3), (2.6, 1.3), draw_jute("#D0C09E"))
    add_box((-0.15, -0.55, 0.13), (2.3, 0.9, 0.07), create_walnut())
    add_box((-0.15, -0.5, 0.05), (2, 0.7, 0.1), create_walnut())
    linen = create_fabric("#E3DAC8")
    for x in (-0.7, 0.12):
        add_cushion((x, -0.56, 0.26), (0.81, 0.8, 0.17), linen, radius=0.06)
        add_pillow((x, -0.27, 0.33), linen, (0.8, 0.44))
    add_pillow((-0.7, -0.45, 0.35), create_fabric("#4A4944"), (0.42, 0.34))
    add_bouquet(Pose(0.78, -0.6, 0.165), "moon", 0.36, "#2C2A27", "#7B8547")
    add_slab_table(Pose(-0.1, -1.42), (0.95, 0.45, 0.22), create_wood("#3A3029"))
    add_bowl(Pose(-0.2, -1.42, 0.22), 0.1, create_mineral_material("#D9D0BF"))
    add_framed_print(Pose(-0.7, 0, 1.4), (0.72, 0.85), draw_ink_circle(), oak, margin=0.02)
    add_paper_lantern(Pose(0.3, -0.8, 1.7), 0.36, 0.75, 0.7)


def build_modern_interior() -> None:
    room = add_studio(create_wall_paint("#2E3033"), sun_strength=5, camera_x=0.9)
    black = create_black_steel()
    add_tile_floor(room, [create_mineral_material("#C4C2BE", 0.15, 2, 0.2, relief=0)], 1.1)
    add_courses(
        (-2.2, 2.2), (0, 2.7), (1.1, 2.8), create_mineral_material("#45474A", 0.6, 2.5, 0.5, relief=0), stagger=0
    )
    add_slats((0.7, 2.2), 2.7, create_walnut("z"))
    add_rug(Pose(0, -1.3), (2.8, 1.4), "#8E8F90")
    pillows = {-0.6: create_velvet("#1F4573"), 0.6: create_fabric("#2A2A2C")}
    add_sofa(Pose(-0.15, -0.6), 2.3, create_fabric("#E4E2DD"), arms="block", pillows=pillows)
    add_slab_table(Pose(0.25, -1.5), (1.05, 0.5, 0.3), create_paint("#18181A", 0.15))
    add_vase(Pose(0.45, -1.5, 0.3), "gourd", 0.24, "#EEECE8", 0.2)
    add_framed_print(
        Pose(-0.5, -0.01, 1.5),
        (1.35, 0.9),
        draw_color_field("#ECEAE5", ["#1F4573", "#222224", "#D9A33A", "#B9BCC0"]),
        black,
        margin=0,
    )
    add_arc_lamp(Pose(1.3, -0.6, yaw=35, scale=0.95), create_metal("#D8D8D8", 0.15))


def build_minimalist_interior() -> None:
    room = add_studio(create_wall_paint("#E9E6E0"), sun_strength=11)
    add_plain_floor(room, create_mineral_material("#D2CEC6", 0.12, 2, 0.45, relief=0))
    add_curved_seat(Pose(-0.35, -0.85, yaw=22, scale=1.12), 0.95, create_fabric("#EAE6DD", 80), create_black_steel())
    add_cylinder((0.62, -0.75, 0), 0.19, 0.48, create_black_steel())
    add_bouquet(Pose(0.62, -0.75, 0.48), "bottle", 0.24, "#EDEAE4", "#59683F")
    add_dome_pendant(Pose(0.62, -0.75, 1.65), 0.1, create_black_steel())


def build_coastal_interior() -> None:
    room = add_studio(create_wall_paint("#8FA9B4"), camera_x=-0.4)
    white = create_paint("#F1EFEA")
    add_slats((-2.2, 2.2), 2.7, create_paint("#C6DAE0"), 0.16, 0.01)
    add_plank_floor(room, "#D6CBB8")
    add_rug(Pose(0, -1.3), (2.8, 1.4), draw_stripes(["#ECE8DE", "#5D83A3"], 21))
    stripes = create_fabric(draw_stripes(["#F0EDE5", "#28466B"], 11))
    navy = create_fabric("#28466B")
    add_sofa(
        Pose(0.15, -0.58),
        2.0,
        create_fabric("#F0EDE6"),
        arms="rolled",
        pillows={-0.52: stripes, -0.25: create_fabric("#8FAFB5"), 0.55: stripes, 0.3: navy},
    )
    add_pouf(Pose(0.1, -1.45), create_fabric("#C6A878", 60), 0.36)
    add_framed_print(
        Pose(0.2, -0.025, 1.5),
        (1.3, 0.8),
        draw_landscape(["#CFE3EC", "#2F6690", "#3F8FAE", "#86C5C9", "#F4F2EA", "#DFC9A2"]),
        white,
        margin=0.03,
        bar_width=0.035,
    )
    add_palm(Pose(-1.15, -0.5), "#C6A878")
    add_woven_pendant(Pose(0.85, -0.95, 1.98), 0.26, create_cane())


PICTURES = [
    Picture("styles/interior-scandinavian", build_scandinavian_interior, Grade(key=0.62), sample_count=10),
    Picture("styles/interior-industrial", build_industrial_interior, Grade(key=0.13), sample_count=10),
    Picture("styles/interior-japandi", build_japandi_interior, Grade(key=0.4, white_balance=0.1), sample_count=10),
    Picture("styles/interior-modern", build_modern_interior, Grade(key=0.11), sample_count=10),
    Picture("styles/interior-minimalist", build_minimalist_interior, Grade(key=0.58), sample_count=10),
    Picture("styles/interior-coastal", build_coastal_interior, Grade(key=0.55), sample_count=10),
]
