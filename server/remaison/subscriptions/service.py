from uuid import UUID

from remaison.errors import SubscriptionRequiredError
from remaison.services import Services
from remaison.subscriptions.models import Subscription


def require_entitlement(services: Services, user_id: UUID) -> None:
    with services.database() as session:
        subscription = session.get(Subscription, user_id)
    if subscription is None or not subscription.is_entitled:
        raise SubscriptionRequiredError(f"user {user_id} has no trialing or active subscription")
