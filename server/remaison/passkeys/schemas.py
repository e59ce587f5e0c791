"""Options and credentials have WebAuthn's JSON form, with binary values in base64url."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from remaison.schemas import Schema, StorableText

Base64Url = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+={0,2}$", max_length=16384)]


class PasskeyRelyingParty(Schema):
    id: str
    name: str


class PasskeyUser(Schema):
    id: str
    name: str
    display_name: str


class PasskeyAlgorithm(Schema):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(Schema):
    type: Literal["public-key"]
    id: str


class PasskeyAuthenticatorSelection(Schema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyRegistrationOptions(Schema):
    rp: PasskeyRelyingParty
    user: PasskeyUser
    challenge: str
    pub_key_cred_params: list[PasskeyAlgorithm]
    timeout: int
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: PasskeyAuthenticatorSelection
    attestation: Literal["none"]


class PasskeySignInOptions(Schema):
    rp_id: str
    challenge: str
    timeout: int
    user_verification: Literal["required"]


class PasskeyAttestation(Schema):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    attestation_object: Base64Url


class PasskeyAssertion(Schema):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    authenticator_data: Base64Url
    signature: Base64Url
    user_handle: Base64Url | None = None


class PasskeyCredential(Schema):
    id: Base64Url
    raw_id: Base64Url
    type: Literal["public-key"]


class PasskeyRegistrationCredential(PasskeyCredential):
    response: PasskeyAttestation


class PasskeySignInCredential(PasskeyCredential):
    response: PasskeyAssertion


class PasskeyRegistrationRequest(Schema):
    credential: PasskeyRegistrationCredential
    name: StorableText = Field(default="", max_length=100, description="Shown in the list, such as the phone's name.")


class PasskeySignInRequest(Schema):
    credential: PasskeySignInCredential


class PasskeyResponse(Schema):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
