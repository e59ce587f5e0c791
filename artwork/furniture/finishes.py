"""Materials that many rooms share."""

from bpy.types import Material

from artwork.materials.surfaces import create_metal, create_paint, create_wood


def create_oak(axis: str = "x") -> Material:
    return create_wood("#BC9769", axis)


def create_walnut(axis: str = "x") -> Material:
    return create_wood("#6E4A31", axis, roughness=0.35)


def create_varnished_pine(axis: str = "x") -> Material:
    return create_wood("#B4763A", axis, roughness=0.28)


def create_brass() -> Material:
    return create_metal("#D6B26E", 0.26)


def create_black_steel() -> Material:
    return create_paint("#201F1E", 0.38)


def create_cane() -> Material:
    return create_wood("#C79C60", tint=0.3)
