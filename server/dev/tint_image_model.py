"""A stand-in for the model server that tints the photo."""

import colorsys
import random
import time
from collections.abc import Callable

from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFont
from pydantic import Field

from remaison.designs.options import DesignOptions, Palette
from remaison.generation.image_model import (
    ContentRefusedError,
    EditRequest,
    ImageModelError,
    ImageModelTimeoutError,
)
from remaison.imaging.compositing import composite_masked
from remaison.schemas import Schema

BEHAVIOR_POLL_INTERVAL_SECONDS = 0.1
TINT_OPACITY = 0.08
PALETTE_HUES = {
    Palette.WARM_NEUTRAL: 0.09,
    Palette.COOL_GRAY: 0.62,
    Palette.EARTH: 0.07,
    Palette.SAGE: 0.33,
    Palette.OCEAN: 0.56,
    Palette.TERRACOTTA: 0.03,
    Palette.MONOCHROME: 0.67,
    Palette.JEWEL: 0.8,
}
CAPTION = "Preview tint: no model\nserver is configured"
MODEL_ERRORS = {
    "model_error": ImageModelError,
    "timeout": ImageModelTimeoutError,
    "content_refused": ContentRefusedError,
}


class TintBehavior(Schema):
    delay_seconds: float = Field(default=3, ge=0)
    error_code: str | None = None


class TintImageModel:
    def __init__(self, get_behavior: Callable[[], TintBehavior]) -> None:
        self._get_behavior = get_behavior

    def edit_photo(self, request: EditRequest) -> Image.Image:
        behavior = self._wait_for_delay(request.timeout_seconds)
        if behavior.error_code in MODEL_ERRORS:
            raise MODEL_ERRORS[behavior.error_code](f"simulated error_code={behavior.error_code}")

        tint = Image.new("RGB", request.photo.size, _choose_tint(request.options))
        # Soft light keeps the contrast, and the blend reaches the black and white that it leaves alone.
        tinted_photo = Image.blend(ImageChops.soft_light(request.photo, tint), tint, TINT_OPACITY)
        if request.mask is not None:
            return composite_masked(request.photo, tinted_photo, request.mask)
        _draw_caption(tinted_photo)
        return tinted_photo

    def _wait_for_delay(self, timeout_seconds: float) -> TintBehavior:
        """Reads the behavior until its delay has passed, so that a new delay also applies to a running edit."""
        start_time = time.monotonic()
        while True:
            behavior = self._get_behavior()
            elapsed_seconds = time.monotonic() - start_time
            remaining_seconds = min(behavior.delay_seconds, timeout_seconds) - elapsed_seconds
            if remaining_seconds <= 0:
                break
            time.sleep(min(remaining_seconds, BEHAVIOR_POLL_INTERVAL_SECONDS))
        if behavior.delay_seconds > timeout_seconds:
            raise ImageModelTimeoutError(
                f"delay_seconds={behavior.delay_seconds} exceeds timeout_seconds={timeout_seconds}"
            )
        return behavior


def _choose_tint(options: DesignOptions) -> tuple[int, ...]:
    if options.color_hex is not None:
        return ImageColor.getrgb(options.color_hex)
    generator = random.Random(options.model_dump_json())
    hue = PALETTE_HUES[options.palette] + generator.uniform(-0.02, 0.02) if options.palette else generator.random()
    color = colorsys.hls_to_rgb(hue, generator.uniform(0.45, 0.55), generator.uniform(0.18, 0.28))
    return tuple(round(channel * 255) for channel in color)


def _draw_caption(image: Image.Image) -> None:
    font_size = max(image.width // 44, 12)
    font = ImageFont.load_default(font_size)
    draw = ImageDraw.Draw(image, "RGBA")
    # In the right half, which the slider shows first, and above its zoom button.
    center = (image.width * 7 // 10, image.height * 3 // 4)
    left, top, right, bottom = draw.textbbox(center, CAPTION, font, anchor="mm", align="center")
    draw.rounded_rectangle(
        (left - font_size, top - font_size // 2, right + font_size, bottom + font_size // 2),
        radius=font_size,
        fill=(21, 32, 28, 158),
    )
    draw.text(center, CAPTION, "white", font, anchor="mm", align="center")
