import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from remaison.schemas import Schema


def _normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "".join(unicodedata.normalize("NFKC", value).split()).replace("-", "")


EmailAddress = Annotated[EmailStr, AfterValidator(lambda address: address.lower())]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerificationRequest(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(_normalize_code)]


class RefreshTokenRequest(Schema):
    refresh_token: Annotated[str, StringConstraints(max_length=256)]


class TokensResponse(Schema):
    access_token: str
    refresh_token: str
