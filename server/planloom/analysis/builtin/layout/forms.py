"""Recognizes the tables that only lay out headings and their content, as charter forms do."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.layout.tables import Cell, Row, Table
from planloom.analysis.builtin.topics import Topic, classify_heading
from planloom.analysis.builtin.vocabulary import Terms

_MAX_LABEL_LENGTH = 60
_MAX_COLUMN_COUNT = 3
_FORM_TOPICS = frozenset(Topic) - {Topic.OTHER, Topic.ACTIVITIES, Topic.EXCLUDED}
_PERIOD_TERMS = Terms(r"(?:<numbered.phases>|<numbered.periods>) ?\d+")
_SECTION_NUMBER_PATTERN = re.compile(r"\d{1,2}(?:\.\d{1,2})*\.?|[A-Z]\.|[IVX]+\.")


@dataclass(frozen=True, slots=True)
class FormField:
    label: Block | None
    blocks: list[Block]


def unfold_form(table: Table) -> Iterator[FormField | Table]:
    """Yield the fields of a form, or the table itself if it holds data."""
    for rows in _split_at_headers(table.rows):
        if _has_section_columns(rows):
            for header, *cells in zip(*rows, strict=True):
                blocks = [block for cell in cells for block in cell.blocks]
                yield FormField(_create_label(header), blocks)
        elif _has_section_rows(rows):
            for row in rows:
                yield from _unfold_row([cell for cell in row if cell.blocks])
        else:
            yield Table(rows)


def _get_topics(cell: Cell) -> frozenset[Topic]:
    text = cell.text
    return classify_heading(text).exact_topics if len(text) < _MAX_LABEL_LENGTH else frozenset()


def _is_section_header(row: Row) -> bool:
    return len(row) <= _MAX_COLUMN_COUNT and all(map(_get_topics, row))


def _split_at_headers(rows: list[Row]) -> list[list[Row]]:
    groups: list[list[Row]] = []
    for row in rows:
        is_bold = all(block.is_bold for cell in row for block in cell.blocks)
        if not groups or (is_bold and _is_section_header(row)):
            groups.append([])
        groups[-1].append(row)
    return groups


def _has_section_columns(rows: list[Row]) -> bool:
    """Return whether each column is a section, as in a table of "In scope" and "Out of scope"."""
    return (
        len(rows) > 1
        and _is_section_header(rows[0])
        and not any(Topic.OVERVIEW in _get_topics(cell) for cell in rows[0])
        and (len(rows) == 2 or any(Topic.EXCLUDED in _get_topics(cell) for cell in rows[0]))
    )


def _has_section_rows(rows: list[Row]) -> bool:
    if len(rows) == 1:
        return True
    if len(rows[0]) > 2:
        # The value of a form's field spans several columns, which leaves the other cells empty.
        is_sparse = len(rows[0]) == 3 and not all(cell.blocks for cell in rows[0])
        labels = [
            row[0] for row in rows if is_sparse or sum(bool(cell.blocks) for cell in row) == 2
        ]
        return len({topic for label in labels for topic in _get_topics(label)} & _FORM_TOPICS) >= 2
    if all(_PERIOD_TERMS.fullmatch(label.text) and len(value.blocks) > 1 for label, value in rows):
        return True
    if all(_SECTION_NUMBER_PATTERN.fullmatch(label.text) for label, _ in rows):
        return True
    topics = {topic for label, _ in rows for topic in _get_topics(label)} & _FORM_TOPICS
    has_prose = any(len(value.text) > _MAX_LABEL_LENGTH for _, value in rows)
    is_labelled = all(0 < len(label.text) < _MAX_LABEL_LENGTH for label, _ in rows)
    has_header = _is_section_header(rows[0]) or all(
        cell.blocks and cell.blocks[0].is_bold for cell in rows[0]
    )
    return has_prose and len(topics) >= (1 if is_labelled and not has_header else 2)


def _unfold_row(cells: Row) -> Iterator[FormField]:
    label = None
    if len(cells) > 1:
        first, second = cells[:2]
        if _SECTION_NUMBER_PATTERN.fullmatch(first.text):
            second.blocks[0].marker = first.text
            cells = cells[1:]
        elif _is_label(first):
            label, cells = _create_label(first), cells[1:]
    for cell in cells:
        yield FormField(label, cell.blocks)
        label = None


def _is_label(cell: Cell) -> bool:
    has_one_style = len({block.is_bold for block in cell.blocks}) == 1
    return (
        has_one_style
        and len(cell.text) < _MAX_LABEL_LENGTH
        and cell.blocks[0].marker != "•"
        and any(map(str.isalpha, cell.text))
    )


def _create_label(cell: Cell) -> Block:
    return replace(cell.blocks[0], text=cell.text)
