from datetime import datetime, timedelta
from functools import partial

import pytest

from remaison.flags.service import Flag
from tests.support.api_user import ApiUser, read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.database import advance_time, count_rows


@pytest.fixture
def body(user):
    return user.build_request()


def get_timeout(design):
    return datetime.fromisoformat(design["deadlineAt"]) - datetime.fromisoformat(design["createdAt"])


def test_new_design_is_queued(user, services, body):
    design = user.create_design(body)

    assert design["status"] == "queued"
    assert [str(design_id) for design_id in services.queue.design_ids] == [design["id"]]


def test_deadline_is_120_seconds_after_creation(user):
    assert get_timeout(user.create_design()) == timedelta(seconds=120)


def test_setting_changes_the_deadline(user, services):
    services.settings.design_timeout_seconds = 600

    assert get_timeout(user.create_design()) == timedelta(seconds=600)


@pytest.mark.parametrize("status", [None, "past_due", "canceled", "expired"])
def test_generation_needs_an_entitlement_even_for_an_example(client, status):
    user = ApiUser(client, status)

    response = user.post("/designs", json=user.build_request(photo=user.create_example_photo()))

    assert read_error(response) == (402, "subscription_required")


def test_trial_entitles_until_its_period_ends(client, services):
    user = ApiUser(client, "trialing")
    design = user.generate_design(services)
    advance_time(services, days=3)

    assert read_error(user.post(f"/designs/{design['id']}/regenerate")) == (402, "subscription_required")


def test_designs_stay_readable_after_the_subscription_lapses(client, user, services):
    design = user.generate_design(services)

    lapsed_user = ApiUser(client, "expired", email=user.email)

    assert lapsed_user.get_design(design) == design
    assert lapsed_user.get(f"/files/{design['resultKey']}").status_code == 200


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"options": {"roomType": "bedroom", "palette": "sage"}}, "style"),
        ({"tool": "garden", "options": {"style": "japandi"}}, "style"),
        ({"tool": "replace", "options": {"replacementText": "ab"}}, "replacementText"),
        ({"tool": "replace", "options": {"replacementText": "a lamp"}}, "maskId"),
        ({"maskId": "00000000-0000-0000-0000-000000000000"}, "maskId"),
        ({"sourcePhotoId": "1"}, "sourcePhotoId"),
    ],
)
def test_invalid_request_names_the_field(user, body, changes, field_name):
    error = read_json(user.post("/designs", json=body | changes), 422)

    assert error["code"] == "invalid_request"
    assert field_name in error["message"]


def test_photo_of_another_user_is_not_found(other_user, body):
    assert read_error(other_user.post("/designs", json=body)) == (404, "not_found")


def test_mask_of_another_user_is_not_found(user, other_user):
    body = user.build_request("paint") | {"maskId": other_user.build_request("paint")["maskId"]}

    assert read_error(user.post("/designs", json=body)) == (404, "not_found")


def test_mask_of_another_photo_is_refused(user):
    body = user.build_request("paint") | {"sourcePhotoId": user.upload_photo()["id"]}

    assert read_error(user.post("/designs", json=body)) == (422, "invalid_mask")


def test_second_request_is_busy_and_names_the_design_in_progress(user):
    design = user.create_design()

    error = read_json(user.post("/designs", json=user.build_request("garden")), 409)

    assert (error["code"], error["designId"]) == ("busy", design["id"])


def test_one_of_several_concurrent_requests_is_accepted(user):
    bodies = [user.build_request() for _ in range(4)]

    responses = run_concurrently(*[partial(user.post, "/designs", json=body) for body in bodies])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_design_of_another_user_does_not_make_one_busy(user, other_user, body):
    other_user.create_design()

    assert user.post("/designs", json=body).status_code == 201


def test_overdue_design_does_not_make_its_user_busy(user, services, body):
    user.create_design(body)
    advance_time(services, seconds=120)

    assert user.post("/designs", json=body).status_code == 201


def test_flag_raises_the_number_of_designs_in_progress(user, services, body):
    services.flags.set_value(Flag.ACTIVE_DESIGN_LIMIT, 2)
    user.create_design()

    assert user.post("/designs", json=body).status_code == 201


def test_request_31_is_rate_limited_although_29_were_duplicates(user, services, body):
    services.flags.set_value(Flag.DUPLICATE_WINDOW_SECONDS, 600)

    statuses = [user.post("/designs", json=body).status_code for _ in range(31)]

    assert statuses == [201] + [200] * 29 + [429]
    assert count_rows(services)["designs"] == 1


def test_busy_request_counts_toward_the_rate_limit(user, services, body):
    services.flags.set_value(Flag.DESIGN_LIMIT, 2)
    user.create_design()

    assert [user.post("/designs", json=body).status_code for _ in range(2)] == [409, 429]


def test_rate_limited_response_says_when_the_window_ends(user, services, body):
    services.flags.set_value(Flag.DESIGN_LIMIT, 1)
    user.create_design(body)
    advance_time(services, minutes=4)

    response = user.post("/designs", json=body)

    assert 300 < response.json()["retryAfter"] == int(response.headers["Retry-After"]) <= 360
