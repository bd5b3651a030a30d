from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from planloom.errors import ErrorCode
from planloom.schema import CalendarDate, InputSchema, Schema, limit_count
from planloom.sprints.models import MAX_SPRINT_COUNT, SprintState
from planloom.tasks.models import MAX_TASK_COUNT

SprintName = Annotated[str, Field(min_length=1, max_length=60)]
TaskIds = Annotated[list[UUID], Field(max_length=MAX_TASK_COUNT)]


class ProjectSprint(Schema):
    id: UUID
    name: str
    start_date: date
    end_date: date
    state: SprintState
    carried_over_count: int


class SprintCreation(InputSchema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id updates that sprint.")
    name: SprintName
    start_date: CalendarDate
    end_date: CalendarDate
    task_ids: TaskIds = []


class SprintUpdate(InputSchema):
    """An absent field keeps its value. An id that is not a task of the project is ignored."""

    name: SprintName | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    added_task_ids: TaskIds = []
    removed_task_ids: TaskIds = []


class SprintClosure(InputSchema):
    next_sprint_id: UUID | None = Field(
        description="The planned sprint that takes the unfinished tasks. Null: no sprint."
    )


class SprintPlanOptions(InputSchema):
    week_count: int = Field(default=2, ge=1, le=2)


class SprintProposal(InputSchema):
    id: UUID
    is_new: bool
    name: SprintName
    start_date: CalendarDate
    end_date: CalendarDate
    task_ids: TaskIds = Field(description="The tasks to add to the sprint.")


class SprintPlan(Schema):
    sprints: list[SprintProposal]
    undated_task_count: int = Field(description="Unfinished tasks left without a sprint.")


class SprintPlanAcceptance(InputSchema):
    sprints: Annotated[
        list[SprintProposal],
        limit_count(ErrorCode.SPRINT_LIMIT_EXCEEDED, "sprints", MAX_SPRINT_COUNT),
    ]
