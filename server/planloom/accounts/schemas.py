from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field

from planloom.accounts.models import AccountPlan
from planloom.accounts.quota import FREE_PROJECT_LIMIT, FREE_SUMMARY_LIMIT
from planloom.names import normalize_name
from planloom.schema import InputSchema, Schema

MAX_DISPLAY_NAME_LENGTH = 60

_get_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in _get_time_zones():
        raise ValueError("expected an IANA time zone name")
    return name


def validate_display_name(name: str) -> str:
    if normalized_name := normalize_name(name):
        return normalized_name
    raise ValueError("expected a character other than whitespace")


Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
DisplayName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(validate_display_name),
]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]


class UserProfile(Schema):
    """What other users see of a user."""

    id: UUID
    display_name: str


class Account(UserProfile):
    email: str | None
    email_verified: bool
    has_password: bool
    github_linked: bool
    time_zone: str
    plan: AccountPlan
    projects_created: int
    summaries_used: int
    free_project_limit: int = FREE_PROJECT_LIMIT
    free_summary_limit: int = FREE_SUMMARY_LIMIT
    created_at: datetime


class AccountUpdate(InputSchema):
    display_name: DisplayName | None = None
    time_zone: TimeZone | None = None
