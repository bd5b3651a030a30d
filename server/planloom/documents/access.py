from uuid import UUID

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.documents.models import SourceDocument
from planloom.errors import NotFoundError


def load_document(user: User, document_id: UUID, *, for_update: bool = False) -> SourceDocument:
    """Return a document that user uploaded and that belongs to no project yet."""
    document = (
        lock_document(document_id) if for_update else get_session().get(SourceDocument, document_id)
    )
    if document is None or document.uploader_id != user.id or document.project_id is not None:
        raise NotFoundError("Document", document_id)
    return document


def lock_document(document_id: UUID) -> SourceDocument | None:
    """Take the document's row lock. A transaction that also locks the user does that first."""
    return get_session().get(
        SourceDocument, document_id, with_for_update=True, populate_existing=True
    )
