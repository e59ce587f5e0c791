from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from remaison.auth.access_tokens import ACCESS_TOKEN_LIFETIME
from remaison.clock import get_current_time
from tests.support.api_user import ApiUser

POLICY_VIOLATION = 1008


@contextmanager
def watch_designs(user):
    with user.client.websocket_connect("/ws/designs") as websocket:
        websocket.send_json({"accessToken": user.tokens["accessToken"]})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_each_status_change_is_pushed(user, services):
    with watch_designs(user) as websocket:
        design = user.generate_design(services)
        messages = [websocket.receive_json() for _ in range(3)]

    assert [message["design"]["status"] for message in messages] == ["queued", "running", "succeeded"]
    assert messages[-1] == {"type": "design", "design": design}


def test_designs_of_other_users_are_not_pushed(user, other_user):
    with watch_designs(user) as websocket:
        other_user.create_design()
        design = user.create_design()

        assert websocket.receive_json()["design"] == design


def test_every_device_of_the_user_is_notified(client, user):
    with watch_designs(user) as first, watch_designs(ApiUser(client, email=user.email)) as second:
        design = user.create_design()

        assert first.receive_json()["design"] == second.receive_json()["design"] == design


@pytest.mark.parametrize("message", ['{"accessToken": "wrong"}', "{}", "not json", b"binary"])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/ws/designs") as websocket:
        websocket.send({"type": "websocket.receive", "text" if isinstance(message, str) else "bytes": message})

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_silent_client_is_disconnected(client, monkeypatch):
    monkeypatch.setattr("remaison.events.routes.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/ws/designs") as websocket:
        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_token_of_an_ended_session_is_refused(client, user):
    user.log_out()

    with client.websocket_connect("/ws/designs") as websocket:
        websocket.send_json({"accessToken": user.tokens["accessToken"]})

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_logout_closes_only_the_sockets_of_its_session(client, user):
    other_device = ApiUser(client, email=user.email)
    with watch_designs(user) as websocket, watch_designs(other_device) as other_websocket:
        user.log_out()
        design = other_device.create_design()

        assert receive_close_code(websocket) == POLICY_VIOLATION
        assert other_websocket.receive_json()["design"] == design


def test_account_deletion_closes_the_sockets_of_every_session(client, user):
    with watch_designs(ApiUser(client, email=user.email)) as websocket:
        user.delete("/account")

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_socket_closes_when_its_access_token_expires(client, monkeypatch):
    # Only the route's clock advances, so the token is accepted and then has no time left.
    monkeypatch.setattr("remaison.events.routes.get_current_time", lambda: get_current_time() + ACCESS_TOKEN_LIFETIME)

    with watch_designs(ApiUser(client)) as websocket:
        assert receive_close_code(websocket) == POLICY_VIOLATION
