from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, PrimaryKey

MAX_SPRINT_COUNT = 200


class SprintState(StrEnum):
    PLANNED = auto()
    ACTIVE = auto()
    CLOSED = auto()


class Sprint(Base):
    __tablename__ = "sprints"
    __table_args__ = (
        UniqueConstraint("project_id", "id"),
        CheckConstraint("end_date >= start_date", name="dates_are_ordered"),
        ExcludeConstraint(
            ("project_id", "="),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            name="ex_sprints_no_overlap",
        ),
        Index(
            "uq_sprints_one_active", "project_id", unique=True, postgresql_where="state = 'active'"
        ),
    )

    id: Mapped[PrimaryKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    state: Mapped[SprintState] = mapped_column(default=SprintState.PLANNED)
    # The number of unfinished tasks that left the sprint when it was closed.
    carried_over_count: Mapped[int] = mapped_column(default=0)
