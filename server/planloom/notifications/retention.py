"""Deletes old notifications."""

from datetime import timedelta

from sqlalchemy import delete, select

from planloom.clock import get_now
from planloom.database import get_session
from planloom.jobs import define_job
from planloom.notifications.models import Notification
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic

RETENTION_PERIOD = timedelta(days=90)
BATCH_SIZE = 5000


@define_job(interval=timedelta(hours=1))
def delete_old_notifications() -> None:
    """Delete one batch. It skips locked rows, so it cannot deadlock with a request."""
    old_ids = (
        select(Notification.id)
        .where(Notification.created_at < get_now() - RETENTION_PERIOD)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = delete(Notification).where(Notification.id.in_(old_ids))
    user_ids = get_session().scalars(statement.returning(Notification.user_id)).all()
    publish_user_change(set(user_ids), UserTopic.NOTIFICATIONS)
    if len(user_ids) == BATCH_SIZE:
        delete_old_notifications.enqueue()
