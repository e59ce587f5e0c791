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


def _build_ticks(half_size: float, radius: float) -> list[float]:
    """Return grid coordinates along one axis, denser in the rounded edges."""
    flat = half_size - radius
    count = max(1, round(flat / 0.018))
    edge = [flat + radius * fraction for fraction in (0.25, 0.55, 1)]
    return [*(-tick for tick in reversed(edge)), *(flat * (2 * index / count - 1) for index in range(count + 1)), *edge]


def _build_box_grid(half_size: Point, radius: float) -> tuple[list[Point], list[Face]]:
    ticks = [_build_ticks(half, radius) for half in half_size]
    indices: dict[Point, int] = {}
    faces: list[Face] = []
    for axis, side in product(range(3), (0, -1)):
        for (u0, u1), (v0, v1) in product(pairwise(ticks[(axis + 1) % 3]), pairwise(ticks[(axis + 2) % 3])):
            face = []
            for u, v in ((u0, v0), (u1, v0), (u1, v1), (u0, v1)):
                values = (ticks[axis][side], u, v)
                point = (values[-axis], values[1 - axis], values[2 - axis])
                face.append(indices.setdefault(point, len(indices)))
            faces.append(face if side else face[::-1])
    return list(indices), faces


def add_cushion(
    center: Point, size: Point, material: Material, radius: float = 0.04, bulge: float = 0.02, piping: bool = False
) -> None:
    """Add a rounded, slightly creased box whose top and bottom swell by `bulge`."""
    half_size = (size[0] / 2, size[1] / 2, size[2] / 2)
    radius = min(radius, min(half_size) * 0.97)
    seed = uniform(0, 99)
    points, faces = _build_box_grid(half_size, radius)
    vertices = []
    for point in points:
        core = Vector([copysign(min(abs(p), half - radius), p) for p, half in zip(point, half_size, strict=True)])
        normal = (Vector(point) - core).normalized()
        x, y, z = point
        crown = abs((1 - (x / half_size[0]) ** 2) * (1 - (y / half_size[1]) ** 2))
        crease = (sample_creases(x * 7, y * 3.5, z * 5 + seed) - 0.6) * (0.002 + bulge * 0.2 * (1 - crown))
        vertex = core + normal * (radius + crease + 0.004 * sample_noise(x * 5 + seed, y * 5, z * 5))
        vertex.z += bulge * crown**0.7 * z / half_size[2]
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


def add_pillow(base: Point, material: Material, size: Point2D = (0.48, 0.48), lean: float = 20, yaw: float = 0) -> None:
    """Add a pillow that stands on `base` and leans back by `lean` degrees."""
    width, height = size
    seed = uniform(0, 99)

    def compute_point(u: float, v: float, side: int) -> Point:
        a, b = sin((u - 0.5) * pi), sin((v - 0.5) * pi)
        fullness = ((1 - a * a) * (1 - b * b)) ** 0.42
        creases = sample_creases(a * 1.6 + seed, b * 1.6, side) * fullness * (1.15 - fullness)
        x = a * width / 2 * (1 - 0.09 * (1 - b * b)) + 0.012 * sample_noise(a * 2, b * 2, seed)
        z = b * height / 2 * (1 - 0.09 * (1 - a * a)) - 0.03 * max(b, 0) * (1 - abs(a)) ** 3
        y = side * (0.085 * fullness * (1 - 0.18 * b) - 0.045 * creases) + 0.022 * sample_noise(a, b, seed + 9)
        return x, y, z + height * 0.47

    with use_frame(base, yaw=yaw, pitch=-lean, roll=uniform(-4, 4)):
        add_surface(lambda u, v: compute_point(u, v, -1), (32, 32), material)
        add_surface(lambda u, v: compute_point(u, v, 1), (32, 32), material)


def add_throw(x: float, width: float, profile: list[Point2D], material: Material) -> None:
    """Drape a gathered blanket along a (y, z) `profile` that runs from back to front."""
    path = smooth_path(profile, 2)
    seed = uniform(0, 99)

    def compute_point(u: float, v: float) -> Point:
        along = 0.01 + v * (0.9 + 0.08 * u + 0.012 * sample_noise(u * 7, seed, 0))
        y, z = sample_path(path, along)
        next_y, next_z = sample_path(path, along + 0.005)
        normal = Vector((next_z - z, y - next_y)).normalized()
        fold = 0.008 + 0.04 * (0.5 + sample_noise(u * 7 + sample_noise(u, v * 4, seed), v * 2.2, seed)) ** 2
        spread = width * (0.9 + 0.3 * sample_noise(v * 2.5, seed, 3))
        drift = 0.1 * sample_noise(v * 2, seed, 7)
        return x + (u - 0.5) * spread + drift, y + normal.x * fold, z + normal.y * fold

    thicken_surface(add_surface(compute_point, (56, 80), material), 0.008)
