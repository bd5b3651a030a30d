from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from planloom.accounts.models import User
from planloom.comments.listing import format_comment_text
from planloom.comments.models import MENTION_MARKER, Comment
from planloom.comments.schemas import CommentDetail
from planloom.pagination import PAGE_SIZE
from planloom.projects.models import Member
from tests.api_client import get_error, receive_events
from tests.queries import count_queries


@pytest.fixture
def task(factory, project):
    return factory.create_task(project)


def build_content(text, *mentioned_clients):
    return {
        "body": f"{MENTION_MARKER} " * len(mentioned_clients) + text,
        "mentions": [client.user.id for client in mentioned_clients],
    }


def post_comment(client, task, text="Looks good", *mentioned_clients, comment_id=None):
    body = {"id": comment_id or uuid4(), **build_content(text, *mentioned_clients)}
    return client.post(f"/tasks/{task.id}/comments", body)


def list_comments(client, task):
    return client.get(f"/tasks/{task.id}/comments").json["items"]


def count_mentions(client):
    return sum(item["type"] == "mention" for item in client.get("/notifications").json["items"])


def test_member_comments_on_a_task_that_they_cannot_edit(owner, member, task):
    post_comment(member, task, "  Is it on staging?\n")

    [comment] = list_comments(owner, task)
    assert (comment["author"]["displayName"], comment["body"]) == (
        "Tom Lindqvist",
        "Is it on staging?",
    )


def test_comment_reaches_open_sockets_with_the_card_count(owner, member, task):
    socket = owner.connect_socket()

    post_comment(member, task)

    [change] = receive_events(socket, "project.changed")
    assert [card["commentCount"] for card in change["tasks"]] == [1]


@pytest.mark.parametrize(("text", "status"), [("🚲" * 2000, 201), ("a" * 2001, 422), (" \n", 422)])
def test_body_has_1_to_2000_characters(owner, task, text, status):
    assert post_comment(owner, task, text).status_code == status


def test_marker_without_a_user_id_is_refused(owner, task):
    assert get_error(post_comment(owner, task, MENTION_MARKER)) == (422, "invalid_request")


def test_outsider_neither_reads_nor_writes(outsider, task):
    assert outsider.get(f"/tasks/{task.id}/comments").status_code == 404
    assert post_comment(outsider, task).status_code == 404


def test_archived_project_refuses_comments(factory, owner):
    task = factory.create_task(factory.create_project(owner.user, archived=True))

    assert get_error(post_comment(owner, task)) == (409, "project_archived")


def test_retry_creates_one_comment_and_one_notification(owner, member, task):
    comment_id = uuid4()
    for _ in range(2):
        post_comment(owner, task, "Ready?", member, comment_id=comment_id)

    assert [comment["editedAt"] for comment in list_comments(owner, task)] == [None]
    assert count_mentions(member) == 1


def test_retry_with_edited_text_keeps_the_edit(owner, task):
    comment_id = uuid4()
    for text in ("Friday", "Friday at 10"):
        post_comment(owner, task, text, comment_id=comment_id)

    assert [comment["body"] for comment in list_comments(owner, task)] == ["Friday at 10"]


def test_id_of_another_author_is_a_conflict(owner, member, task):
    comment_id = uuid4()
    post_comment(owner, task, comment_id=comment_id)

    assert get_error(post_comment(member, task, comment_id=comment_id)) == (409, "id_conflict")


def test_exactly_the_chosen_members_are_notified_once_each(factory, owner):
    names = ("Zoë Müller", "王小明", "Sam Rivera", "Sam Rivera")
    clients = [factory.create_client(name) for name in names]
    project = factory.create_project(owner.user, members=[client.user for client in clients])
    zoe, wang, _, second_sam = clients

    post_comment(owner, factory.create_task(project), "@Sam Rivera", zoe, wang, second_sam, zoe)

    assert [count_mentions(client) for client in clients] == [1, 1, 0, 1]


def test_mention_of_a_non_member_is_refused(owner, outsider, task):
    assert get_error(post_comment(owner, task, "Hi", outsider)) == (409, "mention_not_member")


def test_edit_notifies_only_newly_mentioned_members(factory, owner, member, project, task):
    priya = factory.create_client("Priya Nair")
    factory.save(Member(project_id=project.id, user_id=priya.user.id))
    comment_id = uuid4()
    post_comment(owner, task, "Ready?", member, comment_id=comment_id)

    owner.put(f"/comments/{comment_id}", build_content("Ready?", member, priya))

    assert (count_mentions(member), count_mentions(priya)) == (1, 1)


def test_edit_may_keep_the_mention_of_a_former_member(session, owner, member, task):
    comment_id = uuid4()
    post_comment(owner, task, "Redy?", member, comment_id=comment_id)
    session.execute(delete(Member).where(Member.user_id == member.user.id))
    session.commit()

    owner.put(f"/comments/{comment_id}", build_content("Ready?", member))

    [comment] = list_comments(owner, task)
    assert comment["body"] == f"{MENTION_MARKER} Ready?"
    assert comment["editedAt"] is not None


def test_only_the_author_edits_or_deletes(owner, member, task):
    comment_id = uuid4()
    post_comment(member, task, comment_id=comment_id)

    assert owner.put(f"/comments/{comment_id}", build_content("No")).status_code == 403
    assert owner.delete(f"/comments/{comment_id}").status_code == 403


def test_deleting_a_comment_lowers_the_card_count(member, task):
    comment_id = uuid4()
    post_comment(member, task, "Ready?", comment_id=comment_id)

    [card] = member.delete(f"/comments/{comment_id}").json["tasks"]

    assert (card["commentCount"], list_comments(member, task)) == (0, [])


def test_deleted_account_leaves_neither_its_comments_nor_its_name(session, owner, member, task):
    post_comment(member, task, "Done")
    post_comment(owner, task, "thanks", member)

    session.execute(delete(User).where(User.id == member.user.id))
    session.commit()

    [comment] = list_comments(owner, task)
    assert format_comment_text(CommentDetail.model_validate(comment)) == "@Deleted user thanks"
    assert session.scalars(select(Comment.body)).all() == [f"{MENTION_MARKER} thanks"]


def test_pages_neither_skip_nor_repeat_when_a_comment_arrives(factory, owner, task):
    bodies = [str(index) for index in range(PAGE_SIZE + 2)]
    for body in bodies:
        factory.save(Comment(task_id=task.id, author_id=owner.user.id, body=body))

    first = owner.get(f"/tasks/{task.id}/comments").json
    post_comment(owner, task)
    second = owner.get(f"/tasks/{task.id}/comments?cursor={first['nextCursor']}").json

    assert [item["body"] for item in first["items"] + second["items"]] == bodies[::-1]
    assert second["nextCursor"] is None


def test_query_count_is_constant(engine, owner, member, task):
    post_comment(owner, task)
    expected_count = count_queries(engine, lambda: list_comments(owner, task))
    for _ in range(3):
        post_comment(member, task, "Ready?", owner)

    assert count_queries(engine, lambda: list_comments(owner, task)) == expected_count
