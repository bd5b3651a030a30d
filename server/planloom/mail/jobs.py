"""Sends the outbox through Flask-Mail, with exponential backoff."""

import logging
from datetime import timedelta
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app
from flask_mail import Message
from sqlalchemy import select

from planloom.clock import get_now
from planloom.database import get_session
from planloom.jobs import define_job
from planloom.mail.models import OutgoingMail

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 10
FIRST_RETRY_DELAY = timedelta(seconds=30)


@define_job()
def send_mail(mail_id: UUID) -> None:
    session = get_session()
    mail = session.get(OutgoingMail, mail_id, with_for_update={"skip_locked": True})
    if mail is None or mail.next_attempt_at > get_now():
        return
    message = Message(mail.subject, [mail.recipient], body=mail.text_body, html=mail.html_body)
    try:
        current_app.extensions["mail"].send(message)
    except (OSError, SoftTimeLimitExceeded) as error:
        mail.attempt_count += 1
        logger.warning(
            "Attempt %d to send mail %s failed: %s",
            mail.attempt_count,
            mail_id,
            type(error).__name__,
        )
        if mail.attempt_count < MAX_ATTEMPT_COUNT:
            mail.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2 ** (mail.attempt_count - 1)
            return
    session.delete(mail)


@define_job(interval=timedelta(seconds=30))
def enqueue_due_mail() -> None:
    statement = select(OutgoingMail.id).where(OutgoingMail.next_attempt_at <= get_now())
    for mail_id in get_session().scalars(statement):
        send_mail.enqueue(mail_id)
