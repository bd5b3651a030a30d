from datetime import timedelta

import pytest

from planloom.clock import get_today
from planloom.forecast import service
from planloom.forecast.models import StoredForecast
from planloom.tasks.models import TaskStatus
from tests.concurrency import run_concurrently

EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7]


def get_day(offset, time_zone="UTC"):
    return get_today(time_zone) + timedelta(days=offset)


def get_forecast(client, project):
    return client.get(f"/projects/{project.id}/forecast").json


@pytest.fixture
def project(factory, owner, member):
    return factory.create_project(
        owner.user,
        members=[member.user],
        start_date=get_day(-10),
        deadline=get_day(3),
        working_weekdays=EVERY_WEEKDAY,
    )


@pytest.fixture
def computed_states(monkeypatch):
    states = []
    compute_forecast = service.compute_forecast

    def record_state(state):
        states.append(state)
        return compute_forecast(state)

    monkeypatch.setattr(service, "compute_forecast", record_state)
    return states


def test_a_project_without_tasks_has_no_finish(owner, project):
    assert get_forecast(owner, project) == {
        "progress": 0,
        "finishDate": None,
        "daysToSpare": None,
        "delayingTaskId": None,
        "isPlannedLate": False,
        "criticalTaskIds": [],
    }


def test_an_overdue_task_delays_its_dependents(factory, member, project):
    late = factory.create_task(project, start_date=get_day(-4), due_date=get_day(-2))
    last = factory.create_task(
        project, start_date=get_day(-1), due_date=get_day(2), depends_on=[late]
    )
    factory.create_task(project, start_date=get_day(1), due_date=get_day(1))

    assert get_forecast(member, project) == {
        "progress": 0,
        "finishDate": get_day(6).isoformat(),
        "daysToSpare": -3,
        "delayingTaskId": str(late.id),
        "isPlannedLate": False,
        "criticalTaskIds": [str(late.id), str(last.id)],
    }


def test_progress_rounds_half_up(factory, owner, project):
    for status in [TaskStatus.DONE] + [TaskStatus.REVIEW] * 7:
        factory.create_task(project, status=status)

    assert get_forecast(owner, project)["progress"] == 13


def test_members_share_one_computation(factory, owner, member, project, computed_states):
    factory.create_task(project, due_date=get_day(1))

    assert get_forecast(owner, project) == get_forecast(member, project)
    assert len(computed_states) == 1


def test_a_move_computes_no_forecast(factory, owner, project, computed_states):
    task = factory.create_task(project)

    assert owner.patch(f"/tasks/{task.id}", {"status": "done"}).status_code == 200
    assert computed_states == []


def test_a_change_replaces_the_stored_forecast(factory, owner, project):
    task = factory.create_task(project, due_date=get_day(1))
    get_forecast(owner, project)

    owner.patch(f"/tasks/{task.id}", {"dueDate": get_day(5).isoformat()})

    assert get_forecast(owner, project)["daysToSpare"] == -2


def test_the_forecast_of_yesterday_is_recomputed(factory, session, owner, project):
    factory.create_task(project, due_date=get_day(-5))
    get_forecast(owner, project)
    stored = session.get(StoredForecast, (project.id, "UTC"))
    stored.computed_date = stored.finish_date = get_day(-1)
    session.commit()

    assert get_forecast(owner, project)["finishDate"] == get_day(0).isoformat()


def test_today_is_the_viewers_day(factory):
    time_zones = ["Pacific/Kiritimati", "Pacific/Pago_Pago"]
    east, west = (factory.create_client(time_zone=time_zone) for time_zone in time_zones)
    project = factory.create_project(
        east.user, [west.user], start_date=get_day(-10), working_weekdays=EVERY_WEEKDAY
    )
    factory.create_task(project, due_date=get_day(-5))

    finish_dates = [get_forecast(client, project)["finishDate"] for client in (east, west)]

    assert finish_dates == [get_day(0, time_zone).isoformat() for time_zone in time_zones]


def test_parallel_first_reads_all_succeed(factory, owner, project):
    factory.create_task(project, due_date=get_day(1))

    responses = run_concurrently([lambda: owner.get(f"/projects/{project.id}/forecast")] * 4)

    assert [response.status_code for response in responses] == [200] * 4


def test_a_non_member_gets_no_forecast(outsider, project):
    assert outsider.get(f"/projects/{project.id}/forecast").status_code == 404
