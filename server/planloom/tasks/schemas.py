from datetime import UTC, datetime
from typing import Annotated, Any, Self
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field, model_validator
from pydantic.alias_generators import to_camel

from planloom.analysis.schemas import MAX_ITEM_COUNT
from planloom.errors import ErrorCode
from planloom.planning.drafts import (
    MAX_DEPENDENCY_COUNT,
    EstimateDays,
    ItemText,
    PhaseName,
    TaskDescription,
    TaskTitle,
)
from planloom.schema import CalendarDate, InputSchema, Schema, limit_count
from planloom.tasks.card_schema import TaskCard
from planloom.tasks.models import TaskStatus
from planloom.tasks.positions import MAX_POSITION

DependencyIds = Annotated[
    list[UUID],
    Field(max_length=MAX_DEPENDENCY_COUNT),
    limit_count(ErrorCode.DEPENDENCY_LIMIT_EXCEEDED, "dependencies", MAX_DEPENDENCY_COUNT),
]
DeliverableIds = Annotated[list[UUID], Field(max_length=MAX_ITEM_COUNT)]
Risks = Annotated[list[ItemText], Field(max_length=MAX_ITEM_COUNT)]
Position = Annotated[float, Field(ge=-MAX_POSITION, le=MAX_POSITION)]
MoveTime = Annotated[AwareDatetime, Field(ge=datetime.fromtimestamp(0, UTC))]

_CLEARABLE_FIELDS = {"assignee_id", "sprint_id", "estimate_days", "start_date", "due_date"}
_MOVE_FIELDS = {"status", "position", "updated_at"}


class TaskStep(Schema):
    id: UUID
    text: str
    done: bool


class TaskDetail(TaskCard):
    project_id: UUID
    creator_id: UUID | None
    description: str
    assignment_reason: str
    estimate_days: int | None
    source_page: int | None
    tech_steps: list[TaskStep]
    risks: list[str]
    deliverable_ids: list[UUID]
    updated_at: datetime


class TaskCreation(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id creates nothing twice.")
    title: TaskTitle
    description: TaskDescription = ""
    assignee_id: UUID | None = None
    sprint_id: UUID | None = None
    phase: PhaseName = ""
    estimate_days: EstimateDays | None = None
    start_date: CalendarDate | None = None
    due_date: CalendarDate | None = None
    risks: Risks = []
    depends_on: DependencyIds = []
    deliverable_ids: DeliverableIds = []
    edited_fields: list[str] = Field(
        default=[],
        description="The fields that differ from an earlier request with this id. If that request "
        "created the task, they are saved, and the task's other fields are kept.",
    )

    def get_values(self) -> dict[str, Any]:
        return {name: value for name, value in self if name not in ("id", "edited_fields")}

    def get_edited_values(self) -> dict[str, Any]:
        values = self.get_values().items()
        return {name: value for name, value in values if to_camel(name) in self.edited_fields}


class TaskLists(InputSchema):
    risks: Risks | None = None
    depends_on: DependencyIds | None = None
    deliverable_ids: DeliverableIds | None = None


class TaskUpdate(InputSchema):
    """An absent field keeps its value. Null clears the assignee, sprint, estimate or a date."""

    title: TaskTitle | None = None
    description: TaskDescription | None = None
    assignee_id: UUID | None = None
    sprint_id: UUID | None = None
    phase: PhaseName | None = None
    estimate_days: EstimateDays | None = None
    start_date: CalendarDate | None = None
    due_date: CalendarDate | None = None
    risks: Risks | None = None
    depends_on: DependencyIds | None = None
    deliverable_ids: DeliverableIds | None = None
    base: TaskLists | None = Field(
        default=None,
        description="The lists as the user saw them before editing. For each one given here, only "
        "the additions and removals are saved, so that a concurrent edit survives.",
    )

    status: TaskStatus | None = Field(default=None, description="Moves the task to this column.")
    position: Position | None = Field(
        default=None, description="A number between the new neighbours'. Absent: after the last."
    )
    updated_at: MoveTime | None = Field(
        default=None, description="When the user made the move. Absent: now."
    )

    @model_validator(mode="after")
    def require_status_with_position(self) -> Self:
        if self.position is not None and self.status is None:
            raise ValueError("position requires status")
        return self

    def get_edited_values(self) -> dict[str, Any]:
        """Return the values to store by field name, without those that describe a move."""
        return {
            name: value
            for name, value in self
            if name in self.model_fields_set - _MOVE_FIELDS - {"base"}
            and (value is not None or name in _CLEARABLE_FIELDS)
        }


class StepCreation(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id creates nothing twice.")
    text: ItemText


class StepUpdate(InputSchema):
    text: ItemText | None = None
    done: bool | None = None
