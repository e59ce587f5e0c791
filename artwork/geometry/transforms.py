"""Nested coordinate frames. Units are meters and degrees; z points up, and a model's front faces -y."""

from collections.abc import Iterator
from contextlib import contextmanager
from math import radians

import bpy
from bpy.types import ID, Object
from mathutils import Euler, Matrix

Point = tuple[float, float, float]
Point2D = tuple[float, float]
ORIGIN: Point = (0, 0, 0)

_frame_stack = [Matrix.Identity(4)]


@contextmanager
def use_frame(
    location: Point = ORIGIN, yaw: float = 0, pitch: float = 0, roll: float = 0, scale: float | Point = 1
) -> Iterator[None]:
    """Transform every object added in the block: roll about y, then pitch about x, then yaw about z."""
    rotation = Euler((radians(pitch), radians(roll), radians(yaw)), "YXZ")
    scales = scale if isinstance(scale, tuple) else (scale, scale, scale)
    _frame_stack.append(_frame_stack[-1] @ Matrix.LocRotScale(location, rotation, scales))
    try:
        yield
    finally:
        _frame_stack.pop()


def add_object(data: ID, location: Point = ORIGIN) -> Object:
    """Link mesh, light or camera data in the current frame. Objects that share mesh data are instanced."""
    scene_object = bpy.data.objects.new(data.name, data)
    scene_object.matrix_world = _frame_stack[-1] @ Matrix.Translation(location)
    bpy.context.scene.collection.objects.link(scene_object)
    return scene_object
