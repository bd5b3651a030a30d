"""A user's list of notifications. The cost of a read does not depend on the list's length."""

from sqlalchemy import ColumnElement, func, select, tuple_, update

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.notifications.models import Notification
from planloom.notifications.schemas import NotificationPage, UnreadCount
from planloom.notifications.wording import TEXT_SOURCES, describe_notifications
from planloom.pagination import PAGE_SIZE
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic

# The app shows this count as "99+".
MAX_UNREAD_COUNT = 100

_LIST_ORDER = (Notification.is_unread.desc(), Notification.id.desc())


def load_notification_page(user: User, cursor: str | None) -> NotificationPage:
    """Return the page after cursor. Unread notifications come first, newest first."""
    statement = (
        select(Notification)
        .options(*TEXT_SOURCES)
        .where(Notification.user_id == user.id)
        .order_by(*_LIST_ORDER)
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        state, last_id = cursor.split("-")
        sort_key = tuple_(Notification.is_unread, Notification.id)
        statement = statement.where(sort_key < (state == "unread", int(last_id)))
    rows = get_session().scalars(statement).all()
    items = describe_notifications(rows[:PAGE_SIZE])
    if len(rows) <= PAGE_SIZE:
        return NotificationPage(items=items, next_cursor=None)
    state = "read" if items[-1].read else "unread"
    return NotificationPage(items=items, next_cursor=f"{state}-{items[-1].id}")


def count_unread(user: User) -> UnreadCount:
    unread = (
        select(Notification.id)
        .where(Notification.user_id == user.id, Notification.is_unread)
        .order_by(*_LIST_ORDER)
        .limit(MAX_UNREAD_COUNT)
    )
    statement = select(func.count()).select_from(unread.subquery())
    return UnreadCount(count=get_session().scalars(statement).one())


def mark_read(user: User, condition: ColumnElement[bool]) -> None:
    get_session().execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.is_unread, condition)
        .values(is_unread=False)
    )
    publish_user_change([user.id], UserTopic.NOTIFICATIONS)
