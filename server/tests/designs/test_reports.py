import json

import pytest

from remaison.designs.list_reports import print_reports
from tests.support.api_user import read_error


@pytest.fixture
def list_reports(settings, monkeypatch, capsys):
    def run_command():
        monkeypatch.setenv("DATABASE_URL", settings.database_url)
        monkeypatch.setattr("sys.argv", ["list_reports"])
        capsys.readouterr()
        print_reports()
        return [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    return run_command


@pytest.fixture
def design(user, services):
    return user.generate_design(services)


def post_report(user, design, **body):
    return user.post(f"/designs/{design['id']}/report", json=body)


def test_command_lists_the_reason_comment_and_result(user, design, list_reports):
    assert post_report(user, design, reason="unsafe", comment="No railing\non the stairs").status_code == 204

    [report] = list_reports()

    assert (report["reason"], report["comment"]) == ("unsafe", "No railing\non the stairs")
    assert report["result_key"] == design["resultKey"]


def test_second_report_replaces_the_first(user, design, list_reports):
    post_report(user, design, reason="unsafe")
    post_report(user, design, reason="offensive")

    assert [report["reason"] for report in list_reports()] == ["offensive"]


def test_report_outlives_its_design(user, design, list_reports):
    post_report(user, design, reason="offensive")
    user.delete_design(design)

    assert [(report["tool"], report["result_key"]) for report in list_reports()] == [("interior", None)]


@pytest.mark.parametrize("comment", ["a\x00b", "a" * 1001], ids=["nul", "too long"])
def test_comment_that_cannot_be_stored_is_refused(user, design, comment):
    assert read_error(post_report(user, design, reason="other", comment=comment)) == (422, "invalid_request")
