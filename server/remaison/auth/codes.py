"""Sign-in by a six-digit e-mail code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from remaison.auth.mailer import CODE_LIFETIME_MINUTES
from remaison.auth.models import SignInCode
from remaison.auth.schemas import TokensResponse
from remaison.auth.sessions import start_session
from remaison.auth.users import get_or_create_user
from remaison.clock import get_current_time
from remaison.errors import InvalidCodeError, ServiceUnavailableError
from remaison.flags.service import Flag
from remaison.hashing import compute_keyed_hash
from remaison.rate_limits.service import RateLimit, enforce_rate_limit, refund_request
from remaison.services import Services


def send_code(services: Services, email: str, client_address: str) -> None:
    """Send a new code, which replaces the address's previous one."""
    enforce_rate_limit(services, RateLimit.CODE_PER_CLIENT, client_address)
    enforce_rate_limit(services, RateLimit.CODE_PER_EMAIL, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        services.mailer.send_sign_in_code(email, code)
    except ServiceUnavailableError:
        # An outage must not lock the address out. No code was stored, so the refund allows no further guesses.
        refund_request(services, RateLimit.CODE_PER_EMAIL, email)
        raise
    values = {
        "code_hash": _hash_code(services, email, code),
        "wrong_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    statement = insert(SignInCode).values(email=email, **values)
    with services.database.begin() as session:
        session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))


def sign_in_with_code(services: Services, email: str, code: str) -> TokensResponse:
    attempt_limit = services.flags.get_values()[Flag.CODE_ATTEMPT_LIMIT]
    with services.database.begin() as session:
        stored_code = session.get(SignInCode, email, with_for_update=True)
        if stored_code is None or stored_code.expires_at <= get_current_time():
            raise InvalidCodeError("email has no unexpired code")
        if stored_code.wrong_attempt_count >= attempt_limit:
            raise InvalidCodeError(f"code had {attempt_limit} wrong attempts", attempts_remaining=0)
        if hmac.compare_digest(stored_code.code_hash, _hash_code(services, email, code)):
            session.delete(stored_code)
            return start_session(services, session, get_or_create_user(session, email).id)
        stored_code.wrong_attempt_count += 1
    # Raised after the commit, so that the wrong attempt is counted.
    raise InvalidCodeError("code is wrong", attempts_remaining=attempt_limit - stored_code.wrong_attempt_count)


def purge_expired_codes(services: Services) -> None:
    with services.database.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))


def _hash_code(services: Services, email: str, code: str) -> str:
    return compute_keyed_hash(services.settings, f"{email} {code}")
