from datetime import date, datetime
from uuid import UUID

from planloom.analysis.schemas import ProjectSummary
from planloom.projects.models import MemberRole
from planloom.schema import Schema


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
    archived: bool
    revision: int
    members: list[ProjectMember]
    created_at: datetime
