"""Skies with matching sunlight."""

from dataclasses import dataclass

import bpy
from bpy.types import NodeSocket

from artwork.materials.graph import WorldGraph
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
SUNSET = Sky("#5F93D0", "#FFE2BC", "#FFDCC0", 0.42, 1.15, "#D0DAF5", 0.75, "#FFC88E", 5, 17)
DUSK = Sky("#2A5CA8", "#B8C0D4", "#DDB8B0", 0.36, 0.62, "#B3C3F2", 0.55, "#FFC9A8", 0.5, 10, 25)


def _add_smoothstep(graph: WorldGraph, value: NodeSocket, start: float, end: float) -> NodeSocket:
    return graph.add_node("MapRange", {0: value, 1: start, 2: end}, interpolation_type="SMOOTHSTEP").outputs[0]


def _add_sky_color(graph: WorldGraph, sky: Sky, cloud_seed: float) -> NodeSocket:
    direction = graph.add_node("TexCoord").outputs["Generated"]
    height = graph.add_node("SeparateXYZ", {0: direction}).outputs["Z"]
    gradient = graph.mix_colors(_add_smoothstep(graph, height, 0, 0.52), sky.horizon_color, sky.zenith_color)
    # Dividing by the height projects the clouds onto a plane, so that they shrink toward the horizon.
    divisor = graph.add_math("ADD", height, 0.15)
    position = graph.add_node("VectorMath", {0: direction, 1: divisor}, operation="DIVIDE").outputs[0]
    noise_inputs = {"Vector": position, "W": cloud_seed, "Scale": 1.3, "Detail": 7, "Roughness": 0.6, "Distortion": 0.3}
    noise = graph.add_node("TexNoise", noise_inputs, noise_dimensions="4D").outputs["Fac"]
    cloud_opacity = _add_smoothstep(graph, noise, 0.9 - sky.cloud_cover, 1.16 - sky.cloud_cover)
    return graph.mix_colors(cloud_opacity, gradient, sky.cloud_color)


def set_sky(sky: Sky, sun_azimuth: float, cloud_seed: float = 0) -> None:
    graph = WorldGraph()
    visible = graph.add_background(_add_sky_color(graph, sky, cloud_seed), sky.brightness)
    ambient = graph.add_background(sky.ambient_color, sky.ambient_strength)
    graph.set_surface(graph.mix_shaders(graph.add_node("LightPath").outputs["Is Diffuse Ray"], visible, ambient))
    scene = bpy.context.scene
    # A uniform sky needs no importance sampling, which leaves the light samples to the sun and the lamps.
    scene.world.cycles.sampling_method = "NONE"
    scene.cycles.use_light_tree = True
    scene.cycles.diffuse_bounces = 2
    scene.cycles.max_bounces = 4
    add_sun(sun_azimuth, sky.sun_elevation, sky.sun_strength, sky.sun_color, sky.sun_angle)
