"""Verifies Apple's signed data, then reads the subscription's current state from Apple."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException, VerificationStatus
from cryptography.x509 import load_der_x509_certificate

from remaison.clock import get_current_time
from remaison.errors import InvalidPurchaseError, ServiceUnavailableError
from remaison.subscriptions.models import Store, SubscriptionStatus
from remaison.subscriptions.stores.app_store_api import AppStoreApi
from remaison.subscriptions.stores.settings import AppStoreSettings
from remaison.subscriptions.stores.verifier import StoreSubscription, parse_account_id

Payload = TypeVar("Payload")

# App Review buys in Sandbox with the production build.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
# A Sandbox notification has no appAppleId, which the Production verifier reports as another app.
MISMATCH_STATUSES = (VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER)
STATUSES = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.ACTIVE,
    Status.BILLING_RETRY: SubscriptionStatus.PAST_DUE,
    Status.REVOKED: SubscriptionStatus.CANCELED,
    Status.EXPIRED: SubscriptionStatus.EXPIRED,
}


class AppStore:
    """Its subscription ids are `<environment>:<originalTransactionId>`."""

    def __init__(self, settings: AppStoreSettings) -> None:
        self._plans = settings.plans
        self._api = AppStoreApi(settings)
        root_certificate = settings.root_certificate_file.read_bytes()
        # Fails at start, not at the first purchase, if the file is not a DER certificate.
        load_der_x509_certificate(root_certificate)
        # No OCSP checks: signed data only names a subscription, and its state comes from Apple over TLS.
        self._verifiers = {
            environment: SignedDataVerifier(
                root_certificates=[root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_apple_id,
            )
            for environment in ENVIRONMENTS
        }

    def verify_purchase(self, purchase_token: str) -> StoreSubscription:
        subscription = self._fetch_by_transaction(purchase_token)
        if subscription is None:
            raise InvalidPurchaseError("the transaction's productId is not a PRO plan")
        return subscription

    def verify_notification(self, signed_payload: str) -> StoreSubscription | None:
        data = self._decode(SignedDataVerifier.verify_and_decode_notification, signed_payload).data
        if data is None or data.signedTransactionInfo is None:
            return None
        return self._fetch_by_transaction(data.signedTransactionInfo)

    def fetch_subscription(self, subscription_id: str) -> StoreSubscription:
        requested_at = get_current_time()
        environment_name, original_transaction_id = subscription_id.split(":")
        environment = Environment(environment_name)
        latest = self._api.fetch_last_transaction(environment, original_transaction_id)
        try:
            transaction = self._verifiers[environment].verify_and_decode_signed_transaction(
                latest.signed_transaction_info
            )
            renewal = self._verifiers[environment].verify_and_decode_renewal_info(latest.signed_renewal_info)
        except VerificationException as error:
            raise ServiceUnavailableError(f"the App Store's response failed with {error.status.name}") from error
        if transaction.productId not in self._plans or transaction.expiresDate is None:
            raise InvalidPurchaseError(f"productId={transaction.productId} is not a PRO plan")

        status, period_end_milliseconds = STATUSES[latest.status], transaction.expiresDate
        if latest.status == Status.ACTIVE and transaction.offerDiscountType == OfferDiscountType.FREE_TRIAL:
            status = SubscriptionStatus.TRIALING
        if latest.status == Status.BILLING_GRACE_PERIOD and renewal.gracePeriodExpiresDate is not None:
            period_end_milliseconds = renewal.gracePeriodExpiresDate
        return StoreSubscription(
            store=Store.APP_STORE,
            subscription_id=subscription_id,
            account_id=parse_account_id(transaction.appAccountToken),
            plan=self._plans[transaction.productId],
            status=status,
            current_period_end=datetime.fromtimestamp(period_end_milliseconds / 1000, UTC),
            will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON,
            requested_at=requested_at,
        )

    def _fetch_by_transaction(self, signed_transaction: str) -> StoreSubscription | None:
        transaction = self._decode(SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction)
        if transaction.productId not in self._plans:
            return None
        return self.fetch_subscription(f"{transaction.rawEnvironment}:{transaction.originalTransactionId}")

    def _decode(self, verify: Callable[[SignedDataVerifier, str], Payload], signed_data: str) -> Payload:
        for verifier in self._verifiers.values():
            try:
                return verify(verifier, signed_data)
            except VerificationException as error:
                if error.status not in MISMATCH_STATUSES:
                    raise InvalidPurchaseError(f"signed data failed verification with {error.status.name}") from error
        raise InvalidPurchaseError("signed data belongs to another app or environment")
