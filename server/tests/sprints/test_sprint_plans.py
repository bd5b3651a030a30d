from datetime import date
from functools import partial
from itertools import islice, pairwise
from uuid import uuid4

import pytest
from sqlalchemy import select

from planloom.activity.models import ActivityEvent
from planloom.sprints.periods import Period, generate_periods
from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.queries import count_queries

MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5]


@pytest.fixture(autouse=True)
def set_today(monkeypatch):
    """Today is Monday, 1 March 2027."""
    monkeypatch.setattr("planloom.sprints.routes.get_today", lambda _: date(2027, 3, 1))


@pytest.fixture
def add_task(factory, project):
    """Save a task that is due on a day of March 2027. Its title is that day."""

    def save_task(day, **fields):
        dates = {"start_date": date(2027, 3, 1), "due_date": date(2027, 3, day)}
        return factory.create_task(project, str(day), **(dates | fields))

    return save_task


def get_plan(client, project, week_count=2):
    return client.get(f"/projects/{project.id}/sprint-plan?weekCount={week_count}").json


def apply_plan(client, project, plan):
    return client.post(f"/projects/{project.id}/sprint-plan", {"sprints": plan["sprints"]})


def describe_plan(plan):
    return [
        (sprint["name"], sprint["startDate"][5:], sprint["endDate"][5:], len(sprint["taskIds"]))
        for sprint in plan["sprints"]
    ]


def list_march_periods(first_day, existing_days=(), working_weekdays=MONDAY_TO_FRIDAY):
    """Return the first and last days of three one-week periods in March 2027."""
    existing = [
        Period(date(2027, 3, start), date(2027, 3, end), uuid4()) for start, end in existing_days
    ]
    periods = generate_periods(date(2027, 3, first_day), existing, 1, working_weekdays)
    return [(period.start_date.day, period.end_date.day) for period in islice(periods, 3)]


@pytest.mark.parametrize(
    ("first_day", "expected_period"), [(1, (1, 5)), (3, (3, 5)), (4, (4, 12)), (6, (8, 12))]
)
def test_first_period_ends_with_a_working_week(first_day, expected_period):
    assert list_march_periods(first_day)[0] == expected_period


def test_periods_follow_a_week_from_sunday_to_thursday():
    assert list_march_periods(7, working_weekdays=[1, 2, 3, 4, 7]) == [(7, 11), (14, 18), (21, 25)]


def test_periods_fit_around_an_existing_sprint():
    assert list_march_periods(1, [(4, 9)]) == [(1, 3), (4, 9), (10, 12)]


def test_gap_of_two_days_gets_no_period():
    assert list_march_periods(1, [(3, 5)]) == [(3, 5), (8, 12), (15, 19)]


@pytest.mark.parametrize("working_weekdays", [[3], [6, 7], [1, 3, 5], [1, 2, 3, 4, 5, 6, 7]])
@pytest.mark.parametrize("first_day", range(1, 8))
def test_periods_never_overlap(first_day, working_weekdays):
    existing = [Period(date(2027, 3, 18), date(2027, 3, 23), uuid4())]

    periods = generate_periods(date(2027, 3, first_day), existing, 1, working_weekdays)

    for first, second in pairwise(islice(periods, 8)):
        assert first.start_date <= first.end_date < second.start_date


def test_each_task_goes_to_the_sprint_in_which_it_is_due(project, member, add_task):
    for day in (2, 12, 15):
        add_task(day)

    expected_sprints = [("Sprint 1", "03-01", "03-12", 2), ("Sprint 2", "03-15", "03-26", 1)]
    assert describe_plan(get_plan(member, project)) == expected_sprints


def test_week_in_which_nothing_is_due_gets_no_sprint(project, member, add_task):
    add_task(2)
    add_task(17)

    expected_sprints = [("Sprint 1", "03-01", "03-05", 1), ("Sprint 2", "03-15", "03-19", 1)]
    assert describe_plan(get_plan(member, project, week_count=1)) == expected_sprints


def test_overdue_task_and_task_due_at_the_weekend_go_to_the_first_sprint(project, member, add_task):
    add_task(13)
    add_task(1, start_date=None, due_date=date(2027, 2, 10))

    assert describe_plan(get_plan(member, project)) == [("Sprint 1", "03-01", "03-12", 2)]


def test_plan_fills_an_existing_sprint_but_not_a_closed_one(project, member, add_task, add_sprint):
    add_sprint(1, state="closed")
    add_sprint(2)
    for day in (2, 16, 30):
        add_task(day)

    expected_sprints = [("Sprint 2", "03-15", "03-26", 2), ("Sprint 3", "03-29", "04-09", 1)]
    assert describe_plan(get_plan(member, project)) == expected_sprints


def test_plan_leaves_out_done_planned_and_undated_tasks(project, member, add_task, add_sprint):
    add_task(2, status="done")
    add_task(3, sprint_id=add_sprint(3).id)
    add_task(4, start_date=None, due_date=None)

    assert get_plan(member, project) == {"sprints": [], "undatedTaskCount": 1}


def test_preview_has_a_constant_query_count(project, member, add_task, engine):
    add_task(1)
    expected_count = count_queries(engine, lambda: get_plan(member, project, 1))
    for day in range(2, 30):
        add_task(day)

    assert count_queries(engine, lambda: get_plan(member, project, 1)) == expected_count


def test_applying_a_plan_three_times_at_once_applies_it_once(
    project, member, add_task, get_sprint_names, session
):
    add_task(2)
    add_task(16)
    plan = get_plan(member, project)

    responses = run_concurrently([partial(apply_plan, member, project, plan)] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert get_sprint_names() == {"2": "Sprint 1", "16": "Sprint 2"}
    assert session.scalars(select(ActivityEvent.type)).all() == ["project_sprints_planned"]


def test_plan_that_overlaps_a_newer_sprint_changes_nothing(
    project, member, add_task, add_sprint, list_sprints, get_sprint_names
):
    add_task(2)
    add_task(16)
    plan = get_plan(member, project)
    add_sprint(2)

    assert get_error(apply_plan(member, project, plan)) == (409, "sprint_overlap")
    assert (len(list_sprints()), get_sprint_names()) == (1, {"2": None, "16": None})


def test_applying_keeps_a_sprint_chosen_since_the_preview(
    project, member, add_task, add_sprint, get_sprint_names
):
    task = add_task(2)
    plan = get_plan(member, project)
    member.patch(f"/tasks/{task.id}", {"sprintId": add_sprint(5).id})

    apply_plan(member, project, plan)

    assert get_sprint_names() == {"2": "Sprint 5"}
