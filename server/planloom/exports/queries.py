"""Reads records in batches, through a server-side cursor. A query runs on first iteration."""

from collections.abc import Iterator
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, func, select

from planloom.comments.listing import describe_comments, format_comment_text
from planloom.comments.models import Comment
from planloom.database import Base, get_session
from planloom.deliverables.models import TaskDeliverable
from planloom.exports.records import CommentRecord, TaskRecord
from planloom.schema import Schema
from planloom.tasks.models import Task, TaskDependency

BATCH_SIZE = 500

Record = TypeVar("Record", bound=Schema)


def iterate_records(
    record_class: type[Record],
    model: type[Base],
    *conditions: ColumnElement[bool],
    **computed_fields: ColumnElement[Any],
) -> Iterator[Record]:
    """Yield the matching rows of model in a stable order, oldest first if they have an age."""
    table = model.__table__
    expressions = dict(table.columns.items()) | computed_fields
    order = [table.c[name] for name in ("created_at", "start_date") if name in table.c]
    statement = (
        select(*(expressions[name].label(name) for name in record_class.model_fields))
        .where(*conditions)
        .order_by(*order, *table.primary_key)
    )
    names = list(record_class.model_fields)
    for row in get_session().execute(statement, execution_options={"yield_per": BATCH_SIZE}):
        yield record_class.model_validate(dict(zip(names, row, strict=True)))


def iterate_tasks(*conditions: ColumnElement[bool]) -> Iterator[TaskRecord]:
    dependency_ids = select(TaskDependency.depends_on_id).where(TaskDependency.task_id == Task.id)
    deliverable_ids = select(TaskDeliverable.deliverable_id).where(
        TaskDeliverable.task_id == Task.id
    )
    return iterate_records(
        TaskRecord,
        Task,
        *conditions,
        depends_on=func.array(dependency_ids.scalar_subquery()),
        deliverable_ids=func.array(deliverable_ids.scalar_subquery()),
    )


def iterate_comments(*conditions: ColumnElement[bool]) -> Iterator[CommentRecord]:
    """Each body has "@Name" in place of its mention markers."""
    statement = select(Comment).join(Task).where(*conditions).order_by(Comment.sequence_number)
    result = get_session().scalars(statement, execution_options={"yield_per": BATCH_SIZE})
    for comments in result.partitions():
        for comment, detail in zip(comments, describe_comments(comments), strict=True):
            record = CommentRecord.model_validate(comment)
            record.body = format_comment_text(detail)
            yield record
