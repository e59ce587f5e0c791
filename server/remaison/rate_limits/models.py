from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from remaison.database import Model


class RateCounter(Model):
    __tablename__ = "rate_counters"

    # The keyed hash of a user id, an e-mail address or a client address.
    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    window_start: Mapped[datetime]
    count: Mapped[int]
