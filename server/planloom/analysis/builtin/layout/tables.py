"""Finds tables among blocks.

PDF producers write a table one cell after another, so a row is a sequence of blocks that moves
right without moving down.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise
from math import inf

from planloom.analysis.builtin.layout.blocks import Block, join_text, split_marker
from planloom.analysis.builtin.times import TIME_HEADER_TERMS
from planloom.analysis.builtin.topics import classify_heading
from planloom.analysis.builtin.vocabulary import Terms

_MAX_COLUMN_LINE_COUNT = 18
_MAX_ROW_GAP_EM = 7
_TOLERANCE = 2.0
_MAX_LINE_SPACING_EM = 1.35
_MAX_LABEL_GAP_EM = 4
_MAX_INDENT = 60
# The header of a Gantt chart: four or more months, weeks, quarters or their initials.
_TIME_SCALE_TERMS = Terms(
    r"(?: (?:(?:<numbered.periods> ?|[qwms])?\d\d?|[jfmasond]|<dates.months>(?:[ '-]+\d+)?)){4}"
)


class Cell:
    """text, left and right follow blocks, which is changed only through add_blocks."""

    __slots__ = ("blocks", "left", "right", "text")

    def __init__(self, blocks: Iterable[Block] = ()) -> None:
        self.blocks: list[Block] = []
        self.text = ""
        self.left, self.right = inf, -inf
        self.add_blocks(blocks)

    def add_blocks(self, blocks: Iterable[Block]) -> None:
        for block in blocks:
            text = block.text or block.marker
            self.text = join_text(self.text, text) if self.text else text
            self.blocks.append(block)
            if block.left < self.left:
                self.left = block.left
            if block.right > self.right:
                self.right = block.right


Row = list[Cell]


@dataclass(slots=True)
class Table:
    """Every row has one cell for each column. A cell with no text has no blocks.

    headers caches the result of table_rows.get_headers.
    """

    rows: list[Row]
    headers: list[str] | None = None


def find_tables(blocks: list[Block]) -> list[Block | Table]:
    """Return blocks with the cells of each table replaced by a Table."""
    elements: list[Block | Table] = []
    rows: list[Row] = []
    for row, following in pairwise([*_group_rows(blocks), []]):
        if rows and len(row) == 1:
            if _starts_wrapped_cell(rows, row[0], following):
                following[0] = Cell([*row[0].blocks, *following[0].blocks])
                continue
            if _is_row_label(rows, row[0], following):
                rows += [[Cell([block])] for block in _split_rows(row[0].blocks[0], rows[-1])]
                continue
        if rows and not _continues_table(rows, row):
            elements += _build_table(rows)
            rows = []
        if rows or len(row) > 1:
            rows.append(row)
        else:
            elements += row[0].blocks
    return elements + _build_table(rows)


def _group_rows(blocks: list[Block]) -> list[Row]:
    rows: list[Row] = []
    for block in blocks:
        row = rows[-1] if rows else []
        if row and _starts_cell(row, block) and not _starts_page_column(rows, block):
            if len(row) == 1:
                _extend_first_cell(rows, block)
            row.append(Cell([block]))
        elif len(row) > 1 and _continues_cell(row, block):
            row[-1].add_blocks([block])
        else:
            rows.append([Cell([block])])
    return [part for row in rows for part in (_split_page_columns(row) if len(row) > 1 else [row])]


def _starts_cell(row: Row, block: Block) -> bool:
    previous = row[-1].blocks[-1].last
    if block.first.page != previous.page or block.left < row[-1].right - _TOLERANCE:
        return False
    top = block.first.y - 0.8 * previous.size
    return top <= previous.y or any(top <= cell.blocks[-1].last.y for cell in row)


def _starts_page_column(rows: list[Row], block: Block) -> bool:
    """Return whether block is above the table's previous row, which no cell of this row can be."""
    if len(rows) < 2 or len(rows[-2]) < 2:
        return False
    top = rows[-2][-1].blocks[0].first
    return top.page == block.first.page and block.first.y < top.y - top.size


def _extend_first_cell(rows: list[Row], neighbor: Block) -> None:
    """Move the earlier blocks that are level with neighbor into the last row's only cell."""
    while len(rows) > 1 and len(rows[-2]) == 1:
        block = rows[-2][0].blocks[0]
        is_level = (
            neighbor.first.y - 0.8 * block.last.size < block.last.y < rows[-1][0].blocks[0].first.y
        )
        if block.last.page != neighbor.first.page or not is_level or block.right > neighbor.left:
            return
        rows[-1][0] = Cell([block, *rows[-1][0].blocks])
        del rows[-2]


def _continues_cell(row: Row, block: Block) -> bool:
    previous = row[-1].blocks[-1].last
    return (
        block.first.page == previous.page
        and block.left > max(row[-2].right - _TOLERANCE, row[-1].left - 3 * previous.size)
        and block.left < row[-1].right
        and 0 < block.first.y - previous.y < 2.6 * previous.size
    )


def _split_page_columns(row: Row) -> list[Row]:
    """Return the blocks of a multi-column page as separate rows, and a table row unchanged."""
    long_count = 0
    for cell in row:
        long_count += sum([len(block.lines) for block in cell.blocks]) > _MAX_COLUMN_LINE_COUNT
    if long_count > 1 and len(row) <= 3:
        return [[Cell([block])] for cell in row for block in cell.blocks]
    return [row]


