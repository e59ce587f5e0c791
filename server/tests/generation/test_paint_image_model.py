import numpy as np
import pytest
from PIL import Image

from remaison.designs.options import DesignOptions, Finish, Tool
from remaison.generation.image_model import EditRequest, ImageModelError
from remaison.generation.paint_image_model import PaintImageModel
from tests.support.drawn_room import NAVY, WHITE, compute_delta_e, create_wall_mask, draw_room

WALL_MASK = create_wall_mask()


def edit_room(finish=Finish.MATTE, mask=WALL_MASK):
    options = DesignOptions(color_hex=NAVY, finish=finish)
    photo = Image.fromarray(draw_room(WHITE))
    request = EditRequest(tool=Tool.PAINT, photo=photo, instruction="", options=options, mask=mask, timeout_seconds=1)
    return np.asarray(PaintImageModel().edit_photo(request))


def test_edit_uses_the_color_of_the_options():
    assert compute_delta_e(edit_room()[WALL_MASK], draw_room(NAVY)[WALL_MASK]) < 4


def test_each_finish_gives_a_different_result():
    assert len({edit_room(finish).tobytes() for finish in Finish}) == len(Finish)


def test_request_without_a_mask_is_a_model_error():
    with pytest.raises(ImageModelError, match="mask"):
        edit_room(mask=None)
