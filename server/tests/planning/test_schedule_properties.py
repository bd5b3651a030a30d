"""Invariants of every schedule, on seeded random projects."""

from dataclasses import replace
from datetime import date, timedelta
from functools import cache
from itertools import combinations
from random import Random

import pytest

from planloom.planning.drafts import TaskDraft
from planloom.planning.plans import build_plan, revise_plan
from planloom.planning.project_state import ProjectState, ProjectTask
from planloom.planning.reschedule import reschedule_project
from planloom.planning.scheduler.placement import find_free_start
from planloom.planning.schemas import Booking, EditedTask, PlanContext, TeamMember
from planloom.planning.skills import SkillMatcher
from planloom.planning.work_calendar import WorkCalendar

TODAY = date(2027, 3, 13)
SKILLS = ["React", "SQL", "Django", "Figma", "accounting", "QA", ""]
HINTS = ["frontend", "backend", "design", "testing", "catering"]

pytestmark = pytest.mark.parametrize("seed", range(25))


def create_team(random):
    return [
        TeamMember(id=f"m{index}", display_name=f"Name{index}", skills=random.choice(SKILLS))
        for index in range(random.randint(1, 5))
    ]


def choose_dependencies(random, index):
    return [str(other) for other in random.sample(range(index), min(index, random.randint(0, 2)))]


def choose_date_range(random):
    start_date = TODAY + timedelta(days=random.randint(-15, 15))
    return {"start_date": start_date, "due_date": start_date + timedelta(days=random.randint(0, 9))}


@cache
def create_plan(seed):
    random = Random(seed)
    team = create_team(random)
    context = PlanContext(
        team=team,
        start_date=TODAY,
        working_weekdays=random.sample(range(1, 8), random.randint(1, 7)),
        bookings=[Booking(member_id=team[0].id, **choose_date_range(random))],
    )
    drafts = [
        TaskDraft(
            id=str(index),
            title="Finish it",
            estimate_days=random.randint(1, 10),
            depends_on=choose_dependencies(random, index),
            skill_hints=[random.choice(HINTS)],
        )
        for index in range(random.randint(1, 30))
    ]
    random.shuffle(drafts)
    return drafts, context, build_plan(drafts, context)


@cache
def create_reschedule(seed, rebalance):
    """Return a project with arbitrary dates and statuses, and its tasks after a reschedule."""
    random = Random(seed)
    team = create_team(random)
    tasks = [
        ProjectTask(
            str(index),
            status=random.choice(["todo", "todo", "todo", "in_progress", "review", "done"]),
            estimate_days=random.choice([None, 1, 4]),
            depends_on=choose_dependencies(random, index),
            assignee_id=random.choice([None, "former-member", *(member.id for member in team)]),
            skill_hints=[random.choice(HINTS)],
            **{key: day for key, day in choose_date_range(random).items() if random.random() < 0.8},
        )
        for index in range(random.randint(5, 30))
    ]
    project = ProjectState(tasks, TODAY, working_weekdays=random.sample(range(1, 8), 5))
    updated_tasks = list(tasks)
    for change in reschedule_project(project, team, rebalance=rebalance).changes:
        updated_tasks[int(change.task_id)] = replace(
            tasks[int(change.task_id)],
            start_date=change.start_date,
            due_date=change.due_date,
            assignee_id=change.assignee_id,
        )
    return project, updated_tasks


@pytest.fixture(params=["plan", "reschedule", "rebalance"])
def schedule(request, seed):
    """The unfinished tasks of a schedule, and its calendar."""
    if request.param == "plan":
        _, context, plan = create_plan(seed)
        return plan.tasks, WorkCalendar(context.working_weekdays)
    project, tasks = create_reschedule(seed, request.param == "rebalance")
    return [task for task in tasks if not task.is_done], WorkCalendar(project.working_weekdays)


def count_shared_days(first, second, calendar):
    return calendar.count_working_days(
        max(first.start_date, second.start_date), min(first.due_date, second.due_date)
    )


