"""Fixtures for the stubs of external services. Each listens on a loopback port for the whole test session."""

import pytest

from tests.stubs.app_store import AppStoreStub
from tests.stubs.google_play import GooglePlayStub
from tests.stubs.http_server import serve_app
from tests.stubs.model_server import ModelServerStub


@pytest.fixture(scope="session")
def running_model_server():
    stub = ModelServerStub()
    with serve_app(stub.app) as stub.url:
        yield stub


@pytest.fixture(scope="session")
def running_app_store(tmp_path_factory):
    stub = AppStoreStub(tmp_path_factory.mktemp("app_store"))
    with serve_app(stub.app) as stub.url:
        yield stub


@pytest.fixture(scope="session")
def running_google_play(tmp_path_factory):
    stub = GooglePlayStub(tmp_path_factory.mktemp("google_play"))
    with serve_app(stub.app) as stub.url:
        yield stub


@pytest.fixture
def model_server(running_model_server):
    running_model_server.reset()
    return running_model_server


@pytest.fixture
def app_store(running_app_store):
    running_app_store.reset()
    return running_app_store


@pytest.fixture
def google_play(running_google_play):
    running_google_play.reset()
    return running_google_play
