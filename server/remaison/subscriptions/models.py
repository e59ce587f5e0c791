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

    @property
    def is_entitled(self) -> bool:
        has_paid_status = self.status in (SubscriptionStatus.TRIALING, SubscriptionStatus.ACTIVE)
        return has_paid_status and self.current_period_end > get_current_time()
