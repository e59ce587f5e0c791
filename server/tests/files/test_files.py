from uuid import UUID

import pytest

from remaison.errors import StorageError
from remaison.files.service import delete_due_files, store_files
from tests.support.api_user import read_error, read_json
from tests.support.database import advance_time, count_rows

DESIGN_KEY_NAMES = ["sourcePhotoKey", "maskKey", "resultKey", "thumbnailKey"]


def raise_storage_error(*arguments):
    raise StorageError("simulated failure")


def is_stored(services, key):
    try:
        services.storage.read(key)
    except StorageError:
        return False
    return True


@pytest.fixture
def design(user, services):
    return user.generate_design(services, user.build_request("replace"))


@pytest.fixture
def user_id(user):
    return UUID(read_json(user.get("/account"))["id"])


def test_file_is_served_with_its_media_type_and_without_caching(user, design):
    responses = [user.get(f"/files/{design[name]}") for name in DESIGN_KEY_NAMES]

    assert [response.headers["Content-Type"] for response in responses] == [
        "image/jpeg",
        "image/png",
        "image/png",
        "image/jpeg",
    ]
    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}


def test_files_of_another_user_are_not_found(other_user, design):
    assert {read_error(other_user.get(f"/files/{design[name]}")) for name in DESIGN_KEY_NAMES} == {(404, "not_found")}


def test_file_without_a_row_is_not_served(user, services):
    services.storage.write("backup.jpg", b"content")

    assert read_error(user.get("/files/backup.jpg")) == (404, "not_found")


def test_deleting_a_design_removes_its_files_from_storage(user, services, design):
    user.delete_design(design)

    assert [name for name in DESIGN_KEY_NAMES if is_stored(services, design[name])] == []


def test_failed_write_answers_storage_error_and_keeps_no_row(user, services, monkeypatch):
    monkeypatch.setattr(services.storage, "write", raise_storage_error)

    assert read_error(user.post_photo()) == (503, "storage_error")
    assert count_rows(services).keys().isdisjoint({"source_photos", "stored_files"})


def test_file_whose_deletion_failed_is_unreadable_at_once(user, services, design, monkeypatch):
    monkeypatch.setattr(services.storage, "delete", raise_storage_error)

    user.delete_design(design)

    assert read_error(user.get(f"/files/{design['resultKey']}")) == (404, "not_found")


def test_periodic_task_retries_a_failed_deletion(user, services, design, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(services.storage, "delete", raise_storage_error)
        user.delete_design(design)

    delete_due_files(services)

    assert not is_stored(services, design["resultKey"])


def test_file_of_a_process_that_died_before_its_commit_is_deleted_after_the_write_timeout(services, user_id):
    with pytest.raises(SystemExit), store_files(services, user_id, {"photo.jpg": b"content"}):
        raise SystemExit
    delete_due_files(services)
    assert is_stored(services, "photo.jpg")

    advance_time(services, minutes=10)
    delete_due_files(services)

    assert not is_stored(services, "photo.jpg")


def test_write_that_outlasts_the_write_timeout_fails_and_leaves_no_file(services, user_id, monkeypatch):
    write = services.storage.write

    def write_after_cleanup(key, content):
        advance_time(services, minutes=10)
        delete_due_files(services)
        write(key, content)

    monkeypatch.setattr(services.storage, "write", write_after_cleanup)

    with pytest.raises(StorageError), store_files(services, user_id, {"photo.jpg": b"content"}):
        pass

    assert not is_stored(services, "photo.jpg")
