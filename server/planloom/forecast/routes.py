from uuid import UUID

from flask import Response

from planloom.auth.current_user import get_current_user
from planloom.clock import get_today
from planloom.forecast.progress import count_tasks
from planloom.forecast.schemas import ProjectForecast
from planloom.forecast.service import load_forecast
from planloom.http.router import Router
from planloom.projects.access import load_project

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/forecast", response_schema=ProjectForecast)
def get_forecast(project_id: UUID) -> Response:
    """Return the forecast as of today in the caller's time zone."""
    user = get_current_user()
    project = load_project(user, project_id)
    counts = count_tasks([project.id], get_today(user.time_zone))[project.id]
    forecast = load_forecast(project, user.time_zone)
    body = ProjectForecast(
        progress=counts.progress,
        finish_date=forecast.finish_date,
        days_to_spare=forecast.days_to_spare,
        delaying_task_id=forecast.delaying_task_id,
        is_planned_late=forecast.is_planned_late,
        critical_task_ids=[],
    ).model_dump_json()
    # The ids are the body's only array. Parsing them would take five times their size in memory.
    body = body.replace("[]", forecast.critical_task_ids_json)
    return Response(body, mimetype="application/json")
