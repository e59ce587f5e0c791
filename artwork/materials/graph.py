"""Builders for the Cycles node graphs of materials and of the world."""

from collections.abc import Mapping, Sequence

import bpy
from bpy.types import Material, Node, NodeSocket, NodeTree

from artwork.geometry.transforms import Point
from artwork.materials.colors import parse_color

Inputs = Mapping[str, object] | Mapping[int, object]


class ShaderGraph:
    def __init__(self, tree: NodeTree) -> None:
        self.tree = tree

    def add_node(self, node_type: str, inputs: Inputs | None = None, **properties: object) -> Node:
        """Add a `ShaderNode<node_type>`. An input is a socket, a hex color or a constant."""
        node = self.tree.nodes.new(f"ShaderNode{node_type}")
        for name, value in properties.items():
            setattr(node, name, value)
        for key, value in (inputs or {}).items():
            if isinstance(value, NodeSocket):
                self.tree.links.new(value, node.inputs[key])
            else:
                node.inputs[key].default_value = parse_color(value) if isinstance(value, str) else value
        return node

    def add_math(self, operation: str, *operands: object) -> NodeSocket:
        return self.add_node("Math", dict(enumerate(operands)), operation=operation).outputs[0]

    def add_range(self, value: NodeSocket, source: tuple[float, float], target: tuple[float, float]) -> NodeSocket:
        return self.add_node("MapRange", dict(enumerate((value, *source, *target)))).outputs[0]

    def add_island_random(self) -> NodeSocket:
        """Return a value in [0, 1) that is constant on each mesh island and differs between objects."""
        island = self.add_node("NewGeometry").outputs["Random Per Island"]
        return self.add_math("FRACT", self.add_math("ADD", island, self.add_node("ObjectInfo").outputs["Random"]))

    def add_coordinates(self, scale: Point = (1, 1, 1), space: str = "Object", offset: object = None) -> NodeSocket:
        inputs = {0: self.add_node("TexCoord").outputs[space], 1: scale, 2: offset or (0, 0, 0)}
        return self.add_node("VectorMath", inputs, operation="MULTIPLY_ADD").outputs[0]

    def add_noise(
        self, scale: float, detail: float = 2, coordinates: NodeSocket | None = None, distortion: float = 0
    ) -> NodeSocket:
        vector = coordinates or self.add_coordinates()
        inputs = {"Vector": vector, "Scale": scale, "Detail": detail, "Roughness": 0.62, "Distortion": distortion}
        return self.add_node("TexNoise", inputs).outputs["Fac"]

    def add_ramp(self, factor: NodeSocket, stops: Sequence[tuple[float, str]]) -> NodeSocket:
        node = self.add_node("ValToRGB", {"Fac": factor})
        elements = node.color_ramp.elements
        elements.remove(elements[1])
        elements[0].position, elements[0].color = stops[0][0], parse_color(stops[0][1])
        for position, color in stops[1:]:
            elements.new(position).color = parse_color(color)
        return node.outputs["Color"]

    def mix_colors(self, factor: object, first: object, second: object) -> NodeSocket:
        return self.add_node("MixRGB", {0: factor, 1: first, 2: second}).outputs[0]

    def vary_brightness(self, color: object, factor: NodeSocket, amount: float) -> NodeSocket:
        """Scale `color` from 1 - amount to 1 + amount as `factor` goes from 0 to 1."""
        gain = self.add_range(factor, (0, 1), (1 - amount, 1 + amount))
        return self.add_node("MixRGB", {0: 1, 1: color, 2: gain}, blend_type="MULTIPLY").outputs[0]

    def add_bump(self, height: NodeSocket, distance: float) -> NodeSocket:
        return self.add_node("Bump", {"Height": height, "Distance": distance}).outputs[0]

    def mix_shaders(self, factor: object, first: NodeSocket, second: NodeSocket) -> NodeSocket:
        return self.add_node("MixShader", {0: factor, 1: first, 2: second}).outputs[0]


class WorldGraph(ShaderGraph):
    def __init__(self) -> None:
        super().__init__(bpy.context.scene.world.node_tree)

    def add_background(self, color: object, strength: float) -> NodeSocket:
        return self.add_node("Background", {"Color": color, "Strength": strength}).outputs[0]

    def set_surface(self, shader: NodeSocket) -> None:
        self.tree.links.new(shader, self.tree.nodes["World Output"].inputs["Surface"])


class MaterialGraph(ShaderGraph):
    def __init__(self) -> None:
        self.material = bpy.data.materials.new("material")
        self.material.use_nodes = True
        self.material.node_tree.nodes.clear()
        super().__init__(self.material.node_tree)

    def disable_light_sampling(self) -> None:
        """Exclude the material's emission from light sampling, which leaves the samples to the scene's lights."""
        self.material.cycles.emission_sampling = "NONE"

    def build_material(self, shader: NodeSocket) -> Material:
        self.add_node("OutputMaterial", {"Surface": shader})
        return self.material

    def build_principled(self, inputs: Inputs, bounce_color: object = None) -> Material:
        """Diffuse rays see a flat `bounce_color` when one is given, which skips the texture evaluation."""
        shader = self.add_node("BsdfPrincipled", inputs).outputs[0]
        if bounce_color is not None:
            flat_shader = self.add_node("BsdfDiffuse", {"Color": bounce_color}).outputs[0]
            shader = self.mix_shaders(self.add_node("LightPath").outputs["Is Diffuse Ray"], shader, flat_shader)
        return self.build_material(shader)

    def build_diffuse(self, color: object) -> Material:
        return self.build_material(self.add_node("BsdfDiffuse", {"Color": color}).outputs[0])

    def build_translucent(self, inputs: Mapping[str, object], translucency: float) -> Material:
        """Mix a principled shader of `inputs` with diffuse transmission of its base color."""
        reflection = self.add_node("BsdfPrincipled", inputs).outputs[0]
        transmission = self.add_node("BsdfTranslucent", {"Color": inputs["Base Color"]}).outputs[0]
        return self.build_material(self.mix_shaders(translucency, reflection, transmission))

    def build_emitter(self, inputs: Inputs) -> Material:
        self.disable_light_sampling()
        return self.build_material(self.add_node("Emission", inputs).outputs[0])
