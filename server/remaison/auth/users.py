from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remaison.auth.models import User
from remaison.errors import UnauthorizedError


def get_or_create_user(session: Session, email: str) -> User:
    # Unlike DO NOTHING, this update returns the existing row.
    statement = insert(User).values(email=email).on_conflict_do_update(index_elements=["email"], set_={"email": email})
    return session.scalars(statement.returning(User)).one()


def try_lock_user(session: Session, user_id: UUID) -> bool:
    """Lock the user's row until the transaction ends. Return False if the account was deleted.

    Whatever adds or removes a user's photos, masks, designs or files takes this lock first.
    """
    return session.scalar(select(User.id).where(User.id == user_id).with_for_update()) is not None


def lock_user(session: Session, user_id: UUID) -> None:
    if not try_lock_user(session, user_id):
        raise UnauthorizedError(f"user {user_id} was deleted")
