"""The one access check: a non-member gets 404, and a member without the right gets 403."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode, ForbiddenError, NotFoundError
from planloom.projects.models import Member, Project

# Every move runs these statements, and building one costs about as much as executing it.
_LOCK_PROJECT = (
    select(Project)
    .where(Project.id == bindparam("project_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_SELECT_IS_MEMBER = select(
    exists().where(
        Member.project_id == bindparam("project_id"), Member.user_id == bindparam("user_id")
    )
)


def load_project(
    user: User,
    project_id: UUID,
    *,
    owner_only: bool = False,
    for_update: bool = False,
    allow_archived: bool = False,
) -> Project:
    """Return the project if user may access it.

    for_update takes the project's row lock, which serializes its changes, and refuses an archived
    project unless allow_archived is set. Read the rows to be changed after taking the lock.
    """
    project = lock_project(project_id) if for_update else get_session().get(Project, project_id)
    if project is None or not (project.owner_id == user.id or is_member(project_id, user.id)):
        raise NotFoundError("Project", project_id)
    if owner_only and project.owner_id != user.id:
        raise ForbiddenError(f"Only the owner of project {project_id} may do this")
    if for_update and project.archived and not allow_archived:
        raise ApiError(ErrorCode.PROJECT_ARCHIVED, f"Project {project_id} is archived")
    return project


def lock_project(project_id: UUID) -> Project | None:
    """Take the project's row lock without an access check, as a job does."""
    return get_session().scalars(_LOCK_PROJECT, {"project_id": project_id}).one_or_none()


def is_member(project_id: UUID, user_id: UUID) -> bool:
    parameters = {"project_id": project_id, "user_id": user_id}
    return bool(get_session().scalar(_SELECT_IS_MEMBER, parameters))
