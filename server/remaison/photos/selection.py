from uuid import UUID

import numpy as np

from remaison.errors import InvalidRequestError
from remaison.files.service import read_file
from remaison.imaging.encoding import decode_image
from remaison.imaging.masks import encode_mask
from remaison.imaging.selection.selector import select_surface
from remaison.photos.service import get_user_photo
from remaison.rate_limits.service import RateLimit, enforce_rate_limit
from remaison.services import Services


def create_selection_png(services: Services, user_id: UUID, photo_id: UUID, x: int, y: int) -> bytes:
    with services.database() as session:
        photo = get_user_photo(session, user_id, photo_id)
    for name, value, length in (("x", x, photo.width), ("y", y, photo.height)):
        if value >= length:
            raise InvalidRequestError(f"{name}: {value} is outside the photo of size {photo.width}x{photo.height}")
    enforce_rate_limit(services, RateLimit.SELECTION, user_id)
    pixels = np.asarray(decode_image(read_file(services, photo.storage_key)))
    return encode_mask(select_surface(pixels, x, y))
