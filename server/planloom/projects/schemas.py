from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from planloom.analysis.schemas import MAX_TITLE_LENGTH, ProjectSummary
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
