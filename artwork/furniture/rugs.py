"""Rugs, centered on the origin."""

from random import uniform

from PIL import Image

from artwork.geometry.curves import add_tube
from artwork.geometry.meshes import add_surface, thicken_surface
from artwork.geometry.noise import sample_noise
from artwork.geometry.poses import accept_pose
from artwork.geometry.transforms import Point, Point2D
from artwork.materials.surfaces import create_paint
from artwork.materials.textiles import create_fabric


@accept_pose
def add_rug(size: Point2D, pattern: Image.Image | str, has_fringe: bool = False) -> None:
    width, depth = size

    def compute_point(u: float, v: float) -> Point:
        x, y = (u - 0.5) * width, (v - 0.5) * depth
        z = 0.011 + 0.005 * sample_noise(x * 3, y * 5, 0)
        return x + 0.012 * sample_noise(y * 3, x, 1), y + 0.012 * sample_noise(x * 3, y, 2), z

    thicken_surface(add_surface(compute_point, (50, 40), create_fabric(pattern, 85)), 0.012)
    if has_fringe:
        yarn = create_paint("#DDD3BE", 1)
        for index in range(round(depth / 0.025)):
            for u in (0, 1):
                x, y, z = compute_point(u, index * 0.025 / depth)
                add_tube(
                    [(x, y, z), (x + (u - 0.5) * uniform(0.12, 0.17), y + uniform(-0.02, 0.02), 0.004)],
                    0.004,
                    yarn,
                    side_count=4,
                )
