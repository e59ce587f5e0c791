"""Error handling that both stores' HTTP APIs share."""

from collections.abc import Iterator
from contextlib import contextmanager

import httpx
from pydantic import ValidationError

from remaison.errors import ServiceUnavailableError


@contextmanager
def translate_store_failures(store_name: str) -> Iterator[None]:
    """Raise ServiceUnavailableError without the original error, whose URL may hold a purchase token."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        raise ServiceUnavailableError(f"{store_name} answered status_code={error.response.status_code}") from None
    except (httpx.HTTPError, ValidationError) as error:
        raise ServiceUnavailableError(f"request to {store_name} failed with {type(error).__name__}") from None
