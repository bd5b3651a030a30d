from functools import partial
from uuid import uuid4

import pytest

from tests.api_client import get_error
from tests.concurrency import run_concurrently

WRITES = [
    ("PATCH", "", {"title": "Renamed"}),
    ("PATCH", "", {"status": "done"}),
    ("PATCH", "", {"assigneeId": None}),
    ("DELETE", "", None),
    ("POST", "/steps", {"text": "Scan"}),
    ("PATCH", f"/steps/{uuid4()}", {"done": True}),
    ("DELETE", f"/steps/{uuid4()}", None),
]
WRITE_IDS = ["edit", "move", "unassign", "delete", "add_step", "edit_step", "delete_step"]
for_each_write = pytest.mark.parametrize(("method", "suffix", "body"), WRITES, ids=WRITE_IDS)


def take_task(client, task, **fields):
    return client.patch(f"/tasks/{task.id}", {"assigneeId": client.user.id, **fields})


@for_each_write
def test_member_cannot_change_a_teammates_task(factory, project, member, method, suffix, body):
    task = factory.create_task(project, assignee_id=project.owner_id)

    response = member.send_request(method, f"/tasks/{task.id}{suffix}", body)

    assert get_error(response) == (403, "forbidden")


@for_each_write
def test_non_member_cannot_change_a_task(task, outsider, method, suffix, body):
    response = outsider.send_request(method, f"/tasks/{task.id}{suffix}", body)

    assert get_error(response) == (404, "not_found")


@for_each_write
def test_archived_project_is_read_only(factory, owner, method, suffix, body):
    task = factory.create_task(factory.create_project(owner.user, archived=True))

    response = owner.send_request(method, f"/tasks/{task.id}{suffix}", body)

    assert get_error(response) == (409, "project_archived")


def test_non_member_cannot_read_a_task(task, outsider):
    assert get_error(outsider.get(f"/tasks/{task.id}")) == (404, "not_found")


def test_member_takes_an_unassigned_task(factory, project, member):
    response = take_task(member, factory.create_task(project))

    assert response.json["tasks"][0]["assigneeId"] == str(member.user.id)


def test_taking_a_task_cannot_edit_it(factory, project, member):
    assert take_task(member, factory.create_task(project), title="Mine").status_code == 403


def test_member_cannot_give_away_an_unassigned_task(factory, project, member):
    task = factory.create_task(project)

    assert member.patch(f"/tasks/{task.id}", {"assigneeId": project.owner_id}).status_code == 403


def test_one_of_two_members_takes_the_same_task(factory, owner):
    members = [factory.create_client(), factory.create_client()]
    project = factory.create_project(owner.user, [member.user for member in members])
    task = factory.create_task(project)

    responses = run_concurrently([partial(take_task, member, task) for member in members])

    assert sorted(response.status_code for response in responses) == [200, 403]


def test_assignee_cannot_delete_a_task_that_someone_else_created(task, member):
    assert member.delete(f"/tasks/{task.id}").status_code == 403


def test_creator_deletes_a_task_assigned_to_someone_else(factory, project, member):
    task = factory.create_task(project, creator_id=member.user.id, assignee_id=project.owner_id)

    assert member.delete(f"/tasks/{task.id}").status_code == 200
