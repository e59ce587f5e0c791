"""Reads and acknowledges subscriptions through the Google Play Developer API."""

import re

import httpx

from remaison.clock import get_current_time
from remaison.errors import InvalidPurchaseError, PurchasePendingError
from remaison.subscriptions.models import Store, SubscriptionStatus
from remaison.subscriptions.stores.google_credentials import GoogleCredentials
from remaison.subscriptions.stores.google_play_schemas import LineItem, SubscriptionPurchase, VoidedPurchasePage
from remaison.subscriptions.stores.http import translate_store_failures
from remaison.subscriptions.stores.settings import GooglePlaySettings
from remaison.subscriptions.stores.verifier import StoreSubscription, VoidedPurchase, parse_account_id

STORE_NAME = "Google Play"
# The token becomes a URL path segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
# A token that is malformed, of another app, or expired for over 60 days.
INVALID_TOKEN_STATUS_CODES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE)
VOIDED_TYPE_WITH_SUBSCRIPTIONS = "1"
STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.ACTIVE,
    # Auto-renew is off, and the period is paid until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.EXPIRED,
}


class GooglePlay:
    """Its subscription ids are purchase tokens."""

    def __init__(self, settings: GooglePlaySettings) -> None:
        self._settings = settings
        self._client = httpx.Client(
            base_url=f"{str(settings.api_url).rstrip('/')}/androidpublisher/v3/applications/{settings.package_name}",
            timeout=settings.timeout_seconds,
        )
        self._credentials = GoogleCredentials(settings.service_account_file, self._client)

    def verify_purchase(self, purchase_token: str) -> StoreSubscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidPurchaseError("purchaseToken is not a Google Play purchase token")
        return self.fetch_subscription(purchase_token)

    def fetch_subscription(self, subscription_id: str) -> StoreSubscription:
        requested_at = get_current_time()
        purchase = self._fetch_purchase(subscription_id)
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise PurchasePendingError("Google Play has not received the payment yet")
        plans = self._settings.plans
        # A deferred plan change lists the next plan too, without an expiryTime.
        items = {
            item.expiry_time: item for item in purchase.line_items if item.expiry_time and item.product_id in plans
        }
        if not items or purchase.subscription_state not in STATUSES:
            raise InvalidPurchaseError(f"purchase with {purchase.subscription_state} includes no PRO plan")
        period_end = max(items)
        item = items[period_end]
        status = _map_status(purchase, item)
        return StoreSubscription(
            store=Store.GOOGLE_PLAY,
            subscription_id=subscription_id,
            account_id=parse_account_id(purchase.external_account_identifiers.obfuscated_external_account_id),
            plan=plans[item.product_id],
            status=status,
            current_period_end=period_end,
            will_renew=any(item.auto_renewing_plan.auto_renew_enabled for item in purchase.line_items),
            requested_at=requested_at,
            order_id=item.latest_successful_order_id,
            replaced_subscription_id=purchase.linked_purchase_token,
            needs_acknowledgement=(
                purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
                and status != SubscriptionStatus.EXPIRED
            ),
        )

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        product_id = self._settings.product_ids[subscription.plan]
        path = f"/purchases/subscriptions/{product_id}/tokens/{subscription.subscription_id}:acknowledge"
        with translate_store_failures(STORE_NAME):
            self._client.post(path, json={}, headers=self._credentials.build_headers()).raise_for_status()

    def list_voided_purchases(self) -> list[VoidedPurchase]:
        """List the refunds and chargebacks of the last 30 days."""
        purchases: list[VoidedPurchase] = []
        parameters = {"type": VOIDED_TYPE_WITH_SUBSCRIPTIONS}
        while True:
            with translate_store_failures(STORE_NAME):
                headers = self._credentials.build_headers()
                response = self._client.get("/purchases/voidedpurchases", params=parameters, headers=headers)
                page = VoidedPurchasePage.model_validate_json(response.raise_for_status().content)
            purchases += [VoidedPurchase(item.purchase_token, item.order_id) for item in page.voided_purchases]
            if not page.token_pagination.next_page_token:
                return purchases
            parameters["token"] = page.token_pagination.next_page_token

    def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        with translate_store_failures(STORE_NAME):
            path = f"/purchases/subscriptionsv2/tokens/{purchase_token}"
            response = self._client.get(path, headers=self._credentials.build_headers())
            if response.status_code in INVALID_TOKEN_STATUS_CODES:
                raise InvalidPurchaseError(
                    f"Google Play rejected purchaseToken with status_code={response.status_code}"
                )
            return SubscriptionPurchase.model_validate_json(response.raise_for_status().content)


def _map_status(purchase: SubscriptionPurchase, item: LineItem) -> SubscriptionStatus:
    if purchase.canceled_state_context.replacement_cancellation is not None:
        return SubscriptionStatus.EXPIRED
    status = STATUSES[purchase.subscription_state]
    is_in_grace_period = purchase.subscription_state == "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
    if status == SubscriptionStatus.ACTIVE and item.offer_phase.free_trial is not None and not is_in_grace_period:
        return SubscriptionStatus.TRIALING
    return status
