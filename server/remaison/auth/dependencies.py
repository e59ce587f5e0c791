from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from remaison.auth.access_tokens import AccessClaims, decode_access_token
from remaison.auth.sessions import verify_session
from remaison.dependencies import ServicesDependency
from remaison.errors import UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def read_token_claims(services: ServicesDependency, credentials: BearerCredentials) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no Bearer token")
    return decode_access_token(services.settings, credentials.credentials)


# The token is valid, but its session may have ended. Routes take CurrentUser unless they check that themselves.
TokenClaims = Annotated[AccessClaims, Depends(read_token_claims)]


def authenticate_request(services: ServicesDependency, claims: TokenClaims) -> AccessClaims:
    verify_session(services, claims)
    return claims


CurrentUser = Annotated[AccessClaims, Depends(authenticate_request)]
