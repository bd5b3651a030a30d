from uuid import uuid4

import pytest
from sqlalchemy import delete

from planloom.accounts.models import User
from planloom.announcements.models import Announcement
from tests.api_client import get_error, receive_events


@pytest.fixture
def path(project):
    return f"/projects/{project.id}/announcements"


def list_bodies(client, path):
    return [item["body"] for item in client.get(path).json["items"]]


def count_notifications(client):
    return len(client.get("/notifications").json["items"])


def test_members_read_the_newest_first(owner, member, path):
    for body in ("Welcome", "Sprint 2 starts today"):
        owner.post(path, {"id": uuid4(), "body": body})

    assert list_bodies(member, path) == ["Sprint 2 starts today", "Welcome"]


def test_posting_reaches_open_sockets(owner, member, path):
    socket = member.connect_socket()

    owner.post(path, {"id": uuid4(), "body": "Welcome"})

    [change] = receive_events(socket, "project.changed")
    assert change["staleTopics"] == ["announcements"]


def test_retry_with_edited_text_keeps_the_edit_and_notifies_once(owner, member, path):
    announcement_id = uuid4()
    for body in ("Friday", "Friday at 10"):
        owner.post(path, {"id": announcement_id, "body": body})

    assert list_bodies(member, path) == ["Friday at 10"]
    assert (count_notifications(member), count_notifications(owner)) == (1, 0)


def test_only_the_owner_posts_and_deletes(member, path):
    assert get_error(member.post(path, {"id": uuid4(), "body": "Hi"})) == (403, "forbidden")
    assert get_error(member.delete(f"{path}/{uuid4()}")) == (403, "forbidden")


def test_outsider_cannot_read(outsider, path):
    assert outsider.get(path).status_code == 404


def test_owner_deletes(factory, owner, project, path):
    announcement = factory.save(Announcement(project_id=project.id, body="Welcome"))

    owner.delete(f"{path}/{announcement.id}")

    assert list_bodies(owner, path) == []


def test_another_project_cannot_replace_or_delete(factory, owner, outsider, project, path):
    announcement = factory.save(Announcement(project_id=project.id, body="Welcome"))
    other_path = f"/projects/{factory.create_project(outsider.user).id}/announcements"

    outsider.post(other_path, {"id": announcement.id, "body": "Replaced"})
    outsider.delete(f"{other_path}/{announcement.id}")

    assert list_bodies(owner, path) == ["Welcome"]


def test_announcement_remains_after_its_author_is_deleted(
    factory, session, owner, member, project, path
):
    factory.save(Announcement(project_id=project.id, author_id=member.user.id, body="Welcome"))

    session.execute(delete(User).where(User.id == member.user.id))
    session.commit()

    [item] = owner.get(path).json["items"]
    assert (item["body"], item["author"]) == ("Welcome", None)
