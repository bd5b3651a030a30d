from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt, PrimaryKey


class DeliverableStatus(StrEnum):
    PENDING = auto()
    SUBMITTED = auto()
    ACCEPTED = auto()


class Deliverable(Base):
    __tablename__ = "deliverables"

    id: Mapped[PrimaryKey]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    position: Mapped[int]
    status: Mapped[DeliverableStatus] = mapped_column(default=DeliverableStatus.PENDING)
    status_updated_at: Mapped[datetime | None]
    submitter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Null unless the latest status change sent it back. Empty if the owner wrote no note.
    send_back_note: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class TaskDeliverable(Base):
    """The task works on the deliverable."""

    __tablename__ = "task_deliverables"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    deliverable_id: Mapped[UUID] = mapped_column(
        ForeignKey("deliverables.id", ondelete="CASCADE"), primary_key=True, index=True
    )
