from datetime import date
from functools import partial
from uuid import uuid4

import pytest

from planloom.clock import get_now
from planloom.deliverables.models import Deliverable
from tests.api_client import get_error
from tests.concurrency import run_concurrently


def create_task(client, project, **fields):
    body = {"id": uuid4(), "title": "Order station signs", **fields}
    return client.post(f"/projects/{project.id}/tasks", body)


def create_deliverable(factory, project):
    return factory.save(Deliverable(project_id=project.id, name="Signs", position=0))


def test_created_task_has_every_submitted_field(factory, project, task, member, owner):
    fields = {
        "id": str(uuid4()),
        "title": "Order station signs",
        "description": "Twelve signs,\nboth sides.",
        "assigneeId": str(owner.user.id),
        "phase": "Pilot",
        "estimateDays": 2,
        "startDate": "2027-03-11",
        "dueDate": "2027-03-12",
        "risks": ["Late delivery"],
        "dependsOn": [str(task.id)],
        "deliverableIds": [str(create_deliverable(factory, project).id)],
    }

    assert create_task(member, project, **fields).status_code == 201

    detail = member.get(f"/tasks/{fields['id']}").json
    assert {name: detail[name] for name in fields} == fields


def test_created_task_is_last_in_todo(project, task, member, list_column):
    create_task(member, project, title="  Newest ")

    assert list_column("todo") == [task.title, "Newest"]


def test_repeated_creation_adds_one_task(project, member, list_column, list_activity):
    responses = run_concurrently([partial(create_task, member, project, id=uuid4())] * 3)

    assert [response.status_code for response in responses] == [201] * 3
    assert (len(list_column("todo")), len(list_activity())) == (1, 1)


def test_id_of_another_task_is_a_conflict(project, task, member):
    assert get_error(create_task(member, project, id=task.id)) == (409, "id_conflict")


def test_full_project_refuses_another_task(project, task, member, monkeypatch):
    monkeypatch.setattr("planloom.tasks.service.MAX_TASK_COUNT", 1)

    assert get_error(create_task(member, project)) == (409, "task_limit_exceeded")


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"title": " \n"}, "title"),
        ({"title": "x" * 121}, "title"),
        ({"estimateDays": 0}, "estimateDays"),
        ({"startDate": "2027-03-12", "dueDate": "2027-03-11"}, "dueDate"),
        ({"deliverableIds": [uuid4()]}, "deliverableIds"),
    ],
)
def test_invalid_field_is_named(project, member, fields, field_name):
    assert list(create_task(member, project, **fields).json["details"]["fields"]) == [field_name]


def test_edit_keeps_absent_fields_and_clears_null_ones(factory, project, owner):
    task = factory.create_task(project, phase="Build", due_date=date(2027, 3, 12))

    card = owner.patch(f"/tasks/{task.id}", {"dueDate": None}).json["tasks"][0]

    assert (card["phase"], card["dueDate"]) == ("Build", None)


def test_start_date_cannot_pass_the_stored_due_date(factory, project, owner):
    task = factory.create_task(project, due_date=date(2027, 3, 12))

    response = owner.patch(f"/tasks/{task.id}", {"startDate": "2027-03-13"})

    assert get_error(response) == (422, "invalid_request")


def test_activity_lists_only_the_fields_that_changed(task, member, list_activity):
    body = {"title": task.title, "estimateDays": 3, "dependsOn": []}

    member.patch(f"/tasks/{task.id}", body)

    assert list_activity() == [("task_updated", {"title": task.title, "fields": ["estimateDays"]})]


def test_reassigning_records_the_assignee_and_drops_the_reason(
    factory, project, owner, member, list_activity
):
    task = factory.create_task(project, assignee_id=owner.user.id, assignment_reason="Knows Python")

    owner.patch(f"/tasks/{task.id}", {"assigneeId": member.user.id})

    payload = {"title": task.title, "assigneeId": str(member.user.id)}
    assert list_activity() == [("task_assigned", payload)]
    assert owner.get(f"/tasks/{task.id}").json["assignmentReason"] == ""


def test_assignee_must_be_a_member(task, owner, outsider):
    response = owner.patch(f"/tasks/{task.id}", {"assigneeId": outsider.user.id})

    assert get_error(response) == (409, "assignee_not_member")


def test_deliverable_links_are_replaced(factory, project, task, member):
    first, second = create_deliverable(factory, project), create_deliverable(factory, project)
    member.patch(f"/tasks/{task.id}", {"deliverableIds": [first.id]})

    change = member.patch(f"/tasks/{task.id}", {"deliverableIds": [second.id]}).json

    assert change["staleTopics"] == ["deliverables"]
    assert member.get(f"/tasks/{task.id}").json["deliverableIds"] == [str(second.id)]


def test_deleted_task_leaves_its_title_in_the_activity(task, owner, list_activity):
    owner.delete(f"/tasks/{task.id}")

    assert get_error(owner.get(f"/tasks/{task.id}")) == (404, "not_found")
    assert list_activity() == [("task_deleted", {"title": task.title})]


def test_retried_creation_saves_the_fields_edited_since(project, member, owner):
    task_id = uuid4()
    create_task(member, project, id=task_id, assigneeId=owner.user.id)

    response = create_task(
        member, project, id=task_id, title="Order signs", editedFields=["title", "assigneeId"]
    )

    card = response.json["tasks"][0]
    assert (card["title"], card["assigneeId"]) == ("Order signs", None)


def test_retried_creation_keeps_a_teammates_edit_of_another_field(project, member, owner):
    task_id = uuid4()
    create_task(member, project, id=task_id)
    owner.patch(f"/tasks/{task_id}", {"phase": "Pilot"})

    response = create_task(member, project, id=task_id, title="Order signs", editedFields=["title"])

    assert response.json["tasks"][0]["phase"] == "Pilot"


@pytest.mark.parametrize("fields", [{"status_updated_at": get_now()}, {"github_issue_number": 7}])
def test_retried_creation_cannot_take_a_moved_or_linked_task(
    factory, project, member, owner, fields
):
    task = factory.create_task(
        project, creator_id=member.user.id, assignee_id=owner.user.id, **fields
    )

    response = create_task(
        member, project, id=task.id, assigneeId=member.user.id, editedFields=["assigneeId"]
    )

    assert get_error(response) == (403, "forbidden")
