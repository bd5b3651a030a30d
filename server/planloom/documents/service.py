from collections.abc import Sequence

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.accounts.quota import check_project_quota, check_summary_quota, lock_user
from planloom.analysis.pdf import MAX_FILE_SIZE_BYTES
from planloom.analysis.schemas import ProjectSummary
from planloom.database import get_session
from planloom.documents.jobs import run_analysis
from planloom.documents.models import DocumentStatus, SourceDocument
from planloom.documents.schemas import DocumentUpload
from planloom.errors import ApiError, ErrorCode, InvalidFieldError
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic
from planloom.storage import delete_file_after_commit, store_file


def add_document(user: User, upload: DocumentUpload) -> SourceDocument:
    """Store the file whatever its reported MIME type: the analysis decides whether it is a PDF."""
    # Under the user's lock, a repeated request waits for the first and then finds its document.
    lock_user(user.id)
    session = get_session()
    if document := session.get(SourceDocument, upload.id):
        if document.uploader_id != user.id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {upload.id} belongs to another document")
        return document

    check_project_quota(user)
    check_summary_quota(user)
    size_bytes = upload.measure_file(MAX_FILE_SIZE_BYTES)
    document = SourceDocument(
        id=upload.id,
        uploader_id=user.id,
        storage_key=store_file(upload.file.stream),
        file_name=upload.file_name,
        size_bytes=size_bytes,
    )
    session.add(document)
    session.flush()
    publish_user_change([user.id], UserTopic.DOCUMENTS)
    return document


def list_unfinished_documents(user: User) -> Sequence[SourceDocument]:
    statement = (
        select(SourceDocument)
        .where(SourceDocument.uploader_id == user.id, SourceDocument.project_id.is_(None))
        .order_by(SourceDocument.created_at.desc())
    )
    return get_session().scalars(statement).all()


def start_analysis(user: User, document: SourceDocument) -> None:
    if document.status in (DocumentStatus.ANALYZING, DocumentStatus.DONE):
        return
    check_summary_quota(user)
    document.status = DocumentStatus.ANALYZING
    document.error = None
    document.attempt_count = 0
    run_analysis.enqueue(document.id)
    publish_user_change([user.id], UserTopic.DOCUMENTS)


def cancel_analysis(user: User, document: SourceDocument) -> None:
    if document.status is DocumentStatus.DONE:
        message = f"The analysis of document {document.id} has already succeeded"
        raise ApiError(ErrorCode.ANALYSIS_FINISHED, message)
    discard_document(user, document)


def save_summary(user: User, document: SourceDocument, summary: ProjectSummary) -> None:
    if document.status is not DocumentStatus.DONE:
        raise InvalidFieldError("summary", f"expected status done, got {document.status}")
    document.edited_summary = summary.model_dump(mode="json")
    publish_user_change([user.id], UserTopic.DOCUMENTS)


def discard_document(user: User, document: SourceDocument) -> None:
    get_session().delete(document)
    delete_file_after_commit(document.storage_key)
    publish_user_change([user.id], UserTopic.DOCUMENTS)
