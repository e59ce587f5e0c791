from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from remaison.errors import NotFoundError, UnusableMaskError
from remaison.files.service import store_files
from remaison.imaging.masks import compute_coverage, decode_mask, encode_mask, validate_coverage
from remaison.photos.models import Mask, SourcePhoto
from remaison.photos.service import get_user_photo
from remaison.services import Services


def get_photo_mask(session: Session, photo: SourcePhoto, mask_id: UUID) -> Mask:
    mask = session.scalar(
        select(Mask).join(SourcePhoto).where(Mask.id == mask_id, SourcePhoto.user_id == photo.user_id)
    )
    if mask is None:
        raise NotFoundError(f"mask {mask_id} does not exist")
    if mask.source_photo_id != photo.id:
        raise UnusableMaskError(f"mask {mask_id} belongs to photo {mask.source_photo_id}, not {photo.id}")
    return mask


def create_mask(services: Services, user_id: UUID, photo_id: UUID, content: bytes) -> Mask:
    with services.database() as session:
        photo = get_user_photo(session, user_id, photo_id)
    mask_array = decode_mask(content, (photo.width, photo.height))
    validate_coverage(mask_array)
    mask_id = uuid4()
    mask = Mask(
        id=mask_id, source_photo_id=photo_id, storage_key=f"mask-{mask_id}.png", coverage=compute_coverage(mask_array)
    )
    with store_files(services, user_id, {mask.storage_key: encode_mask(mask_array)}) as session:
        # The photo may have been deleted while the file was written.
        get_user_photo(session, user_id, photo_id)
        session.add(mask)
    return mask
