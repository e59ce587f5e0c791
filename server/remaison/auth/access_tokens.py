from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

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
    return jwt.encode(payload, _load_key(settings.secret_key), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    claims = _verify_token(settings.secret_key, access_token)
    if claims.expiry_timestamp <= get_current_time().timestamp():
        raise UnauthorizedError("access token is expired")
    return claims


# A polling client sends the same token every 2 s. Invalid tokens raise, and so are not cached.
@lru_cache(maxsize=4096)
def _verify_token(secret_key: SecretStr, access_token: str) -> AccessClaims:
    try:
        payload = jwt.decode(access_token, _load_key(secret_key), [ALGORITHM], {"require": ["sub", "sid", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid or expired") from error
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["exp"])


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
