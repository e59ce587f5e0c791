"""Computes the color of the new paint at any shading."""

from dataclasses import dataclass

import cv2
import numpy as np

from remaison.imaging.arrays import ByteArray, FloatArray
from remaison.imaging.light import encode_light
from remaison.imaging.paint.finishes import Sheen, compute_specular_light
from remaison.imaging.paint.interreflection import compute_bounce_gain, compute_local_feedback
from remaison.imaging.paint.lighting import Lighting
from remaison.imaging.paint.surface import Surface

CORRECTION_ZERO = 128
MAX_TINT = 0.3
# Below this light (code value 40), quantization and noise hide the color of the light.
RELIABLE_LIGHT = 0.02


@dataclass(frozen=True)
class Paint:
    albedo: FloatArray
    sheen: Sheen


def compute_painted_light(shading: FloatArray, paint: Paint, lighting: Lighting) -> FloatArray:
    """Return scene-linear light with one more axis than shading."""
    shading = shading[..., None]
    feedback = compute_local_feedback(lighting.feedback, shading)
    old_gain = compute_bounce_gain(lighting.old_albedo, feedback)
    new_gain = compute_bounce_gain(paint.albedo, feedback)
    irradiance = lighting.illuminant * shading**paint.sheen.contrast * new_gain / old_gain
    return np.asarray(paint.albedo * irradiance)


def compute_color_correction(surface: Surface, paint: Paint, lighting: Lighting) -> ByteArray:
    """Return what shading alone does not explain: the local color of the light, and the sheen.

    The result is a difference of code values, offset by CORRECTION_ZERO.
    """
    diffuse = compute_painted_light(surface.shading, paint, lighting)
    specular = compute_specular_light(surface, paint.sheen)[..., None] * lighting.illuminant
    corrected = (diffuse + specular) * _estimate_tint(surface, lighting)
    difference = encode_light(corrected) - encode_light(diffuse)
    return np.asarray(np.clip(np.rint(difference) + CORRECTION_ZERO, 0, 255), np.uint8)


def _estimate_tint(surface: Surface, lighting: Lighting) -> FloatArray:
    """Return the color of each cell's light relative to the illuminant.

    On a saturated or dark surface, changes of hue come mostly from the old paint's own bounce and
    from noise, so they are suppressed.
    """
    tint = np.log(surface.light / (surface.shading[..., None] * surface.typical_light))
    neutrality = lighting.old_albedo.min() / lighting.old_albedo.max()
    darkest_channel = surface.typical_light.min()
    confidence = np.sqrt(neutrality) * darkest_channel / (darkest_channel + RELIABLE_LIGHT)
    return np.asarray(np.exp(cv2.blur(np.clip(tint, -MAX_TINT, MAX_TINT), (3, 3)) * confidence))