def _starts_wrapped_cell(rows: list[Row], cell: Cell, following: Row) -> bool:
    """Return whether cell is the first line of the first cell of the following row."""
    if len(following) < 2 or len(rows[-1]) < 2:
        return False
    last, first = cell.blocks[-1].last, following[0].blocks[0].first
    return (
        (last.page, last.size, last.is_bold) == (first.page, first.size, first.is_bold)
        and 0 < first.y - last.y < _MAX_LINE_SPACING_EM * last.size
        and abs(cell.left - rows[-1][0].left) < _TOLERANCE
        and abs(cell.left - following[0].left) < _TOLERANCE
        and cell.right < following[1].left
        and not last.text[0].islower()
        and _continues_table(rows, following)
    )


def _is_row_label(rows: list[Row], cell: Cell, following: Row) -> bool:
    """Return whether cell is a row of a schedule: a group's name, a task with no dates, or a task
    of a Gantt chart, whose bars are graphics."""
    header = max(reversed(rows[:2]), key=len)
    line, previous = cell.blocks[0].first, rows[-1][0].blocks[-1].last
    if not (
        cell.right < header[1].left + _TOLERANCE
        and line.page == previous.page
        and 0 < line.y - previous.y < _MAX_LABEL_GAP_EM * line.size
        and line.size < 1.1 * previous.size
        and not line.text[0].islower()
    ):
        return False
    if _TIME_SCALE_TERMS.search("".join(f" {other.text}" for row in rows[:2] for other in row)):
        return True
    is_between_rows = len(following) == len(header) and not all(
        other.blocks[0].is_bold for other in following
    )
    is_like_row = abs(cell.left - rows[-1][0].left) < 0.5 and line.is_bold == previous.is_bold
    return (
        cell.left > header[0].left - _MAX_INDENT
        and (is_between_rows or (is_like_row and len(rows) > 1))
        and any(TIME_HEADER_TERMS.search(other.text[:30]) for other in rows[0][1:])
    )


def _split_rows(block: Block, previous: Row) -> list[Block]:
    """Divide block at each line that is as far from the one above as a row is from the next."""
    row_gap = block.first.y - previous[0].blocks[-1].last.y
    blocks: list[Block] = []
    for line in block.lines:
        if blocks and (line.text[0].islower() or line.y - blocks[-1].last.y < 0.9 * row_gap):
            blocks[-1].add_line(line, is_hyphenated=False)
        else:
            marker, text = split_marker(line.text)
            blocks.append(Block(text, marker, [line], line.left, line.right))
    return blocks


def _continues_table(rows: list[Row], row: Row) -> bool:
    first = row[0].blocks[0].first
    previous = max(
        (cell.blocks[-1].last for cell in rows[-1]), key=lambda line: (line.page, line.y)
    )
    is_distant = first.page == previous.page and first.y - previous.y > _MAX_ROW_GAP_EM * first.size
    if is_distant and not _has_same_columns(row, rows[-1]):
        return False
    if first.size > 1.25 * previous.size:
        return False
    columns = max(rows[:6], key=len)
    if len(row) > 1:
        is_new_header = len(row) != len(columns) and all(cell.blocks[0].is_bold for cell in row)
        return not is_new_header
    is_inner_cell = row[0].left > columns[0].right and any(
        abs(cell.left - row[0].left) < _TOLERANCE for other in rows[-4:] for cell in other[1:]
    )
    is_wrapped_cell = first.text[0].islower() and row[0].right < columns[1].left
    return is_inner_cell or is_wrapped_cell


def _has_same_columns(row: Row, other: Row) -> bool:
    return len(row) == len(other) > 2 and all(
        abs(cell.left - above.left) < _TOLERANCE
        and cell.blocks[0].is_bold == above.blocks[0].is_bold
        for cell, above in zip(row, other, strict=True)
    )


def _build_table(rows: list[Row]) -> list[Block | Table]:
    if not rows:
        return []
    column_count = max(map(len, rows))
    full_rows = [row for row in rows if len(row) == column_count]
    columns = [
        (min(cell.left for cell in cells), max(cell.right for cell in cells))
        for cells in zip(*full_rows, strict=True)
    ]
    table = Table([])
    header_texts = [cell.text for cell in rows[0]]
    for row in rows:
        if table.rows and [cell.text for cell in row] == header_texts:
            continue
        aligned = row if len(row) == column_count else _align_row(row, columns)
        if table.rows and (_is_level(row, table.rows[-1], aligned) or _continues_row(row, aligned)):
            for cell, continuation in zip(table.rows[-1], aligned, strict=True):
                cell.add_blocks(continuation.blocks)
        else:
            table.rows.append(aligned)
    return [table]


def _align_row(row: Row, columns: list[tuple[float, float]]) -> Row:
    aligned = [Cell() for _ in columns]
    for cell in row:
        left = cell.blocks[0].first.text_left
        overlaps = [min(cell.right, left + 80, end) - max(left, start) for start, end in columns]
        aligned[overlaps.index(max(overlaps))].add_blocks(cell.blocks)
    return aligned


def _is_level(row: Row, previous: Row, aligned: Row) -> bool:
    """Return whether an incomplete row starts no lower than the previous row ends."""
    if len(row) == len(aligned):
        return False
    top = min((cell.blocks[0].first for cell in row), key=lambda line: line.y)
    lines = [cell.blocks[0].first for cell in previous if cell.blocks]
    return any(line.page == top.page and abs(line.y - top.y) < top.size / 2 for line in lines)


def _continues_row(row: Row, aligned: Row) -> bool:
    """Return whether row is the rest of a row that a page break or a line break divided."""
    lowercase_count = sum(cell.blocks[0].first.text[0].islower() for cell in row)
    if len(row) == len(aligned):
        return lowercase_count == len(row)
    if aligned[0].text[:1].isupper() and classify_heading(aligned[0].text).is_exact:
        return False
    return lowercase_count >= len(row) / 2 or (len(row) == 1 and not aligned[0].blocks)
