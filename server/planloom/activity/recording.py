"""Records a change in the transaction that makes it."""

from uuid import UUID

from pydantic_core import to_jsonable_python

from planloom.accounts.models import User
from planloom.activity.models import ActivityEvent, ActivityType
from planloom.database import get_session
from planloom.projects.models import Project


def record_activity(
    project: Project,
    actor: User | None,
    activity_type: ActivityType,
    target_id: UUID,
    payload: dict[str, object],
) -> None:
    """Add an event. payload refers to users by id only, so that it outlives no deleted name."""
    get_session().add(
        ActivityEvent(
            project_id=project.id,
            actor_id=actor.id if actor else None,
            type=activity_type,
            target_id=target_id,
            payload=to_jsonable_python(payload),
        )
    )
