from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from planloom.notifications.models import NotificationKind, NotificationType
from planloom.schema import InputSchema, Schema

NotificationId = Annotated[int, Field(ge=1, le=2**53)]


class NotificationTarget(Schema):
    """What a tap opens. It is also the data of a push."""

    # Null for a reminder that the app schedules, which has no row yet.
    id: int | None
    kind: NotificationKind
    project_id: UUID | None
    target_id: UUID


class NotificationItem(NotificationTarget):
    id: int
    type: NotificationType
    title: str
    body: str
    project_name: str | None
    read: bool
    created_at: datetime


class NotificationQuery(InputSchema):
    cursor: str | None = Field(None, pattern=r"^(unread|read)-[0-9]{1,15}$")


class NotificationPage(Schema):
    items: list[NotificationItem]
    next_cursor: str | None


class UnreadCount(Schema):
    """Counting stops at MAX_UNREAD_COUNT."""

    count: int


class ReadAllRequest(InputSchema):
    # The newest notification that the user saw. Later ones stay unread.
    latest_id: NotificationId


class NotificationPreferences(Schema):
    disabled_types: list[NotificationType]
    # False without a gateway, when only reminders can appear on a device.
    is_push_available: bool


class PreferenceUpdate(InputSchema):
    type: NotificationType
    is_enabled: bool


class LocalReminder(Schema):
    remind_at: datetime
    title: str
    body: str
    target: NotificationTarget


class LocalReminderList(Schema):
    reminders: list[LocalReminder]
