"""The scene's camera."""

from math import atan2, degrees, hypot

import bpy
from bpy.types import Object

from artwork.geometry.transforms import Point, add_object, use_frame

SENSOR_WIDTH_MM = 36


def add_camera(location: Point, target: Point, focal_length: float = 33) -> Object:
    """Add a level camera that centers `target` by lens shift, which keeps verticals parallel."""
    x, y, z = (end - start for start, end in zip(location, target, strict=True))
    camera = bpy.data.cameras.new("camera")
    camera.lens, camera.sensor_width = focal_length, SENSOR_WIDTH_MM
    camera.shift_y = z / hypot(x, y) * focal_length / SENSOR_WIDTH_MM
    with use_frame(location, yaw=degrees(atan2(-x, y)), pitch=90):
        bpy.context.scene.camera = add_object(camera)
    return bpy.context.scene.camera
