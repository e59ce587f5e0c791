"""Sun, area and point lights."""

from math import radians

import bpy
from bpy.types import Light

from artwork.geometry.transforms import Point, Point2D, add_object, use_frame
from artwork.materials.colors import parse_color


def _create_light(light_type: str, energy: float, color: str) -> Light:
    light = bpy.data.lights.new("light", light_type)
    light.energy, light.color = energy, parse_color(color)[:3]
    return light


def add_sun(azimuth: float, elevation: float, strength: float, color: str = "#FFEBD2", angle: float = 1) -> None:
    """At `azimuth` 0 the sun is at -y, at 90 at +x, at 180 at +y and at -90 at -x. `angle` softens shadows."""
    light = _create_light("SUN", strength, color)
    light.angle = radians(angle)
    with use_frame(yaw=azimuth, pitch=90 - elevation):
        add_object(light)


def add_area_light(center: Point, size: Point2D, watts: float, color: str = "#FFFFFF") -> None:
    """Add a vertical rectangle, invisible to the camera, that emits toward -y of the current frame."""
    light = _create_light("AREA", watts, color)
    light.shape = "RECTANGLE"
    light.size, light.size_y = size
    with use_frame(center, pitch=-90):
        add_object(light).visible_camera = False


def add_point_light(location: Point, watts: float, color: str = "#FFC890", radius: float = 0.04) -> None:
    light = _create_light("POINT", watts, color)
    light.shadow_soft_size = radius
    add_object(light, location)
