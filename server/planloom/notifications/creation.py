"""Stores notifications in the transaction of the change that causes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from planloom.clock import get_now
from planloom.database import get_session
from planloom.notifications.delivery import deliver_notifications
from planloom.notifications.models import (
    TYPES_BY_KIND,
    DisabledNotificationType,
    Notification,
    NotificationKind,
    PendingDelivery,
)
from planloom.projects.models import Member
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """The columns of a Notification that depend on the event."""

    user_id: UUID
    kind: NotificationKind
    target_id: UUID
    project_id: UUID | None = None
    actor_id: UUID | None = None
    comment_id: UUID | None = None
    target_name: str = ""
    due_date: date | None = None
    task_count: int | None = None
    deduplication_id: str | None = None


def create_notifications(drafts: Sequence[NotificationDraft]) -> None:
    """Store drafts with a constant number of queries, and deliver them after the commit.

    A draft is dropped if its recipient is the actor, has switched its type off, is not a member of
    its project, or already has its deduplication_id.
    """
    drafts = _filter_drafts(drafts)
    if not drafts:
        return
    session = get_session()
    rows = session.execute(
        insert(Notification)
        .on_conflict_do_nothing(index_elements=["user_id", "deduplication_id"])
        .returning(Notification.id, Notification.user_id),
        [vars(draft) for draft in drafts],
        execution_options={"render_nulls": True},
    ).all()
    if not rows:
        return
    session.add_all(
        PendingDelivery(notification_id=row.id, next_attempt_at=get_now()) for row in rows
    )
    publish_user_change({row.user_id for row in rows}, UserTopic.NOTIFICATIONS)
    deliver_notifications.enqueue()


def _filter_drafts(drafts: Sequence[NotificationDraft]) -> list[NotificationDraft]:
    drafts = [draft for draft in drafts if draft.user_id != draft.actor_id]
    if not drafts:
        return []
    session = get_session()
    user_ids = {draft.user_id for draft in drafts}
    disabled_types = set(
        session.execute(
            select(DisabledNotificationType.user_id, DisabledNotificationType.type).where(
                DisabledNotificationType.user_id.in_(user_ids)
            )
        )
    )
    memberships = set(
        session.execute(
            select(Member.project_id, Member.user_id)
            .where(Member.project_id.in_({draft.project_id for draft in drafts}))
            .where(Member.user_id.in_(user_ids))
            # A concurrent removal waits for this transaction, and then deletes its notifications.
            .with_for_update(read=True, key_share=True)
        )
    )
    return [
        draft
        for draft in drafts
        if (draft.user_id, TYPES_BY_KIND[draft.kind]) not in disabled_types
        and (draft.project_id is None or (draft.project_id, draft.user_id) in memberships)
    ]
