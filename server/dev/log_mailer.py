import structlog

from dev.state import DevState

logger = structlog.get_logger()


class LogMailer:
    """Logs each code, and keeps it for `GET /dev/code`."""

    def __init__(self, state: DevState) -> None:
        self._state = state

    def send_sign_in_code(self, email: str, code: str) -> None:
        self._state.set_code(email, code)
        logger.info("sign_in_code", email=email, code=code)
