"""The stages of scheduling, in order."""

from planloom.planning.scheduler.balancing import (
    assign_idle_members,
    balance_assignments,
    relieve_overloaded_members,
)
from planloom.planning.scheduler.placement import order_jobs, place_jobs
from planloom.planning.scheduler.problem import Candidate, Job, Problem, Schedule
from planloom.planning.scheduler.search import compute_lower_bound, search_schedule

# Members without the skill take over work only when the project then takes this share or less.
MARKED_LENGTH_RATIO = 0.8


def solve_schedule(problem: Problem) -> Schedule:
    """Assign and date every job. The same problem always gives the same schedule."""
    jobs = problem.jobs
    if not jobs:
        return Schedule([], [], list(problem.bookings), 0)

    previous = _replay_previous_order(problem)
    if previous and all(
        start == job.previous_start and len(job.candidates) + len(job.fallback_candidates) <= 1
        for job, start in zip(jobs, previous.starts, strict=True)
    ):
        return previous

    schedule = search_schedule(problem, [job.candidates for job in jobs], previous)
    if any(job.fallback_candidates for job in jobs):
        schedule = _try_fallback_candidates(problem, schedule)
    balance_assignments(problem, schedule)
    relieve_overloaded_members(problem, schedule)
    assign_idle_members(problem, schedule)
    # A reassignment can leave a gap that a later job now fits into.
    return place_jobs(problem, order_jobs(problem, schedule.starts), schedule.assignments, {})


def _replay_previous_order(problem: Problem) -> Schedule | None:
    """Schedule the jobs in the order and with the members that they had, new jobs last."""
    jobs = problem.jobs
    if all(job.previous_start is None for job in jobs):
        return None
    priorities = [
        problem.max_length if job.previous_start is None else job.previous_start for job in jobs
    ]
    assignments = [_get_previous_choice(job) for job in jobs]
    open_choices = {
        index: job.candidates
        for index, job in enumerate(jobs)
        if job.candidates and assignments[index] is None
    }
    return place_jobs(problem, order_jobs(problem, priorities), assignments, open_choices)


def _get_previous_choice(job: Job) -> Candidate | None:
    return next((item for item in job.candidates if item.member == job.previous_member), None)


def _try_fallback_candidates(problem: Problem, schedule: Schedule) -> Schedule:
    choices = [(*job.candidates, *job.fallback_candidates) for job in problem.jobs]
    marked_length = schedule.length * MARKED_LENGTH_RATIO
    if compute_lower_bound(problem, choices) > marked_length:
        return schedule
    alternative = search_schedule(problem, choices, schedule)
    return alternative if alternative.length <= marked_length else schedule
