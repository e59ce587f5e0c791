import pytest

from remaison.jobs.periodic import recover_designs
from tests.support.api_user import read_error, read_json
from tests.support.database import advance_time, is_storage_consistent, load_design


def test_canceled_design_never_reaches_the_model(user, services):
    design = user.cancel_design(user.create_design())

    services.queue.run_all(services)

    assert (design["status"], services.image_model.requests) == ("canceled", [])


def test_cancel_during_generation_discards_the_result(user, services):
    design = user.create_design()
    services.image_model.on_edit = lambda request: user.cancel_design(design)

    services.queue.run_all(services)

    assert user.get_design(design)["status"] == "canceled"
    assert is_storage_consistent(services)


def test_cancel_leaves_a_succeeded_design_unchanged(user, services):
    design = user.generate_design(services)

    assert user.cancel_design(design) == design


def test_overdue_design_fails_with_timeout_when_read(user, services):
    design = user.create_design()
    advance_time(services, seconds=120)

    design = user.get_design(design)

    assert (design["status"], design["errorCode"]) == ("failed", "timeout")


def test_result_after_the_deadline_is_discarded(user, services):
    design = user.create_design()
    services.image_model.on_edit = lambda request: advance_time(services, seconds=120)

    services.queue.run_all(services)

    assert load_design(services, design).error_code == "timeout"
    assert is_storage_consistent(services)


def test_model_gets_only_the_time_that_remains(user, services):
    user.create_design()
    advance_time(services, seconds=50)

    services.queue.run_all(services)

    assert 0 < services.image_model.requests[0].timeout_seconds <= 70


def test_recovery_fails_an_overdue_design(user, services):
    design = user.create_design()
    advance_time(services, seconds=120)

    recover_designs(services)

    assert load_design(services, design).error_code == "timeout"


def test_recovery_enqueues_a_design_whose_message_was_lost(user, services):
    design = user.create_design()
    services.queue.design_ids.clear()
    advance_time(services, seconds=10)

    recover_designs(services)
    services.queue.run_all(services)

    assert user.get_design(design)["status"] == "succeeded"


def test_active_design_is_reported_until_it_finishes(user, services):
    design = user.create_design()
    assert read_json(user.get("/designs/active")) == {"design": design}

    services.queue.run_all(services)

    assert read_json(user.get("/designs/active")) == {"design": None}


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("POST", "/cancel"), ("POST", "/regenerate"), ("POST", "/report")],
)
def test_design_of_another_user_is_not_found_and_stays_unchanged(client, user, other_user, method, suffix):
    design = user.create_design()

    response = client.request(
        method, f"/designs/{design['id']}{suffix}", headers=other_user.headers, json={"reason": "other"}
    )

    assert read_error(response) == (404, "not_found")
    assert user.get_design(design) == design
