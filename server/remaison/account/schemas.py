from datetime import datetime
from uuid import UUID

from remaison.schemas import Schema
from remaison.subscriptions.schemas import SubscriptionResponse


class AccountResponse(Schema):
    id: UUID
    email: str
    created_at: datetime
    subscription: SubscriptionResponse | None
