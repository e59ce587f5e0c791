"""The benchmark's rooms. No constant of the renderer or of selection is tuned on a held-out room."""

from artwork.accuracy.furnishings import add_bedroom, add_dining_room, add_living_room, add_study
from artwork.accuracy.paint_room import ALL_WALLS, BACK_WALL, COOL_DAY, DAY, EVENING, LOW_SUN, MIXED, SUN, PaintRoom

TUNING_ROOMS = [
    PaintRoom("white-sunlit", add_living_room, SUN, "E8E4DC", ALL_WALLS, ("1F3A5F", "C46A4A", "DCE3D5"), camera_x=1.2),
    PaintRoom("red-walls", add_dining_room, DAY, "9C2F2A", ALL_WALLS, ("F2EFE6", "9DB0A3", "3B4A5A"), camera_x=-0.9),
    PaintRoom("teal-evening", add_bedroom, EVENING, "2C6B6E", BACK_WALL, ("E9DCC5", "B8836F", "56604A"), camera_x=-0.8),
    PaintRoom(
        "yellow-wood-trim",
        add_study,
        DAY,
        "D9B43C",
        ALL_WALLS,
        ("D9DEE3", "6F8499", "4A2F3A"),
        has_white_reference=False,
    ),
    PaintRoom("charcoal-accent", add_living_room, COOL_DAY, "3A3C40", BACK_WALL, ("F4F1EA", "D9A9A0", "708B6C")),
    PaintRoom(
        "gray-no-cornice",
        add_bedroom,
        LOW_SUN,
        "B4B6B8",
        BACK_WALL,
        ("27413A", "E5C98A", "A9C1D1"),
        camera_x=1.1,
        has_cornice=False,
    ),
    PaintRoom(
        "beige-mixed",
        add_study,
        MIXED,
        "D6C6AA",
        ALL_WALLS,
        ("FFFFFF", "8C9AA8", "7A3B32"),
        camera_x=1.3,
        has_cornice=False,
    ),
    PaintRoom(
        "sage-low-sun", add_dining_room, LOW_SUN, "93A58A", ALL_WALLS, ("EFE3D8", "2B2D42", "CC9544"), camera_x=0.9
    ),
    PaintRoom("pink-filmic", add_living_room, DAY, "DDB5AC", BACK_WALL, ("35506B", "A7B59B", "EEEAE0"), is_filmic=True),
]
HELD_OUT_ROOMS = [
    PaintRoom(
        "cream-cool", add_dining_room, COOL_DAY, "EAE0CB", BACK_WALL, ("203D33", "B7C4CF", "C77D5E"), camera_x=-1.1
    ),
    PaintRoom("green-sunlit", add_bedroom, SUN, "3F6B45", ALL_WALLS, ("F0ECE2", "C9A9A6", "5B6F8C"), camera_x=1.0),
    PaintRoom(
        "terracotta-evening",
        add_living_room,
        EVENING,
        "B5603F",
        ALL_WALLS,
        ("E6E6E1", "87977F", "2E3B55"),
        camera_x=-0.7,
    ),
    PaintRoom(
        "blue-wood-trim",
        add_bedroom,
        DAY,
        "8FAFC9",
        BACK_WALL,
        ("E8D9BF", "6B4A3A", "B9C7B0"),
        has_white_reference=False,
    ),
    PaintRoom(
        "white-no-cornice",
        add_study,
        LOW_SUN,
        "EFEEEA",
        ALL_WALLS,
        ("44546A", "D8B76A", "CFC4D6"),
        camera_x=0.8,
        has_cornice=False,
    ),
    PaintRoom(
        "plum-filmic", add_dining_room, MIXED, "5A3550", BACK_WALL, ("EDE7DA", "9AA9B5", "B06A3B"), is_filmic=True
    ),
]
ROOMS_BY_SPLIT = {"tuning": TUNING_ROOMS, "held-out": HELD_OUT_ROOMS}
