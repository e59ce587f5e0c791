"""Potted plants and cut branches."""

from math import cos, pi, sin, tau
from random import uniform

from bpy.types import Material
from mathutils import Vector

from artwork.furniture.foliage import UP, Foliage, create_random_vector
from artwork.furniture.tableware import add_vase
from artwork.geometry.curves import add_tube, smooth_path
from artwork.geometry.poses import Pose, accept_pose
from artwork.geometry.solids import add_cylinder, add_lathe
from artwork.geometry.transforms import Point2D
from artwork.materials.surfaces import create_mineral_material, create_paint


def _build_stem(
    start: Vector, direction: Vector, length: float, droop: float = 0, jitter: float = 0.12
) -> list[Vector]:
    points = [start]
    for _ in range(10):
        direction = (direction.normalized() + create_random_vector(jitter) - UP * droop).normalized()
        points.append(points[-1] + direction * length / 10)
    return points


def _create_spread_direction(index: int, spread: float) -> Vector:
    """Successive values of `index` rotate by the golden angle, which spreads the directions evenly."""
    return Vector((cos(index * 2.4) * spread, sin(index * 2.4) * spread, 1))


def _sample_branch_direction(stem: list[Vector], node_index: int, deviation: float) -> Vector:
    return (stem[node_index] - stem[node_index - 1]).normalized() + create_random_vector(deviation)


def _add_twig(
    foliage: Foliage, stem: list[Vector], leaf_size: Point2D, bark: Material, leaves_per_node: int = 2
) -> None:
    add_tube(stem, 0.0035, bark, 0.0012, side_count=5)
    for index in range(3, len(stem)):
        for _ in range(leaves_per_node):
            direction = _sample_branch_direction(stem, index, 0.75)
            scale = uniform(0.7, 1.15)
            foliage.add_leaf(stem[index], direction, (leaf_size[0] * scale, leaf_size[1] * scale))


def _add_pot(color: str, radius: float = 0.2, height: float = 0.4) -> None:
    wall = smooth_path([(radius * 0.68, 0), (radius * 1.12, height * 0.55), (radius, height)])
    add_lathe(
        [*wall, (radius - 0.016, height), (radius - 0.016, height - 0.05)], create_mineral_material(color, 0.4, 8)
    )
    add_cylinder((0, 0, height - 0.06), radius - 0.012, 0.02, create_mineral_material("#2E241C", 0.8, 40, relief=0.01))


@accept_pose
def add_olive_tree(pot_color: str) -> None:
    """About 2.1 m high."""
    _add_pot(pot_color, 0.22, 0.42)
    bark = create_mineral_material("#6B5C49", 0.5, 30)
    foliage = Foliage()
    trunk = _build_stem(UP * 0.35, UP, 1.3, droop=-0.3, jitter=0.08)
    add_tube(trunk, 0.022, bark, 0.009)
    for index in range(11):
        branch = _build_stem(
            trunk[5 + index // 2], _create_spread_direction(index, 1.5 - index * 0.1), uniform(0.4, 0.58), -0.08
        )
        add_tube(branch, 0.008, bark, 0.003)
        for node in range(3, 11):
            direction = _sample_branch_direction(branch, node, 0.7)
            _add_twig(foliage, _build_stem(branch[node], direction, uniform(0.18, 0.32)), (0.07, 0.018), bark)
    foliage.add_to_scene("#6F8550")


@accept_pose
def add_fig_tree(pot_color: str) -> None:
    """About 1.8 m high, with broad leaves."""
    _add_pot(pot_color)
    bark = create_mineral_material("#5A4936", 0.5, 30)
    foliage = Foliage()
    for index, length in enumerate((1.4, 1.1, 0.8)):
        stem = _build_stem(UP * 0.35, _create_spread_direction(index, 0.3), length, -0.08, 0.05)
        add_tube(stem, 0.013, bark, 0.006)
        for leaf in range(21):
            direction = _create_spread_direction(leaf, uniform(0.7, 2.2))
            base = stem[4 + leaf // 3].lerp(stem[3 + leaf // 3], uniform(0, 1))
            foliage.add_leaf(base, direction, (uniform(0.22, 0.31), uniform(0.14, 0.19)), uniform(0.15, 0.5))
    foliage.add_to_scene("#47622C", 0.3)


@accept_pose
def add_palm(pot_color: str) -> None:
    """About 1.7 m high."""
    _add_pot(pot_color)
    stalk = create_paint("#66793A")
    foliage = Foliage()
    for index in range(15):
        stem = _build_stem(
            UP * 0.35, _create_spread_direction(index, uniform(0.08, 0.3)), uniform(0.45, 0.95), 0.02, 0.02
        )
        frond = _build_stem(stem[-1], stem[-1] - stem[-2], 0.65, 0.2, 0.02)
        add_tube(stem + frond[1:], 0.006, stalk, 0.002, side_count=5)
        for step in range(20):
            start, end = frond[step // 2], frond[step // 2 + 1]
            tangent = (end - start).normalized()
            for side in (-1, 1):
                direction = tangent * (0.5 + step * 0.05) + tangent.cross(UP).normalized() * side
                length = 0.16 + 0.15 * sin(step / 20 * pi)
                foliage.add_leaf(start.lerp(end, step % 2 / 2), direction, (length, 0.026), 0.35)
    foliage.add_to_scene("#566F30")


@accept_pose
def add_snake_plant(pot_color: str) -> None:
    _add_pot(pot_color, 0.14, 0.27)
    foliage = Foliage()
    for index in range(20):
        direction = _create_spread_direction(index, uniform(0.05, 0.3))
        foliage.add_leaf(Vector((direction.x * 0.3, direction.y * 0.3, 0.2)), direction, (uniform(0.4, 0.8), 0.065), 0)
    foliage.add_to_scene("#52663A")


@accept_pose
def add_trailing_plant(pot_color: str) -> None:
    """Its vines hang over the front edge of a shelf."""
    _add_pot(pot_color, 0.08, 0.13)
    stalk = create_paint("#66793A")
    foliage = Foliage()
    for index in range(16):
        angle = -index * tau / 30
        direction = Vector((cos(angle), sin(angle), uniform(0.3, 1.6)))
        _add_twig(foliage, _build_stem(UP * 0.13, direction, uniform(0.2, 0.8), 0.5), (0.065, 0.048), stalk)
    foliage.add_to_scene("#557F38")


@accept_pose
def add_bouquet(shape: str, height: float, vase_color: str, leaf_color: str = "#62803F") -> None:
    """Add a vase of `height` with cut branches."""
    add_vase(Pose(), shape, height, vase_color)
    bark = create_paint("#55452F")
    foliage = Foliage()
    length = height * 2.1
    for index in range(6):
        stem = _build_stem(UP * height * 0.88, _create_spread_direction(index, 0.35), length * uniform(0.65, 1), 0.04)
        _add_twig(foliage, stem, (0.055, 0.026), bark, leaves_per_node=1)
        for node in (4, 6, 8):
            direction = _sample_branch_direction(stem, node, 0.5)
            _add_twig(foliage, _build_stem(stem[node], direction, length * 0.35), (0.04, 0.02), bark, leaves_per_node=1)
    foliage.add_to_scene(leaf_color)
