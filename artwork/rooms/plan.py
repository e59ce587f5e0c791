"""The dimensions and openings of a room.

The back wall lies at y = 0 and the room extends toward -y, centered on x = 0.
"""

from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import Literal

from artwork.geometry.transforms import Point2D, use_frame

Wall = Literal["back", "left", "right", "front"]
WALLS: tuple[Wall, ...] = ("back", "left", "right", "front")
WALL_THICKNESS = 0.22
TRIM_COLOR = "#F0EEE8"
SURFACE_INDICES = {"back": 1, "left": 2, "right": 3, "front": 4, "ceiling": 5, "floor": 6}


@dataclass(frozen=True)
class Opening:
    wall: Wall
    position: float
    """The center's x on the back and front walls, and its y on the side walls."""
    width: float = 1.5
    bottom: float = 0.6
    top: float = 2.4
    kind: Literal["window", "niche", "door"] = "window"
    is_arched: bool = False
    pane_counts: tuple[int, int] = (2, 3)
    frame_color: str = TRIM_COLOR
    has_casing: bool = True

    @property
    def center(self) -> float:
        """The center's x in the frame of `Room.use_wall`."""
        return self.position if self.wall in ("back", "left") else -self.position

    @property
    def x_range(self) -> Point2D:
        return self.center - self.width / 2, self.center + self.width / 2

    @property
    def spring_height(self) -> float:
        """The height at which the straight sides end."""
        return self.top - self.width / 2 if self.is_arched else self.top


@dataclass(frozen=True)
class Room:
    width: float = 5
    depth: float = 5.5
    height: float = 2.8
    openings: tuple[Opening, ...] = ()

    def use_wall(self, wall: Wall) -> AbstractContextManager[None]:
        """Enter a frame in which `wall` lies at y = 0 and faces -y, like the back wall."""
        x, y, yaw = {
            "back": (0, 0, 0),
            "left": (-self.width / 2, 0, 90),
            "right": (self.width / 2, 0, -90),
            "front": (0, -self.depth, 180),
        }[wall]
        return use_frame((x, y, 0), yaw=yaw)

    def get_extent(self, wall: Wall) -> Point2D:
        """Return the wall's x range in the frame of `use_wall`."""
        return {"left": (-self.depth, 0), "right": (0, self.depth)}.get(wall, (-self.width / 2, self.width / 2))

    def get_openings(self, wall: Wall) -> list[Opening]:
        return sorted((opening for opening in self.openings if opening.wall == wall), key=lambda item: item.center)

    def get_solid_spans(self, wall: Wall, z_range: Point2D) -> list[Point2D]:
        """Return the x ranges of `wall` that no opening interrupts within `z_range`."""
        start, end = self.get_extent(wall)
        edges = [start]
        for opening in self.get_openings(wall):
            if opening.bottom < z_range[1] and opening.top > z_range[0]:
                edges += opening.x_range
        return list(zip(edges[::2], [*edges[1::2], end], strict=True))
