import pytest
from pydantic import ValidationError

from remaison.files.storage import create_storage
from remaison.settings import Settings

REQUIRED_VALUES = {
    "database_url": "postgresql://database/remaison",
    "redis_url": "redis://redis",
    "secret_key": "k" * 32,
}


@pytest.mark.parametrize("name", REQUIRED_VALUES)
def test_addresses_and_the_secret_have_no_default(monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        Settings(**{key: value for key, value in REQUIRED_VALUES.items() if key != name})


def test_short_secret_is_refused_without_being_printed():
    with pytest.raises(ValidationError, match="secret_key") as error:
        Settings(**REQUIRED_VALUES | {"secret_key": "hunter2"})

    assert "hunter2" not in str(error.value)


def test_storage_url_of_another_scheme_is_refused():
    with pytest.raises(ValueError, match="STORAGE_URL"):
        create_storage("ftp://files")
