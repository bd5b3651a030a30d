"""Turns rows into the text of the list, a push and a mail."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import assert_never
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from planloom.accounts.models import User
from planloom.announcements.models import Announcement
from planloom.clock import get_today
from planloom.comments.listing import format_comment_text, load_comments
from planloom.comments.models import Comment
from planloom.database import get_session
from planloom.notifications.models import Notification, NotificationKind
from planloom.notifications.schemas import NotificationItem
from planloom.projects.models import Project

MAX_QUOTE_LENGTH = 160
REMINDER_TITLES = {
    NotificationKind.DUE_TOMORROW: "Due tomorrow",
    NotificationKind.DUE_TODAY: "Due today",
}

# The loader options that describe_notifications needs.
TEXT_SOURCES = (
    joinedload(Notification.user, innerjoin=True),
    joinedload(Notification.actor).load_only(User.display_name),
    joinedload(Notification.project).load_only(Project.name),
)


def describe_notifications(notifications: Sequence[Notification]) -> list[NotificationItem]:
    quotes = _load_quotes(notifications)
    return [
        _describe_notification(notification, quotes.get(notification.id, ""))
        for notification in notifications
    ]


def load_named_user_ids(notifications: Sequence[Notification]) -> dict[int, list[UUID]]:
    """Return, by notification id, the actor and the users that the quoted comment mentions."""
    statement = select(Comment.id, Comment.mentions).where(
        Comment.id.in_({row.comment_id for row in notifications})
    )
    mentions: dict[UUID | None, list[UUID]] = dict(get_session().execute(statement).all())
    return {
        row.id: [row.actor_id, *mentions.get(row.comment_id, [])] if row.actor_id else []
        for row in notifications
    }


def _load_quotes(notifications: Sequence[Notification]) -> dict[int, str]:
    """Return the current text of each mention's comment and each announcement, unless deleted."""
    comments = load_comments({row.comment_id for row in notifications if row.comment_id})
    announcements = get_session().execute(
        select(Announcement.id, Announcement.body).where(
            Announcement.id.in_({row.target_id for row in notifications})
        )
    )
    texts = {key: format_comment_text(comment) for key, comment in comments.items()}
    texts |= {announcement.id: announcement.body for announcement in announcements}
    return {
        row.id: _format_quote(text, row.user)
        for row in notifications
        if (text := texts.get(row.comment_id or row.target_id))
    }


def _format_quote(text: str, recipient: User) -> str:
    # The title already says that the recipient was mentioned.
    text = " ".join(text.split()).removeprefix(f"@{recipient.display_name} ")
    if len(text) > MAX_QUOTE_LENGTH:
        text = text[:MAX_QUOTE_LENGTH].rstrip() + "…"
    return f"“{text}”"


def _describe_notification(notification: Notification, quote: str) -> NotificationItem:
    title, body = _build_text(notification, quote)
    return NotificationItem(
        id=notification.id,
        kind=notification.kind,
        type=notification.type,
        project_id=notification.project_id,
        project_name=notification.project.name if notification.project else None,
        target_id=notification.target_id,
        title=title,
        body=body,
        read=not notification.is_unread,
        created_at=notification.created_at,
    )


def _build_text(notification: Notification, quote: str) -> tuple[str, str]:  # noqa: C901
    full_name = notification.actor.display_name if notification.actor else ""
    name = full_name.partition(" ")[0]
    target = notification.target_name
    time_zone = notification.user.time_zone
    today = get_today(time_zone)
    match kind := notification.kind:
        case NotificationKind.TASK_ASSIGNED:
            return f"{name} assigned you a task", _describe_task(notification, today)
        case NotificationKind.TASKS_ASSIGNED:
            count = notification.task_count
            tasks = "a task" if count == 1 else f"{count} tasks"
            return f"{name} assigned you {tasks}", ""
        case NotificationKind.MENTIONED:
            return f"{name} mentioned you", quote or f"The comment on {target} was deleted"
        case NotificationKind.DUE_TOMORROW | NotificationKind.DUE_TODAY:
            if notification.created_at.astimezone(ZoneInfo(time_zone)).date() == today:
                return REMINDER_TITLES[kind], target
            if kind is NotificationKind.DUE_TODAY:
                return "Deadline reached", target
            return "Deadline reminder", _describe_task(notification, today)
        case NotificationKind.TASK_UNBLOCKED:
            return "Your task is ready to start", _describe_task(notification, today)
        case NotificationKind.ANNOUNCEMENT_POSTED:
            return f"New announcement from {name}", quote or "The announcement was deleted"
        case NotificationKind.ADDED_TO_PROJECT:
            return f"{name} added you to a project", ""
        case NotificationKind.FRIEND_REQUESTED:
            return "New friend request", f"{full_name} wants to add you as a friend"
        case NotificationKind.DELIVERABLE_SUBMITTED:
            return f"{name} submitted a deliverable", target
        case NotificationKind.DELIVERABLE_SENT_BACK:
            return f"{name} sent back your deliverable", target
        case _:
            assert_never(kind)


def _describe_task(notification: Notification, today: date) -> str:
    due_date = notification.due_date
    if due_date is None:
        return notification.target_name
    relative_days = {today: "today", today + timedelta(days=1): "tomorrow"}
    day = relative_days.get(due_date, f"{due_date:%b} {due_date.day}")
    return f"{notification.target_name} · due {day}"
