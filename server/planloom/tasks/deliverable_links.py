"""The deliverables that a task works on."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from planloom.database import get_session
from planloom.deliverables.models import Deliverable, TaskDeliverable
from planloom.errors import InvalidFieldError
from planloom.tasks.models import Task


def list_deliverable_ids(task: Task) -> list[UUID]:
    statement = select(Deliverable.id).join(TaskDeliverable).order_by(Deliverable.position)
    return list(get_session().scalars(statement.where(TaskDeliverable.task_id == task.id)))


def replace_deliverable_links(task: Task, deliverable_ids: Collection[UUID]) -> bool:
    """Link task to exactly deliverable_ids, and return whether that changed anything."""
    linked_ids = set(deliverable_ids)
    if linked_ids == set(list_deliverable_ids(task)):
        return False
    session = get_session()
    statement = select(Deliverable.id).where(
        Deliverable.project_id == task.project_id, Deliverable.id.in_(linked_ids)
    )
    if missing_ids := linked_ids - set(session.scalars(statement)):
        message = f"project {task.project_id} has no deliverable {min(missing_ids)}"
        raise InvalidFieldError("deliverableIds", message)
    session.execute(delete(TaskDeliverable).where(TaskDeliverable.task_id == task.id))
    session.add_all(
        TaskDeliverable(task_id=task.id, deliverable_id=linked_id) for linked_id in linked_ids
    )
    return True
