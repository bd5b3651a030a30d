from datetime import date
from uuid import uuid4

import pytest

from planloom.projects.models import Member
from tests.api_client import get_error


def test_longer_estimate_moves_the_dependents(owner, plan, task_paths):
    edited = owner.patch(task_paths[0], {"estimateDays": 5}).json["plan"]

    assert (plan["finishDate"], edited["finishDate"]) == ("2090-01-09", "2090-01-12")


def test_edit_is_stored_as_the_response_shows_it(owner, plan_path, task_paths, deliverable):
    values = {
        "title": "Sketch the screens",
        "description": "On paper",
        "phase": "Discovery",
        "steps": ["Draw", "Review"],
        "deliverableIds": [str(deliverable.id)],
    }

    state = owner.patch(task_paths[0], values).json

    assert state["plan"]["tasks"][0].items() >= values.items()
    assert owner.get(plan_path).json == state


def test_reassigned_task_is_chosen_by_the_owner(owner, task_paths):
    task = owner.patch(task_paths[1], {"assigneeId": owner.user.id}).json["plan"]["tasks"][1]

    assert (task["assigneeId"], task["assignmentReason"]) == (str(owner.user.id), "Chosen by you")


def test_null_assignee_returns_the_choice_to_the_scheduler(owner, plan, task_paths):
    owner.patch(task_paths[1], {"assigneeId": owner.user.id})

    edited = owner.patch(task_paths[1], {"assigneeId": None}).json["plan"]

    assert edited["tasks"][1] == plan["tasks"][1]


def test_added_task_is_assigned_scheduled_and_added_once(owner, member, plan, plan_path):
    body = {"id": uuid4(), "title": "Tune the backend", "dependsOn": [plan["tasks"][2]["id"]]}
    owner.post(f"{plan_path}/tasks", body)

    [task] = owner.post(f"{plan_path}/tasks", body).json["plan"]["tasks"][3:]

    assert (task["assigneeId"], task["startDate"]) == (str(member.user.id), "2090-01-10")


def test_dependents_of_a_deleted_task_inherit_its_dependencies(owner, task_paths):
    first, last = owner.delete(task_paths[1]).json["plan"]["tasks"]

    assert (last["dependsOn"], last["startDate"]) == ([first["id"]], "2090-01-04")


def test_deleting_its_only_task_uncovers_a_deliverable(owner, task_paths):
    [deliverable] = owner.delete(task_paths[1]).json["plan"]["deliverables"]

    assert not deliverable["isCovered"]


def test_restoring_a_task_returns_the_same_plan(owner, plan, task_paths):
    owner.delete(task_paths[1])

    assert owner.post(f"{task_paths[1]}/restore").json["plan"]["tasks"] == plan["tasks"]


def test_start_date_moves_the_plan_past_the_deadline(factory, owner, project, plan, plan_path):
    project.deadline = date(2090, 1, 13)
    factory.save(project)

    edited = owner.patch(plan_path, {"startDate": "2090-01-09"}).json["plan"]

    assert (edited["finishDate"], edited["daysToSpare"]) == ("2090-01-16", -3)


@pytest.mark.parametrize(
    ("start_date", "expected_error"),
    [("2020-01-06", (422, "invalid_request")), ("2100-12-31", (409, "schedule_too_long"))],
)
def test_impossible_start_date_is_refused(owner, plan, plan_path, start_date, expected_error):
    assert get_error(owner.patch(plan_path, {"startDate": start_date})) == expected_error
    assert owner.get(plan_path).json["plan"] == plan


def test_dependency_cycle_is_refused(owner, plan, task_paths):
    response = owner.patch(task_paths[0], {"dependsOn": [plan["tasks"][2]["id"]]})

    assert get_error(response) == (409, "dependency_cycle")


def test_unknown_dependency_is_refused(owner, task_paths):
    response = owner.patch(task_paths[0], {"dependsOn": [uuid4()]})

    assert get_error(response) == (409, "dependency_not_found")


def test_outsider_cannot_be_the_assignee(owner, outsider, task_paths):
    response = owner.patch(task_paths[0], {"assigneeId": outsider.user.id})

    assert get_error(response) == (409, "assignee_not_member")


def test_member_cannot_edit(member, task_paths):
    assert get_error(member.delete(task_paths[0])) == (403, "forbidden")


def test_tasks_of_a_removed_member_are_reassigned(session, owner, member, project, plan, plan_path):
    session.delete(session.get(Member, (project.id, member.user.id)))
    session.commit()

    current = owner.get(plan_path).json["plan"]

    assert {task["assigneeId"] for task in current["tasks"]} == {str(owner.user.id)}
    assert current["changedInputs"] == ["team"]


def test_renamed_deliverable_keeps_its_tasks(factory, owner, plan, plan_path, deliverable):
    deliverable.name = "Station API"
    factory.save(deliverable)

    current = owner.get(plan_path).json["plan"]

    assert current["tasks"] == plan["tasks"]
    assert current["changedInputs"] == ["summary"]


def test_removed_deliverable_leaves_its_tasks(session, owner, plan, plan_path, deliverable):
    session.delete(deliverable)
    session.commit()

    assert owner.get(plan_path).json["plan"]["tasks"][1]["deliverableIds"] == []


def test_retry_with_an_edited_title_keeps_the_edit(owner, plan, plan_path):
    task_id = str(uuid4())
    owner.post(f"{plan_path}/tasks", {"id": task_id, "title": "Order sings"})

    response = owner.post(f"{plan_path}/tasks", {"id": task_id, "title": "Order signs"})

    tasks = response.json["plan"]["tasks"]
    assert [task["title"] for task in tasks if task["id"] == task_id] == ["Order signs"]
