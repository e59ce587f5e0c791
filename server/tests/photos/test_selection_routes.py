import io

import numpy as np
import pytest
from PIL import Image

from remaison.flags.service import Flag
from tests.support.api_user import ApiUser, read_error
from tests.support.drawn_room import SAGE, WALL_POINT, compute_iou, create_wall_mask, draw_room
from tests.support.images import encode_image

SIZE = (1024, 768)


def upload_room(user):
    return user.upload_photo(encode_image(Image.fromarray(draw_room(SAGE)).resize(SIZE), "JPEG", quality=92))


def post_selection(user, photo, x=2 * WALL_POINT[0], y=2 * WALL_POINT[1]):
    return user.post(f"/photos/{photo['id']}/selection", json={"x": x, "y": y})


def test_selection_is_a_one_bit_png_of_the_tapped_wall(user):
    response = post_selection(user, upload_room(user))
    image = Image.open(io.BytesIO(response.content))
    assert (response.headers["content-type"], image.mode, image.size) == ("image/png", "1", SIZE)
    assert compute_iou(np.asarray(image.convert("L"))[::2, ::2] > 0, create_wall_mask()) > 0.9


def test_selection_needs_no_subscription(client):
    user = ApiUser(client, subscription_status=None)
    assert post_selection(user, upload_room(user)).status_code == 200


def test_selection_needs_sign_in(client, user):
    response = client.post(f"/photos/{upload_room(user)['id']}/selection", json={"x": 1, "y": 1})
    assert read_error(response) == (401, "unauthorized")


def test_photo_of_another_user_is_not_found(user, other_user):
    assert read_error(post_selection(other_user, upload_room(user))) == (404, "not_found")


@pytest.mark.parametrize("point", [{"x": SIZE[0]}, {"y": SIZE[1]}, {"x": -1}])
def test_point_outside_the_photo_is_rejected(user, point):
    assert read_error(post_selection(user, upload_room(user), **point)) == (422, "invalid_request")


@pytest.fixture
def photo_at_limit(services, user):
    services.flags.set_value(Flag.SELECTION_LIMIT, 1)
    photo = upload_room(user)
    post_selection(user, photo)
    return photo


def test_selection_over_the_limit_is_rate_limited(user, photo_at_limit):
    assert read_error(post_selection(user, photo_at_limit)) == (429, "rate_limited")


def test_selections_do_not_count_toward_the_design_limit(services, user, photo_at_limit):
    services.flags.set_value(Flag.DESIGN_LIMIT, 1)
    assert user.post("/designs", json=user.build_request(photo=photo_at_limit)).status_code == 201
