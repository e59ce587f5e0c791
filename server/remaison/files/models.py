from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from remaison.database import Model


class StoredFile(Model):
    """A file that may exist in storage. It has either an owner or a time after which it is deleted."""

    __tablename__ = "stored_files"
    __table_args__ = (Index(None, "delete_after", postgresql_where=text("delete_after IS NOT NULL")),)

    key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    delete_after: Mapped[datetime | None]
