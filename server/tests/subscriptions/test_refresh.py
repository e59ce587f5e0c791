"""The periodic refresh and the refresh before a refusal, for both stores."""

from remaison.subscriptions.periodic import refresh_due_subscriptions
from tests.support.api_user import read_error
from tests.support.customer import add_days
from tests.support.database import advance_time


def test_generation_is_accepted_after_a_renewal_that_the_server_missed(services, customer):
    purchase = customer.subscribe()
    advance_time(services, days=8)

    assert customer.post_design().status_code == 201
    assert customer.get_period_end() == purchase.period_end


def test_generation_is_refused_when_the_store_confirms_the_lapse(services, customer):
    purchase = customer.subscribe()
    advance_time(services, days=8)
    purchase.period_end = add_days(-1)

    assert read_error(customer.post_design()) == (402, "subscription_required")


def test_generation_within_the_period_does_not_call_the_store(services, store, customer):
    customer.subscribe()
    advance_time(services, days=6)
    store.request_count = 0

    assert customer.post_design().status_code == 201
    assert store.request_count == 0


def test_outage_at_renewal_is_a_temporary_error_instead_of_the_paywall(services, store, customer):
    customer.subscribe()
    advance_time(services, days=8)
    store.is_down = True

    assert read_error(customer.post_design()) == (503, "service_unavailable")


def test_outage_does_not_hide_the_paywall_after_auto_renew_was_off(services, store, customer):
    customer.subscribe(will_renew=False)
    advance_time(services, days=8)
    store.is_down = True

    assert read_error(customer.post_design()) == (402, "subscription_required")


def test_subscription_is_refreshed_daily(services, customer):
    customer.subscribe().will_renew = False
    advance_time(services, hours=25)

    refresh_due_subscriptions(services)

    assert customer.get_subscription()["willRenew"] is False


def test_subscription_is_refreshed_shortly_before_its_period_ends(services, customer):
    purchase = customer.subscribe(period_end=add_days(0.25))
    purchase.period_end = add_days(7)
    advance_time(services, hours=5, minutes=55)

    refresh_due_subscriptions(services)

    assert customer.get_period_end() == purchase.period_end


def test_subscription_that_is_not_due_is_not_refreshed(services, store, customer):
    customer.subscribe()
    advance_time(services, minutes=5)
    store.request_count = 0

    refresh_due_subscriptions(services)

    assert store.request_count == 0


def test_outage_keeps_the_entitlement_while_the_period_runs(services, store, customer):
    customer.subscribe()
    advance_time(services, days=2)
    store.is_down = True

    refresh_due_subscriptions(services)

    assert customer.post_design().status_code == 201


def test_purchase_unknown_to_the_store_keeps_its_entitlement_while_the_period_runs(services, store, customer):
    customer.subscribe()
    advance_time(services, days=2)
    store.purchases.clear()

    refresh_due_subscriptions(services)

    assert customer.get_state() == ("active", True)


def test_refresh_is_retried_after_an_outage(services, store, customer):
    purchase = customer.subscribe()
    advance_time(services, days=8)
    store.is_down = True
    refresh_due_subscriptions(services)
    store.is_down = False
    advance_time(services, minutes=11)

    refresh_due_subscriptions(services)

    assert customer.get_period_end() == purchase.period_end
