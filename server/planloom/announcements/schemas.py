from datetime import datetime
from uuid import UUID

from pydantic import Field

from planloom.accounts.schemas import UserProfile
from planloom.schema import InputSchema, Schema


class AnnouncementCreation(InputSchema):
    id: UUID
    body: str = Field(min_length=1, max_length=2000)


class AnnouncementDetail(Schema):
    """author is null once the account is deleted."""

    id: UUID
    author: UserProfile | None
    body: str
    created_at: datetime


class AnnouncementPage(Schema):
    items: list[AnnouncementDetail]
    next_cursor: int | None
