"""Meshes from vertex lists and from parametric surfaces."""

from collections.abc import Callable, Sequence
from math import radians

import bpy
from bpy.types import Material, Object

from artwork.geometry.transforms import ORIGIN, Point, Point2D, add_object

Face = Sequence[int]
SMOOTH_ANGLE = radians(50)


def add_mesh(
    vertices: Sequence[Point], faces: Sequence[Face], material: Material, smooth: bool = False, location: Point = ORIGIN
) -> Object:
    mesh = bpy.data.meshes.new("mesh")
    mesh.from_pydata(vertices, [], faces, shade_flat=not smooth)
    if smooth:
        mesh.set_sharp_from_angle(angle=SMOOTH_ANGLE)
    mesh.materials.append(material)
    return add_object(mesh, location)


def build_grid_faces(row_count: int, column_count: int, closed: bool = False) -> list[Face]:
    """Return the quads of a row-major vertex grid; `closed` joins the last column to the first."""
    faces: list[Face] = []
    for row in range(row_count - 1):
        start = row * column_count
        for column in range(column_count if closed else column_count - 1):
            index, next_index = start + column, start + (column + 1) % column_count
            faces.append((index, next_index, next_index + column_count, index + column_count))
    return faces


def offset_faces(faces: Sequence[Face], vertex_offset: int) -> list[Face]:
    return [[vertex_offset + index for index in face] for face in faces]


def set_uv_map(scene_object: Object, vertex_coordinates: Sequence[Point2D]) -> None:
    mesh = scene_object.data
    loop_coordinates = [value for loop in mesh.loops for value in vertex_coordinates[loop.vertex_index]]
    mesh.uv_layers.new().data.foreach_set("uv", loop_coordinates)


def add_surface(
    compute_point: Callable[[float, float], Point], segment_counts: tuple[int, int], material: Material
) -> Object:
    """Sample `compute_point(u, v)` over the unit square, which is also the surface's UV map."""
    u_count, v_count = segment_counts
    parameters = [(u / u_count, v / v_count) for v in range(v_count + 1) for u in range(u_count + 1)]
    faces = build_grid_faces(v_count + 1, u_count + 1)
    surface = add_mesh([compute_point(u, v) for u, v in parameters], faces, material, smooth=True)
    set_uv_map(surface, parameters)
    return surface


def bevel_edges(scene_object: Object, width: float, segment_count: int = 3) -> Object:
    if width > 0:
        scene_object.data.shade_smooth()
        modifier = scene_object.modifiers.new("bevel", "BEVEL")
        modifier.width, modifier.segments, modifier.harden_normals = width, segment_count, True
    return scene_object


def thicken_surface(scene_object: Object, thickness: float) -> Object:
    modifier = scene_object.modifiers.new("solidify", "SOLIDIFY")
    modifier.thickness, modifier.offset = thickness, 0
    return scene_object
