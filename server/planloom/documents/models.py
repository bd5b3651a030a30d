from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from planloom.analysis.schemas import AnalysisStage
from planloom.database import Base, CreatedAt, PrimaryKey, UpdatedAt


class DocumentStatus(StrEnum):
    UPLOADED = auto()
    ANALYZING = auto()
    DONE = auto()
    FAILED = auto()


class SourceDocument(Base):
    """A PDF that only its uploader can see, until a project is created from it."""

    __tablename__ = "source_documents"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (summary IS NOT NULL)", name="done_has_summary"),
        Index(None, "status", postgresql_where="status <> 'done'"),
    )

    id: Mapped[PrimaryKey]
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), unique=True
    )
    storage_key: Mapped[str]
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    pages: Mapped[int | None]
    pages_without_text: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.UPLOADED)
    stage: Mapped[AnalysisStage | None]
    # An AnalysisErrorCode, or ErrorCode.SUMMARY_QUOTA_EXCEEDED.
    error: Mapped[str | None]
    # The JSON forms of ProjectSummary and list[WorkItem], as the analysis produced them.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    work_items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True, default=list)
    # The uploader's edits before a project exists.
    edited_summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null while the analysis waits for a worker. It also identifies the running attempt.
    attempt_started_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]

    @property
    def current_summary(self) -> dict[str, Any] | None:
        return self.edited_summary or self.summary

    @property
    def title(self) -> str | None:
        return self.current_summary["title"] if self.current_summary else None
