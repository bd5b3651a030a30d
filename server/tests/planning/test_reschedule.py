from datetime import date

from planloom.planning.project_state import ProjectState, ProjectTask
from planloom.planning.reschedule import reschedule_project
from planloom.planning.schemas import TeamMember

TEAM = [TeamMember(id="tom", display_name="Tom"), TeamMember(id="ana", display_name="Ana")]


def create_task(task_id, start, due, assignee_id="tom", **fields):
    """March 2027 starts on a Monday."""
    dates = {"start_date": date(2027, 3, start), "due_date": date(2027, 3, due)}
    return ProjectTask(task_id, assignee_id=assignee_id, **dates, **fields)


def reschedule_tasks(*tasks, today, rebalance=False):
    project = ProjectState(tasks, date(2027, 3, today))
    return reschedule_project(project, TEAM, rebalance=rebalance)


def get_days(result):
    return {item.task_id: (item.start_date.day, item.due_date.day) for item in result.changes}


def test_plan_that_is_on_time_does_not_change():
    result = reschedule_tasks(
        create_task("a", 1, 3, status="in_progress"), create_task("b", 4, 8), today=2
    )
    assert result.changes == []


def test_overdue_started_task_keeps_its_start_and_moves_the_next_task():
    result = reschedule_tasks(
        create_task("a", 1, 2, status="in_progress"), create_task("b", 3, 4), today=5
    )
    assert get_days(result) == {"a": (1, 5), "b": (8, 9)}


def test_second_started_task_of_a_member_follows_the_first():
    result = reschedule_tasks(
        create_task("a", 1, 4, status="in_progress"),
        create_task("b", 2, 4, status="in_progress"),
        today=3,
    )
    assert get_days(result) == {"b": (5, 8)}


def test_early_completion_pulls_the_finish_forward():
    result = reschedule_tasks(
        create_task("a", 1, 5, status="done"), create_task("b", 8, 9, depends_on="a"), today=3
    )
    assert (result.previous_forecast.finish_date.day, result.forecast.finish_date.day) == (9, 4)


def test_undated_task_gets_dates_from_its_estimate():
    assert get_days(reschedule_tasks(ProjectTask("a", estimate_days=2), today=5)) == {"a": (5, 8)}


def test_nothing_starts_before_the_project():
    project = ProjectState([ProjectTask("a")], date(2027, 3, 1), start_date=date(2027, 3, 10))
    assert get_days(reschedule_project(project, TEAM)) == {"a": (10, 10)}


def test_rebalance_moves_work_to_a_free_member():
    result = reschedule_tasks(
        create_task("a", 1, 5, status="in_progress"),
        create_task("b", 8, 12),
        today=1,
        rebalance=True,
    )
    assert [
        (item.task_id, item.assignee_id, item.assignment_reason) for item in result.changes
    ] == [("b", "ana", "Has the lightest load")]


def test_rebalance_keeps_assignees_when_a_change_gains_nothing():
    result = reschedule_tasks(
        create_task("a", 1, 2, "ana"),
        create_task("b", 3, 4, depends_on="a"),
        create_task("c", 5, 5, depends_on="b"),
        today=1,
        rebalance=True,
    )
    assert result.changes == []


def test_rebalance_assigns_an_unassigned_task():
    result = reschedule_tasks(
        create_task("a", 1, 2), create_task("b", 1, 2, None), today=1, rebalance=True
    )
    assert [(item.task_id, item.assignee_id) for item in result.changes] == [("b", "ana")]
