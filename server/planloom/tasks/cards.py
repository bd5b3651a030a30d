"""Loads task cards in one query, without ORM objects."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from planloom.database import get_session
from planloom.tasks.card_schema import TaskCard
from planloom.tasks.models import Task, TaskDependency

_DEPENDENCY_IDS = func.array(
    select(TaskDependency.depends_on_id).where(TaskDependency.task_id == Task.id).scalar_subquery()
)
_SELECT_CARDS = select(
    _DEPENDENCY_IDS.label("depends_on"),
    *(getattr(Task, name) for name in TaskCard.model_fields if name != "depends_on"),
).order_by(Task.position, Task.id)


def load_cards(project_id: UUID, task_ids: Collection[UUID] | None = None) -> list[TaskCard]:
    """Return the cards of task_ids, or of the whole project, ordered by position."""
    statement = _SELECT_CARDS.where(Task.project_id == project_id)
    if task_ids is not None:
        statement = statement.where(Task.id.in_(task_ids))
    rows = get_session().execute(statement).mappings()
    return [TaskCard.model_validate(dict(row)) for row in rows]
