"""Removes the lines that repeat keywords without being content: running headers and contents."""

import re
from bisect import bisect_left, bisect_right
from collections import defaultdict
from itertools import chain
from operator import attrgetter
from statistics import median

from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.pdf import PdfDocument
from planloom.analysis.text.characters import BULLET
from planloom.analysis.text.lines import Line

_MARGIN_BASELINE_COUNT = 6
_BASELINE_TOLERANCE = 1.0
_MAX_RUNNING_SHIFT = 4.0
_MIN_REPEATED_PAGE_RATIO = 0.4
_MAX_RUNNING_SIZE_RATIO = 1.25
_MIN_MARGIN_GAP_EM = 1.3
_MAX_PAGE_NUMBER_OFFSET = 8
_MIN_CONTENTS_ENTRY_COUNT = 4
_MAX_CONTENTS_ENTRY_DISTANCE = 4

_DIGITS_PATTERN = re.compile(r"\d\d{0,2}")
_PAGE_NUMBER_PATTERN = re.compile(
    r"[-–| ]*(?:(?:p ?a ?g ?e|p[aá]g(?:ina)?\.?|seite) ?)?(?:\d{1,3}|[ivx]{1,4})"
    r"(?: ?(?:of|de|sur|von|/) ?\d+| ?\| ?p ?a ?g ?e)?[-–| ]*",
    re.IGNORECASE,
)
_CONTENTS_TERMS = Terms(r"<titles.contents>:?")
_LEADER = "." * 10
_LEADER_PATTERN = re.compile(r"(?:[.…_] ?){5}\s*(?:\d{1,3}|[ivx]+)$")


def remove_margin_lines(document: PdfDocument) -> list[list[Line]]:
    """Return each page's lines without running headers, page numbers and contents entries."""
    margins = [_find_margin_lines(page.lines) for page in document.pages]
    repeated_ids = _find_repeated_ids(margins)
    pages = []
    for page, margin in zip(document.pages, margins, strict=True):
        repeated = [line for line in margin if id(line) in repeated_ids]
        removed = _find_running_text(repeated, page.lines) + _find_page_numbers(margin)
        removed_ids = set(map(id, removed))
        lines = [line for line in page.lines if id(line) not in removed_ids]
        lines = _remove_contents(_remove_titled_contents(lines), document.page_count)
        pages.append([line for line in lines if not line.text.endswith(_LEADER)])
    return pages


def _find_margin_lines(lines: list[Line]) -> list[Line]:
    """Return the lines on the first and the last baselines of a page."""
    baselines: list[float] = []
    for y in sorted({line.y for line in lines}):
        if not baselines or y - baselines[-1] > _BASELINE_TOLERANCE:
            baselines.append(y)
    if len(baselines) <= 2 * _MARGIN_BASELINE_COUNT:
        return lines
    top, bottom = baselines[_MARGIN_BASELINE_COUNT], baselines[-_MARGIN_BASELINE_COUNT]
    return [line for line in lines if not top <= line.y < bottom]


def _find_repeated_ids(margins: list[list[Line]]) -> set[int]:
    """Return the id of each line that many pages have at the same height."""
    max_number = len(margins) + _MAX_PAGE_NUMBER_OFFSET
    min_count = max(2, _MIN_REPEATED_PAGE_RATIO * len(margins))

    def remove_page_number(match: re.Match[str]) -> str:
        return "" if int(match[0]) <= max_number else match[0]

    lines_by_key: defaultdict[tuple[str, float], list[Line]] = defaultdict(list)
    for line in chain.from_iterable(margins):
        lines_by_key[_DIGITS_PATTERN.sub(remove_page_number, line.text), line.size].append(line)
    repeated_ids: set[int] = set()
    for lines in lines_by_key.values():
        if len(lines) >= min_count:
            for group in _group_by_height(lines):
                if len({line.page for line in group}) >= min_count:
                    repeated_ids.update(map(id, group))
    return repeated_ids


