import base64
from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

from remaison.flags.service import Flag
from remaison.passkeys.challenges import purge_expired_challenges
from remaison.passkeys.settings import PasskeySettings
from tests.stubs.authenticator import USER_PRESENT, SoftwareAuthenticator
from tests.support.api_user import read_error, read_json
from tests.support.database import advance_time, count_rows

CERTIFICATE_HASH = bytes(range(224, 256))
IOS_ORIGIN = "https://remaison.example"
ANDROID_ORIGIN = f"android:apk-key-hash:{base64.urlsafe_b64encode(CERTIFICATE_HASH).decode().rstrip('=')}"
INVALID_PASSKEY = (401, "invalid_passkey")
INVALID_REQUEST = (422, "invalid_request")


@pytest.fixture
def services(services):
    passkey_settings = PasskeySettings(
        rp_id="remaison.example",
        apple_app_id="ABCDE12345.com.example.remaison",
        android_package_name="com.example.remaison",
        android_fingerprints=[CERTIFICATE_HASH.hex(":")],
    )
    return replace(services, passkey_settings=passkey_settings)


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator(IOS_ORIGIN)


@pytest.fixture
def passkey(user, authenticator):
    return read_json(post_credential(user, create_credential(user, authenticator), name="My phone"), 201)


def create_credential(user, authenticator):
    return authenticator.create_credential(read_json(user.post("/auth/passkey/registration/options")))


def post_credential(user, credential, **fields):
    return user.post("/auth/passkey/registration/verify", json={"credential": credential, **fields})


def create_assertion(client, authenticator):
    return authenticator.create_assertion(read_json(client.post("/auth/passkey/sign-in/options")))


def post_assertion(client, assertion):
    return client.post("/auth/passkey/sign-in/verify", json={"credential": assertion})


def sign_in(client, authenticator):
    return post_assertion(client, create_assertion(client, authenticator))


@pytest.mark.parametrize("origin", [IOS_ORIGIN, ANDROID_ORIGIN], ids=["ios", "android"])
def test_registered_passkey_signs_in_to_its_account(client, user, origin):
    authenticator = SoftwareAuthenticator(origin)
    read_json(post_credential(user, create_credential(user, authenticator)), 201)

    tokens = read_json(sign_in(client, authenticator))

    account = read_json(client.get("/account", headers={"Authorization": f"Bearer {tokens['accessToken']}"}))
    assert account["email"] == user.email


def test_registration_options_exclude_existing_passkeys(user, authenticator, passkey):
    options = read_json(user.post("/auth/passkey/registration/options"))

    assert [item["id"] for item in options["excludeCredentials"]] == [bytes_to_base64url(authenticator.credential_id)]


@pytest.mark.parametrize("fault", [{"origin": "https://other.example"}, {"flags": USER_PRESENT}], ids=str)
def test_registration_from_another_origin_or_without_user_verification_is_refused(user, authenticator, fault):
    vars(authenticator).update(fault)

    assert read_error(post_credential(user, create_credential(user, authenticator))) == INVALID_REQUEST


def test_registration_challenge_is_single_use(user, authenticator):
    options = read_json(user.post("/auth/passkey/registration/options"))
    read_json(post_credential(user, authenticator.create_credential(options)), 201)

    response = post_credential(user, SoftwareAuthenticator(IOS_ORIGIN).create_credential(options))

    assert read_error(response) == INVALID_REQUEST


def test_registration_challenge_of_another_user_is_refused(user, other_user, authenticator):
    assert read_error(post_credential(user, create_credential(other_user, authenticator))) == INVALID_REQUEST


def test_credential_id_cannot_be_registered_to_a_second_account(other_user, authenticator, passkey):
    assert read_error(post_credential(other_user, create_credential(other_user, authenticator))) == INVALID_REQUEST


def test_replayed_sign_in_is_refused(client, authenticator, passkey):
    assertion = create_assertion(client, authenticator)
    read_json(post_assertion(client, assertion))

    assert read_error(post_assertion(client, assertion)) == INVALID_PASSKEY


