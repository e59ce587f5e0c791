"""Keep editing: a design's result becomes the photo of the next design."""

from pathlib import PurePath
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from remaison.designs.queries import get_user_design
from remaison.errors import NotFoundError
from remaison.files.service import read_file
from remaison.photos.models import PhotoOrigin, SourcePhoto
from remaison.photos.service import build_photo, save_photo
from remaison.services import Services


def get_or_create_design_photo(services: Services, user_id: UUID, design_id: UUID) -> SourcePhoto:
    """Copy the result's files, so that the photo loses no quality and the next design can outlive this one."""
    existing_photo_query = select(SourcePhoto).filter_by(user_id=user_id, parent_design_id=design_id)
    with services.database() as session:
        design = get_user_design(session, user_id, design_id)
        existing_photo = session.scalar(existing_photo_query)
    if existing_photo is not None:
        return existing_photo
    if design.result_key is None or design.thumbnail_key is None:
        raise NotFoundError(f"design {design_id} with status={design.status} has no result")

    photo = build_photo(user_id, PhotoOrigin.DESIGN, (design.width, design.height), PurePath(design.result_key).suffix)
    photo.parent_design_id = design.id
    photo.original_photo_id = design.original_photo_id
    contents_by_key = {
        photo.storage_key: read_file(services, design.result_key),
        photo.thumbnail_key: read_file(services, design.thumbnail_key),
    }
    try:
        save_photo(services, photo, contents_by_key)
    except IntegrityError:
        # A concurrent request made the copy first, or deleted the design.
        return get_or_create_design_photo(services, user_id, design_id)
    return photo
