"""Deadline reminders: at 09:00 in the recipient's time zone, the day before and on the due date."""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, exists, func, select

from planloom.accounts.models import User
from planloom.clock import get_now, get_today
from planloom.database import commit_transaction, get_session
from planloom.jobs import define_job
from planloom.notifications.creation import NotificationDraft, create_notifications
from planloom.notifications.models import (
    DisabledNotificationType,
    Notification,
    NotificationKind,
    NotificationType,
)
from planloom.notifications.schemas import LocalReminder, NotificationTarget
from planloom.notifications.wording import REMINDER_TITLES
from planloom.projects.models import Member, Project
from planloom.tasks.models import Task, TaskStatus

REMINDER_TIME = time(9)
LEAD_TIMES = {
    NotificationKind.DUE_TOMORROW: timedelta(days=1),
    NotificationKind.DUE_TODAY: timedelta(),
}
BATCH_SIZE = 1000
# iOS keeps 64 pending notifications per app and silently discards the others.
MAX_LOCAL_REMINDER_COUNT = 60

_recipient_id = func.coalesce(Task.assignee_id, Project.owner_id)


@define_job(interval=timedelta(minutes=1))
def create_due_reminders() -> None:
    """Create the missing reminders of the current local day, which catches up after an outage."""
    for time_zone in get_session().scalars(select(User.time_zone).distinct()).all():
        today = get_today(time_zone)
        remind_at = get_reminder_time(today, time_zone)
        if remind_at > get_now():
            continue
        for kind, lead_time in LEAD_TIMES.items():
            create_notifications(_list_missing(time_zone, remind_at, kind, today + lead_time))
            commit_transaction()


def list_upcoming_reminders(user: User) -> list[LocalReminder]:
    """Return the user's next reminders, earliest first."""
    now = get_now()
    today = get_today(user.time_zone)
    has_reminded_today = get_reminder_time(today, user.time_zone) <= now
    first_due_date = today + timedelta(days=1) if has_reminded_today else today
    tasks = get_session().execute(
        _select_open_tasks()
        .where(Member.user_id == user.id, Task.due_date >= first_due_date)
        .limit(MAX_LOCAL_REMINDER_COUNT)
    )
    reminders = [
        LocalReminder(
            remind_at=remind_at,
            title=REMINDER_TITLES[kind],
            body=f"{task.title}\n{task.project_name}",
            target=NotificationTarget(
                id=None, kind=kind, project_id=task.project_id, target_id=task.id
            ),
        )
        for task in tasks
        for kind, lead_time in LEAD_TIMES.items()
        if (remind_at := get_reminder_time(task.due_date - lead_time, user.time_zone)) > now
    ]
    return sorted(reminders, key=lambda reminder: reminder.remind_at)[:MAX_LOCAL_REMINDER_COUNT]


def _list_missing(
    time_zone: str, remind_at: datetime, kind: NotificationKind, due_date: date
) -> list[NotificationDraft]:
    key = func.concat(f"{kind}:{due_date}:", Task.id)
    tasks = get_session().execute(
        _select_open_tasks()
        .add_columns(key.label("deduplication_id"))
        .join(User, User.id == Member.user_id)
        .where(User.time_zone == time_zone, Task.due_date == due_date, Task.created_at <= remind_at)
        # create_notifications drops these too, but they would fill the batch.
        .where(
            ~exists().where(Notification.user_id == User.id, Notification.deduplication_id == key),
            ~exists().where(
                DisabledNotificationType.user_id == User.id,
                DisabledNotificationType.type == NotificationType.DEADLINE,
            ),
        )
        .limit(BATCH_SIZE)
        # The job holds no project's lock, so waiting for a deletion of these rows could deadlock.
        .with_for_update(read=True, key_share=True, of=[Member, User], skip_locked=True)
    )
    return [
        NotificationDraft(
            user_id=task.user_id,
            kind=kind,
            target_id=task.id,
            project_id=task.project_id,
            target_name=task.title,
            due_date=due_date,
            deduplication_id=task.deduplication_id,
        )
        for task in tasks
    ]


def _select_open_tasks() -> Select[UUID, str, Any, UUID, str, UUID]:
    """Select the unfinished tasks of active projects, each with the member whom it reminds."""
    return (
        select(
            Task.id,
            Task.title,
            Task.due_date,
            Task.project_id,
            Project.name.label("project_name"),
            Member.user_id,
        )
        .select_from(Task)
        .join(Project, Project.id == Task.project_id)
        .join(Member, (Member.project_id == Project.id) & (Member.user_id == _recipient_id))
        .where(Task.status != TaskStatus.DONE, ~Project.archived)
        # Concurrent jobs insert in one order, so they cannot deadlock.
        .order_by(Task.due_date, Task.id)
    )


def get_reminder_time(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, REMINDER_TIME, ZoneInfo(time_zone))
