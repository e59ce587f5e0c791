"""Sessions and their refresh tokens."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from remaison.auth.access_tokens import AccessClaims, encode_access_token
from remaison.auth.models import RefreshToken, UserSession
from remaison.auth.schemas import TokensResponse
from remaison.clock import get_current_time
from remaison.errors import UnauthorizedError
from remaison.events.publishing import publish_sign_out
from remaison.services import Services

SESSION_IDLE_LIFETIME = timedelta(days=180)


def start_session(services: Services, session: Session, user_id: UUID) -> TokensResponse:
    user_session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_IDLE_LIFETIME)
    session.add(user_session)
    session.flush()
    return _issue_tokens(services, session, user_session, predecessor_hash=None)


def refresh_session(services: Services, refresh_token: str) -> TokensResponse:
    """Issue a successor. The token stays valid until a successor is used, so a lost response signs nobody out."""
    token_hash = _hash_token(refresh_token)
    with services.database.begin() as session:
        user_session = _lock_session(session, token_hash)
        # The token is read again because a concurrent refresh may have revoked it while this one waited.
        if (
            user_session is None
            or user_session.expires_at <= get_current_time()
            or session.get(RefreshToken, token_hash) is None
        ):
            raise UnauthorizedError("refresh token is invalid or expired")
        session.execute(
            delete(RefreshToken).where(
                RefreshToken.session_id == user_session.id,
                RefreshToken.token_hash != token_hash,
                RefreshToken.predecessor_hash.is_distinct_from(token_hash),
            )
        )
        user_session.expires_at = get_current_time() + SESSION_IDLE_LIFETIME
        return _issue_tokens(services, session, user_session, predecessor_hash=token_hash)


def end_session(services: Services, refresh_token: str) -> None:
    with services.database.begin() as session:
        user_session = _lock_session(session, _hash_token(refresh_token))
        if user_session is None:
            return
        session.delete(user_session)
    publish_sign_out(services, user_session.user_id, user_session.id)


def verify_session(services: Services, claims: AccessClaims) -> None:
    with services.database() as session:
        if session.scalar(select(UserSession.id).where(UserSession.id == claims.session_id)) is None:
            raise UnauthorizedError(f"session {claims.session_id} has ended")


def purge_expired_sessions(services: Services) -> None:
    with services.database.begin() as session:
        session.execute(delete(UserSession).where(UserSession.expires_at <= get_current_time()))


def _lock_session(session: Session, token_hash: str) -> UserSession | None:
    statement = select(UserSession).join(RefreshToken).where(RefreshToken.token_hash == token_hash)
    return session.scalar(statement.with_for_update(of=UserSession))


def _issue_tokens(
    services: Services, session: Session, user_session: UserSession, predecessor_hash: str | None
) -> TokensResponse:
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=_hash_token(refresh_token), session_id=user_session.id, predecessor_hash=predecessor_hash
        )
    )
    access_token = encode_access_token(services.settings, user_session.user_id, user_session.id)
    return TokensResponse(access_token=access_token, refresh_token=refresh_token)


def _hash_token(refresh_token: str) -> str:
    # Unkeyed, so that changing SECRET_KEY signs nobody out. The token has 256 random bits.
    return hashlib.sha256(refresh_token.encode()).hexdigest()
