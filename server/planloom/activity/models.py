from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, ForeignKey, Identity, Index, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt


class ActivityType(StrEnum):
    """The first word is the kind of target_id. The comments list each payload's keys."""

    PROJECT_CREATED = auto()  # name
    PROJECT_RENAMED = auto()  # name, previousName
    PROJECT_SCHEDULE_CHANGED = auto()  # name, fields
    PROJECT_ARCHIVED = auto()  # name
    PROJECT_RESTORED = auto()  # name

    # target_id is the member's user id, and the payload is empty.
    MEMBER_ADDED = auto()
    MEMBER_JOINED = auto()
    MEMBER_LEFT = auto()
    MEMBER_REMOVED = auto()
    MEMBER_MADE_OWNER = auto()
    MEMBER_PROFILE_UPDATED = auto()
    PROJECT_SUMMARY_UPDATED = auto()  # name

    # name, taskCount, taskCountsByAssigneeId: the number of tasks that each user was newly given
    PROJECT_PLAN_ACCEPTED = auto()
    PROJECT_RESCHEDULED = auto()
    PROJECT_RESCHEDULE_UNDONE = auto()

    PROJECT_SPRINTS_PLANNED = auto()  # name, sprintCount, taskCount
    SPRINT_CREATED = auto()  # name
    SPRINT_UPDATED = auto()  # name
    SPRINT_STARTED = auto()  # name
    SPRINT_CLOSED = auto()  # name, carriedOverCount
    SPRINT_DELETED = auto()  # name

    TASK_CREATED = auto()  # title, assigneeId
    TASK_UPDATED = auto()  # title, fields
    TASK_ASSIGNED = auto()  # title, assigneeId
    TASK_MOVED = auto()  # title, fromStatus, toStatus
    TASK_DELETED = auto()  # title
    TASK_COMMENTED = auto()  # title, commentId
    TASK_OUTPUT_ADDED = auto()  # title, assigneeId, outputName
    TASK_OUTPUT_REMOVED = auto()  # title, assigneeId, outputName

    # The payload is empty.
    ANNOUNCEMENT_POSTED = auto()
    ANNOUNCEMENT_DELETED = auto()

    PROJECT_REPOSITORY_CREATED = auto()  # name
    PROJECT_REPOSITORY_LINKED = auto()  # name
    PROJECT_REPOSITORY_REMOVED = auto()  # name
    PROJECT_ISSUES_QUEUED = auto()  # taskCount
    TASK_ISSUE_LINKED = auto()  # title, issueNumber
    TASK_ISSUE_UNLINKED = auto()  # title, issueNumber
    # GitHub is the actor of these, so actor_id is null.
    TASK_GITHUB_MOVED = auto()  # title, fromStatus, toStatus
    TASK_GITHUB_MOVE_BLOCKED = auto()  # title, toStatus, dependencyTitle
    TASK_GITHUB_ISSUE_DISMISSED = auto()  # title, issueNumber
    TASK_GITHUB_OUTPUT_ADDED = auto()  # title, assigneeId, outputName

    DELIVERABLE_CREATED = auto()  # name
    DELIVERABLE_RENAMED = auto()  # name, previousName
    DELIVERABLE_DELETED = auto()  # name
    DELIVERABLE_SUBMITTED = auto()  # name, submitterId
    DELIVERABLE_ACCEPTED = auto()  # name, submitterId
    DELIVERABLE_SENT_BACK = auto()  # name, submitterId, note
    DELIVERABLE_OUTPUT_ADDED = auto()  # name, outputName
    DELIVERABLE_OUTPUT_REMOVED = auto()  # name, outputName


class ActivityEvent(Base):
    __tablename__ = "activity_events"
    # With an index on id alone, PostgreSQL may page a large feed by scanning every project's rows.
    __table_args__ = (
        PrimaryKeyConstraint("project_id", "id"),
        Index(None, "target_id", postgresql_where="type = 'member_removed'"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), autoincrement=True)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[ActivityType]
    target_id: Mapped[UUID]
    payload: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]
