import pytest

from tests.support.api_user import ApiUser, read_error, read_json


@pytest.fixture
def user(client):
    return ApiUser(client, subscription_status=None)


def sync_token(user, purchase_token, store="app_store"):
    return user.post("/subscriptions/sync", json={"store": store, "purchaseToken": purchase_token})


@pytest.mark.parametrize("store", ["app_store", "google_play"])
def test_token_sets_the_plan_and_status(user, store):
    subscription = read_json(sync_token(user, "fake:yearly:trialing:9f2c", store))

    assert (subscription["plan"], subscription["status"], subscription["isEntitled"]) == ("yearly", "trialing", True)


def test_same_purchase_id_can_be_expired(user):
    sync_token(user, "fake:weekly:active:9f2c")

    assert read_json(sync_token(user, "fake:weekly:expired:9f2c"))["isEntitled"] is False


def test_unknown_plan_is_refused(user):
    assert read_error(sync_token(user, "fake:monthly:active:9f2c")) == (422, "invalid_purchase")
