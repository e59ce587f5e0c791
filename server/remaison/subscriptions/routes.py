from fastapi import APIRouter

from remaison.auth.dependencies import CurrentUser
from remaison.errors import ServiceUnavailableError, SubscriptionInUseError, UnauthorizedError, describe_errors
from remaison.subscriptions.schemas import SubscriptionResponse, SubscriptionSyncRequest

router = APIRouter(prefix="/subscriptions", tags=["subscriptions"])


@router.post("/sync", responses=describe_errors(UnauthorizedError, SubscriptionInUseError))
def sync_subscription(body: SubscriptionSyncRequest, user: CurrentUser) -> SubscriptionResponse:
    raise ServiceUnavailableError(f"store={body.store} has no verifier")
