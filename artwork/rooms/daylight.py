"""Window light and the view outside."""

from math import cos, sin, tau

from artwork.geometry.meshes import add_surface
from artwork.materials.graph import MaterialGraph, WorldGraph
from artwork.materials.images import add_image_texture
from artwork.patterns.views import draw_view
from artwork.rendering.lights import add_area_light
from artwork.rooms.plan import WALL_THICKNESS, Room

VIEW_RADIUS = 11


def _add_view(room: Room, strength: float) -> None:
    graph = MaterialGraph()
    material = graph.build_emitter({"Color": add_image_texture(graph, draw_view()), "Strength": strength})
    view = add_surface(
        lambda u, v: (VIEW_RADIUS * sin(u * tau), -VIEW_RADIUS * cos(u * tau) - room.depth / 2, 20 * v - 7),
        (48, 1),
        material,
    )
    view.visible_shadow = view.visible_diffuse = view.visible_glossy = view.visible_transmission = False


def add_daylight(room: Room, window_watts: float = 24, fill_watts: float = 12, color: str = "#F6F8FF") -> None:
    """Light each window with `window_watts` per square meter, and add a fill light at the front wall."""
    world = WorldGraph()
    world.set_surface(world.add_background("#000000", 0))
    _add_view(room, window_watts / 12)
    for opening in room.openings:
        if opening.kind == "window":
            height = opening.top - opening.bottom
            center = (opening.center, WALL_THICKNESS + 0.03, opening.bottom + height / 2)
            with room.use_wall(opening.wall):
                add_area_light(center, (opening.width, height), window_watts * opening.width * height, color)
    with room.use_wall("front"):
        add_area_light((0, -0.1, room.height * 0.62), (room.width * 0.7, room.height * 0.6), fill_watts)
