"""Skies with matching sunlight."""

from dataclasses import dataclass

import bpy
from bpy.types import NodeSocket, NodeTree

from artwork.materials.graph import add_shader_node
from artwork.rendering.lights import add_sun


@dataclass(frozen=True)
class Sky:
    zenith_color: str
    horizon_color: str
    cloud_color: str
    cloud_cover: float
    brightness: float
    """Radiance of the sky that the camera sees. It is independent of the light, as with a graduated filter."""
    ambient_color: str
    ambient_strength: float
    sun_color: str
    sun_strength: float
    sun_elevation: float
    sun_angle: float = 1


CLEAR = Sky("#5B9BE0", "#D3E4F2", "#FFFFFF", 0.42, 1.25, "#D5E3FA", 1.05, "#FFF0D8", 5.5, 40)
HAZY = Sky("#8DB0D8", "#E1E7EC", "#F7F7F7", 0.55, 1.35, "#E8EEF8", 1.25, "#FFF4E4", 2.8, 42, 5)
OVERCAST = Sky("#A7B4C4", "#DDE1E5", "#F6F6F6", 0.56, 1.45, "#F0F3F8", 1.45, "#FFF8EE", 1.5, 48, 20)
GOLDEN = Sky("#69A6E0", "#F6EAD6", "#FFF0DC", 0.38, 1.4, "#DAE2F7", 1.0, "#FFD9A8", 6.5, 22)
SUNSET = Sky("#5F93D0", "#FFE2BC", "#FFDCC0", 0.42, 1.15, "#D0DAF5", 0.75, "#FFC88E", 5, 17, 1)
DUSK = Sky("#2A5CA8", "#B8C0D4", "#DDB8B0", 0.36, 0.62, "#B3C3F2", 0.55, "#FFC9A8", 0.5, 10, 25)


def _add_range(tree: NodeTree, value: NodeSocket, start: float, end: float) -> NodeSocket:
    return add_shader_node(tree, "MapRange", {0: value, 1: start, 2: end}, interpolation_type="SMOOTHSTEP").outputs[0]


def _add_sky_color(tree: NodeTree, sky: Sky, cloud_seed: float) -> NodeSocket:
    direction = add_shader_node(tree, "TexCoord").outputs["Generated"]
    height = add_shader_node(tree, "SeparateXYZ", {0: direction}).outputs["Z"]
    gradient = {0: _add_range(tree, height, 0, 0.52), 1: sky.horizon_color, 2: sky.zenith_color}
    # Dividing by the height projects the clouds onto a plane, so that they shrink toward the horizon.
    divisor = add_shader_node(tree, "Math", {0: height, 1: 0.15}, operation="ADD").outputs[0]
    position = add_shader_node(tree, "VectorMath", {0: direction, 1: divisor}, operation="DIVIDE").outputs[0]
    noise_inputs = {"Vector": position, "W": cloud_seed, "Scale": 1.3, "Detail": 7, "Roughness": 0.6, "Distortion": 0.3}
    noise = add_shader_node(tree, "TexNoise", noise_inputs, noise_dimensions="4D").outputs["Fac"]
    clouds = {
        0: _add_range(tree, noise, 0.9 - sky.cloud_cover, 1.16 - sky.cloud_cover),
        1: add_shader_node(tree, "MixRGB", gradient).outputs[0],
        2: sky.cloud_color,
    }
    return add_shader_node(tree, "MixRGB", clouds).outputs[0]


def set_sky(sky: Sky, sun_azimuth: float, cloud_seed: float = 0) -> None:
    scene = bpy.context.scene
    tree = scene.world.node_tree
    visible = {"Color": _add_sky_color(tree, sky, cloud_seed), "Strength": sky.brightness}
    ambient = {"Color": sky.ambient_color, "Strength": sky.ambient_strength}
    shaders = {
        0: add_shader_node(tree, "LightPath").outputs["Is Diffuse Ray"],
        1: add_shader_node(tree, "Background", visible).outputs[0],
        2: add_shader_node(tree, "Background", ambient).outputs[0],
    }
    tree.links.new(add_shader_node(tree, "MixShader", shaders).outputs[0], tree.nodes["World Output"].inputs["Surface"])
    # Bounce rays find a uniform sky without help, which leaves the light samples to the sun and the lamps.
    scene.world.cycles.sampling_method = "NONE"
    scene.cycles.use_light_tree = True
    scene.cycles.diffuse_bounces = 2
    scene.cycles.max_bounces = 4
    add_sun(sun_azimuth, sky.sun_elevation, sky.sun_strength, sky.sun_color, sky.sun_angle)