def test_no_dependency_is_broken(schedule):
    tasks, _ = schedule
    due_dates = {task.id: task.due_date for task in tasks}
    for task in tasks:
        assert all(due_dates.get(other, date.min) < task.start_date for other in task.depends_on)


def test_no_member_has_two_tasks_at_once(schedule):
    tasks, calendar = schedule
    assert not [
        (first.id, second.id)
        for first, second in combinations(tasks, 2)
        if first.assignee_id
        and first.assignee_id == second.assignee_id
        and count_shared_days(first, second, calendar)
    ]


def test_remaining_work_is_on_working_days_from_today(schedule):
    tasks, calendar = schedule
    for task in tasks:
        has_kept_start = isinstance(task, ProjectTask) and task.is_started
        for day in [task.due_date] if has_kept_start else [task.start_date, task.due_date]:
            assert day >= TODAY
            assert calendar.count_working_days(day, day) == 1


def test_planned_task_spans_its_estimate(seed):
    _, context, plan = create_plan(seed)
    calendar = WorkCalendar(context.working_weekdays)
    for task in plan.tasks:
        assert calendar.count_working_days(task.start_date, task.due_date) == task.estimate_days


def test_plan_avoids_bookings(seed):
    _, context, plan = create_plan(seed)
    booking, calendar = context.bookings[0], WorkCalendar(context.working_weekdays)
    tasks = [task for task in plan.tasks if task.assignee_id == booking.member_id]
    assert not any(count_shared_days(task, booking, calendar) for task in tasks)


def test_member_whom_a_reason_calls_booked_is_booked(seed):
    _, context, plan = create_plan(seed)
    calendar, matcher = WorkCalendar(context.working_weekdays), SkillMatcher(context.team)
    for task in plan.tasks:
        if task.assignment_reason.endswith("the best fit is booked"):
            matches = matcher.match_task(task.title, [], task.skill_hints)
            member = context.team[max(matches, key=lambda index: matches[index].score)]
            work = [other for other in plan.tasks if other.assignee_id == member.id]
            work += [booking for booking in context.bookings if booking.member_id == member.id]
            assert any(count_shared_days(task, other, calendar) for other in work)


def test_reason_names_nobody(seed):
    _, context, plan = create_plan(seed)
    reasons = " ".join(task.assignment_reason for task in plan.tasks)
    assert not any(member.display_name in reasons for member in context.team)


def test_plan_is_deterministic(seed):
    drafts, context, plan = create_plan(seed)
    assert build_plan(drafts, context) == plan


def test_revision_without_an_edit_changes_nothing(seed):
    _, context, plan = create_plan(seed)
    tasks = [EditedTask.model_validate(task.model_dump()) for task in plan.tasks]
    assert revise_plan(tasks, context) == plan


def test_done_tasks_never_change(seed):
    project, tasks = create_reschedule(seed, True)
    assert [task for task in tasks if task.is_done] == [t for t in project.tasks if t.is_done]


def test_started_tasks_keep_their_assignee_in_a_rebalance(seed):
    project, tasks = create_reschedule(seed, True)
    expected = [task.assignee_id for task in project.tasks if task.is_started]
    assert [task.assignee_id for task in tasks if task.is_started] == expected


def test_no_assignee_changes_without_a_rebalance(seed):
    project, tasks = create_reschedule(seed, False)
    assert [task.assignee_id for task in tasks] == [task.assignee_id for task in project.tasks]


def test_second_reschedule_changes_nothing(seed):
    project, tasks = create_reschedule(seed, False)
    assert reschedule_project(replace(project, tasks=tasks), []).changes == []


def test_free_start_equals_a_day_by_day_search(seed):
    random = Random(seed)
    timeline = random.getrandbits(80) & random.getrandbits(80) & random.getrandbits(80)
    for duration in range(1, 12):
        expected = next(day for day in range(seed, 99) if not (timeline >> day) % 2**duration)
        assert find_free_start(timeline, seed, duration) == expected
