import pytest

from dev.prepare import prepare_servers
from dev.stack import find_free_port


@pytest.mark.parametrize(("variable", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")])
def test_unreachable_server_is_reported_in_one_line_that_names_its_variable(monkeypatch, variable, scheme):
    monkeypatch.setenv(variable, f"{scheme}://127.0.0.1:{find_free_port()}/0")

    with pytest.raises(SystemExit) as system_exit:
        prepare_servers()

    [line] = system_exit.value.code.splitlines()
    assert variable in line
