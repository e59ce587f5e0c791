"""One call to a model server's `POST /v1/images/edits`."""

import asyncio
import base64
import io
import json
import re
import secrets
from collections.abc import Awaitable, Callable

import httpx
from PIL import Image
from pydantic import BaseModel, Field

from remaison.generation.image_model import (
    ContentRefusedError,
    EditCanceledError,
    ImageModelError,
    ImageModelTimeoutError,
)
from remaison.generation.image_model_settings import ImageModelSettings
from remaison.imaging.encoding import DECODE_ERRORS, encode_png

CONNECT_TIMEOUT_SECONDS = 10
CANCEL_POLL_INTERVAL_SECONDS = 1
MAX_RESPONSE_BYTES = 32 * 1024 * 1024
MAX_RESULT_PIXEL_COUNT = 4096 * 4096
MAX_QUOTED_LENGTH = 300
# No server has an error code for a refusal. vLLM-Omni answers 400, "Input was blocked by ... guardrails".
REFUSAL_PATTERN = re.compile(r"blocked by .*guardrail|content.policy|nsfw", re.IGNORECASE)


class EditedImage(BaseModel):
    b64_json: str


class EditResponse(BaseModel):
    data: list[EditedImage] = Field(min_length=1)


def request_edit(
    settings: ImageModelSettings,
    image: Image.Image,
    mask: Image.Image | None,
    prompt: str,
    timeout_seconds: float,
    is_canceled: Callable[[], bool],
) -> Image.Image:
    files = {"image": ("image.png", encode_png(image), "image/png")}
    if mask is not None and settings.mask_field:
        files[settings.mask_field] = ("mask.png", encode_png(mask), "image/png")
    fields = _build_fields(settings, prompt, image.size)
    # httpx times each read separately. Only cancellation bounds a response that arrives slowly.
    call = asyncio.wait_for(_post_form(settings, fields, files), timeout_seconds)
    try:
        status_code, body = asyncio.run(_wait_unless_canceled(call, is_canceled))
    except TimeoutError as error:
        raise ImageModelTimeoutError(f"model server exceeded timeout_seconds={timeout_seconds:.1f}") from error
    except httpx.HTTPError as error:
        raise ImageModelError(f"request to the model server failed: {error!r}") from error

    if status_code == httpx.codes.OK:
        return _decode_result(body)
    detail = body[:MAX_QUOTED_LENGTH].decode(errors="replace")
    is_refusal = status_code == httpx.codes.BAD_REQUEST and REFUSAL_PATTERN.search(detail)
    error_type = ContentRefusedError if is_refusal else ImageModelError
    raise error_type(f"model server answered status_code={status_code}: {detail}")


def _build_fields(settings: ImageModelSettings, prompt: str, size: tuple[int, int]) -> dict[str, str | int | float]:
    seed = secrets.randbelow(2**31)
    if settings.seed_in_prompt:
        prompt += f" <sd_cpp_extra_args>{json.dumps({'seed': seed})}</sd_cpp_extra_args>"
    return {
        "seed": seed,
        **({"model": settings.name} if settings.name else {}),
        **settings.extra_fields,
        "prompt": prompt,
        "n": 1,
        "size": f"{size[0]}x{size[1]}",
        "response_format": "b64_json",
        "output_format": "png",
    }


async def _wait_unless_canceled(
    call: Awaitable[tuple[int, bytes]], is_canceled: Callable[[], bool]
) -> tuple[int, bytes]:
    task = asyncio.ensure_future(call)
    while True:
        await asyncio.wait([task], timeout=CANCEL_POLL_INTERVAL_SECONDS)
        if task.done():
            return task.result()
        if is_canceled():
            # asyncio.run then cancels the task, which closes its connection.
            raise EditCanceledError("request to the model server was aborted")


async def _post_form(
    settings: ImageModelSettings, fields: dict[str, str | int | float], files: dict[str, tuple[str, bytes, str]]
) -> tuple[int, bytes]:
    url = f"{str(settings.url).rstrip('/').removesuffix('/v1')}/v1/images/edits"
    headers = {"Accept-Encoding": "identity"}
    if settings.api_key:
        headers["Authorization"] = f"Bearer {settings.api_key.get_secret_value()}"
    body = bytearray()
    async with (
        httpx.AsyncClient(timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS)) as client,
        client.stream("POST", url, headers=headers, data=fields, files=files) as response,
    ):
        async for chunk in response.aiter_raw():
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise ImageModelError(f"model server response exceeds {MAX_RESPONSE_BYTES} bytes")
    return response.status_code, bytes(body)


def _decode_result(body: bytes) -> Image.Image:
    try:
        content = base64.b64decode(EditResponse.model_validate_json(body).data[0].b64_json)
        image = Image.open(io.BytesIO(content), formats=["PNG", "JPEG", "WEBP"])
        if image.width * image.height > MAX_RESULT_PIXEL_COUNT:
            raise ImageModelError(f"model result size {image.size} exceeds {MAX_RESULT_PIXEL_COUNT} pixels")
        result = image.convert("RGB")
    except (*DECODE_ERRORS, Image.DecompressionBombError) as error:
        # Not chained: a validation error quotes the body, which may hold the user's photo.
        raise ImageModelError(f"model server sent no image in data[0].b64_json ({type(error).__name__})") from None
    result.info = {}
    return result
