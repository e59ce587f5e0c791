import pytest

from remaison.errors import RateLimitedError
from remaison.flags.service import Flag
from remaison.rate_limits.service import RateLimit, enforce_rate_limit, purge_rate_counters
from tests.support.concurrency import run_concurrently
from tests.support.database import advance_time, count_rows


@pytest.fixture(autouse=True)
def lower_limit(services):
    services.flags.set_value(Flag.DESIGN_LIMIT, 2)


def is_allowed(services, subject="user", rate_limit=RateLimit.DESIGN):
    try:
        enforce_rate_limit(services, rate_limit, subject)
    except RateLimitedError:
        return False
    return True


def test_concurrent_requests_never_exceed_the_limit(services):
    assert sum(run_concurrently(*[lambda: is_allowed(services)] * 8)) == 2


def test_window_starts_at_the_first_request_and_refusals_do_not_extend_it(services):
    is_allowed(services)
    advance_time(services, minutes=9)
    assert [is_allowed(services) for _ in range(2)] == [True, False]

    advance_time(services, minutes=1)

    assert [is_allowed(services) for _ in range(3)] == [True, True, False]


def test_each_subject_and_limit_has_its_own_counter(services):
    for _ in range(2):
        is_allowed(services)

    assert is_allowed(services, subject="other user")
    assert is_allowed(services, rate_limit=RateLimit.UPLOAD)


def test_purge_removes_only_counters_whose_window_is_over(services):
    is_allowed(services)
    advance_time(services, hours=2)
    is_allowed(services, subject="other user")

    purge_rate_counters(services)

    assert count_rows(services)["rate_counters"] == 1
