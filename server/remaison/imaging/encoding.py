"""Conversion between RGB images and the bytes of stored files."""

import io
import tempfile

import cv2
import numpy as np
from PIL import Image

from remaison.imaging.errors import ImageTooLargeError

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
JPEG_QUALITY = 92
THUMBNAIL_QUALITY = 82
THUMBNAIL_MAX_SIDE = 640
# Higher levels take several times as long and save about a tenth of a photo's size.
PNG_COMPRESS_LEVEL = 1

# Pillow reports a malformed file with any of these, depending on the plugin and the stage.
DECODE_ERRORS = (OSError, SyntaxError, ValueError)


def validate_upload_size(content: bytes) -> None:
    if len(content) > MAX_UPLOAD_BYTES:
        raise ImageTooLargeError(f"file exceeds the limit of {MAX_UPLOAD_BYTES} bytes")


def decode_image(content: bytes) -> Image.Image:
    """Decode a file that this server stored. Uploads go through `normalize_photo`."""
    image = Image.open(io.BytesIO(content), formats=["JPEG", "PNG"])
    image.load()
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_jpeg(image: Image.Image, quality: int = JPEG_QUALITY) -> bytes:
    # Pillow releases the GIL while it encodes to a real file, but not to a BytesIO.
    with tempfile.TemporaryFile() as file:
        image.save(file, "JPEG", quality=quality)
        file.seek(0)
        return file.read()


def encode_png(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "PNG", compress_level=PNG_COMPRESS_LEVEL)
    return buffer.getvalue()


def encode_photo_png(image: Image.Image) -> bytes:
    """Encode an RGB photo. OpenCV's default settings are faster than Pillow's level 1, and give a smaller file."""
    return cv2.imencode(".png", cv2.cvtColor(np.asarray(image), cv2.COLOR_RGB2BGR))[1].tobytes()


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_MAX_SIDE, THUMBNAIL_MAX_SIDE), reducing_gap=1.0)
    return encode_jpeg(thumbnail, THUMBNAIL_QUALITY)
