from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from datetime import timedelta
from typing import Protocol

from obstore.exceptions import BaseError
from obstore.store import LocalStore, S3Store

from remaison.errors import StorageError

S3_TIMEOUT = timedelta(seconds=10)


class Storage(Protocol):
    """Every method raises StorageError when it fails."""

    def read(self, key: str) -> bytes: ...

    def write(self, key: str, content: bytes) -> None: ...

    def delete(self, keys: Sequence[str]) -> None:
        """A missing key is not an error."""
        ...


class ObjectStorage:
    def __init__(self, store: LocalStore | S3Store) -> None:
        self._store = store

    def read(self, key: str) -> bytes:
        with _translate_errors(f"read key={key}"):
            return self._store.get(key).bytes().to_bytes()

    def write(self, key: str, content: bytes) -> None:
        with _translate_errors(f"write key={key}"):
            self._store.put(key, content, use_multipart=False)

    def delete(self, keys: Sequence[str]) -> None:
        # One call for each key, because a bulk delete stops at the first missing local file.
        for key in keys:
            with _translate_errors(f"delete key={key}"), suppress(FileNotFoundError):
                self._store.delete(key)


def create_storage(storage_url: str) -> Storage:
    """`storage_url` is a directory, or s3://bucket/prefix with the endpoint and keys in the AWS_* variables."""
    if storage_url.startswith("s3://"):
        return ObjectStorage(
            S3Store.from_url(
                storage_url,
                # AWS_ENDPOINT_URL alone decides between HTTP and HTTPS.
                client_options={"timeout": S3_TIMEOUT, "allow_http": True},
                retry_config={"max_retries": 2, "retry_timeout": S3_TIMEOUT},
            )
        )
    if "://" in storage_url:
        raise ValueError(f"STORAGE_URL={storage_url} is neither a directory nor an s3:// URL")
    return ObjectStorage(LocalStore(storage_url, mkdir=True))


@contextmanager
def _translate_errors(operation: str) -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        raise StorageError(f"storage failed to {operation}") from error
