from fastapi import APIRouter

from remaison.auth.dependencies import CurrentUser
from remaison.dependencies import ServicesDependency
from remaison.errors import (
    InvalidPurchaseError,
    InvalidRequestError,
    PurchasePendingError,
    RateLimitedError,
    SubscriptionInUseError,
    UnauthorizedError,
    describe_errors,
)
from remaison.subscriptions import service
from remaison.subscriptions.schemas import AppStoreNotification, SubscriptionResponse, SubscriptionSyncRequest

router = APIRouter(
    prefix="/subscriptions",
    tags=["subscriptions"],
    responses=describe_errors(InvalidRequestError, InvalidPurchaseError),
)


@router.post(
    "/sync",
    responses=describe_errors(UnauthorizedError, SubscriptionInUseError, PurchasePendingError, RateLimitedError),
)
def sync_subscription(
    body: SubscriptionSyncRequest, services: ServicesDependency, user: CurrentUser
) -> SubscriptionResponse:
    """Verifies a purchase with its store, and returns the account's subscription."""
    subscription = service.sync_purchase(services, user.user_id, body.store, body.purchase_token)
    return SubscriptionResponse.model_validate(subscription)


@router.post("/app-store/notifications", status_code=204)
def receive_app_store_notification(body: AppStoreNotification, services: ServicesDependency) -> None:
    """App Store Server Notifications V2. Apple sends a notification again after an error."""
    service.handle_app_store_notification(services, body.signed_payload)
