"""The interface through which the server pushes."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import Protocol


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


@dataclass(frozen=True)
class PushMessage:
    platform: PushPlatform
    token: str
    title: str
    body: str
    data: dict[str, object]


class PushResult(Enum):
    ACCEPTED = auto()
    # The token will never work again.
    UNREGISTERED = auto()
    FAILED = auto()


class PushSender(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one result per message, in order. A gateway outage raises nothing."""
