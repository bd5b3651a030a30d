"""The inputs and outputs of plan generation and preview editing."""

from datetime import date
from typing import Annotated

from pydantic import Field

from planloom.planning.drafts import TaskDraft
from planloom.planning.work_calendar import DEFAULT_WORKING_WEEKDAYS
from planloom.schema import CalendarDate, InputSchema, Schema

MAX_REASON_LENGTH = 200

WorkingWeekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]], Field(min_length=1, max_length=7)
]


class TeamMember(InputSchema):
    id: str = Field(min_length=1)
    display_name: str = Field(min_length=1)
    skills: str = ""
    job_title: str = ""
    is_owner: bool = False


class Booking(InputSchema):
    """Dates, both included, on which a member already works on a task outside the plan."""

    member_id: str
    start_date: CalendarDate
    due_date: CalendarDate


class PlanContext(InputSchema):
    """Everything other than its tasks that determines a plan."""

    team: list[TeamMember]
    start_date: CalendarDate
    deadline: CalendarDate | None = None
    working_weekdays: WorkingWeekdays = list(DEFAULT_WORKING_WEEKDAYS)
    deliverables: list[str] = []
    covered_deliverables: list[str] = Field(
        default=[], description="The deliverables that the project's existing tasks work on."
    )
    bookings: list[Booking] = []


class EditedTask(TaskDraft):
    """A task of a preview, as the owner left it."""

    assignee_id: str | None = Field(default=None, description="Null lets the scheduler choose.")
    assignment_reason: str = Field(
        default="",
        max_length=MAX_REASON_LENGTH,
        description="Empty when the owner has just chosen the assignee.",
    )
    start_date: CalendarDate | None = Field(
        default=None, description="The start before the edit, which keeps the order stable."
    )


class PlannedTask(TaskDraft):
    assignee_id: str | None
    assignment_reason: str = Field(max_length=MAX_REASON_LENGTH)
    start_date: CalendarDate
    due_date: CalendarDate
    is_critical: bool


class MemberWorkload(Schema):
    member_id: str
    day_count: int
    task_count: int


class Plan(Schema):
    deliverables: list[str]
    uncovered_deliverables: list[str]
    tasks: list[PlannedTask]
    start_date: date
    finish_date: date | None = Field(description="Null for a plan without tasks.")
    deadline: date | None
    days_to_spare: int | None = Field(
        description="Calendar days from finishDate to the deadline; negative when late."
    )
    working_day_count: int
    workload: list[MemberWorkload]
