"""Serial schedule generation: each job in turn takes the earliest gap that fits it."""

from collections.abc import Mapping, Sequence

from planloom.planning.errors import PlanningError, PlanningErrorCode
from planloom.planning.scheduler.problem import Candidate, Problem, Schedule

# Small enough that start day and load only break ties between candidates.
_TIE_BREAK_WEIGHT = 0.001
_STARTED_PRIORITY = -1e9


def find_free_start(timeline: int, earliest_start: int, duration: int) -> int:
    """Return the first day from earliest_start that begins duration free days in timeline."""
    blocked = timeline >> earliest_start
    if not blocked:
        return earliest_start
    # Spread each busy bit over the duration - 1 days before it, doubling the width each time.
    width = 1
    while width * 2 <= duration:
        blocked |= blocked >> width
        width *= 2
    blocked |= blocked >> (duration - width)
    return earliest_start + (blocked ^ (blocked + 1)).bit_length() - 1


def order_jobs(problem: Problem, priorities: Sequence[float]) -> list[int]:
    """Sort the jobs by ascending priority, running ones first, each after its predecessors."""
    keys = list(priorities)
    for index in problem.running_indexes:
        keys[index] = _STARTED_PRIORITY + (problem.jobs[index].previous_start or 0)
    predecessors = problem.graph.predecessors
    for index in problem.graph.topological_order:
        for predecessor in predecessors[index]:
            if keys[predecessor] > keys[index]:
                keys[index] = keys[predecessor]
    # The sort is stable, so a job with its predecessor's key stays behind it.
    return sorted(problem.graph.topological_order, key=keys.__getitem__)


def place_jobs(
    problem: Problem,
    order: Sequence[int],
    assignments: Sequence[Candidate | None],
    open_choices: Mapping[int, Sequence[Candidate]],
    target_length: int = 0,
) -> Schedule:
    """Schedule the jobs in order.

    A job keeps its entry of assignments unless it is in open_choices. Then it takes the candidate
    with the least sum of penalty and days by which its dependency chain overruns target_length.
    """
    durations, predecessors = problem.durations, problem.graph.predecessors
    chosen = list(assignments)
    timelines = list(problem.bookings)
    loads = _sum_loads(problem, assignments) if open_choices else []
    starts = [0] * len(durations)
    ends = [0] * len(durations)
    for index in order:
        duration = durations[index]
        start = 0
        for predecessor in predecessors[index]:
            if ends[predecessor] > start:
                start = ends[predecessor]
        choice = chosen[index]
        if index in open_choices:
            if choice:
                loads[choice.member] -= duration
            latest_start = target_length - problem.tail_lengths[index]
            choice = chosen[index] = _choose_candidate(
                open_choices[index], timelines, loads, start, latest_start, duration
            )
            loads[choice.member] += duration
        if choice:
            start = find_free_start(timelines[choice.member], start, duration)
            timelines[choice.member] |= ((1 << duration) - 1) << start
        starts[index] = start
        ends[index] = start + duration
        if ends[index] > problem.max_length:
            raise PlanningError(
                PlanningErrorCode.SCHEDULE_TOO_LONG,
                f"The schedule exceeds the {problem.max_length} working days left in the calendar.",
            )
    return Schedule(starts, chosen, timelines, max(ends, default=0))


def compact_schedule(problem: Problem, schedule: Schedule) -> Schedule:
    """Pack the jobs against the end, then against the start, which closes gaps.

    The backward pass ignores bookings, because it only yields the order of the forward pass.
    """
    durations, successors = problem.durations, problem.successors
    ends = [start + duration for start, duration in zip(schedule.starts, durations, strict=True)]
    timelines = [0] * len(problem.bookings)
    days_before_finish = [0] * len(durations)
    for index in sorted(range(len(ends)), key=ends.__getitem__, reverse=True):
        duration = durations[index]
        offset = 0
        for successor in successors[index]:
            if days_before_finish[successor] > offset:
                offset = days_before_finish[successor]
        if choice := schedule.assignments[index]:
            offset = find_free_start(timelines[choice.member], offset, duration)
            timelines[choice.member] |= ((1 << duration) - 1) << offset
        days_before_finish[index] = offset + duration
    order = order_jobs(problem, [-days for days in days_before_finish])
    compacted = place_jobs(problem, order, schedule.assignments, {})
    return compacted if compacted.length <= schedule.length else schedule


def _sum_loads(problem: Problem, assignments: Sequence[Candidate | None]) -> list[int]:
    loads = [booking.bit_count() for booking in problem.bookings]
    for choice, duration in zip(assignments, problem.durations, strict=True):
        if choice:
            loads[choice.member] += duration
    return loads


def _choose_candidate(
    candidates: Sequence[Candidate],
    timelines: Sequence[int],
    loads: Sequence[int],
    earliest_start: int,
    latest_start: int,
    duration: int,
) -> Candidate:
    best_candidate, best_cost = candidates[0], float("inf")
    for candidate in candidates:
        penalty, member = candidate
        if penalty >= best_cost:
            break
        start = find_free_start(timelines[member], earliest_start, duration)
        cost = penalty + _TIE_BREAK_WEIGHT * (start - earliest_start + loads[member])
        if start > latest_start:
            cost += start - latest_start
        if cost < best_cost:
            best_candidate, best_cost = candidate, cost
    return best_candidate
