"""Vases, bowls and candles."""

from bpy.types import Material

from artwork.geometry.curves import smooth_path
from artwork.geometry.meshes import thicken_surface
from artwork.geometry.poses import accept_pose
from artwork.geometry.solids import add_cylinder, add_lathe
from artwork.geometry.transforms import Point2D
from artwork.materials.surfaces import create_mineral_material, create_paint

VASE_PROFILES: dict[str, list[Point2D]] = {
    "moon": [(0.2, 0), (0.52, 0.25), (0.52, 0.7), (0.16, 0.9), (0.19, 1)],
    "bottle": [(0.2, 0), (0.28, 0.2), (0.26, 0.55), (0.06, 0.66), (0.07, 1)],
    "urn": [(0.17, 0), (0.28, 0.25), (0.44, 0.7), (0.13, 0.86), (0.22, 1)],
    "gourd": [(0.2, 0), (0.42, 0.25), (0.08, 0.52), (0.3, 0.72), (0.08, 0.9), (0.1, 1)],
    "beaker": [(0.22, 0), (0.27, 0.1), (0.27, 0.6), (0.24, 1)],
}


@accept_pose
def add_vase(shape: str, height: float, color: str, roughness: float = 0.65) -> None:
    profile = [(radius * height, z * height) for radius, z in smooth_path(VASE_PROFILES[shape])]
    lip_radius = profile[-1][0] - 0.006
    profile += [(lip_radius, height), (lip_radius * 0.8, height * 0.85), (0, height * 0.85)]
    add_lathe(profile, create_mineral_material(color, 0.3, 14, roughness, relief=0.0005))


@accept_pose
def add_bowl(radius: float, material: Material) -> None:
    profile = smooth_path([(radius * 0.35, 0.004), (radius * 0.9, radius * 0.12), (radius, radius * 0.5)])
    thicken_surface(add_lathe([(0, 0.004), *profile], material), 0.008)


@accept_pose
def add_candles(holder: Material) -> None:
    for x, y, height in ((0, 0, 0.16), (0.08, 0.04, 0.1)):
        add_lathe(
            [(0.035, 0), (0.03, 0.008), (0.007, 0.02), (0.007, height - 0.03), (0.016, height)], holder, (x, y, 0)
        )
        add_cylinder((x, y, height - 0.01), 0.01, 0.19, create_paint("#EFE6D2"))
