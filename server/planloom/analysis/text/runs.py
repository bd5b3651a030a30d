"""Collects text runs, which are pieces of text in one font on one baseline."""

import math
import re
import time
from dataclasses import dataclass
from typing import Any, NamedTuple

from pypdf import PageObject, mult

from planloom.analysis.text.content import simplify_page
from planloom.analysis.text.fonts import Font, read_font

COLUMN_GAP_EM = 0.9
SPACE_WIDTH_EM = 0.25

_SHOW_OPERATORS = frozenset((b"Tj", b"TJ", b"'", b'"'))
_RECORDED_OPERATORS = _SHOW_OPERATORS | {b"q", b"Q", b"Tc", b"Tw"}
_MAX_SKEW = 0.1
_WORD_GAP_PATTERN = re.compile(r"\s+")


@dataclass(slots=True)
class Run:
    """Coordinates are in points along the reading direction; y grows toward later lines."""

    text: str
    left: float
    right: float
    y: float
    size: float
    font: Font


@dataclass(slots=True)
class _Span:
    """Glyphs with no column gap between them. Offsets are in text space."""

    start: float
    end: float
    glyph_count: int = 0


class _Spacing(NamedTuple):
    character: float = 0.0
    word: float = 0.0


# The operand, the transformation matrix, the text matrix and the spacing.
_Operation = tuple[Any, list[float], list[float], _Spacing]


class RunExtractor:
    """Extracts the runs of one document's pages until deadline, a time.monotonic() value.

    pypdf reports decoded text with neither its width nor the gaps between table cells, so the
    extractor also records the text-showing operators and measures them with the font's widths.
    """

    def __init__(self, deadline: float) -> None:
        self._deadline = deadline
        self._fonts: dict[int, tuple[Any, Font]] = {}
        self._runs: list[Run] = []
        self._operations: list[_Operation] = []
        self._spacing = _Spacing()
        self._saved_spacings: list[_Spacing] = []

    def extract_runs(self, page: PageObject) -> list[Run]:
        """Return the runs of page in content stream order, or raise TimeoutError."""
        self._runs = []
        self._operations = []
        self._spacing = _Spacing()
        simplify_page(page)
        page.extract_text(visitor_operand_after=self._record_operation, visitor_text=self._add_text)
        self._check_deadline()
        return self._runs

    def _check_deadline(self) -> None:
        if time.monotonic() >= self._deadline:
            raise TimeoutError

    def _record_operation(
        self, operator: bytes, operands: list[Any], matrix: list[float], text_matrix: list[float]
    ) -> None:
        if operator not in _RECORDED_OPERATORS:
            return
        if operator == b"q":
            self._saved_spacings.append(self._spacing)
        elif operator == b"Q":
            self._spacing = self._saved_spacings.pop() if self._saved_spacings else _Spacing()
        elif operands and operator in _SHOW_OPERATORS:
            self._operations.append((operands[-1], matrix, text_matrix[:], self._spacing))
        elif operands and isinstance(operands[-1], int | float):
            value = float(operands[-1])
            character, word = self._spacing
            self._spacing = (
                _Spacing(value, word) if operator == b"Tc" else _Spacing(character, value)
            )

    def _add_text(self, text: str, _cm: Any, _tm: Any, resource: Any, font_size: float) -> None:
        operations = self._operations
        if not operations:
            return
        self._operations = []
        self._check_deadline()
        if text.isspace() and self._runs:
            self._runs[-1].text += " "
            return
        a, b, c, d, e, f = mult(operations[0][2], operations[0][1])
        scale = math.hypot(a, b)
        # Diagonal text is a watermark or a chart label.
        if not (text and scale and font_size) or abs(a * b) > _MAX_SKEW * scale * scale:
            return
        cosine, sine = round(a / scale), round(b / scale)
        x, y = e * cosine + f * sine, e * sine - f * cosine
        size = abs(font_size) * math.hypot(c, d)
        font = self._get_font(resource)
        spans = _measure_spans(operations, font, abs(font_size))
        parts = _split_text(text, spans) if len(spans) > 1 else [text]
        for part, span in zip(parts, spans, strict=False):
            self._runs.append(
                Run(part, x + span.start * scale, x + span.end * scale, y, size, font)
            )

    def _get_font(self, resource: Any) -> Font:
        entry = self._fonts.get(id(resource))
        if entry is None:
            # The reference to resource keeps its id from being reused.
            entry = self._fonts[id(resource)] = (resource, read_font(resource))
        return entry[1]


def _measure_spans(operations: list[_Operation], font: Font, font_size: float) -> list[_Span]:
    a, b, _, _, origin_x, origin_y = previous_matrix = operations[0][2]
    squared_scale = a * a + b * b
    get_width = font.widths_em.__getitem__
    max_gap = COLUMN_GAP_EM * font_size
    spans: list[_Span] = []
    offset = 0.0
    for operand, _, matrix, spacing in operations:
        if matrix != previous_matrix:
            offset = ((matrix[4] - origin_x) * a + (matrix[5] - origin_y) * b) / squared_scale
            previous_matrix = matrix
        for element in operand if isinstance(operand, list) else (operand,):
            if isinstance(element, bytes):
                if not spans or abs(offset - spans[-1].end) > max_gap:
                    spans.append(_Span(offset, offset))
                glyphs = font.decode_glyphs(element)
                offset += sum(map(get_width, glyphs)) * font_size
                offset += spacing.character * len(glyphs)
                if spacing.word and not font.is_composite:
                    offset += spacing.word * element.count(b" ")
                spans[-1].end = offset - spacing.character
                spans[-1].glyph_count += len(glyphs)
            elif isinstance(element, int | float):
                offset -= element * font_size / 1000
    return spans


def _split_text(text: str, spans: list[_Span]) -> list[str]:
    """Divide text among spans, at the word gaps that agree best with their glyph counts."""
    # TeX shows no space glyphs, so the spaces in its text are pypdf's additions.
    glyph_count = sum(span.glyph_count for span in spans)
    has_space_glyphs = glyph_count > len("".join(text.split()))
    parts = []
    for span in spans[:-1]:
        errors = [
            (
                abs(_count_glyphs(text[: gap.start()], has_space_glyphs) - span.glyph_count),
                gap.end(),
            )
            for gap in _WORD_GAP_PATTERN.finditer(text, 0, 2 * span.glyph_count + 8)
        ]
        end = min(errors)[1] if errors else 0
        parts.append(text[:end])
        text = text[end:]
    return [*parts, text]


def _count_glyphs(text: str, has_space_glyphs: bool) -> int:
    return len(text) if has_space_glyphs else len(text) - text.count(" ")
