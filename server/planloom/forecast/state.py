"""Loads projects in the form that the forecast and the reschedule read."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Text, any_, bindparam, cast, func, select

from planloom.clock import get_today
from planloom.database import get_session
from planloom.planning.project_state import ProjectState, ProjectTask
from planloom.projects.models import Project
from planloom.tasks.models import Task, TaskDependency, TaskStatus

_SELECT_TASKS = (
    select(
        Task.project_id,
        cast(Task.id, Text).label("id"),
        cast(Task.assignee_id, Text).label("assignee_id"),
        Task.title,
        Task.status,
        Task.status_updated_at,
        Task.start_date,
        Task.due_date,
        Task.estimate_days,
        func.array(
            select(cast(TaskDependency.depends_on_id, Text))
            .where(TaskDependency.task_id == Task.id)
            .order_by(TaskDependency.depends_on_id)
            .scalar_subquery()
        ).label("depends_on"),
    )
    .where(Task.project_id == any_(bindparam("project_ids")))
    # The scheduler breaks ties by order, so the order must not change when a card moves.
    .order_by(Task.created_at, Task.id)
)


def load_project_states(projects: Sequence[Project], time_zone: str) -> dict[UUID, ProjectState]:
    """Return the states by project id, in one query. time_zone determines today.

    The tasks have no step_texts or skill_hints, which only rebalancing reads.
    """
    zone = ZoneInfo(time_zone)
    tasks: dict[UUID, list[ProjectTask]] = {project.id: [] for project in projects}
    for row in get_session().execute(_SELECT_TASKS, {"project_ids": list(tasks)}):
        completed_at = row.status_updated_at if row.status is TaskStatus.DONE else None
        tasks[row.project_id].append(
            ProjectTask(
                id=row.id,
                status=row.status,
                start_date=row.start_date,
                due_date=row.due_date,
                estimate_days=row.estimate_days,
                depends_on=row.depends_on,
                completed_date=completed_at.astimezone(zone).date() if completed_at else None,
                assignee_id=row.assignee_id,
                title=row.title,
            )
        )
    today = get_today(time_zone)
    return {
        project.id: ProjectState(
            tasks[project.id], today, project.start_date, project.deadline, project.working_weekdays
        )
        for project in projects
    }


def load_project_state(project: Project, time_zone: str) -> ProjectState:
    return load_project_states([project], time_zone)[project.id]
