from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.members import service
from planloom.members.profiles import list_known_profiles
from planloom.members.schemas import KnownProfileList, OwnerUpdate, TeamUpdate
from planloom.projects.access import load_project
from planloom.projects.schemas import ProjectDetail

router = Router()


@router.add_route("GET", "/member-profiles")
def list_member_profiles() -> KnownProfileList:
    return KnownProfileList(profiles=list_known_profiles(get_current_user()))


@router.add_route("PATCH", "/projects/<uuid:project_id>/members")
def update_team(project_id: UUID, body: TeamUpdate) -> ProjectDetail:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    service.change_team(project, user, body)
    return ProjectDetail.model_validate(project)


@router.add_route("DELETE", "/projects/<uuid:project_id>/members/<uuid:user_id>")
def delete_member(project_id: UUID, user_id: UUID) -> None:
    """The owner removes a member, or a member leaves. Access can end in an archived project too."""
    user = get_current_user()
    project = load_project(
        user, project_id, owner_only=user_id != user.id, for_update=True, allow_archived=True
    )
    service.remove_member(project, user, user_id)


@router.add_route("PUT", "/projects/<uuid:project_id>/owner")
def update_owner(project_id: UUID, body: OwnerUpdate) -> ProjectDetail:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True, allow_archived=True)
    service.transfer_ownership(project, user, body.user_id)
    return ProjectDetail.model_validate(project)
