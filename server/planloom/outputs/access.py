"""Who may read and change outputs."""

from uuid import UUID

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.deliverables.models import Deliverable
from planloom.errors import ForbiddenError, NotFoundError
from planloom.outputs.models import Output
from planloom.projects.access import load_project
from planloom.projects.models import Project
from planloom.tasks.access import load_task, require_editor
from planloom.tasks.models import Task

OutputParent = Task | Deliverable


def lock_editable_task(user: User, task_id: UUID) -> tuple[Project, Task]:
    project, task = load_task(user, task_id, for_update=True)
    require_editor(project, task, user)
    return project, task


def load_output(user: User, output_id: UUID, *, for_update: bool = False) -> tuple[Project, Output]:
    session = get_session()
    output = session.get(Output, output_id)
    if output is None:
        raise NotFoundError("Output", output_id)
    project = load_project(user, output.project_id, for_update=for_update)
    if for_update and session.get(Output, output_id, populate_existing=True) is None:
        raise NotFoundError("Output", output_id)
    return project, output


def require_owner_or_author(project: Project, output: Output, user: User) -> None:
    if user.id not in (project.owner_id, output.author_id):
        message = f"Only the project's owner and the author may delete output {output.id}"
        raise ForbiddenError(message)
