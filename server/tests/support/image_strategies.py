"""Hypothesis strategies for small photos and masks of any size and content."""

import cv2
import numpy as np
from hypothesis import strategies as st

color_hexes = st.sampled_from(["#000000", "#FFFFFF", "#FF0000"]) | st.binary(min_size=3, max_size=3).map(
    lambda channels: f"#{channels.hex().upper()}"
)


def _draw_blocks(draw, size, channel_count):
    block_count = draw(st.sampled_from([1, 3, 12, 400]))
    blocks = np.random.default_rng(draw(st.integers(0, 1000))).integers(
        0, 256, (block_count, block_count, channel_count)
    )
    interpolation = draw(st.sampled_from([cv2.INTER_NEAREST, cv2.INTER_LINEAR]))
    return cv2.resize(blocks.astype(np.uint8), size, interpolation=interpolation)


@st.composite
def photos(draw):
    """Flat, smooth, blocky or noisy photos, at times all black or clipped to white."""
    size = draw(st.integers(170, 520)), draw(st.integers(170, 520))
    return cv2.convertScaleAbs(_draw_blocks(draw, size, 3), alpha=draw(st.sampled_from([1, 0, 0.05, 300])))


@st.composite
def masked_photos(draw):
    """A photo with a rectangle, from a single pixel to the whole photo, that is solid or full of holes."""
    photo = draw(photos())
    height, width = photo.shape[:2]
    top, left = draw(st.integers(0, height - 1)), draw(st.integers(0, width - 1))
    lengths = st.sampled_from([1000, 100, 9, 1])
    mask = np.zeros((height, width), bool)
    mask[top : top + draw(lengths), left : left + draw(lengths)] = True
    mask &= _draw_blocks(draw, (width, height), 1) >= draw(st.sampled_from([0, 128, 250]))
    mask[top, left] = True
    return photo, mask
