import cv2
import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from remaison.imaging.arrays import erode_mask
from remaison.imaging.selection.selector import select_surface
from tests.support.drawn_room import (
    LEAF,
    NAVY,
    PICTURE,
    SAGE,
    SHADOW,
    SIDE_WALL,
    SOFA,
    SUN_PATCH,
    WALL_POINT,
    WHITE,
    compute_iou,
    create_box_mask,
    create_wall_mask,
    draw_brick_facade,
    draw_room,
)
from tests.support.image_strategies import photos


@pytest.fixture(scope="module", params=[WHITE, SAGE, NAVY])
def selection(request):
    return select_surface(draw_room(request.param, side_wall_hex=request.param, noise_levels=1), *WALL_POINT)


def test_one_tap_selects_the_wall(selection):
    assert compute_iou(selection, create_wall_mask()) > 0.95


@pytest.mark.parametrize("box", [SUN_PATCH, SHADOW], ids=["sun patch", "shadow"])
def test_selection_crosses_changes_of_light(selection, box):
    assert selection[box].all()


@pytest.mark.parametrize("box", [PICTURE, SOFA, LEAF], ids=["picture", "sofa", "leaf"])
def test_selection_leaves_out_objects(selection, box):
    assert not selection[erode_mask(create_box_mask(box), 2)].any()


def test_selection_stops_at_the_corner(selection):
    assert selection[SIDE_WALL].mean() < 0.05


def test_selection_includes_the_outline_pixels_that_partly_show_the_wall():
    selection = select_surface(draw_room(WHITE), *WALL_POINT)
    assert selection[LEAF][:, 0].all()


def test_tap_inside_a_sun_patch_selects_the_whole_wall():
    assert compute_iou(select_surface(draw_room(WHITE), 365, 135), create_wall_mask()) > 0.95


def test_selection_includes_the_gaps_between_leaves():
    photo = draw_room(WHITE)
    rows, columns = np.indices(photo.shape[:2])
    crown = np.hypot(rows - 150, columns - 150) < 50
    photo[crown & ((rows % 10 < 3) | (columns % 10 < 3))] = (50, 90, 30)
    assert select_surface(photo, 300, 200)[crown & (rows % 10 == 6) & (columns % 10 == 6)].all()


def test_selection_crosses_the_joints_of_a_brick_wall():
    photo, wall = draw_brick_facade()
    assert compute_iou(select_surface(photo, 250, 180), wall) > 0.9


def test_selection_of_a_large_photo_lines_up_with_it():
    size = (1531, 1149)
    selection = select_surface(cv2.resize(draw_room(SAGE), size), 450, 330)
    assert compute_iou(selection, cv2.resize(create_wall_mask().view(np.uint8), size) > 0) > 0.95


@pytest.mark.filterwarnings("error::RuntimeWarning")
@settings(max_examples=25)
@given(photos(), st.floats(0, 1), st.floats(0, 1))
def test_selection_contains_the_tapped_pixel(photo, x_share, y_share):
    x, y = round(x_share * (photo.shape[1] - 1)), round(y_share * (photo.shape[0] - 1))
    assert select_surface(photo, x, y)[y, x]
