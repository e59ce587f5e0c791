from dataclasses import replace

import pytest

from remaison.legal.routes import PAGES
from remaison.legal.settings import OperatorSettings


@pytest.fixture
def services(services):
    return replace(services, operator=OperatorSettings(name="Oak & <Pine> Ltd", contact_email="help@example.com"))


@pytest.mark.parametrize("page", PAGES)
def test_public_page_names_the_operator_as_text(client, page):
    response = client.get(f"/legal/{page}")

    assert response.headers["Content-Type"].startswith("text/html")
    assert "Oak &amp; &lt;Pine&gt; Ltd" in response.text
    assert '<a href="mailto:help@example.com">' in response.text.partition("<main>")[2].partition("</main>")[0]


@pytest.mark.parametrize("page", ["terms", "account-deletion"])
def test_page_warns_that_deleting_the_account_keeps_billing(client, page):
    assert "account does not cancel PRO" in client.get(f"/legal/{page}").text


def test_other_templates_are_not_served(client):
    assert client.get("/legal/layout").status_code == 404
