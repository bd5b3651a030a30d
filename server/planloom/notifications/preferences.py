"""A switch per notification type. Every type is on until the user switches it off."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.notifications.models import DisabledNotificationType, NotificationType
from planloom.notifications.schemas import NotificationPreferences
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic
from planloom.services import get_services


def load_preferences(user: User) -> NotificationPreferences:
    statement = select(DisabledNotificationType.type).filter_by(user_id=user.id)
    return NotificationPreferences(
        disabled_types=sorted(get_session().scalars(statement)),
        is_push_available=get_services().push_sender is not None,
    )


def set_preference(user: User, notification_type: NotificationType, is_enabled: bool) -> None:
    key = {"user_id": user.id, "type": notification_type}
    get_session().execute(
        delete(DisabledNotificationType).filter_by(**key)
        if is_enabled
        else insert(DisabledNotificationType).values(key).on_conflict_do_nothing()
    )
    publish_user_change([user.id], UserTopic.ACCOUNT)
