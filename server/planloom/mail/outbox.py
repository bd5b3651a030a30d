"""Queues mail in the transaction of the change that causes it."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid4

from flask import Flask, render_template
from flask_mail import Mail

from planloom.accounts.models import User
from planloom.clock import get_now
from planloom.database import get_session
from planloom.mail.jobs import send_mail
from planloom.mail.models import OutgoingMail
from planloom.settings import Settings


@dataclass(frozen=True)
class MailContent:
    """Plain text for the message templates, which escape it."""

    subject: str
    heading: str
    paragraphs: list[str]
    footer: str
    code: str | None = None


def configure_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USE_SSL=settings.mail_use_ssl,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)


def queue_mail(
    user: User,
    content: MailContent,
    *,
    recipient: str | None = None,
    named_user_ids: Collection[UUID] = (),
) -> None:
    """recipient defaults to the user's address. A user without one gets no mail."""
    recipient = recipient or user.email
    if recipient is None:
        return
    mail = OutgoingMail(
        id=uuid4(),
        user_id=user.id,
        recipient=recipient,
        subject=" ".join(content.subject.split()),
        text_body=render_template("mail/templates/message.txt", content=content),
        html_body=render_template("mail/templates/message.html", content=content),
        named_user_ids=list(named_user_ids),
        next_attempt_at=get_now(),
    )
    get_session().add(mail)
    send_mail.enqueue(mail.id)
