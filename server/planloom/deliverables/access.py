from uuid import UUID

from planloom.accounts.models import User
from planloom.deliverables.models import Deliverable
from planloom.projects.access import load_project_row
from planloom.projects.models import Project


def lock_deliverable(
    user: User, deliverable_id: UUID, *, owner_only: bool = False
) -> tuple[Project, Deliverable]:
    return load_project_row(
        user, Deliverable, deliverable_id, owner_only=owner_only, for_update=True
    )
