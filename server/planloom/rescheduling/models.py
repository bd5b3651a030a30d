from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base


class AppliedReschedule(Base):
    """A project's latest reschedule, which is the one that can be undone."""

    __tablename__ = "applied_reschedules"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    reschedule_id: Mapped[UUID]
    # The JSON form of list[RescheduledTask].
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    applied_at: Mapped[datetime]
    # Null until it is undone; then the number of tasks that the undo left as they were.
    skipped_count: Mapped[int | None]
