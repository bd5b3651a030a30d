from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from planloom.accounts.schemas import UserProfile
from planloom.comments.models import MENTION_MARKER
from planloom.schema import InputSchema, Schema


class CommentContent(InputSchema):
    """body holds U+FFFC at each mention, and mentions holds their user ids in the same order."""

    body: str = Field(min_length=1, max_length=2000)
    mentions: list[UUID] = Field(default_factory=list, max_length=2000)

    @model_validator(mode="after")
    def require_one_marker_per_mention(self) -> Self:
        if self.body.count(MENTION_MARKER) != len(self.mentions):
            raise ValueError("body must hold one U+FFFC for each item of mentions")
        return self


class CommentCreation(CommentContent):
    id: UUID


class MentionedUser(Schema):
    """displayName is null once the account is deleted."""

    id: UUID
    display_name: str | None


class CommentDetail(Schema):
    """body holds U+FFFC at each mention, and mentions holds their users in the same order."""

    id: UUID
    author: UserProfile | None
    body: str
    mentions: list[MentionedUser]
    created_at: datetime
    edited_at: datetime | None


class CommentPage(Schema):
    items: list[CommentDetail]
    next_cursor: int | None
