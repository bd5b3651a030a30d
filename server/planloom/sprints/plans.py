"""Proposes sprints for the unfinished tasks that have none, and applies the proposal."""

import re
from collections import deque
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import func, select

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.database import get_session
from planloom.planning.work_calendar import WorkCalendar
from planloom.projects.models import Project
from planloom.realtime.schemas import ProjectChange
from planloom.sprints.access import find_sprint, get_open_sprint
from planloom.sprints.models import SprintState
from planloom.sprints.periods import Period, generate_periods
from planloom.sprints.schemas import SprintPlan, SprintProposal
from planloom.sprints.service import assign_tasks, insert_sprint, publish_sprint_change
from planloom.tasks.models import Task, TaskStatus

_IS_UNPLANNED = Task.sprint_id.is_(None) & (Task.status != TaskStatus.DONE)


@dataclass(frozen=True)
class _DatedTask:
    id: UUID
    start_date: date
    # The last working day on or before the due date.
    finish_date: date


def propose_sprints(project: Project, week_count: int, today: date) -> SprintPlan:
    """Put each task in the sprint in which it is due, and an overdue one in the first sprint."""
    tasks, undated_count = _load_unplanned_tasks(project)
    sprints_by_id = {sprint.id: sprint for sprint in project.sprints}
    closed_ids = {sprint.id for sprint in project.sprints if sprint.state is SprintState.CLOSED}
    periods = generate_periods(
        max(today, min((task.start_date for task in tasks), default=today)),
        [Period(sprint.start_date, sprint.end_date, sprint.id) for sprint in project.sprints],
        week_count,
        project.working_weekdays,
    )
    open_periods = (period for period in periods if period.sprint_id not in closed_ids)
    numbers = count(_get_last_number(project) + 1)
    proposals = [
        SprintProposal(
            id=period.sprint_id or uuid4(),
            is_new=period.sprint_id is None,
            name=(
                sprints_by_id[period.sprint_id].name
                if period.sprint_id
                else f"Sprint {next(numbers)}"
            ),
            start_date=period.start_date,
            end_date=period.end_date,
            task_ids=task_ids,
        )
        for period, task_ids in _fill_periods(open_periods, tasks)
    ]
    return SprintPlan(sprints=proposals, undated_task_count=undated_count)


def apply_proposals(
    project: Project, actor: User, proposals: list[SprintProposal]
) -> ProjectChange:
    """Create and fill the sprints. A task that has been done or given a sprint since is skipped."""
    previous_count = len(project.sprints)
    task_ids = []
    for proposal in proposals:
        if proposal.is_new and find_sprint(project, proposal.id) is None:
            sprint = insert_sprint(project, proposal)
        else:
            sprint = get_open_sprint(project, proposal.id)
        task_ids += assign_tasks(project, sprint, _IS_UNPLANNED, Task.id.in_(proposal.task_ids))
    sprint_count = len(project.sprints) - previous_count
    if sprint_count or task_ids:
        payload = {"name": project.name, "sprintCount": sprint_count, "taskCount": len(task_ids)}
        record_activity(project, actor, ActivityType.PROJECT_SPRINTS_PLANNED, project.id, payload)
    return publish_sprint_change(project, task_ids)


def _load_unplanned_tasks(project: Project) -> tuple[list[_DatedTask], int]:
    """Return the tasks that have a date, earliest finish first, and the number without one."""
    calendar = WorkCalendar(project.working_weekdays)
    due_date = func.coalesce(Task.due_date, Task.start_date)
    statement = (
        select(Task.id, Task.start_date, due_date)
        .where(Task.project_id == project.id, _IS_UNPLANNED)
        .order_by(due_date, Task.position)
    )
    rows = get_session().execute(statement).all()
    tasks = []
    for task_id, start_date, end_date in rows:
        if end_date is not None:
            finish_date = calendar.get_date(calendar.get_end_index(end_date))
            tasks.append(
                _DatedTask(task_id, min(start_date or finish_date, finish_date), finish_date)
            )
    return tasks, len(rows) - len(tasks)


def _fill_periods(
    periods: Iterable[Period], tasks: list[_DatedTask]
) -> Iterator[tuple[Period, list[UUID]]]:
    """Yield each period in which a task finishes, with the ids of those tasks."""
    remaining_tasks = deque(tasks)
    for period in periods:
        task_ids = []
        while remaining_tasks and remaining_tasks[0].finish_date <= period.end_date:
            task_ids.append(remaining_tasks.popleft().id)
        if task_ids:
            yield period, task_ids
        if not remaining_tasks:
            return


def _get_last_number(project: Project) -> int:
    matches = (re.fullmatch(r"Sprint (\d{1,4})", sprint.name) for sprint in project.sprints)
    return max((int(match[1]) for match in matches if match), default=len(project.sprints))
