"""Removes a user from the text and JSON of a surviving project. The caller holds its lock."""

from uuid import UUID

from sqlalchemy import Text, cast, delete, func, update
from sqlalchemy.dialects.postgresql import JSONB

from planloom.activity.models import ActivityEvent
from planloom.comments.models import Comment
from planloom.database import get_session
from planloom.plans.previews import find_preview
from planloom.projects.models import Project
from planloom.rescheduling.models import AppliedReschedule
from planloom.tasks.models import Task

# No user has this id. Null would not do, since in a payload it means "unassigned".
DELETED_USER_ID = UUID(int=0)


def anonymize_project(project: Project, user_id: UUID) -> None:
    _anonymize_activity(project, user_id)
    _anonymize_mentions(project, user_id)
    _anonymize_tasks(project, user_id)
    _anonymize_plan_preview(project, user_id)
    # An undo would restore the previous assignees and reasons.
    get_session().execute(delete(AppliedReschedule).filter_by(project_id=project.id))


def _anonymize_activity(project: Project, user_id: UUID) -> None:
    update_events = update(ActivityEvent).where(ActivityEvent.project_id == project.id)
    payload_text = cast(ActivityEvent.payload, Text)
    payload = cast(func.replace(payload_text, str(user_id), str(DELETED_USER_ID)), JSONB)
    for statement in (
        update_events.where(ActivityEvent.target_id == user_id).values(target_id=DELETED_USER_ID),
        update_events.where(payload_text.contains(str(user_id))).values(payload=payload),
    ):
        get_session().execute(statement, execution_options={"synchronize_session": False})


def _anonymize_mentions(project: Project, user_id: UUID) -> None:
    statement = (
        update(Comment)
        .where(Comment.task_id == Task.id, Task.project_id == project.id)
        .where(Comment.mentions.any_() == user_id)
        .values(mentions=func.array_replace(Comment.mentions, user_id, DELETED_USER_ID))
    )
    get_session().execute(statement, execution_options={"synchronize_session": False})


def _anonymize_tasks(project: Project, user_id: UUID) -> None:
    """A reason quotes its assignee's skills, so it goes with the assignment."""
    get_session().execute(
        update(Task)
        .where(Task.project_id == project.id, Task.assignee_id == user_id)
        .values(assignee_id=None, assignment_reason="")
    )


def _anonymize_plan_preview(project: Project, user_id: UUID) -> None:
    preview = find_preview(project.id)
    if preview is None:
        return
    # A running generation planned with the user. Its result is now discarded, and it runs again.
    preview.attempt_started_at = None
    preview.tasks = [
        task | {"assigneeId": None, "assignmentReason": ""}
        if task["assigneeId"] == str(user_id)
        else task
        for task in preview.tasks
    ]
