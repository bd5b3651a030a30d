"""Turns drafts into a plan, and re-dates a preview that the owner has edited."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from datetime import date
from typing import Any

from planloom.planning.allocation import Allocation, WorkRequest, allocate_work
from planloom.planning.drafts import MAX_DEPENDENCY_COUNT, TaskDraft
from planloom.planning.errors import PlanningError, PlanningErrorCode
from planloom.planning.forecast import compute_forecast
from planloom.planning.graph import build_graph
from planloom.planning.project_state import ProjectState, ProjectTask
from planloom.planning.reasons import CHOSEN_BY_OWNER
from planloom.planning.schemas import EditedTask, MemberWorkload, Plan, PlanContext, PlannedTask
from planloom.planning.work_calendar import WorkCalendar


def build_plan(drafts: Sequence[TaskDraft], context: PlanContext) -> Plan:
    """Assign and date drafts, or raise PlanningError."""
    return _create_plan(drafts, [_create_request(draft) for draft in drafts], {}, context)


def revise_plan(
    tasks: Sequence[EditedTask], context: PlanContext, deleted_task_ids: Collection[str] = ()
) -> Plan:
    """Date an edited preview, or raise PlanningError.

    A task keeps its assignee and reason, and gets them if it has none. A deleted task is still in
    tasks, so that its dependents can inherit its dependencies.
    """
    if deleted_task_ids:
        tasks = _delete_tasks(tasks, set(deleted_task_ids))
    _check_assignees(tasks, context)
    requests = [_create_request(task, task.assignee_id, task.start_date) for task in tasks]
    kept_reasons = {
        task.id: task.assignment_reason or CHOSEN_BY_OWNER for task in tasks if task.assignee_id
    }
    return _create_plan(tasks, requests, kept_reasons, context)


def _create_request(
    task: TaskDraft, assignee_id: str | None = None, start_date: date | None = None
) -> WorkRequest:
    return WorkRequest(
        duration=task.estimate_days,
        assignee_id=assignee_id,
        is_assignable=not assignee_id,
        title=task.title,
        step_texts=[step.text for step in task.tech_steps],
        skill_hints=task.skill_hints,
        previous_start_date=start_date,
    )


def _check_assignees(tasks: Sequence[EditedTask], context: PlanContext) -> None:
    member_ids = {member.id for member in context.team}
    for task in tasks:
        if task.assignee_id and task.assignee_id not in member_ids:
            raise PlanningError(
                PlanningErrorCode.UNKNOWN_MEMBER,
                f"Assignee {task.assignee_id!r} of task {task.id!r} is not in the team.",
                [task.id],
            )


def _delete_tasks(tasks: Sequence[EditedTask], deleted_ids: set[str]) -> list[EditedTask]:
    if unknown_ids := sorted(deleted_ids - {task.id for task in tasks}):
        raise PlanningError(
            PlanningErrorCode.UNKNOWN_TASK, f"Deleted ids {unknown_ids} are unknown.", unknown_ids
        )
    dependencies: dict[str, list[str]] = {}
    for index in build_graph(tasks).topological_order:
        task = tasks[index]
        inherited_ids = (
            inherited_id
            for task_id in task.depends_on
            for inherited_id in (dependencies[task_id] if task_id in deleted_ids else [task_id])
        )
        dependencies[task.id] = list(dict.fromkeys(inherited_ids))
        if len(dependencies[task.id]) > MAX_DEPENDENCY_COUNT:
            raise PlanningError(
                PlanningErrorCode.TOO_MANY_DEPENDENCIES,
                f"Task {task.id!r} would have more than {MAX_DEPENDENCY_COUNT} dependencies.",
                [task.id],
            )
    return [
        task.model_copy(update={"depends_on": dependencies[task.id]})
        for task in tasks
        if task.id not in deleted_ids
    ]


def _create_plan(
    tasks: Sequence[TaskDraft],
    requests: Sequence[WorkRequest],
    kept_reasons: Mapping[str, str],
    context: PlanContext,
) -> Plan:
    calendar = WorkCalendar(context.working_weekdays)
    allocations = allocate_work(
        requests, build_graph(tasks), context.team, calendar, context.start_date, context.bookings
    )
    pairs = list(zip(tasks, allocations, strict=True))
    dated_tasks = [
        ProjectTask(
            task.id,
            start_date=item.start_date,
            due_date=item.due_date,
            depends_on=task.depends_on,
            assignee_id=item.assignee_id,
        )
        for task, item in pairs
    ]
    forecast = compute_forecast(
        ProjectState(
            dated_tasks,
            today=context.start_date,
            deadline=context.deadline,
            working_weekdays=context.working_weekdays,
        )
    )
    critical_ids = set(forecast.critical_task_ids)
    planned_tasks = [
        _create_planned_task(task, item, kept_reasons.get(task.id), task.id in critical_ids)
        for task, item in pairs
    ]
    start_date = min((item.start_date for item in allocations), default=context.start_date)
    finish_date = forecast.finish_date
    covered = {text for task in tasks for text in task.deliverables}
    covered.update(context.covered_deliverables)
    return Plan(
        deliverables=context.deliverables,
        uncovered_deliverables=[text for text in context.deliverables if text not in covered],
        tasks=planned_tasks,
        start_date=start_date,
        finish_date=finish_date,
        deadline=context.deadline,
        days_to_spare=forecast.days_to_spare,
        working_day_count=calendar.count_working_days(start_date, finish_date or date.min),
        workload=_sum_workload(planned_tasks, context),
    )


def _create_planned_task(
    task: TaskDraft, allocation: Allocation, kept_reason: str | None, is_critical: bool
) -> PlannedTask:
    fields: dict[str, Any] = vars(task) | {
        "assignee_id": allocation.assignee_id,
        "assignment_reason": kept_reason or allocation.assignment_reason or "",
        "start_date": allocation.start_date,
        "due_date": allocation.due_date,
        "is_critical": is_critical,
    }
    # The fields of task are already validated.
    return PlannedTask.model_construct(**fields)


def _sum_workload(tasks: Sequence[PlannedTask], context: PlanContext) -> list[MemberWorkload]:
    task_counts = Counter(task.assignee_id for task in tasks)
    day_counts: Counter[str | None] = Counter()
    for task in tasks:
        day_counts[task.assignee_id] += task.estimate_days
    return [
        MemberWorkload(
            member_id=member.id, day_count=day_counts[member.id], task_count=task_counts[member.id]
        )
        for member in context.team
    ]
