"""Veined leaves for houseplants."""

from math import cos, pi, sin
from random import gauss, uniform

from bpy.types import Material
from mathutils import Vector

from artwork.geometry.meshes import Face, add_mesh, build_grid_faces, offset_faces, set_uv_map
from artwork.geometry.transforms import Point, Point2D
from artwork.materials.graph import MaterialGraph

UP = Vector((0, 0, 1))
VEIN_COLOR = "#9DAB62"


def create_random_vector(deviation: float) -> Vector:
    return Vector([gauss(0, deviation) for _ in range(3)])


def _create_leaf_material(color: str, roughness: float) -> Material:
    """The UV map's u runs from the midrib to the margin, and v from the base to the tip."""
    graph = MaterialGraph()
    across, along, _ = graph.add_node("SeparateXYZ", {0: graph.add_coordinates(space="UV")}).outputs
    side_veins = graph.add_math("PINGPONG", graph.add_math("MULTIPLY_ADD", across, -0.2, along), 0.085)
    vein_distance = graph.add_math("MINIMUM", graph.add_math("MULTIPLY", across, 0.22), side_veins)
    blade = graph.vary_brightness(
        graph.vary_brightness(color, graph.add_island_random(), 0.5), graph.add_noise(25), 0.4
    )
    base_color = graph.mix_colors(graph.add_range(vein_distance, (0, 0.016), (0.6, 0)), blade, VEIN_COLOR)
    normal = graph.add_bump(graph.add_math("SQRT", vein_distance), 0.012)
    return graph.build_translucent({"Base Color": base_color, "Roughness": roughness, "Normal": normal}, 0.28)


class Foliage:
    """Collects leaves into one mesh."""

    def __init__(self) -> None:
        self.vertices: list[Point] = []
        self.faces: list[Face] = []
        self.uv_coordinates: list[Point2D] = []

    def add_leaf(self, base: Vector, direction: Vector, size: Point2D, droop: float = 0.25) -> None:
        length, width = size
        row_count = 9 if length > 0.15 else 5
        direction = direction.normalized()
        across = direction.cross(UP + create_random_vector(0.55)).normalized()
        normal = across.cross(direction)
        self.faces += offset_faces(build_grid_faces(row_count, 3), len(self.vertices))
        for row in range(row_count):
            fraction = (1 - cos(pi * row / (row_count - 1))) / 2
            center = base + (direction * fraction - UP * droop * fraction**2) * length
            half_width = width / 2 * (abs(sin(fraction * pi)) ** 0.7 + 0.02)
            self.uv_coordinates += [(1, fraction), (0, fraction), (1, fraction)]
            self.vertices += [
                center + (across * side + normal * abs(side) * uniform(0.2, 0.4)) * half_width for side in (-1, 0, 1)
            ]

    def add_to_scene(self, color: str, roughness: float = 0.4) -> None:
        leaves = add_mesh(self.vertices, self.faces, _create_leaf_material(color, roughness), smooth=True)
        set_uv_map(leaves, self.uv_coordinates)
