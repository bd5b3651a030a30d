"""Loads a task through its project's access check, and checks the rights to the task."""

from uuid import UUID

from sqlalchemy import bindparam, select

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.errors import ForbiddenError, NotFoundError
from planloom.projects.access import load_project
from planloom.projects.models import Project
from planloom.tasks.models import Task

_SELECT_TASK = select(Task, Project.revision).join(Project).where(Task.id == bindparam("task_id"))


def load_task(user: User, task_id: UUID, *, for_update: bool = False) -> tuple[Project, Task]:
    """Return the task and its project if user is a member. for_update is that of load_project."""
    session = get_session()
    row = session.execute(_SELECT_TASK, {"task_id": task_id}).first()
    if row is None:
        raise NotFoundError("Task", task_id)
    task, revision = row
    project = load_project(user, task.project_id, for_update=for_update)
    # A change that committed while this request waited for the lock has raised the revision.
    if project.revision != revision and session.get(Task, task_id, populate_existing=True) is None:
        raise NotFoundError("Task", task_id)
    return project, task


def require_editor(project: Project, task: Task, user: User) -> None:
    if user.id not in (project.owner_id, task.assignee_id):
        raise ForbiddenError(f"Only the project's owner and the assignee may edit task {task.id}")


def require_owner_or_creator(project: Project, task: Task, user: User) -> None:
    if user.id not in (project.owner_id, task.creator_id):
        raise ForbiddenError(f"Only the project's owner and the creator may delete task {task.id}")
