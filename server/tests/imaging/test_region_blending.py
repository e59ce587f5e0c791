import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.numpy import arrays
from PIL import Image

from remaison.imaging.region_blending import blend_edit, compute_context_box

GRADIENT = np.broadcast_to(np.linspace(40, 200, 300)[None, :, None], (200, 300, 3)).astype(np.uint8)
MASK = np.zeros((200, 300), bool)
MASK[50:150, 75:225] = True


def blend_arrays(photo, edited, mask=MASK):
    return np.asarray(blend_edit(Image.fromarray(photo), Image.fromarray(edited.astype(np.uint8)), mask), int)


def create_spans(length):
    return st.lists(st.integers(0, length), min_size=2, max_size=2, unique=True).map(sorted)


@settings(max_examples=50)
@given(create_spans(1536), create_spans(600))
def test_context_box_contains_the_mask_and_lies_inside_the_photo(columns, rows):
    mask = np.zeros((600, 1536), bool)
    mask[slice(*rows), slice(*columns)] = True

    left, top, right, bottom = compute_context_box(mask)

    assert 0 <= left <= columns[0] < columns[1] <= right <= 1536
    assert 0 <= top <= rows[0] < rows[1] <= bottom <= 600
    assert min(right - left, bottom - top) >= 512


def test_context_box_pads_a_large_mask_by_30_percent_on_each_side():
    mask = np.zeros((1152, 1536), bool)
    mask[300:700, 500:1000] = True

    assert compute_context_box(mask) == (350, 180, 1150, 820)


@settings(max_examples=50)
@given(arrays(bool, (9, 13)), arrays(np.uint8, (9, 13, 3)), arrays(np.uint8, (9, 13, 3)))
def test_no_pixel_outside_the_mask_changes(mask, photo, edited):
    assert np.array_equal(blend_arrays(photo, edited, mask)[~mask], photo[~mask])


def test_color_cast_and_contrast_loss_of_the_model_are_removed():
    edited = GRADIENT * 0.88 + (30, 12, -6)

    assert np.abs(blend_arrays(GRADIENT, edited) - GRADIENT).max() <= 2


def test_new_object_that_overlaps_the_ring_keeps_its_color():
    edited = GRADIENT.copy()
    edited[20:140, 90:210] = (20, 160, 40)

    assert blend_arrays(GRADIENT, edited)[100, 150] == pytest.approx((20, 160, 40), abs=1)


def test_edit_fades_in_from_the_edge_of_the_mask():
    photo = np.zeros_like(GRADIENT)
    edited = np.where(MASK[..., None], 240, photo)

    profile = blend_arrays(photo, edited)[100, 74:100, 0]

    assert (profile[0], profile[-1]) == (0, 240)
    assert 0 <= np.diff(profile).min() <= np.diff(profile).max() <= 24


def test_mask_over_the_whole_photo_gives_the_edit_unchanged():
    edited = 255 - GRADIENT

    assert np.array_equal(blend_arrays(GRADIENT, edited, np.ones_like(MASK)), edited)
