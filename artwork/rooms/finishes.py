"""Materials of interior walls."""

from bpy.types import Material

from artwork.materials.graph import MaterialGraph
from artwork.materials.surfaces import create_mineral_material


def create_wall_paint(color: str) -> Material:
    return create_mineral_material(color, mottle=0.04, scale=1.5, roughness=0.8, relief=0)


def create_brick() -> Material:
    graph = MaterialGraph()
    clay = graph.add_ramp(
        graph.add_island_random(), [(0, "#5E3A2E"), (0.25, "#8F4E38"), (0.7, "#A8664A"), (1, "#BB8B6C")]
    )
    fine_noise = graph.add_noise(45, 3)
    efflorescence = graph.add_range(graph.add_noise(3.5, 7), (0.5, 0.78), (0, 0.65))
    color = graph.vary_brightness(graph.mix_colors(efflorescence, clay, "#C4B5A3"), fine_noise, 0.5)
    return graph.build_principled(
        {"Base Color": color, "Roughness": 0.9, "Normal": graph.add_bump(fine_noise, 0.006)}, "#9A6450"
    )
