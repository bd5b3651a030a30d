from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, PrimaryKey


class OAuthProvider(StrEnum):
    APPLE = auto()
    GITHUB = auto()


class PendingAuthorization(Base):
    """An authorization, from the app's request until the app redeems its code."""

    __tablename__ = "pending_authorizations"

    id: Mapped[PrimaryKey]
    provider: Mapped[OAuthProvider]
    provider_state_hash: Mapped[str] = mapped_column(unique=True)
    encrypted_secret: Mapped[str]
    app_state: Mapped[str]
    app_code_challenge: Mapped[str]
    app_redirect_uri: Mapped[str]
    # The provider's callback sets these two.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    encrypted_parameters: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
