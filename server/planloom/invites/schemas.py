from datetime import datetime
from uuid import UUID

from pydantic import Field

from planloom.accounts.schemas import UserProfile
from planloom.schema import InputSchema, Schema


class InviteLink(Schema):
    code: str
    url: str
    expires_at: datetime


class CurrentInvite(Schema):
    link: InviteLink | None


class InviteCode(InputSchema):
    code: str = Field(max_length=1000, description="A code, or any text with an invite link.")


class InvitePreview(Schema):
    project_id: UUID
    project_name: str
    owner: UserProfile
    member_count: int
    is_member: bool
