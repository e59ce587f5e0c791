"""Dated rooms for the Interior tool, and the first one redesigned."""

from artwork.furniture.appliances import add_kettle, add_refrigerator, add_sink, add_stove, add_tube_television
from artwork.furniture.beds import add_bed, add_slatted_bed_end
from artwork.furniture.books import add_book_stack
from artwork.furniture.chairs import add_spindle_chair
from artwork.furniture.finishes import create_brass, create_oak, create_varnished_pine, create_walnut
from artwork.furniture.houseplants import add_bouquet, add_olive_tree, add_snake_plant
from artwork.furniture.lamps import add_dome_pendant, add_floor_lamp, add_globe_chandelier, add_table_lamp
from artwork.furniture.rugs import add_rug
from artwork.furniture.sofas import add_lounge_chair, add_pouf, add_sofa
from artwork.furniture.storage import add_cabinet, add_shelves
from artwork.furniture.tables import add_pedestal_table, add_round_table, add_table
from artwork.furniture.tableware import add_bowl, add_vase
from artwork.furniture.wall_decor import add_clock, add_framed_print
from artwork.geometry.poses import Pose
from artwork.geometry.solids import add_box
from artwork.materials.images import create_print
from artwork.materials.surfaces import create_marble, create_mineral_material, create_paint, create_wood
from artwork.materials.textiles import create_fabric, create_leather, create_velvet
from artwork.patterns.prints import draw_landscape, draw_shapes
from artwork.patterns.textiles import draw_checks, draw_floral, draw_medallion, draw_stripes
from artwork.rendering.camera import add_camera
from artwork.rendering.grading import Grade
from artwork.rendering.lights import add_sun
from artwork.rendering.picture import Picture
from artwork.rooms.cladding import add_courses
from artwork.rooms.daylight import add_daylight
from artwork.rooms.finishes import create_wall_paint
from artwork.rooms.fixtures import add_curtains, add_radiator
from artwork.rooms.floors import add_herringbone_floor, add_plain_floor, add_tile_floor
from artwork.rooms.moldings import add_baseboard, add_cornice, add_molding, add_wall_panels
from artwork.rooms.plan import Opening, Room
from artwork.rooms.shell import add_shell

LIVING_WINDOW = Opening("left", -1.45, width=1.7, bottom=0.55, top=2.45)
LIVING_NICHE = Opening("back", 1.72, width=0.8, bottom=0.45, top=2.25, kind="niche", is_arched=True)
LIVING_ROOM = Room(5, 5.6, 2.85, (LIVING_WINDOW, Opening("left", -4, width=1.4), LIVING_NICHE))


def _add_living_room_camera() -> None:
    add_camera((0.95, -5.0, 1.2), (-0.15, 0, 1.02), 33)


def build_dated_living_room() -> None:
    room = LIVING_ROOM
    pine = create_varnished_pine()
    add_shell(room, create_print(draw_floral("#D6C7A2", ["#B98F72", "#C2A567"], "#A09C74"), 0.5))
    add_plain_floor(room, create_fabric("#8E7A62", 70))
    add_baseboard(room, "#7A5433", 0.09)
    add_cornice(room, "#DDD5C2")
    add_curtains(room, LIVING_WINDOW, create_fabric("#7C4B3C"))
    with room.use_wall("left"):
        add_radiator(Pose(-1.45), 1.0, "#DDD3B8", 0.36)
    cushion = create_fabric("#A88B52")
    upholstery = create_fabric(draw_checks("#86694A", "#4F3A28", 6), repeat_size=0.4)
    add_sofa(Pose(-0.3, -0.56), 2.1, upholstery, arms="rolled", seat_count=3, pillows={-0.62: cushion})
    add_sofa(Pose(1.45, -1.65, yaw=-55, scale=0.92), 0.98, upholstery, arms="rolled", seat_count=1)
    add_table(Pose(-0.25, -1.8), (1.05, 0.55, 0.43), pine)
    add_book_stack(Pose(-0.5, -1.8, 0.43, 20), 2)
    add_bowl(Pose(0, -1.8, 0.43), 0.12, create_paint("#7E8A5A", 0.2))
    add_floor_lamp(Pose(-1.72, -0.38), create_walnut("z"), taper=0.55)
    add_framed_print(
        Pose(-0.3, 0, 1.72),
        (0.72, 0.52),
        draw_landscape(["#B9B595", "#8C8A62", "#6A6540", "#4C452C"]),
        create_walnut(),
        margin=0,
        bar_width=0.06,
    )
    add_clock(Pose(0.75, 0, 1.95), 0.13, pine)
    add_shelves(Pose(1.72, 0.21), 0.8, [0.9, 1.35], pine)
    add_cabinet(Pose(-2.15, -1.5, yaw=65), (0.75, 0.42, 0.45), pine, (2, 1), "paneled")
    add_tube_television(Pose(-2.15, -1.5, 0.45, yaw=65))
    add_daylight(room, fill_watts=18)
    _add_living_room_camera()


