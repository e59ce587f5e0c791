"""Thumbnails of the period and regional interior styles."""

from artwork.furniture.chairs import add_rattan_chair, add_spindle_chair
from artwork.furniture.finishes import create_black_steel, create_brass, create_cane, create_walnut
from artwork.furniture.houseplants import add_bouquet, add_olive_tree, add_palm, add_snake_plant, add_trailing_plant
from artwork.furniture.lamps import add_dome_pendant, add_floor_lamp, add_globe_chandelier, add_table_lamp
from artwork.furniture.rugs import add_rug
from artwork.furniture.sofas import add_curved_seat, add_lounge_chair, add_pouf, add_sofa
from artwork.furniture.storage import add_cabinet
from artwork.furniture.tables import add_pedestal_table, add_round_table, add_table
from artwork.furniture.tableware import add_bowl, add_candles, add_vase
from artwork.furniture.wall_decor import add_framed_print, add_round_mirror, add_woven_plate
from artwork.geometry.borders import add_rectangular_frame
from artwork.geometry.curves import add_tube
from artwork.geometry.poses import Pose
from artwork.geometry.solids import add_box, add_boxes, add_sphere
from artwork.geometry.transforms import use_frame
from artwork.geometry.upholstery import add_cushion, add_pillow, add_throw
from artwork.materials.images import create_print
from artwork.materials.surfaces import create_marble, create_mineral_material, create_paint, create_wood
from artwork.materials.textiles import create_fabric, create_lampshade, create_leather, create_velvet
from artwork.patterns.prints import draw_landscape, draw_shapes
from artwork.patterns.textiles import draw_checks, draw_fans, draw_floral, draw_kilim, draw_medallion, draw_stripes
from artwork.rendering.grading import Grade
from artwork.rendering.lights import add_point_light
from artwork.rendering.picture import Picture
from artwork.rooms.cladding import add_cladding, add_slats
from artwork.rooms.finishes import create_wall_paint
from artwork.rooms.fixtures import add_fireplace
from artwork.rooms.floors import add_herringbone_floor, add_plank_floor, add_tile_floor
from artwork.rooms.moldings import add_baseboard, add_dado, add_wall_panels
from artwork.rooms.plan import Opening
from artwork.scenes.styles.studio import add_studio


def build_mid_century_interior() -> None:
    room = add_studio(create_wall_paint("#38595A"), camera_x=0.5)
    teak = create_wood("#80512E", roughness=0.33)
    add_plank_floor(room, "#A67B50", 0.09)
    add_rug(Pose(0.2, -1.4), (2.4, 1.3), draw_shapes("#C86A2E", "#D9A738", "#2F6467"))
    add_cabinet(Pose(-0.4, -0.03), (1.7, 0.42, 0.75), teak, (3, 2), leg_height=0.28)
    add_round_mirror(Pose(-0.3, 0, 1.52), 0.2, create_brass(), ray_count=36)
    add_table_lamp(Pose(-1.0, -0.25, 0.75), "#D0692C", "gourd")
    add_vase(Pose(0.15, -0.25, 0.75), "bottle", 0.3, "#E6DCC6", 0.3)
    add_lounge_chair(Pose(0.6, -1.15, yaw=-35, scale=1.1), create_fabric("#C58F3A"), teak)
    add_round_table(Pose(-0.3, -1.4), 0.28, 0.38, teak)
    add_snake_plant(Pose(1.1, -0.3, scale=1.4), "#E9E4D8")
    add_globe_chandelier(Pose(0.75, -0.8, 1.92), create_brass(), 0.3)


