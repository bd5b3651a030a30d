from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt, PrimaryKey


class Announcement(Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "project_id", "sequence_number"),)

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
