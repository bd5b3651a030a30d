"""The current time."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()
