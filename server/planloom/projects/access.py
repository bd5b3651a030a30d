"""The one access check: a non-member gets 404, and a member without the right gets 403."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import aliased

from planloom.accounts.models import User
from planloom.database import Base, get_session
from planloom.errors import ApiError, ErrorCode, ForbiddenError, NotFoundError
from planloom.projects.models import Member, Project

RowT = TypeVar("RowT", bound=Base)

# Statements are built once, because building one costs about as much as executing it.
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
    _require_rights(user, project, owner_only, require_active=for_update and not allow_archived)
    return project


def load_project_row(
    user: User,
    model: type[RowT],
    row_id: UUID,
    *,
    owner_only: bool = False,
    for_update: bool = False,
) -> tuple[Project, RowT]:
    """Return a row of model, which has a project_id, and its project, as load_project would.

    With for_update, the row is as it is once the lock is held.
    """
    session = get_session()
    statement = _select_project_row(model, for_update)
    parameters = {"row_id": row_id, "user_id": user.id}
    result = session.execute(statement, parameters).first()
    if for_update and result and result.Project.revision != result.snapshot_revision:
        # After waiting for the lock, PostgreSQL rereads only the locked row. The change that held
        # the lock may have edited or deleted the other row, or removed the member.
        result = session.execute(statement, parameters).first()
    if result is None:
        raise NotFoundError(model.__name__, row_id)
    project, row, _ = result
    _require_rights(user, project, owner_only, require_active=for_update)
    return project, row


def lock_project(project_id: UUID) -> Project | None:
    """Take the project's row lock without an access check, as a job does."""
    return get_session().scalars(_LOCK_PROJECT, {"project_id": project_id}).one_or_none()


def is_member(project_id: UUID, user_id: UUID) -> bool:
    parameters = {"project_id": project_id, "user_id": user_id}
    return bool(get_session().scalar(_SELECT_IS_MEMBER, parameters))


def _require_rights(
    user: User, project: Project, owner_only: bool, *, require_active: bool
) -> None:
    if owner_only and project.owner_id != user.id:
        raise ForbiddenError(f"Only the owner of project {project.id} may do this")
    if require_active and project.archived:
        raise ApiError(ErrorCode.PROJECT_ARCHIVED, f"Project {project.id} is archived")


@cache
def _select_project_row(model: type[Base], for_update: bool) -> Select[Project, Any, int]:
    columns, snapshot = model.__table__.columns, aliased(Project)
    statement = (
        select(Project, model, snapshot.revision.label("snapshot_revision"))
        .select_from(model)
        .join(Project, Project.id == columns.project_id)
        .join(snapshot, snapshot.id == columns.project_id)
        .join(Member, Member.project_id == columns.project_id)
        .where(columns.id == bindparam("row_id"), Member.user_id == bindparam("user_id"))
    )
    if not for_update:
        return statement
    locking_statement = statement.with_for_update(key_share=True, of=Project)
    return locking_statement.execution_options(populate_existing=True)
