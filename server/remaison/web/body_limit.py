from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from remaison.imaging.encoding import MAX_UPLOAD_BYTES

MAX_FIELD_BYTES = 256 * 1024


class BodyLimitMiddleware:
    """Stops reading an oversized body. FastAPI's max_body_size answers in plain text, without an error code."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            headers = Headers(scope=scope)
            is_upload = headers.get("content-type", "").lower().startswith("multipart/")
            max_byte_count = MAX_FIELD_BYTES + (MAX_UPLOAD_BYTES if is_upload else 0)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if max(received_byte_count, int(headers.get("content-length", 0))) > max_byte_count:
                raise HTTPException(413, f"request body exceeds the limit of {max_byte_count} bytes")
            return message

        await self._app(scope, receive_within_limit, send)
