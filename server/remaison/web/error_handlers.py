"""Turns every expected exception into a `{code, message}` response."""

import redis
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from remaison import errors
from remaison.imaging import errors as imaging_errors

API_ERRORS_BY_IMAGING_ERROR: dict[type[Exception], type[errors.ApiError]] = {
    imaging_errors.ImageTooLargeError: errors.FileTooLargeError,
    imaging_errors.UnsupportedImageError: errors.UnsupportedPhotoError,
    imaging_errors.PhotoTooSmallError: errors.UndersizedPhotoError,
    imaging_errors.InvalidMaskError: errors.UnusableMaskError,
}
API_ERRORS_BY_STATUS: dict[int, type[errors.ApiError]] = {404: errors.NotFoundError, 413: errors.FileTooLargeError}
CONNECTION_ERRORS = (exc.OperationalError, exc.TimeoutError, redis.ConnectionError, redis.TimeoutError)

logger = structlog.get_logger()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_request: Request, error: errors.ApiError) -> JSONResponse:
        if error.status_code >= 500:
            logger.warning("request_failed", code=error.code, exc_info=error)
        return _build_response(error)

    @app.exception_handler(imaging_errors.ImageInputError)
    async def handle_image_error(_request: Request, error: Exception) -> JSONResponse:
        return _build_response(API_ERRORS_BY_IMAGING_ERROR[type(error)](str(error)))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        field_messages = [f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()]
        # A field name from the request can hold a lone surrogate, which UTF-8 cannot encode.
        message = "; ".join(field_messages).encode(errors="replace").decode()
        return _build_response(errors.InvalidRequestError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_type = API_ERRORS_BY_STATUS.get(error.status_code, errors.InvalidRequestError)
        response = _build_response(error_type(error.detail))
        if error.status_code == 405:
            response.status_code = 405
            response.headers.update(error.headers or {})
        return response

    async def handle_connection_error(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("connection_failed", error=str(error))
        return _build_response(errors.ServiceUnavailableError("PostgreSQL or Redis is unreachable"))

    for error_type in CONNECTION_ERRORS:
        app.add_exception_handler(error_type, handle_connection_error)


def _build_response(error: errors.ApiError) -> JSONResponse:
    response = JSONResponse(error.body.model_dump(mode="json", by_alias=True, exclude_none=True), error.status_code)
    if error.body.retry_after is not None:
        response.headers["Retry-After"] = str(error.body.retry_after)
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response
