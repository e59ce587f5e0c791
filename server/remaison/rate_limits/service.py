"""Fixed-window rate limits. A window starts at its first request."""

import math
from datetime import timedelta
from enum import Enum
from uuid import UUID

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remaison.clock import get_current_time
from remaison.errors import RateLimitedError
from remaison.flags.service import Flag
from remaison.hashing import compute_keyed_hash
from remaison.rate_limits.models import RateCounter
from remaison.services import Services


class RateLimit(Enum):
    DESIGN = (Flag.DESIGN_LIMIT, Flag.DESIGN_WINDOW_SECONDS)
    UPLOAD = (Flag.UPLOAD_LIMIT, Flag.UPLOAD_WINDOW_SECONDS)
    SELECTION = (Flag.SELECTION_LIMIT, Flag.SELECTION_WINDOW_SECONDS)
    CODE_PER_EMAIL = (Flag.CODE_LIMIT_PER_EMAIL, Flag.CODE_WINDOW_SECONDS)
    CODE_PER_CLIENT = (Flag.CODE_LIMIT_PER_CLIENT, Flag.CODE_WINDOW_SECONDS)
    PASSKEY = (Flag.PASSKEY_LIMIT, Flag.PASSKEY_WINDOW_SECONDS)
    SYNC = (Flag.SYNC_LIMIT, Flag.SYNC_WINDOW_SECONDS)

    def __init__(self, limit_flag: Flag, window_flag: Flag) -> None:
        self.limit_flag = limit_flag
        self.window_flag = window_flag


def enforce_rate_limit(services: Services, rate_limit: RateLimit, subject: str | UUID) -> None:
    """Count one request of `subject`, and raise RateLimitedError if it is over the limit.

    The count has its own transaction, so it is kept when the request fails. Call this outside a transaction.
    """
    flags = services.flags.get_values()
    window = timedelta(seconds=flags[rate_limit.window_flag])
    now = get_current_time()
    is_window_over = RateCounter.window_start <= now - window
    statement = (
        insert(RateCounter)
        .values(
            subject_hash=_hash_subject(services, subject),
            limit_name=rate_limit.name,
            window_start=now,
            count=1,
        )
        .on_conflict_do_update(
            index_elements=[RateCounter.subject_hash, RateCounter.limit_name],
            set_={
                "window_start": case((is_window_over, now), else_=RateCounter.window_start),
                "count": case((is_window_over, 1), else_=RateCounter.count + 1),
            },
        )
        .returning(RateCounter.window_start, RateCounter.count)
    )
    with services.database.begin() as session:
        window_start, request_count = session.execute(statement).one()
    if request_count > flags[rate_limit.limit_flag]:
        raise RateLimitedError(
            f"request count exceeds {rate_limit.limit_flag}={flags[rate_limit.limit_flag]}",
            retry_after=math.ceil((window_start + window - now).total_seconds()),
        )


def refund_request(services: Services, rate_limit: RateLimit, subject: str | UUID) -> None:
    subject_hash = _hash_subject(services, subject)
    statement = update(RateCounter).filter_by(subject_hash=subject_hash, limit_name=rate_limit.name)
    with services.database.begin() as session:
        session.execute(statement.values(count=RateCounter.count - 1))


def delete_rate_counters(services: Services, session: Session, subjects: list[str | UUID]) -> None:
    subject_hashes = [_hash_subject(services, subject) for subject in subjects]
    session.execute(delete(RateCounter).where(RateCounter.subject_hash.in_(subject_hashes)))


def purge_rate_counters(services: Services) -> None:
    flags = services.flags.get_values()
    longest_window = timedelta(seconds=max(flags[rate_limit.window_flag] for rate_limit in RateLimit))
    with services.database.begin() as session:
        session.execute(delete(RateCounter).where(RateCounter.window_start < get_current_time() - longest_window))


def _hash_subject(services: Services, subject: str | UUID) -> str:
    return compute_keyed_hash(services.settings, str(subject))
