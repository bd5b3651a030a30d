from uuid import UUID

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.database import commit_transaction, get_session
from planloom.forecast.service import load_forecast
from planloom.jobs import QueueName, define_job
from planloom.projects.models import Project
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic


@define_job(QueueName.LONG)
def refresh_listed_forecasts(user_id: str, project_ids: list[str]) -> None:
    """Compute the forecasts that a project list left stale. The next list repeats a lost job."""
    session = get_session()
    user = session.get(User, UUID(user_id))
    if user is None:
        return
    statement = select(Project).where(Project.id.in_(map(UUID, project_ids)))
    for project in session.scalars(statement).all():
        load_forecast(project, user.time_zone)
        # A request for the same forecast would wait for the row until the commit.
        commit_transaction()
    publish_user_change([user.id], UserTopic.PROJECTS)
