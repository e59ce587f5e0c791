import numpy as np

from remaison.imaging.selection.edge_map import convert_to_opponent_colors
from remaison.imaging.selection.hue import complete_by_hue
from tests.support.drawn_room import NAVY, PICTURE, SHADOW, WHITE, create_box_mask, create_wall_mask, draw_room

MASK_WITH_HOLE = create_wall_mask() & ~create_box_mask(SHADOW)


def complete_mask(photo, mask):
    return complete_by_hue(convert_to_opponent_colors(photo), mask, np.zeros_like(mask))


def test_hole_in_a_blue_wall_is_filled():
    assert complete_mask(draw_room(NAVY), MASK_WITH_HOLE)[SHADOW].all()


def test_white_wall_is_unchanged():
    assert (complete_mask(draw_room(WHITE), MASK_WITH_HOLE) == MASK_WITH_HOLE).all()


def test_white_mat_is_removed_from_a_blue_wall():
    mask = create_wall_mask() | create_box_mask(PICTURE)
    assert not complete_mask(draw_room(NAVY), mask)[PICTURE][8:20, 8:-8].any()


def test_blue_inside_a_picture_is_not_added():
    photo = draw_room(NAVY)
    photo[PICTURE][24:-24, 24:-24] = photo[80, 200]
    assert not complete_mask(photo, create_wall_mask())[PICTURE][24:-24, 24:-24].any()
