from datetime import date
from uuid import UUID

from planloom.schema import Schema
from planloom.tasks.models import TaskStatus


class TaskCard(Schema):
    """The fields of a task that the board, the Gantt chart and the calendar show."""

    id: UUID
    title: str
    status: TaskStatus
    was_reopened: bool
    position: float
    assignee_id: UUID | None
    sprint_id: UUID | None
    phase: str
    start_date: date | None
    due_date: date | None
    depends_on: list[UUID]
    step_count: int
    done_step_count: int
    github_issue_number: int | None
    comment_count: int


class Board(Schema):
    revision: int
    tasks: list[TaskCard]
