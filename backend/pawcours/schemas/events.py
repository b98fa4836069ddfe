"""Messages of the /events WebSocket."""

from typing import Literal

from pawcours.schemas.auth import Token
from pawcours.schemas.base import ApiModel


class EventsAuthMessage(ApiModel):
    """The client's first message on the /events WebSocket."""

    token: Token


class ServerEvent(ApiModel):
    """A server message on the /events WebSocket."""

    type: Literal["ready", "changed", "ping"]
