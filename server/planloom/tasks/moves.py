"""Moves a task to a column, or within one."""

from datetime import datetime
from uuid import UUID

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.errors import ApiError, ErrorCode
from planloom.github.outbound import queue_state_change
from planloom.notifications.triggers import notify_unblocked_assignees
from planloom.projects.access import is_member
from planloom.projects.models import Project
from planloom.tasks.dependencies import require_finished_dependencies
from planloom.tasks.models import Task, TaskStatus
from planloom.tasks.positions import get_end_position, reserve_position


def move_task(
    project: Project,
    task: Task,
    actor: User | None,
    status: TaskStatus,
    *,
    position: float | None = None,
    moved_at: datetime | None = None,
) -> list[UUID]:
    """Apply the move unless a later one was applied, and return the ids of the cards to publish.

    The caller holds the project's lock and has checked the actor's right. A refusal, task_locked
    or stale_move, is raised before any write. moved_at is when the actor made the move.
    actor is None for a move that comes from GitHub.
    """
    if task.status is TaskStatus.TODO and status is not TaskStatus.TODO:
        require_finished_dependencies(task)

    now = get_now()
    moved_at = min(moved_at or now, now)
    if task.status_updated_at is not None:
        if status is task.status and moved_at <= task.status_updated_at:
            # A replay, or an older move that agrees with the latest one.
            return [task.id]
        if moved_at < task.status_updated_at:
            message = f"Task {task.id} was moved at {task.status_updated_at}, after updatedAt"
            raise ApiError(ErrorCode.STALE_MOVE, message, {"status": task.status.value})

    if status is TaskStatus.DONE and task.status is not TaskStatus.DONE:
        notify_unblocked_assignees(actor, task)
    neighbour_ids: list[UUID] = []
    if position is None:
        task.position = get_end_position(project.id, status)
    else:
        task.position, neighbour_ids = reserve_position(task, status, position)
    if status is not task.status:
        if TaskStatus.DONE in (task.status, status):
            task.was_reopened = task.status is TaskStatus.DONE
            _unassign_former_member(task, actor)
            if actor and task.github_issue_number is not None:
                queue_state_change(project, task)
        record_activity(
            project,
            actor,
            ActivityType.TASK_MOVED if actor else ActivityType.TASK_GITHUB_MOVED,
            task.id,
            {"title": task.title, "fromStatus": task.status, "toStatus": status},
        )
    task.status = status
    task.status_updated_at = moved_at
    return [task.id, *neighbour_ids]


def _unassign_former_member(task: Task, actor: User | None) -> None:
    """A former member keeps only done tasks, so reopening one takes it from them."""
    assignee_id = task.assignee_id
    if not task.was_reopened or assignee_id is None or (actor and actor.id == assignee_id):
        return
    if not is_member(task.project_id, assignee_id):
        task.assignee_id = None
        task.assignment_reason = ""
