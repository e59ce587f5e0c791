"""What `python -m remaison.main` adds to the app: proxy trust, JSON logs and graceful shutdown."""

import json
import socket
from uuid import uuid4

import pytest

from dev.stack import WAIT_TIMEOUT_SECONDS, wait_until
from remaison.database import create_database_engine, create_session_factory
from remaison.flags.service import DEFAULT_FLAG_VALUES, DatabaseFlagService, Flag
from remaison.settings import DatabaseSettings
from tests.support.production import run_production_api


def request_codes(api, forwarded_addresses):
    with api.create_client() as client:
        return [
            client.post(
                "/auth/code/request", json={"email": f"{uuid4().hex}@example.com"}, headers={"X-Forwarded-For": address}
            ).status_code
            for address in forwarded_addresses
        ]


@pytest.fixture(scope="module")
def environment(production_environment):
    engine = create_database_engine(DatabaseSettings(database_url=production_environment["DATABASE_URL"]))
    DatabaseFlagService(create_session_factory(engine), DEFAULT_FLAG_VALUES).set_value(Flag.CODE_LIMIT_PER_CLIENT, 1)
    engine.dispose()
    return production_environment


@pytest.fixture(scope="module")
def api(environment, tmp_path_factory):
    with run_production_api(environment, tmp_path_factory.mktemp("logs") / "api.log") as api:
        yield api


def test_forwarded_address_is_ignored_without_a_trusted_proxy(api):
    assert request_codes(api, ["192.0.2.1", "192.0.2.2"]) == [204, 429]


def test_client_is_the_address_that_the_trusted_proxy_appended(environment, tmp_path):
    with run_production_api(environment | {"TRUSTED_PROXIES": "127.0.0.1"}, tmp_path / "api.log") as api:
        assert request_codes(api, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]) == [204, 204, 429]


def test_every_log_line_is_json_and_requests_have_their_id(api):
    with api.create_client() as client:
        request_id = client.get("/unknown").headers["X-Request-ID"]
    wait_until(lambda: request_id in api.log_path.read_text())

    records = [json.loads(line) for line in api.log_path.read_text().splitlines()]

    assert [(record["path"], record["status"]) for record in records if record.get("request_id") == request_id] == [
        ("/unknown", 404)
    ]


def test_terminated_api_finishes_the_request_in_progress(environment, tmp_path):
    body = b'{"refreshToken": "unknown"}'
    head = (
        "POST /auth/logout HTTP/1.1\r\nHost: api\r\nContent-Type: application/json\r\n"
        f"Content-Length: {len(body)}\r\nExpect: 100-continue\r\n\r\n"
    )
    with (
        run_production_api(environment, tmp_path / "api.log") as api,
        socket.create_connection(("127.0.0.1", api.port), timeout=WAIT_TIMEOUT_SECONDS) as connection,
    ):
        connection.sendall(head.encode())
        assert connection.recv(1024).startswith(b"HTTP/1.1 100")
        api.process.terminate()
        wait_until(lambda: not api.is_healthy())

        connection.sendall(body)

        assert connection.recv(1024).startswith(b"HTTP/1.1 204")
        wait_until(lambda: api.process.poll() is not None)
