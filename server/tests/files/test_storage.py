import pytest

from remaison.errors import StorageError
from remaison.files.storage import create_storage


@pytest.fixture
def storage(settings):
    return create_storage(settings.storage_url)


@pytest.mark.parametrize("byte_count", [1, 6 * 1024 * 1024])
def test_another_process_reads_what_was_written(storage, settings, byte_count):
    content = bytes(range(256)).ljust(byte_count, b"x")[:byte_count]

    storage.write("photo.jpg", content)

    assert create_storage(settings.storage_url).read("photo.jpg") == content


def test_reading_a_missing_key_raises_storage_error(storage):
    with pytest.raises(StorageError, match=r"missing\.jpg"):
        storage.read("missing.jpg")


def test_delete_continues_past_a_missing_key(storage):
    storage.write("photo.jpg", b"content")

    storage.delete(["missing.jpg", "photo.jpg"])

    with pytest.raises(StorageError):
        storage.read("photo.jpg")


def test_delete_keeps_other_keys(storage):
    storage.write("photo.jpg", b"photo")
    storage.write("photo.jpg.png", b"other")

    storage.delete(["photo.jpg"])

    assert storage.read("photo.jpg.png") == b"other"
