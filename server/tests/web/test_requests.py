import pytest

from tests.support.api_user import read_error, read_json


def test_health_is_ok_while_both_servers_respond(client):
    assert read_json(client.get("/health")) == {"status": "ok"}


def test_unknown_path_has_the_error_format(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\x00", b'{"email": "\\ud800@example.com"}'])
def test_malformed_json_is_an_invalid_request(client, content):
    response = client.post("/auth/code/request", content=content, headers={"Content-Type": "application/json"})

    assert read_error(response) == (422, "invalid_request")


def test_oversized_body_without_a_content_length_is_refused(client):
    response = client.post(
        "/auth/refresh", content=iter([bytes(300 * 1024)]), headers={"Content-Type": "application/json"}
    )

    assert read_error(response) == (413, "file_too_large")


def test_request_id_of_the_proxy_is_kept(client):
    assert client.get("/health", headers={"X-Request-ID": "proxy-1"}).headers["X-Request-ID"] == "proxy-1"


def test_malformed_request_id_is_replaced(client):
    assert client.get("/health", headers={"X-Request-ID": "a b"}).headers["X-Request-ID"].isalnum()
