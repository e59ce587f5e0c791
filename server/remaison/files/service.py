"""Keeps storage and the database consistent, wherever a process is killed.

A file's row is committed before the file is written, with no owner and a deletion time. The transaction that
creates its photo, mask or result assigns the owner; the one that deletes them releases the file again. A row is
removed only after its file, so the periodic task finds every file that was left behind.
"""

from collections.abc import Collection, Iterator, Mapping
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, Text, any_, delete, insert, literal, select, update
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import Session

from remaison.auth.users import lock_user
from remaison.clock import get_current_time
from remaison.errors import NotFoundError, StorageError
from remaison.files.models import StoredFile
from remaison.photos.example_catalog import EXAMPLE_PATHS_BY_STORAGE_KEY
from remaison.services import Services

WRITE_TIMEOUT = timedelta(minutes=10)
DELETION_BATCH_SIZE = 200

logger = structlog.get_logger()


@contextmanager
def store_files(services: Services, user_id: UUID, contents_by_key: Mapping[str, bytes]) -> Iterator[Session]:
    """Write the files, then yield a transaction that holds the user's lock. The files are kept only if it commits."""
    keys = list(contents_by_key)
    delete_after = get_current_time() + WRITE_TIMEOUT
    with services.database.begin() as session:
        session.execute(insert(StoredFile), [{"key": key, "delete_after": delete_after} for key in keys])
    try:
        for key, content in contents_by_key.items():
            services.storage.write(key, content)
        with services.database.begin() as session:
            lock_user(session, user_id)
            statement = update(StoredFile).where(_has_key_in(keys)).values(user_id=user_id, delete_after=None)
            if len(session.scalars(statement.returning(StoredFile.key)).all()) < len(keys):
                raise StorageError(f"writing keys={keys} took longer than {WRITE_TIMEOUT}")
            yield session
    except Exception:
        _discard_unowned_files(services, keys)
        raise


def read_file(services: Services, key: str) -> bytes:
    """Read an example or a stored file, without checking who owns it."""
    example_path = EXAMPLE_PATHS_BY_STORAGE_KEY.get(key)
    return example_path.read_bytes() if example_path else services.storage.read(key)


def read_user_file(services: Services, user_id: UUID, key: str) -> bytes:
    if key not in EXAMPLE_PATHS_BY_STORAGE_KEY:
        with services.database() as session:
            if session.scalar(select(StoredFile.user_id).where(StoredFile.key == key)) != user_id:
                raise NotFoundError(f"file {key} does not exist")
    return read_file(services, key)


def release_files(session: Session, keys: Collection[str]) -> list[str]:
    """Make the files unreadable and due for deletion. Pass the result to `delete_released_files` after the commit."""
    return _release_files(session, _has_key_in(keys))


def release_user_files(session: Session, user_id: UUID) -> list[str]:
    return _release_files(session, StoredFile.user_id == user_id)


def delete_released_files(services: Services, keys: Collection[str]) -> None:
    """Delete the first batch now. The periodic task deletes the rest, and whatever fails here."""
    try:
        _delete_file_batch(services, _has_key_in(keys))
    except StorageError:
        logger.warning("file_deletion_deferred", exc_info=True)


def delete_due_files(services: Services) -> None:
    while _delete_file_batch(services) == DELETION_BATCH_SIZE:
        pass


def _has_key_in(keys: Collection[str]) -> ColumnElement[bool]:
    # One array parameter, because IN takes a parameter for each key and PostgreSQL allows 65,535.
    return StoredFile.key == any_(literal(list(keys), postgresql.ARRAY(Text)))


def _release_files(session: Session, condition: ColumnElement[bool]) -> list[str]:
    statement = update(StoredFile).where(condition).values(user_id=None, delete_after=get_current_time())
    return list(session.scalars(statement.returning(StoredFile.key)))


def _discard_unowned_files(services: Services, keys: list[str]) -> None:
    now = get_current_time()
    statement = postgresql.insert(StoredFile).values([{"key": key, "delete_after": now} for key in keys])
    with services.database.begin() as session:
        # A commit whose acknowledgement was lost raises too. Its files have an owner, and stay.
        session.execute(
            statement.on_conflict_do_update(
                index_elements=["key"], set_={"delete_after": now}, where=StoredFile.user_id.is_(None)
            )
        )
    delete_released_files(services, keys)


def _delete_file_batch(services: Services, *conditions: ColumnElement[bool]) -> int:
    statement = select(StoredFile.key).where(StoredFile.delete_after <= get_current_time(), *conditions)
    with services.database.begin() as session:
        keys = session.scalars(statement.limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)).all()
        services.storage.delete(keys)
        session.execute(delete(StoredFile).where(_has_key_in(keys)))
    return len(keys)
