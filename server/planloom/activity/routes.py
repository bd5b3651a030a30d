from uuid import UUID

from planloom.activity.feed import load_activity_page
from planloom.activity.schemas import ActivityPage
from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.pagination import PageQuery
from planloom.projects.access import load_project

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/activity")
def list_activity(project_id: UUID, query: PageQuery) -> ActivityPage:
    """Newest first."""
    project = load_project(get_current_user(), project_id)
    return load_activity_page(project.id, query.cursor)
