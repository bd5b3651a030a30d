from typing import Annotated
from uuid import UUID

from pydantic import Field

from planloom.errors import ErrorCode
from planloom.projects.models import MAX_MEMBER_COUNT
from planloom.schema import InputSchema, Schema, limit_count


class MemberProfile(InputSchema):
    user_id: UUID
    job_title: str = Field(default="", max_length=60)
    skills: str = Field(default="", max_length=500)


class TeamUpdate(InputSchema):
    """The changes to a team. A member who is not named stays as they are."""

    added: Annotated[
        list[MemberProfile],
        limit_count(ErrorCode.MEMBER_LIMIT_EXCEEDED, "members", MAX_MEMBER_COUNT),
    ] = []
    updated: list[MemberProfile] = Field(default=[], max_length=MAX_MEMBER_COUNT)
    removed_user_ids: list[UUID] = Field(default=[], max_length=MAX_MEMBER_COUNT)


class OwnerUpdate(InputSchema):
    user_id: UUID


class KnownProfile(Schema):
    user_id: UUID
    job_title: str
    skills: str


class KnownProfileList(Schema):
    profiles: list[KnownProfile]
