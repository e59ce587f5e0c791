"""Sign-in with a discoverable passkey, which needs no e-mail address."""

from uuid import UUID

import webauthn
from sqlalchemy import select
from sqlalchemy.orm import Session
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import AuthenticationCredential, UserVerificationRequirement

from remaison.auth.schemas import TokensResponse
from remaison.auth.sessions import start_session
from remaison.auth.users import try_lock_user
from remaison.clock import get_current_time
from remaison.errors import InvalidPasskeyError
from remaison.passkeys.challenges import CHALLENGE_LIFETIME_MILLISECONDS, consume_challenge, create_challenge
from remaison.passkeys.models import Passkey
from remaison.passkeys.schemas import PasskeySignInOptions, PasskeySignInRequest
from remaison.rate_limits.service import RateLimit, enforce_rate_limit
from remaison.services import Services


def create_sign_in_options(services: Services, client_address: str) -> PasskeySignInOptions:
    enforce_rate_limit(services, RateLimit.PASSKEY, client_address)
    with services.database.begin() as session:
        challenge = create_challenge(session, user_id=None)
    options = webauthn.generate_authentication_options(
        rp_id=services.passkey_settings.rp_id,
        challenge=challenge,
        timeout=CHALLENGE_LIFETIME_MILLISECONDS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeySignInOptions.model_validate(options_to_json_dict(options))


def sign_in_with_passkey(services: Services, request: PasskeySignInRequest) -> TokensResponse:
    try:
        credential = parse_authentication_credential_json(request.credential.model_dump(by_alias=True))
        challenge = consume_challenge(services, credential.response.client_data_json, user_id=None)
        with services.database.begin() as session:
            passkey = _lock_passkey(session, credential)
            passkey.sign_count = webauthn.verify_authentication_response(
                credential=credential,
                expected_challenge=challenge,
                expected_rp_id=services.passkey_settings.rp_id,
                expected_origin=services.passkey_settings.origins,
                credential_public_key=passkey.public_key,
                credential_current_sign_count=passkey.sign_count,
                require_user_verification=True,
            ).new_sign_count
            passkey.last_used_at = get_current_time()
            return start_session(services, session, passkey.user_id)
    except (WebAuthnException, ValueError, TypeError) as error:
        raise InvalidPasskeyError(str(error)) from error


def _lock_passkey(session: Session, credential: AuthenticationCredential) -> Passkey:
    """The user is locked first, in the order that account deletion takes its locks."""
    user_id = UUID(bytes=credential.response.user_handle or b"")
    try_lock_user(session, user_id)
    statement = select(Passkey).filter_by(credential_id=credential.raw_id, user_id=user_id)
    passkey = session.scalar(statement.with_for_update())
    if passkey is None:
        raise InvalidPasskeyError("no passkey has this credential id and userHandle")
    return passkey
