"""Runs exports, recovers those that a worker or Redis lost, and deletes the expired ones."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from planloom.clock import get_now
from planloom.database import get_session, roll_back_transaction
from planloom.documents.jobs import MAX_ATTEMPT_COUNT, QUEUE_TIMEOUT, RECOVERY_INTERVAL
from planloom.exports import attempts
from planloom.exports.models import ExportJob, ExportStatus
from planloom.exports.removal import delete_exports
from planloom.exports.writing import write_export
from planloom.jobs import TERMINATION_DELAY_SECONDS, QueueName, define_job

logger = logging.getLogger(__name__)

TIME_LIMIT_SECONDS = 600
HARD_TIME_LIMIT = timedelta(seconds=TIME_LIMIT_SECONDS + TERMINATION_DELAY_SECONDS)


@define_job(QueueName.LONG, get_time_limit_seconds=lambda: TIME_LIMIT_SECONDS)
def run_export(export_id: UUID) -> None:
    attempt = attempts.start_attempt(export_id)
    if attempt is None:
        return
    try:
        file = write_export(attempt)
    except Exception:
        logger.exception("Writing export %s failed", export_id)
        roll_back_transaction()
        attempts.save_failure(attempt)
        return
    needs_attempt = attempts.save_file(attempt, file)
    if needs_attempt:
        run_export.enqueue(export_id)


@define_job(interval=RECOVERY_INTERVAL)
def recover_exports() -> None:
    statement = select(ExportJob).where(ExportJob.status == ExportStatus.PENDING)
    for export in get_session().scalars(statement.with_for_update(skip_locked=True)).all():
        _recover_export(export)


def _recover_export(export: ExportJob) -> None:
    now = get_now()
    if export.attempt_started_at is None:
        if now - export.updated_at > QUEUE_TIMEOUT:
            attempts.set_status(export, ExportStatus.FAILED)
        elif now - export.updated_at > RECOVERY_INTERVAL:
            run_export.enqueue(export.id)
    elif now - export.attempt_started_at > HARD_TIME_LIMIT:
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            attempts.set_status(export, ExportStatus.FAILED)
        else:
            export.attempt_started_at = None
            run_export.enqueue(export.id)


@define_job(interval=timedelta(hours=1))
def delete_expired_exports() -> None:
    delete_exports(ExportJob.expires_at <= get_now())
