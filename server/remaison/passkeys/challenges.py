"""Single-use challenges. The webauthn library compares a challenge but does not detect its reuse."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session
from webauthn.helpers import generate_challenge, parse_client_data_json

from remaison.clock import get_current_time
from remaison.passkeys.models import PasskeyChallenge
from remaison.services import Services

CHALLENGE_LIFETIME_MILLISECONDS = 5 * 60 * 1000


def create_challenge(session: Session, user_id: UUID | None) -> bytes:
    challenge = generate_challenge()
    expires_at = get_current_time() + timedelta(milliseconds=CHALLENGE_LIFETIME_MILLISECONDS)
    session.add(PasskeyChallenge(challenge=challenge, user_id=user_id, expires_at=expires_at))
    return challenge


def consume_challenge(services: Services, client_data_json: bytes, user_id: UUID | None) -> bytes:
    """Delete and return the challenge that the client data names, or raise ValueError."""
    statement = (
        delete(PasskeyChallenge)
        .filter_by(challenge=parse_client_data_json(client_data_json).challenge, user_id=user_id)
        .where(PasskeyChallenge.expires_at > get_current_time())
    )
    with services.database.begin() as session:
        challenge = session.scalar(statement.returning(PasskeyChallenge.challenge))
    if challenge is None:
        raise ValueError("challenge is unknown, expired or already used")
    return challenge


def purge_expired_challenges(services: Services) -> None:
    with services.database.begin() as session:
        session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= get_current_time()))
