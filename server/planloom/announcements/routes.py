from http import HTTPStatus
from uuid import UUID

from planloom.announcements import service
from planloom.announcements.schemas import AnnouncementCreation, AnnouncementPage
from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.pagination import PageQuery
from planloom.projects.access import load_project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/announcements")
def list_announcements(project_id: UUID, query: PageQuery) -> AnnouncementPage:
    """Newest first."""
    project = load_project(get_current_user(), project_id)
    return service.load_announcement_page(project, query.cursor)


@router.add_route("POST", "/projects/<uuid:project_id>/announcements", status=HTTPStatus.CREATED)
def create_announcement(project_id: UUID, body: AnnouncementCreation) -> ProjectChange:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    service.add_announcement(project, user, body)
    return publish_project_change(project, ProjectTopic.ANNOUNCEMENTS)


@router.add_route("DELETE", "/projects/<uuid:project_id>/announcements/<uuid:announcement_id>")
def delete_announcement(project_id: UUID, announcement_id: UUID) -> ProjectChange:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    service.remove_announcement(project, user, announcement_id)
    return publish_project_change(project, ProjectTopic.ANNOUNCEMENTS)