def _group_by_height(lines: list[Line]) -> list[list[Line]]:
    """Only distances decide, so that moving every page's content does not change the groups."""
    groups: list[list[Line]] = []
    for line in sorted(lines, key=attrgetter("y")):
        if not groups or line.y - groups[-1][0].y > _MAX_RUNNING_SHIFT:
            groups.append([])
        groups[-1].append(line)
    return groups


def _find_page_numbers(margin: list[Line]) -> list[Line]:
    """Return the first and the last line, if it is a number alone on its baseline."""
    lines = sorted(margin, key=attrgetter("y"))
    return [
        line
        for line, *others in filter(None, (lines[:2], lines[:-3:-1]))
        if _PAGE_NUMBER_PATTERN.fullmatch(line.text)
        and all(abs(other.y - line.y) > 2 for other in others)
    ]


def _find_running_text(repeated: list[Line], lines: list[Line]) -> list[Line]:
    """Leave out the content that differs between pages only by a number, such as the heading of a
    slide or the row of a table."""
    if not repeated:
        return []
    max_size = _MAX_RUNNING_SIZE_RATIO * median([line.size for line in lines])
    baselines = sorted({line.y for line in lines} - {line.y for line in repeated})
    return [
        line
        for line in repeated
        if line.size <= max_size
        and not line.text.startswith(BULLET)
        and not _has_adjacent_baseline(line, baselines)
    ]


def _has_adjacent_baseline(line: Line, sorted_baselines: list[float]) -> bool:
    gap = _MIN_MARGIN_GAP_EM * line.size
    start = bisect_right(sorted_baselines, line.y - gap)
    end = bisect_left(sorted_baselines, line.y + gap)
    nearby = sorted_baselines[start:end]
    return bool(nearby) and max(line.y - nearby[0], nearby[-1] - line.y) > 0.5 * line.size


def _remove_titled_contents(lines: list[Line]) -> list[Line]:
    """Remove a "Contents" heading and the entries that follow it and end in page numbers."""
    for start, heading in enumerate(lines[:-_MIN_CONTENTS_ENTRY_COUNT]):
        if len(heading.text) < 24 and _CONTENTS_TERMS.fullmatch(heading.text):
            end = start
            for index in range(start + 1, len(lines)):
                if index - end > _MAX_CONTENTS_ENTRY_DISTANCE:
                    break
                if lines[index].text[-1].isdecimal():
                    end = index
            if end - start >= _MIN_CONTENTS_ENTRY_COUNT:
                return lines[:start] + lines[end + 1 :]
    return lines


def _remove_contents(lines: list[Line], page_count: int) -> list[Line]:
    """Remove each sequence of entries that end in non-decreasing page numbers."""
    sequences: list[list[int]] = []
    previous_number = 0
    for index, line in enumerate(lines):
        if not line.text[-1].isdecimal():
            continue
        number = _get_entry_page_number(lines, index)
        if number is None or (number > page_count + 10 and not _LEADER_PATTERN.search(line.text)):
            continue
        if (
            not sequences
            or index - sequences[-1][-1] > _MAX_CONTENTS_ENTRY_DISTANCE
            or number < previous_number
        ):
            sequences.append([])
        sequences[-1].append(index)
        previous_number = number
    for indexes in reversed(sequences):
        has_leader = any(_LEADER_PATTERN.search(lines[index].text) for index in indexes)
        is_front_matter = lines[0].page <= 1 + page_count / 3
        if has_leader or (is_front_matter and len(indexes) >= _MIN_CONTENTS_ENTRY_COUNT):
            start = indexes[0]
            while start and lines[start - 1].shares_baseline(lines[indexes[0]]):
                start -= 1
            lines = lines[:start] + lines[indexes[-1] + 1 :]
    return lines


def _get_entry_page_number(lines: list[Line], index: int) -> int | None:
    line = lines[index]
    if index + 1 < len(lines) and lines[index + 1].shares_baseline(line):
        return None
    is_separate = line.text.isdecimal() and index > 0 and line.shares_baseline(lines[index - 1])
    if is_separate or _LEADER_PATTERN.search(line.text):
        return int(_DIGITS_PATTERN.findall(line.text[-3:])[-1])
    return None
