from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt, PrimaryKey

MAX_OUTPUT_COUNT = 50
MAX_OUTPUT_FILE_BYTES = 50 * 1024 * 1024


class Output(Base):
    """A link or a file, on a task or on a deliverable."""

    __tablename__ = "outputs"
    __table_args__ = (
        CheckConstraint("num_nonnulls(task_id, deliverable_id) = 1", name="has_one_parent"),
        CheckConstraint("num_nonnulls(url, storage_key) = 1", name="is_link_or_file"),
    )

    id: Mapped[PrimaryKey]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), index=True
    )
    deliverable_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("deliverables.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # A file's name, or a link's label, which can be empty.
    name: Mapped[str]
    url: Mapped[str | None]
    storage_key: Mapped[str | None]
    size_bytes: Mapped[int | None]
    created_at: Mapped[CreatedAt]