def build_redesigned_living_room() -> None:
    room = LIVING_ROOM
    green = create_wall_paint("#5C7060")
    oak = create_oak()
    brass = create_brass()
    add_shell(room, create_wall_paint("#E4DCCD"), green)
    add_herringbone_floor(room, "#B88F60")
    add_baseboard(room, "#5C7060", 0.15)
    add_cornice(room)
    add_wall_panels([(-2.3, -1.6), (-1.45, 0.85)], [(0.28, 0.85), (1.0, 2.55)], green)
    add_curtains(room, LIVING_WINDOW)
    add_rug(Pose(-0.2, -1.75), (3.1, 2.2), draw_medallion("#C9AE92", "#94897B", "#E2D6C0", "#B98468"), has_fringe=True)
    rust = create_velvet("#8F4A2C")
    ochre = create_fabric("#B98F52")
    stripes = create_fabric(draw_stripes(["#E8E0D0", "#E8E0D0", "#6B6353"], 25))
    pillows = {-0.72: rust, -0.45: stripes, 0.74: ochre}
    add_sofa(
        Pose(-0.3, -0.58),
        2.45,
        create_fabric("#E9E2D4", 95),
        arms="block",
        pillows=pillows,
        throw=(0.28, create_fabric("#A98C6B", 90)),
    )
    add_pedestal_table(Pose(-0.3, -1.85), 0.52, 0.38, create_marble("#E9E2D6", "#A89880", 3), create_walnut("z"))
    add_book_stack(Pose(-0.52, -1.95, 0.38, 15), 2)
    add_bouquet(Pose(-0.2, -1.68, 0.38), "moon", 0.19, "#35322E", "#C98B3C")
    add_bowl(Pose(-0.05, -2.02, 0.38), 0.11, brass)
    add_lounge_chair(Pose(1.35, -1.7, yaw=-58), create_leather("#8E5229"), create_walnut("z"))
    add_pouf(Pose(-1.4, -1.8), create_fabric("#BFA37A", 70))
    add_olive_tree(Pose(-1.95, -0.42), "#C4A988")
    add_framed_print(
        Pose(-0.3, -0.005, 1.72), (1.35, 0.98), draw_shapes("#B9673F", "#D6A552", "#33423A"), oak, margin=0.05
    )
    add_shelves(Pose(1.72, 0.21), 0.8, [0.485, 0.9, 1.3, 1.7], oak, 0.24)
    add_floor_lamp(Pose(1.12, -0.32), brass)
    add_globe_chandelier(Pose(0.1, -1.5, 2.45), brass)
    add_daylight(room)
    add_sun(-57, 24, 12)
    _add_living_room_camera()


def build_dated_bedroom() -> None:
    window = Opening("back", 1.15, width=1.2, bottom=0.85, top=2.1, pane_counts=(2, 1))
    room = Room(4.4, 4.8, 2.45, (window, Opening("right", -3.2)))
    pine = create_varnished_pine("z")
    add_shell(room, create_wall_paint("#DDB9A4"))
    add_plain_floor(room, create_fabric("#7D8793", 75))
    add_baseboard(room, height=0.09)
    floral = draw_floral("#E3D9C4", ["#B8646A", "#D59A93"], "#74855F")
    add_molding(room, [(0.002, 2.27), (0.002, 2.45)], create_print(floral, 0.36))
    add_curtains(room, window, create_fabric(floral, repeat_size=0.45), 0.4)
    add_radiator(Pose(1.15), 0.9)
    with room.use_wall("left"):
        add_bed(Pose(-1.95, -0.06), pine, create_fabric(floral, repeat_size=0.6), create_velvet("#96505A"))
        add_slatted_bed_end(Pose(-1.95), 1.1, pine)
        add_slatted_bed_end(Pose(-1.95, -2.3), 0.62, pine)
        for x in (-0.78, -3.15):
            add_cabinet(Pose(x, -0.03), (0.44, 0.38, 0.56), pine, (1, 3), leg_height=0.05)
        add_table_lamp(Pose(-0.78, -0.22, 0.56, scale=0.85), "#C98F8A", "urn")
        add_book_stack(Pose(-3.15, -0.22, 0.56, scale=0.8), 2)
        add_framed_print(
            Pose(-1.95, 0, 1.68),
            (0.6, 0.45),
            draw_landscape(["#CBD3D2", "#A5B0A0", "#7F8F6C"]),
            create_brass(),
            margin=0.05,
        )
    add_cabinet(Pose(-0.6, -0.03), (1.2, 0.52, 0.5), pine, (1, 2), "paneled", 0.07)
    add_cabinet(Pose(-0.6, -0.03, 0.5), (1.2, 0.52, 1.4), pine, (2, 1), "paneled")
    add_daylight(room, fill_watts=8)
    add_sun(150, 32, 10)
    add_camera((1.85, -4.55, 1.35), (-0.7, -0.9, 0.9), 27)


