"""The environment of the production entries, with every external address pointing at a local stub."""

from contextlib import contextmanager

import pytest

from dev.isolation import create_isolated_settings
from dev.stack import ApiProcess, build_environment, find_free_port
from tests.stubs.smtp_server import run_smtp_server


def prefix_settings(prefix, settings):
    return {f"{prefix}{name.upper()}": str(value) for name, value in settings.items()}


@contextmanager
def run_production_api(environment, log_path):
    port = find_free_port()
    api = ApiProcess(["remaison.main"], environment | {"API_PORT": str(port)}, log_path, port)
    try:
        api.wait_until_healthy()
        yield api
    finally:
        api.kill()


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def production_environment(tmp_path_factory, smtp_server, running_model_server, running_app_store, running_google_play):
    with create_isolated_settings(tmp_path_factory.mktemp("storage")) as settings:
        yield {
            **build_environment(settings),
            **prefix_settings("APP_STORE_", running_app_store.build_settings()),
            **prefix_settings("GOOGLE_PLAY_", running_google_play.build_settings()),
            "SECRET_KEY": "a-secret-key-for-the-production-test",
            "DESIGN_TIMEOUT_SECONDS": "3600",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "codes@example.com",
            "IMAGE_MODEL_URL": running_model_server.url,
            "PASSKEY_RP_ID": "remaison.example",
            "PASSKEY_APPLE_APP_ID": "ABCDE12345.com.example.remaison",
            "PASSKEY_ANDROID_PACKAGE_NAME": "com.example.remaison",
            "PASSKEY_ANDROID_FINGERPRINTS": f'["{bytes(32).hex(":")}"]',
            "OPERATOR_NAME": "Example Ltd",
            "OPERATOR_CONTACT_EMAIL": "help@example.com",
        }
