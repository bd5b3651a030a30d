"""Removes the operations that cannot affect text from a page, before pypdf parses it.

With a visitor, pypdf builds objects for every path, color and tag, which most of a page can be.
"""

import re
from binascii import hexlify
from contextlib import suppress
from typing import Any

from pypdf import PageObject
from pypdf.errors import PyPdfError
from pypdf.generic import DecodedStreamObject, EncodedStreamObject, NameObject, StreamObject

_MAX_FORM_DEPTH = 4
_FORM_KEYS = tuple(map(NameObject, ("/Subtype", "/Matrix", "/Resources")))
_STRING_CONTENT = rb"(?:[^\\()]++|\\.)"
# A string, or all that follows a deeply nested string, a comment or an inline image.
_OPAQUE_PATTERN = re.compile(
    rb"(\((?:%b|\(%b*+\))*+\)|\(.*|%%.*|BI\s.*)" % (_STRING_CONTENT, _STRING_CONTENT), re.DOTALL
)
_PLAIN_STRING_PATTERN = re.compile(rb"\([^\\()]*\)")
_MIN_CONVERTED_LENGTH = 8
_PLACEHOLDER = b"("
_NUMBER = rb"[-+.\d]++\s++"
_DRAWING_OPERATION = (
    rb"(?:(?:%b)*+(?:re|rg|RG|[fBbW]\*?|[mlchvySsFnwJjMigGkK])" % _NUMBER
    + rb"|(?:%b)++(?:scn?|SCN?)" % _NUMBER
    + rb"|/\w++\s*+(?:gs|cs|CS|BMC|<<[^<>(]*+>>\s*+BDC)|EMC)\s++"
)
# A match starts after an operator, so that it never takes only some operands of an operation.
_DRAWING_PATTERN = re.compile(rb"\s(?<=[A-Za-z*]\s)\s*+(?:%b)++" % _DRAWING_OPERATION)
_EMPTY_GROUP_PATTERN = re.compile(rb"\sq\s++(?:(?:%b){6}cm\s++)?Q(?=\s)" % _NUMBER)
_FINAL_MOVE_PATTERN = re.compile(rb"T\*\s++(?:(?:%b){2}Td\s++)?ET(?=\s)" % _NUMBER)
_TRANSLATION_PATTERN = re.compile(rb"BT\s++1 0 0 1 ((?:%b){2})Tm(?=\s)" % _NUMBER)
# A move at the end of a text object has no effect, and Td needs fewer operands than Tm.
_REWRITES = (
    (_DRAWING_PATTERN, b" "),
    (_EMPTY_GROUP_PATTERN, b""),
    (_FINAL_MOVE_PATTERN, b"ET"),
    (_TRANSLATION_PATTERN, rb"BT \1Td"),
)
_PAINTED_NAME_PATTERN = re.compile(rb"(/[\w.-]++)\s++Do\b")


def simplify_content(data: bytes) -> bytes:
    """Return a content stream that shows the same text as data, and draws nothing else."""
    parts = _OPAQUE_PATTERN.split(data)
    operations = _PLACEHOLDER.join(parts[::2])
    for pattern, replacement in _REWRITES:
        operations = pattern.sub(replacement, operations)
    parts[::2] = operations.split(_PLACEHOLDER)
    parts[1::2] = map(_convert_to_hexadecimal, parts[1::2])
    return b"".join(parts)


def _convert_to_hexadecimal(part: bytes) -> bytes:
    """pypdf reads a literal string one byte at a time, and a hexadecimal string in chunks."""
    if len(part) < _MIN_CONVERTED_LENGTH or not _PLAIN_STRING_PATTERN.fullmatch(part):
        return part
    return b"<%b>" % hexlify(part[1:-1])


def simplify_page(page: PageObject) -> None:
    """Replace the content of page, and of the forms that it paints, in the reader's memory."""
    content = page.get_contents()
    if content is not None:
        stream = _create_stream(content.get_data())
        page[NameObject("/Contents")] = stream
        _simplify_forms(stream, page.get_inherited("/Resources"), _MAX_FORM_DEPTH)


def _create_stream(data: bytes) -> DecodedStreamObject:
    stream = DecodedStreamObject()
    stream.set_data(simplify_content(data))
    return stream


def _simplify_forms(content: StreamObject, resources: Any, depth: int) -> None:
    xobjects = _get_dictionary(_get_dictionary(resources).get("/XObject"))
    names = set(_PAINTED_NAME_PATTERN.findall(content.get_data())) if xobjects and depth else ()
    for name in map(bytes.decode, names):
        # pypdf skips a form that it cannot decode, so such a form stays as it is.
        with suppress(PyPdfError, NotImplementedError):
            form = _get_dictionary(xobjects.get(name))
            if isinstance(form, EncodedStreamObject) and form.get("/Subtype") == "/Form":
                stream = _create_stream(form.get_data())
                stream.update({key: form[key] for key in _FORM_KEYS if key in form})
                xobjects[NameObject(name)] = stream
                _simplify_forms(stream, form.get("/Resources"), depth - 1)


def _get_dictionary(reference: Any) -> dict[Any, Any]:
    value = None if reference is None else reference.get_object()
    return value if isinstance(value, dict) else {}
