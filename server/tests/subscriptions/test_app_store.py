import jwt
import pytest
from appstoreserverlibrary.models.Status import Status

from tests.stubs.apple_signing import CertificateChain
from tests.support.api_user import read_error
from tests.support.customer import add_days


@pytest.fixture
def store(app_store):
    return app_store


def post_notification(client, notification):
    return client.post("/subscriptions/app-store/notifications", json=notification)


@pytest.mark.parametrize(
    ("status", "day_count", "expected_status"),
    [(Status.BILLING_RETRY, -1, "past_due"), (Status.EXPIRED, -1, "expired"), (Status.REVOKED, 5, "canceled")],
)
def test_lapsed_statuses_give_no_entitlement(customer, status, day_count, expected_status):
    customer.subscribe(status=status, period_end=add_days(day_count))

    assert customer.get_state() == (expected_status, False)


def test_grace_period_stays_active_until_it_ends(customer):
    purchase = customer.subscribe(
        status=Status.BILLING_GRACE_PERIOD, period_end=add_days(-1), grace_period_end=add_days(15)
    )

    assert customer.get_state() == ("active", True)
    assert customer.get_period_end() == purchase.grace_period_end


def test_transaction_signed_before_a_refund_gives_no_entitlement(store, customer):
    purchase = customer.create_purchase()
    token = store.build_token(purchase)
    purchase.status = Status.REVOKED

    customer.sync_token(token)

    assert customer.get_state() == ("canceled", False)


def test_sandbox_purchase_is_accepted(customer):
    customer.subscribe(environment="Sandbox")

    assert customer.get_state() == ("active", True)


@pytest.mark.parametrize("environment", ["Xcode", "LocalTesting"])
def test_local_environments_are_refused(customer, environment):
    response = customer.sync_purchase(customer.create_purchase(environment=environment))

    assert read_error(response) == (422, "invalid_purchase")


@pytest.mark.parametrize(
    "fault", [{"root_key": None}, {"leaf_oid": None}, {"intermediate_oid": None}, {"leaf_valid_day_count": -1}], ids=str
)
def test_transaction_with_an_invalid_certificate_chain_is_refused(store, customer, fault):
    chain = CertificateChain(**{"root_key": store.chain.root_key} | fault)

    response = customer.sync_token(chain.sign_payload(customer.create_purchase().build_transaction()))

    assert read_error(response) == (422, "invalid_purchase")


def test_transaction_with_new_certificates_under_the_configured_root_is_accepted(store, customer):
    chain = CertificateChain(root_key=store.chain.root_key)

    customer.sync_token(chain.sign_payload(customer.create_purchase().build_transaction()))

    assert customer.get_state() == ("active", True)


def test_transaction_with_an_invalid_signature_is_refused(store, customer):
    signed_part = store.build_token(customer.create_purchase()).rpartition(".")[0]
    signature = store.build_token(customer.create_purchase()).rpartition(".")[2]

    assert read_error(customer.sync_token(f"{signed_part}.{signature}")) == (422, "invalid_purchase")


def test_transaction_signed_with_another_algorithm_is_refused(store, customer):
    headers = {"x5c": jwt.get_unverified_header(store.chain.sign_payload({}))["x5c"]}
    token = jwt.encode(
        customer.create_purchase().build_transaction(), jwt.Key.load("k" * 32, "HS256"), "HS256", headers
    )

    assert read_error(customer.sync_token(token)) == (422, "invalid_purchase")


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_renewal_notification_extends_the_period(client, store, customer, environment):
    purchase = customer.subscribe(environment=environment)
    purchase.period_end = add_days(14)

    assert post_notification(client, store.build_notification(purchase, "DID_RENEW")).status_code == 204
    assert customer.get_period_end() == purchase.period_end


def test_notification_grants_a_purchase_that_the_app_never_synced(client, store, customer):
    post_notification(client, store.build_notification(customer.create_purchase(), "SUBSCRIBED"))

    assert customer.get_state() == ("active", True)


def test_repeated_notification_changes_nothing(client, store, customer):
    notification = store.build_notification(customer.subscribe(), "DID_RENEW")
    subscription = customer.get_subscription()

    assert [post_notification(client, notification).status_code for _ in range(2)] == [204, 204]
    assert customer.get_subscription() == subscription


def test_renewal_notification_that_arrives_after_the_refund_does_not_undo_it(client, store, customer):
    purchase = customer.subscribe()
    renewal = store.build_notification(purchase, "DID_RENEW")
    purchase.status = Status.REVOKED
    post_notification(client, store.build_notification(purchase, "REFUND"))
    assert customer.get_state() == ("canceled", False)

    post_notification(client, renewal)

    assert customer.get_state() == ("canceled", False)


def test_notification_during_an_outage_asks_apple_to_send_it_again(client, store, customer):
    notification = store.build_notification(customer.subscribe(), "EXPIRED")
    store.is_down = True

    assert post_notification(client, notification).status_code == 503
    assert customer.get_state() == ("active", True)


def test_notification_for_a_deleted_account_is_accepted(client, store, customer):
    notification = store.build_notification(customer.subscribe(), "DID_RENEW")
    customer.delete("/account")

    assert post_notification(client, notification).status_code == 204


def test_notification_without_a_transaction_is_accepted(client, store):
    assert post_notification(client, store.build_notification(store.create_purchase(), "TEST")).status_code == 204


def test_notification_with_an_untrusted_signature_is_refused(client, store, customer, monkeypatch):
    monkeypatch.setattr(store, "chain", CertificateChain())

    response = post_notification(client, store.build_notification(customer.create_purchase(), "SUBSCRIBED"))

    assert read_error(response) == (422, "invalid_purchase")
    assert store.request_count == 0


def test_notification_of_another_app_is_refused(client, store, customer):
    notification = store.build_notification(customer.create_purchase(bundle_id="com.example.other"), "SUBSCRIBED")

    assert read_error(post_notification(client, notification)) == (422, "invalid_purchase")
