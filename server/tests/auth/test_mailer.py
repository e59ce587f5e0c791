import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.stack import WAIT_TIMEOUT_SECONDS, find_free_port
from remaison.auth.mailer import SmtpMailer, SmtpSettings
from remaison.errors import ServiceUnavailableError
from tests.stubs.smtp_server import run_smtp_server
from tests.support.api_user import read_error

RECIPIENT = "home@example.com"


def create_mailer(port, **options):
    return SmtpMailer(SmtpSettings(host="127.0.0.1", port=port, sender="Remaison <codes@example.com>", **options))


@pytest.fixture(autouse=True)
def extend_smtp_timeout(monkeypatch):
    monkeypatch.setattr("remaison.auth.mailer.SMTP_TIMEOUT_SECONDS", WAIT_TIMEOUT_SECONDS)


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trust_certificate(certificate_authority, tmp_path, monkeypatch):
    certificate_authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))


def test_message_carries_the_code_in_subject_and_body():
    with run_smtp_server() as server:
        create_mailer(server.port, security="none").send_sign_in_code(RECIPIENT, "012345")

    [message] = server.handler.messages
    assert (message["To"], message["Subject"]) == (RECIPIENT, "012345 is your Remaison code")
    assert "012345" in message.get_content()


@pytest.mark.usefixtures("trust_certificate")
def test_mailer_logs_in_after_starttls(tls_context):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"codes", b"secret"), handled=False)

    with run_smtp_server(tls_context=tls_context, auth_required=True, authenticator=authenticate) as server:
        create_mailer(server.port, username="codes", password="secret").send_sign_in_code(RECIPIENT, "012345")

    assert len(server.handler.messages) == 1


@pytest.mark.usefixtures("trust_certificate")
def test_mailer_sends_over_implicit_tls(tls_context):
    with run_smtp_server(ssl_context=tls_context) as server:
        create_mailer(server.port, security="tls").send_sign_in_code(RECIPIENT, "012345")

    assert len(server.handler.messages) == 1


def test_mailer_refuses_an_untrusted_certificate(tls_context):
    with run_smtp_server(tls_context=tls_context) as server, pytest.raises(ServiceUnavailableError):
        create_mailer(server.port).send_sign_in_code(RECIPIENT, "012345")


def test_mailer_does_not_fall_back_to_plain_text():
    with run_smtp_server() as server, pytest.raises(ServiceUnavailableError):
        create_mailer(server.port).send_sign_in_code(RECIPIENT, "012345")


def test_code_request_answers_503_while_the_smtp_server_is_down(app, client, services):
    app.state.services = replace(services, mailer=create_mailer(find_free_port()))

    assert read_error(client.post("/auth/code/request", json={"email": RECIPIENT})) == (503, "service_unavailable")
