"""Reduces a page to its text operations, before pypdf extracts the text."""

from collections.abc import Iterator
from contextlib import suppress
from typing import Any, cast

from pypdf import PageObject
from pypdf.errors import LimitReachedError, PdfReadError, PyPdfError
from pypdf.generic import ContentStream, EncodedStreamObject, NameObject

from planloom.analysis.errors import AnalysisError, AnalysisErrorCode
from planloom.analysis.text.operations import Operation, read_text_operations

# A small file can expand to any size. These bound the time and the memory of a whole document.
MAX_CONTENT_BYTES = 200 * 1024 * 1024
MAX_OPERATION_COUNT = 2_000_000

# pypdf reports a form's text in the form's own coordinates. These operators, which it ignores,
# surround each "Do" so that a visitor can map that text to the page.
BEGIN_XOBJECT = b"BeginXObject"
END_XOBJECT = b"EndXObject"

_MAX_FORM_DEPTH = 4
_FORM_KEYS = tuple(map(NameObject, ("/Subtype", "/Resources")))


class ContentSimplifier:
    """Simplifies the pages of one document, and raises AnalysisError past its limits."""

    def __init__(self) -> None:
        self._byte_count = 0
        self._operation_count = 0

    def simplify_page(self, page: PageObject) -> None:
        """Replace the content of page, and of the forms that it paints, in the reader's memory."""
        try:
            content = page.get_contents()
            if content is not None:
                stream = self._create_stream(content.get_data())
                page[NameObject("/Contents")] = stream
                self._simplify_forms(stream, page.get_inherited("/Resources"), _MAX_FORM_DEPTH)
        except LimitReachedError as error:
            # Elsewhere, pypdf raises this error for a corrupt font or a cyclic reference.
            raise AnalysisError(AnalysisErrorCode.TOO_MUCH_CONTENT, str(error)) from error

    def _create_stream(self, data: bytes) -> ContentStream:
        self._byte_count += len(data)
        if self._byte_count > MAX_CONTENT_BYTES:
            raise LimitReachedError(f"The pages expand to over {MAX_CONTENT_BYTES} bytes.")
        stream = ContentStream(None, None)
        stream.operations = read_text_operations(data)
        self._operation_count += len(stream.operations)
        if self._operation_count > MAX_OPERATION_COUNT:
            raise LimitReachedError(f"The pages have over {MAX_OPERATION_COUNT} text operations.")
        return stream

    def _simplify_forms(self, content: ContentStream, resources: Any, depth: int) -> None:
        xobjects = _get_dictionary(_get_dictionary(resources).get("/XObject"))
        if not (xobjects and depth):
            return
        content.operations = list(_mark_xobjects(content.operations))
        for name in _list_painted_names(content):
            # pypdf skips a form that it cannot decode, so such a form stays as it is.
            with suppress(PdfReadError, NotImplementedError):
                form = _get_dictionary(xobjects.get(name))
                if isinstance(form, EncodedStreamObject) and form.get("/Subtype") == "/Form":
                    stream = self._create_stream(form.get_data())
                    stream.update({key: form[key] for key in _FORM_KEYS if key in form})
                    if isinstance(matrix := form.get("/Matrix"), list):
                        stream.operations.insert(0, (matrix, b"cm"))
                    xobjects[name] = stream
                    self._simplify_forms(stream, form.get("/Resources"), depth - 1)


def transform_page(page: PageObject, matrix: list[float]) -> None:
    """Apply matrix to the content of a page that a ContentSimplifier has replaced."""
    cast(ContentStream, page["/Contents"]).operations.insert(0, (matrix, b"cm"))


def _mark_xobjects(operations: list[Operation]) -> Iterator[Operation]:
    for operation in operations:
        if operation[1] == b"Do":
            yield from [([], BEGIN_XOBJECT), operation, ([], END_XOBJECT)]
        else:
            yield operation


def _list_painted_names(content: ContentStream) -> set[NameObject]:
    return {
        operands[0]
        for operands, operator in content.operations
        if operator == b"Do" and operands and isinstance(operands[0], NameObject)
    }


def _get_dictionary(reference: Any) -> dict[Any, Any]:
    """Return an empty dictionary for a missing or corrupt object, which pypdf skips too."""
    try:
        value = None if reference is None else reference.get_object()
    except PyPdfError:
        return {}
    return value if isinstance(value, dict) else {}
