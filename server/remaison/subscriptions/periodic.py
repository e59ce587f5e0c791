"""Polling, which replaces Google Play's notifications and compensates for lost ones from Apple."""

import time

import structlog
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from remaison.clock import get_current_time
from remaison.errors import ServiceUnavailableError
from remaison.services import Services
from remaison.subscriptions.models import Store, Subscription, VoidedOrder
from remaison.subscriptions.persistence import RETRY_INTERVAL
from remaison.subscriptions.service import refresh_subscription

# Under the task's interval, so that runs do not overlap during an outage.
MAX_RUN_SECONDS = 45

logger = structlog.get_logger()


def refresh_due_subscriptions(services: Services) -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline and (subscription := _claim_due_subscription(services)):
        try:
            refresh_subscription(services, subscription)
        except ServiceUnavailableError as error:
            logger.warning("subscription_not_refreshed", user_id=str(subscription.user_id), error=str(error))


def record_voided_purchases(services: Services) -> None:
    """Record Google Play's new refunds, and make their subscriptions due for a refresh."""
    for purchase in services.stores.google_play.list_voided_purchases():
        statement = insert(VoidedOrder).values(order_id=purchase.order_id).on_conflict_do_nothing()
        with services.database.begin() as session:
            if session.scalar(statement.returning(VoidedOrder.order_id)) is not None:
                session.execute(
                    update(Subscription)
                    .filter_by(store=Store.GOOGLE_PLAY, provider_subscription_id=purchase.subscription_id)
                    .values(refresh_at=get_current_time())
                )


def _claim_due_subscription(services: Services) -> Subscription | None:
    """Postpone the most overdue row before reading its store, so that a failure is retried later."""
    now = get_current_time()
    statement = select(Subscription).where(Subscription.refresh_at <= now).order_by(Subscription.refresh_at)
    with services.database.begin() as session:
        subscription = session.scalar(statement.limit(1).with_for_update(skip_locked=True))
        if subscription is not None:
            subscription.refresh_at = now + RETRY_INTERVAL
        return subscription
