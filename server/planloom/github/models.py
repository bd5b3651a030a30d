from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from planloom.clock import get_now
from planloom.database import Base, CreatedAt, PrimaryKey
from planloom.errors import ErrorCode
from planloom.github.resources import IssueStatus


class TokenColumns:
    github_user_id: Mapped[int] = mapped_column(BigInteger, index=True)
    encrypted_access_token: Mapped[str]
    # Both are null if the OAuth app's tokens do not expire.
    encrypted_refresh_token: Mapped[str | None]
    access_token_expires_at: Mapped[datetime | None]


class GitHubConnection(TokenColumns, Base):
    __tablename__ = "github_connections"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    login: Mapped[str]
    rate_limited_until: Mapped[datetime | None]
    # The latest delay after a rate limit for which GitHub named no end.
    backoff_delay: Mapped[timedelta | None]
    next_write_at: Mapped[datetime] = mapped_column(insert_default=get_now)


class GitHubRevocation(TokenColumns, Base):
    """The tokens of a removed connection. The row is deleted once GitHub has revoked them."""

    __tablename__ = "github_revocations"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]


class GitHubRepository(Base):
    __tablename__ = "github_repositories"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    # The owner, whose tokens are used. Null while the project is unlinked.
    connected_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("github_connections.user_id", ondelete="SET NULL"), index=True
    )
    # The user who linked it last, if full_name and url contain their GitHub login.
    personal_owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Both are null until GitHub has confirmed the creation.
    github_id: Mapped[int | None] = mapped_column(BigInteger, index=True)
    url: Mapped[str | None]
    full_name: Mapped[str]
    is_private: Mapped[bool]
    # The previewed contents by path, until they are committed.
    pending_files: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    webhook_id: Mapped[int | None] = mapped_column(BigInteger)
    encrypted_webhook_secret: Mapped[str | None]
    # The next poll reads the issues that were updated since this time.
    poll_cursor: Mapped[datetime]
    next_poll_at: Mapped[datetime] = mapped_column(insert_default=get_now)
    # Why GitHub refused the latest poll, and the latest queued issue.
    poll_error: Mapped[ErrorCode | None]
    queue_error: Mapped[ErrorCode | None]
    created_at: Mapped[CreatedAt]

    @property
    def name(self) -> str:
        return self.full_name.partition("/")[2]


class IssueLink(Base):
    """The synchronization state of a task's issue, whose number is Task.github_issue_number."""

    __tablename__ = "github_issue_links"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("github_repositories.project_id", ondelete="CASCADE"), index=True
    )
    # The issue's last known state. issue_updated_at is null until the issue exists.
    issue_status: Mapped[IssueStatus] = mapped_column(default=IssueStatus.OPEN)
    issue_updated_at: Mapped[datetime | None]
    # Set while the issue waits to be created, closed or reopened.
    write_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # Committed before each creating request, so that a retry first looks for the issue.
    creation_started_at: Mapped[datetime | None]


class FormerIssueLink(Base):
    """An IssueLink of a removed repository, which returns if that repository is linked again."""

    __tablename__ = "github_former_issue_links"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    github_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    issue_number: Mapped[int | None]
    issue_status: Mapped[IssueStatus]
    issue_updated_at: Mapped[datetime | None]
    creation_started_at: Mapped[datetime | None]


class PullRequestLink(Base):
    """A pull request affects a task once, so a later edit of it undoes nobody's change."""

    __tablename__ = "github_pull_request_links"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("github_issue_links.task_id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
