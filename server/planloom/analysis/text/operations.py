"""Selects the operations of a content stream that affect text.

For a visitor, pypdf builds an object for every token of every path, color and tag, which takes
longer than reading the text. One pattern skips those operations, and pypdf parses unusual syntax.
"""

import re
from binascii import unhexlify
from collections.abc import Callable
from functools import cache
from io import BytesIO
from typing import Any

from pypdf.errors import LimitReachedError
from pypdf.generic import ArrayObject, ContentStream, DecodedStreamObject, NameObject, read_object

Operation = tuple[list[Any], bytes]

# A full page of text takes less than a tenth of this.
MAX_TEXT_OPERATION_BYTES = 4 * 1024 * 1024

_STRING = rb"\((?:[^\\()]++|\\.|\((?:[^\\()]++|\\.)*+\))*+\)"
_HEXADECIMAL_STRING = rb"<[\dA-Fa-f\s]*+>"
_NUMBER = rb"[-+]?+(?:\d++\.?+\d*+|\.\d++)(?![-+.])"
_NAME = rb"/[^\s/\[\]()<>%]*+"
_OPERANDS = rb"(?:[-+.\d\s\[\]>]++|%b|%b|<<|%b|true|false|null)*+" % (
    _STRING,
    _NAME,
    _HEXADECIMAL_STRING,
)
_REGULAR_CHARACTER = rb"[^\s\0/\[\](){}<>%]"
_TEXT_OPERATOR = rb"""(?:T[cwzLfdDmjJ*]|[BE]T|[qQ'"]|cm|Do)(?!%b)""" % _REGULAR_CHARACTER
_COMMENT = rb"\s*+%[^\r\n]*+"
# The format recommends at most 4 kB of data. Unlike "EI" inside the data, the end precedes ASCII.
_INLINE_IMAGE = rb"\s*+BI[\s/].{1,5000}?\sEI(?=\s[\s -~]{10})"
_OTHER_OPERATION = rb"%b(?!%b|BI)[A-Za-z]%b*+" % (_OPERANDS, _TEXT_OPERATOR, _REGULAR_CHARACTER)
_GROUP_WITHOUT_TEXT = rb"\s*+q\s(?:%b|[-+.\d\s]++cm)*+\s*+Q(?![A-Za-z*])" % _OTHER_OPERATION
# A move at the end of a text object has no effect, nor has that end right before the next object.
_REDUNDANT_OPERATION = rb"\s*+(?:T\*(?:[-+.\d\s]++Td)?+(?=\s++ET)|ET(?=\s++BT\s))"
_SKIPPED = b"|".join([_OTHER_OPERATION, _GROUP_WITHOUT_TEXT, _COMMENT, _INLINE_IMAGE])
# A match is a text operation, a series of skipped ones, or all that follows a large inline image,
# a deeply nested string or a syntax error.
_OPERATION_PATTERN = re.compile(
    rb"(?:%b|%b)*+(?:(%b)(%b)|(?:%b)++|(.*))"
    % (_REDUNDANT_OPERATION, _GROUP_WITHOUT_TEXT, _OPERANDS, _TEXT_OPERATOR, _SKIPPED),
    re.DOTALL,
)
_TEXT_OPERATOR_PATTERN = re.compile(_TEXT_OPERATOR)


def _read_pdf_object(token: bytes) -> Any:
    return read_object(BytesIO(token + b" "), None, "bytes")


# Each pattern has one group, which its function converts to an operand.
_OPERAND_READERS: dict[bytes, Callable[[bytes], Any]] = {
    rb"(%b)" % _NUMBER: float,
    rb"\(([^\\()]*+)\)": bytes,
    rb"<((?:[\dA-Fa-f]{2})*+)>": unhexlify,
    rb"(/\w++)(?=\s)": lambda token: NameObject(token.decode()),
    rb"(%b|%b|%b|[-+.\d]++)" % (_STRING, _HEXADECIMAL_STRING, _NAME): _read_pdf_object,
}
_NUMBERS_PATTERN = re.compile(rb"\s*+(?:%b\s*+)*+" % _NUMBER)
_OPERAND_PATTERN = re.compile(b"|".join(_OPERAND_READERS), re.DOTALL)
_READERS_BY_GROUP: dict[Any, Callable[[bytes], Any]] = dict(enumerate(_OPERAND_READERS.values(), 1))


def read_text_operations(data: bytes) -> list[Operation]:
    """Return operations in pypdf's format that show the same text as the content stream data."""
    operations: list[Operation] = []
    byte_count = 0
    # Fonts, line steps and single glyphs repeat throughout a page.
    read_operands = cache(_read_operands)
    for match in _OPERATION_PATTERN.finditer(data):
        operand_data, operator, remainder = match.groups()
        if operator:
            byte_count += len(operand_data) + len(operator)
            if byte_count > MAX_TEXT_OPERATION_BYTES:
                raise LimitReachedError(f"Text operations exceed {MAX_TEXT_OPERATION_BYTES} bytes.")
            operations.append((read_operands(operand_data, operator), operator))
        elif remainder and not remainder.isspace():
            operations += _parse_text_operations(remainder)
    return operations


def _read_operands(data: bytes, operator: bytes) -> list[Any]:
    if _NUMBERS_PATTERN.fullmatch(data):
        return [*map(float, data.split())]
    operands = [
        _READERS_BY_GROUP[token.lastindex](token[token.lastindex or 0])
        for token in _OPERAND_PATTERN.finditer(data)
    ]
    return [ArrayObject(operands)] if operator == b"TJ" else operands


def _parse_text_operations(data: bytes) -> list[Operation]:
    stream = DecodedStreamObject()
    stream.set_data(data)
    operations = ContentStream(stream, None, "bytes").operations
    return [operation for operation in operations if _TEXT_OPERATOR_PATTERN.match(operation[1])]
