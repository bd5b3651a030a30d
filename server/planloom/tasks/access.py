"""Loads a task through its project's access check, and checks the rights to the task."""

from uuid import UUID

from sqlalchemy import bindparam, select

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.errors import ForbiddenError, NotFoundError
from planloom.projects.access import load_project
from planloom.projects.models import Project
from planloom.tasks.models import Task

_SELECT_PROJECT_ID = select(Task.project_id).where(Task.id == bindparam("task_id"))
_SELECT_TASK = select(Task).where(Task.id == bindparam("task_id"))


def load_task(user: User, task_id: UUID, *, for_update: bool = False) -> tuple[Project, Task]:
    """Return the task and its project if user is a member. for_update is that of load_project."""
    session = get_session()
    project_id = session.scalar(_SELECT_PROJECT_ID, {"task_id": task_id})
    if project_id is None:
        raise NotFoundError("Task", task_id)
    project = load_project(user, project_id, for_update=for_update)
    # The task can change or disappear while this request waits for the project's lock.
    task = session.scalar(_SELECT_TASK, {"task_id": task_id})
    if task is None:
        raise NotFoundError("Task", task_id)
    return project, task


def require_editor(project: Project, task: Task, user: User) -> None:
    if user.id not in (project.owner_id, task.assignee_id):
        raise ForbiddenError(f"Only the project's owner and the assignee may edit task {task.id}")


def require_owner_or_creator(project: Project, task: Task, user: User) -> None:
    if user.id not in (project.owner_id, task.creator_id):
        raise ForbiddenError(f"Only the project's owner and the creator may delete task {task.id}")
