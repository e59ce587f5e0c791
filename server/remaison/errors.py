"""The errors that the API returns, and their description in OpenAPI."""

from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from pydantic import Field

from remaison.schemas import Schema


class ErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    INVALID_CODE = "invalid_code"
    INVALID_PASSKEY = "invalid_passkey"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    NOT_FOUND = "not_found"
    BUSY = "busy"
    SUBSCRIPTION_IN_USE = "subscription_in_use"
    PURCHASE_PENDING = "purchase_pending"
    FILE_TOO_LARGE = "file_too_large"
    UNSUPPORTED_IMAGE = "unsupported_image"
    INVALID_REQUEST = "invalid_request"
    PHOTO_TOO_SMALL = "photo_too_small"
    INVALID_MASK = "invalid_mask"
    INVALID_PURCHASE = "invalid_purchase"
    RATE_LIMITED = "rate_limited"
    STORAGE_ERROR = "storage_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="For developers. The app maps `code` to its own text.")
    retry_after: int | None = Field(default=None, description="With `rate_limited`: seconds to wait.")
    design_id: UUID | None = Field(default=None, description="With `busy`: the design in progress.")
    attempts_remaining: int | None = Field(default=None, description="With `invalid_code`, for an unexpired code.")


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(
        self,
        message: str,
        *,
        retry_after: int | None = None,
        design_id: UUID | None = None,
        attempts_remaining: int | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(
            code=self.code,
            message=message,
            retry_after=retry_after,
            design_id=design_id,
            attempts_remaining=attempts_remaining,
        )


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED


class InvalidCodeError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CODE


class InvalidPasskeyError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_PASSKEY


class SubscriptionRequiredError(ApiError):
    status_code = 402
    code = ErrorCode.SUBSCRIPTION_REQUIRED


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class BusyError(ApiError):
    status_code = 409
    code = ErrorCode.BUSY


class SubscriptionInUseError(ApiError):
    status_code = 409
    code = ErrorCode.SUBSCRIPTION_IN_USE


class PurchasePendingError(ApiError):
    status_code = 409
    code = ErrorCode.PURCHASE_PENDING


class FileTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.FILE_TOO_LARGE


class UnsupportedPhotoError(ApiError):
    status_code = 415
    code = ErrorCode.UNSUPPORTED_IMAGE


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class UndersizedPhotoError(ApiError):
    status_code = 422
    code = ErrorCode.PHOTO_TOO_SMALL


class UnusableMaskError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_MASK


class InvalidPurchaseError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_PURCHASE


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED


class StorageError(ApiError):
    status_code = 503
    code = ErrorCode.STORAGE_ERROR


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route or router."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
