from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from planloom.analysis.schemas import (
    MAX_ITEM_COUNT,
    MAX_PHASE_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    ProjectSummary,
)
from planloom.documents.schemas import SummarySource
from planloom.projects.models import MemberRole
from planloom.schema import CalendarDate, InputSchema, Schema
from planloom.sprints.schemas import ProjectSprint


class ProjectMember(Schema):
    user_id: UUID
    display_name: str
    role: MemberRole
    job_title: str
    skills: str


class ProjectDetail(Schema):
    id: UUID
    owner_id: UUID
    name: str
    summary: ProjectSummary
    start_date: date
    deadline: date | None
    working_weekdays: list[int]
    repo_url: str | None
    github_unlinked: bool
    archived: bool
    revision: int
    members: list[ProjectMember]
    sprints: list[ProjectSprint] = Field(description="In order of date.")
    created_at: datetime


WorkingWeekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]


class ProjectUpdate(InputSchema):
    """An omitted field keeps its value. Null clears deadline and is ignored for the others."""

    name: str | None = Field(default=None, min_length=1, max_length=MAX_TITLE_LENGTH)
    start_date: CalendarDate | None = None
    deadline: CalendarDate | None = None
    working_weekdays: WorkingWeekdays | None = None


class ArchivedUpdate(InputSchema):
    archived: bool


class ProjectCreation(InputSchema):
    id: UUID
    summary: ProjectSummary
    document_id: UUID | None = None


class SavedSummary(Schema):
    summary: ProjectSummary
    deliverable_ids: list[UUID] = Field(description="The id of each item of summary.deliverables.")
    protected_deliverable_ids: list[UUID] = Field(
        description="The deliverables that have an output or a status, and cannot be removed."
    )
    source: SummarySource | None


class PhaseRename(InputSchema):
    old_name: str = Field(min_length=1, max_length=MAX_PHASE_NAME_LENGTH)
    new_name: str = Field(min_length=1, max_length=MAX_PHASE_NAME_LENGTH)


class SummaryUpdate(InputSchema):
    summary: ProjectSummary
    deliverable_ids: list[UUID] = Field(
        description="The id of each item of summary.deliverables. A new id adds a deliverable."
    )
    removed_deliverable_ids: list[UUID] = Field(default=[], max_length=MAX_ITEM_COUNT)
    renamed_phases: list[PhaseRename] = Field(
        default=[], max_length=MAX_ITEM_COUNT, description="Applied to the project's tasks."
    )

    @model_validator(mode="after")
    def check_deliverable_ids(self) -> Self:
        ids = self.deliverable_ids + self.removed_deliverable_ids
        if len(set(ids)) != len(ids):
            raise ValueError("deliverableIds and removedDeliverableIds must not repeat an id")
        if len(self.deliverable_ids) != len(self.summary.deliverables):
            raise ValueError("deliverableIds must have one id per item of summary.deliverables")
        return self
