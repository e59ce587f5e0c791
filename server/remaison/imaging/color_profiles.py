import io
import itertools

import numpy as np
from PIL import Image, ImageCms

PROBE_COLORS = np.array([list(itertools.product(range(0, 256, 51), repeat=3))], np.uint8)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Convert to RGB through the embedded ICC profile, or without it if it is missing or unusable."""
    profile_content = image.info.get("icc_profile")
    if not profile_content:
        return image.convert("RGB")
    try:
        profile = ImageCms.getOpenProfile(io.BytesIO(profile_content))
        transform = ImageCms.buildTransform(profile, ImageCms.createProfile("sRGB"), image.mode, "RGB")
    except ImageCms.PyCMSError:
        return image.convert("RGB")
    # Most photos embed some variant of sRGB, and a transform costs five times as much as decoding.
    if image.mode == "RGB" and _is_identity(transform):
        return image
    return transform.apply(image)


def _is_identity(transform: ImageCms.ImageCmsTransform) -> bool:
    converted_colors = np.asarray(transform.apply(Image.fromarray(PROBE_COLORS)), np.int16)
    return bool(np.abs(converted_colors - PROBE_COLORS).max() <= 1)
