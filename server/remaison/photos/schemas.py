from datetime import datetime
from uuid import UUID

from pydantic import Field

from remaison.photos.example_catalog import ExampleKey
from remaison.photos.models import PhotoOrigin
from remaison.schemas import Schema


class PhotoFromExampleRequest(Schema):
    example_key: ExampleKey


class PhotoFromDesignRequest(Schema):
    design_id: UUID


class SelectionRequest(Schema):
    x: int = Field(ge=0)
    y: int = Field(ge=0)


class SourcePhotoResponse(Schema):
    id: UUID
    storage_key: str
    thumbnail_key: str
    width: int
    height: int
    origin: PhotoOrigin
    created_at: datetime


class SourcePhotoListResponse(Schema):
    items: list[SourcePhotoResponse]


class MaskResponse(Schema):
    id: UUID
    source_photo_id: UUID
    storage_key: str
    coverage: float = Field(description="The marked fraction of the photo, from 0 to 1.")
