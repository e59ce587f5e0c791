import numpy as np
from hypothesis import assume, given
from hypothesis import strategies as st
from hypothesis.extra.numpy import array_shapes, arrays

from remaison.imaging.arrays import close_mask, dilate_mask, erode_mask, fill_convex_hull, fill_unknown

masks = arrays(np.bool_, array_shapes(min_dims=2, max_dims=2, max_side=20))


@given(masks, st.integers(0, 3))
def test_closing_lies_between_the_mask_and_its_dilation(mask, radius):
    closed = close_mask(mask, radius)
    assert (mask <= closed).all()
    assert (closed <= dilate_mask(mask, radius)).all()


def test_erosion_does_not_shrink_a_mask_from_the_image_border():
    assert erode_mask(np.ones((5, 5), bool), 2).all()


@given(masks)
def test_convex_hull_contains_the_mask(mask):
    assert (mask <= fill_convex_hull(mask)).all()


@given(masks)
def test_fill_unknown_keeps_known_values(known):
    values = np.arange(known.size, dtype=np.float32).reshape(known.shape)
    assert (fill_unknown(values, known)[known] == values[known]).all()


@given(masks)
def test_fill_unknown_ignores_unknown_values(known):
    assume(known.any())
    np.testing.assert_allclose(fill_unknown(np.where(known, 3, 1000), known), 3, rtol=1e-3)
