import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.stack import WAIT_TIMEOUT_SECONDS, find_free_port


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    controller = Controller(
        Inbox(),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
