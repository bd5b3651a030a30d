from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.notifications.inbox import count_unread, load_notification_page, mark_read
from planloom.notifications.models import Notification, NotificationType
from planloom.notifications.preferences import load_preferences, set_preference
from planloom.notifications.reminders import list_upcoming_reminders
from planloom.notifications.schemas import (
    LocalReminderList,
    NotificationId,
    NotificationPage,
    NotificationPreferences,
    NotificationQuery,
    PreferenceUpdate,
    ReadAllRequest,
    UnreadCount,
)

router = Router()


@router.add_route("GET", "/notifications")
def list_notifications(query: NotificationQuery) -> NotificationPage:
    return load_notification_page(get_current_user(), query.cursor)


@router.add_route("GET", "/notifications/unread-count")
def get_unread_count() -> UnreadCount:
    return count_unread(get_current_user())


@router.add_route("POST", "/notifications/<int:notification_id>/read")
def mark_notification_read(notification_id: NotificationId) -> None:
    """An id that is not in the caller's list changes nothing."""
    mark_read(get_current_user(), Notification.id == notification_id)


@router.add_route("POST", "/notifications/read-all")
def mark_all_notifications_read(body: ReadAllRequest) -> None:
    mark_read(get_current_user(), Notification.id <= body.latest_id)


@router.add_route("GET", "/notification-preferences")
def get_notification_preferences() -> NotificationPreferences:
    return load_preferences(get_current_user())


@router.add_route("PATCH", "/notification-preferences")
def update_notification_preferences(body: PreferenceUpdate) -> NotificationPreferences:
    user = get_current_user()
    set_preference(user, body.type, body.is_enabled)
    return load_preferences(user)


@router.add_route("GET", "/local-reminders")
def list_local_reminders() -> LocalReminderList:
    """The reminders for the device to schedule. It is empty if the server pushes them."""
    user = get_current_user()
    preferences = load_preferences(user)
    if preferences.is_push_available or NotificationType.DEADLINE in preferences.disabled_types:
        return LocalReminderList(reminders=[])
    return LocalReminderList(reminders=list_upcoming_reminders(user))
