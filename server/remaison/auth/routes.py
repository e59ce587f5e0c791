from fastapi import APIRouter

from remaison.auth import codes, sessions
from remaison.auth.schemas import CodeRequest, CodeVerificationRequest, RefreshTokenRequest, TokensResponse
from remaison.dependencies import ClientAddress, ServicesDependency
from remaison.errors import InvalidCodeError, RateLimitedError, UnauthorizedError, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request", status_code=204, responses=describe_errors(RateLimitedError))
def request_code(body: CodeRequest, services: ServicesDependency, client_address: ClientAddress) -> None:
    codes.send_code(services, body.email, client_address)


@router.post("/code/verify", responses=describe_errors(InvalidCodeError))
def verify_code(body: CodeVerificationRequest, services: ServicesDependency) -> TokensResponse:
    """Signs in, and creates the account if the address is new."""
    return codes.sign_in_with_code(services, body.email, body.code)


@router.post("/refresh", responses=describe_errors(UnauthorizedError))
def refresh_tokens(body: RefreshTokenRequest, services: ServicesDependency) -> TokensResponse:
    return sessions.refresh_session(services, body.refresh_token)


@router.post("/logout", status_code=204)
def log_out(body: RefreshTokenRequest, services: ServicesDependency) -> None:
    """Ends the session and its WebSockets. An unknown token is not an error."""
    sessions.end_session(services, body.refresh_token)
