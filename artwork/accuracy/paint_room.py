"""A room whose walls can be built in any color."""

from collections.abc import Callable
from dataclasses import dataclass

from bpy.types import Material

from artwork.materials.graph import MaterialGraph
from artwork.rendering.camera import add_camera
from artwork.rendering.lights import add_sun
from artwork.rooms.daylight import add_daylight
from artwork.rooms.fixtures import add_curtains
from artwork.rooms.floors import add_plank_floor
from artwork.rooms.moldings import add_baseboard, add_cornice
from artwork.rooms.plan import TRIM_COLOR, WALLS, Opening, Room, Wall
from artwork.rooms.shell import add_shell

ALL_WALLS = WALLS
BACK_WALL: tuple[Wall, ...] = ("back",)
WOOD_TRIM_COLOR = "#7A5433"


@dataclass(frozen=True)
class RoomLight:
    window_watts: float
    color: str
    lamp_watts: float = 0
    white_point: str = "#FFFFFF"
    """The color that the camera shows as neutral. Cameras correct only part of a lamp's color cast."""
    sun: tuple[float, float, float] | None = None
    """Azimuth, elevation and strength."""


DAY = RoomLight(26, "#FAFAFF")
COOL_DAY = RoomLight(26, "#DCE8FF")
SUN = RoomLight(22, "#F2F6FF", sun=(-52, 9, 5))
LOW_SUN = RoomLight(18, "#EEF2FF", sun=(-48, 12, 2.5))
MIXED = RoomLight(9, "#E4ECFF", lamp_watts=12, white_point="#FFF6EC")
EVENING = RoomLight(4, "#FFD9B0", lamp_watts=9, white_point="#FFDFBE")


@dataclass(frozen=True)
class PaintRoom:
    name: str
    add_furniture: Callable[[str, float], None]
    light: RoomLight
    original_hex: str
    painted_walls: tuple[Wall, ...]
    paint_hexes: tuple[str, ...]
    camera_x: float = 0.2
    has_cornice: bool = True
    has_white_reference: bool = True
    """False gives wooden trim and dark fabrics, which leaves only the ceiling as a white reference."""
    is_filmic: bool = False
    """True adds the contrast of a phone camera, which the renderer does not model."""


def _create_matte_paint(color_hex: str) -> Material:
    """Return a Lambertian material, so that the hex value is exactly its reflectance."""
    return MaterialGraph().build_diffuse(f"#{color_hex}")


def build_paint_room(paint_room: PaintRoom, color_hex: str) -> None:
    trim_color = TRIM_COLOR if paint_room.has_white_reference else WOOD_TRIM_COLOR
    window = Opening("left", -1.6, width=1.6, bottom=0.7, top=2.3, frame_color=trim_color)
    room = Room(4.8, 5.4, 2.7, (window, Opening("left", -4.1, frame_color=trim_color)))
    paint = _create_matte_paint(color_hex)
    add_shell(room, paint if paint_room.painted_walls == ALL_WALLS else _create_matte_paint("E6E1D7"), paint)
    add_plank_floor(room, "#B08C62")
    add_baseboard(room, trim_color)
    if paint_room.has_cornice:
        add_cornice(room, trim_color)
    if paint_room.has_white_reference:
        add_curtains(room, window)

    light = paint_room.light
    paint_room.add_furniture("#CFC9BD" if paint_room.has_white_reference else "#5E5148", light.lamp_watts)
    add_daylight(room, light.window_watts, light.window_watts / 2, light.color)
    if light.sun:
        add_sun(*light.sun)
    add_camera((paint_room.camera_x, -4.6, 1.35), (-0.45 * paint_room.camera_x, 0, 1.25), 30)
