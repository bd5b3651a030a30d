from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from planloom.realtime.schemas import ProjectChange
from planloom.schema import InputSchema, Schema


class TaskSchedule(Schema):
    """The columns of a task that a reschedule writes."""

    start_date: date | None
    due_date: date | None
    assignee_id: UUID | None
    assignment_reason: str


class RescheduledTask(Schema):
    id: UUID
    title: str
    before: TaskSchedule
    after: TaskSchedule


class UndoableReschedule(Schema):
    reschedule_id: UUID
    applied_at: datetime


class ReschedulePreview(Schema):
    version: str = Field(description="Changes whenever the tasks do. Applying requires it.")
    start_date: date = Field(description="The first day on which work is scheduled.")
    previous_finish_date: date | None = Field(description="The current forecast.")
    finish_date: date | None
    days_to_spare: int | None = Field(description="Calendar days; negative when late.")
    unfinished_task_count: int
    changes: list[RescheduledTask] = Field(description="In the order of their new dates.")
    undoable: UndoableReschedule | None


class RescheduleOptions(InputSchema):
    rebalance: bool = Field(
        default=False, description="Tasks that have not started may get another assignee."
    )


class RescheduleCreation(RescheduleOptions):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id applies nothing twice.")
    version: str = Field(max_length=64)


class RescheduleUndo(Schema):
    change: ProjectChange
    skipped_count: int = Field(description="The tasks that had changed since, and were kept.")
