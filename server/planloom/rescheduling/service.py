"""Applies and undoes a reschedule. The caller holds the project's lock."""

from collections import Counter
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, cast, func, literal, literal_column, select, update

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.notifications.triggers import notify_assignees
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic
from planloom.rescheduling.models import AppliedReschedule
from planloom.rescheduling.previews import build_preview
from planloom.rescheduling.schemas import (
    RescheduleCreation,
    RescheduledTask,
    RescheduleUndo,
    TaskSchedule,
)
from planloom.tasks.models import Task, TaskStatus


def apply_reschedule(project: Project, owner: User, creation: RescheduleCreation) -> ProjectChange:
    """Write exactly the changes that the owner saw as creation.version."""
    session = get_session()
    applied = session.get(AppliedReschedule, project.id)
    if applied and applied.reschedule_id == creation.id:
        return publish_project_change(project, ProjectTopic.BOARD, ProjectTopic.TASK)

    preview = build_preview(project, owner, rebalance=creation.rebalance)
    if preview.version != creation.version or not preview.changes:
        message = f"version {creation.version!r} is not the current preview, or it has no changes"
        raise ApiError(ErrorCode.RESCHEDULE_OUTDATED, message)
    session.merge(
        AppliedReschedule(
            project_id=project.id,
            reschedule_id=creation.id,
            changes=[change.model_dump(mode="json") for change in preview.changes],
            applied_at=get_now(),
            skipped_count=None,
        )
    )
    return _write_changes(project, owner, ActivityType.PROJECT_RESCHEDULED, preview.changes)


def revert_reschedule(project: Project, owner: User, reschedule_id: UUID) -> RescheduleUndo:
    applied = get_session().get(AppliedReschedule, project.id)
    if applied is None or applied.reschedule_id != reschedule_id:
        message = f"Reschedule {reschedule_id} is not the latest one of project {project.id}"
        raise ApiError(ErrorCode.RESCHEDULE_OUTDATED, message)
    if applied.skipped_count is not None:
        change = publish_project_change(project, ProjectTopic.BOARD, ProjectTopic.TASK)
        return RescheduleUndo(change=change, skipped_count=applied.skipped_count)

    changes = [RescheduledTask.model_validate(change) for change in applied.changes]
    reversals = _list_reversals(project, changes)
    applied.skipped_count = len(changes) - len(reversals)
    applied.changes = []
    change = _write_changes(project, owner, ActivityType.PROJECT_RESCHEDULE_UNDONE, reversals)
    return RescheduleUndo(change=change, skipped_count=applied.skipped_count)


def _list_reversals(project: Project, changes: list[RescheduledTask]) -> list[RescheduledTask]:
    """Reverse the changes of the unfinished tasks that still have the reschedule's values.

    A reassigned task goes back only if it has not started and its previous assignee is a member.
    """
    columns = [getattr(Task, name) for name in TaskSchedule.model_fields]
    statement = select(Task.id, Task.status, *columns).where(
        Task.project_id == project.id, Task.status != TaskStatus.DONE
    )
    rows = {row.id: row for row in get_session().execute(statement)}
    assignable_ids = {None, *project.member_ids}

    def is_reversible(change: RescheduledTask) -> bool:
        row = rows.get(change.id)
        if row is None or TaskSchedule.model_validate(row) != change.after:
            return False
        if change.before.assignee_id == change.after.assignee_id:
            return True
        return row.status is TaskStatus.TODO and change.before.assignee_id in assignable_ids

    return [
        change.model_copy(update={"before": change.after, "after": change.before})
        for change in changes
        if is_reversible(change)
    ]


def _write_changes(
    project: Project, owner: User, activity_type: ActivityType, changes: list[RescheduledTask]
) -> ProjectChange:
    if changes:
        _write_schedules(changes)
        assigned_counts = Counter(
            change.after.assignee_id
            for change in changes
            if change.after.assignee_id and change.after.assignee_id != change.before.assignee_id
        )
        payload = {
            "name": project.name,
            "taskCount": len(changes),
            "taskCountsByAssigneeId": assigned_counts,
        }
        record_activity(project, owner, activity_type, project.id, payload)
        notify_assignees(project, owner, assigned_counts)
    return publish_project_change(
        project,
        ProjectTopic.FORECAST,
        ProjectTopic.DELIVERABLES,
        task_ids=[change.id for change in changes],
    )


def _write_schedules(changes: list[RescheduledTask]) -> None:
    """One statement that joins a JSON array is quicker than one statement per task."""
    records = to_json([{"id": change.id, **vars(change.after)} for change in changes]).decode()
    rows = func.json_populate_recordset(literal_column("NULL::tasks"), cast(literal(records), JSON))
    columns = rows.table_valued("id", *TaskSchedule.model_fields).columns
    values = {name: columns[name] for name in TaskSchedule.model_fields}
    statement = update(Task).where(Task.id == columns.id).values(values)
    get_session().execute(statement, execution_options={"synchronize_session": False})
