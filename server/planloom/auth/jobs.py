from datetime import timedelta

from sqlalchemy import delete

from planloom.auth.models import MailedCode, UserSession
from planloom.auth.sessions import end_sessions
from planloom.clock import get_now
from planloom.database import get_session
from planloom.jobs import define_job


@define_job(interval=timedelta(hours=1))
def delete_expired_credentials() -> None:
    end_sessions(UserSession.expires_at <= get_now())
    get_session().execute(delete(MailedCode).where(MailedCode.expires_at <= get_now()))
