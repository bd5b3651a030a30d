from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from planloom.accounts.models import User
from planloom.database import Base, CreatedAt
from planloom.projects.models import Project


class NotificationType(StrEnum):
    """What a user can switch off."""

    ASSIGNMENT = auto()
    MENTION = auto()
    DEADLINE = auto()
    UPDATE = auto()


class NotificationKind(StrEnum):
    """What happened. The comments name the kind of target_id."""

    TASK_ASSIGNED = auto()  # task
    TASKS_ASSIGNED = auto()  # project
    MENTIONED = auto()  # task
    DUE_TOMORROW = auto()  # task
    DUE_TODAY = auto()  # task
    TASK_UNBLOCKED = auto()  # task
    ANNOUNCEMENT_POSTED = auto()  # announcement
    ADDED_TO_PROJECT = auto()  # project
    FRIEND_REQUESTED = auto()  # requester
    DELIVERABLE_SUBMITTED = auto()  # deliverable
    DELIVERABLE_SENT_BACK = auto()  # deliverable


TYPES_BY_KIND = dict.fromkeys(NotificationKind, NotificationType.UPDATE) | {
    NotificationKind.TASK_ASSIGNED: NotificationType.ASSIGNMENT,
    NotificationKind.TASKS_ASSIGNED: NotificationType.ASSIGNMENT,
    NotificationKind.MENTIONED: NotificationType.MENTION,
    NotificationKind.DUE_TOMORROW: NotificationType.DEADLINE,
    NotificationKind.DUE_TODAY: NotificationType.DEADLINE,
}


class Notification(Base):
    """The row holds no user's name: wording.py builds the text whenever it is read."""

    __tablename__ = "notifications"
    __table_args__ = (
        # A project's notifications end with the recipient's membership.
        ForeignKeyConstraint(
            ["project_id", "user_id"], ["members.project_id", "members.user_id"], ondelete="CASCADE"
        ),
        Index(None, "project_id", "user_id"),
        Index(None, "user_id", "is_unread", "id"),
        Index(None, "user_id", "deduplication_id", unique=True),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    project_id: Mapped[UUID | None]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    target_id: Mapped[UUID]
    comment_id: Mapped[UUID | None]
    # The task's title or the deliverable's name, which outlives the target.
    target_name: Mapped[str] = mapped_column(default="")
    due_date: Mapped[date | None]
    task_count: Mapped[int | None]
    # A user is notified at most once per value. Null for an event that can recur.
    deduplication_id: Mapped[str | None]
    is_unread: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)

    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="raise")
    actor: Mapped[User | None] = relationship(foreign_keys=actor_id, lazy="raise")
    project: Mapped[Project | None] = relationship(
        primaryjoin="foreign(Notification.project_id) == Project.id", lazy="raise", viewonly=True
    )

    @property
    def type(self) -> NotificationType:
        return TYPES_BY_KIND[self.kind]


class PendingDelivery(Base):
    """A notification that has not been pushed or mailed yet."""

    __tablename__ = "pending_deliveries"

    notification_id: Mapped[int] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


class DisabledNotificationType(Base):
    __tablename__ = "disabled_notification_types"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
