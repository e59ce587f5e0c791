"""The room and camera that the style thumbnails share. The view spans about x = -1.4 to 1.4 at the back wall."""

from bpy.types import Material

from artwork.rendering.camera import add_camera
from artwork.rendering.lights import add_sun
from artwork.rooms.daylight import add_daylight
from artwork.rooms.finishes import create_wall_paint
from artwork.rooms.plan import Opening, Room
from artwork.rooms.shell import add_shell


def add_studio(wall_material: Material, *openings: Opening, sun_strength: float = 9, camera_x: float = 0) -> Room:
    room = Room(4.4, 5, 2.7, (Opening("left", -1.7, width=2, bottom=0.4, top=2.5), *openings))
    add_shell(room, create_wall_paint("#E6E1D8"), wall_material)
    add_daylight(room)
    if sun_strength:
        add_sun(-55, 25, sun_strength)
    add_camera((camera_x, -4.4, 1.15), (0, 0, 0.86), 50)
    return room
