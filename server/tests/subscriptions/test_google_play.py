import pytest

from remaison.subscriptions.periodic import record_voided_purchases, refresh_due_subscriptions
from tests.support.api_user import read_error
from tests.support.customer import add_days
from tests.support.database import advance_time


@pytest.fixture
def store(google_play):
    return google_play


def process_refunds(services):
    record_voided_purchases(services)
    refresh_due_subscriptions(services)


@pytest.mark.parametrize(
    ("state", "day_count", "expected_state"),
    [
        ("IN_GRACE_PERIOD", 3, ("active", True)),
        ("CANCELED", 3, ("active", True)),
        ("ON_HOLD", -1, ("past_due", False)),
        ("PAUSED", -1, ("expired", False)),
        ("EXPIRED", -1, ("expired", False)),
    ],
)
def test_subscription_states_map_to_statuses(customer, state, day_count, expected_state):
    customer.subscribe(state=state, period_end=add_days(day_count))

    assert customer.get_state() == expected_state


def test_pending_purchase_grants_nothing(customer):
    purchase = customer.create_purchase(state="PENDING")

    assert read_error(customer.sync_purchase(purchase)) == (409, "purchase_pending")
    assert customer.get_subscription() is None
    assert not purchase.is_acknowledged


def test_granted_purchase_is_acknowledged(customer):
    assert customer.subscribe(product_id="pro_weekly").is_acknowledged


def test_refused_purchase_is_not_acknowledged(customer, other_customer):
    purchase = other_customer.create_purchase()

    customer.sync_purchase(purchase)

    assert not purchase.is_acknowledged


def test_failed_acknowledgement_grants_pro_and_is_retried(services, store, customer):
    store.is_acknowledgement_down = True
    purchase = customer.subscribe()
    assert (customer.get_state(), purchase.is_acknowledged) == (("active", True), False)
    store.is_acknowledgement_down = False
    advance_time(services, minutes=11)

    refresh_due_subscriptions(services)

    assert purchase.is_acknowledged


def test_plan_change_retires_the_linked_purchase(customer):
    yearly_purchase = customer.subscribe(period_end=add_days(300))

    customer.subscribe(product_id="pro_weekly", linked_token=yearly_purchase.token)

    assert customer.get_subscription()["plan"] == "weekly"


def test_purchase_linked_to_a_token_of_another_account_is_refused(store, customer, other_customer):
    purchase = store.create_purchase(linked_token=other_customer.subscribe().token)

    assert read_error(customer.sync_purchase(purchase)) == (409, "subscription_in_use")


def test_replaced_purchase_gives_no_entitlement(customer):
    customer.subscribe(state="CANCELED", is_replaced=True)

    assert customer.get_state() == ("expired", False)


def test_refunds_on_every_page_cancel_their_subscriptions(services, store, customer, other_customer):
    store.void_order(customer.subscribe())
    store.void_order(other_customer.subscribe())

    process_refunds(services)

    assert customer.get_state() == other_customer.get_state() == ("canceled", False)


def test_refunded_purchase_cannot_be_restored_to_a_new_account(services, store, customer, other_customer):
    purchase = other_customer.subscribe()
    store.void_order(purchase)
    process_refunds(services)
    other_customer.delete("/account")

    customer.sync_purchase(purchase)

    assert customer.get_state() == ("canceled", False)


def test_refund_of_an_earlier_order_keeps_the_current_period(services, store, customer):
    purchase = customer.subscribe()
    store.void_order(purchase)
    purchase.order_id += "..1"

    process_refunds(services)

    assert customer.get_state() == ("active", True)


def test_token_that_play_has_dropped_expires_after_its_period(services, store, customer):
    customer.subscribe()
    advance_time(services, days=70)
    store.purchases.clear()

    refresh_due_subscriptions(services)

    assert customer.get_state() == ("expired", False)
