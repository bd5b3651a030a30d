from sqlalchemy import select

from planloom.activity.models import ActivityEvent, ActivityType
from planloom.tasks.models import TaskStatus
from tests.api_client import get_error, receive_events


def remove_user(client, project, user):
    return client.delete(f"/projects/{project.id}/members/{user.id}")


def transfer_project(client, project, user):
    return client.put(f"/projects/{project.id}/owner", {"userId": user.id})


def test_events_stop_on_the_open_socket_of_a_removed_member(factory, owner, member, project):
    task = factory.create_task(project)
    sockets = [owner.connect_socket(), member.connect_socket()]

    remove_user(owner, project, member.user)
    owner.patch(f"/tasks/{task.id}", {"title": "Renamed"})

    assert [len(receive_events(socket, "project.changed")) for socket in sockets] == [2, 0]


def test_removed_member_is_told_to_discard_the_project(owner, member, project):
    socket = member.connect_socket()

    remove_user(owner, project, member.user)

    [change] = receive_events(socket, "user.changed")
    assert change["revokedProjectIds"] == [str(project.id)]


def test_removed_member_cannot_read_the_project(factory, owner, member, project):
    task = factory.create_task(project, assignee_id=member.user.id)
    paths = [f"/projects/{project.id}", f"/projects/{project.id}/board", f"/tasks/{task.id}"]
    statuses_before = {member.get(path).status_code for path in paths}

    remove_user(owner, project, member.user)

    assert (statuses_before, {member.get(path).status_code for path in paths}) == ({200}, {404})


def test_removal_unassigns_only_open_tasks_of_that_project(factory, owner, member, project):
    other_project = factory.create_project(owner.user, [member.user])
    tasks = [
        factory.create_task(project, assignee_id=member.user.id, status=TaskStatus.REVIEW),
        factory.create_task(project, assignee_id=member.user.id, status=TaskStatus.DONE),
        factory.create_task(other_project, assignee_id=member.user.id),
    ]

    remove_user(owner, project, member.user)

    assignee_ids = [owner.get(f"/tasks/{task.id}").json["assigneeId"] for task in tasks]
    assert assignee_ids == [None, str(member.user.id), str(member.user.id)]


def test_removal_publishes_the_unassigned_cards(factory, owner, member, project):
    task = factory.create_task(project, assignee_id=member.user.id)
    socket = owner.connect_socket()

    remove_user(owner, project, member.user)

    [card] = receive_events(socket, "project.changed")[0]["tasks"]
    assert (card["id"], card["assigneeId"]) == (str(task.id), None)


def test_member_leaves_an_archived_project(factory, session, owner, member):
    project = factory.create_project(owner.user, [member.user], archived=True)

    response = remove_user(member, project, member.user)

    assert response.status_code == 204
    assert session.scalars(select(ActivityEvent.type)).all() == [ActivityType.MEMBER_LEFT]


def test_member_cannot_remove_another_member(factory, owner, member, outsider):
    project = factory.create_project(owner.user, [member.user, outsider.user])

    assert get_error(remove_user(member, project, outsider.user)) == (403, "forbidden")


def test_owner_cannot_leave(owner, project):
    assert get_error(remove_user(owner, project, owner.user)) == (409, "owner_cannot_leave")


def test_transfer_swaps_the_roles(owner, member, project):
    detail = transfer_project(owner, project, member.user).json

    assert detail["ownerId"] == str(member.user.id)
    assert [row["role"] for row in detail["members"]] == ["member", "owner"]


def test_previous_owner_can_leave(owner, member, project):
    transfer_project(owner, project, member.user)

    assert remove_user(owner, project, owner.user).status_code == 204


def test_transfer_to_a_non_member_is_refused(owner, outsider, project):
    assert get_error(transfer_project(owner, project, outsider.user)) == (409, "not_member")


def test_member_cannot_take_ownership(member, project):
    assert get_error(transfer_project(member, project, member.user)) == (403, "forbidden")
