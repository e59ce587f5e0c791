from collections.abc import Sequence

from dev.state import DevState
from remaison.designs.models import DesignErrorCode
from remaison.errors import StorageError
from remaison.files.storage import Storage


class FailingResultStorage:
    """Fails to write results while `PUT /dev/model` asks for storage_error."""

    def __init__(self, storage: Storage, state: DevState) -> None:
        self._storage = storage
        self._state = state

    def read(self, key: str) -> bytes:
        return self._storage.read(key)

    def write(self, key: str, content: bytes) -> None:
        if key.startswith("result-") and self._state.get_tint_behavior().error_code == DesignErrorCode.STORAGE_ERROR:
            raise StorageError(f"simulated failure to write key={key}")
        self._storage.write(key, content)

    def delete(self, keys: Sequence[str]) -> None:
        self._storage.delete(keys)
