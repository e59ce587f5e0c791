"""The interface between subscriptions and the stores that sell them."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from remaison.subscriptions.models import Plan, Store, SubscriptionStatus


@dataclass(frozen=True, kw_only=True)
class StoreSubscription:
    """A subscription as its store reports it now."""

    store: Store
    subscription_id: str
    # The account id that the app attached to the purchase. None for a purchase made outside the app.
    account_id: UUID | None
    plan: Plan
    status: SubscriptionStatus
    current_period_end: datetime
    will_renew: bool
    # When the request to the store began, which orders concurrent reads.
    requested_at: datetime
    # The remaining fields are Google Play's.
    order_id: str | None = None
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False


@dataclass(frozen=True)
class VoidedPurchase:
    subscription_id: str
    order_id: str


class StoreVerifier(Protocol):
    """Methods raise InvalidPurchaseError, PurchasePendingError or ServiceUnavailableError."""

    def verify_purchase(self, purchase_token: str) -> StoreSubscription: ...

    def fetch_subscription(self, subscription_id: str) -> StoreSubscription: ...


class AppStoreVerifier(StoreVerifier, Protocol):
    def verify_notification(self, signed_payload: str) -> StoreSubscription | None:
        """Return the current state of the notification's subscription, if it is about one of ours."""
        ...


class PlayVerifier(StoreVerifier, Protocol):
    def acknowledge_purchase(self, subscription: StoreSubscription) -> None: ...

    def list_voided_purchases(self) -> list[VoidedPurchase]: ...


@dataclass(frozen=True, kw_only=True)
class StoreVerifiers:
    app_store: AppStoreVerifier
    google_play: PlayVerifier

    def get_verifier(self, store: Store) -> StoreVerifier:
        return self.app_store if store == Store.APP_STORE else self.google_play


def parse_account_id(value: str | None) -> UUID | None:
    try:
        return UUID(value or "")
    except ValueError:
        return None
