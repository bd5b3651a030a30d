from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base


class SocketConnection(Base):
    """An open socket. Through this row any process can move it to a room or disconnect it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    # The socket's web process renews this for as long as both exist.
    expires_at: Mapped[datetime]
