"""When a project will finish, in time nearly linear in its tasks and dependencies."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from planloom.planning.graph import TaskGraph
from planloom.planning.project_state import ProjectState, ProjectTask
from planloom.planning.work_calendar import WorkCalendar
from planloom.schema import MAX_DATE


@dataclass(frozen=True, slots=True)
class Forecast:
    finish_date: date | None
    """None when no remaining task has a date or an estimate."""
    days_to_spare: int | None
    """Calendar days from finish_date to the deadline; negative when late."""
    critical_task_ids: list[str]
    """The unfinished tasks without slack, earliest first."""
    delaying_task_id: str | None
    """The origin of the delay, when the finish is later than planned or than the deadline."""
    is_planned_late: bool = False
    """The delaying task is not behind and pushes no other task: its own dates miss the deadline."""


@dataclass(slots=True)
class _Projection:
    """The forecast of one task, in working-day indexes."""

    end: int
    """The last day of work."""
    remaining_days: int
    """The days that the task needs after its last dependency ends."""
    is_delayed: bool
    driver: int | None = None
    """The dependency that determines end, if any."""


def compute_forecast(project: ProjectState) -> Forecast:
    tasks, graph = project.build_unfinished_graph()
    if not tasks:
        end_dates = [task.completed_date or task.due_date for task in project.tasks]
        last_date = max(filter(None, end_dates), default=None)
        return Forecast(last_date, count_days_to_spare(last_date, project.deadline), [], None)

    calendar = WorkCalendar(project.working_weekdays)
    projections = [_project_task(task, project, calendar) for task in tasks]
    _propagate_delays(projections, graph)
    timed_indexes = [index for index, item in enumerate(projections) if item.remaining_days]
    if not timed_indexes:
        return Forecast(None, None, [], None)

    last_index = max(timed_indexes, key=lambda index: projections[index].end)
    finish = projections[last_index].end
    # A due date on a day off is later than the task's last working day.
    finish_date = max(
        calendar.get_date(min(finish, calendar.get_end_index(MAX_DATE))),
        max((task.due_date for task in tasks if task.due_date), default=date.min),
    )
    days_to_spare = count_days_to_spare(finish_date, project.deadline)
    assignee_predecessors = _list_assignee_predecessors(tasks, projections, calendar)
    critical_indexes = _find_critical_indexes(projections, graph, assignee_predecessors, finish)
    is_late = days_to_spare is not None and days_to_spare < 0
    delaying_index = _find_delay_origin(projections, critical_indexes, is_late)
    return Forecast(
        finish_date,
        days_to_spare,
        [tasks[index].id for index in critical_indexes],
        None if delaying_index is None else tasks[delaying_index].id,
        delaying_index == critical_indexes[-1] and not projections[critical_indexes[-1]].is_delayed,
    )


def count_days_to_spare(finish_date: date | None, deadline: date | None) -> int | None:
    return (deadline - finish_date).days if finish_date and deadline else None


def _project_task(task: ProjectTask, project: ProjectState, calendar: WorkCalendar) -> _Projection:
    """Forecast task from its own dates and today, without its dependencies."""
    duration = task.count_planned_days(calendar)
    if task.due_date:
        planned_end = calendar.get_end_index(task.due_date)
    elif task.start_date:
        planned_end = calendar.get_start_index(task.start_date) + duration - 1
    else:
        return _project_undated_task(task, calendar.get_start_index(project.earliest_work_date))

    remaining_days = 1 if task.is_started else duration
    # Comparing dates first keeps a task that is planned on a day off from counting as delayed.
    pending_date = task.due_date if task.is_started or duration == 1 else task.start_date
    if pending_date and pending_date >= project.today:
        return _Projection(planned_end, remaining_days, is_delayed=False)
    earliest_end = calendar.get_start_index(project.today) + remaining_days - 1
    return _Projection(max(planned_end, earliest_end), remaining_days, earliest_end > planned_end)


def _project_undated_task(task: ProjectTask, first_day: int) -> _Projection:
    """Start task on first_day. Without an estimate it takes no time and only relays delays."""
    if not task.estimate_days:
        return _Projection(end=0, remaining_days=0, is_delayed=False)
    duration = 1 if task.is_in_review else task.estimate_days
    return _Projection(first_day + duration - 1, 1 if task.is_started else duration, False)


def _propagate_delays(projections: Sequence[_Projection], graph: TaskGraph) -> None:
    for index in graph.topological_order:
        projection = projections[index]
        for predecessor in graph.predecessors[index]:
            end = projections[predecessor].end + projection.remaining_days
            if end > projection.end:
                projection.end = end
                projection.driver = predecessor
                projection.is_delayed = projections[predecessor].is_delayed


def _list_assignee_predecessors(
    tasks: Sequence[ProjectTask], projections: Sequence[_Projection], calendar: WorkCalendar
) -> list[list[int]]:
    """For each unstarted task, list its assignee's tasks that are due the working day before it.

    A list is ordered by projected end, and is shared by the tasks that start on one day.
    """
    indexes_by_end: defaultdict[tuple[str | None, int], list[int]] = defaultdict(list)
    for index, task in sorted(enumerate(tasks), key=lambda item: projections[item[0]].end):
        if task.assignee_id and task.due_date:
            indexes_by_end[task.assignee_id, calendar.get_end_index(task.due_date)].append(index)
    return [
        indexes_by_end.get((task.assignee_id, calendar.get_start_index(task.start_date) - 1), [])
        if task.start_date and not task.is_started
        else []
        for task in tasks
    ]


def _find_critical_indexes(
    projections: Sequence[_Projection],
    graph: TaskGraph,
    assignee_predecessors: Sequence[list[int]],
    finish: int,
) -> list[int]:
    """Search backwards from finish, through the predecessors that leave no working day free."""
    pending_indexes = [index for index, item in enumerate(projections) if item.end == finish]
    reached_indexes = set(pending_indexes)
    while pending_indexes:
        index = pending_indexes.pop()
        latest_end = projections[index].end - projections[index].remaining_days
        predecessors = list(graph.predecessors[index])
        # Removing the reached tasks from the shared list keeps the search from being quadratic.
        shared_indexes = assignee_predecessors[index]
        while shared_indexes and projections[shared_indexes[-1]].end >= latest_end:
            predecessors.append(shared_indexes.pop())
        for predecessor in predecessors:
            if predecessor not in reached_indexes and projections[predecessor].end >= latest_end:
                reached_indexes.add(predecessor)
                pending_indexes.append(predecessor)
    timed_indexes = (index for index in reached_indexes if projections[index].remaining_days)
    return sorted(timed_indexes, key=lambda index: (projections[index].end, index))


def _find_delay_origin(
    projections: Sequence[_Projection], critical_indexes: Sequence[int], is_late: bool
) -> int | None:
    """Return the first critical task that is behind, else the one whose dates set a late finish."""
    index = critical_indexes[-1]
    delayed_indexes = [index for index in critical_indexes if projections[index].is_delayed]
    if delayed_indexes and projections[delayed_indexes[-1]].end == projections[index].end:
        return delayed_indexes[0]
    if not is_late:
        return None
    while (driver := projections[index].driver) is not None:
        index = driver
    return index