def build_dated_kitchen() -> None:
    window = Opening("back", 0.1, width=1.15, bottom=1.12, top=2.1, pane_counts=(2, 2))
    room = Room(4.2, 5, 2.5, (window, Opening("left", -2.6)))
    oak = create_wood("#A8702F", "z", 0.3)
    add_shell(room, create_wall_paint("#DDD09F"))
    add_tile_floor(
        room,
        [create_mineral_material(color, roughness=0.35, relief=0) for color in ("#D8CBAE", "#9A7B5A")],
        joint_width=0.002,
    )
    add_baseboard(room, height=0.08)
    counter = create_mineral_material("#B9A888", 0.7, 60, 0.35, relief=0)
    tile = create_mineral_material("#D9C9A3", 0.15, roughness=0.2, relief=0, tint=0.12)
    for x_range, top in (((-1.35, -0.57), 1.45), ((-0.57, 0.77), 1.08), ((0.77, 2.1), 1.45)):
        add_courses(x_range, (0.9, top), (0.11, 0.11), tile, 0.005, stagger=0)
    add_refrigerator(Pose(-1.72, -0.03))
    add_cabinet(Pose(0.07), (2.86, 0.57, 0.7), oak, (6, 1), "paneled", 0.08)
    add_cabinet(Pose(0.07, 0, 0.68), (2.86, 0.57, 0.2), oak, (3, 1))
    add_box((0.37, -0.31, 0.89), (3.46, 0.62, 0.04), counter, bevel=0.01)
    add_box((0.37, -0.25, 0.05), (3.46, 0.5, 0.1), create_paint("#3E2E1F"))
    for x, width in ((-0.98, 0.76), (1.27, 0.95)):
        add_cabinet(Pose(x, 0, 1.45), (width, 0.32, 0.75), oak, (2, 1), "paneled")
    add_sink(Pose(0.1, 0, 0.91))
    with room.use_wall("right"):
        add_courses((0, 2.6), (0.9, 1.58), (0.11, 0.11), tile, 0.005, stagger=0)
        for x, width in ((0.86, 0.5), (2.16, 0.9)):
            add_cabinet(Pose(x), (width, 0.57, 0.87), oak, (round(width / 0.45), 1), "paneled", 0.08)
            add_box((x, -0.31, 0.89), (width, 0.62, 0.04), counter, bevel=0.01)
        for x, width, z in ((0.56, 1.1, 1.45), (1.41, 0.6, 1.68), (2.16, 0.9, 1.45)):
            add_cabinet(Pose(x, 0, z), (width, 0.32, 2.2 - z), oak, (2, 1), "paneled")
        add_stove(Pose(1.41))
        add_kettle(Pose(1.27, -0.45, 0.92), "#B4452C")
    for x, height in ((1.05, 0.22), (1.2, 0.18), (1.33, 0.14)):
        add_vase(Pose(x, -0.2, 0.91), "beaker", height, "#B97B2E", 0.25)
    add_snake_plant(Pose(-0.85, -0.25, 0.91, scale=0.5), "#A85F3C")
    add_clock(Pose(0.1, 0, 2.33), 0.1, oak)
    add_round_table(Pose(-0.95, -1.75), 0.48, 0.74, create_varnished_pine())
    add_bowl(Pose(-0.95, -1.75, 0.74), 0.14, create_paint("#6F7F45", 0.2))
    add_spindle_chair(Pose(-0.45, -1.55, yaw=-65), create_varnished_pine())
    add_spindle_chair(Pose(-1.2, -1.25, yaw=20), create_varnished_pine())
    add_dome_pendant(Pose(-0.95, -1.75, 1.9), 0.18, create_paint("#B9772B", 0.25))
    add_daylight(room, fill_watts=10)
    add_sun(-70, 25, 4)
    add_camera((-0.95, -4.35, 1.42), (0.3, 0, 0.92), 29)


PICTURES = [
    Picture("examples/interior-1", build_dated_living_room, Grade(key=0.22, contrast=1.25), sample_count=12),
    Picture("examples/interior-2", build_dated_bedroom, Grade(key=0.3, contrast=1.25), sample_count=10),
    Picture("examples/interior-3", build_dated_kitchen, Grade(key=0.28, contrast=1.25), sample_count=10),
    Picture("showcase/interior", build_redesigned_living_room, Grade(key=0.2, white_balance=0.1), sample_count=28),
]
