from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt, PrimaryKey

# Unicode's object replacement character.
MENTION_MARKER = "\ufffc"


class Comment(Base):
    """body holds one MENTION_MARKER per mention, and mentions holds their user ids in order."""

    __tablename__ = "comments"
    __table_args__ = (Index(None, "task_id", "sequence_number"),)

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str]
    mentions: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]
