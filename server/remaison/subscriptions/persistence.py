"""Decides which account a store's subscription belongs to, and writes it there."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import Session

from remaison.auth.users import lock_user, try_lock_user
from remaison.clock import get_current_time
from remaison.errors import SubscriptionInUseError
from remaison.subscriptions.models import PAID_STATUSES, Subscription, SubscriptionStatus, VoidedOrder
from remaison.subscriptions.stores.verifier import StoreSubscription

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=10)
# Billing retry lasts up to 60 days, and a Google Play pause up to three months.
LAPSED_REFRESH_PERIOD = timedelta(days=100)


def save_subscription(session: Session, state: StoreSubscription, claimant_id: UUID | None) -> UUID | None:
    """Store `state` for its owner and return the owner's id, or None if no account owns it.

    The owner is the account that the purchase names, else the one that holds it now, else `claimant_id`.
    """
    # The row may not exist yet, so concurrent claims lock the id instead.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(state.subscription_id))))
    held_rows = session.scalars(select(Subscription).where(_match_held_rows(state))).all()
    newer_row = next((row for row in held_rows if _is_newer_read(row, state)), None)
    candidate_ids = [newer_row.user_id] if newer_row else [state.account_id, *(row.user_id for row in held_rows)]
    owner_id = next((user_id for user_id in candidate_ids if user_id and try_lock_user(session, user_id)), claimant_id)
    if claimant_id is not None:
        if owner_id != claimant_id:
            raise SubscriptionInUseError(f"this {state.store} subscription belongs to another account")
        lock_user(session, claimant_id)
    if owner_id is not None and newer_row is None:
        _write_row(session, _build_row(session, state, owner_id), state)
    return owner_id


def _match_held_rows(state: StoreSubscription) -> ColumnElement[bool]:
    subscription_ids = [state.subscription_id, state.replaced_subscription_id or state.subscription_id]
    return (Subscription.store == state.store) & Subscription.provider_subscription_id.in_(subscription_ids)


def _is_newer_read(row: Subscription, state: StoreSubscription) -> bool:
    return row.provider_subscription_id == state.subscription_id and row.verified_at > state.requested_at


def _write_row(session: Session, row: Subscription, state: StoreSubscription) -> None:
    session.execute(delete(Subscription).where(_match_held_rows(state)))
    # An account stores one subscription, and Restore may also send ones that ended earlier.
    other_row = session.get(Subscription, row.user_id)
    if other_row is None or _rank_row(row) >= _rank_row(other_row):
        session.merge(row)


def _rank_row(row: Subscription) -> tuple[bool, datetime]:
    return row.is_entitled, row.current_period_end


def _build_row(session: Session, state: StoreSubscription, owner_id: UUID) -> Subscription:
    is_voided = state.order_id is not None and session.get(VoidedOrder, state.order_id) is not None
    status = SubscriptionStatus.CANCELED if is_voided else state.status
    has_ended = status in (SubscriptionStatus.CANCELED, SubscriptionStatus.EXPIRED)
    return Subscription(
        user_id=owner_id,
        store=state.store,
        plan=state.plan,
        status=status,
        current_period_end=state.current_period_end,
        trial_end=state.current_period_end if status == SubscriptionStatus.TRIALING else None,
        will_renew=state.will_renew and not has_ended,
        provider_customer_id=str(state.account_id or owner_id),
        provider_subscription_id=state.subscription_id,
        verified_at=state.requested_at,
        refresh_at=_compute_refresh_time(state),
    )


def _compute_refresh_time(state: StoreSubscription) -> datetime | None:
    now = get_current_time()
    if state.needs_acknowledgement:
        return now + RETRY_INTERVAL
    if state.status in PAID_STATUSES:
        return min(now + REFRESH_INTERVAL, max(state.current_period_end - RETRY_INTERVAL, now + RETRY_INTERVAL))
    return now + REFRESH_INTERVAL if state.current_period_end > now - LAPSED_REFRESH_PERIOD else None
