from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from remaison.designs.models import DesignErrorCode, DesignStatus, ReportReason
from remaison.designs.options import MASKED_TOOLS, DesignOptions, Tool, validate_tool_options
from remaison.schemas import Schema, StorableText


class IdempotentRequest(Schema):
    idempotency_key: Annotated[StorableText, Field(min_length=1, max_length=128)] | None = Field(
        default=None, description="Repeating a request with the same key returns the same design, whatever its status."
    )


class DesignRequest(IdempotentRequest):
    tool: Tool
    source_photo_id: UUID
    mask_id: UUID | None = Field(default=None, description="Required for Paint and Replace, and only for them.")
    options: DesignOptions

    @model_validator(mode="after")
    def validate_tool_inputs(self) -> Self:
        validate_tool_options(self.tool, self.options)
        needs_mask = self.tool in MASKED_TOOLS
        if needs_mask != (self.mask_id is not None):
            raise ValueError(f"maskId is {'required' if needs_mask else 'not allowed'} for tool={self.tool}")
        return self


class ReportRequest(Schema):
    reason: ReportReason
    comment: Annotated[StorableText, Field(max_length=1000)] | None = None


class DesignResponse(Schema):
    id: UUID
    tool: Tool
    options: DesignOptions
    status: DesignStatus
    error_code: DesignErrorCode | None
    source_photo_id: UUID
    source_photo_key: str
    original_photo_key: str = Field(description="The first photo of a Keep editing chain, or else sourcePhotoKey.")
    parent_design_id: UUID | None = Field(description="The design that the photo was made from, unless deleted.")
    mask_id: UUID | None
    mask_key: str | None
    result_key: str | None
    thumbnail_key: str | None
    width: int
    height: int
    created_at: datetime
    deadline_at: datetime
    finished_at: datetime | None


class DesignPageResponse(Schema):
    items: list[DesignResponse]
    next_cursor: str | None


class ActiveDesignResponse(Schema):
    design: DesignResponse | None
