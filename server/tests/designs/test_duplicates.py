import pytest

from remaison.generation.image_model import ImageModelError
from tests.support.api_user import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.database import advance_time


@pytest.fixture
def body(user):
    return user.build_request()


def post_regenerate(user, design, **options):
    return user.post(f"/designs/{design['id']}/regenerate", **options)


def test_concurrent_identical_requests_create_one_design(user, body):
    responses = run_concurrently(*[lambda: user.post("/designs", json=body)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(30, 200), (60, 201)])
def test_request_is_a_duplicate_for_60_seconds(user, services, body, elapsed_seconds, expected_status):
    user.generate_design(services, body)
    advance_time(services, seconds=elapsed_seconds)

    assert user.post("/designs", json=body).status_code == expected_status


def test_other_options_are_not_a_duplicate(user, services, body):
    user.generate_design(services, body)

    assert user.post("/designs", json=body | {"options": body["options"] | {"palette": "ocean"}}).status_code == 201


def test_same_example_and_options_of_another_user_are_not_a_duplicate(user, other_user):
    user.create_design(user.build_request(photo=user.create_example_photo()))

    response = other_user.post("/designs", json=other_user.build_request(photo=other_user.create_example_photo()))

    assert response.status_code == 201


def test_canceled_design_is_not_a_duplicate(user, body):
    user.cancel_design(user.create_design(body))

    assert user.post("/designs", json=body).status_code == 201


def test_failed_design_is_not_a_duplicate(user, services, body):
    services.image_model.error = ImageModelError()
    user.generate_design(services, body)

    assert user.post("/designs", json=body).status_code == 201


def test_idempotency_key_returns_the_design_after_the_duplicate_window(user, services, body):
    design = user.generate_design(services, body | {"idempotencyKey": "first"})
    advance_time(services, hours=1)

    assert read_json(user.post("/designs", json=body | {"idempotencyKey": "first"}))["id"] == design["id"]


def test_idempotency_key_of_a_duplicate_request_is_remembered(user, services, body):
    design = user.generate_design(services, body | {"idempotencyKey": "first"})
    user.post("/designs", json=body | {"idempotencyKey": "second"})
    advance_time(services, hours=1)

    assert read_json(user.post("/designs", json=body | {"idempotencyKey": "second"}))["id"] == design["id"]


def test_idempotency_key_does_not_match_other_inputs(user, services, body):
    user.generate_design(services, body | {"idempotencyKey": "first"})

    assert user.post("/designs", json=user.build_request("garden") | {"idempotencyKey": "first"}).status_code == 201


def test_regenerate_creates_a_design_with_the_same_inputs_at_once(user, services):
    design = user.generate_design(services, user.build_request("replace"))

    new_design = read_json(post_regenerate(user, design), 201)

    assert new_design["id"] != design["id"]
    assert all(new_design[name] == design[name] for name in ("tool", "options", "sourcePhotoId", "maskId"))


def test_double_tap_on_regenerate_creates_one_design(user, services):
    design = user.generate_design(services)

    responses = run_concurrently(*[lambda: post_regenerate(user, design)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 201]


def test_regenerate_honors_the_idempotency_key(user, services):
    design = user.generate_design(services)
    new_design = read_json(post_regenerate(user, design, json={"idempotencyKey": "again"}), 201)
    services.queue.run_all(services)
    advance_time(services, hours=1)

    assert read_json(post_regenerate(user, design, json={"idempotencyKey": "again"}))["id"] == new_design["id"]


def test_regenerating_a_design_in_progress_is_busy(user):
    assert read_error(post_regenerate(user, user.create_design())) == (409, "busy")
