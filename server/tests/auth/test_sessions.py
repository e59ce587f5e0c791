from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
import pytest
from pydantic import SecretStr
from sqlalchemy import select

from remaison.auth import access_tokens
from remaison.auth.models import RefreshToken
from remaison.auth.sessions import purge_expired_sessions
from tests.support.api_user import ApiUser, read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.database import advance_time, count_rows


def post_refresh(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_account(client, access_token):
    return client.get("/account", headers={"Authorization": f"Bearer {access_token}"})


def test_refresh_returns_a_working_access_token(client, user):
    tokens = read_json(post_refresh(client, user.tokens))

    assert read_json(get_account(client, tokens["accessToken"]))["email"] == user.email


def test_refresh_token_stays_valid_when_its_response_is_lost(client, user):
    post_refresh(client, user.tokens)

    assert post_refresh(client, user.tokens).status_code == 200


def test_using_a_successor_revokes_its_predecessor_and_siblings(client, user):
    sibling = read_json(post_refresh(client, user.tokens))
    successor = read_json(post_refresh(client, user.tokens))

    read_json(post_refresh(client, successor))

    assert read_error(post_refresh(client, user.tokens)) == (401, "unauthorized")
    assert read_error(post_refresh(client, sibling)) == (401, "unauthorized")


def test_concurrent_refreshes_of_one_token_all_succeed(client, user):
    responses = run_concurrently(*[lambda: post_refresh(client, user.tokens)] * 4)

    assert {response.status_code for response in responses} == {200}


def test_refresh_token_is_stored_hashed(user, services):
    with services.database() as session:
        assert user.tokens["refreshToken"] not in session.scalars(select(RefreshToken.token_hash)).one()


def test_refresh_extends_the_session(client, user, services):
    advance_time(services, days=170)
    tokens = read_json(post_refresh(client, user.tokens))
    advance_time(services, days=170)

    assert post_refresh(client, tokens).status_code == 200


def test_idle_session_expires(client, user, services):
    advance_time(services, days=180)

    assert read_error(post_refresh(client, user.tokens)) == (401, "unauthorized")


def test_purge_removes_only_expired_sessions(client, user, services):
    advance_time(services, days=180)
    ApiUser(client)

    purge_expired_sessions(services)

    assert count_rows(services)["user_sessions"] == 1


def test_logout_revokes_both_tokens_at_once(client, user):
    user.log_out()

    assert read_error(user.get("/account")) == (401, "unauthorized")
    assert read_error(post_refresh(client, user.tokens)) == (401, "unauthorized")


def test_design_cannot_be_polled_after_logout(user):
    design = user.create_design()

    user.log_out()

    assert read_error(user.get(f"/designs/{design['id']}")) == (401, "unauthorized")


def test_logout_keeps_the_session_of_another_device(client, user):
    other_device = ApiUser(client, email=user.email)

    user.log_out()

    assert other_device.get("/account").status_code == 200


def test_repeated_logout_succeeds(user):
    assert [user.log_out().status_code for _ in range(2)] == [204, 204]


def test_access_token_that_was_accepted_is_refused_after_15_minutes(user, monkeypatch):
    assert user.get("/account").status_code == 200
    monkeypatch.setattr(access_tokens, "get_current_time", lambda: datetime.now(UTC) + timedelta(minutes=15))

    assert read_error(user.get("/account")) == (401, "unauthorized")


def test_access_token_signed_with_another_key_is_refused(client, user, settings):
    claims = access_tokens.decode_access_token(settings, user.tokens["accessToken"])
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})

    access_token = access_tokens.encode_access_token(other_settings, claims.user_id, claims.session_id)

    assert read_error(get_account(client, access_token)) == (401, "unauthorized")


def test_unsigned_access_token_is_refused(client, user):
    payload = jwt.decode(user.tokens["accessToken"], options={"verify_signature": False})

    assert read_error(get_account(client, jwt.encode(payload, None, "none"))) == (401, "unauthorized")


@pytest.mark.parametrize(
    "path", ["/account", "/designs", f"/designs/{UUID(int=1)}", "/photos", "/files/example-paint-1.jpg"]
)
def test_request_without_a_token_is_refused(client, path):
    assert read_error(client.get(path)) == (401, "unauthorized")
