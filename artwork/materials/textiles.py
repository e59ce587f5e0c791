"""Fabric, velvet, leather and lampshades."""

from bpy.types import Material
from PIL import Image

from artwork.materials.graph import MaterialGraph
from artwork.materials.images import add_image_texture


def create_fabric(color: str | Image.Image, yarn_scale: float = 170, repeat_size: float | None = None) -> Material:
    """A woven fabric of one color or a pattern. A `yarn_scale` near 80 gives boucle or carpet."""
    graph = MaterialGraph()
    flat_color = color if isinstance(color, str) else add_image_texture(graph, color, repeat_size)
    yarn = graph.add_noise(yarn_scale, detail=1)
    inputs = {
        "Base Color": graph.vary_brightness(graph.vary_brightness(flat_color, yarn, 0.5), graph.add_noise(14, 3), 0.14),
        "Roughness": 0.95,
        "Specular IOR Level": 0.1,
        "Normal": graph.add_bump(yarn, 0.3 / yarn_scale),
    }
    return graph.build_principled(inputs, flat_color)


def create_velvet(color: str) -> Material:
    graph = MaterialGraph()
    pile = graph.vary_brightness(color, graph.add_noise(11, 6, distortion=1.2), 0.75)
    pile = graph.vary_brightness(pile, graph.add_noise(150, 1), 0.45)
    base_color = graph.vary_brightness(pile, graph.add_node("LayerWeight", {"Blend": 0.55}).outputs["Facing"], 0.55)
    inputs = {"Base Color": base_color, "Roughness": 0.8, "Specular IOR Level": 0.1, "Sheen Tint": color}
    return graph.build_principled({**inputs, "Sheen Weight": 1, "Sheen Roughness": 0.4}, color)


def create_leather(color: str) -> Material:
    graph = MaterialGraph()
    patina = graph.add_noise(7, 5)
    inputs = {
        "Base Color": graph.vary_brightness(color, patina, 0.65),
        "Roughness": graph.add_range(patina, (0, 1), (0.28, 0.55)),
        "Normal": graph.add_bump(graph.add_noise(28, 2, distortion=1), 0.0012),
    }
    return graph.build_principled(inputs, color)


def create_lampshade(color: str, emission_strength: float) -> Material:
    """A lit shade that dims toward its silhouette, so that it keeps its form instead of clipping to white."""
    graph = MaterialGraph()
    graph.disable_light_sampling()
    facing = graph.add_node("LayerWeight", {"Blend": 0.5}).outputs["Facing"]
    emission = graph.add_ramp(facing, [(0, "#FFDFAE"), (0.8, "#C98A48")])
    return graph.build_principled(
        {"Base Color": color, "Roughness": 0.9, "Emission Color": emission, "Emission Strength": emission_strength}
    )
