"""POST /subscriptions/sync, for both stores."""

from functools import partial
from uuid import UUID

import pytest

from remaison.flags.service import Flag
from remaison.subscriptions.models import Store
from remaison.subscriptions.persistence import save_subscription
from tests.support.api_user import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.customer import Customer, add_days


@pytest.mark.parametrize("plan", ["weekly", "yearly"])
def test_purchase_gives_an_active_subscription(customer, plan):
    purchase = customer.create_purchase(product_id=f"pro_{plan}")

    assert read_json(customer.sync_purchase(purchase)) == {
        "plan": plan,
        "status": "active",
        "currentPeriodEnd": purchase.period_end.strftime("%Y-%m-%dT%H:%M:%SZ"),
        "trialEnd": None,
        "willRenew": True,
        "isEntitled": True,
    }


def test_free_trial_is_trialing_until_the_period_ends(customer):
    customer.subscribe(is_trial=True)

    subscription = customer.get_subscription()
    assert customer.get_state() == ("trialing", True)
    assert subscription["trialEnd"] == subscription["currentPeriodEnd"]


def test_auto_renew_off_stays_active(customer):
    customer.subscribe(will_renew=False)

    assert customer.get_state() == ("active", True)
    assert customer.get_subscription()["willRenew"] is False


@pytest.mark.parametrize(
    "fields", [{"bundle_id": "com.example.other"}, {"product_id": "coins"}], ids=["app", "product"]
)
def test_purchase_of_another_app_or_product_is_refused(customer, fields):
    response = customer.sync_purchase(customer.create_purchase(**fields))

    assert read_error(response) == (422, "invalid_purchase")
    assert customer.get_subscription() is None


@pytest.mark.parametrize(
    "token", ["garbage", "..", "../voidedpurchases?type=1", "fake:yearly:active:1", "é" * 9000], ids=len
)
def test_malformed_token_is_refused(customer, token):
    assert read_error(customer.sync_token(token)) == (422, "invalid_purchase")


def test_purchase_that_names_another_account_is_refused_before_that_account_syncs(customer, other_customer):
    response = customer.sync_purchase(other_customer.create_purchase())

    assert read_error(response) == (409, "subscription_in_use")
    assert customer.get_subscription() is None


def test_purchase_without_an_account_id_goes_to_one_of_its_concurrent_claimants(client, store):
    purchase = store.create_purchase()
    customers = [Customer(client, store) for _ in range(4)]

    responses = run_concurrently(*[partial(customer.sync_purchase, purchase) for customer in customers])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_subscription_of_a_deleted_account_transfers_once(client, store, customer, other_customer):
    purchase = other_customer.subscribe()
    other_customer.delete("/account")

    assert read_json(customer.sync_purchase(purchase))["isEntitled"]
    assert read_error(Customer(client, store).sync_purchase(purchase)) == (409, "subscription_in_use")


def test_subscription_bought_again_from_another_account_moves_to_it(customer, other_customer):
    purchase = other_customer.subscribe()
    purchase.account_id = customer.account_id.upper()

    customer.sync_purchase(purchase)

    assert (customer.get_state(), other_customer.get_state()) == (("active", True), None)


def test_restoring_an_ended_purchase_keeps_the_running_one(customer):
    running_purchase = customer.subscribe()

    customer.subscribe(period_end=add_days(-30))

    assert customer.get_period_end() == running_purchase.period_end


def test_new_purchase_replaces_an_ended_one(customer):
    customer.subscribe(period_end=add_days(-30))

    customer.subscribe()

    assert customer.get_state() == ("active", True)


def test_earlier_read_that_finishes_later_does_not_overwrite_the_state(services, store, customer):
    purchase = customer.create_purchase()
    earlier_state = services.stores.get_verifier(Store(store.store)).verify_purchase(store.build_token(purchase))
    purchase.period_end = add_days(14)
    customer.sync_purchase(purchase)

    with services.database.begin() as session:
        save_subscription(session, earlier_state, UUID(customer.account_id))

    assert customer.get_period_end() == purchase.period_end


def test_store_outage_is_a_temporary_error_that_keeps_the_subscription(store, customer):
    purchase = customer.subscribe()
    store.is_down = True

    response = customer.sync_purchase(purchase)

    assert read_error(response) == (503, "service_unavailable")
    assert store.build_token(purchase)[:30] not in response.text
    assert customer.get_state() == ("active", True)


def test_sync_is_rate_limited(services, customer):
    services.flags.set_value(Flag.SYNC_LIMIT, 1)
    purchase = customer.subscribe()

    assert read_error(customer.sync_purchase(purchase)) == (429, "rate_limited")
