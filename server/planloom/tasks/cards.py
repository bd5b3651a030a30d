"""Loads task cards in one query. PostgreSQL writes the JSON, so a board costs Python no objects."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import ARRAY, ColumnElement, Select, Text, Uuid, any_, bindparam, cast, func, select

from planloom.comments.models import Comment
from planloom.database import get_session
from planloom.tasks.card_schema import TaskCard
from planloom.tasks.models import Task, TaskDependency

# The fields of TaskCard that are not columns of Task.
_COMPUTED_FIELDS: dict[str, ColumnElement[Any]] = {
    "comment_count": select(func.count()).where(Comment.task_id == Task.id).scalar_subquery(),
    "depends_on": func.array(
        select(TaskDependency.depends_on_id)
        .where(TaskDependency.task_id == Task.id)
        .scalar_subquery()
    ),
}
_CARD_LIST = TypeAdapter(list[TaskCard])


def _select_cards_json(*conditions: ColumnElement[bool]) -> Select[str]:
    expressions = dict(Task.__table__.columns.items()) | _COMPUTED_FIELDS
    columns = [expressions[name].label(to_camel(name)) for name in TaskCard.model_fields]
    cards = select(*columns).where(Task.project_id == bindparam("project_id"), *conditions).alias()
    rows = select(cards.table_valued()).order_by(cards.c.position, cards.c.id)
    return select(cast(func.array_to_json(func.array(rows.scalar_subquery())), Text))


_SELECT_ALL_CARDS = _select_cards_json()
# If PostgreSQL could see the array's length, it would plan the query again at every change.
_TASK_IDS = cast(select(bindparam("task_ids", type_=ARRAY(Uuid))).scalar_subquery(), ARRAY(Uuid))
_SELECT_CARDS_BY_ID = _select_cards_json(Task.id == any_(_TASK_IDS))


def load_cards_json(project_id: UUID, task_ids: Collection[UUID] | None = None) -> str:
    """Return the cards of task_ids, or of the whole project, as a JSON array by position."""
    statement = _SELECT_ALL_CARDS if task_ids is None else _SELECT_CARDS_BY_ID
    parameters = {"project_id": project_id, "task_ids": list(task_ids or ())}
    return get_session().execute(statement, parameters).scalar_one()


def load_cards(project_id: UUID, task_ids: Collection[UUID] | None = None) -> list[TaskCard]:
    return _CARD_LIST.validate_json(load_cards_json(project_id, task_ids))
