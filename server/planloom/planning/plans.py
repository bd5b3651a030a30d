"""Turns drafts into a plan, and re-dates a preview that the owner has edited."""

from collections import Counter
from collections.abc import Collection, Sequence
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

_DRAFT_FIELDS = tuple(TaskDraft.model_fields)


def build_plan(drafts: Sequence[TaskDraft], context: PlanContext) -> Plan:
    """Assign and date drafts, or raise PlanningError."""
    # The fields of a draft are already validated.
    tasks = [EditedTask.model_construct(**_get_draft_fields(draft)) for draft in drafts]
    return revise_plan(tasks, context)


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
    requests = [
        WorkRequest(
            duration=task.estimate_days,
            assignee_id=task.assignee_id,
            is_assignable=not task.assignee_id,
            title=task.title,
            step_texts=[step.text for step in task.tech_steps],
            skill_hints=task.skill_hints,
            previous_start_date=task.start_date,
        )
        for task in tasks
    ]
    calendar = WorkCalendar(context.working_weekdays)
    allocations = allocate_work(
        requests, build_graph(tasks), context.team, calendar, context.start_date, context.bookings
    )
    return _assemble_plan(tasks, allocations, context, calendar)


def _get_draft_fields(task: TaskDraft) -> dict[str, Any]:
    return {name: getattr(task, name) for name in _DRAFT_FIELDS}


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


def _assemble_plan(
    tasks: Sequence[EditedTask],
    allocations: Sequence[Allocation],
    context: PlanContext,
    calendar: WorkCalendar,
) -> Plan:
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
        PlannedTask.model_construct(
            **_get_draft_fields(task),
            assignee_id=item.assignee_id,
            assignment_reason=_choose_reason(task, item),
            start_date=item.start_date,
            due_date=item.due_date,
            is_critical=task.id in critical_ids,
        )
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


def _choose_reason(task: EditedTask, allocation: Allocation) -> str:
    if task.assignee_id:
        return task.assignment_reason or CHOSEN_BY_OWNER
    return allocation.assignment_reason or ""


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
