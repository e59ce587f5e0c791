import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.numpy import arrays
from PIL import Image

from remaison.imaging.compositing import composite_masked
from remaison.imaging.encoding import decode_image, encode_photo_png

PIXELS = np.random.default_rng(1).integers(0, 256, (12, 17, 3), dtype=np.uint8)


@settings(max_examples=40)
@given(arrays(bool, (12, 17)), st.tuples(st.integers(1, 40), st.integers(1, 40)))
def test_stored_composite_takes_only_masked_pixels_from_an_edit_of_any_size(mask, edited_size):
    composite = composite_masked(Image.fromarray(PIXELS), Image.new("RGB", edited_size, (1, 2, 3)), mask)

    stored = np.asarray(decode_image(encode_photo_png(composite)))
    assert np.array_equal(stored, np.where(mask[..., None], (1, 2, 3), PIXELS))
