from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    false,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt, PrimaryKey, UpdatedAt

MAX_TASK_COUNT = 10_000


class TaskStatus(StrEnum):
    TODO = auto()
    IN_PROGRESS = auto()
    REVIEW = auto()
    DONE = auto()


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        UniqueConstraint("project_id", "id"),
        Index(
            None,
            "project_id",
            "github_issue_number",
            unique=True,
            postgresql_where="github_issue_number IS NOT NULL",
        ),
        ForeignKeyConstraint(["project_id", "sprint_id"], ["sprints.project_id", "sprints.id"]),
        Index(None, "project_id", "status", "position"),
        CheckConstraint("due_date >= start_date", name="dates_are_ordered"),
    )

    id: Mapped[PrimaryKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    creator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    assignee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    sprint_id: Mapped[UUID | None] = mapped_column(index=True)
    assignment_reason: Mapped[str] = mapped_column(default="")
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    phase: Mapped[str] = mapped_column(default="")
    # The JSON form of list[TechStep]. tasks/steps.py adds an id to each.
    tech_steps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    step_count: Mapped[int] = mapped_column(
        Computed("jsonb_array_length(tech_steps)", persisted=True)
    )
    done_step_count: Mapped[int] = mapped_column(
        Computed(
            "jsonb_array_length(jsonb_path_query_array(tech_steps, '$[*].done?(@ == true)'))",
            persisted=True,
        )
    )
    risks: Mapped[list[str]] = mapped_column(JSONB, default=list)
    skill_hints: Mapped[list[str]] = mapped_column(JSONB, default=list)
    source_page: Mapped[int | None]
    estimate_days: Mapped[int | None]
    start_date: Mapped[date | None]
    due_date: Mapped[date | None] = mapped_column(index=True)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.TODO)
    # When the user made the latest move, which can be long before the server received it.
    status_updated_at: Mapped[datetime | None]
    # True from a move out of done until the task is done again.
    was_reopened: Mapped[bool] = mapped_column(server_default=false())
    position: Mapped[float]
    github_issue_number: Mapped[int | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]


class TaskDependency(Base):
    """The task task_id waits on the task depends_on_id. Both belong to project_id."""

    __tablename__ = "task_dependencies"
    __table_args__ = (
        ForeignKeyConstraint(
            ["project_id", "task_id"], ["tasks.project_id", "tasks.id"], ondelete="CASCADE"
        ),
        ForeignKeyConstraint(
            ["project_id", "depends_on_id"], ["tasks.project_id", "tasks.id"], ondelete="CASCADE"
        ),
        CheckConstraint("task_id <> depends_on_id", name="is_not_self"),
    )

    task_id: Mapped[UUID] = mapped_column(primary_key=True)
    depends_on_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    project_id: Mapped[UUID] = mapped_column(index=True)
