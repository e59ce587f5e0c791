"""Accepts a generation request. The checks run in order: input, entitlement, rate limit, duplicate, busy."""

import hashlib
import json
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remaison.auth.users import lock_user
from remaison.clock import get_current_time
from remaison.designs.models import IS_ACTIVE, Design, DesignStatus, IdempotencyKey
from remaison.designs.queries import EPOCH, get_user_design, list_active_designs, read_design
from remaison.designs.schemas import DesignRequest
from remaison.designs.transitions import announce_status
from remaison.errors import BusyError
from remaison.flags.service import Flag
from remaison.photos.masks import get_photo_mask
from remaison.photos.service import get_user_photo
from remaison.rate_limits.service import RateLimit, enforce_rate_limit
from remaison.services import Services
from remaison.subscriptions.service import require_entitlement


def create_design(
    services: Services, user_id: UUID, request: DesignRequest, *, duplicates_after: datetime = EPOCH
) -> tuple[Design, bool]:
    """Return the design and whether it is new. Only designs created after `duplicates_after` count as duplicates."""
    require_entitlement(services, user_id)
    enforce_rate_limit(services, RateLimit.DESIGN, user_id)
    flags = services.flags.get_values()
    duplicate_window = timedelta(seconds=flags[Flag.DUPLICATE_WINDOW_SECONDS])
    with services.database.begin() as session:
        lock_user(session, user_id)
        design = _build_design(services, session, user_id, request)
        duplicate = _find_duplicate(session, design, request.idempotency_key, duplicates_after, duplicate_window)
        if duplicate is None:
            active_designs = list_active_designs(session, user_id)
            if len(active_designs) >= flags[Flag.ACTIVE_DESIGN_LIMIT]:
                raise BusyError(f"design {active_designs[0].id} is in progress", design_id=active_designs[0].id)
            session.add(design)
            session.flush()
        if request.idempotency_key is not None:
            statement = insert(IdempotencyKey).values(design_id=(duplicate or design).id, key=request.idempotency_key)
            session.execute(statement.on_conflict_do_nothing())
    if duplicate is not None:
        return read_design(services, user_id, duplicate.id), False
    announce_status(services, design)
    services.queue.enqueue(design)
    return design, True


def regenerate_design(
    services: Services, user_id: UUID, design_id: UUID, idempotency_key: str | None
) -> tuple[Design, bool]:
    with services.database() as session:
        design = get_user_design(session, user_id, design_id)
    request = DesignRequest.model_validate(design).model_copy(update={"idempotency_key": idempotency_key})
    return create_design(services, user_id, request, duplicates_after=design.created_at)


def _build_design(services: Services, session: Session, user_id: UUID, request: DesignRequest) -> Design:
    photo = get_user_photo(session, user_id, request.source_photo_id)
    original_photo = get_user_photo(session, user_id, photo.original_photo_id) if photo.original_photo_id else photo
    mask_key = get_photo_mask(session, photo, request.mask_id).storage_key if request.mask_id else None
    options = request.options.model_dump(mode="json", by_alias=True, exclude_none=True)
    hash_input = json.dumps([photo.storage_key, request.tool, options, mask_key], sort_keys=True)
    now = get_current_time()
    return Design(
        user_id=user_id,
        tool=request.tool,
        options=options,
        request_hash=hashlib.sha256(hash_input.encode()).hexdigest(),
        source_photo_id=photo.id,
        source_photo_key=photo.storage_key,
        original_photo_id=original_photo.id,
        original_photo_key=original_photo.storage_key,
        parent_design_id=photo.parent_design_id,
        mask_id=request.mask_id,
        mask_key=mask_key,
        width=photo.width,
        height=photo.height,
        status=DesignStatus.QUEUED,
        created_at=now,
        deadline_at=now + timedelta(seconds=services.settings.design_timeout_seconds),
    )


def _find_duplicate(
    session: Session, design: Design, idempotency_key: str | None, duplicates_after: datetime, window: timedelta
) -> Design | None:
    same_request = (
        select(Design)
        .filter_by(user_id=design.user_id, request_hash=design.request_hash)
        .where(Design.created_at > duplicates_after)
        .order_by(Design.created_at.desc())
    )
    if idempotency_key is not None:
        replayed_design = session.scalar(same_request.join(IdempotencyKey).where(IdempotencyKey.key == idempotency_key))
        if replayed_design is not None:
            return replayed_design
    can_succeed = (Design.status == DesignStatus.SUCCEEDED) | (IS_ACTIVE & (Design.deadline_at > design.created_at))
    return session.scalar(same_request.where(Design.created_at > design.created_at - window, can_succeed))
