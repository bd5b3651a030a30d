from datetime import datetime
from uuid import UUID

from planloom.accounts.schemas import Email, UserProfile
from planloom.schema import InputSchema, Schema


class Contact(UserProfile):
    """The other user of a friendship or a request.

    email is null if it is unverified, and in an outgoing request.
    """

    email: str | None
    shared_project_count: int
    requested_at: datetime


class FriendList(Schema):
    friends: list[Contact]
    incoming: list[Contact]
    outgoing: list[Contact]


class UserSearch(InputSchema):
    email: Email


class UserSearchResult(Schema):
    user: UserProfile | None


class FriendRequest(InputSchema):
    user_id: UUID
