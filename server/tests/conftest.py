"""Each pytest process has its own database and Redis key prefix, on the servers of DATABASE_URL and REDIS_URL."""

from dataclasses import replace

import pytest
import structlog
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.app import create_dev_app
from dev.isolation import create_isolated_settings, delete_redis_keys
from dev.services import create_dev_services
from remaison.models import metadata
from tests.support.api_user import ApiUser
from tests.support.stand_ins import ManualQueue, ScriptedImageModel

pytest_plugins = ["tests.support.production", "tests.support.stub_servers"]

# The default renderer takes seconds to print a traceback with its local variables.
structlog.configure(processors=[structlog.processors.format_exc_info, structlog.processors.KeyValueRenderer()])

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def shared_settings(tmp_path_factory):
    with create_isolated_settings(tmp_path_factory.mktemp("storage")) as settings:
        yield settings


@pytest.fixture
def settings(shared_settings, tmp_path):
    return shared_settings.model_copy(update={"storage_url": str(tmp_path / "storage")})


@pytest.fixture
def services(settings):
    """The dev services on empty tables. Designs stay queued until `services.queue.run_all(services)`."""
    services = replace(create_dev_services(settings, image_model=ScriptedImageModel()), queue=ManualQueue())
    yield services
    with services.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    services.engine.dispose()
    delete_redis_keys(settings)


@pytest.fixture(scope="session")
def shared_app(shared_settings):
    return create_dev_app(create_dev_services(shared_settings))


@pytest.fixture
def app(shared_app, services):
    """Built once, because that takes longer than most tests. Override `services` to replace one of them."""
    shared_app.state.services = services
    return shared_app


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def user(client):
    """A signed-in user with an active subscription."""
    return ApiUser(client)


@pytest.fixture
def other_user(client):
    return ApiUser(client)
