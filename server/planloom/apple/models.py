from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, PrimaryKey


class AppleIdentity(Base):
    __tablename__ = "apple_identities"

    # The identity token's sub claim.
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    encrypted_refresh_token: Mapped[str]


class AppleRevocation(Base):
    """A deleted account's refresh token. The row is deleted once Apple has revoked it."""

    __tablename__ = "apple_revocations"

    id: Mapped[PrimaryKey]
    encrypted_refresh_token: Mapped[str]
    expires_at: Mapped[datetime]
