"""The records of the JSON format. A column is exported only if it is named here.

Removing or renaming a field, or changing its meaning, requires a new FORMAT_VERSION.
"""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field, JsonValue, computed_field

from planloom.accounts.models import AccountPlan
from planloom.activity.models import ActivityType
from planloom.billing.purchases import Store, SubscriptionStatus
from planloom.deliverables.models import DeliverableStatus
from planloom.documents.models import DocumentStatus
from planloom.exports.file_names import build_entry_name
from planloom.friends.models import FriendshipStatus
from planloom.notifications.models import NotificationKind
from planloom.projects.models import MemberRole
from planloom.schema import Schema
from planloom.sprints.models import SprintState
from planloom.tasks.models import TaskStatus

FORMAT_NAME = "planloom-export"
FORMAT_VERSION = 1


class UserRecord(Schema):
    id: UUID
    email: str | None
    email_verified: bool
    display_name: str
    time_zone: str
    plan: AccountPlan
    premium_until: datetime | None
    projects_created: int
    summaries_used: int
    github_linked: bool
    created_at: datetime


class SubscriptionRecord(Schema):
    store: Store
    product_id: str
    status: SubscriptionStatus
    period_end: datetime
    created_at: datetime


class PersonRecord(Schema):
    id: UUID
    display_name: str


class FriendshipRecord(Schema):
    requester_id: UUID
    addressee_id: UUID
    status: FriendshipStatus
    created_at: datetime


class NotificationRecord(Schema):
    kind: NotificationKind
    project_id: UUID | None
    actor_id: UUID | None
    target_id: UUID
    target_name: str
    is_unread: bool
    created_at: datetime


class ProjectReference(Schema):
    id: UUID
    owner_id: UUID
    name: str


class ProjectRecord(ProjectReference):
    summary: JsonValue
    start_date: date
    deadline: date | None
    working_weekdays: list[int]
    repo_url: str | None
    archived: bool
    created_at: datetime
    updated_at: datetime


class MemberRecord(Schema):
    project_id: UUID
    user_id: UUID
    role: MemberRole
    job_title: str
    skills: str
    created_at: datetime


class DocumentRecord(Schema):
    id: UUID
    project_id: UUID | None
    uploader_id: UUID | None
    file_name: str
    size_bytes: int
    pages: int | None
    status: DocumentStatus
    summary: JsonValue
    edited_summary: JsonValue
    created_at: datetime
    storage_key: str = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def zip_path(self) -> str:
        return build_entry_name("documents", self.id, self.file_name)


class SprintRecord(Schema):
    id: UUID
    project_id: UUID
    name: str
    start_date: date
    end_date: date
    state: SprintState


class StepRecord(Schema):
    text: str
    done: bool = False


class TaskRecord(Schema):
    id: UUID
    project_id: UUID
    title: str
    description: str
    status: TaskStatus
    position: float
    phase: str
    sprint_id: UUID | None
    creator_id: UUID | None
    assignee_id: UUID | None
    assignment_reason: str
    start_date: date | None
    due_date: date | None
    estimate_days: int | None
    tech_steps: list[StepRecord]
    risks: list[str]
    depends_on: list[UUID]
    deliverable_ids: list[UUID]
    source_page: int | None
    github_issue_number: int | None
    created_at: datetime
    updated_at: datetime


class DeliverableRecord(Schema):
    id: UUID
    project_id: UUID
    name: str
    status: DeliverableStatus
    submitter_id: UUID | None
    send_back_note: str | None
    created_at: datetime


class OutputRecord(Schema):
    id: UUID
    project_id: UUID
    task_id: UUID | None
    deliverable_id: UUID | None
    author_id: UUID | None
    name: str
    url: str | None
    size_bytes: int | None
    created_at: datetime
    storage_key: str | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def zip_path(self) -> str | None:
        return build_entry_name("outputs", self.id, self.name) if self.storage_key else None


class CommentRecord(Schema):
    id: UUID
    task_id: UUID
    author_id: UUID
    body: str
    mentions: list[UUID]
    created_at: datetime
    edited_at: datetime | None


class AnnouncementRecord(Schema):
    id: UUID
    project_id: UUID
    author_id: UUID | None
    body: str
    created_at: datetime


class ActivityRecord(Schema):
    project_id: UUID
    actor_id: UUID | None
    type: ActivityType
    target_id: UUID
    payload: JsonValue
    created_at: datetime
