from datetime import date
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from planloom.accounts.models import User
from planloom.activity.models import ActivityEvent
from planloom.sprints.models import Sprint
from planloom.tasks.models import MAX_TASK_COUNT
from tests.api_client import get_error, receive_events
from tests.concurrency import run_concurrently


def create_sprint(client, project, start_date="2027-04-19", end_date="2027-04-30", **fields):
    body = {"name": "April", "startDate": start_date, "endDate": end_date, **fields}
    return client.post(f"/projects/{project.id}/sprints", body)


def start_sprint(client, sprint):
    return client.post(f"/sprints/{sprint.id}/start")


def close_sprint(client, sprint, next_sprint=None):
    body = {"nextSprintId": next_sprint and next_sprint.id}
    return client.post(f"/sprints/{sprint.id}/close", body)


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "UTC", "Pacific/Auckland"])
def test_next_sprint_may_start_the_day_after_the_last(factory, time_zone):
    client = factory.create_client(time_zone=time_zone)
    project = factory.create_project(client.user)
    create_sprint(client, project)

    assert create_sprint(client, project, "2027-05-01", "2027-05-14").status_code == 201


def test_sprint_that_starts_on_the_last_day_of_another_is_refused_by_name(project, member):
    create_sprint(member, project)

    response = create_sprint(member, project, "2027-04-30", "2027-05-14", name="May")

    assert get_error(response) == (409, "sprint_overlap")
    details = response.json["details"]
    assert (details["name"], details["endDate"]) == ("April", "2027-04-30")


def test_sprints_of_different_projects_may_overlap(factory, project, owner):
    create_sprint(owner, project)

    assert create_sprint(owner, factory.create_project(owner.user)).status_code == 201


def test_end_before_start_is_invalid(project, member):
    response = create_sprint(member, project, "2027-04-19", "2027-04-18")

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["endDate"])


