from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from remaison.clock import get_current_time
from remaison.database import Model


class PhotoOrigin(StrEnum):
    LIBRARY = "library"
    CAMERA = "camera"
    EXAMPLE = "example"
    DESIGN = "design"


class SourcePhoto(Model):
    __tablename__ = "source_photos"
    __table_args__ = (UniqueConstraint("user_id", "storage_key"), Index(None, "user_id", "created_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    storage_key: Mapped[str]
    thumbnail_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    origin: Mapped[PhotoOrigin]
    # With origin=design: the design whose result this is a copy of, and the first photo of its chain.
    parent_design_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("designs.id", ondelete="SET NULL", use_alter=True), unique=True
    )
    original_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("source_photos.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Mask(Model):
    __tablename__ = "masks"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source_photo_id: Mapped[UUID] = mapped_column(ForeignKey("source_photos.id", ondelete="CASCADE"), index=True)
    storage_key: Mapped[str]
    coverage: Mapped[float]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
