import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from remaison.imaging.paint.finishes import GLOSS, MATTE, SATIN
from remaison.imaging.paint.renderer import render_paint
from tests.support.drawn_room import PLAIN_WALL, compute_delta_e, create_wall_mask, draw_room
from tests.support.image_strategies import color_hexes, masked_photos

# NumPy reports a division by zero or a NaN only as a warning.
pytestmark = pytest.mark.filterwarnings("error::RuntimeWarning")
wall_hexes = st.tuples(*[st.integers(40, 235)] * 3).map(lambda channels: f"#{bytes(channels).hex()}")


@settings(max_examples=40)
@given(masked_photos(), color_hexes, st.sampled_from([MATTE, SATIN, GLOSS]))
def test_no_pixel_outside_the_mask_changes(masked_photo, color_hex, sheen):
    photo, mask = masked_photo
    result = render_paint(photo.copy(), mask, color_hex, sheen)
    assert (result[~mask] == photo[~mask]).all()


@settings(max_examples=8)
@given(wall_hexes)
def test_painting_a_wall_in_its_own_color_changes_little(wall_hex):
    photo, mask = draw_room(wall_hex), create_wall_mask()
    assert compute_delta_e(render_paint(photo, mask, wall_hex, MATTE)[mask], photo[mask]) < 4


@settings(max_examples=8)
@given(wall_hexes, st.integers(0, 225))
def test_lighter_paint_gives_a_lighter_wall(wall_hex, gray):
    photo, mask = draw_room(wall_hex), create_wall_mask()
    darker, lighter = (render_paint(photo, mask, f"#{bytes([value] * 3).hex()}", MATTE) for value in (gray, gray + 30))
    assert np.all(lighter[PLAIN_WALL] > darker[PLAIN_WALL])
