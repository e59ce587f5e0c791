from sqlalchemy.orm import Mapped, mapped_column

from remaison.database import Model


class FlagOverride(Model):
    __tablename__ = "flag_overrides"

    name: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[int]
