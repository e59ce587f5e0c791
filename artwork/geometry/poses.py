"""Positioning of models that are built around their own origin."""

from collections.abc import Callable
from typing import Concatenate, NamedTuple, ParamSpec

from artwork.geometry.transforms import use_frame

Parameters = ParamSpec("Parameters")


class Pose(NamedTuple):
    x: float = 0
    y: float = 0
    z: float = 0
    yaw: float = 0
    scale: float = 1


def accept_pose(add_model: Callable[Parameters, None]) -> Callable[Concatenate[Pose, Parameters], None]:
    """Give `add_model` a leading `pose` parameter that positions everything it adds."""

    def add_posed_model(pose: Pose, /, *args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        with use_frame((pose.x, pose.y, pose.z), yaw=pose.yaw, scale=pose.scale):
            add_model(*args, **kwargs)

    return add_posed_model
