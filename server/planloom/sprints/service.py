"""Creates, edits, starts, closes and deletes sprints. The caller holds the project's lock.

The table's constraints guarantee the rules. The checks here run first to name the other sprint.
"""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, update

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_today
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode, InvalidFieldError, require_count_limit
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic
from planloom.sprints.access import find_sprint, get_open_sprint, require_open_sprint
from planloom.sprints.models import MAX_SPRINT_COUNT, Sprint, SprintState
from planloom.sprints.schemas import ProjectSprint, SprintCreation, SprintProposal, SprintUpdate
from planloom.tasks.models import Task, TaskStatus


def add_sprint(project: Project, actor: User, creation: SprintCreation) -> ProjectChange:
    sprint = find_sprint(project, creation.id)
    if sprint is None:
        sprint = insert_sprint(project, creation)
        record_activity(
            project, actor, ActivityType.SPRINT_CREATED, sprint.id, {"name": sprint.name}
        )
    else:
        # A retry, whose values the user may have edited since the first request.
        require_open_sprint(sprint)
        if _set_values(project, sprint, creation.name, creation.start_date, creation.end_date):
            record_activity(
                project, actor, ActivityType.SPRINT_UPDATED, sprint.id, {"name": sprint.name}
            )
    is_chosen = Task.id.in_(creation.task_ids)
    task_ids = assign_tasks(project, sprint, is_chosen)
    task_ids += assign_tasks(project, None, Task.sprint_id == sprint.id, ~is_chosen)
    return publish_sprint_change(project, task_ids)


def edit_sprint(project: Project, sprint: Sprint, actor: User, edit: SprintUpdate) -> ProjectChange:
    if edit.added_task_ids:
        require_open_sprint(sprint)
    has_new_values = _set_values(
        project,
        sprint,
        edit.name or sprint.name,
        edit.start_date or sprint.start_date,
        edit.end_date or sprint.end_date,
    )
    task_ids = assign_tasks(project, sprint, Task.id.in_(edit.added_task_ids))
    is_removed = Task.id.in_(edit.removed_task_ids)
    task_ids += assign_tasks(project, None, Task.sprint_id == sprint.id, is_removed)
    if has_new_values or task_ids:
        record_activity(
            project, actor, ActivityType.SPRINT_UPDATED, sprint.id, {"name": sprint.name}
        )
    return publish_sprint_change(project, task_ids)


def activate_sprint(project: Project, sprint: Sprint, actor: User) -> ProjectChange:
    require_open_sprint(sprint)
    if sprint.state is SprintState.PLANNED:
        for other in project.sprints:
            if other.state is SprintState.ACTIVE:
                message = f"Sprint {sprint.id} cannot start while sprint {other.id} is active"
                raise _build_conflict(ErrorCode.ANOTHER_SPRINT_ACTIVE, message, other)
        sprint.state = SprintState.ACTIVE
        record_activity(
            project, actor, ActivityType.SPRINT_STARTED, sprint.id, {"name": sprint.name}
        )
    return publish_sprint_change(project)


def finish_sprint(
    project: Project, sprint: Sprint, actor: User, next_sprint_id: UUID | None
) -> ProjectChange:
    """Close the sprint. It keeps its done tasks, and the rest move to next_sprint_id.

    A sprint that is closed early ends today, which frees its remaining days for the next one.
    """
    if sprint.state is SprintState.CLOSED:
        return publish_sprint_change(project)
    if sprint.state is SprintState.PLANNED:
        raise ApiError(ErrorCode.SPRINT_NOT_STARTED, f"Sprint {sprint.id} has not started")
    sprint.state = SprintState.CLOSED
    sprint.end_date = max(sprint.start_date, min(sprint.end_date, get_today(actor.time_zone)))
    next_sprint = get_open_sprint(project, next_sprint_id) if next_sprint_id else None
    task_ids = assign_tasks(
        project, next_sprint, Task.sprint_id == sprint.id, Task.status != TaskStatus.DONE
    )
    sprint.carried_over_count = len(task_ids)
    payload = {"name": sprint.name, "carriedOverCount": len(task_ids)}
    record_activity(project, actor, ActivityType.SPRINT_CLOSED, sprint.id, payload)
    return publish_sprint_change(project, task_ids)


def remove_sprint(project: Project, sprint: Sprint, actor: User) -> ProjectChange:
    task_ids = assign_tasks(project, None, Task.sprint_id == sprint.id)
    record_activity(project, actor, ActivityType.SPRINT_DELETED, sprint.id, {"name": sprint.name})
    project.sprints.remove(sprint)
    return publish_sprint_change(project, task_ids)


def insert_sprint(project: Project, values: SprintCreation | SprintProposal) -> Sprint:
    require_count_limit(
        ErrorCode.SPRINT_LIMIT_EXCEEDED, "sprints", len(project.sprints) + 1, MAX_SPRINT_COUNT
    )
    if get_session().get(Sprint, values.id) is not None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"id {values.id} belongs to another sprint")
    sprint = Sprint(id=values.id)
    _set_values(project, sprint, values.name, values.start_date, values.end_date)
    project.sprints.append(sprint)
    return sprint


def assign_tasks(
    project: Project, sprint: Sprint | None, *conditions: ColumnElement[bool]
) -> list[UUID]:
    """Move the project's matching tasks to sprint, and return the ids of those that changed."""
    sprint_id = sprint.id if sprint else None
    statement = (
        update(Task)
        .where(Task.project_id == project.id, Task.sprint_id.is_distinct_from(sprint_id))
        .where(*conditions)
        .values(sprint_id=sprint_id)
        .returning(Task.id)
    )
    return list(get_session().scalars(statement))


def publish_sprint_change(project: Project, task_ids: Collection[UUID] = ()) -> ProjectChange:
    # The sprints are part of the project's detail.
    return publish_project_change(project, ProjectTopic.PROJECT, task_ids=task_ids)


def _set_values(
    project: Project, sprint: Sprint, name: str, start_date: date, end_date: date
) -> bool:
    """Check and store the values, and return whether any of them is new."""
    if end_date < start_date:
        raise InvalidFieldError("endDate", f"{end_date} is before startDate {start_date}")
    for other in project.sprints:
        if other is not sprint and other.start_date <= end_date and start_date <= other.end_date:
            message = f"The dates {start_date} to {end_date} overlap sprint {other.id}"
            raise _build_conflict(ErrorCode.SPRINT_OVERLAP, message, other)
    previous_values = (sprint.name, sprint.start_date, sprint.end_date)
    sprint.name, sprint.start_date, sprint.end_date = name, start_date, end_date
    return previous_values != (name, start_date, end_date)


def _build_conflict(code: ErrorCode, message: str, other: Sprint) -> ApiError:
    return ApiError(code, message, ProjectSprint.model_validate(other).model_dump(mode="json"))
