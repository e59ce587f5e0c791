"""Deletes designs, and the photos and masks that no queued, running or succeeded design retains."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, union
from sqlalchemy.orm import Session

from remaison.auth.users import try_lock_user
from remaison.clock import get_current_time
from remaison.designs.models import IS_FAILED_OR_CANCELED, Design
from remaison.designs.queries import get_user_design
from remaison.files.service import delete_released_files, release_files, release_user_files
from remaison.photos.models import Mask, SourcePhoto
from remaison.services import Services

UNUSED_LIFETIME = timedelta(hours=24)


def delete_design(services: Services, user_id: UUID, design_id: UUID) -> None:
    with _open_deletion(services, user_id) as (session, released_keys):
        design = get_user_design(session, user_id, design_id)
        # Read first, because deleting the design sets parent_design_id to NULL.
        result_copy_ids = session.scalars(select(SourcePhoto.id).filter_by(parent_design_id=design_id)).all()
        session.execute(delete(Design).where(Design.id == design_id))
        released_keys += release_files(session, [key for key in (design.result_key, design.thumbnail_key) if key])
        released_keys += _delete_masks(session, Mask.id == design.mask_id, _is_mask_unused(~IS_FAILED_OR_CANCELED))
        released_keys += _delete_photos(
            session,
            SourcePhoto.id.in_([design.source_photo_id, design.original_photo_id, *result_copy_ids]),
            _is_photo_unused(~IS_FAILED_OR_CANCELED),
        )


def delete_all_designs(services: Services, user_id: UUID) -> None:
    with _open_deletion(services, user_id) as (session, released_keys):
        session.execute(delete(Design).where(Design.user_id == user_id))
        session.execute(delete(SourcePhoto).where(SourcePhoto.user_id == user_id))
        released_keys += release_user_files(session, user_id)


def purge_unused_data(services: Services) -> None:
    """Delete the failed and canceled designs, and then the unused photos and masks, that are over 24 hours old."""
    cutoff = get_current_time() - UNUSED_LIFETIME
    is_stale_design = IS_FAILED_OR_CANCELED & (Design.created_at < cutoff)
    is_stale_mask = (Mask.created_at < cutoff) & _is_mask_unused()
    is_stale_photo = (SourcePhoto.created_at < cutoff) & _is_photo_unused()
    user_id_query = union(
        select(Design.user_id).where(is_stale_design),
        select(SourcePhoto.user_id).join(Mask).where(is_stale_mask),
        select(SourcePhoto.user_id).where(is_stale_photo),
    )
    with services.database() as session:
        user_ids: Sequence[UUID] = session.scalars(user_id_query).all()
    for user_id in user_ids:
        with _open_deletion(services, user_id) as (session, released_keys):
            is_user_photo = SourcePhoto.user_id == user_id
            session.execute(delete(Design).where(Design.user_id == user_id, is_stale_design))
            is_user_mask = Mask.source_photo_id.in_(select(SourcePhoto.id).where(is_user_photo))
            released_keys += _delete_masks(session, is_user_mask, is_stale_mask)
            released_keys += _delete_photos(session, is_user_photo, is_stale_photo)


@contextmanager
def _open_deletion(services: Services, user_id: UUID) -> Iterator[tuple[Session, list[str]]]:
    """Yield a transaction under the user's lock, and a list for the keys of the files to delete after its commit."""
    released_keys: list[str] = []
    with services.database.begin() as session:
        try_lock_user(session, user_id)
        yield session, released_keys
    delete_released_files(services, released_keys)


def _is_mask_unused(*design_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return ~exists().where(Design.mask_id == Mask.id, *design_conditions)


def _is_photo_unused(*design_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    is_source = exists().where(Design.source_photo_id == SourcePhoto.id, *design_conditions)
    is_original = exists().where(Design.original_photo_id == SourcePhoto.id, *design_conditions)
    return ~is_source & ~is_original


def _delete_masks(session: Session, *conditions: ColumnElement[bool]) -> list[str]:
    return release_files(session, session.scalars(delete(Mask).where(*conditions).returning(Mask.storage_key)).all())


def _delete_photos(session: Session, *conditions: ColumnElement[bool]) -> list[str]:
    """Examples have no StoredFile row, so releasing their keys does nothing."""
    photos = session.scalars(select(SourcePhoto).where(*conditions)).all()
    photo_ids = [photo.id for photo in photos]
    mask_keys = _delete_masks(session, Mask.source_photo_id.in_(photo_ids))
    session.execute(delete(SourcePhoto).where(SourcePhoto.id.in_(photo_ids)))
    photo_keys = [key for photo in photos for key in (photo.storage_key, photo.thumbnail_key)]
    return mask_keys + release_files(session, photo_keys)
