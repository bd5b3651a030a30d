"""Reassignments that keep every date: better skill fit, even loads, and work for everyone."""

from planloom.planning.scheduler.problem import Candidate, Problem, Schedule, create_day_mask

_MAX_PASS_COUNT = 3
# A member is overloaded with more than this multiple of the team's mean load.
_MAX_LOAD_RATIO = 1.75


def balance_assignments(problem: Problem, schedule: Schedule) -> None:
    """Move each job to a member who is free on its days and fits better, or has less work."""
    loads = schedule.count_busy_days()
    for _ in range(_MAX_PASS_COUNT):
        has_changed = False
        for index in range(len(problem.jobs)):
            if candidate := _find_better_candidate(problem, schedule, loads, index):
                _move_job(problem, schedule, loads, index, candidate)
                has_changed = True
        if not has_changed:
            return


def relieve_overloaded_members(problem: Problem, schedule: Schedule) -> None:
    """Move new jobs from an overloaded member to free members who fit them less well."""
    loads = schedule.count_busy_days()
    mean_load = sum(loads) / max(len(loads), 1)
    for index, job in enumerate(problem.jobs):
        current = schedule.assignments[index]
        if current is None or job.previous_member is not None:
            continue
        if loads[current.member] <= _MAX_LOAD_RATIO * mean_load:
            continue
        day_mask = create_day_mask(schedule.starts[index], job.duration)
        for candidate in job.candidates:
            has_capacity = loads[candidate.member] + 2 * job.duration <= loads[current.member]
            if has_capacity and not schedule.timelines[candidate.member] & day_mask:
                _move_job(problem, schedule, loads, index, candidate)
                break


def assign_idle_members(problem: Problem, schedule: Schedule) -> None:
    """Give each member without any work the job that costs least, from someone who has more."""
    jobs = problem.jobs
    if sum(len(job.candidates) + len(job.fallback_candidates) > 1 for job in jobs) < len(
        problem.bookings
    ):
        return
    loads = schedule.count_busy_days()
    for member in [member for member, load in enumerate(loads) if load == 0]:
        moves = [
            (candidate.penalty - current.penalty, -loads[current.member], index, candidate)
            for index, (job, current) in enumerate(zip(jobs, schedule.assignments, strict=True))
            if current and loads[current.member] >= 2 * job.duration
            for candidate in (*job.candidates, *job.fallback_candidates)
            if candidate.member == member
        ]
        if moves:
            _, _, index, candidate = min(moves)
            _move_job(problem, schedule, loads, index, candidate)


def _find_better_candidate(
    problem: Problem, schedule: Schedule, loads: list[int], index: int
) -> Candidate | None:
    job, current = problem.jobs[index], schedule.assignments[index]
    if current is None:
        return None
    day_mask = create_day_mask(schedule.starts[index], job.duration)
    best_candidate = None
    best_penalty, best_load = current.penalty, loads[current.member] - job.duration
    for candidate in (*job.candidates, *job.fallback_candidates):
        penalty, member = candidate
        if penalty > best_penalty:
            break
        is_better = penalty < best_penalty or loads[member] < best_load
        if is_better and not schedule.timelines[member] & day_mask:
            best_candidate, best_penalty, best_load = candidate, penalty, loads[member]
    return best_candidate


def _move_job(
    problem: Problem, schedule: Schedule, loads: list[int], index: int, candidate: Candidate
) -> None:
    duration = problem.durations[index]
    day_mask = create_day_mask(schedule.starts[index], duration)
    if previous := schedule.assignments[index]:
        schedule.timelines[previous.member] &= ~day_mask
        loads[previous.member] -= duration
    schedule.timelines[candidate.member] |= day_mask
    loads[candidate.member] += duration
    schedule.assignments[index] = candidate
