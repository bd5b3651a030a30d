"""Runs analyses, recovers those that a worker or Redis lost, and removes abandoned uploads."""

import logging
from contextlib import suppress
from datetime import timedelta
from functools import partial
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import delete, or_, select

from planloom.analysis.errors import AnalysisError, AnalysisErrorCode
from planloom.clock import get_now
from planloom.database import get_session, roll_back_transaction
from planloom.documents import attempts
from planloom.documents.attempts import Attempt, AttemptCanceledError
from planloom.documents.models import DocumentStatus, SourceDocument
from planloom.job_recovery import (
    RECOVERY_INTERVAL,
    RecoveryAction,
    choose_recovery,
    hold_worker_lock,
)
from planloom.jobs import QueueName, define_job
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic
from planloom.services import get_services
from planloom.storage import delete_file_after_commit, get_file_path

logger = logging.getLogger(__name__)

ABANDONED_UPLOAD_AGE = timedelta(days=1)


def get_time_limit_seconds() -> int:
    return get_services().engines.time_limit_seconds


@define_job(QueueName.LONG, get_time_limit_seconds=get_time_limit_seconds)
def run_analysis(document_id: UUID) -> None:
    with hold_worker_lock(document_id), suppress(AttemptCanceledError):
        if attempt := attempts.start_attempt(document_id):
            _run_attempt(attempt)


def _run_attempt(attempt: Attempt) -> None:
    try:
        analysis = get_services().engines.analyzer.analyze_document(
            get_file_path(attempt.storage_key), partial(attempts.save_stage, attempt)
        )
    except AttemptCanceledError:
        raise
    except AnalysisError as error:
        logger.info("The analysis of document %s failed: %s", attempt.document_id, error)
        attempts.save_failure(attempt, error.code, error.page_count)
    except SoftTimeLimitExceeded:
        roll_back_transaction()
        attempts.save_failure(attempt, AnalysisErrorCode.TIMEOUT)
    except Exception:
        logger.exception("The analyzer raised an error on document %s", attempt.document_id)
        roll_back_transaction()
        attempts.save_failure(attempt, AnalysisErrorCode.ENGINE_FAILED)
    else:
        attempts.save_analysis(attempt, analysis)


@define_job(interval=RECOVERY_INTERVAL)
def recover_analyses() -> None:
    statement = (
        select(SourceDocument)
        .where(SourceDocument.status == DocumentStatus.ANALYZING)
        .with_for_update(skip_locked=True)
    )
    for document in get_session().scalars(statement).all():
        _recover_analysis(document)


def _recover_analysis(document: SourceDocument) -> None:
    match choose_recovery(document.id, document, get_time_limit_seconds()):
        case RecoveryAction.ENQUEUE:
            run_analysis.enqueue(document.id)
        case RecoveryAction.REPEAT_ATTEMPT:
            attempts.end_attempt(document, DocumentStatus.ANALYZING)
            run_analysis.enqueue(document.id)
        case RecoveryAction.FAIL_UNSTARTED:
            attempts.fail_analysis(document, AnalysisErrorCode.ENGINE_FAILED)
        case RecoveryAction.FAIL_EXHAUSTED:
            attempts.fail_analysis(document, AnalysisErrorCode.TIMEOUT)


@define_job(interval=timedelta(hours=1))
def delete_abandoned_documents() -> None:
    """Delete old uploads that have no summary, and the unsaved documents of deleted accounts."""
    is_abandoned = SourceDocument.status.in_([DocumentStatus.UPLOADED, DocumentStatus.FAILED]) & (
        SourceDocument.updated_at < get_now() - ABANDONED_UPLOAD_AGE
    )
    statement = (
        delete(SourceDocument)
        .where(SourceDocument.project_id.is_(None))
        .where(or_(is_abandoned, SourceDocument.uploader_id.is_(None)))
        .returning(SourceDocument.storage_key, SourceDocument.uploader_id)
    )
    for storage_key, uploader_id in get_session().execute(statement):
        delete_file_after_commit(storage_key)
        if uploader_id:
            publish_user_change([uploader_id], UserTopic.DOCUMENTS)
