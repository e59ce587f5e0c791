import numpy as np
import pytest

from remaison.imaging.arrays import dilate_mask, erode_mask
from remaison.imaging.light import compute_luminance, decode_light
from remaison.imaging.paint.finishes import GLOSS, MATTE, SATIN
from remaison.imaging.paint.renderer import render_paint
from tests.support.drawn_room import (
    LEAF,
    NAVY,
    NEUTRAL_LIGHT,
    PICTURE,
    PLAIN_WALL,
    SAGE,
    SHADOW,
    SIDE_WALL,
    SOFA,
    SUN_PATCH,
    WALL,
    WARM_LIGHT,
    WHITE,
    compute_delta_e,
    create_box_mask,
    create_wall_mask,
    draw_brick_facade,
    draw_room,
)

WALL_MASK = create_wall_mask()
# The drawing has no bounced light, which the renderer adds and removes.
MAX_DELTA_E = 5


def measure_luminance(pixels):
    return np.median(compute_luminance(decode_light(np.ascontiguousarray(pixels))))


@pytest.mark.parametrize("light", [NEUTRAL_LIGHT, WARM_LIGHT])
@pytest.mark.parametrize(("old_hex", "new_hex"), [(WHITE, NAVY), (NAVY, WHITE), ("#B03028", SAGE), (SAGE, "#C8922A")])
def test_wall_takes_the_paint_under_the_light_of_the_room(old_hex, new_hex, light):
    result = render_paint(draw_room(old_hex, light), WALL_MASK, new_hex, MATTE)
    assert compute_delta_e(result[WALL_MASK], draw_room(new_hex, light)[WALL_MASK]) < MAX_DELTA_E


def test_warm_light_gives_a_warmer_result_than_neutral_light():
    warm, neutral = (
        render_paint(draw_room(NAVY, light), WALL_MASK, "#A0A0A0", MATTE)[PLAIN_WALL].mean(axis=(0, 1))
        for light in (WARM_LIGHT, NEUTRAL_LIGHT)
    )
    assert warm[0] - warm[2] > neutral[0] - neutral[2] + 15


@pytest.mark.parametrize(("box", "expected_ratio"), [(SUN_PATCH, 2.0), (SHADOW, 0.5)])
def test_sun_patches_and_shadows_keep_their_ratio(box, expected_ratio):
    result = render_paint(draw_room(WHITE), WALL_MASK, SAGE, MATTE)
    assert measure_luminance(result[box]) / measure_luminance(result[PLAIN_WALL]) == pytest.approx(expected_ratio, 0.2)


def test_dark_to_light_does_not_amplify_noise():
    photo = draw_room(NAVY, noise_levels=1.5)
    result = render_paint(photo, WALL_MASK, WHITE, MATTE)
    old_noise, new_noise = (np.diff(image[PLAIN_WALL].astype(float), axis=0).std() for image in (photo, result))
    assert new_noise < 1.4 * old_noise


def test_dark_to_light_does_not_turn_quantization_steps_into_bands():
    result = render_paint(draw_room("#202020"), WALL_MASK, WHITE, MATTE)
    assert np.abs(np.diff(result[80, 60:420].astype(int), axis=0)).max() <= 2


def test_outline_of_a_leaf_keeps_no_rim_of_the_old_color():
    mask = dilate_mask(WALL_MASK, 1)
    outline = dilate_mask(create_box_mask(LEAF), 2) & mask
    result = render_paint(draw_room(WHITE), mask, NAVY, MATTE)
    assert result[outline].max() <= draw_room(NAVY)[outline].max() + 10


def test_walls_of_two_old_colors_take_the_same_paint():
    mask = WALL_MASK | create_box_mask(SIDE_WALL)
    result = render_paint(draw_room(NAVY), mask, SAGE, MATTE)
    expected = draw_room(SAGE, side_wall_hex=SAGE)
    assert compute_delta_e(result[SIDE_WALL], expected[SIDE_WALL]) < 2 * MAX_DELTA_E


@pytest.mark.parametrize(
    "mask", [dilate_mask(create_box_mask(WALL), 10), create_box_mask(np.s_[:])], ids=["loose", "whole"]
)
class TestMaskThatCoversObjects:
    def test_wall_takes_the_paint(self, mask):
        result = render_paint(draw_room(SAGE), mask, NAVY, MATTE)
        assert compute_delta_e(result[WALL_MASK], draw_room(NAVY)[WALL_MASK]) < MAX_DELTA_E

    def test_objects_keep_their_color(self, mask):
        photo, objects = draw_room(WHITE), erode_mask(create_box_mask(PICTURE, SOFA, LEAF), 2)
        assert (render_paint(photo, mask, NAVY, MATTE)[objects] == photo[objects]).all()


def test_brushed_patch_in_the_middle_of_a_wall_is_not_taken_for_white():
    result = render_paint(draw_room("#909090"), create_box_mask(np.s_[70:200, 100:200]), SAGE, MATTE)
    assert compute_delta_e(result[120:180, 110:190], draw_room(SAGE)[120:180, 110:190]) < MAX_DELTA_E


def test_loosely_brushed_facade_is_painted_and_the_sky_is_not():
    photo, wall = draw_brick_facade()
    is_changed = (render_paint(photo, dilate_mask(wall, 12), NAVY, MATTE) != photo).any(axis=2)
    assert is_changed[wall].mean() > 0.99
    assert not is_changed[~dilate_mask(wall, 3)].any()


def test_painted_facade_keeps_its_joints():
    photo, wall = draw_brick_facade()
    result = render_paint(photo, wall, SAGE, MATTE)
    assert measure_luminance(result[90:280:9, 80:430]) > 1.3 * measure_luminance(result[94:280:9, 80:430])


@pytest.mark.parametrize("color_hex", [NAVY, SAGE, "#C9D8DE"])
def test_highlight_grows_from_matte_to_satin_to_gloss(color_hex):
    matte, satin, gloss = (
        render_paint(draw_room(WHITE), WALL_MASK, color_hex, sheen)[WALL_MASK].mean(axis=1)
        for sheen in (MATTE, SATIN, GLOSS)
    )
    assert np.percentile(satin - matte, 95) > 3
    assert np.percentile(gloss - satin, 95) > 3


@pytest.mark.parametrize("sheen", [SATIN, GLOSS])
def test_finish_keeps_the_color_of_the_paint(sheen):
    matte, result = (render_paint(draw_room(WHITE), WALL_MASK, SAGE, finish)[WALL_MASK] for finish in (MATTE, sheen))
    assert compute_delta_e(result, matte) < 4


def test_gradual_change_of_the_light_color_leaves_no_seam():
    light = np.linspace((0.7, 0.3, 0.1), (0.3, 0.45, 0.7), 512)
    result = render_paint(draw_room(WHITE, light), WALL_MASK, SAGE, MATTE)
    assert np.abs(np.diff(result[80, 60:420].astype(int), axis=0)).max() <= 3


def test_separate_stroke_on_another_material_is_painted_too():
    photo, stroke = draw_room(WHITE), np.s_[350:362, 100:112]
    result = render_paint(photo, dilate_mask(create_box_mask(WALL), 10) | create_box_mask(stroke), NAVY, MATTE)
    assert (result[stroke] != photo[stroke]).any(axis=2).all()
