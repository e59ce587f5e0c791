"""Materials that only outdoor scenes use."""

from collections.abc import Sequence

from bpy.types import Material, NodeSocket

from artwork.materials.graph import MaterialGraph

COLOR_ATTRIBUTE = "plant_color"
FIXTURE_COLOR = "#1C1C1C"


def _add_palette(graph: MaterialGraph, factor: NodeSocket, colors: Sequence[str]) -> NodeSocket:
    return graph.add_ramp(factor, [(index / max(1, len(colors) - 1), color) for index, color in enumerate(colors)])


def create_foliage_material(gloss: float) -> Material:
    """Read the color from the mesh's COLOR_ATTRIBUTE, and the translucency from its alpha."""
    graph = MaterialGraph()
    attribute = graph.add_node("Attribute", attribute_name=COLOR_ATTRIBUTE)
    color = graph.vary_brightness(attribute.outputs["Color"], graph.add_node("ObjectInfo").outputs["Random"], 0.18)
    transmitted_color = graph.add_node("MixRGB", {0: 1, 1: color, 2: (1.7, 1.65, 1.0, 1)}, blend_type="MULTIPLY")
    shader = graph.mix_shaders(
        attribute.outputs["Alpha"],
        graph.add_node("BsdfDiffuse", {"Color": color}).outputs[0],
        graph.add_node("BsdfTranslucent", {"Color": transmitted_color.outputs[0]}).outputs[0],
    )
    highlight = graph.add_node("BsdfAnisotropic", {"Roughness": 0.45}).outputs[0]
    return graph.build_material(graph.mix_shaders(gloss, shader, highlight))


def create_weathered_material(*colors: str, stain: float = 0.2, grain: float = 0.2, roughness: float = 0.8) -> Material:
    """Give each mesh island a color along `colors`. `stain` and `grain` scale coarse and fine brightness noise."""
    graph = MaterialGraph()
    color = _add_palette(graph, graph.add_island_random(), colors)
    color = graph.vary_brightness(color, graph.add_noise(1.1, 5, graph.add_coordinates((1, 1, 0.4))), stain * 2)
    color = graph.vary_brightness(color, graph.add_noise(22, 3), grain * 2)
    inputs = {"Base Color": color, "Roughness": roughness, "Specular IOR Level": 0.3}
    return graph.build_principled(inputs, colors[len(colors) // 2])


def create_aggregate(*colors: str, scale: float = 45) -> Material:
    """Gravel, mulch or soil, with `scale` particles per meter."""
    graph = MaterialGraph()
    cells = graph.add_node("TexVoronoi", {"Vector": graph.add_coordinates(), "Scale": scale})
    color = _add_palette(graph, graph.add_node("SeparateColor", {0: cells.outputs["Color"]}).outputs[0], colors)
    color = graph.vary_brightness(color, graph.add_math("SUBTRACT", 1, cells.outputs["Distance"]), 0.5)
    color = graph.vary_brightness(color, graph.add_noise(1.2, 4), 0.35)
    return graph.build_diffuse(color)


def create_glazing(reflectance: float) -> Material:
    graph = MaterialGraph()
    reflection = graph.add_node("BsdfAnisotropic", {"Roughness": 0.01, "Color": "#FFFFFF"}).outputs[0]
    return graph.build_material(
        graph.mix_shaders(reflectance, graph.add_node("BsdfTransparent").outputs[0], reflection)
    )


def create_water(color: str) -> Material:
    graph = MaterialGraph()
    ripples = graph.add_noise(4, 1, distortion=1.2)
    inputs = {"Roughness": 0.02, "IOR": 1.6, "Normal": graph.add_bump(ripples, 0.004)}
    return graph.build_principled({"Base Color": graph.vary_brightness(color, ripples, 0.6), **inputs}, color)


def create_lit_interior(color: str, strength: float) -> Material:
    """A wall whose emission varies with noise, which imitates lamplight without adding a light to sample."""
    graph = MaterialGraph()
    graph.disable_light_sampling()
    noise = graph.add_noise(0.55, 0, graph.add_node("NewGeometry").outputs["Position"])
    emission = graph.add_range(noise, (0.3, 0.7), (0.1 * strength, 1.2 * strength))
    return graph.build_principled({"Base Color": color, "Emission Color": "#FFB468", "Emission Strength": emission})
