from uuid import UUID

from fastapi import APIRouter

from remaison.auth.dependencies import CurrentUser
from remaison.auth.schemas import TokensResponse
from remaison.dependencies import ClientAddress, ServicesDependency
from remaison.errors import InvalidPasskeyError, NotFoundError, RateLimitedError, UnauthorizedError, describe_errors
from remaison.passkeys import service, sign_in
from remaison.passkeys.schemas import (
    PasskeyRegistrationOptions,
    PasskeyRegistrationRequest,
    PasskeyResponse,
    PasskeySignInOptions,
    PasskeySignInRequest,
)

router = APIRouter(prefix="/auth/passkey", tags=["passkeys"])


@router.post("/registration/options", responses=describe_errors(UnauthorizedError, RateLimitedError))
def create_passkey_registration_options(services: ServicesDependency, user: CurrentUser) -> PasskeyRegistrationOptions:
    return service.create_registration_options(services, user.user_id)


@router.post("/registration/verify", status_code=201, responses=describe_errors(UnauthorizedError))
def register_passkey(
    body: PasskeyRegistrationRequest, services: ServicesDependency, user: CurrentUser
) -> PasskeyResponse:
    return PasskeyResponse.model_validate(service.register_passkey(services, user.user_id, body))


@router.post("/sign-in/options", responses=describe_errors(RateLimitedError))
def create_passkey_sign_in_options(services: ServicesDependency, client_address: ClientAddress) -> PasskeySignInOptions:
    return sign_in.create_sign_in_options(services, client_address)


@router.post("/sign-in/verify", responses=describe_errors(InvalidPasskeyError))
def sign_in_with_passkey(body: PasskeySignInRequest, services: ServicesDependency) -> TokensResponse:
    return sign_in.sign_in_with_passkey(services, body)


@router.get("", responses=describe_errors(UnauthorizedError))
def list_passkeys(services: ServicesDependency, user: CurrentUser) -> list[PasskeyResponse]:
    return [PasskeyResponse.model_validate(passkey) for passkey in service.list_passkeys(services, user.user_id)]


@router.delete("/{passkey_id}", status_code=204, responses=describe_errors(UnauthorizedError, NotFoundError))
def delete_passkey(passkey_id: UUID, services: ServicesDependency, user: CurrentUser) -> None:
    service.delete_passkey(services, user.user_id, passkey_id)
