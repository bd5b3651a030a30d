from uuid import uuid4

import pytest
from sqlalchemy import delete

from planloom.accounts.models import User
from planloom.activity.models import ActivityEvent, ActivityType
from planloom.pagination import PAGE_SIZE
from tests.queries import count_queries


@pytest.fixture
def path(project):
    return f"/projects/{project.id}/activity"


@pytest.fixture
def task(factory, project):
    return factory.create_task(project)


@pytest.fixture
def create_event(factory, project):
    def save_event(actor, activity_type, target_id, **payload):
        fields = {"type": activity_type, "target_id": target_id, "payload": payload}
        return factory.save(ActivityEvent(project_id=project.id, actor_id=actor.id, **fields))

    return save_event


def test_assignment_names_the_actor_and_the_assignee(owner, member, task, path):
    owner.patch(f"/tasks/{task.id}", {"assigneeId": member.user.id})

    [item] = member.get(path).json["items"]
    assert (item["actor"]["displayName"], item["subject"]["displayName"]) == (
        "Maya Okafor",
        "Tom Lindqvist",
    )
    assert (item["type"], item["payload"]["title"]) == ("task_assigned", task.title)


def test_member_event_names_its_target(owner, member, create_event, path):
    create_event(owner.user, ActivityType.MEMBER_ADDED, member.user.id)

    [item] = owner.get(path).json["items"]
    assert item["subject"]["displayName"] == "Tom Lindqvist"


def test_profile_change_is_recorded_once(owner, member, project, path):
    profile = {"userId": member.user.id, "jobTitle": "QA", "skills": ""}
    for _ in range(2):
        owner.patch(f"/projects/{project.id}/members", {"updated": [profile]})

    assert [item["type"] for item in owner.get(path).json["items"]] == ["member_profile_updated"]


def test_deleted_user_is_null_as_actor_and_subject(session, owner, member, create_event, path):
    create_event(member.user, ActivityType.MEMBER_JOINED, member.user.id)

    session.execute(delete(User).where(User.id == member.user.id))
    session.commit()

    [item] = owner.get(path).json["items"]
    assert (item["actor"], item["subject"]) == (None, None)


def test_quote_follows_the_edit_and_the_deletion_of_its_comment(owner, task, path):
    comment_id = uuid4()
    owner.post(f"/tasks/{task.id}/comments", {"id": comment_id, "body": "Friday"})

    owner.put(f"/comments/{comment_id}", {"body": "Monday"})
    assert owner.get(path).json["items"][0]["comment"]["body"] == "Monday"

    owner.delete(f"/comments/{comment_id}")
    assert owner.get(path).json["items"][0]["comment"] is None


def test_pages_hold_every_event_once(owner, project, create_event, path):
    event_ids = [
        create_event(owner.user, ActivityType.PROJECT_RENAMED, project.id).id
        for _ in range(PAGE_SIZE + 1)
    ]

    first = owner.get(path).json
    second = owner.get(f"{path}?cursor={first['nextCursor']}").json

    assert [item["id"] for item in first["items"] + second["items"]] == event_ids[::-1]


def test_feed_holds_no_other_project(factory, outsider, owner, project, create_event):
    create_event(owner.user, ActivityType.PROJECT_CREATED, project.id)
    other_project = factory.create_project(outsider.user)

    assert outsider.get(f"/projects/{other_project.id}/activity").json["items"] == []


def test_outsider_cannot_read(outsider, path):
    assert outsider.get(path).status_code == 404


@pytest.mark.parametrize("cursor", ["abc", "-1", str(2**64)])
def test_invalid_cursor_is_refused(owner, path, cursor):
    assert owner.get(f"{path}?cursor={cursor}").status_code == 422


def test_query_count_is_constant(engine, owner, member, task, path):
    def post_comment(client):
        client.post(f"/tasks/{task.id}/comments", {"id": uuid4(), "body": "Ready?"})

    post_comment(owner)
    expected_count = count_queries(engine, lambda: owner.get(path))
    for _ in range(3):
        post_comment(member)

    assert count_queries(engine, lambda: owner.get(path)) == expected_count
