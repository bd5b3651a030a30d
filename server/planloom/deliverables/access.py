from uuid import UUID

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.deliverables.models import Deliverable
from planloom.errors import NotFoundError
from planloom.projects.access import load_project
from planloom.projects.models import Project


def lock_deliverable(
    user: User, deliverable_id: UUID, *, owner_only: bool = False
) -> tuple[Project, Deliverable]:
    """Take the project's lock, and return the deliverable as it is once the lock is held."""
    session = get_session()
    deliverable = session.get(Deliverable, deliverable_id)
    if deliverable is None:
        raise NotFoundError("Deliverable", deliverable_id)
    project = load_project(user, deliverable.project_id, owner_only=owner_only, for_update=True)
    if session.get(Deliverable, deliverable_id, populate_existing=True) is None:
        raise NotFoundError("Deliverable", deliverable_id)
    return project, deliverable
