"""The App Store Server API. Apple's own client has fixed hosts and a fixed timeout of 30 s."""

import time

import httpx
import jwt
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.Status import Status

from remaison.errors import InvalidPurchaseError
from remaison.schemas import Schema
from remaison.subscriptions.stores.http import translate_store_failures
from remaison.subscriptions.stores.settings import AppStoreSettings

TOKEN_LIFETIME_SECONDS = 300


class LastTransaction(Schema):
    original_transaction_id: str
    status: Status
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(Schema):
    last_transactions: list[LastTransaction]


class StatusResponse(Schema):
    data: list[SubscriptionGroup]


class AppStoreApi:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key_file.read_bytes(), "ES256")
        self._urls = {Environment.PRODUCTION: settings.production_url, Environment.SANDBOX: settings.sandbox_url}
        self._client = httpx.Client(timeout=settings.timeout_seconds)

    def fetch_last_transaction(self, environment: Environment, original_transaction_id: str) -> LastTransaction:
        url = f"{str(self._urls[environment]).rstrip('/')}/inApps/v1/subscriptions/{original_transaction_id}"
        # The id comes from data that Apple signed, so a 404 is replication lag and worth a retry.
        with translate_store_failures("the App Store"):
            response = self._client.get(url, headers={"Authorization": f"Bearer {self._create_token()}"})
            groups = StatusResponse.model_validate_json(response.raise_for_status().content).data
        for group in groups:
            for transaction in group.last_transactions:
                if transaction.original_transaction_id == original_transaction_id:
                    return transaction
        raise InvalidPurchaseError("the App Store lists no subscription for this transaction")

    def _create_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._settings.issuer_id,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._settings.key_id})
