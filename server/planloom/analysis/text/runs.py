"""Collects text runs, which are pieces of text in one font on one baseline."""

import math
import time
from collections import defaultdict
from dataclasses import dataclass
from typing import Any

from pypdf import PageObject, mult

from planloom.analysis.text.content import (
    BEGIN_XOBJECT,
    END_XOBJECT,
    ContentSimplifier,
    transform_page,
)
from planloom.analysis.text.fonts import Font, read_font
from planloom.analysis.text.spans import Cursor, ShowOperation, Spacing, measure_spans, split_text

_SHOW_OPERATORS = frozenset((b"Tj", b"TJ", b"'", b'"'))
_MOVE_OPERATORS = frozenset((b"BT", b"Td", b"TD", b"Tm", b"T*", b"'", b'"'))
_STATE_OPERATORS = frozenset((b"q", b"Q", b"Tc", b"Tw", BEGIN_XOBJECT, END_XOBJECT))
_RECORDED_OPERATORS = _SHOW_OPERATORS | _MOVE_OPERATORS | _STATE_OPERATORS
_MAX_SKEW = 0.1
# The cosine and sine of a reading direction.
_LEFT_TO_RIGHT = (1, 0)


@dataclass(slots=True)
class Run:
    """Coordinates are in points along the reading direction; y grows toward later lines."""

    text: str
    left: float
    right: float
    y: float
    size: float
    font: Font


class RunExtractor:
    """Extracts the runs of one document's pages until deadline, a time.monotonic() value."""

    def __init__(self, deadline: float) -> None:
        self._deadline = deadline
        self._fonts: dict[int, tuple[Any, Font]] = {}
        self._simplifier = ContentSimplifier()

    def extract_runs(self, page: PageObject) -> list[Run]:
        """Return the runs of page in content stream order, or raise TimeoutError."""
        self._simplifier.simplify_page(page)
        visitor = self._visit_page(page)
        cosine, sine = visitor.find_main_direction()
        if (cosine, sine) != _LEFT_TO_RIGHT:
            # pypdf misplaces the spaces of sideways text, so the page is read again upright.
            transform_page(page, [cosine, -sine, sine, cosine, 0, 0])
            visitor = self._visit_page(page)
        # The reader would otherwise hold the operations of every page.
        page.pop("/Contents", None)
        return visitor.runs

    def _visit_page(self, page: PageObject) -> "_PageVisitor":
        visitor = _PageVisitor(self._fonts, self._deadline)
        page.extract_text(
            visitor_operand_after=visitor.record_operation, visitor_text=visitor.add_text
        )
        visitor.check_deadline()
        return visitor


class _PageVisitor:
    """pypdf reports decoded text with neither its width nor the gaps between table cells, so the
    visitor also records the text-showing operators and measures them with the font's widths."""

    def __init__(self, fonts: dict[int, tuple[Any, Font]], deadline: float) -> None:
        self.runs: list[Run] = []
        self._fonts = fonts
        self._deadline = deadline
        self._operations: list[ShowOperation] = []
        self._pending_text = ""
        self._cursor: Cursor | None = None
        self._spacing = Spacing()
        self._saved_spacings: list[Spacing] = []
        self._form_matrices: list[list[float]] = []
        self._character_counts: defaultdict[tuple[int, int], int] = defaultdict(int)

    def find_main_direction(self) -> tuple[int, int]:
        counts = self._character_counts
        return max(counts, key=counts.__getitem__, default=_LEFT_TO_RIGHT)

    def check_deadline(self) -> None:
        if time.monotonic() >= self._deadline:
            raise TimeoutError

    def record_operation(
        self, operator: bytes, operands: list[Any], matrix: list[float], text_matrix: list[float]
    ) -> None:
        if operator not in _RECORDED_OPERATORS:
            return
        if self._form_matrices:
            matrix = mult(matrix, self._form_matrices[-1])
        if operator in _MOVE_OPERATORS:
            self._cursor = None
        if operator in _SHOW_OPERATORS and operands:
            self._cursor = self._cursor or Cursor(text_matrix[:])
            self._operations.append((operands[-1], matrix, self._cursor, self._spacing))
        elif operator == BEGIN_XOBJECT:
            self._form_matrices.append(matrix)
        elif operator == END_XOBJECT:
            self._form_matrices.pop()
        elif operator == b"q":
            self._saved_spacings.append(self._spacing)
        elif operator == b"Q":
            self._spacing = self._saved_spacings.pop() if self._saved_spacings else Spacing()
        elif operator in (b"Tc", b"Tw") and operands and isinstance(operands[-1], int | float):
            value = float(operands[-1])
            character, word = self._spacing
            self._spacing = Spacing(value, word) if operator == b"Tc" else Spacing(character, value)

    def add_text(self, text: str, _cm: Any, _tm: Any, resource: Any, font_size: float) -> None:
        operations = self._operations
        if not operations:
            # pypdf reports text before its operation where the writing direction changes, and where
            # only the transformation matrix has moved it.
            self._pending_text = (self._pending_text + text).lstrip()
            return
        text = self._pending_text + text
        self._operations, self._pending_text = [], ""
        self.check_deadline()
        _, matrix, cursor, _ = operations[0]
        a, b, c, d, e, f = mult(cursor.text_matrix, matrix)
        scale = math.hypot(a, b)
        # Diagonal text is a watermark or a chart label.
        if not (text and scale and font_size) or abs(a * b) > _MAX_SKEW * scale * scale:
            return
        font = self._get_font(resource)
        spans = measure_spans(operations, font, abs(font_size))
        if text.isspace() and self.runs:
            self.runs[-1].text += " "
            return
        cosine, sine = round(a / scale), round(b / scale)
        self._character_counts[cosine, sine] += len(text)
        x, y = e * cosine + f * sine, e * sine - f * cosine
        size = abs(font_size) * math.hypot(c, d)
        for part, span in split_text(text, spans):
            self.runs.append(Run(part, x + span.start * scale, x + span.end * scale, y, size, font))

    def _get_font(self, resource: Any) -> Font:
        entry = self._fonts.get(id(resource))
        if entry is None:
            # The reference to resource keeps its id from being reused.
            entry = self._fonts[id(resource)] = (resource, read_font(resource))
        return entry[1]
