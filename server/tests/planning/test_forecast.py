from datetime import date

import pytest

from planloom.planning.forecast import compute_forecast
from planloom.planning.project_state import ProjectState, ProjectTask


def to_date(day):
    """March 2027 starts on a Monday."""
    return date(2027, 3, day) if day else None


def create_task(task_id, start=None, due=None, depends_on="", **fields):
    return ProjectTask(
        task_id, start_date=to_date(start), due_date=to_date(due), depends_on=depends_on, **fields
    )


def forecast_tasks(*tasks, today=1, deadline=None, start=None):
    return compute_forecast(ProjectState(tasks, to_date(today), to_date(start), to_date(deadline)))


@pytest.mark.parametrize(
    ("task", "today", "expected_finish"),
    [
        pytest.param(create_task("a", 8, 10), 1, 10, id="future task keeps its dates"),
        pytest.param(create_task("a", 1, 3), 4, 8, id="unstarted task needs all its days"),
        pytest.param(create_task("a", 1, 5, status="in_progress"), 4, 5, id="started on time"),
        pytest.param(create_task("a", 1, 3, status="in_progress"), 9, 9, id="started overdue"),
        pytest.param(create_task("a", 1, 3, status="review"), 6, 8, id="overdue on a day off"),
        pytest.param(create_task("a", 1, 6, status="review"), 6, 6, id="due today on a day off"),
        pytest.param(create_task("a", 6, 7), 6, 7, id="planned on days off"),
        pytest.param(create_task("a", 6, 7), 7, 7, id="planned on days off, due today"),
        pytest.param(create_task("a", due=5), 1, 5, id="due date only"),
        pytest.param(create_task("a", due=2, estimate_days=4), 1, 4, id="estimate exceeds due"),
        pytest.param(create_task("a", 4, estimate_days=3), 1, 8, id="start date only"),
        pytest.param(create_task("a", estimate_days=3), 2, 4, id="undated with estimate"),
        pytest.param(create_task("a", estimate_days=3, status="review"), 2, 2, id="undated review"),
        pytest.param(create_task("a"), 2, None, id="undated without estimate"),
    ],
)
def test_finish_of_a_single_task(task, today, expected_finish):
    assert forecast_tasks(task, today=today).finish_date == to_date(expected_finish)


def test_undated_task_waits_for_the_project_start():
    assert forecast_tasks(create_task("a", estimate_days=2), start=8).finish_date == to_date(9)


def test_overdue_task_pushes_its_dependents_and_causes_the_delay():
    forecast = forecast_tasks(
        create_task("a", 1, 2, status="in_progress"),
        create_task("b", 3, 5, "a"),
        today=4,
        deadline=5,
    )
    assert (forecast.days_to_spare, forecast.delaying_task_id) == (-4, "a")


def test_slack_absorbs_an_overdue_task():
    forecast = forecast_tasks(
        create_task("a", 1, 2, status="in_progress"), create_task("b", 8, 9, "a"), today=4
    )
    assert (forecast.finish_date, forecast.delaying_task_id) == (to_date(9), None)


def test_done_dependency_pushes_nothing():
    forecast = forecast_tasks(create_task("a", 1, 12, status="done"), create_task("b", 3, 5, "a"))
    assert forecast.finish_date == to_date(5)


def test_started_task_ends_after_its_reopened_dependency():
    forecast = forecast_tasks(
        create_task("a", 1, 3), create_task("b", 4, 5, "a", status="in_progress"), today=4
    )
    assert forecast.finish_date == to_date(9)


def test_delay_passes_through_an_undated_task():
    forecast = forecast_tasks(
        create_task("a", 1, 2),
        create_task("b", depends_on="a"),
        create_task("c", 3, 3, "b"),
        today=2,
    )
    assert (forecast.finish_date, forecast.critical_task_ids) == (to_date(4), ["a", "c"])


def test_critical_path_leaves_out_tasks_with_slack():
    forecast = forecast_tasks(
        create_task("c", 8, 9, "ab"), create_task("a", 1, 5), create_task("b", 1, 4)
    )
    assert forecast.critical_task_ids == ["a", "c"]


@pytest.mark.parametrize(
    ("first_fields", "last_status", "expected_ids"),
    [
        pytest.param({"due": 5, "assignee_id": "kim"}, "todo", ["a", "b"], id="no day between"),
        pytest.param({"due": 4, "assignee_id": "kim"}, "todo", ["b"], id="a free day between"),
        pytest.param({"due": 5, "assignee_id": "lee"}, "todo", ["b"], id="another assignee"),
        pytest.param({"due": 5, "assignee_id": "kim"}, "in_progress", ["b"], id="already started"),
    ],
)
def test_critical_path_follows_an_assignee(first_fields, last_status, expected_ids):
    forecast = forecast_tasks(
        create_task("a", 1, **first_fields),
        create_task("b", 8, 9, assignee_id="kim", status=last_status),
    )
    assert forecast.critical_task_ids == expected_ids


def test_overdue_task_that_occupies_the_assignee_causes_the_delay():
    forecast = forecast_tasks(
        create_task("b", 3, 5, assignee_id="kim"),
        create_task("a", 1, 2, assignee_id="kim", status="in_progress"),
        today=4,
    )
    assert (forecast.finish_date, forecast.delaying_task_id) == (to_date(8), "a")


def test_overdue_task_that_uses_up_its_slack_causes_no_delay():
    forecast = forecast_tasks(
        create_task("a", 1, 2, status="in_progress"), create_task("b", 8, 9, "a"), today=5
    )
    assert (forecast.critical_task_ids, forecast.delaying_task_id) == (["a", "b"], None)


def test_task_planned_past_the_deadline_causes_the_delay():
    forecast = forecast_tasks(create_task("a", 1, 2), create_task("b", 3, 9, "a"), deadline=5)
    assert (forecast.delaying_task_id, forecast.is_planned_late) == ("b", True)


def test_task_that_pushes_its_dependent_past_the_deadline_is_not_planned_late():
    forecast = forecast_tasks(create_task("a", 1, 5), create_task("b", 3, 4, "a"), deadline=5)
    assert (forecast.delaying_task_id, forecast.is_planned_late) == ("a", False)


def test_finished_project_ends_on_its_last_completion():
    task = create_task("a", 1, 12, status="done", completed_date=to_date(4))
    forecast = forecast_tasks(task, today=20, deadline=5)
    assert (forecast.finish_date, forecast.days_to_spare) == (to_date(4), 1)


def test_project_without_tasks_has_no_finish():
    assert forecast_tasks(deadline=5).finish_date is None


def test_long_chain_does_not_exhaust_the_stack():
    tasks = [
        ProjectTask(str(index), estimate_days=1, depends_on=[str(index - 1)] if index else [])
        for index in range(10_000)
    ]
    assert len(forecast_tasks(*tasks).critical_task_ids) == 10_000
