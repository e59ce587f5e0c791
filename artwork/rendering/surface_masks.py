"""Exact masks of tagged surfaces, such as walls."""

import base64
import io
import json

import bpy
import cv2
import numpy as np
from bpy.types import Object
from PIL import Image

from artwork.materials.graph import MaterialGraph
from artwork.rendering.cycles import FloatImage, Size, render_linear

SUPERSAMPLING = 2
MINIMUM_COVERAGE = 0.01


def tag_surface(scene_object: Object, surface_index: int) -> None:
    """Assign the object to a mask. `surface_index` starts at 1."""
    scene_object.pass_index = surface_index


def render_surface_coverage(size: Size) -> dict[int, FloatImage]:
    """Return each visible surface's per-pixel coverage in [0, 1]. This overrides the scene's materials: run it last."""
    scene = bpy.context.scene
    graph = MaterialGraph()
    pass_index = graph.add_node("ObjectInfo").outputs["Object Index"]
    bpy.context.view_layer.material_override = graph.build_emitter({"Strength": pass_index})
    scene.world = None
    scene.cycles.use_denoising, scene.cycles.filter_width = False, 0.01
    width, height = size
    indices = np.rint(render_linear((width * SUPERSAMPLING, height * SUPERSAMPLING), 1)[..., 0]).astype(int)
    blocks = indices.reshape(height, SUPERSAMPLING, width, SUPERSAMPLING)
    tagged_indices = sorted({scene_object.pass_index for scene_object in scene.objects} - {0})
    coverages = {index: np.asarray((blocks == index).mean(axis=(1, 3)), np.float32) for index in tagged_indices}
    return {index: coverage for index, coverage in coverages.items() if coverage.any()}


def _encode_mask(coverage: FloatImage) -> str:
    # Paint changes no pixel outside the mask, so the mask includes the outline pixels that mix in the old color.
    mask = cv2.dilate((coverage > 0).astype(np.uint8), cv2.getStructuringElement(cv2.MORPH_CROSS, (3, 3)))
    buffer = io.BytesIO()
    Image.fromarray(mask > 0).save(buffer, "PNG", optimize=True)
    return base64.b64encode(buffer.getvalue()).decode()


def encode_selections(coverages: dict[int, FloatImage]) -> str:
    """Return the JSON of an assets/selections file: one base64 1-bit PNG per surface."""
    surfaces = [_encode_mask(coverage) for coverage in coverages.values() if coverage.mean() >= MINIMUM_COVERAGE]
    return json.dumps({"surfaces": surfaces}, indent=2) + "\n"
