from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from remaison.clock import get_current_time
from remaison.errors import UnauthorizedError
from remaison.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    session_id: UUID
    expiry_timestamp: float


def encode_access_token(settings: Settings, user_id: UUID, session_id: UUID) -> str:
    payload = {"sub": str(user_id), "sid": str(session_id), "exp": get_current_time() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(payload, _load_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    try:
        payload = jwt.decode(access_token, _load_key(settings), [ALGORITHM], {"require": ["sub", "sid", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid or expired") from error
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["exp"])


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
