from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dev.sample_designs import PRO_EMAIL, create_sample_designs
from remaison.auth.schemas import TokensResponse
from remaison.auth.sessions import start_session
from remaison.auth.users import get_or_create_user
from remaison.clock import get_current_time
from remaison.services import Services
from remaison.subscriptions.models import Plan, Store, Subscription, SubscriptionStatus

DAYS_UNTIL_PERIOD_END = {SubscriptionStatus.ACTIVE: 365, SubscriptionStatus.TRIALING: 3}


def sign_in_test_user(services: Services, email: str, status: SubscriptionStatus | None) -> TokensResponse:
    """Sign in without a code, and replace the user's subscription with one of `status`."""
    with services.database.begin() as session:
        user = get_or_create_user(session, email)
        session.execute(delete(Subscription).where(Subscription.user_id == user.id))
        if status is not None:
            _add_subscription(session, user.id, status)
        tokens = start_session(services, session, user.id)
    if email == PRO_EMAIL and status in DAYS_UNTIL_PERIOD_END:
        create_sample_designs(services, user.id)
    return tokens


def _add_subscription(session: Session, user_id: UUID, status: SubscriptionStatus) -> None:
    now = get_current_time()
    period_end = now + timedelta(days=DAYS_UNTIL_PERIOD_END.get(status, -1))
    session.add(
        Subscription(
            user_id=user_id,
            store=Store.APP_STORE,
            plan=Plan.YEARLY,
            status=status,
            current_period_end=period_end,
            trial_end=period_end if status == SubscriptionStatus.TRIALING else None,
            will_renew=status in DAYS_UNTIL_PERIOD_END,
            provider_customer_id=str(user_id),
            provider_subscription_id=f"test-login-{user_id}",
            verified_at=now,
        )
    )
