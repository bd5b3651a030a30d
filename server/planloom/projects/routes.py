from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.projects import service
from planloom.projects.access import load_project
from planloom.projects.schemas import ArchivedUpdate, ProjectDetail, ProjectUpdate

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>")
def get_project(project_id: UUID) -> ProjectDetail:
    return ProjectDetail.model_validate(load_project(get_current_user(), project_id))


@router.add_route("PATCH", "/projects/<uuid:project_id>")
def update_project(project_id: UUID, body: ProjectUpdate) -> ProjectDetail:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    service.change_settings(project, user, body)
    return ProjectDetail.model_validate(project)


@router.add_route("PUT", "/projects/<uuid:project_id>/archived")
def update_archived(project_id: UUID, body: ArchivedUpdate) -> ProjectDetail:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True, allow_archived=True)
    service.set_archived(project, user, archived=body.archived)
    return ProjectDetail.model_validate(project)


@router.add_route("DELETE", "/projects/<uuid:project_id>")
def delete_project(project_id: UUID) -> None:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True, allow_archived=True)
    service.remove_project(project)
