"""The ground and its paving, mulch and gravel."""

from artwork.geometry.meshes import add_mesh
from artwork.geometry.polygons import Outline
from artwork.geometry.solids import add_box, add_prism
from artwork.geometry.transforms import use_frame
from artwork.outdoor.buildings.tiling import Tiling, add_tiling
from artwork.outdoor.materials import create_aggregate
from artwork.outdoor.plants.sampling import Palette

MULCH = ("#241A14", "#4C3828")
PALE_GRAVEL = ("#B0A590", "#D8CEBA", "#F0E9DA")
DARK_GRAVEL = ("#34363A", "#6C6E70")


def add_paving(outline: Outline, tiling: Tiling, z: float = 0.025) -> Outline:
    """Pave a convex, counterclockwise `outline` and return it, for `add_lawn` to exclude."""
    with use_frame((0, 0, z), pitch=-90):
        add_prism(outline, (0.002, z), tiling.material)
        add_tiling(outline, tiling)
    return outline


def add_ground_cover(outline: Outline, colors: Palette = MULCH, z: float = 0.012) -> Outline:
    """Cover `outline` with mulch or gravel and return it, for `add_lawn` to exclude."""
    add_mesh([(x, y, z) for x, y in outline], [range(len(outline))], create_aggregate(*colors))
    return outline


def add_ground(colors: Palette, particle_scale: float = 45) -> None:
    add_box((0, 0, -0.5), (400, 400, 1), create_aggregate(*colors, scale=particle_scale), bevel=0)
