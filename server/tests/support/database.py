"""Reads and changes rows directly, to check invariants and to move time."""

from datetime import timedelta
from pathlib import Path

from sqlalchemy import DateTime, func, select, update

from remaison.designs.models import Design, DesignStatus
from remaison.files.models import StoredFile
from remaison.models import metadata
from remaison.photos.models import Mask, PhotoOrigin, SourcePhoto


def advance_time(services, **duration):
    """Move every stored time back by `timedelta(**duration)`, which is equivalent to advancing the clock."""
    with services.engine.begin() as connection:
        for table in metadata.sorted_tables:
            columns = [column for column in table.columns if isinstance(column.type, DateTime)]
            if columns:
                connection.execute(update(table).values({column: column - timedelta(**duration) for column in columns}))


def count_rows(services):
    """Return the row count of each table that is not empty."""
    with services.engine.connect() as connection:
        counts = {
            name: connection.scalar(select(func.count()).select_from(table)) for name, table in metadata.tables.items()
        }
    return {name: count for name, count in counts.items() if count}


def load_design(services, design):
    """Unlike GET /designs/{id}, this does not expire an overdue design."""
    with services.database() as session:
        return session.get(Design, design["id"])


def list_stored_keys(services):
    return {path.name for path in Path(services.settings.storage_url).iterdir()}


def list_referenced_keys(services):
    """Return the keys that photos, masks and succeeded designs name, without the examples."""
    with services.database() as session:
        rows = [
            *session.execute(
                select(SourcePhoto.storage_key, SourcePhoto.thumbnail_key).where(
                    SourcePhoto.origin != PhotoOrigin.EXAMPLE
                )
            ),
            *session.execute(select(Mask.storage_key)),
            *session.execute(
                select(
                    Design.result_key,
                    Design.thumbnail_key,
                    Design.source_photo_key,
                    Design.original_photo_key,
                    Design.mask_key,
                ).where(Design.status == DesignStatus.SUCCEEDED)
            ),
        ]
    return {key for row in rows for key in row if key and not key.startswith("example-")}


def is_storage_consistent(services):
    """Whether every file that a row names exists, and no other."""
    with services.database() as session:
        tracked_keys = set(session.scalars(select(StoredFile.key)))
    return list_stored_keys(services) == list_referenced_keys(services) == tracked_keys
