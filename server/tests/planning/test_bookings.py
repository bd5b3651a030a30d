from datetime import date

import pytest

from planloom.planning.bookings import list_bookings
from planloom.planning.project_state import ProjectState, ProjectTask

MONDAY = date(2027, 3, 15)


def create_task(start_day, due_day, status="todo"):
    dates = {"start_date": date(2027, 3, start_day), "due_date": date(2027, 3, due_day)}
    return ProjectTask(id=f"{start_day}-{due_day}", status=status, assignee_id="ada", **dates)


@pytest.mark.parametrize(
    ("tasks", "expected_days"),
    [
        pytest.param([create_task(16, 18)], [(16, 18)], id="planned task keeps its dates"),
        pytest.param([create_task(8, 10, "done")], [], id="done task books nothing"),
        pytest.param([create_task(8, 10)], [(15, 17)], id="overdue task starts today"),
        pytest.param([create_task(8, 10, "review")], [(15, 15)], id="started task needs a day"),
        pytest.param([create_task(1, 3), create_task(8, 10)], [(15, 22)], id="overdue days add up"),
        pytest.param(
            [create_task(8, 10), create_task(16, 17), create_task(29, 30)],
            [(16, 17), (29, 30), (15, 19)],
            id="overdue task skips booked days",
        ),
    ],
)
def test_bookings(tasks, expected_days):
    bookings = list_bookings(ProjectState(tasks, MONDAY))

    assert [(item.start_date.day, item.due_date.day) for item in bookings] == expected_days
