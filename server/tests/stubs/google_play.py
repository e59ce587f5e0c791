"""A stub of Google's token endpoint and the Play Developer API."""

import json
import secrets
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Annotated

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Depends, FastAPI, Form, HTTPException, Query, Request

from dev.stack import WAIT_TIMEOUT_SECONDS
from tests.stubs.apple_signing import encode_private_key

PACKAGE_NAME = "com.example.remaison"
ACCESS_TOKEN = "play-access-token"


@dataclass
class PlayPurchase:
    account_id: str | None = None
    product_id: str = "pro_yearly"
    state: str = "ACTIVE"
    period_end: datetime = field(default_factory=lambda: datetime.now(UTC).replace(microsecond=0) + timedelta(days=7))
    will_renew: bool = True
    is_trial: bool = False
    is_acknowledged: bool = False
    is_replaced: bool = False
    linked_token: str | None = None
    bundle_id: str = PACKAGE_NAME
    token: str = field(default_factory=lambda: f"play.{secrets.token_urlsafe()}")
    order_id: str = field(default_factory=lambda: f"GPA.{secrets.token_hex(8)}")

    def build_resource(self):
        line_item = {
            "productId": self.product_id,
            "expiryTime": self.period_end.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
            "latestSuccessfulOrderId": self.order_id,
            "autoRenewingPlan": {"autoRenewEnabled": True} if self.will_renew else {},
            "offerPhase": {"freeTrial" if self.is_trial else "basePrice": {}},
        }
        resource = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{self.state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{'ACKNOWLEDGED' if self.is_acknowledged else 'PENDING'}",
            "lineItems": [line_item],
            "linkedPurchaseToken": self.linked_token,
            "externalAccountIdentifiers": self.account_id and {"obfuscatedExternalAccountId": self.account_id},
            "canceledStateContext": self.is_replaced and {"replacementCancellation": {}},
        }
        return {name: value for name, value in resource.items() if value}


class GooglePlayStub:
    store = "google_play"

    def __init__(self, key_directory):
        self.key = rsa.generate_private_key(65537, 2048)
        self.key_file = key_directory / "service-account.json"
        router = APIRouter(dependencies=[Depends(self.authorize_request)])
        router.get("/subscriptionsv2/tokens/{token}")(self.get_purchase)
        router.post("/subscriptions/{product_id}/tokens/{token}:acknowledge", status_code=204)(
            self.acknowledge_purchase
        )
        router.get("/voidedpurchases")(self.list_voided_purchases)
        self.app = FastAPI()
        self.app.include_router(router, prefix=f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases")
        self.app.post("/token")(self.create_access_token)
        self.reset()

    def reset(self):
        self.purchases = {}
        self.voided_purchases = []
        self.is_down = False
        self.is_acknowledgement_down = False
        self.request_count = 0

    def build_settings(self):
        key = {
            "client_email": "server@example.com",
            "private_key": encode_private_key(self.key).decode(),
            "private_key_id": "key",
            "token_uri": f"{self.url}/token",
        }
        self.key_file.write_text(json.dumps(key))
        return {
            "package_name": PACKAGE_NAME,
            "service_account_file": self.key_file,
            "api_url": self.url,
            "timeout_seconds": WAIT_TIMEOUT_SECONDS,
        }

    def create_purchase(self, **fields):
        purchase = PlayPurchase(**fields)
        self.purchases[purchase.token] = purchase
        return purchase

    def build_token(self, purchase):
        return purchase.token

    def void_order(self, purchase):
        self.voided_purchases.append({"purchaseToken": purchase.token, "orderId": purchase.order_id})

    def create_access_token(self, grant_type: Annotated[str, Form()], assertion: Annotated[str, Form()]):
        public_key = jwt.Key.load(self.key.public_key(), "RS256")
        claims = jwt.decode(assertion, public_key, ["RS256"], audience=f"{self.url}/token")
        if not (grant_type.endswith(":jwt-bearer") and claims["scope"].endswith("/androidpublisher")):
            raise HTTPException(400)
        return {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def authorize_request(self, request: Request):
        self.request_count += 1
        if self.is_down:
            raise HTTPException(503)
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(401)

    def get_purchase(self, token: str):
        purchase = self.purchases.get(token)
        if purchase is None or purchase.bundle_id != PACKAGE_NAME:
            raise HTTPException(400)
        return purchase.build_resource()

    def acknowledge_purchase(self, product_id: str, token: str):
        if self.is_acknowledgement_down or self.purchases[token].product_id != product_id:
            raise HTTPException(503)
        self.purchases[token].is_acknowledged = True

    def list_voided_purchases(self, purchase_type: Annotated[int, Query(alias="type")] = 0, token: int = 0):
        """Serve one purchase a page."""
        purchases = self.voided_purchases if purchase_type == 1 else []
        page = {"voidedPurchases": purchases[token : token + 1]} if purchases else {}
        return page | ({"tokenPagination": {"nextPageToken": str(token + 1)}} if token + 1 < len(purchases) else {})
