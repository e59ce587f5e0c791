"""Path tracing with Cycles."""

import random
from pathlib import Path
from tempfile import TemporaryDirectory

import bpy
import numpy as np
from numpy.typing import NDArray

FloatImage = NDArray[np.float32]
Size = tuple[int, int]


def reset_scene() -> None:
    """Start an empty scene and seed `random`, so that a scene script builds the same geometry on every run."""
    random.seed(0)
    bpy.ops.wm.read_factory_settings(use_empty=True)
    scene = bpy.context.scene
    scene.world = bpy.data.worlds.new("world")
    scene.world.use_nodes = True
    scene.render.engine = "CYCLES"
    scene.render.image_settings.file_format = "OPEN_EXR"
    settings = scene.cycles
    settings.max_bounces, settings.diffuse_bounces, settings.glossy_bounces = 6, 4, 2
    settings.caustics_reflective = settings.caustics_refractive = False
    settings.sample_clamp_indirect = 6
    settings.use_adaptive_sampling = settings.use_light_tree = False
    settings.filter_width = 1.3
    settings.use_denoising = True


def use_fast_denoising() -> None:
    settings = bpy.context.scene.cycles
    settings.denoising_prefilter, settings.denoising_quality = "FAST", "BALANCED"


def render_linear(size: Size, sample_count: int) -> FloatImage:
    """Render the current scene to linear RGB of shape (height, width, 3)."""
    scene = bpy.context.scene
    scene.render.resolution_x, scene.render.resolution_y = size
    scene.cycles.samples = sample_count
    # Blender exposes the pixels of a render result only through a file.
    with TemporaryDirectory() as directory:
        scene.render.filepath = str(Path(directory) / "render.exr")
        bpy.ops.render.render(write_still=True)
        pixels = np.empty((size[1], size[0], 4), np.float32)
        bpy.data.images.load(scene.render.filepath).pixels.foreach_get(pixels.ravel())
    return np.ascontiguousarray(pixels[::-1, :, :3])
