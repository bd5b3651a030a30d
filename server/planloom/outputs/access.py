"""Who may read and change outputs."""

from uuid import UUID

from planloom.accounts.models import User
from planloom.deliverables.models import Deliverable
from planloom.errors import ForbiddenError
from planloom.outputs.models import Output
from planloom.projects.access import load_project_row
from planloom.projects.models import Project
from planloom.tasks.models import Task

OutputParent = Task | Deliverable


def load_output(user: User, output_id: UUID, *, for_update: bool = False) -> tuple[Project, Output]:
    return load_project_row(user, Output, output_id, for_update=for_update)


def require_owner_or_author(project: Project, output: Output, user: User) -> None:
    if user.id not in (project.owner_id, output.author_id):
        message = f"Only the project's owner and the author may delete output {output.id}"
        raise ForbiddenError(message)
