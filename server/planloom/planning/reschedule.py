"""New dates, and optionally new assignees, for the unfinished work of a running project."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from planloom.planning.allocation import Allocation, WorkRequest, allocate_work
from planloom.planning.forecast import Forecast, compute_forecast
from planloom.planning.project_state import ProjectState, ProjectTask
from planloom.planning.schemas import TeamMember
from planloom.planning.work_calendar import WorkCalendar


@dataclass(frozen=True, slots=True)
class TaskChange:
    task_id: str
    start_date: date
    due_date: date
    assignee_id: str | None
    assignment_reason: str | None
    """None when the assignee is unchanged."""


@dataclass(frozen=True, slots=True)
class Reschedule:
    changes: list[TaskChange]
    """One entry for each task whose dates or assignee differ."""
    previous_forecast: Forecast
    forecast: Forecast


def reschedule_project(
    project: ProjectState, team: Sequence[TeamMember], *, rebalance: bool = False
) -> Reschedule:
    """Schedule the unfinished tasks from today, or raise PlanningError.

    With rebalance, a task that has not started may get another assignee, or its first one.
    """
    calendar = WorkCalendar(project.working_weekdays)
    tasks, graph = project.build_unfinished_graph()
    start_date = project.earliest_work_date
    requests = [
        WorkRequest(
            duration=_count_remaining_days(task, start_date, calendar),
            assignee_id=task.assignee_id,
            is_assignable=rebalance and not task.is_started,
            title=task.title,
            step_texts=task.step_texts,
            skill_hints=task.skill_hints,
            previous_start_date=task.start_date or task.due_date,
            is_started=task.is_started,
        )
        for task in tasks
    ]
    allocations = allocate_work(requests, graph, team, calendar, start_date)

    first_work_date = calendar.get_date(calendar.get_start_index(start_date))
    changes, updated_tasks = [], []
    for task, allocation in zip(tasks, allocations, strict=True):
        updated = _apply_allocation(task, allocation, first_work_date)
        updated_tasks.append(updated)
        if updated != task:
            changes.append(
                TaskChange(
                    task.id,
                    updated.start_date or allocation.start_date,
                    allocation.due_date,
                    allocation.assignee_id,
                    allocation.assignment_reason,
                )
            )
    updated_tasks += [task for task in project.tasks if task.is_done]
    return Reschedule(
        changes, compute_forecast(project), compute_forecast(replace(project, tasks=updated_tasks))
    )


def _count_remaining_days(task: ProjectTask, start_date: date, calendar: WorkCalendar) -> int:
    """Return the working days that task still needs from start_date, at least 1."""
    planned_days = task.count_planned_days(calendar)
    if not task.is_started:
        return planned_days
    if task.due_date:
        days_until_due = calendar.count_working_days(start_date, task.due_date)
        return max(1, min(days_until_due, planned_days) if task.start_date else days_until_due)
    if task.is_in_review:
        return 1
    first_day = calendar.get_start_index(start_date)
    elapsed_days = first_day - calendar.get_start_index(task.start_date or start_date)
    return max(1, planned_days - max(0, elapsed_days))


def _apply_allocation(
    task: ProjectTask, allocation: Allocation, first_work_date: date
) -> ProjectTask:
    """A started task that continues without a pause keeps the date on which it started."""
    start_date = allocation.start_date
    if task.is_started and task.start_date and start_date == first_work_date:
        start_date = min(task.start_date, start_date)
    return replace(
        task,
        start_date=start_date,
        due_date=allocation.due_date,
        assignee_id=allocation.assignee_id,
    )
