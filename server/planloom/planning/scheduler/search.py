"""A seeded local search over job orders and assignments, bounded by a count of iterations."""

from collections.abc import Sequence
from random import Random

from planloom.planning.scheduler.placement import compact_schedule, order_jobs, place_jobs
from planloom.planning.scheduler.problem import Candidate, Problem, Schedule

# Divided by the cubed job count: an iteration costs more, and gains less, in a large problem.
_ITERATION_BUDGET = 6_000_000
_MAX_ITERATION_COUNT = 400
_MAX_REOPENED_JOB_COUNT = 12
# Continuing from a slightly worse schedule lets the search leave a local minimum.
_ACCEPTED_LOSS_DAYS = 1

Choices = Sequence[Sequence[Candidate]]


def search_schedule(problem: Problem, choices: Choices, initial: Schedule | None) -> Schedule:
    """Minimize Schedule.cost, assigning job n among choices[n]. A tie keeps initial."""
    lower_bound = compute_lower_bound(problem, choices)
    schedules = [initial] if initial else []
    schedules += _construct_schedules(problem, choices, lower_bound)
    best = current = min(schedules, key=lambda schedule: schedule.cost)
    best_cost = best.cost
    flexible_indexes = [index for index, candidates in enumerate(choices) if len(candidates) > 1]
    random = Random(0)
    for _ in range(_count_iterations(len(choices))):
        if best_cost <= lower_bound:
            break
        neighbor = _create_neighbor(problem, current, choices, flexible_indexes, random)
        cost = neighbor.cost
        if cost <= best_cost + _ACCEPTED_LOSS_DAYS:
            current = neighbor
        if cost < best_cost:
            best, best_cost = neighbor, cost
    return best


def _count_iterations(job_count: int) -> int:
    return min(_ITERATION_BUDGET // job_count**3, _MAX_ITERATION_COUNT)


def compute_lower_bound(problem: Problem, choices: Choices) -> int:
    """Return the largest of the longest chain, the mean load and any member's own load."""
    exclusive_loads = [0] * len(problem.bookings)
    total_load = 0
    for candidates, duration in zip(choices, problem.durations, strict=True):
        if candidates:
            total_load += duration
        if len(candidates) == 1:
            exclusive_loads[candidates[0].member] += duration
    mean_load = -(-total_load // max(1, len(exclusive_loads)))
    return max(*problem.tail_lengths, mean_load, *exclusive_loads)


def _construct_schedules(problem: Problem, choices: Choices, lower_bound: int) -> list[Schedule]:
    """Place the longest chains first, once for each of a few target lengths."""
    order = order_jobs(problem, [-length for length in problem.tail_lengths])
    assignments = [_get_clear_choice(candidates) for candidates in choices]
    open_choices = {index: item for index, item in enumerate(choices) if len(item) > 1}
    schedules = [place_jobs(problem, order, assignments, open_choices, lower_bound)]
    # In a problem too large for the search, the other targets seldom give a shorter schedule.
    if open_choices and _count_iterations(len(choices)):
        for target_length in (0, schedules[0].length):
            schedules.append(place_jobs(problem, order, assignments, open_choices, target_length))
    return [compact_schedule(problem, schedule) for schedule in schedules]


def _get_clear_choice(candidates: Sequence[Candidate]) -> Candidate | None:
    """Return the candidate with strictly the least penalty, whose load can be anticipated."""
    if not candidates or (len(candidates) > 1 and candidates[0].penalty == candidates[1].penalty):
        return None
    return candidates[0]


def _create_neighbor(
    problem: Problem,
    schedule: Schedule,
    choices: Choices,
    flexible_indexes: Sequence[int],
    random: Random,
) -> Schedule:
    """Perturb the order, choose again for a few jobs, and sometimes force one assignment."""
    noise_days = random.random() * 5 * sum(problem.durations) / len(choices)
    order = order_jobs(problem, [start + random.random() * noise_days for start in schedule.starts])
    assignments = list(schedule.assignments)
    open_choices = {}
    if flexible_indexes:
        job_count = random.randint(1, min(len(flexible_indexes), _MAX_REOPENED_JOB_COUNT))
        indexes = random.sample(flexible_indexes, job_count)
        if random.random() < 0.5:
            forced_index = indexes.pop()
            assignments[forced_index] = random.choice(choices[forced_index])
        open_choices = {index: choices[index] for index in indexes}
    neighbor = place_jobs(problem, order, assignments, open_choices, schedule.length - 1)
    return compact_schedule(problem, neighbor)
