"""Collects text runs, which are pieces of text in one font on one baseline."""

import math
import re
import time
from dataclasses import dataclass
from typing import Any, NamedTuple

from pypdf import PageObject, mult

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


class RunExtractor:
    """Extracts the runs of one document's pages until deadline, a time.monotonic() value.

    pypdf reports decoded text with neither its width nor the gaps between table cells, so the
    extractor also records the text-showing operators and measures them with the font's widths.
    """

    def __init__(self, deadline: float) -> None:
        self._deadline = deadline
        self._fonts: dict[int, tuple[Any, Font]] = {}
        self._runs: list[Run] = []
        self._operations: list[tuple[Any, list[float], list[float], _Spacing]] = []
        self._spacing = _Spacing()
        self._saved_spacings: list[_Spacing] = []

    def extract_runs(self, page: PageObject) -> list[Run]:
        """Return the runs of page in content stream order, or raise TimeoutError."""
        self._runs = []
        self._operations = []
        self._spacing = _Spacing()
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
        if not self._operations:
            return
        self._check_deadline()
        if text.isspace() and self._runs:
            self._runs[-1].text += " "
            self._operations = []
            return
        _, page_matrix, text_matrix, _ = self._operations[0]
        a, b, c, d, e, f = mult(text_matrix, page_matrix)
        scale = math.hypot(a, b)
        # Diagonal text is a watermark or a chart label.
        if text and scale and font_size and min(abs(a), abs(b)) <= _MAX_SKEW * scale:
            cosine, sine = round(a / scale), round(b / scale)
            x, y = e * cosine + f * sine, e * sine - f * cosine
            size = abs(font_size) * math.hypot(c, d)
            font = self._get_font(resource)
            spans = self._measure_spans(font, abs(font_size))
            self._runs += [
                Run(part, x + span.start * scale, x + span.end * scale, y, size, font)
                for part, span in _split_text(text, spans)
            ]
        self._operations = []

    def _get_font(self, resource: Any) -> Font:
        if id(resource) not in self._fonts:
            # The reference to resource keeps its id from being reused.
            self._fonts[id(resource)] = (resource, read_font(resource))
        return self._fonts[id(resource)][1]

    def _measure_spans(self, font: Font, font_size: float) -> list[_Span]:
        a, b, _, _, origin_x, origin_y = previous_matrix = self._operations[0][2]
        squared_scale = a * a + b * b
        get_width = font.widths_em.__getitem__
        max_gap = COLUMN_GAP_EM * font_size
        spans: list[_Span] = []
        offset = 0.0
        for operand, _, matrix, spacing in self._operations:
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


def _split_text(text: str, spans: list[_Span]) -> list[tuple[str, _Span]]:
    """Divide text among spans, at the word gaps that agree best with their glyph counts."""
    if len(spans) <= 1:
        return [(text, span) for span in spans]
    # TeX shows no space glyphs, so the spaces in its text are pypdf's additions.
    glyph_count = sum(span.glyph_count for span in spans)
    has_space_glyphs = glyph_count > len("".join(text.split()))
    parts: list[tuple[str, _Span]] = []
    for span in spans[:-1]:
        errors = [
            (
                abs(_count_glyphs(text[: gap.start()], has_space_glyphs) - span.glyph_count),
                gap.end(),
            )
            for gap in _WORD_GAP_PATTERN.finditer(text, 0, 2 * span.glyph_count + 8)
        ]
        if errors:
            end = min(errors)[1]
            parts.append((text[:end], span))
            text = text[end:]
    return [*parts, (text, spans[-1])]


def _count_glyphs(text: str, has_space_glyphs: bool) -> int:
    return len(text) if has_space_glyphs else len(text) - text.count(" ")
