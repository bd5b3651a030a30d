"""Starts and finds a user's exports."""

from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy import Select, or_, select

from planloom.accounts.models import User
from planloom.accounts.quota import lock_user
from planloom.clock import get_now, get_today
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from planloom.exports.attempts import EXPORT_LIFETIME, reset_export
from planloom.exports.file_names import build_export_name
from planloom.exports.jobs import run_export
from planloom.exports.models import ExportFormat, ExportJob, ExportStatus
from planloom.exports.removal import delete_exports
from planloom.exports.schemas import ExportCreation
from planloom.projects.access import load_project
from planloom.projects.models import Member
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic
from planloom.storage import get_file_path


def start_export(user: User, creation: ExportCreation) -> ExportJob:
    project = load_project(user, creation.project_id) if creation.project_id else None
    other_format = ExportFormat.CSV if project else ExportFormat.ZIP
    if creation.format not in (ExportFormat.JSON, other_format):
        raise InvalidFieldError("format", f"expected json or {other_format}, got {creation.format}")

    # Under the user's lock, a repeated request waits for the first and then finds its export.
    lock_user(user.id)
    session = get_session()
    if export := session.get(ExportJob, creation.id):
        if export.user_id != user.id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {creation.id} belongs to another export")
        return export

    key = {"user_id": user.id, "project_id": creation.project_id, "format": creation.format}
    if previous := session.scalar(select(ExportJob).filter_by(**key)):
        if previous.status is ExportStatus.PENDING:
            return previous
        delete_exports(ExportJob.id == previous.id)

    export = ExportJob(
        id=creation.id,
        file_name=build_export_name(
            project.name if project else None, get_today(user.time_zone), creation.format
        ),
        expires_at=get_now() + EXPORT_LIFETIME,
        **key,
    )
    session.add(export)
    session.flush()
    run_export.enqueue(export.id)
    publish_user_change([user.id], UserTopic.EXPORTS)
    return export


def list_exports(user: User) -> Sequence[ExportJob]:
    statement = _select_accessible_exports(user).order_by(ExportJob.created_at.desc())
    return get_session().scalars(statement).all()


def locate_file(user: User, export_id: UUID) -> tuple[Path, str]:
    """Return the path and the download name of a ready export."""
    export = get_session().scalar(_select_accessible_exports(user).where(ExportJob.id == export_id))
    if export is None or export.file_key is None:
        raise NotFoundError("The file of export", export_id)
    return get_file_path(export.file_key), export.file_name


def rebuild_exports_naming(user_id: UUID) -> None:
    """Discard the files that can name user_id, and write them again after the commit."""
    statement = select(ExportJob).where(ExportJob.related_user_ids.contains([user_id]))
    for export in get_session().scalars(statement.with_for_update()).all():
        reset_export(export)
        run_export.enqueue(export.id)


def _select_accessible_exports(user: User) -> Select[ExportJob]:
    project_ids = select(Member.project_id).where(Member.user_id == user.id)
    return select(ExportJob).where(
        ExportJob.user_id == user.id,
        ExportJob.expires_at > get_now(),
        or_(ExportJob.project_id.is_(None), ExportJob.project_id.in_(project_ids)),
    )
