from uuid import UUID

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.database import commit_transaction, get_session
from planloom.forecast.models import StoredForecast
from planloom.forecast.service import load_forecast
from planloom.jobs import QueueName, define_job
from planloom.projects.models import Project
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic


def serialize_finish(forecast: StoredForecast | None) -> str:
    """Return the values that the project list shows of forecast, as a job argument."""
    if forecast is None:
        return ""
    return f"{forecast.finish_date}/{forecast.days_to_spare}/{forecast.delaying_task_id}"


@define_job(QueueName.LONG)
def refresh_listed_forecasts(user_id: str, listed_finishes: dict[str, str]) -> None:
    """Compute the forecasts that a project list left stale. The next list repeats a lost job.

    listed_finishes holds serialize_finish by project id. Only a difference is published, because
    the refetch that follows enqueues this job again if the project has changed meanwhile.
    """
    session = get_session()
    user = session.get(User, UUID(user_id))
    if user is None:
        return
    finishes = {}
    statement = select(Project).where(Project.id.in_(map(UUID, listed_finishes)))
    for project in session.scalars(statement).all():
        finishes[str(project.id)] = serialize_finish(load_forecast(project, user.time_zone))
        # A request for the same forecast would wait for its row until the commit.
        commit_transaction()
    if finishes != listed_finishes:
        publish_user_change([user.id], UserTopic.PROJECTS)
