"""Kitchen equipment and a television, with their backs at y = 0."""

from itertools import product

from artwork.geometry.borders import add_rectangular_frame
from artwork.geometry.curves import add_tube, smooth_path
from artwork.geometry.poses import Pose, accept_pose
from artwork.geometry.solids import add_box, add_cylinder, add_lathe, add_sphere
from artwork.geometry.transforms import use_frame
from artwork.materials.surfaces import create_metal, create_paint

ENAMEL_COLOR = "#E6E0CE"
STEEL_COLOR = "#C4C4C2"


@accept_pose
def add_stove() -> None:
    enamel = create_paint(ENAMEL_COLOR, 0.25)
    black = create_paint("#1B1A19", 0.15)
    add_box((0, -0.3, 0.46), (0.59, 0.6, 0.9), enamel, bevel=0.01)
    add_box((0, -0.04, 0.97), (0.59, 0.07, 0.14), enamel, bevel=0.012)
    add_box((0, -0.61, 0.47), (0.56, 0.03, 0.54), enamel, bevel=0.01)
    add_box((0, -0.625, 0.44), (0.42, 0.008, 0.3), black)
    add_tube([(-0.24, -0.655, 0.68), (0.24, -0.655, 0.68)], 0.011, create_metal(STEEL_COLOR))
    for index in range(5):
        add_sphere((index * 0.1 - 0.2, -0.6, 0.82), 0.021, black)
    for x, y in product((-0.14, 0.14), (-0.2, -0.45)):
        add_cylinder((x, y, 0.91), 0.09, 0.012, black)
    add_box((0, -0.24, 1.62), (0.6, 0.48, 0.12), enamel, bevel=0.015)


@accept_pose
def add_refrigerator() -> None:
    enamel = create_paint(ENAMEL_COLOR, 0.25)
    add_box((0, -0.3, 0.86), (0.66, 0.58, 1.68), enamel, bevel=0.015)
    for z, height, handle_z in ((0.63, 1.12, 0.98), (1.45, 0.49, 1.38)):
        add_box((0, -0.625, z), (0.66, 0.06, height), enamel, bevel=0.02)
        add_box((-0.27, -0.67, handle_z), (0.025, 0.035, 0.26), create_paint("#5B4630"), bevel=0.008)
    for x, z, color in ((0.02, 1.46, "#F1E6A8"), (0.17, 1.38, "#F4F2EC"), (0.08, 1.0, "#B9D0DA")):
        with use_frame((x, -0.656, z), roll=x * 60 - 6):
            add_box((0, 0, 0), (0.1, 0.001, 0.13), create_paint(color), bevel=0)
            add_sphere((0, 0, 0.05), 0.01, create_paint("#A8392C"))


@accept_pose
def add_sink() -> None:
    """The origin lies on the countertop."""
    steel = create_metal(STEEL_COLOR, 0.25)
    with use_frame((0, -0.33, 0), pitch=-90):
        add_rectangular_frame(Pose(), (0.7, 0.42), steel, 0.03, 0.012)
    add_box((0, -0.33, 0), (0.66, 0.38, 0.004), create_metal("#6C6C6A", 0.35), bevel=0)
    add_tube(smooth_path([(0, -0.09, 0), (0, -0.09, 0.3), (0, -0.27, 0.3), (0, -0.27, 0.19)]), 0.012, steel)
    for x in (-0.1, 0.1):
        add_cylinder((x, -0.09, 0), 0.022, 0.06, steel)


@accept_pose
def add_kettle(color: str) -> None:
    enamel = create_paint(color, 0.2)
    add_lathe(smooth_path([(0.09, 0), (0.11, 0.05), (0.07, 0.14), (0, 0.15)]), enamel)
    add_tube([(0.07, 0, 0.06), (0.15, 0, 0.14)], 0.018, enamel, 0.009)
    add_tube(
        smooth_path([(-0.06, 0, 0.12), (-0.07, 0, 0.23), (0.07, 0, 0.23), (0.06, 0, 0.12)]),
        0.008,
        create_paint("#1B1A19"),
    )


@accept_pose
def add_tube_television() -> None:
    add_box((0, -0.22, 0.25), (0.62, 0.42, 0.5), create_paint("#2B2A29", 0.4), bevel=0.02)
    add_box((0, -0.42, 0.28), (0.52, 0.05, 0.38), create_paint("#39423F", 0.08), bevel=0.024)
    for index in range(4):
        add_sphere((0.1 + index * 0.04, -0.43, 0.045), 0.008, create_metal(STEEL_COLOR))
