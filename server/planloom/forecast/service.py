"""Computes a forecast when it is first read, so that a change to a project never waits for it."""

from collections.abc import Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from planloom.clock import get_today
from planloom.database import get_session
from planloom.forecast.models import StoredForecast
from planloom.forecast.state import load_project_states
from planloom.planning.forecast import compute_forecast
from planloom.planning.project_state import ProjectState
from planloom.projects.models import Project


def load_stored_forecasts(
    projects: Sequence[Project], time_zone: str
) -> dict[UUID, StoredForecast]:
    """Return the stored forecasts by project id, stale ones included."""
    statement = select(StoredForecast).where(
        StoredForecast.project_id.in_([project.id for project in projects]),
        StoredForecast.time_zone == time_zone,
    )
    return {forecast.project_id: forecast for forecast in get_session().scalars(statement)}


def is_forecast_current(forecast: StoredForecast, project: Project) -> bool:
    today = get_today(forecast.time_zone)
    return forecast.revision >= project.revision and forecast.computed_date == today


def refresh_forecasts(projects: Sequence[Project], time_zone: str) -> dict[UUID, StoredForecast]:
    """Compute, store and return the forecasts by project id, in a constant number of queries."""
    if not projects:
        return {}
    # The tasks are read after the revisions, so a forecast is never older than its revision.
    states = load_project_states(projects, time_zone)
    rows = {
        project.id: _compute_row(project, states[project.id], time_zone) for project in projects
    }
    _store_rows(rows)
    return {project_id: StoredForecast(**row) for project_id, row in rows.items()}


def _compute_row(project: Project, state: ProjectState, time_zone: str) -> dict[str, object]:
    forecast = compute_forecast(state)
    return {
        "project_id": project.id,
        "time_zone": time_zone,
        "revision": project.revision,
        "computed_date": state.today,
        "finish_date": forecast.finish_date,
        "days_to_spare": forecast.days_to_spare,
        "delaying_task_id": forecast.delaying_task_id,
        "is_planned_late": forecast.is_planned_late,
        "critical_task_ids_json": to_json(forecast.critical_task_ids).decode(),
    }


def _store_rows(rows: dict[UUID, dict[str, object]]) -> None:
    session = get_session()
    # FOR KEY SHARE skips a deleted project and blocks no change. The order prevents deadlocks.
    existing_ids = session.scalars(
        select(Project.id)
        .where(Project.id.in_(rows))
        .order_by(Project.id)
        .with_for_update(read=True, key_share=True)
    ).all()
    if not existing_ids:
        return
    statement = insert(StoredForecast).values([rows[project_id] for project_id in existing_ids])
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[StoredForecast.project_id, StoredForecast.time_zone],
            set_=dict(statement.excluded),
            where=StoredForecast.revision <= statement.excluded.revision,
        )
    )


def load_forecast(project: Project, time_zone: str) -> StoredForecast:
    forecast = load_stored_forecasts([project], time_zone).get(project.id)
    if forecast and is_forecast_current(forecast, project):
        return forecast
    return refresh_forecasts([project], time_zone)[project.id]
