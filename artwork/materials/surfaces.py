"""Hard and translucent materials shared by indoor and outdoor scenes."""

from bpy.types import Material

from artwork.materials.graph import MaterialGraph


def create_paint(color: str, roughness: float = 0.5) -> Material:
    return MaterialGraph().build_principled({"Base Color": color, "Roughness": roughness}, color)


def create_metal(color: str, roughness: float = 0.3) -> Material:
    return MaterialGraph().build_principled({"Base Color": color, "Roughness": roughness, "Metallic": 1})


def create_mineral_material(
    color: str, mottle: float = 0.25, scale: float = 4, roughness: float = 0.85, relief: float = 0.002, tint: float = 0
) -> Material:
    """Plaster, concrete, clay, brick or stone. `tint` varies the brightness of each mesh island."""
    graph = MaterialGraph()
    base_color = graph.vary_brightness(color, graph.add_noise(scale, detail=6), mottle)
    inputs = {"Base Color": graph.vary_brightness(base_color, graph.add_island_random(), tint), "Roughness": roughness}
    if relief:
        inputs["Normal"] = graph.add_bump(graph.add_noise(scale * 9, detail=1), relief)
    return graph.build_principled(inputs, color)


def create_wood(color: str, axis: str = "x", roughness: float = 0.42, tint: float = 0.12) -> Material:
    """The grain runs along the object's `axis`; `tint` varies the brightness of each board."""
    graph = MaterialGraph()
    board_random = graph.add_island_random()
    x, y, z = (0.06 if name == axis else 1.0 for name in "xyz")
    coordinates = graph.add_coordinates((x, y, z), offset=graph.add_math("MULTIPLY", board_random, 37))
    figure = graph.add_noise(9, 1, coordinates, distortion=0.5)
    rings = graph.add_math("FRACT", graph.add_math("MULTIPLY", figure, 9))
    base_color = graph.vary_brightness(graph.vary_brightness(color, rings, 0.13), figure, 0.4)
    base_color = graph.vary_brightness(base_color, graph.add_noise(130, 2, coordinates), 0.5)
    inputs = {
        "Base Color": graph.vary_brightness(base_color, board_random, tint),
        "Roughness": graph.add_range(figure, (0, 1), (roughness - 0.12, roughness + 0.12)),
    }
    return graph.build_principled(inputs, color)


def create_marble(color: str, vein_color: str, scale: float = 2) -> Material:
    graph = MaterialGraph()
    noise = graph.add_noise(scale, 5, graph.add_coordinates((0.6, 1.2, 0.8)), distortion=0.9)
    veins = graph.add_range(graph.add_math("ABSOLUTE", graph.add_math("SUBTRACT", noise, 0.5)), (0, 0.035), (0.7, 0))
    base_color = graph.vary_brightness(graph.mix_colors(veins, color, vein_color), noise, 0.2)
    return graph.build_principled({"Base Color": base_color, "Roughness": 0.18}, color)


def create_translucent_material(
    color: str, translucency: float = 0.35, roughness: float = 0.45, tint: float = 0.4
) -> Material:
    """Leaves, curtains and paper. `tint` varies the brightness of each mesh island."""
    graph = MaterialGraph()
    base_color = graph.vary_brightness(color, graph.add_island_random(), tint)
    return graph.build_translucent({"Base Color": base_color, "Roughness": roughness}, translucency)


def create_emitter(color: str, strength: float) -> Material:
    """An emissive surface. It is excluded from light sampling, so pair it with a light to illuminate a scene."""
    return MaterialGraph().build_emitter({"Color": color, "Strength": strength})
