"""Turns a preview into tasks. The caller holds the project's lock."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import insert

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.database import get_session
from planloom.deliverables.models import TaskDeliverable
from planloom.errors import ApiError, ErrorCode
from planloom.notifications.triggers import notify_assignees
from planloom.planning.reasons import CHOSEN_BY_OWNER
from planloom.planning.schemas import PlannedTask
from planloom.plans import previews
from planloom.plans.inputs import load_plan_inputs
from planloom.plans.models import PlanStatus
from planloom.plans.planning_errors import convert_planning_errors
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic
from planloom.tasks.models import Task, TaskDependency, TaskStatus
from planloom.tasks.positions import get_end_position
from planloom.tasks.service import require_task_capacity

_STALE_TOPICS = (ProjectTopic.PLAN, ProjectTopic.PROJECT, ProjectTopic.DELIVERABLES)
_COPIED_FIELDS = {
    "title",
    "description",
    "phase",
    "tech_steps",
    "risks",
    "skill_hints",
    "source_page",
    "estimate_days",
    "start_date",
    "due_date",
}


def accept_preview(project: Project, owner: User, version: str) -> ProjectChange:
    """Create exactly the tasks that the owner saw as version. Repeating the call creates none."""
    preview = previews.find_preview(project.id)
    if preview and preview.status is PlanStatus.ACCEPTED:
        return publish_project_change(project, *_STALE_TOPICS, ProjectTopic.BOARD)

    preview = previews.load_ready_preview(project)
    inputs = load_plan_inputs(project, preview.start_date)
    with convert_planning_errors():
        plan = previews.schedule_preview(preview, inputs)
    if previews.compute_version(plan) != version or not plan.tasks:
        message = f"version {version!r} is not the current preview, or the preview has no tasks"
        raise ApiError(ErrorCode.PLAN_CHANGED, message)
    require_task_capacity(project, len(plan.tasks))

    task_ids = _insert_tasks(project, sorted(plan.tasks, key=lambda task: task.start_date))
    if not inputs.existing_task_ids or plan.start_date < project.start_date:
        project.start_date = plan.start_date
    preview.status = PlanStatus.ACCEPTED
    preview.tasks = []
    preview.start_date = None
    task_counts = {item.member_id: item.task_count for item in plan.workload if item.task_count}
    record_activity(
        project,
        owner,
        ActivityType.PROJECT_PLAN_ACCEPTED,
        project.id,
        {"name": project.name, "taskCount": len(task_ids), "taskCountsByAssigneeId": task_counts},
    )
    notify_assignees(project, owner, {UUID(key): count for key, count in task_counts.items()})
    return publish_project_change(project, *_STALE_TOPICS, task_ids=task_ids)


def _insert_tasks(project: Project, tasks: Sequence[PlannedTask]) -> list[UUID]:
    # The app chose the ids of added tasks, and they are unique only within the preview.
    ids = {task.id: uuid4() for task in tasks}
    first_position = get_end_position(project.id, TaskStatus.TODO)
    task_rows = [
        task.model_dump(include=_COPIED_FIELDS, by_alias=False)
        | {
            "id": ids[task.id],
            "project_id": project.id,
            "creator_id": project.owner_id,
            "assignee_id": UUID(task.assignee_id),
            "assignment_reason": _get_shared_reason(task),
            "position": first_position + index,
        }
        for index, task in enumerate(tasks)
    ]
    dependency_rows = [
        {"project_id": project.id, "task_id": ids[task.id], "depends_on_id": ids[other_id]}
        for task in tasks
        for other_id in task.depends_on
    ]
    link_rows = [
        {"task_id": ids[task.id], "deliverable_id": UUID(deliverable_id)}
        for task in tasks
        for deliverable_id in task.deliverables
    ]
    # Without render_nulls, SQLAlchemy starts a new batch at each row whose null columns differ.
    options = {"render_nulls": True}
    session = get_session()
    session.execute(insert(Task), task_rows, execution_options=options)
    if dependency_rows:
        session.execute(insert(TaskDependency), dependency_rows)
    if link_rows:
        session.execute(insert(TaskDeliverable), link_rows)
    return list(ids.values())


def _get_shared_reason(task: PlannedTask) -> str:
    """CHOSEN_BY_OWNER addresses the owner, whereas every member reads a task's reason."""
    return "" if task.assignment_reason == CHOSEN_BY_OWNER else task.assignment_reason
