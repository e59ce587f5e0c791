"""Thresholds that an operator can change without a restart."""

from collections.abc import Mapping
from enum import StrEnum, auto
from typing import Protocol

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from remaison.database import Database
from remaison.flags.models import FlagOverride


class Flag(StrEnum):
    ACTIVE_DESIGN_LIMIT = auto()
    DUPLICATE_WINDOW_SECONDS = auto()
    DESIGN_LIMIT = auto()
    DESIGN_WINDOW_SECONDS = auto()
    UPLOAD_LIMIT = auto()
    UPLOAD_WINDOW_SECONDS = auto()
    SELECTION_LIMIT = auto()
    SELECTION_WINDOW_SECONDS = auto()
    CODE_LIMIT_PER_EMAIL = auto()
    CODE_LIMIT_PER_CLIENT = auto()
    CODE_WINDOW_SECONDS = auto()
    CODE_ATTEMPT_LIMIT = auto()
    PASSKEY_LIMIT = auto()
    PASSKEY_WINDOW_SECONDS = auto()
    SYNC_LIMIT = auto()
    SYNC_WINDOW_SECONDS = auto()


FlagValues = Mapping[Flag, int]

DEFAULT_FLAG_VALUES: FlagValues = {
    Flag.ACTIVE_DESIGN_LIMIT: 1,
    Flag.DUPLICATE_WINDOW_SECONDS: 60,
    Flag.DESIGN_LIMIT: 30,
    Flag.DESIGN_WINDOW_SECONDS: 600,
    Flag.UPLOAD_LIMIT: 90,
    Flag.UPLOAD_WINDOW_SECONDS: 600,
    Flag.SELECTION_LIMIT: 120,
    Flag.SELECTION_WINDOW_SECONDS: 600,
    Flag.CODE_LIMIT_PER_EMAIL: 5,
    Flag.CODE_LIMIT_PER_CLIENT: 60,
    Flag.CODE_WINDOW_SECONDS: 3600,
    Flag.CODE_ATTEMPT_LIMIT: 5,
    Flag.PASSKEY_LIMIT: 120,
    Flag.PASSKEY_WINDOW_SECONDS: 600,
    Flag.SYNC_LIMIT: 60,
    Flag.SYNC_WINDOW_SECONDS: 600,
}


class FlagService(Protocol):
    def get_values(self) -> FlagValues:
        """Call this outside a transaction: it may take a second connection from the pool."""
        ...

    def set_value(self, flag: Flag, value: int) -> None: ...

    def reset_value(self, flag: Flag) -> None: ...


class DatabaseFlagService:
    def __init__(self, database: Database, defaults: FlagValues) -> None:
        self._database = database
        self._defaults = defaults

    def get_values(self) -> FlagValues:
        with self._database() as session:
            overrides = {row.name: row.value for row in session.execute(select(FlagOverride.name, FlagOverride.value))}
        return {flag: overrides.get(flag, default) for flag, default in self._defaults.items()}

    def set_value(self, flag: Flag, value: int) -> None:
        statement = insert(FlagOverride).values(name=flag, value=value)
        with self._database.begin() as session:
            session.execute(statement.on_conflict_do_update(index_elements=["name"], set_={"value": value}))

    def reset_value(self, flag: Flag) -> None:
        with self._database.begin() as session:
            session.execute(delete(FlagOverride).where(FlagOverride.name == flag))
