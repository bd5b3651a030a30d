"""Reads a page of events, with the current names and comment text that they refer to."""

from uuid import UUID

from sqlalchemy import select

from planloom.accounts.profiles import load_profiles
from planloom.activity.models import ActivityEvent
from planloom.activity.schemas import ActivityItem, ActivityPage, ActivityPayload
from planloom.comments.listing import load_comments
from planloom.pagination import load_page


def load_activity_page(project_id: UUID, cursor: int | None) -> ActivityPage:
    statement = select(ActivityEvent).where(ActivityEvent.project_id == project_id)
    events, next_cursor = load_page(statement, ActivityEvent.id, cursor)
    entries = [(event, ActivityPayload.model_validate(event.payload)) for event in events]
    profiles = load_profiles(
        user_id
        for event, payload in entries
        for user_id in (event.actor_id, _get_subject_id(event, payload))
    )
    comments = load_comments([payload.comment_id for _, payload in entries if payload.comment_id])
    items = [
        ActivityItem(
            id=event.id,
            type=event.type,
            actor=profiles.get(event.actor_id),
            subject=profiles.get(_get_subject_id(event, payload)),
            target_id=event.target_id,
            payload=payload,
            comment=comments.get(payload.comment_id) if payload.comment_id else None,
            created_at=event.created_at,
        )
        for event, payload in entries
    ]
    return ActivityPage(items=items, next_cursor=next_cursor)


def _get_subject_id(event: ActivityEvent, payload: ActivityPayload) -> UUID | None:
    return event.target_id if event.type.startswith("member_") else payload.assignee_id
