"""Materials that show a Pillow image."""

import bpy
import numpy as np
from bpy.types import Material, NodeSocket
from PIL import Image

from artwork.materials.graph import MaterialGraph


def add_image_texture(graph: MaterialGraph, image: Image.Image, repeat_size: float | None = None) -> NodeSocket:
    """Map `image` by UV, or tile it on all sides every `repeat_size` meters."""
    texture = bpy.data.images.new("texture", image.width, image.height)
    texture.pixels.foreach_set((np.asarray(image.convert("RGBA"), np.float32)[::-1] / 255).ravel())
    texture.pack()
    if repeat_size is None:
        return graph.add_node("TexImage", image=texture).outputs["Color"]
    coordinates = graph.add_coordinates((1 / repeat_size, 1 / repeat_size, 1 / repeat_size))
    return graph.add_node("TexImage", {"Vector": coordinates}, image=texture, projection="BOX").outputs["Color"]


def create_print(image: Image.Image, repeat_size: float | None = None) -> Material:
    graph = MaterialGraph()
    return graph.build_principled({"Base Color": add_image_texture(graph, image, repeat_size), "Roughness": 0.75})
