"""Runs the API and the workers as real processes, for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

import httpx

from dev.settings import SERVER_DIRECTORY
from remaison.settings import Settings

# Bounds a wait for an event, so that a hang fails. Long enough for processes to start on an overloaded machine.
WAIT_TIMEOUT_SECONDS = 300

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result | None], timeout_seconds: float = 60) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within timeout_seconds={timeout_seconds}")
        time.sleep(0.05)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that point a process at the database, Redis keys and storage of `settings`."""
    names = ("database_url", "redis_url", "redis_key_prefix", "storage_url")
    return {name.upper(): getattr(settings, name) for name in names}


class ServerProcess:
    """`python -m` with `arguments`, in a process group of its own. It can be started again after it ends."""

    def __init__(self, arguments: Sequence[str], environment: Mapping[str, str], log_path: Path) -> None:
        self._command = [sys.executable, "-m", *arguments]
        inherited = {name: value for name, value in os.environ.items() if not name.startswith("IMAGE_MODEL_")}
        self._environment = {**inherited, **environment}
        self.log_path = log_path
        self.start()

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self._command, cwd=SERVER_DIRECTORY, env=self._environment, stdout=log, stderr=log, process_group=0
            )

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


class ApiProcess(ServerProcess):
    def __init__(self, environment: Mapping[str, str], log_path: Path, app_path: str = "dev.main:app") -> None:
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.websocket_url = f"ws://127.0.0.1:{port}/ws/designs"
        # The WebSocket option is that of remaison.main.
        arguments = ["uvicorn", app_path, f"--port={port}", "--no-access-log", "--ws-per-message-deflate=false"]
        super().__init__([*arguments, "--timeout-keep-alive=600"], environment, log_path)

    def wait_until_healthy(self) -> None:
        wait_until(self._is_healthy)

    def _is_healthy(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"API exited with code {self.process.returncode}:\n{self.log_path.read_text()}")
        try:
            return httpx.get(f"{self.url}/health", timeout=15).is_success
        except httpx.TransportError:
            return False


def start_workers(environment: Mapping[str, str], log_path: Path, *queue_names: str) -> ServerProcess:
    return ServerProcess(["dev.worker", *(f"--queue={name}" for name in queue_names)], environment, log_path)
