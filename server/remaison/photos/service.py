from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from remaison.auth.users import lock_user
from remaison.designs.models import Design, DesignStatus
from remaison.errors import NotFoundError
from remaison.files.service import store_files
from remaison.imaging.encoding import encode_jpeg, encode_thumbnail
from remaison.imaging.photos import normalize_photo
from remaison.photos.example_catalog import EXAMPLE_PATHS_BY_STORAGE_KEY, ExampleKey, get_example_storage_key
from remaison.photos.models import PhotoOrigin, SourcePhoto
from remaison.services import Services

RECENT_PHOTO_COUNT = 20


def get_user_photo(session: Session, user_id: UUID, photo_id: UUID) -> SourcePhoto:
    photo = session.scalar(select(SourcePhoto).where(SourcePhoto.id == photo_id, SourcePhoto.user_id == user_id))
    if photo is None:
        raise NotFoundError(f"photo {photo_id} does not exist")
    return photo


def build_photo(user_id: UUID, origin: PhotoOrigin, size: tuple[int, int], suffix: str) -> SourcePhoto:
    """Build an unsaved photo with new storage keys."""
    photo_id = uuid4()
    return SourcePhoto(
        id=photo_id,
        user_id=user_id,
        storage_key=f"photo-{photo_id}{suffix}",
        thumbnail_key=f"photo-{photo_id}-thumbnail.jpg",
        width=size[0],
        height=size[1],
        origin=origin,
    )


def prepare_upload(user_id: UUID, file: BinaryIO, origin: PhotoOrigin) -> tuple[SourcePhoto, dict[str, bytes]]:
    """Normalize an upload into an unsaved photo and the contents of its files."""
    image = normalize_photo(file.read())
    photo = build_photo(user_id, origin, image.size, ".jpg")
    return photo, {photo.storage_key: encode_jpeg(image), photo.thumbnail_key: encode_thumbnail(image)}


def save_photo(services: Services, photo: SourcePhoto, contents_by_key: dict[str, bytes]) -> None:
    with store_files(services, photo.user_id, contents_by_key) as session:
        session.add(photo)


def get_or_create_example_photo(services: Services, user_id: UUID, example_key: ExampleKey) -> SourcePhoto:
    storage_key = get_example_storage_key(example_key)
    with services.database.begin() as session:
        lock_user(session, user_id)
        photo = session.scalar(select(SourcePhoto).filter_by(user_id=user_id, storage_key=storage_key))
        if photo is None:
            with Image.open(EXAMPLE_PATHS_BY_STORAGE_KEY[storage_key]) as image:
                photo = build_photo(user_id, PhotoOrigin.EXAMPLE, image.size, ".jpg")
            photo.storage_key = photo.thumbnail_key = storage_key
            session.add(photo)
        return photo


def list_recent_photos(services: Services, user_id: UUID) -> Sequence[SourcePhoto]:
    # A design that starts a chain is its own original, so this covers source photos too.
    is_retained = exists().where(Design.original_photo_id == SourcePhoto.id, Design.status == DesignStatus.SUCCEEDED)
    statement = (
        select(SourcePhoto)
        .where(SourcePhoto.user_id == user_id, SourcePhoto.origin.in_([PhotoOrigin.LIBRARY, PhotoOrigin.CAMERA]))
        .where(is_retained)
        .order_by(SourcePhoto.created_at.desc())
        .limit(RECENT_PHOTO_COUNT)
    )
    with services.database() as session:
        return session.scalars(statement).all()
