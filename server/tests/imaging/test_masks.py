import io

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis.extra.numpy import array_shapes, arrays
from PIL import Image

from remaison.imaging.errors import InvalidMaskError
from remaison.imaging.masks import compute_coverage, decode_mask, encode_mask, validate_coverage
from tests.support.images import encode_image

MASK = np.random.default_rng(1).random((30, 41)) < 0.3
SIZE = (41, 30)


def create_png(marked_value, unmarked_value, dtype=np.uint8, palette=None, **parameters):
    image = Image.fromarray(np.array([unmarked_value, marked_value], dtype)[MASK.astype(int)])
    if palette:
        image.putpalette(palette)
    return encode_image(image, "PNG", **parameters)


PNG_VARIANTS = {
    "1-bit": create_png(True, False, bool),
    "gray": create_png(128, 127),
    "16-bit": create_png(65535, 300, np.uint16),
    "16-bit with a transparent value": create_png(65535, 60000, np.uint16, transparency=60000),
    "palette with white first": create_png(0, 1, palette=[255, 255, 255, 0, 0, 0]),
    "palette with transparent white": create_png(0, 1, palette=[255] * 6, transparency=1),
    "rgb": create_png((255, 255, 255), (0, 0, 0)),
    "rgba opaque": create_png((255, 255, 255, 255), (0, 0, 0, 255)),
    "rgba with transparent white": create_png((255, 255, 255, 255), (255, 255, 255, 0)),
    "gray with alpha": create_png((255, 255), (255, 20)),
}


@pytest.mark.parametrize("variant", PNG_VARIANTS)
def test_every_png_color_type_gives_the_same_mask(variant):
    assert np.array_equal(decode_mask(PNG_VARIANTS[variant], SIZE), MASK)


@settings(max_examples=40)
@given(arrays(bool, array_shapes(min_dims=2, max_dims=2, max_side=20)))
def test_decoding_inverts_encoding(mask):
    assert np.array_equal(decode_mask(encode_mask(mask), mask.shape[::-1]), mask)


def test_encoded_mask_is_one_bit():
    assert Image.open(io.BytesIO(encode_mask(MASK))).mode == "1"


def test_mask_of_another_size_is_refused():
    with pytest.raises(InvalidMaskError, match=r"\(41, 30\) does not match photo size \(30, 41\)"):
        decode_mask(encode_mask(MASK), (30, 41))


@pytest.mark.parametrize("content", [b"", b"GIF89a", PNG_VARIANTS["rgb"][:90]], ids=["empty", "gif", "truncated"])
def test_incomplete_or_non_png_file_is_refused(content):
    with pytest.raises(InvalidMaskError, match="not a complete PNG"):
        decode_mask(content, SIZE)


def test_coverage_of_exactly_half_a_percent_is_accepted():
    mask = np.arange(1000).reshape(10, 100) < 5

    validate_coverage(mask)

    assert compute_coverage(mask) == 0.005


def test_coverage_under_half_a_percent_is_refused():
    with pytest.raises(InvalidMaskError, match="coverage"):
        validate_coverage(np.arange(1000).reshape(10, 100) < 4)
