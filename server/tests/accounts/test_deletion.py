from uuid import UUID

import pytest

from planloom.plans import attempts
from planloom.tasks.models import TaskStatus
from tests import project_work as work
from tests.api_client import receive_events
from tests.concurrency import run_concurrently
from tests.factory import PASSWORD


def test_project_still_loads_after_a_member_is_deleted(owner, member, run_jobs, download_export):
    project_id = work.create_project_from_brief(owner, run_jobs, "Riverside")
    work.add_member(owner, project_id, member)
    task_id = work.work_on_task(member, project_id, owner, comment="Hello", file_content=b"photo")

    assert member.delete("/account").status_code == 204

    [card] = owner.get(f"/projects/{project_id}/board").json["tasks"]
    [comment] = owner.get(f"/tasks/{task_id}/comments").json["items"]
    events = owner.get(f"/projects/{project_id}/activity").json["items"]
    [exported] = download_export(owner).json["projects"]
    assert (card["assigneeId"], card["commentCount"]) == (None, 1)
    assert comment["mentions"] == [{"id": str(UUID(int=0)), "displayName": None}]
    assert [event["actor"] for event in events if event["type"] == "task_moved"] == [None]
    assert [row["body"] for row in exported["comments"]] == ["@Deleted user thank you"]


def test_every_session_and_socket_ends(factory, owner):
    other_device = factory.sign_in(owner.user)
    socket = other_device.connect_socket()

    owner.delete("/account")

    assert [client.get("/account").status_code for client in (owner, other_device)] == [401, 401]
    assert not socket.is_connected()


def test_email_can_sign_up_again(anonymous, owner):
    owner.delete("/account")

    body = {"email": owner.user.email, "password": PASSWORD, "displayName": "Maya"}
    assert anonymous.post("/auth/signup", body).status_code == 201


def test_owned_project_is_deleted_for_its_members(owner, member, project):
    socket = member.connect_socket()

    owner.delete("/account")

    assert member.get(f"/projects/{project.id}").status_code == 404
    assert receive_events(socket, "user.changed")[0]["revokedProjectIds"] == [str(project.id)]


def test_transferred_project_keeps_its_announcements_without_an_author(owner, member, project):
    work.create_row(owner, f"/projects/{project.id}/announcements", body="We open in May")
    owner.put(f"/projects/{project.id}/owner", {"userId": member.user.id})

    owner.delete("/account")

    [announcement] = member.get(f"/projects/{project.id}/announcements").json["items"]
    assert (announcement["body"], announcement["author"]) == ("We open in May", None)


@pytest.mark.parametrize("has_left", [False, True])
def test_teammates_board_becomes_stale(factory, owner, member, project, has_left):
    factory.create_task(project, assignee_id=member.user.id, status=TaskStatus.DONE)
    if has_left:
        owner.delete(f"/projects/{project.id}/members/{member.user.id}")
    etag = owner.get(f"/projects/{project.id}/board").headers["ETag"]
    socket = owner.connect_socket()

    member.delete("/account")

    board = owner.get(f"/projects/{project.id}/board", headers={"If-None-Match": etag})
    assert board.json["tasks"][0]["assigneeId"] is None
    assert "board" in receive_events(socket, "project.changed")[-1]["staleTopics"]


def test_friend_list_becomes_stale(factory, owner, outsider):
    factory.create_friendship(owner.user, outsider.user)
    socket = outsider.connect_socket()

    owner.delete("/account")

    assert "friends" in receive_events(socket, "user.changed")[0]["staleTopics"]


def test_plan_that_was_being_generated_with_the_user_is_discarded(app, owner, member, project):
    owner.post(f"/projects/{project.id}/generate-tasks", {})
    with app.app_context():
        attempt = attempts.start_attempt(project.id)

    member.delete("/account")

    with app.app_context():
        assert attempts.start_attempt(project.id).started_at > attempt.started_at


def test_teammates_delete_their_accounts_at_the_same_time(factory, owner, member, outsider):
    factory.create_project(owner.user, [member.user, outsider.user])
    factory.create_project(member.user, [owner.user, outsider.user])
    project = factory.create_project(outsider.user, [owner.user, member.user])

    responses = run_concurrently(
        [lambda: owner.delete("/account"), lambda: member.delete("/account")]
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert len(outsider.get(f"/projects/{project.id}").json["members"]) == 1
