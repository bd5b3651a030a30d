"""Mail goes over SMTP to a server on a loopback port."""

import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import select

from planloom.mail.jobs import enqueue_due_mail
from planloom.mail.models import OutgoingMail
from tests.notifications.inbox import list_items


class Mailbox:
    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def mailbox(app, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        host, port = probe.getsockname()
    for name, value in {"server": host, "port": port, "use_tls": False, "suppress": False}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    controller = Controller(Mailbox(), host, port)
    controller.start()
    yield controller.handler
    controller.stop()


def get_part(message, subtype):
    return message.get_body([subtype]).get_content()


def test_user_text_stays_text(owner, member, project, mailbox, assign_task, run_jobs):
    owner.patch("/account", {"displayName": "Zoë Okafor"})
    assign_task("Fix <b>bold</b> & {{ 7 * 7 }}")

    run_jobs()

    [message] = mailbox.messages
    assert message["To"] == member.user.email
    assert message["Subject"] == "Zoë assigned you a task · Riverside Bike Share"
    assert "Fix <b>bold</b> & {{ 7 * 7 }}" in get_part(message, "plain")
    assert "Fix &lt;b&gt;bold&lt;/b&gt; &amp; {{ 7 * 7 }}" in get_part(message, "html")


def test_notifications_that_wait_together_share_a_mail(mailbox, assign_task, run_jobs):
    assign_task("Order the docks")
    assign_task("Paint the bikes")

    run_jobs()

    [message] = mailbox.messages
    assert message["Subject"] == "You have 2 new notifications"
    assert "Order the docks" in get_part(message, "plain")
    assert "Paint the bikes" in get_part(message, "plain")


def test_unverified_address_gets_no_mail(factory, member, mailbox, assign_task, run_jobs):
    member.user.email_verified = False
    factory.save(member.user)

    assign_task()
    run_jobs()

    assert len(list_items(member)) == 1
    assert mailbox.messages == []


def test_notification_that_was_read_is_not_mailed(member, mailbox, assign_task, run_jobs):
    assign_task()
    member.post(f"/notifications/{list_items(member)[0]['id']}/read")

    run_jobs()

    assert mailbox.messages == []


def test_refused_mail_is_sent_once_after_the_delay(
    set_time, app, session, mailbox, assign_task, run_jobs
):
    mailbox.is_refusing = True
    assign_task()
    run_jobs()
    mailbox.is_refusing = False

    sent_counts = []
    for time in ("00:00:29", "00:00:30", "00:10:00"):
        set_time(f"2027-03-01 {time}")
        enqueue_due_mail.run(app)
        run_jobs()
        sent_counts.append(len(mailbox.messages))

    assert sent_counts == [0, 1, 1]
    assert session.scalars(select(OutgoingMail)).all() == []
