from dataclasses import replace

import pytest

from remaison.subscriptions.stores.app_store import AppStore
from remaison.subscriptions.stores.google_play import GooglePlay
from remaison.subscriptions.stores.settings import AppStoreSettings, GooglePlaySettings
from remaison.subscriptions.stores.verifier import StoreVerifiers
from tests.support.customer import Customer


@pytest.fixture(scope="session")
def store_verifiers(running_app_store, running_google_play):
    return StoreVerifiers(
        app_store=AppStore(AppStoreSettings(**running_app_store.build_settings())),
        google_play=GooglePlay(GooglePlaySettings(**running_google_play.build_settings())),
    )


@pytest.fixture
def services(services, store_verifiers):
    return replace(services, stores=store_verifiers)


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def customer(client, store):
    return Customer(client, store)


@pytest.fixture
def other_customer(client, store):
    return Customer(client, store)
