"""The state changes of an export. No lock is held while its file is written."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.exports.models import ExportFormat, ExportJob, ExportStatus
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic
from planloom.storage import delete_file_after_commit, get_file_path

EXPORT_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class Attempt:
    export_id: UUID
    started_at: datetime
    user_id: UUID
    project_id: UUID | None
    format: ExportFormat
    file_name: str


@dataclass(frozen=True)
class ExportFile:
    storage_key: str
    related_user_ids: list[UUID]


def start_attempt(export_id: UUID) -> Attempt | None:
    """Claim a waiting export. Return None if there is none, as for a duplicate message."""
    export = _lock_export(export_id, attempt_started_at=None)
    if export is None:
        return None
    attempt = Attempt(
        export.id, get_now(), export.user_id, export.project_id, export.format, export.file_name
    )
    export.attempt_started_at = attempt.started_at
    export.attempt_count += 1
    commit_transaction()
    return attempt


def save_file(attempt: Attempt, file: ExportFile) -> bool:
    """Make the export ready, or discard file. Return whether the export needs another attempt."""
    # These locks make a concurrent account deletion either come first or find this export.
    statement = select(User.id).where(User.id.in_(file.related_user_ids))
    user_ids = get_session().scalars(statement.with_for_update(read=True, key_share=True)).all()
    export = _lock_export(attempt.export_id, attempt.started_at)
    if export is None:
        delete_file_after_commit(file.storage_key)
        return False
    if len(user_ids) < len(file.related_user_ids):
        delete_file_after_commit(file.storage_key)
        reset_export(export)
        return True
    export.file_key = file.storage_key
    export.size_bytes = get_file_path(file.storage_key).stat().st_size
    export.related_user_ids = file.related_user_ids
    export.expires_at = get_now() + EXPORT_LIFETIME
    set_status(export, ExportStatus.READY)
    return False


def save_failure(attempt: Attempt) -> None:
    if export := _lock_export(attempt.export_id, attempt.started_at):
        set_status(export, ExportStatus.FAILED)


def reset_export(export: ExportJob) -> None:
    """Make a locked export wait for a worker again, without its file."""
    if export.file_key:
        delete_file_after_commit(export.file_key)
    export.file_key = None
    export.size_bytes = None
    export.related_user_ids = []
    export.attempt_count = 0
    set_status(export, ExportStatus.PENDING)


def set_status(export: ExportJob, status: ExportStatus) -> None:
    export.status = status
    export.attempt_started_at = None
    publish_user_change([export.user_id], UserTopic.EXPORTS)


def _lock_export(export_id: UUID, attempt_started_at: datetime | None) -> ExportJob | None:
    statement = select(ExportJob).filter_by(
        id=export_id, status=ExportStatus.PENDING, attempt_started_at=attempt_started_at
    )
    return get_session().scalar(statement.with_for_update())
