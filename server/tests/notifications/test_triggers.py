from uuid import uuid4

import pytest
from sqlalchemy import delete

from planloom.accounts.models import User
from planloom.deliverables.models import Deliverable
from planloom.tasks.models import TaskStatus
from tests.api_client import receive_events
from tests.notifications.inbox import list_items, list_titles, set_switch


def test_new_task_notifies_its_assignee(member, project, assign_task):
    task_id = assign_task(dueDate="2099-03-19")

    [item] = list_items(member)

    assert (item["type"], item["targetId"], item["read"]) == ("assignment", str(task_id), False)
    assert item["title"] == "Maya assigned you a task"
    assert item["body"] == "Build the dock API · due Mar 19"
    assert item["projectName"] == project.name


def test_only_a_changed_assignee_is_notified(factory, owner, member, project):
    task = factory.create_task(project)

    for _ in range(2):
        owner.patch(f"/tasks/{task.id}", {"assigneeId": member.user.id})

    assert list_titles(member) == ["Maya assigned you a task"]


def test_own_action_notifies_nobody(owner, assign_task):
    assign_task(assigneeId=owner.user.id)

    assert list_items(owner) == []


def test_refused_change_notifies_nobody(factory, owner, member, project):
    task = factory.create_task(project, depends_on=[factory.create_task(project)])

    response = owner.patch(f"/tasks/{task.id}", {"assigneeId": member.user.id, "status": "done"})

    assert response.status_code == 409
    assert list_items(member) == []


def test_switched_off_type_creates_nothing(member, assign_task):
    assert set_switch(member, "assignment", False)["disabledTypes"] == ["assignment"]
    assign_task("While off")
    set_switch(member, "assignment", True)
    assign_task("While on")

    assert [item["body"] for item in list_items(member)] == ["While on"]


def test_notification_reaches_the_open_socket(member, assign_task):
    socket = member.connect_socket()

    assign_task()

    assert receive_events(socket, "user.changed")[0]["staleTopics"] == ["notifications"]


def test_text_follows_the_name_of_the_actor(owner, member, assign_task):
    assign_task()

    owner.patch("/account", {"displayName": "Ines Okafor"})

    assert list_titles(member) == ["Ines assigned you a task"]


def test_notifications_end_with_the_account_of_their_actor(session, owner, member):
    member.post("/friend-requests", {"userId": owner.user.id})
    assert len(list_items(owner)) == 1

    session.execute(delete(User).where(User.id == member.user.id))
    session.commit()

    assert list_items(owner) == []


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"status": "done"}), ("DELETE", None)])
def test_only_the_last_dependency_unblocks(factory, owner, member, project, method, body):
    first, last = factory.create_task(project), factory.create_task(project)
    task = factory.create_task(project, depends_on=[first, last], assignee_id=member.user.id)

    owner.send_request(method, f"/tasks/{first.id}", body)
    assert list_items(member) == []
    owner.send_request(method, f"/tasks/{last.id}", body)

    [item] = list_items(member)
    assert (item["type"], item["kind"]) == ("update", "task_unblocked")
    assert item["targetId"] == str(task.id)


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"status": "done"}), ("DELETE", None)])
def test_finished_dependency_unblocks_nothing(factory, owner, member, project, method, body):
    finished = factory.create_task(project, status=TaskStatus.DONE)
    factory.create_task(project, depends_on=[finished], assignee_id=member.user.id)

    owner.send_request(method, f"/tasks/{finished.id}", body)

    assert list_items(member) == []


def test_added_member_is_notified(factory, owner, outsider, project):
    factory.create_friendship(owner.user, outsider.user)

    owner.patch(f"/projects/{project.id}/members", {"added": [{"userId": outsider.user.id}]})

    assert list_titles(outsider) == ["Maya added you to a project"]


def test_friend_request_that_is_sent_again_notifies_once(set_time, owner, member):
    owner.post("/friend-requests", {"userId": member.user.id})
    owner.delete(f"/friend-requests/{member.user.id}")
    owner.post("/friend-requests", {"userId": member.user.id})

    assert [item["body"] for item in list_items(member)] == [
        "Maya Okafor wants to add you as a friend"
    ]


def test_deliverable_review_notifies_the_other_side(factory, owner, member, project):
    deliverable = factory.save(
        Deliverable(id=uuid4(), project_id=project.id, name="Prototype", position=1)
    )

    member.post(f"/deliverables/{deliverable.id}/submit")
    owner.post(f"/deliverables/{deliverable.id}/send-back", {"note": "Add the map"})

    assert list_titles(owner) == ["Tom submitted a deliverable"]
    assert list_titles(member) == ["Maya sent back your deliverable"]
