from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from remaison.database import Model
from remaison.designs.options import Tool


class DesignStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    CANCELED = "canceled"


class DesignErrorCode(StrEnum):
    MODEL_ERROR = "model_error"
    TIMEOUT = "timeout"
    CONTENT_REFUSED = "content_refused"
    STORAGE_ERROR = "storage_error"


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    UNSAFE = "unsafe"
    INACCURATE = "inaccurate"
    OTHER = "other"


class Design(Model):
    __tablename__ = "designs"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "deadline_at", postgresql_where=text("finished_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    tool: Mapped[Tool]
    options: Mapped[dict[str, str]] = mapped_column(JSONB)
    request_hash: Mapped[str]

    # Deleting a photo or mask cascades only to failed and canceled designs, since all others retain it.
    source_photo_id: Mapped[UUID] = mapped_column(ForeignKey("source_photos.id", ondelete="CASCADE"), index=True)
    original_photo_id: Mapped[UUID] = mapped_column(ForeignKey("source_photos.id", ondelete="CASCADE"), index=True)
    mask_id: Mapped[UUID | None] = mapped_column(ForeignKey("masks.id", ondelete="CASCADE"), index=True)
    parent_design_id: Mapped[UUID | None] = mapped_column(ForeignKey("designs.id", ondelete="SET NULL"), index=True)

    # Copies of values that never change, so that reading a design needs no join.
    source_photo_key: Mapped[str]
    original_photo_key: Mapped[str]
    mask_key: Mapped[str | None]
    width: Mapped[int]
    height: Mapped[int]

    status: Mapped[DesignStatus]
    error_code: Mapped[DesignErrorCode | None]
    result_key: Mapped[str | None]
    thumbnail_key: Mapped[str | None]
    created_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]


# Queued or running. It has no parameter, so prepared statements can use the partial index.
IS_ACTIVE = Design.finished_at.is_(None)
IS_FAILED_OR_CANCELED = Design.status.in_([DesignStatus.FAILED, DesignStatus.CANCELED])


class IdempotencyKey(Model):
    """A design has several keys when duplicate requests carried different ones."""

    __tablename__ = "idempotency_keys"

    design_id: Mapped[UUID] = mapped_column(ForeignKey("designs.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True, index=True)


class Report(Model):
    """Outlives its design, which users tend to delete after reporting it, but not its account."""

    __tablename__ = "reports"

    design_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    tool: Mapped[Tool]
    options: Mapped[dict[str, str]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
