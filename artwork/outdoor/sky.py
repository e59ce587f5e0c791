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


CLEAR = Sky(
    zenith_color="#5B9BE0",
    horizon_color="#D3E4F2",
    cloud_color="#FFFFFF",
    cloud_cover=0.42,
    brightness=1.25,
    ambient_color="#D5E3FA",
    ambient_strength=1.05,
    sun_color="#FFF0D8",
    sun_strength=5.5,
    sun_elevation=40,
)
HAZY = Sky(
    zenith_color="#8DB0D8",
    horizon_color="#E1E7EC",
    cloud_color="#F7F7F7",
    cloud_cover=0.55,
    brightness=1.35,
    ambient_color="#E8EEF8",
    ambient_strength=1.25,
    sun_color="#FFF4E4",
    sun_strength=2.8,
    sun_elevation=42,
    sun_angle=5,
)
OVERCAST = Sky(
    zenith_color="#A7B4C4",
    horizon_color="#DDE1E5",
    cloud_color="#F6F6F6",
    cloud_cover=0.56,
    brightness=1.45,
    ambient_color="#F0F3F8",
    ambient_strength=1.45,
    sun_color="#FFF8EE",
    sun_strength=1.5,
    sun_elevation=48,
    sun_angle=20,
)
GOLDEN = Sky(
    zenith_color="#69A6E0",
    horizon_color="#F6EAD6",
    cloud_color="#FFF0DC",
    cloud_cover=0.38,
    brightness=1.4,
    ambient_color="#DAE2F7",
    ambient_strength=1.0,
    sun_color="#FFD9A8",
    sun_strength=6.5,
    sun_elevation=22,
)
SUNSET = Sky(
    zenith_color="#5F93D0",
    horizon_color="#FFE2BC",
    cloud_color="#FFDCC0",
    cloud_cover=0.42,
    brightness=1.15,
    ambient_color="#D0DAF5",
    ambient_strength=0.75,
    sun_color="#FFC88E",
    sun_strength=5,
    sun_elevation=17,
)
DUSK = Sky(
    zenith_color="#2A5CA8",
    horizon_color="#B8C0D4",
    cloud_color="#DDB8B0",
    cloud_cover=0.36,
    brightness=0.62,
    ambient_color="#B3C3F2",
    ambient_strength=0.55,
    sun_color="#FFC9A8",
    sun_strength=0.5,
    sun_elevation=10,
    sun_angle=25,
)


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
