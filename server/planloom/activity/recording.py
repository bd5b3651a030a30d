"""Records a change in the transaction that makes it."""

from collections.abc import Collection, Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import insert

from planloom.accounts.models import User
from planloom.activity.models import ActivityEvent, ActivityType
from planloom.database import get_session
from planloom.projects.models import Project

# Every change runs this. On the connection it skips the unit of work, and flushes nothing.
_INSERT_EVENT = insert(ActivityEvent).inline()


def record_activity(
    project: Project,
    actor: User | None,
    activity_type: ActivityType,
    target_id: UUID,
    payload: Mapping[str, object],
) -> None:
    """Add an event. payload refers to users by id only, so it keeps no deleted name."""
    record_activities(project, actor, activity_type, [target_id], payload)


def record_activities(
    project: Project,
    actor: User | None,
    activity_type: ActivityType,
    target_ids: Collection[UUID],
    payload: Mapping[str, object],
) -> None:
    """Add one event per target, in one statement."""
    values = {
        "project_id": project.id,
        "actor_id": actor.id if actor else None,
        "type": activity_type,
        "payload": to_jsonable_python(payload),
    }
    if target_ids:
        rows = [values | {"target_id": target_id} for target_id in target_ids]
        get_session().connection().execute(_INSERT_EVENT, rows)
