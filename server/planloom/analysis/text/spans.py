"""Measures shown text, and divides it at the gaps between table cells."""

import re
from dataclasses import dataclass
from typing import Any, NamedTuple

from planloom.analysis.text.fonts import Font

COLUMN_GAP_EM = 0.9

_WORD_GAP_PATTERN = re.compile(r"\s+")


class Spacing(NamedTuple):
    character: float = 0.0
    word: float = 0.0


@dataclass(slots=True)
class Cursor:
    """The text position since the last move. offset grows as text is shown, in text space."""

    text_matrix: list[float]
    offset: float = 0.0


@dataclass(slots=True)
class Span:
    """Glyphs with no column gap between them. Offsets are in text space."""

    start: float
    end: float
    glyph_count: int = 0


# The operand, the transformation matrix, the cursor and the spacing.
ShowOperation = tuple[Any, list[float], Cursor, Spacing]


def measure_spans(operations: list[ShowOperation], font: Font, font_size: float) -> list[Span]:
    """Return spans relative to the first operation's text matrix, and advance the cursors."""
    a, b, _, _, origin_x, origin_y = operations[0][2].text_matrix
    squared_scale = a * a + b * b
    max_gap = COLUMN_GAP_EM * font_size
    spans: list[Span] = []
    for operand, _, cursor, spacing in operations:
        matrix = cursor.text_matrix
        start = ((matrix[4] - origin_x) * a + (matrix[5] - origin_y) * b) / squared_scale
        offset = start + cursor.offset
        for element in operand if isinstance(operand, list) else (operand,):
            if isinstance(element, bytes):
                if not spans or abs(offset - spans[-1].end) > max_gap:
                    spans.append(Span(offset, offset))
                glyphs = font.decode_glyphs(element)
                offset += font.measure_glyphs(glyphs) * font_size
                offset += spacing.character * len(glyphs)
                if spacing.word and not font.is_composite:
                    offset += spacing.word * element.count(b" ")
                spans[-1].end = offset - spacing.character
                spans[-1].glyph_count += len(glyphs)
            elif isinstance(element, int | float):
                offset -= element * font_size / 1000
        cursor.offset = offset - start
    return spans


def split_text(text: str, spans: list[Span]) -> list[tuple[str, Span]]:
    """Divide text among spans, at the word gaps that agree best with their glyph counts."""
    if len(spans) < 2:
        return [(text, spans[0])] if spans else []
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
        parts.append((text[:end], span))
        text = text[end:]
    return [*parts, (text, spans[-1])]


def _count_glyphs(text: str, has_space_glyphs: bool) -> int:
    return len(text) if has_space_glyphs else len(text) - text.count(" ")
