"""A temporary database and Redis key prefix, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from dev.database import drop_database, prepare_database
from dev.settings import DevSettings
from dev.stack import WAIT_TIMEOUT_SECONDS
from remaison.database import parse_database_url
from remaison.services import create_redis_client
from remaison.settings import Settings


@contextmanager
def create_isolated_settings(storage_directory: Path) -> Iterator[DevSettings]:
    name = f"remaison_test_{uuid4().hex[:12]}"
    database_url = parse_database_url(DevSettings().database_url).set(database=name)
    settings = DevSettings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_key_prefix=f"{name}:",
        redis_timeout_seconds=WAIT_TIMEOUT_SECONDS,
        storage_url=str(storage_directory),
    )
    try:
        prepare_database(settings)
        yield settings
    finally:
        drop_database(settings)
        delete_redis_keys(settings)


def delete_redis_keys(settings: Settings) -> None:
    with create_redis_client(settings) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)
