"""Normalization of uploaded photos."""

import io
import struct

from PIL import ExifTags, Image

from remaison.imaging.color_profiles import convert_to_srgb
from remaison.imaging.encoding import DECODE_ERRORS, validate_upload_size
from remaison.imaging.errors import ImageTooLargeError, PhotoTooSmallError, UnsupportedImageError

MAX_PIXEL_COUNT = 64_000_000
MAX_SIDE = 1536
MIN_SIDE = 512
JPEG_SIGNATURE = b"\xff\xd8\xff"

# ImageOps.exif_transpose also re-serializes the EXIF block, which raises on malformed tags.
ORIENTATION_TRANSPOSES = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def normalize_photo(content: bytes) -> Image.Image:
    """Decode an uploaded JPEG as upright sRGB without metadata, at most MAX_SIDE pixels long."""
    validate_upload_size(content)
    if not content.startswith(JPEG_SIGNATURE):
        raise UnsupportedImageError("file is not a JPEG")
    try:
        image = Image.open(io.BytesIO(content), formats=["JPEG"])
        _validate_dimensions(image.size)
        # With reducing_gap=1 the JPEG decoder does most of the downscaling.
        image.thumbnail((MAX_SIDE, MAX_SIDE), Image.Resampling.HAMMING, reducing_gap=1.0)
        image.load()
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"photo exceeds the limit of {MAX_PIXEL_COUNT} pixels") from error
    except DECODE_ERRORS as error:
        raise UnsupportedImageError("JPEG data is truncated or corrupt") from error

    transpose = _read_transpose(image)
    photo = convert_to_srgb(image)
    if transpose is not None:
        photo = photo.transpose(transpose)
    photo.info = {}
    return photo


def _validate_dimensions(size: tuple[int, int]) -> None:
    width, height = size
    if width * height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(f"photo size {width}x{height} exceeds the limit of {MAX_PIXEL_COUNT} pixels")
    if min(size) < MIN_SIDE:
        raise PhotoTooSmallError(f"photo size {width}x{height} has a side under {MIN_SIDE} px")
    downscaled_short_side = round(min(size) * MAX_SIDE / max(size))
    if downscaled_short_side < MIN_SIDE:
        raise PhotoTooSmallError(
            f"photo size {width}x{height} is a panorama: at {MAX_SIDE} px long its short side "
            f"is {downscaled_short_side} px, under {MIN_SIDE} px"
        )


def _read_transpose(image: Image.Image) -> Image.Transpose | None:
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (*DECODE_ERRORS, IndexError, struct.error):
        return None
    return ORIENTATION_TRANSPOSES.get(orientation)
