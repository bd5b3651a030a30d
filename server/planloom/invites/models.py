from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base


class Invite(Base):
    """A project's one invite. The code is stored in full, because the owner can share it again."""

    __tablename__ = "invites"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
