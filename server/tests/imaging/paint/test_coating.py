import numpy as np
from hypothesis import example, given
from hypothesis import strategies as st

from remaison.imaging.paint.coating import Paint, compute_painted_light
from remaison.imaging.paint.finishes import MATTE
from remaison.imaging.paint.interreflection import ALL_WALLS_FEEDBACK
from remaison.imaging.paint.lighting import MAX_ALBEDO, Lighting
from remaison.imaging.paint.shading import SHADING_SAMPLES


def compute_gray_light(shading, old_albedo, new_albedo, feedback):
    lighting = Lighting(np.ones(3), np.full(3, old_albedo), feedback)
    return compute_painted_light(shading, Paint(np.full(3, new_albedo), MATTE), lighting)[:, 0]


@given(st.floats(0.004, MAX_ALBEDO), st.floats(0.004, 1), st.floats(0, ALL_WALLS_FEEDBACK))
@example(0.02, 1, ALL_WALLS_FEEDBACK)
def test_more_light_always_gives_a_brighter_paint(old_albedo, new_albedo, feedback):
    assert (np.diff(compute_gray_light(SHADING_SAMPLES, old_albedo, new_albedo, feedback), prepend=0) > 0).all()


def test_dark_paint_on_all_walls_darkens_the_light_that_reaches_them():
    with_bounce, without_bounce = (
        compute_gray_light(np.ones(1), 0.8, 0.05, value) for value in (ALL_WALLS_FEEDBACK, 0)
    )
    assert with_bounce < 0.7 * without_bounce
