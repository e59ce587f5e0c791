from datetime import datetime

from pydantic import Field

from remaison.schemas import Schema, StorableText
from remaison.subscriptions.models import Plan, Store, SubscriptionStatus


class SubscriptionSyncRequest(Schema):
    store: Store
    purchase_token: StorableText = Field(
        min_length=1, description="The transaction's JWS for `app_store`, the purchase token for `google_play`."
    )


class AppStoreNotification(Schema):
    signed_payload: StorableText


class SubscriptionResponse(Schema):
    plan: Plan
    status: SubscriptionStatus
    current_period_end: datetime
    trial_end: datetime | None
    will_renew: bool
    is_entitled: bool
