from typing import Annotated, Literal
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Form, UploadFile

from remaison import errors
from remaison.auth.dependencies import CurrentUser
from remaison.dependencies import ServicesDependency
from remaison.errors import describe_errors
from remaison.photos import from_design, masks, service
from remaison.photos.models import PhotoOrigin
from remaison.photos.schemas import (
    MaskResponse,
    PhotoFromDesignRequest,
    PhotoFromExampleRequest,
    SourcePhotoListResponse,
    SourcePhotoResponse,
)
from remaison.rate_limits.service import RateLimit, enforce_rate_limit

STORE_ERRORS = (
    errors.InvalidRequestError,
    errors.RateLimitedError,
    errors.StorageError,
    errors.ServiceUnavailableError,
)

# Bounds the memory and the cores that uploads take from the process's other requests.
DECODE_LIMITER = CapacityLimiter(2)

router = APIRouter(tags=["photos"], responses=describe_errors(errors.UnauthorizedError))


def enforce_upload_limit(services: ServicesDependency, user: CurrentUser) -> None:
    enforce_rate_limit(services, RateLimit.UPLOAD, user.user_id)


@router.post(
    "/photos",
    status_code=201,
    dependencies=[Depends(enforce_upload_limit)],
    responses=describe_errors(
        *STORE_ERRORS, errors.FileTooLargeError, errors.UnsupportedPhotoError, errors.UndersizedPhotoError
    ),
)
async def upload_photo(
    file: UploadFile,
    origin: Annotated[Literal["library", "camera"], Form()],
    services: ServicesDependency,
    user: CurrentUser,
) -> SourcePhotoResponse:
    """Stores a JPEG of at most 10 MB as upright sRGB without metadata, at most 1536 px long."""
    photo, contents_by_key = await to_thread.run_sync(
        service.prepare_upload, user.user_id, file.file, PhotoOrigin(origin), limiter=DECODE_LIMITER
    )
    await to_thread.run_sync(service.save_photo, services, photo, contents_by_key)
    return SourcePhotoResponse.model_validate(photo)


@router.post("/photos/from-example", status_code=201)
def create_photo_from_example(
    body: PhotoFromExampleRequest, services: ServicesDependency, user: CurrentUser
) -> SourcePhotoResponse:
    """Repeating the request returns the same photo."""
    photo = service.get_or_create_example_photo(services, user.user_id, body.example_key)
    return SourcePhotoResponse.model_validate(photo)


@router.post(
    "/photos/from-design",
    status_code=201,
    dependencies=[Depends(enforce_upload_limit)],
    responses=describe_errors(*STORE_ERRORS, errors.NotFoundError),
)
def create_photo_from_design(
    body: PhotoFromDesignRequest, services: ServicesDependency, user: CurrentUser
) -> SourcePhotoResponse:
    """Makes a photo of a succeeded design's result. Repeating the request returns the same photo."""
    photo = from_design.get_or_create_design_photo(services, user.user_id, body.design_id)
    return SourcePhotoResponse.model_validate(photo)


@router.get("/photos")
def list_photos(services: ServicesDependency, user: CurrentUser) -> SourcePhotoListResponse:
    """Lists the 20 newest library and camera photos that a succeeded design retains."""
    return SourcePhotoListResponse.model_validate({"items": service.list_recent_photos(services, user.user_id)})


@router.post(
    "/masks",
    status_code=201,
    dependencies=[Depends(enforce_upload_limit)],
    responses=describe_errors(*STORE_ERRORS, errors.NotFoundError, errors.FileTooLargeError, errors.UnusableMaskError),
)
def upload_mask(
    file: UploadFile,
    source_photo_id: Annotated[UUID, Form(alias="sourcePhotoId")],
    services: ServicesDependency,
    user: CurrentUser,
) -> MaskResponse:
    """Stores a PNG of the photo's size, white where marked. It must cover at least 0.5%."""
    return MaskResponse.model_validate(masks.create_mask(services, user.user_id, source_photo_id, file.file.read()))
