from datetime import timedelta

from sqlalchemy import delete

from planloom.clock import get_now
from planloom.database import get_session
from planloom.jobs import define_job
from planloom.oauth.models import PendingAuthorization


@define_job(interval=timedelta(minutes=15))
def delete_expired_authorizations() -> None:
    get_session().execute(
        delete(PendingAuthorization).where(PendingAuthorization.expires_at <= get_now())
    )
