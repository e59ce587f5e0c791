"""A stand-in for both stores that accepts the purchase token `fake:<plan>:<status>:<purchase id>`."""

import re
from datetime import timedelta

from remaison.clock import get_current_time
from remaison.errors import InvalidPurchaseError
from remaison.subscriptions.models import PAID_STATUSES, Plan, Store, SubscriptionStatus
from remaison.subscriptions.stores.verifier import StoreSubscription, StoreVerifiers, VoidedPurchase

TOKEN_PATTERN = re.compile(rf"fake:({'|'.join(Plan)}):({'|'.join(SubscriptionStatus)}):(.{{1,200}})")
TRIAL_DURATION = timedelta(days=3)
PLAN_DURATIONS = {Plan.WEEKLY: timedelta(days=7), Plan.YEARLY: timedelta(days=365)}


class FakeStore:
    def __init__(self, store: Store) -> None:
        self._store = store

    def verify_purchase(self, purchase_token: str) -> StoreSubscription:
        match = TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise InvalidPurchaseError("purchaseToken is not fake:<plan>:<status>:<purchase id>")
        plan, status = Plan(match[1]), SubscriptionStatus(match[2])
        durations = {SubscriptionStatus.TRIALING: TRIAL_DURATION, SubscriptionStatus.ACTIVE: PLAN_DURATIONS[plan]}
        now = get_current_time()
        return StoreSubscription(
            store=self._store,
            subscription_id=match[3],
            account_id=None,
            plan=plan,
            status=status,
            current_period_end=now + durations.get(status, timedelta()),
            will_renew=status in PAID_STATUSES,
            requested_at=now,
        )

    def fetch_subscription(self, subscription_id: str) -> StoreSubscription:
        raise InvalidPurchaseError("the fake store keeps no state")

    def verify_notification(self, signed_payload: str) -> StoreSubscription | None:
        raise InvalidPurchaseError("the fake store sends no notifications")

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Fake purchases need no acknowledgement."""

    def list_voided_purchases(self) -> list[VoidedPurchase]:
        return []


FAKE_STORES = StoreVerifiers(app_store=FakeStore(Store.APP_STORE), google_play=FakeStore(Store.GOOGLE_PLAY))
