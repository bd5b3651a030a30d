from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt, PrimaryKey, UpdatedAt


class ExportFormat(StrEnum):
    JSON = auto()
    ZIP = auto()
    CSV = auto()


class ExportStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class ExportJob(Base):
    """A user's latest export of their account, or of one project, in one format."""

    __tablename__ = "export_jobs"
    __table_args__ = (
        Index(
            "uq_export_jobs_account",
            "user_id",
            "format",
            unique=True,
            postgresql_where="project_id IS NULL",
        ),
        UniqueConstraint("user_id", "project_id", "format"),
        CheckConstraint("(status = 'ready') = (file_key IS NOT NULL)", name="ready_has_file"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null for the whole account.
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    format: Mapped[ExportFormat]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    file_name: Mapped[str]
    file_key: Mapped[str | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    # The users whom the file can name. It is rebuilt when one of them deletes their account.
    related_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), deferred=True, default=list)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null while the export waits for a worker. It also identifies the running attempt.
    attempt_started_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]
