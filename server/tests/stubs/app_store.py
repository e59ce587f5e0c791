"""A stub of the App Store Server API, with the signed data that a phone or a notification would carry."""

import secrets
import uuid
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import jwt
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import FastAPI, HTTPException, Request

from dev.stack import WAIT_TIMEOUT_SECONDS
from tests.stubs.apple_signing import CertificateChain, encode_private_key

BUNDLE_ID = "com.example.remaison"
APP_APPLE_ID = 1234567890


def convert_to_milliseconds(time):
    return None if time is None else int(time.timestamp() * 1000)


def omit_missing(payload):
    return {name: value for name, value in payload.items() if value is not None}


@dataclass
class AppStorePurchase:
    account_id: str | None = None
    product_id: str = "pro_yearly"
    status: Status = Status.ACTIVE
    period_end: datetime = field(default_factory=lambda: datetime.now(UTC).replace(microsecond=0) + timedelta(days=7))
    grace_period_end: datetime | None = None
    will_renew: bool = True
    is_trial: bool = False
    environment: str = "Production"
    bundle_id: str = BUNDLE_ID
    original_transaction_id: str = field(default_factory=lambda: str(secrets.randbelow(10**15)))

    def build_transaction(self):
        return omit_missing(
            {
                "originalTransactionId": self.original_transaction_id,
                "bundleId": self.bundle_id,
                "productId": self.product_id,
                "expiresDate": convert_to_milliseconds(self.period_end),
                "appAccountToken": self.account_id,
                "environment": self.environment,
                "offerDiscountType": "FREE_TRIAL" if self.is_trial else None,
            }
        )

    def build_renewal_info(self):
        return omit_missing(
            {
                "autoRenewStatus": int(self.will_renew),
                "gracePeriodExpiresDate": convert_to_milliseconds(self.grace_period_end),
                "environment": self.environment,
            }
        )


class AppStoreStub:
    store = "app_store"

    def __init__(self, key_directory):
        self.chain = CertificateChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.key_directory = key_directory
        (key_directory / "root.cer").write_bytes(self.chain.certificates[-1])
        (key_directory / "key.p8").write_bytes(encode_private_key(self.api_key))
        self.app = FastAPI()
        self.app.get("/{environment}/inApps/v1/subscriptions/{transaction_id}")(self.get_statuses)
        self.reset()

    def reset(self):
        self.purchases = {}
        self.is_down = False
        self.request_count = 0

    def build_settings(self):
        return {
            "bundle_id": BUNDLE_ID,
            "app_apple_id": APP_APPLE_ID,
            "issuer_id": "issuer",
            "key_id": "key",
            "private_key_file": self.key_directory / "key.p8",
            "root_certificate_file": self.key_directory / "root.cer",
            "production_url": f"{self.url}/Production",
            "sandbox_url": f"{self.url}/Sandbox",
            "timeout_seconds": WAIT_TIMEOUT_SECONDS,
        }

    def create_purchase(self, **fields):
        purchase = AppStorePurchase(**fields)
        self.purchases[purchase.environment, purchase.original_transaction_id] = purchase
        return purchase

    def build_token(self, purchase):
        return self.chain.sign_payload(purchase.build_transaction())

    def build_notification(self, purchase, notification_type):
        data = {
            "bundleId": purchase.bundle_id,
            "environment": purchase.environment,
            "appAppleId": APP_APPLE_ID if purchase.environment == "Production" else None,
            "signedTransactionInfo": None if notification_type == "TEST" else self.build_token(purchase),
        }
        payload = {"notificationType": notification_type, "notificationUUID": str(uuid.uuid4()), "version": "2.0"}
        return {"signedPayload": self.chain.sign_payload(payload | {"data": omit_missing(data)})}

    def get_statuses(self, environment: str, transaction_id: str, request: Request):
        self.request_count += 1
        if self.is_down:
            raise HTTPException(500)
        token = request.headers["Authorization"].removeprefix("Bearer ")
        public_key = jwt.Key.load(self.api_key.public_key(), "ES256")
        claims = jwt.decode(token, public_key, ["ES256"], audience="appstoreconnect-v1", issuer="issuer")
        if claims["bid"] != BUNDLE_ID or jwt.get_unverified_header(token)["kid"] != "key":
            raise HTTPException(401)
        purchase = self.purchases.get((environment, transaction_id))
        if purchase is None:
            raise HTTPException(404)
        last_transaction = {
            "originalTransactionId": transaction_id,
            "status": purchase.status,
            "signedTransactionInfo": self.build_token(purchase),
            "signedRenewalInfo": self.chain.sign_payload(purchase.build_renewal_info()),
        }
        return {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [last_transaction]}]}
