"""Keyset pagination, newest first. A page's cost depends on neither its depth nor the total."""

from collections.abc import Sequence
from typing import TypeVar

from pydantic import Field
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from planloom.database import get_session
from planloom.schema import InputSchema

PAGE_SIZE = 30

RowT = TypeVar("RowT")


class PageQuery(InputSchema):
    # The nextCursor of the previous page. Omitted for the first page.
    cursor: int | None = Field(None, ge=1, le=2**53)


def load_page(
    statement: Select[RowT], sort_column: InstrumentedAttribute[int], cursor: int | None
) -> tuple[Sequence[RowT], int | None]:
    """Return the rows whose sort_column is below cursor, and the cursor of the next page."""
    if cursor is not None:
        statement = statement.where(sort_column < cursor)
    rows = get_session().scalars(statement.order_by(sort_column.desc()).limit(PAGE_SIZE + 1)).all()
    if len(rows) <= PAGE_SIZE:
        return rows, None
    return rows[:PAGE_SIZE], getattr(rows[PAGE_SIZE - 1], sort_column.key)
