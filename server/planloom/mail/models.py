from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, PrimaryKey


class OutgoingMail(Base):
    """A message that has not been sent yet. The row is deleted once the SMTP server accepts it."""

    __tablename__ = "outgoing_mail"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    # The other users whom the text names. It is not sent once one of them is deleted.
    named_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
