from datetime import datetime

from pydantic import Field

from remaison.schemas import Schema, StorableText
from remaison.subscriptions.models import Plan, Store, SubscriptionStatus


class SubscriptionSyncRequest(Schema):
    store: Store
    purchase_token: StorableText = Field(min_length=1)


class SubscriptionResponse(Schema):
    plan: Plan
    status: SubscriptionStatus
    current_period_end: datetime
    trial_end: datetime | None
    will_renew: bool
    is_entitled: bool
