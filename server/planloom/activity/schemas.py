from datetime import datetime
from uuid import UUID

from planloom.accounts.schemas import UserProfile
from planloom.activity.models import ActivityType
from planloom.comments.schemas import CommentDetail
from planloom.schema import Schema
from planloom.tasks.models import TaskStatus


class ActivityPayload(Schema):
    """The payload keys that the feed shows. A key that a type lacks has its default."""

    name: str = ""
    previous_name: str = ""
    title: str = ""
    output_name: str = ""
    dependency_title: str = ""
    note: str = ""
    fields: list[str] = []
    assignee_id: UUID | None = None
    comment_id: UUID | None = None
    from_status: TaskStatus | None = None
    to_status: TaskStatus | None = None
    issue_number: int = 0
    task_count: int = 0
    sprint_count: int = 0
    carried_over_count: int = 0


class ActivityItem(Schema):
    """subject is the affected member or the assignee. A deleted user or comment is null."""

    id: int
    type: ActivityType
    actor: UserProfile | None
    subject: UserProfile | None
    target_id: UUID
    payload: ActivityPayload
    comment: CommentDetail | None
    created_at: datetime


class ActivityPage(Schema):
    items: list[ActivityItem]
    next_cursor: int | None
