from http import HTTPStatus
from uuid import UUID

from planloom.analysis.pdf import MAX_FILE_SIZE_BYTES
from planloom.auth.current_user import get_current_user
from planloom.documents import service
from planloom.documents.access import load_document
from planloom.documents.schemas import (
    DocumentDetail,
    DocumentList,
    DocumentSummaryUpdate,
    DocumentUpload,
)
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import FORM_OVERHEAD_BYTES, Router

router = Router()


@router.add_route(
    "POST",
    "/documents",
    status=HTTPStatus.CREATED,
    max_body_bytes=MAX_FILE_SIZE_BYTES + FORM_OVERHEAD_BYTES,
)
@limiter.limit("600 per hour")
@limiter.limit("30 per hour", key_func=get_account_key)
def upload_document(form: DocumentUpload) -> DocumentDetail:
    return DocumentDetail.model_validate(service.add_document(get_current_user(), form))


@router.add_route("GET", "/documents")
def list_documents() -> DocumentList:
    """The caller's documents that no project was created from, newest first."""
    documents = service.list_unfinished_documents(get_current_user())
    return DocumentList.model_validate({"documents": documents})


@router.add_route("GET", "/documents/<uuid:document_id>")
def get_document(document_id: UUID) -> DocumentDetail:
    return DocumentDetail.model_validate(load_document(get_current_user(), document_id))


@router.add_route("POST", "/documents/<uuid:document_id>/analyze", status=HTTPStatus.ACCEPTED)
@limiter.limit("1200 per hour")
@limiter.limit("60 per hour", key_func=get_account_key)
def analyze_document(document_id: UUID) -> DocumentDetail:
    """Start or retry the analysis. A running or finished analysis is left as it is."""
    user = get_current_user()
    document = load_document(user, document_id, for_update=True)
    service.start_analysis(user, document)
    return DocumentDetail.model_validate(document)


@router.add_route("POST", "/documents/<uuid:document_id>/cancel")
def cancel_document(document_id: UUID) -> None:
    """Delete the document, unless its analysis has succeeded and so has used quota."""
    user = get_current_user()
    service.cancel_analysis(user, load_document(user, document_id, for_update=True))


@router.add_route("PUT", "/documents/<uuid:document_id>/summary")
def update_document_summary(document_id: UUID, body: DocumentSummaryUpdate) -> DocumentDetail:
    user = get_current_user()
    document = load_document(user, document_id, for_update=True)
    service.save_summary(user, document, body.summary)
    return DocumentDetail.model_validate(document)


@router.add_route("DELETE", "/documents/<uuid:document_id>")
def delete_document(document_id: UUID) -> None:
    user = get_current_user()
    service.discard_document(user, load_document(user, document_id, for_update=True))
