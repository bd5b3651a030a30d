"""Opens a PDF and returns the text of its pages, for every engine."""

import io
import logging
import time
from dataclasses import dataclass
from functools import cached_property
from itertools import chain
from pathlib import Path

from pypdf import PasswordType, PdfReader

from planloom.analysis.errors import AnalysisError, AnalysisErrorCode
from planloom.analysis.schemas import MAX_PAGE_COUNT
from planloom.analysis.text.lines import Line, build_lines
from planloom.analysis.text.runs import RunExtractor

MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024
EXTRACTION_TIMEOUT_SECONDS = 90.0

_MARKER_SEARCH_LENGTH = 1024
# A scanned page can carry a page number or a scanner's stamp as text.
_MIN_PAGE_LETTER_COUNT = 4
_MIN_DOCUMENT_WORD_COUNT = 5

# pypdf logs a warning for each defect that it repairs, with the whole object in the message.
logging.getLogger("pypdf").setLevel(logging.ERROR)


@dataclass(frozen=True)
class PdfPage:
    number: int
    lines: list[Line]

    @cached_property
    def text(self) -> str:
        """The lines in content stream order. The cells of one baseline share a line."""
        parts = []
        for index, line in enumerate(self.lines):
            if index:
                parts.append(" " if line.shares_baseline(self.lines[index - 1]) else "\n")
            parts.append(line.text)
        return "".join(parts)

    @property
    def has_text(self) -> bool:
        return sum(map(str.isalpha, self.text[:500])) >= _MIN_PAGE_LETTER_COUNT


@dataclass(frozen=True)
class PdfDocument:
    pages: list[PdfPage]

    @property
    def page_count(self) -> int:
        return len(self.pages)

    @property
    def pages_without_text(self) -> list[int]:
        return [page.number for page in self.pages if not page.has_text]


def read_pdf(pdf_path: Path, timeout_seconds: float = EXTRACTION_TIMEOUT_SECONDS) -> PdfDocument:
    """Return the pages of the file at pdf_path, or raise AnalysisError with the cause."""
    content = _read_content(pdf_path)
    deadline = time.monotonic() + timeout_seconds
    try:
        document = _extract_document(content, deadline)
    except AnalysisError:
        raise
    except Exception as error:  # pypdf raises arbitrary built-in exceptions for corrupt files.
        if time.monotonic() >= deadline:
            message = f"Text extraction exceeded timeout_seconds={timeout_seconds:g}."
            raise AnalysisError(AnalysisErrorCode.TIMEOUT, message) from error
        message = f"The PDF cannot be parsed: {type(error).__name__}."
        raise AnalysisError(AnalysisErrorCode.DAMAGED, message) from error

    # pypdf opens a truncated linearized file and returns its missing pages as empty.
    is_truncated = b"%%EOF" not in content[-_MARKER_SEARCH_LENGTH:]
    if not document.pages or (is_truncated and document.pages_without_text):
        raise AnalysisError(AnalysisErrorCode.DAMAGED, "The PDF is truncated or has no pages.")
    if not _has_text_layer(document):
        message = f"None of the {document.page_count} pages has a text layer."
        raise AnalysisError(AnalysisErrorCode.NO_TEXT, message, document.page_count)
    return document


def _read_content(pdf_path: Path) -> bytes:
    size_bytes = pdf_path.stat().st_size
    if size_bytes > MAX_FILE_SIZE_BYTES:
        message = f"The file has {size_bytes} bytes; the limit is {MAX_FILE_SIZE_BYTES}."
        raise AnalysisError(AnalysisErrorCode.FILE_TOO_LARGE, message)
    content = pdf_path.read_bytes()
    if b"%PDF-" not in content[:_MARKER_SEARCH_LENGTH]:
        raise AnalysisError(AnalysisErrorCode.NOT_PDF, "The file has no PDF header.")
    return content


def _extract_document(content: bytes, deadline: float) -> PdfDocument:
    reader = PdfReader(io.BytesIO(content))
    if reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED:
        raise AnalysisError(AnalysisErrorCode.PASSWORD_REQUIRED, "The PDF has a user password.")
    page_count = len(reader.pages)
    if page_count > MAX_PAGE_COUNT:
        message = f"The PDF has {page_count} pages; the limit is {MAX_PAGE_COUNT}."
        raise AnalysisError(AnalysisErrorCode.TOO_MANY_PAGES, message, page_count)
    extractor = RunExtractor(deadline)
    return PdfDocument(
        [
            PdfPage(number, build_lines(extractor.extract_runs(page), number))
            for number, page in enumerate(reader.pages, 1)
        ]
    )


def _has_text_layer(document: PdfDocument) -> bool:
    """Return False when the only text is a few words, or a stamp repeated on each page."""
    words: set[str] = set()
    for line in chain.from_iterable(page.lines for page in document.pages):
        words.update(word for word in line.text.split() if any(map(str.isalpha, word)))
        if len(words) >= _MIN_DOCUMENT_WORD_COUNT:
            return True
    return False
