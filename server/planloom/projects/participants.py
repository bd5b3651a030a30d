"""A participant of a project is a current or a former member.

A former member left, which made them the actor of an event, or was removed, which made them the
target of one.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, union

from planloom.accounts.models import User
from planloom.activity.models import ActivityEvent, ActivityType
from planloom.database import get_session
from planloom.projects.models import Member

_PARTICIPATIONS = union(
    select(Member.project_id, Member.user_id),
    select(ActivityEvent.project_id, ActivityEvent.actor_id),
    select(ActivityEvent.project_id, ActivityEvent.target_id).where(
        ActivityEvent.type == ActivityType.MEMBER_REMOVED
    ),
).subquery()


def list_participant_ids(project_ids: Collection[UUID]) -> set[UUID]:
    """Return the participants whose accounts still exist."""
    user_ids = select(_PARTICIPATIONS.c.user_id).where(
        _PARTICIPATIONS.c.project_id.in_(project_ids)
    )
    return set(get_session().scalars(select(User.id).where(User.id.in_(user_ids))))


def list_participated_project_ids(user_id: UUID) -> set[UUID]:
    statement = select(_PARTICIPATIONS.c.project_id).where(_PARTICIPATIONS.c.user_id == user_id)
    return set(get_session().scalars(statement))
