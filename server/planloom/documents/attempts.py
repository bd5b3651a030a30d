"""The state changes of an analysis. No transaction stays open while the analyzer runs."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from planloom.accounts.quota import consume_summary_quota, lock_user
from planloom.analysis.schemas import AnalysisStage, DocumentAnalysis
from planloom.clock import get_now
from planloom.database import commit_transaction
from planloom.documents.access import lock_document
from planloom.documents.models import DocumentStatus, SourceDocument
from planloom.errors import ForbiddenError, NotFoundError
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic


class AttemptCanceledError(Exception):
    """The document was deleted, or another attempt has replaced this one."""


@dataclass(frozen=True)
class Attempt:
    document_id: UUID
    uploader_id: UUID
    storage_key: str
    started_at: datetime


def start_attempt(document_id: UUID) -> Attempt | None:
    """Claim a waiting analysis. Return None if there is none, as for a duplicate message."""
    document = lock_document(document_id)
    if (
        document is None
        or document.uploader_id is None
        or document.status is not DocumentStatus.ANALYZING
        or document.attempt_started_at is not None
    ):
        return None
    started_at = get_now()
    document.attempt_started_at = started_at
    document.attempt_count += 1
    commit_transaction()
    return Attempt(document.id, document.uploader_id, document.storage_key, started_at)


def save_stage(attempt: Attempt, stage: AnalysisStage) -> None:
    _lock_running_document(attempt).stage = stage
    publish_user_change([attempt.uploader_id], UserTopic.DOCUMENTS)
    commit_transaction()


def save_analysis(attempt: Attempt, analysis: DocumentAnalysis) -> None:
    """Save the result and count it in one transaction, so that only a success uses quota."""
    try:
        lock_user(attempt.uploader_id)
    except NotFoundError:
        raise AttemptCanceledError from None
    document = _lock_running_document(attempt)
    document.pages = analysis.page_count
    try:
        consume_summary_quota(attempt.uploader_id)
    except ForbiddenError as error:
        fail_analysis(document, error.code)
        return
    document.pages_without_text = analysis.pages_without_text
    document.summary = analysis.summary.model_dump(mode="json")
    document.work_items = [item.model_dump(mode="json") for item in analysis.work_items]
    end_attempt(document, DocumentStatus.DONE)


def save_failure(attempt: Attempt, error_code: str, page_count: int | None = None) -> None:
    document = _lock_running_document(attempt)
    document.pages = page_count
    fail_analysis(document, error_code)


def fail_analysis(document: SourceDocument, error_code: str) -> None:
    document.error = error_code
    end_attempt(document, DocumentStatus.FAILED)


def end_attempt(document: SourceDocument, status: DocumentStatus) -> None:
    document.status = status
    document.stage = None
    document.attempt_started_at = None
    if document.uploader_id:
        publish_user_change([document.uploader_id], UserTopic.DOCUMENTS)


def _lock_running_document(attempt: Attempt) -> SourceDocument:
    document = lock_document(attempt.document_id)
    if document is None or document.attempt_started_at != attempt.started_at:
        raise AttemptCanceledError
    return document
