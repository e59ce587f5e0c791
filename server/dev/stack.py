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


def wait_until(get_result: Callable[[], Result | None], interval_seconds: float = 0.05) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(interval_seconds)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that point a process at the database, Redis keys and storage of `settings`."""
    names = ("database_url", "redis_url", "redis_key_prefix", "redis_timeout_seconds", "storage_url")
    return {name.upper(): str(getattr(settings, name)) for name in names}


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
    """A ServerProcess that listens on the loopback `port`."""

    def __init__(self, arguments: Sequence[str], environment: Mapping[str, str], log_path: Path, port: int) -> None:
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.websocket_url = f"ws://127.0.0.1:{port}/ws/designs"
        super().__init__(arguments, environment, log_path)

    def create_client(self) -> httpx.Client:
        # Without keep-alive, since a request can race the server's closing of an idle connection.
        limits = httpx.Limits(max_keepalive_connections=0)
        return httpx.Client(base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS, limits=limits)

    def is_healthy(self) -> bool:
        try:
            with self.create_client() as client:
                return client.get("/health").is_success
        except httpx.TransportError:
            return False

    def wait_until_healthy(self) -> None:
        wait_until(lambda: self.process.poll() is not None or self.is_healthy())
        if self.process.returncode is not None:
            raise RuntimeError(f"API exited with code {self.process.returncode}:\n{self.log_path.read_text()}")


def start_api(environment: Mapping[str, str], log_path: Path, app_path: str = "dev.main:app") -> ApiProcess:
    port = find_free_port()
    # The WebSocket option is that of remaison.main.
    arguments = ["uvicorn", app_path, f"--port={port}", "--no-access-log", "--ws-per-message-deflate=false"]
    return ApiProcess([*arguments, "--timeout-keep-alive=600"], environment, log_path, port)


def start_workers(environment: Mapping[str, str], log_path: Path, *queue_names: str) -> ServerProcess:
    return ServerProcess(["dev.worker", *(f"--queue={name}" for name in queue_names)], environment, log_path)
