import pytest

from remaison.files.service import delete_due_files
from tests.support.api_user import ApiUser, read_error, read_json
from tests.support.database import count_rows, is_storage_consistent, list_stored_keys


@pytest.mark.parametrize(("status", "is_entitled"), [("trialing", True), ("active", True), ("expired", False)])
def test_account_reports_the_subscription(client, status, is_entitled):
    subscription = read_json(ApiUser(client, status).get("/account"))["subscription"]

    assert (subscription["status"], subscription["isEntitled"]) == (status, is_entitled)


def test_deletion_removes_every_row_and_file(user, services):
    design = user.generate_design(services, user.build_request("replace") | {"idempotencyKey": "first"})
    user.generate_design(services, user.build_request(photo=user.create_design_photo(design)))
    user.post(f"/designs/{design['id']}/report", json={"reason": "other"})
    user.post("/auth/code/request", json={"email": user.email})

    assert user.delete("/account").status_code == 204

    # The remaining counter is that of the client address, which belongs to no account.
    assert count_rows(services) == {"rate_counters": 1}
    assert list_stored_keys(services) == set()


def test_deletion_during_generation_leaves_nothing(user, services):
    user.create_design()
    services.image_model.on_edit = lambda request: user.delete("/account")

    services.queue.run_all(services)

    assert (count_rows(services), list_stored_keys(services)) == ({}, set())


def test_deletion_ends_the_sessions_of_other_devices(client, user):
    other_device = ApiUser(client, email=user.email)

    user.delete("/account")

    assert read_error(other_device.get("/designs")) == (401, "unauthorized")


def test_deletion_keeps_the_data_of_other_users(user, other_user, services):
    user.generate_design(services)
    design = other_user.generate_design(services)

    user.delete("/account")

    assert other_user.get_design(design) == design
    assert is_storage_consistent(services)


def test_files_beyond_the_first_batch_are_deleted_by_the_periodic_task(user, services, monkeypatch):
    monkeypatch.setattr("remaison.files.service.DELETION_BATCH_SIZE", 1)
    user.generate_design(services)
    user.delete("/account")

    delete_due_files(services)

    assert list_stored_keys(services) == set()
