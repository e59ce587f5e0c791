import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from remaison.auth.codes import purge_expired_codes
from remaison.auth.models import SignInCode
from remaison.errors import ServiceUnavailableError
from remaison.flags.service import Flag
from tests.support.api_user import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.database import advance_time, count_rows

EMAIL = "home@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code/request", json={"email": email})


def request_code(client, email=EMAIL):
    assert post_code_request(client, email).status_code == 204
    return read_json(client.get("/dev/code", params={"email": email}))["code"]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def get_account(client, tokens):
    return read_json(client.get("/account", headers={"Authorization": f"Bearer {tokens['accessToken']}"}))


def test_code_signs_in_a_new_user_without_a_subscription(client):
    account = get_account(client, read_json(verify_code(client, request_code(client))))

    assert (account["email"], account["subscription"]) == (EMAIL, None)


def test_email_in_another_case_and_with_spaces_is_the_same_account(client):
    first_tokens = read_json(verify_code(client, request_code(client)))
    second_tokens = read_json(verify_code(client, request_code(client, " Home@Example.COM "), "HOME@example.com "))

    assert get_account(client, first_tokens)["id"] == get_account(client, second_tokens)["id"]


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_code_pasted_with_a_separator_is_accepted(client, separator):
    code = request_code(client)

    assert verify_code(client, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


@pytest.mark.parametrize("email", ["", "home", "home@example.com\r\nBcc: other@example.com", "a\x00@example.com"])
def test_invalid_email_is_refused_by_field_name(client, email):
    error = read_json(post_code_request(client, email), 422)

    assert error["code"] == "invalid_request"
    assert "email" in error["message"]


def test_code_works_once_under_concurrent_requests(client):
    code = request_code(client)

    responses = run_concurrently(*[lambda: verify_code(client, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_of_another_address_is_refused(client):
    code = request_code(client)

    assert read_error(verify_code(client, code, "other@example.com")) == (401, "invalid_code")


def test_code_expires_after_ten_minutes(client, services):
    code = request_code(client)
    advance_time(services, minutes=10)

    assert read_error(verify_code(client, code)) == (401, "invalid_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_wrong_attempts(client, wrong_attempt_count, expected_status):
    code = request_code(client)
    for _ in range(wrong_attempt_count):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_concurrent_wrong_attempts_are_all_counted(client):
    wrong_code = get_wrong_code(request_code(client))

    responses = run_concurrently(*[lambda: verify_code(client, wrong_code)] * 7)

    assert sorted(response.json()["attemptsRemaining"] for response in responses) == [0, 0, 0, 1, 2, 3, 4]


def test_new_code_works_after_the_previous_one_became_void(client):
    wrong_code = get_wrong_code(request_code(client))
    for _ in range(5):
        verify_code(client, wrong_code)

    assert verify_code(client, request_code(client)).status_code == 200


def test_code_is_stored_hashed(client, services):
    code = request_code(client)

    with services.database() as session:
        code_hash = session.scalar(select(SignInCode.code_hash))
    assert code_hash != code
    assert len(code_hash) == 64


def test_purge_removes_the_address_of_an_expired_code(client, services):
    request_code(client)
    advance_time(services, minutes=10)

    purge_expired_codes(services)

    assert "sign_in_codes" not in count_rows(services)


def test_mail_outage_uses_up_neither_the_limit_nor_the_previous_code(client, services, monkeypatch):
    def raise_outage(email, code):
        raise ServiceUnavailableError("simulated outage")

    code = request_code(client)
    monkeypatch.setattr(services.mailer, "send_sign_in_code", raise_outage)

    assert {post_code_request(client).status_code for _ in range(6)} == {503}
    assert verify_code(client, code).status_code == 200


def test_sixth_code_request_for_an_address_is_rate_limited(client):
    statuses = [post_code_request(client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_code_requests_are_limited_per_client(app, services, first_host, second_host, expected_status):
    services.flags.set_value(Flag.CODE_LIMIT_PER_CLIENT, 1)
    post_code_request(TestClient(app, client=(first_host, 1)))

    response = post_code_request(TestClient(app, client=(second_host, 1)), "other@example.com")

    assert response.status_code == expected_status
