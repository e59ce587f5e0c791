"""OAuth 2.0 access tokens for a Google service account (RFC 7523).

google-auth is not used because its service account credentials also call a fixed Google host from
a background thread, which no setting redirects to a stub.
"""

import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME_SECONDS = 600
EXPIRY_MARGIN_SECONDS = 60


class ServiceAccountKey(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class GoogleCredentials:
    def __init__(self, key_file: Path, client: httpx.Client) -> None:
        self._key = ServiceAccountKey.model_validate_json(key_file.read_bytes())
        self._private_key = jwt.Key.load(self._key.private_key.get_secret_value(), "RS256")
        self._client = client
        self._access_token = ""
        self._refresh_time = 0.0

    def build_headers(self) -> dict[str, str]:
        if time.time() >= self._refresh_time:
            token = self._request_token()
            self._access_token = token.access_token
            self._refresh_time = time.time() + token.expires_in - EXPIRY_MARGIN_SECONDS
        return {"Authorization": f"Bearer {self._access_token}"}

    def _request_token(self) -> TokenResponse:
        issued_at = int(time.time())
        claims = {
            "iss": self._key.client_email,
            "scope": SCOPE,
            "aud": self._key.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(claims, self._private_key, "RS256", headers={"kid": self._key.private_key_id})
        form = {"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion}
        response = self._client.post(self._key.token_uri, data=form).raise_for_status()
        return TokenResponse.model_validate_json(response.content)
