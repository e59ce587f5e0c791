"""Wall, roof and paving finishes, with their real dimensions in meters."""

from bpy.types import Material

from artwork.geometry.transforms import Point2D
from artwork.materials.surfaces import create_mineral_material, create_paint, create_wood
from artwork.outdoor.buildings.tiling import Tiling
from artwork.outdoor.materials import create_weathered_material

UNJOINTED_RANGE = (60, 60)
"""A tile size larger than any wall, so that no joint is visible."""
SHADOW_COLOR = "#1E1B18"


def create_lap_siding(*colors: str, stain: float = 0.06) -> Tiling:
    material = create_weathered_material(*colors, stain=stain, grain=0.03, roughness=0.55)
    return Tiling(
        material,
        create_paint(SHADOW_COLOR),
        UNJOINTED_RANGE,
        (0.17, 0.17),
        gap=0.006,
        thickness=0.004,
        lap=0.022,
        bevel=0,
    )


def create_battens(color: str, roughness: float = 0.55, spacing: float = 0.36) -> Tiling:
    """Board-and-batten siding or, with a low `roughness`, a standing-seam roof."""
    material = create_weathered_material(color, stain=0.06, grain=0.02, roughness=roughness)
    return Tiling(
        material, material, UNJOINTED_RANGE, (spacing, spacing), gap=spacing - 0.045, thickness=0.032, is_vertical=True
    )


def create_boards(color: str, width: float = 0.12, is_vertical: bool = True, tint: float = 0.28) -> Tiling:
    material = create_wood(color, "z" if is_vertical else "x", 0.65, tint)
    backing = create_paint(SHADOW_COLOR)
    return Tiling(
        material,
        backing,
        UNJOINTED_RANGE,
        (width, width),
        gap=0.011,
        thickness=0.02,
        unevenness=0.004,
        is_vertical=is_vertical,
    )


def create_brickwork(*colors: str, mortar_color: str = "#B5AC9C", stain: float = 0.25) -> Tiling:
    material = create_weathered_material(*colors, stain=stain, grain=0.35)
    return Tiling(
        material,
        create_mineral_material(mortar_color),
        (0.23, 0.23),
        (0.078, 0.078),
        gap=0.011,
        thickness=0.004,
        unevenness=0.004,
    )


def create_stonework(*colors: str) -> Tiling:
    material = create_weathered_material(*colors, stain=0.15, grain=0.35)
    return Tiling(
        material, create_paint("#80786A"), (0.22, 0.62), (0.08, 0.22), gap=0.011, unevenness=0.028, bevel=0.008
    )


def create_stucco(color: str, stain: float = 0.1) -> Tiling:
    material = create_weathered_material(color, stain=stain, grain=0.12, roughness=0.95)
    return Tiling(material, material, UNJOINTED_RANGE, UNJOINTED_RANGE, gap=0, thickness=0.01, unevenness=0, bevel=0)


def create_shingles(*colors: str, stain: float = 0.3) -> Tiling:
    material = create_weathered_material(*colors, stain=stain, grain=0.3, roughness=0.9)
    return Tiling(
        material,
        create_paint(SHADOW_COLOR),
        (0.18, 0.38),
        (0.19, 0.19),
        gap=0.005,
        thickness=0.004,
        lap=0.016,
        unevenness=0.007,
    )


def create_barrel_tiles() -> Tiling:
    material = create_weathered_material("#9C4E2E", "#C47044", "#DB9C6C")
    backing = create_paint("#6E3620")
    return Tiling(
        material,
        backing,
        (0.42, 0.42),
        (0.26, 0.26),
        gap=0.04,
        thickness=0.07,
        lap=0.03,
        unevenness=0.01,
        bevel=0.06,
        is_vertical=True,
    )


def create_slabs(material: Material, size: Point2D, joint_color: str = "#5E594C", gap: float = 0.012) -> Tiling:
    length, width = size
    return Tiling(
        material,
        create_paint(joint_color, 1),
        (length, length),
        (width, width),
        gap=gap,
        thickness=0.012,
        unevenness=0.004,
    )