def test_one_of_concurrent_overlapping_creations_succeeds(project, member):
    responses = run_concurrently([partial(create_sprint, member, project)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_one_of_concurrent_starts_succeeds(add_sprint, member):
    sprints = [add_sprint(number) for number in (1, 2, 3)]

    responses = run_concurrently([partial(start_sprint, member, sprint) for sprint in sprints])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_database_refuses_a_shared_day(add_sprint):
    add_sprint(1)

    with pytest.raises(IntegrityError, match="ex_sprints_no_overlap"):
        add_sprint(2, start_date=date(2027, 3, 12))


def test_database_refuses_a_second_active_sprint(add_sprint):
    add_sprint(1, state="active")

    with pytest.raises(IntegrityError, match="uq_sprints_one_active"):
        add_sprint(2, state="active")


def test_database_refuses_a_task_in_another_projects_sprint(factory, add_sprint, owner):
    with pytest.raises(IntegrityError, match="fk_tasks_project_id_sprint_id"):
        factory.create_task(factory.create_project(owner.user), sprint_id=add_sprint(1).id)


def test_retried_creation_saves_the_edited_values(factory, project, member, get_sprint_names):
    first, second = (factory.create_task(project, title) for title in "AB")
    sprint_id = uuid4()
    create_sprint(member, project, id=sprint_id, taskIds=[first.id])

    create_sprint(member, project, id=sprint_id, name="Launch", taskIds=[second.id])

    assert get_sprint_names() == {"A": None, "B": "Launch"}


def test_id_of_another_projects_sprint_is_a_conflict(factory, add_sprint, owner):
    response = create_sprint(owner, factory.create_project(owner.user), id=add_sprint(1).id)

    assert get_error(response) == (409, "id_conflict")


def test_full_project_refuses_another_sprint(project, add_sprint, member, monkeypatch):
    monkeypatch.setattr("planloom.sprints.service.MAX_SPRINT_COUNT", 1)
    add_sprint(1)

    assert get_error(create_sprint(member, project)) == (409, "sprint_limit_exceeded")


def test_edit_into_an_overlap_is_refused(add_sprint, member):
    first, _ = add_sprint(1), add_sprint(2)

    response = member.patch(f"/sprints/{first.id}", {"endDate": "2027-03-15"})

    assert get_error(response) == (409, "sprint_overlap")


def test_member_adds_and_removes_tasks(factory, project, add_sprint, member, get_sprint_names):
    first, second = add_sprint(1), add_sprint(2)
    removed = factory.create_task(project, "Removed", sprint_id=first.id)
    added = factory.create_task(project, "Added", sprint_id=second.id)
    moved = factory.create_task(project, "Moved by a teammate", sprint_id=second.id)

    body = {"addedTaskIds": [added.id], "removedTaskIds": [removed.id, moved.id]}
    member.patch(f"/sprints/{first.id}", body)

    expected_names = {"Removed": None, "Added": "Sprint 1", "Moved by a teammate": "Sprint 2"}
    assert get_sprint_names() == expected_names


def test_largest_update_is_within_the_body_limits(add_sprint, member):
    task_ids = [uuid4() for _ in range(MAX_TASK_COUNT)]
    body = {"addedTaskIds": task_ids, "removedTaskIds": task_ids}

    assert member.patch(f"/sprints/{add_sprint(1).id}", body).status_code == 200


def test_task_of_another_project_is_not_added(factory, add_sprint, owner):
    task = factory.create_task(factory.create_project(owner.user))

    response = owner.patch(f"/sprints/{add_sprint(1).id}", {"addedTaskIds": [task.id]})

    assert response.json["tasks"] == []


def test_any_member_sets_a_tasks_sprint(factory, project, add_sprint, member, get_sprint_names):
    task = factory.create_task(project, "A")

    member.patch(f"/tasks/{task.id}", {"sprintId": add_sprint(1).id})

    assert get_sprint_names() == {"A": "Sprint 1"}


@pytest.mark.parametrize("fields", [{"title": "Renamed"}, {"status": "done"}])
def test_setting_the_sprint_grants_no_other_edit(factory, project, add_sprint, member, fields):
    task = factory.create_task(project)

    response = member.patch(f"/tasks/{task.id}", {"sprintId": add_sprint(1).id, **fields})

    assert get_error(response) == (403, "forbidden")


def test_new_task_cannot_join_a_deleted_sprint(project, member):
    response = member.post(f"/projects/{project.id}/tasks", {"title": "A", "sprintId": uuid4()})

    assert get_error(response) == (409, "sprint_not_found")


def test_closed_sprint_takes_no_task_and_cannot_restart(factory, project, add_sprint, owner):
    sprint, task = add_sprint(1, state="closed"), factory.create_task(project)

    responses = [
        owner.patch(f"/sprints/{sprint.id}", {"addedTaskIds": [task.id]}),
        owner.patch(f"/tasks/{task.id}", {"sprintId": sprint.id}),
        start_sprint(owner, sprint),
    ]

    assert {get_error(response) for response in responses} == {(409, "sprint_closed")}


def test_second_start_names_the_active_sprint(add_sprint, member):
    add_sprint(1, state="active")

    response = start_sprint(member, add_sprint(2))

    assert get_error(response) == (409, "another_sprint_active")
    assert response.json["details"]["name"] == "Sprint 1"


def test_start_reaches_a_teammate(add_sprint, member, owner):
    socket = owner.connect_socket()

    start_sprint(member, add_sprint(1))

    assert receive_events(socket, "project.changed")[0]["staleTopics"] == ["project"]


@pytest.mark.parametrize("next_name", ["Sprint 2", None])
def test_closing_keeps_done_tasks_and_moves_the_rest(
    factory, project, add_sprint, member, get_sprint_names, next_name
):
    sprint, next_sprint = add_sprint(1, state="active"), add_sprint(2)
    for status in ("done", "review", "todo"):
        factory.create_task(project, status, status=status, sprint_id=sprint.id)

    close_sprint(member, sprint, next_name and next_sprint)

    assert get_sprint_names() == {"done": "Sprint 1", "review": next_name, "todo": next_name}


@pytest.mark.parametrize(
    ("today", "expected_end_date"),
    [
        (date(2027, 2, 20), "2027-03-01"),
        (date(2027, 3, 4), "2027-03-04"),
        (date(2027, 3, 20), "2027-03-12"),
    ],
)
def test_closing_frees_the_days_after_today(
    add_sprint, member, list_sprints, monkeypatch, today, expected_end_date
):
    monkeypatch.setattr("planloom.sprints.service.get_today", lambda time_zone: today)

    close_sprint(member, add_sprint(1, state="active"))

    assert list_sprints()[0]["endDate"] == expected_end_date


def test_repeated_closing_keeps_the_carried_over_count(
    factory, project, add_sprint, member, list_sprints, session
):
    sprint = add_sprint(1, state="active")
    factory.create_task(project, sprint_id=sprint.id)

    statuses = [close_sprint(member, sprint).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert list_sprints()[0]["carriedOverCount"] == 1
    assert session.scalars(select(ActivityEvent.type)).all() == ["sprint_closed"]


def test_sprint_cannot_carry_over_into_itself(add_sprint, member, list_sprints):
    sprint = add_sprint(1, state="active")

    assert get_error(close_sprint(member, sprint, sprint)) == (409, "sprint_closed")
    assert list_sprints()[0]["state"] == "active"


def test_planned_sprint_cannot_be_closed(add_sprint, member):
    assert get_error(close_sprint(member, add_sprint(1))) == (409, "sprint_not_started")


def test_deleting_a_sprint_keeps_its_tasks(
    factory, project, add_sprint, member, list_sprints, get_sprint_names
):
    sprint = add_sprint(1)
    factory.create_task(project, "A", sprint_id=sprint.id)

    member.delete(f"/sprints/{sprint.id}")

    assert (list_sprints(), get_sprint_names()) == ([], {"A": None})


def test_deleting_the_owner_deletes_filled_sprints(factory, project, add_sprint, owner, session):
    factory.create_task(project, sprint_id=add_sprint(1).id)

    session.execute(delete(User).where(User.id == owner.user.id))
    session.commit()

    assert session.scalars(select(Sprint.id)).all() == []


def test_outsider_finds_no_sprint(add_sprint, outsider):
    assert get_error(start_sprint(outsider, add_sprint(1))) == (404, "not_found")


def test_archived_project_refuses_a_change(factory, project, add_sprint, owner):
    project.archived = True
    factory.save(project)

    assert get_error(start_sprint(owner, add_sprint(1))) == (409, "project_archived")
