from datetime import date
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from planloom.accounts.models import User
from planloom.database import Base, CreatedAt, PrimaryKey, UpdatedAt
from planloom.github.models import GitHubRepository
from planloom.sprints.models import Sprint

MAX_MEMBER_COUNT = 100
MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5]


class Project(Base):
    __tablename__ = "projects"
    __table_args__ = (CheckConstraint("cardinality(working_weekdays) > 0", name="has_working_day"),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    # The JSON forms of ProjectSummary and list[WorkItem], which most requests do not need.
    summary: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)
    work_items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True, default=list)
    start_date: Mapped[date]
    deadline: Mapped[date | None]
    # ISO weekday numbers: 1 is Monday.
    working_weekdays: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=MONDAY_TO_FRIDAY
    )
    archived: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int] = mapped_column(default=0)
    membership_revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]

    members: Mapped[list["Member"]] = relationship(
        order_by="(Member.created_at, Member.user_id)",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    sprints: Mapped[list[Sprint]] = relationship(
        order_by=Sprint.start_date, cascade="all, delete-orphan", passive_deletes=True
    )
    github_repository: Mapped[GitHubRepository | None] = relationship(viewonly=True)

    @property
    def repo_url(self) -> str | None:
        repository = self.github_repository
        return repository.url if repository and repository.pending_files is None else None

    @property
    def github_unlinked(self) -> bool:
        repository = self.github_repository
        return repository is not None and repository.connected_user_id is None

    @property
    def member_ids(self) -> list[UUID]:
        return [member.user_id for member in self.members]


class MemberRole(StrEnum):
    OWNER = auto()
    MEMBER = auto()


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        Index("uq_members_one_owner", "project_id", unique=True, postgresql_where="role = 'owner'"),
    )

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    job_title: Mapped[str] = mapped_column(default="")
    skills: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def display_name(self) -> str:
        return self.user.display_name
