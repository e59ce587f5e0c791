from typing import Literal
from uuid import UUID

from remaison.designs.schemas import DesignResponse
from remaison.schemas import Schema


class AuthenticationMessage(Schema):
    """The client's first message on `WS /ws/designs`."""

    access_token: str


class ReadyMessage(Schema):
    """The server's first message. Every later status change is sent."""

    type: Literal["ready"]


class DesignMessage(Schema):
    """Sent on each status change of one of the user's designs."""

    type: Literal["design"]
    design: DesignResponse


class UserEvent(Schema):
    """A message between processes, published through Redis: a status change, or else a sign-out."""

    user_id: UUID
    design: DesignResponse | None = None
    # None signs out every session of the user.
    ended_session_id: UUID | None = None
