"""Loads a task through its project's access check, and checks the rights to the task."""

from uuid import UUID

from planloom.accounts.models import User
from planloom.errors import ForbiddenError
from planloom.projects.access import load_project_row
from planloom.projects.models import Project
from planloom.tasks.models import Task


def load_task(user: User, task_id: UUID, *, for_update: bool = False) -> tuple[Project, Task]:
    return load_project_row(user, Task, task_id, for_update=for_update)


def lock_editable_task(user: User, task_id: UUID) -> tuple[Project, Task]:
    project, task = load_task(user, task_id, for_update=True)
    require_editor(project, task, user)
    return project, task


def require_editor(project: Project, task: Task, user: User) -> None:
    if user.id not in (project.owner_id, task.assignee_id):
        raise ForbiddenError(f"Only the project's owner and the assignee may edit task {task.id}")


def require_owner_or_creator(project: Project, task: Task, user: User) -> None:
    if user.id not in (project.owner_id, task.creator_id):
        raise ForbiddenError(f"Only the project's owner and the creator may delete task {task.id}")
