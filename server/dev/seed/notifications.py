"""Maya's notifications, about the rest of the sample data. They are neither pushed nor mailed."""

from collections.abc import Iterator
from datetime import timedelta

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.announcements.models import Announcement
from planloom.clock import get_now
from planloom.comments.models import Comment
from planloom.database import get_session
from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.notifications.models import Notification, NotificationKind
from planloom.notifications.reminders import LEAD_TIMES, get_reminder_time
from planloom.tasks.models import Task, TaskStatus

UNREAD_COUNT = 3


def seed_notifications(users: dict[str, User]) -> None:
    maya = users["maya"]
    notifications = [
        _build_assignment("Review reminder texts", users["daniel"]),
        *_build_reminders(maya),
        *_build_mentions(maya),
        *_build_announcements(maya),
        *_build_submissions(),
    ]
    notifications.sort(key=lambda notification: notification.created_at)
    for notification in notifications:
        notification.user_id = maya.id
        notification.is_unread = notification in notifications[-UNREAD_COUNT:]
    get_session().add_all(notifications)


def _build_assignment(title: str, actor: User) -> Notification:
    task = get_session().scalars(select(Task).where(Task.title == title)).one()
    notification = _build_for_task(NotificationKind.TASK_ASSIGNED, task)
    notification.actor_id = actor.id
    notification.created_at = get_now() - timedelta(hours=2)
    return notification


def _build_reminders(user: User) -> Iterator[Notification]:
    """Yield the latest reminder of each open task, as the reminder job would have made it."""
    statement = select(Task).where(Task.assignee_id == user.id, Task.status != TaskStatus.DONE)
    for task in get_session().scalars(statement):
        if task.due_date is None:
            continue
        for kind, lead_time in reversed(LEAD_TIMES.items()):
            remind_at = get_reminder_time(task.due_date - lead_time, user.time_zone)
            if remind_at <= get_now():
                notification = _build_for_task(kind, task)
                notification.deduplication_id = f"{kind}:{task.due_date}:{task.id}"
                notification.created_at = remind_at
                yield notification
                break


def _build_for_task(kind: NotificationKind, task: Task) -> Notification:
    return Notification(
        kind=kind,
        project_id=task.project_id,
        target_id=task.id,
        target_name=task.title,
        due_date=task.due_date,
    )


def _build_mentions(user: User) -> list[Notification]:
    return [
        Notification(
            kind=NotificationKind.MENTIONED,
            project_id=task.project_id,
            actor_id=comment.author_id,
            target_id=task.id,
            target_name=task.title,
            comment_id=comment.id,
            created_at=comment.created_at,
        )
        for comment, task in get_session().execute(select(Comment, Task).join(Task))
        if user.id in comment.mentions
    ]


def _build_announcements(user: User) -> list[Notification]:
    statement = select(Announcement).where(Announcement.author_id != user.id)
    return [
        Notification(
            kind=NotificationKind.ANNOUNCEMENT_POSTED,
            project_id=announcement.project_id,
            actor_id=announcement.author_id,
            target_id=announcement.id,
            created_at=announcement.created_at,
        )
        for announcement in get_session().scalars(statement)
    ]


def _build_submissions() -> list[Notification]:
    statement = select(Deliverable).where(Deliverable.status == DeliverableStatus.SUBMITTED)
    return [
        Notification(
            kind=NotificationKind.DELIVERABLE_SUBMITTED,
            project_id=deliverable.project_id,
            actor_id=deliverable.submitter_id,
            target_id=deliverable.id,
            target_name=deliverable.name,
            created_at=deliverable.status_updated_at,
        )
        for deliverable in get_session().scalars(statement)
    ]
