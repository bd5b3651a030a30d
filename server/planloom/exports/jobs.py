"""Runs exports, recovers those that a worker or Redis lost, and deletes the expired ones."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from planloom.clock import get_now
from planloom.database import get_session, roll_back_transaction
from planloom.exports import attempts
from planloom.exports.models import ExportJob, ExportStatus
from planloom.exports.removal import delete_exports
from planloom.exports.writing import write_export
from planloom.job_recovery import (
    RECOVERY_INTERVAL,
    RecoveryAction,
    choose_recovery,
    hold_worker_lock,
)
from planloom.jobs import QueueName, define_job

logger = logging.getLogger(__name__)

TIME_LIMIT_SECONDS = 600


@define_job(QueueName.LONG, get_time_limit_seconds=lambda: TIME_LIMIT_SECONDS)
def run_export(export_id: UUID) -> None:
    with hold_worker_lock(export_id):
        if attempt := attempts.start_attempt(export_id):
            _run_attempt(attempt)


def _run_attempt(attempt: attempts.Attempt) -> None:
    try:
        file = write_export(attempt)
    except Exception:
        logger.exception("Writing export %s failed", attempt.export_id)
        roll_back_transaction()
        attempts.save_failure(attempt)
        return
    needs_attempt = attempts.save_file(attempt, file)
    if needs_attempt:
        run_export.enqueue(attempt.export_id)


@define_job(interval=RECOVERY_INTERVAL)
def recover_exports() -> None:
    statement = select(ExportJob).where(ExportJob.status == ExportStatus.PENDING)
    for export in get_session().scalars(statement.with_for_update(skip_locked=True)).all():
        _recover_export(export)


def _recover_export(export: ExportJob) -> None:
    match choose_recovery(export.id, export, TIME_LIMIT_SECONDS):
        case RecoveryAction.ENQUEUE | RecoveryAction.REPEAT_ATTEMPT:
            export.attempt_started_at = None
            run_export.enqueue(export.id)
        case RecoveryAction.FAIL_UNSTARTED | RecoveryAction.FAIL_EXHAUSTED:
            attempts.set_status(export, ExportStatus.FAILED)


@define_job(interval=timedelta(hours=1))
def delete_expired_exports() -> None:
    delete_exports(ExportJob.expires_at <= get_now())
