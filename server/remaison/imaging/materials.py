"""Groups the cells of a low-resolution photo by material, such as a white wall and an accent wall."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray, dilate_mask, erode_mask, label_components
from remaison.imaging.chroma import compute_chroma_mismatch, compute_level_step
from remaison.imaging.light import CLIPPED_LIGHT

MAX_MATERIAL_COUNT = 3
MIN_MATERIAL_CELL_COUNT = 60
MAX_MISMATCH = 2.0
MAX_LEVEL_STEP = 2.0
MAX_GRADUAL_STEP = 0.35
DARK_LIGHT = 0.005
MIN_SEED_CELL_COUNT = 20
CANDIDATE_COUNT = 24
VOTER_COUNT = 300


def find_materials(photo_light: FloatArray, cells: BoolArray, min_share: float) -> list[BoolArray]:
    """Return the cells of the main material, then of others that fill min_share of a connected part of cells."""
    materials = [_find_main_material(photo_light, cells)]
    remaining = _find_large_parts(cells & ~materials[0], cells, min_share)
    while remaining.any() and len(materials) < MAX_MATERIAL_COUNT:
        material = _find_main_material(photo_light, remaining)
        if not _find_large_parts(material, cells, min_share).any():
            break
        materials.append(material)
        remaining = _find_large_parts(remaining & ~material, cells, min_share)
    return materials


def _find_main_material(photo_light: FloatArray, cells: BoolArray) -> BoolArray:
    light = photo_light.reshape(-1, 3).take(np.flatnonzero(cells), axis=0)
    candidates = light[:: len(light) // CANDIDATE_COUNT + 1, None]
    voters = light[:: len(light) // VOTER_COUNT + 1]
    distances = np.abs(compute_level_step(voters, candidates)) + compute_chroma_mismatch(voters, candidates)
    material = np.zeros_like(cells)
    material[cells] = _match_material(light, candidates[np.exp(-distances).sum(axis=1).argmax()])

    # Light changes color gradually, as around a lamp, whereas another material begins at an edge.
    steps = cv2.morphologyEx(np.log(photo_light + DARK_LIGHT), cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8))
    smooth_areas = label_components(
        cells & cv2.inRange(steps, np.zeros(3), np.full(3, MAX_GRADUAL_STEP)).astype(np.bool_)
    )
    is_merged = np.bincount(smooth_areas.ravel(), material.ravel()) >= MIN_SEED_CELL_COUNT
    is_merged[0] = False
    return np.asarray(material | is_merged.take(smooth_areas))


def _match_material(light: FloatArray, reference: FloatArray) -> BoolArray:
    # A clipped color has lost its chroma.
    is_same_chroma = (compute_chroma_mismatch(light, reference) < MAX_MISMATCH) | (light[:, 0] > CLIPPED_LIGHT)
    return np.asarray(is_same_chroma & (np.abs(compute_level_step(light, reference)) < MAX_LEVEL_STEP))


def _find_large_parts(parts: BoolArray, cells: BoolArray, min_share: float) -> BoolArray:
    """Return the solid areas of `parts` in each component of `cells` of which they fill at least `min_share`."""
    solid = dilate_mask(erode_mask(parts, 1), 1)
    components = label_components(cells)
    min_areas = np.maximum(min_share * np.bincount(components.ravel()), MIN_MATERIAL_CELL_COUNT)
    return np.asarray(solid & (np.bincount(components.ravel(), solid.ravel()) >= min_areas).take(components))
