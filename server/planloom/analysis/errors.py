"""The reasons for which a document cannot be analyzed."""

from enum import StrEnum


class AnalysisErrorCode(StrEnum):
    NOT_PDF = "not_pdf"
    DAMAGED = "damaged"
    PASSWORD_REQUIRED = "password_required"
    NO_TEXT = "no_text"
    TOO_MANY_PAGES = "too_many_pages"
    FILE_TOO_LARGE = "file_too_large"
    TOO_MUCH_CONTENT = "too_much_content"
    TIMEOUT = "timeout"
    ENGINE_FAILED = "engine_failed"


class AnalysisError(Exception):
    def __init__(
        self, code: AnalysisErrorCode, message: str, page_count: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.page_count = page_count
