"""Assigns and dates work. Generation, preview edits and rescheduling all go through here."""

from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import NamedTuple

from planloom.planning.graph import TaskGraph
from planloom.planning.reasons import EQUAL_FIT_RATIO, AssignmentExplainer
from planloom.planning.scheduler import Candidate, Job, Problem, solve_schedule
from planloom.planning.scheduler.problem import create_day_mask
from planloom.planning.schemas import Booking, TeamMember
from planloom.planning.skills import SkillMatcher, TaskMatches, is_management
from planloom.planning.work_calendar import WorkCalendar
from planloom.schema import MAX_DATE

# A member with no fit costs this many days, plus this share of the task's duration.
_MISMATCH_PENALTY_DAYS = 1.0
_MISMATCH_PENALTY_RATE = 0.5
# A member who typed no skills may be able to do anything.
_UNKNOWN_SKILLS_FIT = 0.4
_REASSIGNMENT_PENALTY_DAYS = 0.5


class WorkRequest(NamedTuple):
    duration: int
    assignee_id: str | None
    is_assignable: bool
    """False pins the work to assignee_id, or keeps it unassigned when that is None."""
    title: str
    step_texts: Sequence[str]
    skill_hints: Sequence[str]
    previous_start_date: date | None
    is_started: bool = False


class Allocation(NamedTuple):
    start_date: date
    due_date: date
    assignee_id: str | None
    assignment_reason: str | None
    """None when the assignee is that of the request."""


def allocate_work(
    requests: Sequence[WorkRequest],
    graph: TaskGraph,
    team: Sequence[TeamMember],
    calendar: WorkCalendar,
    start_date: date,
    bookings: Sequence[Booking] = (),
) -> list[Allocation]:
    """Return one allocation for each request. Only a pinned assignee may be outside team."""
    first_day = calendar.get_start_index(start_date)
    pinned_ids = [request.assignee_id for request in requests if request.assignee_id]
    member_ids = [member.id for member in team]
    member_ids += sorted(set(pinned_ids) - set(member_ids))
    member_indexes = {member_id: index for index, member_id in enumerate(member_ids)}

    matcher = SkillMatcher(team)
    task_matches = [
        matcher.match_task(request.title, request.step_texts, request.skill_hints)
        if request.is_assignable
        else {}
        for request in requests
    ]
    rank_candidates = cache(_rank_candidates)
    jobs = []
    for request, matches, predecessors in zip(
        requests, task_matches, graph.predecessors, strict=True
    ):
        member = member_indexes[request.assignee_id] if request.assignee_id else None
        if request.is_assignable:
            fits = _rate_members(matches, len(team), matcher.members_without_skills)
            candidates, fallback_candidates = rank_candidates(tuple(fits), request.duration, member)
            if not predecessors and is_management(request.skill_hints):
                candidates, fallback_candidates = _select_leads(candidates, fits, member), []
        else:
            candidates, fallback_candidates = [] if member is None else [Candidate(0, member)], []
        previous_date = request.previous_start_date
        previous_start = calendar.get_start_index(previous_date) if previous_date else None
        jobs.append(
            Job(
                request.duration,
                candidates,
                fallback_candidates,
                is_started=request.is_started,
                previous_start=None if previous_start is None else previous_start - first_day,
                previous_member=member,
            )
        )

    booked_days = _mask_bookings(bookings, member_indexes, len(member_ids), calendar, first_day)
    max_length = calendar.get_end_index(MAX_DATE) - first_day + 1
    schedule = solve_schedule(Problem(jobs, graph, booked_days, max_length))

    explainer = AssignmentExplainer(team, schedule)
    return [
        Allocation(
            start_date=calendar.get_date(first_day + start),
            due_date=calendar.get_date(first_day + start + job.duration - 1),
            assignee_id=member_ids[choice.member] if choice else None,
            assignment_reason=(
                explainer.explain_assignment(choice.member, start, job.duration, matches)
                if choice and choice.member != job.previous_member
                else None
            ),
        )
        for job, start, choice, matches in zip(
            jobs, schedule.starts, schedule.assignments, task_matches, strict=True
        )
    ]


def _rate_members(matches: TaskMatches, member_count: int, unskilled: set[int]) -> list[float]:
    """Return each member's fit, from 0 to 1. Work that matches nobody fits everybody."""
    if not matches:
        return [1.0] * member_count
    fits = [0.0] * member_count
    for member in unskilled:
        fits[member] = _UNKNOWN_SKILLS_FIT
    best_score = max(match.score for match in matches.values())
    for member, match in matches.items():
        fit = match.score / best_score
        # Near-equal fits differ by so little that the better one only wins a tie.
        fits[member] = 1 - (1 - fit) / 10 if fit >= EQUAL_FIT_RATIO else fit
    return fits


def _rank_candidates(
    fits: Sequence[float], duration: int, current_member: int | None
) -> tuple[list[Candidate], list[Candidate]]:
    """Return the candidates and the fallback candidates. The current assignee costs nothing."""
    mismatch_penalty = _MISMATCH_PENALTY_DAYS + _MISMATCH_PENALTY_RATE * duration
    base_penalty = 0 if current_member is None else _REASSIGNMENT_PENALTY_DAYS
    candidates, fallback_candidates = [], []
    for member, fit in enumerate(fits):
        if member == current_member:
            candidates.append(Candidate(0, member))
        elif fit:
            candidates.append(Candidate(base_penalty + mismatch_penalty * (1 - fit), member))
        else:
            fallback_candidates.append(Candidate(base_penalty + mismatch_penalty, member))
    return sorted(candidates), fallback_candidates


def _select_leads(
    candidates: list[Candidate], fits: Sequence[float], current_member: int | None
) -> list[Candidate]:
    """Keep the best fits for a kick-off, which is not work to hand to whoever is free."""
    return [item for item in candidates if fits[item.member] == 1 or item.member == current_member]


def _mask_bookings(
    bookings: Sequence[Booking],
    member_indexes: dict[str, int],
    member_count: int,
    calendar: WorkCalendar,
    first_day: int,
) -> list[int]:
    masks = [0] * member_count
    for booking in bookings:
        start = max(0, calendar.get_start_index(booking.start_date) - first_day)
        duration = calendar.get_end_index(booking.due_date) - first_day - start + 1
        if duration > 0 and booking.member_id in member_indexes:
            masks[member_indexes[booking.member_id]] |= create_day_mask(start, duration)
    return masks
