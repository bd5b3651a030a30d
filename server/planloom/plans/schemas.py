from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from planloom.errors import ErrorCode
from planloom.planning.drafts import (
    MAX_STEP_COUNT,
    EstimateDays,
    ItemText,
    PhaseName,
    TaskDescription,
    TaskTitle,
)
from planloom.plans.models import PlanStatus
from planloom.schema import CalendarDate, InputSchema, Schema, limit_count
from planloom.tasks.schemas import DeliverableIds, DependencyIds

StepTexts = Annotated[
    list[ItemText],
    Field(max_length=MAX_STEP_COUNT),
    limit_count(ErrorCode.STEP_LIMIT_EXCEEDED, "steps", MAX_STEP_COUNT),
]


class PlanInput(StrEnum):
    SUMMARY = auto()
    TEAM = auto()
    TASKS = auto()


class PlanTask(Schema):
    id: UUID
    title: str
    description: str
    phase: str
    estimate_days: int
    steps: list[str]
    risks: list[str]
    depends_on: list[UUID]
    deliverable_ids: list[UUID]
    source_page: int | None
    assignee_id: UUID
    assignment_reason: str
    start_date: date
    due_date: date
    is_critical: bool


class PlanDeliverable(Schema):
    id: UUID
    name: str
    is_covered: bool = Field(description="A task of the plan or of the project works on it.")


class PlanWorkload(Schema):
    member_id: UUID
    day_count: int
    task_count: int


class PlanDetail(Schema):
    version: str = Field(description="Changes whenever tasks does. Accepting requires it.")
    tasks: list[PlanTask]
    deliverables: list[PlanDeliverable]
    workload: list[PlanWorkload]
    start_date: date
    finish_date: date | None = Field(description="Null for a plan without tasks.")
    days_to_spare: int | None = Field(description="Calendar days; negative when late.")
    working_day_count: int
    existing_task_count: int
    is_edited: bool
    changed_inputs: list[PlanInput] = Field(description="What has changed since the generation.")


class PlanState(Schema):
    status: PlanStatus | None = Field(description="Null when there is no generation.")
    plan: PlanDetail | None = Field(default=None, description="Set when status is ready.")


class PlanGeneration(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id starts nothing twice.")


class PlanUpdate(InputSchema):
    start_date: CalendarDate


class PlanAcceptance(InputSchema):
    version: str = Field(max_length=64)


class PlanTaskCreation(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id creates nothing twice.")
    title: TaskTitle
    description: TaskDescription = ""
    phase: PhaseName = ""
    estimate_days: EstimateDays = 1
    steps: StepTexts = []
    depends_on: DependencyIds = []
    deliverable_ids: DeliverableIds = []
    assignee_id: UUID | None = Field(default=None, description="Null lets the scheduler choose.")


class PlanTaskUpdate(InputSchema):
    """An absent field keeps its value."""

    title: TaskTitle | None = None
    description: TaskDescription | None = None
    phase: PhaseName | None = None
    estimate_days: EstimateDays | None = None
    steps: StepTexts | None = None
    depends_on: DependencyIds | None = None
    deliverable_ids: DeliverableIds | None = None
    assignee_id: UUID | None = Field(default=None, description="Null lets the scheduler choose.")
