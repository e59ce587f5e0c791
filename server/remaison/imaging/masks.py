"""Masks as boolean arrays of shape (height, width), true where the user marked the photo."""

import io

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from remaison.imaging.encoding import DECODE_ERRORS, encode_png, validate_upload_size
from remaison.imaging.errors import InvalidMaskError

MaskArray = NDArray[np.bool_]

MIN_COVERAGE = 0.005


def decode_mask(content: bytes, photo_size: tuple[int, int]) -> MaskArray:
    """Decode a PNG of any color type. A pixel is marked if, over black, it is at least mid-gray."""
    validate_upload_size(content)
    try:
        image = Image.open(io.BytesIO(content), formats=["PNG"])
        if image.size != photo_size:
            raise InvalidMaskError(f"mask size {image.size} does not match photo size {photo_size}")
        return _threshold_image(image)
    except Image.DecompressionBombError as error:
        raise InvalidMaskError(f"mask size does not match photo size {photo_size}") from error
    except DECODE_ERRORS as error:
        raise InvalidMaskError("mask is not a complete PNG file") from error


def encode_mask(mask: MaskArray) -> bytes:
    """Encode as a 1-bit PNG, white where marked."""
    return encode_png(Image.fromarray(mask))


def compute_coverage(mask: MaskArray) -> float:
    return int(np.count_nonzero(mask)) / mask.size


def validate_coverage(mask: MaskArray) -> None:
    coverage = compute_coverage(mask)
    if coverage < MIN_COVERAGE:
        raise InvalidMaskError(f"mask coverage {coverage:.4f} is under the minimum {MIN_COVERAGE}")


def _threshold_image(image: Image.Image) -> MaskArray:
    if image.mode == "I;16":
        # Image.convert clips 16-bit values to 255 instead of scaling them.
        values = np.asarray(image)
        is_opaque = values != image.info.get("transparency", -1)
        return np.asarray((values >= 2**15) & is_opaque)
    if image.has_transparency_data:
        rgba_image = image.convert("RGBA")
        image = Image.new("L", image.size)
        image.paste(rgba_image.convert("L"), mask=rgba_image)
    return np.asarray(image.convert("L")) >= 2**7
