from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.projects.schemas import ProjectDetail

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>")
def get_project(project_id: UUID) -> ProjectDetail:
    return ProjectDetail.model_validate(load_project(get_current_user(), project_id))
