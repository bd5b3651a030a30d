"""Finds the header of a table and the column that holds its items."""

import re
from dataclasses import dataclass
from itertools import takewhile

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.layout.headings import parse_number
from planloom.analysis.builtin.layout.nodes import Node
from planloom.analysis.builtin.layout.tables import Cell, Row
from planloom.analysis.builtin.phrases import count_words
from planloom.analysis.builtin.vocabulary import Terms

NAME_COLUMN_TERMS = Terms(r"\b<columns.names>\b")
PHASE_COLUMN_TERMS = Terms(r"\b<columns.phases>\b")
WORK_COLUMN_TERMS = Terms(r"\b<columns.work>\b")

_ATTRIBUTE_TERMS = Terms(r"#|\b<columns.attributes>\b")
_HEADER_TERMS = Terms(
    r"#|\b(?:<columns.names>|<columns.attributes>|<columns.goals>|<columns.deliverables>"
    r"|<columns.risks>|<columns.phases>)\b"
)
_NON_ITEM_TERMS = Terms(
    rf"{DATE_EXPRESSION}|\b(?:<numbered.periods>|<numbered.phases>)(?= ?#?\d)"
    r"|\b[a-z]{1,4}[-_]?\d+|\d ?<numbered.periods>\b"
    r"|\b<dates.months>\b|^total\b.*|^<columns.levels>$"
)
_WORD_PATTERN = re.compile(r"[^\W\d_]{3}")
_MAX_HEADER_WORD_COUNT = 6
_MIN_ITEM_ROW_RATIO = 0.5


@dataclass(frozen=True, slots=True)
class TableRow:
    """item_blocks holds the item column's text: one block, or one for each bullet in the cell."""

    item_blocks: list[Block]
    cells: Row
    headers: list[str]


def get_headers(node: Node) -> list[str]:
    """Return the column names of a table node, or an empty list if it has no header row."""
    if not node.table:
        return []
    if node.table.headers is None:
        node.table.headers = _find_headers(*node.table.rows)
    return node.table.headers


def _find_headers(first_row: Row, *rows: Row) -> list[str]:
    cells = [cell for cell in first_row if cell.blocks]
    if not rows or any(count_words(cell.text) > 2 * _MAX_HEADER_WORD_COUNT for cell in cells):
        return []
    known_count = sum(
        count_words(cell.text) <= _MAX_HEADER_WORD_COUNT
        and not any(map(str.isdigit, cell.text))
        and bool(_HEADER_TERMS.search(cell.text))
        for cell in cells
    )
    is_styled = _is_bold(first_row) and not all(map(_is_bold, rows))
    return [cell.text for cell in first_row] if is_styled or known_count > len(cells) / 2 else []


def find_column(headers: list[str], column_terms: Terms) -> list[int]:
    """Return the indexes of the headers that name the items and not one of their attributes."""
    return [
        index
        for index, header in enumerate(headers)
        if column_terms.search(header) and not _ATTRIBUTE_TERMS.search(header)
    ]


def read_rows(node: Node, column_terms: Terms) -> list[TableRow]:
    """Return the rows of a table node that have text in the column that column_terms names."""
    headers = get_headers(node)
    rows = node.table.rows[bool(headers) :] if node.table else []
    if not rows:
        return []
    named = find_column(headers, column_terms)
    unnamed = [
        index
        for index in range(len(rows[0]))
        if not headers or not _ATTRIBUTE_TERMS.search(headers[index])
    ]
    for index in (*named, *find_column(headers, NAME_COLUMN_TERMS), *unnamed):
        item_rows = [row for row in rows if is_item(row[index])]
        filled_count = sum(bool(row[index].blocks) for row in rows) if index in named else len(rows)
        if len(item_rows) > _MIN_ITEM_ROW_RATIO * filled_count:
            return [TableRow(split_cell(row[index]), row, headers) for row in item_rows]
    return []


def _is_bold(row: Row) -> bool:
    return all(block.is_bold for cell in row for block in cell.blocks)


def is_item(cell: Cell) -> bool:
    """Return whether cell has words besides identifiers, dates and periods."""
    text = cell.text
    for match in reversed(list(_NON_ITEM_TERMS.finditer(text[:80]))):
        text = text[: match.start()] + text[match.end() :]
    return bool(_WORD_PATTERN.search(text))


def split_cell(cell: Cell) -> list[Block]:
    """Return each bullet of a cell that is a list, or else the cell's text before any bullet."""
    first, *others = cell.blocks
    if first.marker and others and all(block.marker for block in others):
        # The items of a nested list have another kind of marker.
        numeral = parse_number(first.marker)[0]
        return [
            block
            for block in cell.blocks
            if block.text and parse_number(block.marker)[0] == numeral
        ]
    blocks = [first, *takewhile(lambda block: not block.marker, others)]
    lines = [line for block in blocks for line in block.lines]
    return [Block(Cell(blocks).text, first.marker, lines, cell.left, cell.right)]
