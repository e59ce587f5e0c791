"""The production ImageModel: a client of the operator's own model server."""

import math

import numpy as np
from PIL import Image

from remaison.generation.image_edits_api import request_edit
from remaison.generation.image_model import EditRequest
from remaison.generation.image_model_settings import ImageModelSettings
from remaison.imaging.compositing import restore_size
from remaison.imaging.masks import MaskArray
from remaison.imaging.region_blending import blend_edit, compute_context_box

SIZE_MULTIPLE = 32
POSITION_NAMES = (
    ("upper left", "upper middle", "upper right"),
    ("middle left", "center", "middle right"),
    ("lower left", "lower middle", "lower right"),
)


class HttpImageModel:
    def __init__(self, settings: ImageModelSettings) -> None:
        self._settings = settings

    def edit_photo(self, request: EditRequest) -> Image.Image:
        if request.mask is None:
            return self._edit_image(request.photo, None, request.instruction, request)

        # Most models ignore the mask, so the crop and the stated position identify the object.
        left, top, right, bottom = box = compute_context_box(request.mask)
        crop, crop_mask = request.photo.crop(box), request.mask[top:bottom, left:right]
        prompt = f"{request.instruction} The marked object is in the {_describe_position(crop_mask)} of the picture."
        edited_crop = self._edit_image(crop, crop_mask, prompt, request)
        result = request.photo.copy()
        result.paste(blend_edit(crop, edited_crop, crop_mask), box)
        return result

    def _edit_image(self, image: Image.Image, mask: MaskArray | None, prompt: str, request: EditRequest) -> Image.Image:
        size = compute_model_size(image.size, self._settings.pixel_count)
        mask_image = None if mask is None else Image.fromarray(mask).resize(size).convert("L")
        edited = request_edit(
            self._settings, image.resize(size), mask_image, prompt, request.timeout_seconds, request.is_canceled
        )
        return restore_size(edited, image.size)


def compute_model_size(size: tuple[int, int], pixel_count: int) -> tuple[int, int]:
    """Scale `size`, up or down, to at most `pixel_count` pixels with sides that are multiples of 32."""
    scale = math.sqrt(pixel_count / math.prod(size))
    width, height = (int(round(side * scale, 6) // SIZE_MULTIPLE) * SIZE_MULTIPLE for side in size)
    return width, height


def _describe_position(mask: MaskArray) -> str:
    row, column = (np.argwhere(mask).mean(axis=0) * 3 // mask.shape).astype(int).tolist()
    return POSITION_NAMES[int(row)][int(column)]
