"""Outdoor sofas."""

from random import uniform

from artwork.geometry.solids import Box, add_boxes
from artwork.geometry.transforms import Point, use_frame
from artwork.geometry.upholstery import add_cushion, add_pillow
from artwork.materials.surfaces import create_wood
from artwork.materials.textiles import create_fabric

TEAK_COLOR = "#8F6642"


def add_outdoor_sofa(location: Point, yaw: float, seat_count: int, pillow_colors: tuple[str, ...] = ()) -> None:
    width = seat_count * 0.78
    canvas = create_fabric("#DDD5C4")
    frame: list[Box] = [((0, 0, 0.22), (width, 0.8, 0.07)), ((0, 0.39, 0.6), (width, 0.04, 0.07))]
    for x in (-width / 2 - 0.03, width / 2 + 0.03):
        frame += [((x, y, 0.3), (0.055, 0.055, 0.6)) for y in (-0.37, 0.38)]
        frame.append(((x, 0, 0.615), (0.08, 0.84, 0.035)))
    with use_frame(location, yaw=yaw):
        add_boxes(frame, create_wood(TEAK_COLOR), bevel=0.006)
        for index in range(seat_count):
            x = (index + 0.5) * 0.78 - width / 2
            add_cushion((x, -0.02, 0.33), (0.77, 0.78, 0.15), canvas, piping=True)
            with use_frame((x, 0.27, 0.63), pitch=78):
                add_cushion((0, 0, 0), (0.75, 0.44, 0.14), canvas, bulge=0.04, piping=True)
        for index, color in enumerate(pillow_colors):
            x = width * ((index + 0.5) / len(pillow_colors) - 0.5) * 1.1
            add_pillow(
                (x, uniform(-0.04, 0.04), 0.41), create_fabric(color), (0.46, 0.44), uniform(16, 28), uniform(-16, 16)
            )
