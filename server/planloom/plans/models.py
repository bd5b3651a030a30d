from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, UpdatedAt


class PlanStatus(StrEnum):
    GENERATING = auto()
    READY = auto()
    FAILED = auto()
    ACCEPTED = auto()


class PlanPreview(Base):
    """A project's latest generation. Its dates are computed on each read, not read from tasks."""

    __tablename__ = "plan_previews"
    __table_args__ = (Index(None, "status", postgresql_where="status = 'generating'"),)

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    generation_id: Mapped[UUID]
    status: Mapped[PlanStatus]
    # Null until the owner chooses a date.
    start_date: Mapped[date | None]
    # The JSON form of list[EditedTask], with Deliverable ids in place of the deliverables' texts.
    tasks: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True, default=list)
    # A deleted task stays in tasks, so that it can be restored with its dependents.
    deleted_task_ids: Mapped[list[str]] = mapped_column(JSONB, default=list)
    is_edited: Mapped[bool] = mapped_column(default=False)
    # The digest of each PlanInput at the time of generation.
    input_digests: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null while the generation waits for a worker. It also identifies the running attempt.
    attempt_started_at: Mapped[datetime | None]
    updated_at: Mapped[UpdatedAt]