def build_bohemian_interior() -> None:
    room = add_studio(create_mineral_material("#D9A47F", 0.2, 2, relief=0))
    cane = create_cane()
    add_plank_floor(room, "#9C7248")
    colors = ["#934530", "#D9C7A8", "#3A4C50", "#BE8A48", "#70342F"]
    add_rug(Pose(0, -1.15), (2.8, 1.7), draw_kilim(colors, 2))
    with use_frame((0, -0.02, 1.62), pitch=90), use_frame(yaw=90):
        add_rug(Pose(), (0.95, 0.72), draw_kilim(colors, 0.5), has_fringe=True)
    with use_frame((0.05, -0.8, 0), yaw=-10, scale=1.15):
        add_rattan_chair(Pose(), cane, create_fabric("#EADFC9"))
        add_pillow((0, 0.14, 0.43), create_fabric(draw_kilim(colors[::-1], 0.5)), (0.42, 0.42))
    dark = create_paint("#3F2E22", 0.8)
    for x, z, radius in ((-0.72, 1.95, 0.2), (-0.62, 1.55, 0.14), (-1.1, 1.82, 0.13)):
        add_woven_plate(Pose(x, 0, z), radius, [cane, cane, dark])
    add_palm(Pose(-0.95, -0.6, scale=0.85), "#B5643C")
    add_box((0.95, -0.1, 1.8), (0.7, 0.2, 0.03), create_walnut())
    for x in (0.78, 1.12):
        add_trailing_plant(Pose(x, -0.13, 1.815), "#EADFC9")
    add_snake_plant(Pose(1.0, -0.45, scale=1.15), "#C79C60")
    add_pouf(Pose(0.7, -1.35, scale=0.9), create_leather("#A8602E"))


def build_farmhouse_interior() -> None:
    room = add_studio(create_wall_paint("#8C877C"), camera_x=0.6)
    barnwood = create_wood("#8A6845", roughness=0.7, tint=0.25)
    add_cladding(room, "back", (9, 0.17), create_paint("#EEEAE0"), 0.012)
    add_plank_floor(room, "#7C5F43", 0.22, 0.6)
    black = create_black_steel()
    with use_frame((-0.8, -0.04, 0)):
        door = create_wood("#8A6845", "z", 0.7, 0.3)
        add_slats((-0.48, 0.48), 2.0, door, 0.16, 0.006)
        add_rectangular_frame(Pose(0, -0.024, 1), (0.96, 2), door, 0.11)
        for side in (-1, 1):
            with use_frame((0, -0.027 + side * 0.002, 1.45), roll=side * 42):
                add_box((0, 0, 0), (0.09, 0.02, 1.16), door)
        add_boxes(
            [((0.35, -0.03, 2.08), (1.9, 0.012, 0.04)), *(((x, -0.05, 2), (0.04, 0.01, 0.24)) for x in (-0.35, 0.35))],
            black,
        )
    add_table(Pose(0.3, -1.0), (1.6, 0.8, 0.76), barnwood, create_paint("#E9E4D8"), 0.085)
    for pose in (Pose(0.2, -0.5), Pose(0.8, -0.5), Pose(-0.62, -1.05, yaw=75)):
        add_spindle_chair(pose, black)
    add_table(Pose(0.35, -1.52), (1.25, 0.28, 0.43), barnwood)
    with use_frame((0.3, -1.0, 0.285)):
        add_throw(
            0,
            0.4,
            [(0.42, 0.3), (0.42, 0.48), (0.3, 0.48), (-0.3, 0.48), (-0.43, 0.48), (-0.43, 0.2)],
            create_fabric(draw_checks("#EEEAE0", "#2E2D2B", 14)),
        )
    add_bouquet(Pose(0.72, -1.0, 0.76), "urn", 0.25, "#EEEAE0")
    add_dome_pendant(Pose(0.3, -1.0, 1.72), 0.25, black)


def build_art_deco_interior() -> None:
    room = add_studio(create_print(draw_fans("#12312D", "#B99A55"), 0.5), sun_strength=0)
    brass = create_brass()
    add_tile_floor(room, [create_marble("#E4E0D6", "#99958C"), create_marble("#1C1C1D", "#77756F")], 0.367, 0.002)
    add_baseboard(room, "#151515", 0.16)
    add_curved_seat(Pose(0, -0.6), 1.7, create_velvet("#B5837A"), brass, channel_count=13, crest_height=0.42)
    add_pillow((0, -0.55, 0.45), create_velvet("#14463C"), (0.5, 0.34))
    add_round_mirror(Pose(0, 0, 1.65), 0.42, brass)
    for x in (-1.08, 1.08):
        add_pedestal_table(Pose(x, -0.45), 0.2, 0.6, create_marble("#1C1C1D", "#77756F"), brass)
        add_tube([(x * 0.85, -0.07, 1.2), (x * 0.85, -0.07, 1.95)], 0.018, brass)
        add_sphere((x * 0.85, -0.1, 1.62), 0.11, create_lampshade("#F2EEE6", 1))
        add_point_light((x * 0.85, -0.32, 1.62), 2.5)
        add_vase(Pose(x, -0.45, 0.6), "urn", 0.26, "#E9E2D2", 0.2)


