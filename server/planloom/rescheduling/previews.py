"""Computes what a reschedule would change."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.forecast.state import load_project_state
from planloom.planning.project_state import ProjectState, ProjectTask
from planloom.planning.reschedule import TaskChange, reschedule_project
from planloom.planning.work_calendar import WorkCalendar
from planloom.plans.digests import compute_digest
from planloom.plans.inputs import list_team_members
from planloom.plans.planning_errors import convert_planning_errors
from planloom.projects.models import Project
from planloom.rescheduling.models import AppliedReschedule
from planloom.rescheduling.schemas import (
    RescheduledTask,
    ReschedulePreview,
    TaskSchedule,
    UndoableReschedule,
)
from planloom.tasks.models import Task, TaskStatus


def build_preview(project: Project, owner: User, *, rebalance: bool) -> ReschedulePreview:
    state = load_project_state(project, owner.time_zone)
    if rebalance:
        state = _add_skill_texts(project, state)
    with convert_planning_errors():
        result = reschedule_project(state, list_team_members(project), rebalance=rebalance)

    tasks = {task.id: task for task in state.tasks}
    reasons = _load_reasons(project)
    changes = [
        _describe_change(change, tasks[change.task_id], reasons.get(change.task_id, ""))
        for change in sorted(result.changes, key=lambda item: (item.start_date, item.due_date))
    ]
    calendar = WorkCalendar(state.working_weekdays)
    applied = get_session().get(AppliedReschedule, project.id)
    is_undoable = applied is not None and applied.skipped_count is None
    return ReschedulePreview(
        version=compute_digest([state.tasks, changes]),
        start_date=calendar.get_date(calendar.get_start_index(state.earliest_work_date)),
        previous_finish_date=result.previous_forecast.finish_date,
        finish_date=result.forecast.finish_date,
        days_to_spare=result.forecast.days_to_spare,
        unfinished_task_count=sum(not task.is_done for task in state.tasks),
        changes=changes,
        undoable=UndoableReschedule.model_validate(applied) if is_undoable else None,
    )


def _add_skill_texts(project: Project, state: ProjectState) -> ProjectState:
    statement = select(Task.id, Task.tech_steps, Task.skill_hints).where(
        Task.project_id == project.id, Task.status != TaskStatus.DONE
    )
    texts: dict[str, dict[str, Any]] = {
        str(task_id): {"step_texts": [step["text"] for step in steps], "skill_hints": skill_hints}
        for task_id, steps, skill_hints in get_session().execute(statement)
    }
    return replace(state, tasks=[replace(task, **texts.get(task.id, {})) for task in state.tasks])


def _load_reasons(project: Project) -> dict[str, str]:
    statement = select(Task.id, Task.assignment_reason).where(
        Task.project_id == project.id, Task.assignment_reason != ""
    )
    return {str(task_id): reason for task_id, reason in get_session().execute(statement)}


def _describe_change(change: TaskChange, task: ProjectTask, reason: str) -> RescheduledTask:
    return RescheduledTask(
        id=UUID(task.id),
        title=task.title,
        before=_build_schedule(task, reason),
        after=_build_schedule(change, change.assignment_reason or reason),
    )


def _build_schedule(source: ProjectTask | TaskChange, reason: str) -> TaskSchedule:
    return TaskSchedule(
        start_date=source.start_date,
        due_date=source.due_date,
        assignee_id=UUID(source.assignee_id) if source.assignee_id else None,
        assignment_reason=reason,
    )
