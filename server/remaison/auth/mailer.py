import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from remaison.errors import ServiceUnavailableError

CODE_LIFETIME_MINUTES = 10
# Under the app's 15 s request timeout.
SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None: ...


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: str


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_sign_in_code(self, email: str, code: str) -> None:
        try:
            with self._connect() as connection:
                if self._settings.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self._settings.username:
                    connection.login(self._settings.username, self._settings.password.get_secret_value())
                connection.send_message(self._build_message(email, code))
        except OSError as error:
            raise ServiceUnavailableError("the SMTP server did not accept the message") from error

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, email: str, code: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = email
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self._settings.sender)[1].rpartition("@")[2])
        message["Subject"] = f"{code} is your Remaison code"
        message.set_content(
            f"Your Remaison sign-in code is {code}.\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        )
        return message
