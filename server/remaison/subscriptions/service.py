"""Brings subscriptions up to date with their stores. No store is called inside a transaction."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import update

from remaison.clock import get_current_time
from remaison.errors import (
    InvalidPurchaseError,
    PurchasePendingError,
    ServiceUnavailableError,
    SubscriptionRequiredError,
    UnauthorizedError,
)
from remaison.rate_limits.service import RateLimit, enforce_rate_limit
from remaison.services import Services
from remaison.subscriptions.models import PAID_STATUSES, Store, Subscription, SubscriptionStatus
from remaison.subscriptions.persistence import REFRESH_INTERVAL, save_subscription
from remaison.subscriptions.stores.verifier import StoreSubscription

# Keeps a lapsed user's repeated requests from each reaching the store.
MIN_REFRESH_AGE = timedelta(seconds=10)

logger = structlog.get_logger()


def sync_purchase(services: Services, user_id: UUID, store: Store, purchase_token: str) -> Subscription:
    """Verify a purchase for the user, and return the subscription that their account has afterwards."""
    enforce_rate_limit(services, RateLimit.SYNC, user_id)
    _apply_state(services, services.stores.get_verifier(store).verify_purchase(purchase_token), user_id)
    subscription = _get_subscription(services, user_id)
    if subscription is None:
        raise UnauthorizedError(f"user {user_id} was deleted")
    return subscription


def handle_app_store_notification(services: Services, signed_payload: str) -> None:
    state = services.stores.app_store.verify_notification(signed_payload)
    if state is not None:
        _apply_state(services, state)


def require_entitlement(services: Services, user_id: UUID) -> None:
    """Raise unless the user may generate. A lapsed subscription is first read from its store again."""
    subscription = _get_subscription(services, user_id)
    if (
        subscription
        and not subscription.is_entitled
        and subscription.verified_at < get_current_time() - MIN_REFRESH_AGE
    ):
        try:
            refresh_subscription(services, subscription)
        except ServiceUnavailableError:
            # This user has probably just been charged, so the Paywall would be the wrong answer.
            if subscription.status in PAID_STATUSES and subscription.will_renew:
                raise
        subscription = _get_subscription(services, user_id)
    if subscription is None or not subscription.is_entitled:
        raise SubscriptionRequiredError(f"user {user_id} has no trialing or active subscription")


def refresh_subscription(services: Services, subscription: Subscription) -> None:
    """Read the subscription from its store. An outage raises ServiceUnavailableError and changes nothing."""
    verifier = services.stores.get_verifier(subscription.store)
    try:
        state = verifier.fetch_subscription(subscription.provider_subscription_id)
    except (InvalidPurchaseError, PurchasePendingError) as error:
        logger.warning("subscription_unknown_to_store", user_id=str(subscription.user_id), error=str(error))
        _record_unknown_subscription(services, subscription)
    else:
        _apply_state(services, state)


def _get_subscription(services: Services, user_id: UUID) -> Subscription | None:
    with services.database() as session:
        return session.get(Subscription, user_id)


def _apply_state(services: Services, state: StoreSubscription, claimant_id: UUID | None = None) -> None:
    with services.database.begin() as session:
        owner_id = save_subscription(session, state, claimant_id)
    if owner_id is not None and state.needs_acknowledgement:
        try:
            services.stores.google_play.acknowledge_purchase(state)
        except ServiceUnavailableError as error:
            # The row's refresh_at is minutes away, and that refresh tries again.
            logger.warning("purchase_not_acknowledged", user_id=str(owner_id), error=str(error))


def _record_unknown_subscription(services: Services, subscription: Subscription) -> None:
    """Keep the entitlement until current_period_end, then stop polling the store."""
    now = get_current_time()
    statement = update(Subscription).filter_by(user_id=subscription.user_id, verified_at=subscription.verified_at)
    if subscription.is_entitled:
        statement = statement.values(refresh_at=min(now + REFRESH_INTERVAL, subscription.current_period_end))
    else:
        status = SubscriptionStatus.EXPIRED if subscription.status in PAID_STATUSES else subscription.status
        statement = statement.values(status=status, will_renew=False, verified_at=now, refresh_at=None)
    with services.database.begin() as session:
        session.execute(statement)
