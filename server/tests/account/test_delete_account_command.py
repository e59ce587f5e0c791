import pytest

from remaison.account.delete_account import run_command


def test_command_deletes_only_the_named_account_in_any_letter_case(services, user, other_user):
    run_command(services, [user.email.upper()])

    assert (user.get("/account").status_code, other_user.get("/account").status_code) == (401, 200)


def test_command_fails_for_an_unknown_address(services):
    with pytest.raises(SystemExit, match="no account"):
        run_command(services, ["nobody@example.com"])
