from datetime import date
from uuid import UUID

from planloom.accounts.schemas import UserProfile
from planloom.projects.models import MemberRole
from planloom.schema import Schema
from planloom.tasks.models import TaskStatus


class ProjectListItem(Schema):
    id: UUID
    name: str
    role: MemberRole
    archived: bool
    revision: int
    progress: int
    task_count: int
    done_task_count: int
    overdue_task_count: int
    finish_date: date | None
    days_to_spare: int | None
    delaying_task_title: str | None
    is_planned_late: bool
    member_count: int
    # The owner, then the members who joined first.
    first_members: list[UserProfile]


class ProjectList(Schema):
    projects: list[ProjectListItem]


class WorkBlocker(Schema):
    id: UUID
    title: str
    assignee: UserProfile | None


class WorkTask(Schema):
    id: UUID
    project_id: UUID
    title: str
    status: TaskStatus
    due_date: date | None
    # The unfinished dependencies.
    blockers: list[WorkBlocker]


class WorkProject(Schema):
    id: UUID
    name: str


class MyWork(Schema):
    projects: list[WorkProject]
    tasks: list[WorkTask]
