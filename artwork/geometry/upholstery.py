"""Cushions, pillows and draped cloth."""

from itertools import pairwise, product
from math import copysign, pi, sin
from random import uniform

from bpy.types import Material
from mathutils import Vector

from artwork.geometry.curves import add_tube, build_arc, sample_path, smooth_path
from artwork.geometry.meshes import Face, add_mesh, add_surface, thicken_surface
from artwork.geometry.noise import sample_creases, sample_noise
from artwork.geometry.transforms import Point, Point2D, use_frame


def _build_axis_coordinates(half_size: float, radius: float) -> list[float]:
    """Return grid coordinates along one axis, denser in the rounded edges."""
    flat_extent = half_size - radius
    segment_count = max(1, round(flat_extent / 0.018))
    edge = [flat_extent + radius * fraction for fraction in (0.25, 0.55, 1)]
    return [
        *(-coordinate for coordinate in reversed(edge)),
        *(flat_extent * (2 * index / segment_count - 1) for index in range(segment_count + 1)),
        *edge,
    ]


def _build_box_grid(half_size: Point, radius: float) -> tuple[list[Point], list[Face]]:
    coordinates = [_build_axis_coordinates(half, radius) for half in half_size]
    indices: dict[Point, int] = {}
    faces: list[Face] = []
    for axis, side in product(range(3), (0, -1)):
        for (u0, u1), (v0, v1) in product(pairwise(coordinates[(axis + 1) % 3]), pairwise(coordinates[(axis + 2) % 3])):
            face = []
            for u, v in ((u0, v0), (u1, v0), (u1, v1), (u0, v1)):
                values = (coordinates[axis][side], u, v)
                point = (values[-axis], values[1 - axis], values[2 - axis])
                face.append(indices.setdefault(point, len(indices)))
            faces.append(face if side else face[::-1])
    return list(indices), faces


def add_cushion(
    center: Point, size: Point, material: Material, radius: float = 0.04, bulge: float = 0.02, piping: bool = False
) -> None:
    """Add a rounded, slightly creased box whose top and bottom are displaced outward by `bulge`."""
    half_size = (size[0] / 2, size[1] / 2, size[2] / 2)
    radius = min(radius, min(half_size) * 0.97)
    seed = uniform(0, 99)
    points, faces = _build_box_grid(half_size, radius)
    vertices = []
    for point in points:
        inner_point = Vector(
            [copysign(min(abs(value), half - radius), value) for value, half in zip(point, half_size, strict=True)]
        )
        normal = (Vector(point) - inner_point).normalized()
        x, y, z = point
        center_weight = abs((1 - (x / half_size[0]) ** 2) * (1 - (y / half_size[1]) ** 2))
        crease = (sample_creases(x * 7, y * 3.5, z * 5 + seed) - 0.6) * (0.002 + bulge * 0.2 * (1 - center_weight))
        vertex = inner_point + normal * (radius + crease + 0.004 * sample_noise(x * 5 + seed, y * 5, z * 5))
        vertex.z += bulge * center_weight**0.7 * z / half_size[2]
        vertices.append(vertex)
    add_mesh(vertices, faces, material, smooth=True, location=center)
    if piping:
        with use_frame(center):
            _add_piping(half_size, radius, material)


def _add_piping(half_size: Point, radius: float, material: Material) -> None:
    x, y, z = (half - radius for half in half_size)
    corners = enumerate(((x, y), (-x, y), (-x, -y), (x, -y)))
    loop = [
        point for index, corner in corners for point in build_arc(radius * 0.72, index * 90, index * 90 + 90, corner)
    ]
    for side in (-1, 1):
        add_tube([(*point, side * (z + radius * 0.72)) for point in [*loop, loop[0]]], 0.005, material, side_count=6)


def add_pillow(base: Point, material: Material, size: Point2D = (0.48, 0.48), tilt: float = 20, yaw: float = 0) -> None:
    """Add a pillow whose lower edge is at `base`, tilted backward by `tilt` degrees."""
    width, height = size
    seed = uniform(0, 99)

    def compute_point(u: float, v: float, side: int) -> Point:
        horizontal, vertical = sin((u - 0.5) * pi), sin((v - 0.5) * pi)
        thickness = ((1 - horizontal * horizontal) * (1 - vertical * vertical)) ** 0.42
        creases = sample_creases(horizontal * 1.6 + seed, vertical * 1.6, side) * thickness * (1.15 - thickness)
        x = horizontal * width / 2 * (1 - 0.09 * (1 - vertical * vertical))
        x += 0.012 * sample_noise(horizontal * 2, vertical * 2, seed)
        y = side * (0.085 * thickness * (1 - 0.18 * vertical) - 0.045 * creases)
        y += 0.022 * sample_noise(horizontal, vertical, seed + 9)
        z = vertical * height / 2 * (1 - 0.09 * (1 - horizontal * horizontal))
        z -= 0.03 * max(vertical, 0) * (1 - abs(horizontal)) ** 3
        return x, y, z + height * 0.47

    with use_frame(base, yaw=yaw, pitch=-tilt, roll=uniform(-4, 4)):
        add_surface(lambda u, v: compute_point(u, v, -1), (32, 32), material)
        add_surface(lambda u, v: compute_point(u, v, 1), (32, 32), material)


def add_throw(x: float, width: float, profile: list[Point2D], material: Material) -> None:
    """Drape a gathered blanket along a (y, z) `profile` that runs from back to front."""
    path = smooth_path(profile, 2)
    seed = uniform(0, 99)

    def compute_point(u: float, v: float) -> Point:
        path_fraction = 0.01 + v * (0.9 + 0.08 * u + 0.012 * sample_noise(u * 7, seed, 0))
        y, z = sample_path(path, path_fraction)
        next_y, next_z = sample_path(path, path_fraction + 0.005)
        normal = Vector((next_z - z, y - next_y)).normalized()
        fold_height = 0.008 + 0.04 * (0.5 + sample_noise(u * 7 + sample_noise(u, v * 4, seed), v * 2.2, seed)) ** 2
        local_width = width * (0.9 + 0.3 * sample_noise(v * 2.5, seed, 3))
        x_offset = 0.1 * sample_noise(v * 2, seed, 7)
        return x + (u - 0.5) * local_width + x_offset, y + normal.x * fold_height, z + normal.y * fold_height

    thicken_surface(add_surface(compute_point, (56, 80), material), 0.008)
