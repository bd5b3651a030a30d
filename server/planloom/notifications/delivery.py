"""Delivers each notification once: by push, or by mail if push cannot reach its recipient."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select, update

from planloom.accounts.models import User
from planloom.clock import get_now, get_today
from planloom.database import get_session
from planloom.jobs import define_job
from planloom.mail.outbox import MailContent, queue_mail
from planloom.notifications.models import Notification, NotificationKind, PendingDelivery
from planloom.notifications.schemas import NotificationItem, NotificationTarget
from planloom.notifications.wording import TEXT_SOURCES, describe_notifications, load_named_user_ids
from planloom.push.devices import load_devices
from planloom.push.models import PushDevice
from planloom.push.sender import PushMessage, PushResult
from planloom.services import get_services

BATCH_SIZE = 100
RETRY_INTERVAL = timedelta(seconds=30)
# While the gateway fails, a notification older than this is mailed instead.
MAX_PUSH_DELAY = timedelta(minutes=5)
MAIL_FOOTER = (
    "Open Planloom to see more. You get this email because push notifications can’t reach you. "
    "Choose what you’re notified about under Account."
)


@dataclass(frozen=True)
class _Delivery:
    recipient: User
    item: NotificationItem


@define_job(interval=RETRY_INTERVAL)
def deliver_notifications() -> None:
    """Deliver one batch. Its row locks keep a concurrent job from delivering it too."""
    notifications = _lock_due_notifications()
    if not notifications:
        return
    current = [row for row in notifications if row.is_unread and not _is_stale_reminder(row)]
    deliveries = [
        _Delivery(row.user, item)
        for row, item in zip(current, describe_notifications(current), strict=True)
    ]
    results = _push_deliveries(deliveries)

    retried_ids = set()
    mailed_items: dict[User, list[NotificationItem]] = defaultdict(list)
    for delivery in deliveries:
        item = delivery.item
        if PushResult.ACCEPTED in results[item.id]:
            continue
        if PushResult.FAILED in results[item.id] and item.created_at > get_now() - MAX_PUSH_DELAY:
            retried_ids.add(item.id)
        elif delivery.recipient.email_verified:
            mailed_items[delivery.recipient].append(item)
    named_user_ids = load_named_user_ids(current)
    for recipient, items in mailed_items.items():
        user_ids = {user_id for item in items for user_id in named_user_ids[item.id]}
        queue_mail(recipient, _build_mail(items), named_user_ids=user_ids)

    session = get_session()
    is_finished = PendingDelivery.notification_id.in_(
        {row.id for row in notifications} - retried_ids
    )
    session.execute(delete(PendingDelivery).where(is_finished))
    session.execute(
        update(PendingDelivery)
        .where(PendingDelivery.notification_id.in_(retried_ids))
        .values(next_attempt_at=get_now() + RETRY_INTERVAL)
    )
    if len(notifications) == BATCH_SIZE:
        deliver_notifications.enqueue()


def _lock_due_notifications() -> Sequence[Notification]:
    # A mail refers to its recipient, and waiting for their account's deletion would deadlock.
    lock_recipient = (
        select(User.id)
        .where(User.id == Notification.user_id)
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    statement = (
        select(Notification)
        .join(PendingDelivery)
        .options(*TEXT_SOURCES)
        .where(PendingDelivery.next_attempt_at <= get_now(), lock_recipient.exists())
        .order_by(PendingDelivery.notification_id)
        .limit(BATCH_SIZE)
        .with_for_update(of=PendingDelivery, skip_locked=True)
    )
    return get_session().scalars(statement).all()


def _is_stale_reminder(notification: Notification) -> bool:
    """Return whether notification is a reminder whose day ended during an outage."""
    today = get_today(notification.user.time_zone)
    current_due_dates = {
        NotificationKind.DUE_TODAY: today,
        NotificationKind.DUE_TOMORROW: today + timedelta(days=1),
    }
    return current_due_dates.get(notification.kind) not in (None, notification.due_date)


def _push_deliveries(deliveries: Sequence[_Delivery]) -> dict[int, set[PushResult]]:
    """Push to every device of each recipient, and return the results by notification id."""
    results: dict[int, set[PushResult]] = defaultdict(set)
    sender = get_services().push_sender
    if sender is None or not deliveries:
        return results
    devices = load_devices({delivery.recipient.id for delivery in deliveries})
    pushes = [
        (delivery.item.id, _build_push(delivery.item, device))
        for delivery in deliveries
        for device in devices[delivery.recipient.id]
    ]
    push_results = sender.send_messages([message for _, message in pushes])
    dead_tokens = set()
    for (notification_id, message), result in zip(pushes, push_results, strict=True):
        results[notification_id].add(result)
        if result is PushResult.UNREGISTERED:
            dead_tokens.add(message.token)
    if dead_tokens:
        get_session().execute(delete(PushDevice).where(PushDevice.token.in_(dead_tokens)))
    return results


def _build_push(item: NotificationItem, device: PushDevice) -> PushMessage:
    return PushMessage(
        platform=device.platform,
        token=device.token,
        title=item.title,
        body=_join_lines(item.body, item.project_name),
        data=item.model_dump(mode="json", include=set(NotificationTarget.model_fields)),
    )


def _build_mail(items: Sequence[NotificationItem]) -> MailContent:
    """One mail holds all of a recipient's notifications in the batch."""
    if len(items) > 1:
        heading = f"You have {len(items)} new notifications"
        paragraphs = [_join_lines(item.title, item.body, item.project_name) for item in items]
        return MailContent(heading, heading, paragraphs, MAIL_FOOTER)
    [item] = items
    subject = f"{item.title} · {item.project_name}" if item.project_name else item.title
    paragraphs = [text for text in (item.body, item.project_name) if text]
    return MailContent(subject, item.title, paragraphs, MAIL_FOOTER)


def _join_lines(*lines: str | None) -> str:
    return "\n".join(line for line in lines if line)
