from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from planloom.clock import get_now
from planloom.database import Base, CreatedAt, PrimaryKey
from planloom.github.models import GitHubConnection


class AccountPlan(StrEnum):
    FREE = auto()
    PREMIUM = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_is_lowercase"),
        CheckConstraint("email IS NOT NULL OR NOT email_verified", name="verified_email_exists"),
    )

    id: Mapped[PrimaryKey]
    # Null if Apple gave no verified address, or if another user proved that they own it.
    email: Mapped[str | None] = mapped_column(unique=True)
    # The address that another user proved. It only signs in, until this user proves another.
    released_email: Mapped[str | None] = mapped_column(index=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    projects_created: Mapped[int] = mapped_column(default=0)
    summaries_used: Mapped[int] = mapped_column(default=0)
    premium_until: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    github_connection: Mapped[GitHubConnection | None] = relationship(viewonly=True)

    @property
    def github_linked(self) -> bool:
        return self.github_connection is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def plan(self) -> AccountPlan:
        is_premium = self.premium_until is not None and self.premium_until > get_now()
        return AccountPlan.PREMIUM if is_premium else AccountPlan.FREE