def test_expired_challenge_is_refused(services, client, authenticator, passkey):
    assertion = create_assertion(client, authenticator)
    advance_time(services, minutes=5)

    assert read_error(post_assertion(client, assertion)) == INVALID_PASSKEY


SIGN_IN_FAULTS = {
    "another origin": {"origin": "android:apk-key-hash:other"},
    "no user verification": {"flags": USER_PRESENT},
    "another key": {"key": ec.generate_private_key(ec.SECP256R1())},
    "no user handle": {"user_handle": None},
    "unknown credential": {"credential_id": b"unknown"},
}


@pytest.mark.parametrize("fault", SIGN_IN_FAULTS)
def test_invalid_assertion_is_refused(client, authenticator, passkey, fault):
    vars(authenticator).update(SIGN_IN_FAULTS[fault])

    assert read_error(sign_in(client, authenticator)) == INVALID_PASSKEY


def test_user_handle_of_another_account_is_refused(client, other_user, authenticator, passkey):
    authenticator.user_handle = read_json(other_user.post("/auth/passkey/registration/options"))["user"]["id"]

    assert read_error(sign_in(client, authenticator)) == INVALID_PASSKEY


def test_sign_count_that_does_not_increase_is_refused(client, authenticator, passkey):
    authenticator.sign_count = 2**32 - 1
    read_json(sign_in(client, authenticator))

    assert read_error(sign_in(client, authenticator)) == INVALID_PASSKEY


@pytest.mark.parametrize("content", [b"\xff", b"[]", b"7", b"{}", b'{"type": 1, "challenge": 1, "origin": 1}'])
def test_malformed_client_data_is_refused(client, authenticator, passkey, content):
    assertion = create_assertion(client, authenticator)
    assertion["response"]["clientDataJSON"] = bytes_to_base64url(content)

    assert read_error(post_assertion(client, assertion)) == INVALID_PASSKEY


def test_list_shows_the_name_and_last_use(client, user, authenticator, passkey):
    sign_in(client, authenticator)

    [listed] = read_json(user.get("/auth/passkey"))

    assert (listed["id"], listed["name"], passkey["lastUsedAt"]) == (passkey["id"], "My phone", None)
    assert listed["lastUsedAt"] is not None


def test_deleted_passkey_cannot_sign_in(client, user, authenticator, passkey):
    assert user.delete(f"/auth/passkey/{passkey['id']}").status_code == 204

    assert read_error(sign_in(client, authenticator)) == INVALID_PASSKEY


def test_passkey_of_a_deleted_account_cannot_sign_in(client, user, authenticator, passkey):
    user.delete("/account")

    assert read_error(sign_in(client, authenticator)) == INVALID_PASSKEY


def test_passkey_of_another_user_is_not_listed(other_user, passkey):
    assert read_json(other_user.get("/auth/passkey")) == []


def test_passkey_of_another_user_cannot_be_deleted(other_user, passkey):
    assert read_error(other_user.delete(f"/auth/passkey/{passkey['id']}")) == (404, "not_found")


def test_sign_in_options_are_rate_limited(services, client):
    services.flags.set_value(Flag.PASSKEY_LIMIT, 1)

    assert [client.post("/auth/passkey/sign-in/options").status_code for _ in range(2)] == [200, 429]


def test_purge_deletes_only_expired_challenges(services, client):
    client.post("/auth/passkey/sign-in/options")
    advance_time(services, minutes=5)
    client.post("/auth/passkey/sign-in/options")

    purge_expired_challenges(services)

    assert count_rows(services)["passkey_challenges"] == 1


def test_apple_association_file_names_the_app(client):
    association = read_json(client.get("/.well-known/apple-app-site-association"))

    assert association == {"webcredentials": {"apps": ["ABCDE12345.com.example.remaison"]}}


def test_android_asset_links_name_the_package_and_its_certificate(client):
    [statement] = read_json(client.get("/.well-known/assetlinks.json"))

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"]["package_name"] == "com.example.remaison"
    assert statement["target"]["sha256_cert_fingerprints"] == [CERTIFICATE_HASH.hex(":").upper()]
