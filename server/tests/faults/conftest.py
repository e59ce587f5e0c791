from contextlib import ExitStack

import pytest

from tests.support.cluster import Cluster


@pytest.fixture(scope="session")
def cluster(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Cluster(exit_stack, tmp_path_factory.mktemp("cluster"))


@pytest.fixture
def user(cluster):
    """After each test, whatever fault it caused, the system must recover for this user."""
    user = cluster.sign_in()
    yield user
    cluster.assert_recovered(user)
