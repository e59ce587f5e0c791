import pytest

from remaison.flags.__main__ import run_command
from remaison.flags.service import DEFAULT_FLAG_VALUES, Flag


@pytest.fixture
def run_flags_command(settings, monkeypatch):
    def run_with_arguments(*arguments):
        monkeypatch.setenv("DATABASE_URL", settings.database_url)
        monkeypatch.setattr("sys.argv", ["flags", *arguments])
        run_command()

    return run_with_arguments


def test_every_flag_has_a_default():
    assert set(DEFAULT_FLAG_VALUES) == set(Flag)


def test_command_changes_a_flag_of_running_services(services, run_flags_command, capsys):
    run_flags_command("set", "design_limit", "7")

    assert services.flags.get_values()[Flag.DESIGN_LIMIT] == 7
    assert "design_limit=7\n" in capsys.readouterr().out


def test_command_restores_the_default(services, run_flags_command):
    services.flags.set_value(Flag.DESIGN_LIMIT, 7)

    run_flags_command("reset", "design_limit")

    assert services.flags.get_values()[Flag.DESIGN_LIMIT] == 30


@pytest.mark.parametrize("arguments", [("unknown", "1"), ("design_limit", "0"), ("design_limit", "99999999999")])
def test_command_refuses_an_unknown_flag_or_a_value_out_of_range(run_flags_command, arguments):
    with pytest.raises(SystemExit, match="2"):
        run_flags_command("set", *arguments)
