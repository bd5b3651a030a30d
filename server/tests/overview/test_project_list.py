from datetime import timedelta

import pytest

from planloom.clock import get_today
from planloom.overview import project_list
from planloom.tasks.models import TaskStatus
from tests.api_client import receive_events
from tests.queries import count_queries


def get_day(offset, time_zone="UTC"):
    return get_today(time_zone) + timedelta(days=offset)


def list_projects(client):
    return client.get("/projects").json["projects"]


@pytest.fixture
def large_project(factory, monkeypatch, owner):
    """A project with more tasks than one request forecasts."""
    monkeypatch.setattr(project_list, "MAX_FORECAST_TASK_COUNT", 1)
    project = factory.create_project(owner.user, name="Large")
    for offset in (5, 9):
        factory.create_task(project, due_date=get_day(offset))
    return project


def test_a_user_sees_only_their_projects_with_their_role(owner, member, outsider, project):
    roles = [[item["role"] for item in list_projects(c)] for c in (owner, member, outsider)]

    assert roles == [["owner"], ["member"], []]


def test_the_newest_project_comes_first(factory, owner, project):
    factory.create_project(owner.user, name="Harvest Festival")

    assert [item["name"] for item in list_projects(owner)] == ["Harvest Festival", project.name]


@pytest.mark.parametrize(
    ("done_count", "total", "expected"),
    [(0, 0, 0), (1, 3, 33), (2, 3, 67), (5, 8, 63), (2, 2, 100)],
)
def test_progress_rounds_half_up(factory, owner, project, done_count, total, expected):
    for index in range(total):
        status = TaskStatus.DONE if index < done_count else TaskStatus.REVIEW
        factory.create_task(project, status=status)

    [item] = list_projects(owner)

    assert (item["doneTaskCount"], item["taskCount"]) == (done_count, total)
    assert item["progress"] == expected


def test_a_task_is_overdue_once_its_due_date_has_ended_for_the_viewer(factory):
    east = factory.create_client(time_zone="Pacific/Kiritimati")
    west = factory.create_client(time_zone="Pacific/Pago_Pago")
    project = factory.create_project(east.user, members=[west.user])
    factory.create_task(project, due_date=get_day(0, "Pacific/Pago_Pago"))
    factory.create_task(project, due_date=get_day(-5), status=TaskStatus.DONE)

    assert [list_projects(client)[0]["overdueTaskCount"] for client in (east, west)] == [1, 0]


def test_a_project_shows_its_forecast(factory, owner):
    project = factory.create_project(owner.user, deadline=get_day(6))
    factory.create_task(project, due_date=get_day(9))

    [item] = list_projects(owner)

    assert (item["finishDate"], item["daysToSpare"]) == (get_day(9).isoformat(), -3)


def test_a_late_project_names_the_task_that_causes_the_delay(factory, owner):
    project = factory.create_project(owner.user, deadline=get_day(6))
    factory.create_task(project, title="Survey the sites", due_date=get_day(1))
    factory.create_task(project, title="Order the docks", due_date=get_day(9))

    assert list_projects(owner)[0]["delayingTaskTitle"] == "Order the docks"


def test_an_archived_project_is_neither_late_nor_overdue(factory, owner):
    project = factory.create_project(owner.user, archived=True, deadline=get_day(-9))
    factory.create_task(project, due_date=get_day(-5))

    [item] = list_projects(owner)

    assert (item["archived"], item["daysToSpare"], item["overdueTaskCount"]) == (True, None, 0)


def test_a_large_team_is_counted_and_led_by_its_owner(factory, owner):
    factory.create_project(owner.user, members=[factory.create_user() for _ in range(6)])

    [item] = list_projects(owner)

    assert (item["memberCount"], len(item["firstMembers"])) == (7, 5)
    assert item["firstMembers"][0] == {"id": str(owner.user.id), "displayName": "Maya Okafor"}


def test_a_large_project_does_not_hold_up_the_others(factory, owner, project, large_project):
    factory.create_task(project, due_date=get_day(7))

    finish_dates = {item["name"]: item["finishDate"] for item in list_projects(owner)}

    assert finish_dates == {"Large": None, project.name: get_day(7).isoformat()}


def test_a_job_completes_the_forecast_of_a_large_project(owner, large_project, run_jobs):
    socket = owner.connect_socket()
    list_projects(owner)

    run_jobs()

    assert receive_events(socket, "user.changed")[0]["staleTopics"] == ["projects"]
    assert list_projects(owner)[0]["finishDate"] == get_day(9).isoformat()


def test_the_query_count_is_constant(factory, engine, owner, member, project):
    factory.create_task(project, due_date=get_day(1))
    expected = count_queries(engine, lambda: list_projects(owner))
    for _ in range(5):
        factory.create_task(factory.create_project(owner.user, members=[member.user]))

    assert count_queries(engine, lambda: list_projects(owner)) == expected


def test_the_job_publishes_nothing_when_the_finish_is_unchanged(owner, large_project, run_jobs):
    owner.get(f"/projects/{large_project.id}/forecast")
    owner.patch(f"/projects/{large_project.id}", {"name": "Renamed"})
    socket = owner.connect_socket()
    list_projects(owner)

    run_jobs()

    assert receive_events(socket, "user.changed") == []
