"""Woodland and neighboring houses that hide the horizon."""

from collections.abc import Sequence

from artwork.geometry.transforms import Point2D, use_frame
from artwork.materials.surfaces import create_paint
from artwork.outdoor.buildings.blocks import Facade, add_block
from artwork.outdoor.buildings.details import add_chimney
from artwork.outdoor.buildings.finishes import create_shingles
from artwork.outdoor.buildings.openings import Joinery, Opening
from artwork.outdoor.buildings.roofs import Roof, RoofShape
from artwork.outdoor.buildings.tiling import Tiling
from artwork.outdoor.plants.planting import add_plants, add_row
from artwork.outdoor.plants.shrubs import LAUREL, create_shrub
from artwork.outdoor.plants.trees import LINDEN, OAK, Species, create_tree


def add_woodland(y: float, tree_positions: Sequence[Point2D], species: Sequence[Species] = (OAK, LINDEN)) -> None:
    """Add a shrub belt at `y`, a distant tree line, and full-size trees at `tree_positions`."""
    laurel = create_shrub(LAUREL)
    add_row(laurel, (-34, y), (34, y), 34, 1.5, 0.6)
    add_row(laurel, (-50, -48), (40, -48), 26, 2.4, 0.6)
    for index, mesh in enumerate(map(create_tree, species)):
        add_row(mesh, (-48 + 3 * index, y + 20), (48, y + 20), 13, 0.85, 2)
        add_plants(mesh, tree_positions[index :: len(species)])
        # This row is behind the camera and appears only in window reflections.
        add_row(mesh, (-44 + 4 * index, -52), (30, -52), 9, 0.9, 2)


def add_neighbor(center: Point2D, yaw: float, cladding: Tiling, shape: RoofShape) -> None:
    white = create_paint("#E4E2DA")
    roof = Roof(shape, create_shingles("#4E4C4C", "#6C6661"), white)
    windows = [Opening(x, sill, 1.2, 1.3, sash_count=2) for x in (-1.9, 1.9) for sill in (0.9, 3.4)]
    with use_frame((*center, 0), yaw=yaw):
        facade = Facade(cladding, Joinery(white, white, white, casing_width=0.04, pane_counts=(1, 2)))
        add_block((-3.8, -3.5, 3.8, 3.5), 5.2, facade, roof, windows, windows[:2])
        add_chimney((2.6, 0), 8.2, cladding)
