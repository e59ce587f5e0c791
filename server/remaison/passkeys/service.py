"""Registers, lists and deletes a user's passkeys."""

from collections.abc import Sequence
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from webauthn.helpers import options_to_json_dict, parse_registration_credential_json
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from remaison.auth.models import User
from remaison.auth.users import lock_user
from remaison.errors import InvalidRequestError, NotFoundError
from remaison.passkeys.challenges import CHALLENGE_LIFETIME_MILLISECONDS, consume_challenge, create_challenge
from remaison.passkeys.models import Passkey
from remaison.passkeys.schemas import PasskeyRegistrationOptions, PasskeyRegistrationRequest
from remaison.rate_limits.service import RateLimit, enforce_rate_limit
from remaison.services import Services

RELYING_PARTY_NAME = "Remaison"
DEFAULT_PASSKEY_NAME = "Passkey"
ALGORITHMS = [COSEAlgorithmIdentifier.ECDSA_SHA_256, COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256]
# The limit that WebAuthn sets.
MAX_CREDENTIAL_ID_BYTES = 1023


def create_registration_options(services: Services, user_id: UUID) -> PasskeyRegistrationOptions:
    enforce_rate_limit(services, RateLimit.PASSKEY, user_id)
    passkeys = list_passkeys(services, user_id)
    with services.database.begin() as session:
        lock_user(session, user_id)
        email = session.get_one(User, user_id).email
        challenge = create_challenge(session, user_id)
    options = webauthn.generate_registration_options(
        rp_id=services.passkey_settings.rp_id,
        rp_name=RELYING_PARTY_NAME,
        user_id=user_id.bytes,
        user_name=email,
        challenge=challenge,
        timeout=CHALLENGE_LIFETIME_MILLISECONDS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED, user_verification=UserVerificationRequirement.REQUIRED
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=passkey.credential_id) for passkey in passkeys],
        supported_pub_key_algs=ALGORITHMS,
    )
    return PasskeyRegistrationOptions.model_validate(options_to_json_dict(options))


def register_passkey(services: Services, user_id: UUID, request: PasskeyRegistrationRequest) -> Passkey:
    try:
        credential = parse_registration_credential_json(request.credential.model_dump(by_alias=True))
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=consume_challenge(services, credential.response.client_data_json, user_id),
            expected_rp_id=services.passkey_settings.rp_id,
            expected_origin=services.passkey_settings.origins,
            require_user_verification=True,
            supported_pub_key_algs=ALGORITHMS,
        )
    except (WebAuthnException, ValueError, TypeError) as error:
        raise InvalidRequestError(f"credential: {error}") from error
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidRequestError(f"credential: id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    statement = insert(Passkey).values(
        user_id=user_id,
        credential_id=registration.credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
        name=request.name or DEFAULT_PASSKEY_NAME,
    )
    with services.database.begin() as session:
        lock_user(session, user_id)
        passkey = session.scalar(statement.on_conflict_do_nothing().returning(Passkey))
    if passkey is None:
        raise InvalidRequestError("credential: id is already registered")
    return passkey


def list_passkeys(services: Services, user_id: UUID) -> Sequence[Passkey]:
    with services.database() as session:
        return session.scalars(select(Passkey).filter_by(user_id=user_id).order_by(Passkey.created_at)).all()


def delete_passkey(services: Services, user_id: UUID, passkey_id: UUID) -> None:
    with services.database.begin() as session:
        if session.scalar(delete(Passkey).filter_by(id=passkey_id, user_id=user_id).returning(Passkey.id)) is None:
            raise NotFoundError(f"passkey {passkey_id} does not exist")
