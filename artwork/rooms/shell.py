"""Walls and ceiling, tagged for `render_surface_coverage`."""

from bpy.types import Material, Object

from artwork.geometry.curves import build_arc
from artwork.geometry.polygons import build_outline
from artwork.geometry.solids import add_box, add_prism
from artwork.geometry.transforms import Point2D, use_frame
from artwork.materials.surfaces import create_paint
from artwork.rendering.surface_masks import tag_surface
from artwork.rooms.joinery import add_door, add_window
from artwork.rooms.plan import SURFACE_INDICES, WALL_THICKNESS, WALLS, Opening, Room, Wall


def _add_wall_section(x_range: Point2D, z_range: Point2D, material: Material, y: float = 0) -> Object:
    (left, right), (bottom, top) = x_range, z_range
    return add_prism(build_outline(left, bottom, right, top), (y, y + WALL_THICKNESS), material)


def _add_opening_surround(opening: Opening, height: float, material: Material) -> list[Object]:
    left, right = opening.x_range
    head = [(left, opening.top), (right, opening.top)]
    if opening.is_arched:
        head = build_arc(opening.width / 2, 180, 0, (opening.center, opening.spring_height))
    sections = [
        add_prism([*head, (right, height), (left, height)], (0, WALL_THICKNESS), material),
        _add_wall_section((left, right), (-0.1, opening.bottom - 0.001), material),
    ]
    if opening.kind == "niche":
        sections.append(_add_wall_section((left, right), (0, height), material, y=WALL_THICKNESS))
    return sections


def _add_wall(room: Room, wall: Wall, material: Material) -> None:
    start, end = room.get_extent(wall)
    sections = []
    for left, right in room.get_solid_spans(wall, (0, room.height)):
        # The overlap at the corners keeps sunlight from leaking in.
        x_range = (left - 0.1 if left == start else left, right + 0.1 if right == end else right)
        sections.append(_add_wall_section(x_range, (-0.1, room.height), material))
    for opening in room.get_openings(wall):
        sections += _add_opening_surround(opening, room.height, material)
        with use_frame((opening.center, 0, 0)):
            if opening.kind == "window":
                add_window(opening)
            elif opening.kind == "door":
                add_door(opening)
    for section in sections:
        tag_surface(section, SURFACE_INDICES[wall])


def add_shell(room: Room, wall_material: Material, back_wall_material: Material | None = None) -> None:
    """Add the walls with their windows and doors, and a white ceiling."""
    for wall in WALLS:
        with room.use_wall(wall):
            _add_wall(room, wall, back_wall_material if wall == "back" and back_wall_material else wall_material)
    size = (room.width + 0.4, room.depth + 0.4, 0.2)
    ceiling = add_box((0, -room.depth / 2, room.height + 0.1), size, create_paint("#EEECE7", 0.9), bevel=0)
    tag_surface(ceiling, SURFACE_INDICES["ceiling"])
