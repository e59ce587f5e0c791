from uuid import UUID

from sqlalchemy import delete

from remaison.account.schemas import AccountResponse
from remaison.auth.models import SignInCode, User
from remaison.auth.users import lock_user
from remaison.errors import UnauthorizedError
from remaison.events.publishing import publish_sign_out
from remaison.files.service import delete_released_files, release_user_files
from remaison.rate_limits.service import delete_rate_counters
from remaison.services import Services
from remaison.subscriptions.models import Subscription
from remaison.subscriptions.schemas import SubscriptionResponse


def get_account(services: Services, user_id: UUID) -> AccountResponse:
    with services.database() as session:
        user = session.get(User, user_id)
        subscription = session.get(Subscription, user_id)
    if user is None:
        raise UnauthorizedError(f"user {user_id} was deleted")
    return AccountResponse(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        subscription=SubscriptionResponse.model_validate(subscription) if subscription else None,
    )


def delete_account(services: Services, user_id: UUID) -> None:
    """Delete every row and file of the user. A worker that is running their design discards its result."""
    with services.database.begin() as session:
        lock_user(session, user_id)
        storage_keys = release_user_files(session, user_id)
        # Foreign keys cascade to every table that has a user id.
        email = session.scalars(delete(User).where(User.id == user_id).returning(User.email)).one()
        session.execute(delete(SignInCode).where(SignInCode.email == email))
        delete_rate_counters(services, session, [user_id, email])
    publish_sign_out(services, user_id, session_id=None)
    delete_released_files(services, storage_keys)
