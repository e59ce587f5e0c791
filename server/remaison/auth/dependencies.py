from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from remaison.auth.access_tokens import AccessClaims, decode_access_token
from remaison.auth.sessions import verify_session
from remaison.dependencies import ServicesDependency
from remaison.errors import UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_request(services: ServicesDependency, credentials: BearerCredentials) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no Bearer token")
    claims = decode_access_token(services.settings, credentials.credentials)
    verify_session(services, claims)
    return claims


CurrentUser = Annotated[AccessClaims, Depends(authenticate_request)]
