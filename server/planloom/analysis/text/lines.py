"""Joins runs into lines. Each table cell or column on a baseline is a separate line."""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import pairwise

from planloom.analysis.text.characters import clean_text, repair_ligatures
from planloom.analysis.text.runs import Run
from planloom.analysis.text.spans import COLUMN_GAP_EM

_SPACE_WIDTH_EM = 0.25
_MAX_BASELINE_SHIFT_EM = 0.55
_ALIGNED_COLUMN_GAP_EM = 0.52
_MAX_JUSTIFIED_GAP_EM = 3.0
_MIN_WORD_GAP_EM = 0.15
_MIN_ESTIMATED_WORD_GAP_EM = 0.5
_MAX_MARKER_GAP_EM = 4.0
_WORD_PATTERN = re.compile(r"\w")
_MARKER_PATTERN = re.compile(
    r"[^\w\s#$€£]|o|\(?(?:\d{1,2}|[a-zA-Z]|[ivxIVX]{1,5})[.)]|\d(?:\.\d+)+\.?"
)


@dataclass(slots=True)
class Line:
    """Coordinates are those of Run. text_left is the left edge of the text after a list marker."""

    text: str
    page: int
    left: float
    text_left: float
    right: float
    y: float
    size: float
    font_name: str
    is_bold: bool
    is_italic: bool
    bold_prefix: str

    def shares_baseline(self, other: "Line") -> bool:
        return abs(self.y - other.y) <= _MAX_BASELINE_SHIFT_EM * self.size


def build_lines(runs: list[Run], page_number: int) -> list[Line]:
    """Return the lines of one page in content stream order."""
    start_counts = Counter([int(run.left * 10) for run in runs])
    groups: list[list[Run]] = []
    for run in runs:
        if not run.text.strip():
            if groups and run.text:
                groups[-1][-1].text += " "
        elif groups and _continues_line(groups[-1], run, start_counts):
            groups[-1].append(run)
        else:
            groups.append([run])
    lines = [_build_line(group, page_number) for group in groups]
    for line, text in zip(lines, repair_ligatures([line.text for line in lines]), strict=True):
        line.text = text
    return [line for line in lines if line.text]


def _continues_line(group: list[Run], run: Run, start_counts: Counter[int]) -> bool:
    previous = group[-1]
    size = max(previous.size, run.size)
    if abs(run.y - previous.y) > _MAX_BASELINE_SHIFT_EM * size or run.left < previous.left - size:
        return False
    gap = run.left - previous.right
    if previous.text.endswith(" "):
        gap += _SPACE_WIDTH_EM * size / 2
    if gap <= _ALIGNED_COLUMN_GAP_EM * size:
        return True
    # A narrow gap separates cells only if other text starts at the same position.
    is_lowercase = run.text.lstrip()[0].islower()
    max_gap_em, min_start_count = (_MAX_JUSTIFIED_GAP_EM, 3) if is_lowercase else (COLUMN_GAP_EM, 2)
    if gap <= max_gap_em * size and start_counts[int(run.left * 10)] < min_start_count:
        return True
    return len(group) == 1 and gap <= _MAX_MARKER_GAP_EM * size and _is_marker(previous)


def _is_marker(run: Run) -> bool:
    return len(run.text) < 12 and bool(_MARKER_PATTERN.fullmatch(clean_text(run.text)))


def _build_line(runs: list[Run], page_number: int) -> Line:
    first = runs[0]
    content = runs[1:] if len(runs) > 1 and _is_marker(first) else runs
    longest = content[0]
    bold_count = 0
    is_bold = is_italic = True
    for run in content:
        if len(run.text) > len(longest.text):
            longest = run
        # Punctuation in a regular font does not end a bold label.
        is_bold = is_bold and (run.font.is_bold or not _WORD_PATTERN.search(run.text))
        is_italic = is_italic and run.font.is_italic
        bold_count += is_bold
    left = first.left + (len(first.text) - len(first.text.lstrip())) * _SPACE_WIDTH_EM * first.size
    return Line(
        text=_join_runs(runs),
        page=page_number,
        left=left,
        text_left=left if content is runs else content[0].left,
        right=runs[-1].right,
        y=longest.y,
        size=round(longest.size, 1),
        font_name=longest.font.name,
        is_bold=is_bold and longest.font.is_bold,
        is_italic=is_italic,
        bold_prefix=_join_runs(content[:bold_count]) if bold_count and not is_bold else "",
    )


def _join_runs(runs: list[Run]) -> str:
    text = runs[0].text
    for previous, run in pairwise(runs):
        min_gap_em = _MIN_WORD_GAP_EM if previous.font.has_widths else _MIN_ESTIMATED_WORD_GAP_EM
        is_separate = run.left - previous.right > min_gap_em * run.size
        text += f" {run.text}" if is_separate else run.text
    return clean_text(text)
