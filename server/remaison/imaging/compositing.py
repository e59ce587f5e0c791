"""The guarantees that hold for every result, whatever the model returned."""

from PIL import Image

from remaison.imaging.masks import MaskArray


def restore_size(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    return image if image.size == size else image.resize(size, Image.Resampling.LANCZOS)


def composite_masked(photo: Image.Image, edited: Image.Image, mask: MaskArray) -> Image.Image:
    """Return `edited` inside `mask` and exactly the pixels of `photo` outside it."""
    return Image.composite(restore_size(edited, photo.size), photo, Image.fromarray(mask))
