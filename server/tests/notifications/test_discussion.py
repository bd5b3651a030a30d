from datetime import date
from uuid import uuid4

import pytest

from planloom.comments.models import MENTION_MARKER
from planloom.notifications.reminders import create_due_reminders
from planloom.notifications.wording import MAX_QUOTE_LENGTH
from tests.notifications.inbox import list_items, list_titles


@pytest.fixture
def post_comment(factory, owner, project):
    task = factory.create_task(project)

    def send_comment(text, *clients):
        """Each @ in text is a mention of the next client's user."""
        body = {
            "id": uuid4(),
            "body": text.replace("@", MENTION_MARKER),
            "mentions": [client.user.id for client in clients],
        }
        owner.post(f"/tasks/{task.id}/comments", body)
        return body["id"]

    return send_comment


@pytest.fixture
def post_announcement(owner, project):
    path = f"/projects/{project.id}/announcements"
    return lambda text: owner.post(path, {"id": uuid4(), "body": text})


def test_mention_quotes_the_comment_with_current_names(owner, member, post_comment):
    post_comment("@ ask\n@ first", member, owner)

    owner.patch("/account", {"displayName": "Ines Okafor"})

    [item] = list_items(member)
    assert (item["title"], item["body"]) == ("Ines mentioned you", "“ask @Ines Okafor first”")


def test_deleted_comment_is_no_longer_quoted(owner, member, post_comment):
    comment_id = post_comment("@ the door code is 1234", member)

    owner.delete(f"/comments/{comment_id}")

    assert list_items(member)[0]["body"] == "The comment on Build the dock API was deleted"


def test_long_announcement_is_shortened(member, post_announcement):
    post_announcement("語" * 1000)

    assert list_items(member)[0]["body"] == f"“{'語' * MAX_QUOTE_LENGTH}…”"


def test_removed_assignee_receives_nothing(
    set_time,
    app,
    owner,
    member,
    project,
    gateway,
    sent_mail,
    run_jobs,
    assign_task,
    post_comment,
    post_announcement,
):
    token = gateway.register_device(member)
    assign_task(dueDate=date(2027, 3, 15))

    owner.delete(f"/projects/{project.id}/members/{member.user.id}")
    post_comment("@ are you there?", member)
    post_announcement("We go live on Friday")
    set_time("2027-03-15 09:00")
    create_due_reminders.run(app)
    run_jobs()

    assert list_items(member) == []
    assert gateway.take_pushes(token) == []
    assert [message.recipients for message in sent_mail] == [[owner.user.email]]
    assert list_titles(owner) == ["Due today"]
