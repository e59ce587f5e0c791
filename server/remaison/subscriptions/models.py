from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from remaison.clock import get_current_time
from remaison.database import Model


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Plan(StrEnum):
    WEEKLY = "weekly"
    YEARLY = "yearly"


class SubscriptionStatus(StrEnum):
    TRIALING = "trialing"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"
    EXPIRED = "expired"


PAID_STATUSES = (SubscriptionStatus.TRIALING, SubscriptionStatus.ACTIVE)


class Subscription(Model):
    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "provider_subscription_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    store: Mapped[Store]
    plan: Mapped[Plan]
    status: Mapped[SubscriptionStatus]
    current_period_end: Mapped[datetime]
    trial_end: Mapped[datetime | None]
    will_renew: Mapped[bool]
    provider_customer_id: Mapped[str]
    provider_subscription_id: Mapped[str]
    verified_at: Mapped[datetime]
    # When the periodic task next reads the store, if ever.
    refresh_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def is_entitled(self) -> bool:
        return self.status in PAID_STATUSES and self.current_period_end > get_current_time()


class VoidedOrder(Model):
    """A refunded Google Play order. Play may go on reporting its subscription as active."""

    __tablename__ = "voided_orders"

    order_id: Mapped[str] = mapped_column(primary_key=True)
