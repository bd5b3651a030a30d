from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from planloom.accounts.models import User
from planloom.database import Base, CreatedAt, PrimaryKey


class UserSession(Base):
    """One signed-in device. It is the object that Flask-Login holds as the current user."""

    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    is_authenticated = True


class CodePurpose(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()


class MailedCode(Base):
    __tablename__ = "mailed_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # The address that received the code, and that the code therefore proves.
    email: Mapped[str]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
