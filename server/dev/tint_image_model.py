"""A stand-in for the model server that tints the photo."""

import colorsys
import time
import zlib
from collections.abc import Callable

from PIL import Image, ImageColor, ImageDraw, ImageFont
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from remaison.designs.options import DesignOptions
from remaison.generation.image_model import (
    ContentRefusedError,
    EditRequest,
    ImageModelError,
    ImageModelTimeoutError,
)
from remaison.imaging.compositing import composite_masked

TINT_OPACITY = 0.3
CAPTION = "Preview tint: no model server is configured"
MODEL_ERRORS = {
    "model_error": ImageModelError,
    "timeout": ImageModelTimeoutError,
    "content_refused": ContentRefusedError,
}


class TintBehavior(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)

    delay_seconds: float = Field(default=3, ge=0)
    error_code: str | None = None


class TintImageModel:
    def __init__(self, get_behavior: Callable[[], TintBehavior]) -> None:
        self._get_behavior = get_behavior

    def edit_photo(self, request: EditRequest) -> Image.Image:
        behavior = self._get_behavior()
        time.sleep(max(0, min(behavior.delay_seconds, request.timeout_seconds)))
        if behavior.delay_seconds > request.timeout_seconds:
            raise ImageModelTimeoutError(
                f"delay_seconds={behavior.delay_seconds} exceeds timeout_seconds={request.timeout_seconds}"
            )
        if behavior.error_code in MODEL_ERRORS:
            raise MODEL_ERRORS[behavior.error_code](f"simulated error_code={behavior.error_code}")

        tint = Image.new("RGB", request.photo.size, _choose_tint(request.options))
        tinted_photo = Image.blend(request.photo, tint, TINT_OPACITY)
        if request.mask is not None:
            return composite_masked(request.photo, tinted_photo, request.mask)
        _draw_caption(tinted_photo)
        return tinted_photo


def _choose_tint(options: DesignOptions) -> tuple[int, ...]:
    if options.color_hex is not None:
        return ImageColor.getrgb(options.color_hex)
    hue = zlib.crc32(options.model_dump_json().encode()) / 2**32
    return tuple(round(channel * 255) for channel in colorsys.hsv_to_rgb(hue, 0.55, 0.8))


def _draw_caption(image: Image.Image) -> None:
    font_size = max(image.width // 44, 12)
    font = ImageFont.load_default(font_size)
    draw = ImageDraw.Draw(image, "RGBA")
    center = (image.width // 2, image.height - 3 * font_size)
    left, top, right, bottom = draw.textbbox(center, CAPTION, font, anchor="mm")
    draw.rounded_rectangle(
        (left - font_size, top - font_size // 2, right + font_size, bottom + font_size // 2),
        radius=font_size,
        fill=(21, 32, 28, 158),
    )
    draw.text(center, CAPTION, "white", font, anchor="mm")
