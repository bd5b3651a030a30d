from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base
from planloom.push.sender import PushPlatform


class PushDevice(Base):
    """A device that allows notifications. It belongs to the session that last registered it."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