def build_mediterranean_interior() -> None:
    arch = Opening(
        "back", 0.55, 1.05, 0.62, 2.1, is_arched=True, pane_counts=(2, 2), frame_color="#2C6296", has_casing=False
    )
    niche = Opening("back", -0.52, 0.5, 1.05, 1.85, "niche", is_arched=True)
    plaster = create_mineral_material("#F0E5D2", 0.14, 3, relief=0.006)
    room = add_studio(plaster, arch, niche, sun_strength=13, camera_x=0.3)
    add_tile_floor(room, [create_mineral_material("#B8683F", 0.4, 6, 0.55, 0, 0.22)], 0.24, 0.012)
    add_box((0.45, -0.32, 0.16), (2, 0.66, 0.36), plaster, bevel=0.04)
    add_cushion(
        (0.4, -0.34, 0.39),
        (1.7, 0.58, 0.1),
        create_fabric(draw_stripes(["#EFE8DA", "#EFE8DA", "#3D6C9C"], 12), repeat_size=0.4),
    )
    for x, color in ((-0.2, "#2C6296"), (1.02, "#C06A3E")):
        add_pillow((x, -0.2, 0.43), create_fabric(color), (0.44, 0.42))
    add_vase(Pose(-0.52, 0.1, 1.05), "urn", 0.42, "#B8683F")
    add_olive_tree(Pose(-1.0, -0.7, scale=0.92), "#B8683F")
    add_vase(Pose(0.95, -1.05), "urn", 0.55, "#C48359")
    add_round_table(Pose(0.1, -1.2), 0.3, 0.34, create_wood("#7C5A3A", roughness=0.7))
    add_bowl(Pose(0.1, -1.2, 0.34), 0.15, create_paint("#2C6296", 0.2))
    for x, y in ((0.05, -1.2), (0.14, -1.24), (0.13, -1.15)):
        add_sphere((x, y, 0.41), 0.045, create_paint("#EBC530"))


def build_traditional_interior() -> None:
    cream = create_wall_paint("#D9CBAA")
    white = create_paint("#F0ECE2", 0.35)
    room = add_studio(cream, sun_strength=6)
    brass = create_brass()
    mahogany = create_wood("#55291B", roughness=0.25)
    add_herringbone_floor(room, "#70492F")
    add_dado(room, 0.9, white)
    add_wall_panels([(-1.5, -0.82), (0.82, 1.5)], [(1.05, 2.4)], white)
    add_fireplace(Pose(), create_marble("#ECE7DC", "#B0A898"), white)
    add_framed_print(
        Pose(0, 0, 1.75),
        (1.0, 0.75),
        draw_landscape(["#B7C0B4", "#C9B98C", "#77804F", "#4A5433", "#33301F"]),
        brass,
        margin=0,
        bar_width=0.075,
    )
    add_rug(Pose(0, -1.35), (2.7, 1.5), draw_medallion("#862C27", "#232D45", "#D6C19B", "#A9764A"))
    floral = create_fabric(draw_floral("#E6DCC6", ["#A23B3B"], "#5C6E48"))
    for side in (-1, 1):
        add_sofa(
            Pose(side * 0.88, -0.95, yaw=-side * 35, scale=0.88),
            0.95,
            create_leather("#6B2620"),
            mahogany,
            arms="rolled",
            seat_count=1,
            pillows={0: floral},
        )
        add_candles(Pose(side * 0.62 - 0.03, -0.17, 1.2), brass)
    add_point_light((0, -0.3, 0.25), 5, "#FF9440")
    add_floor_lamp(Pose(1.2, -0.3), brass, taper=0.55)


PICTURES = [
    Picture("styles/interior-mid_century", build_mid_century_interior, Grade(key=0.12), sample_count=10),
    Picture("styles/interior-bohemian", build_bohemian_interior, Grade(key=0.26, white_balance=0.1), sample_count=10),
    Picture("styles/interior-farmhouse", build_farmhouse_interior, Grade(key=0.36), sample_count=10),
    Picture("styles/interior-art_deco", build_art_deco_interior, Grade(key=0.075, white_balance=0), sample_count=10),
    Picture(
        "styles/interior-mediterranean",
        build_mediterranean_interior,
        Grade(key=0.48, white_balance=0.45),
        sample_count=10,
    ),
    Picture(
        "styles/interior-traditional", build_traditional_interior, Grade(key=0.25, white_balance=0.2), sample_count=10
    ),
]
