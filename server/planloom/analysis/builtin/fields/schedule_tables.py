"""Reads the phases of a table: the column that names them, and the rows of the top level."""

import re
from collections.abc import Callable
from dataclasses import replace
from itertools import pairwise

from planloom.analysis.builtin.entries import Entry
from planloom.analysis.builtin.fields.phase_names import PHASE_LABEL_EXPRESSION
from planloom.analysis.builtin.fields.schedule_scores import Schedule, is_work
from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.layout.headings import split_label
from planloom.analysis.builtin.layout.nodes import Node
from planloom.analysis.builtin.layout.tables import Cell, Row
from planloom.analysis.builtin.table_rows import (
    NAME_COLUMN_TERMS,
    PHASE_COLUMN_TERMS,
    WORK_COLUMN_TERMS,
    TableRow,
    find_column,
    get_headers,
    is_item,
    split_cell,
)
from planloom.analysis.builtin.times import TIME_ONLY_TERMS
from planloom.analysis.builtin.vocabulary import Terms

_HEADER_SCORES = (
    (PHASE_COLUMN_TERMS, 3.0),
    (WORK_COLUMN_TERMS, 2.0),
    (NAME_COLUMN_TERMS, 1.5),
)
_ATTRIBUTE_TERMS = Terms(r"\b(?:<columns.attributes>|<columns.remarks>)\b")
_ATTRIBUTE_SCORE = -2.0
_PHASE_NUMBER_TERMS = Terms(PHASE_LABEL_EXPRESSION)
_OUTLINE_NUMBER_PATTERN = re.compile(r"[A-Za-z]{0,2} ?\d{1,2}((?:\.[1-9]\d?)*)(?:\.0)?\.?(?: |$)")
_TRAILING_NUMBER_PATTERN = re.compile(r" \d+$")
_WORD_ENDING_TERMS = Terms(r"<words.endings>")
_MAX_NAME_LENGTH = 60
_MAX_ROW_COUNT = 400
_MAX_PART_DISTANCE = 3
_MIN_GROUP_COUNT = 3
_MIN_INDENT = 4.0
_CHARACTER_WIDTH_EM = 0.7
_SAMPLE_ROW_COUNT = 40


def read_table_schedule(tables: list[Node]) -> Schedule:
    """tables are the parts of one table that page breaks or rows of a single cell divide."""
    headers = get_headers(tables[0])
    parts = [node.table.rows[bool(get_headers(node)) :] for node in tables if node.table]
    rows = [row for part in parts for row in _align_rows(part, parts[0][0])][:_MAX_ROW_COUNT]
    if tables[0].table and _is_horizontal(tables[0].table.rows):
        headers, rows = [], [list(cells) for cells in zip(*tables[0].table.rows, strict=True)]
    index = _find_name_column(rows[:_SAMPLE_ROW_COUNT], headers)
    if index is None:
        return Schedule([])
    entries = [
        _create_entry(
            block, TableRow([block], [cell for row in group for cell in row], headers), tables[0]
        )
        for group in _group_rows(rows, index)
        for block in _get_name_blocks(group[0], index, rows)
    ]
    return Schedule(entries, header=headers[index] if headers else "")


def continues_table(previous: Node, node: Node) -> bool:
    if not (previous.table and node.table) or previous.parent is not node.parent:
        return False
    if headers := get_headers(node):
        # Each part can have its own title in place of the first header.
        return headers[-2:] == get_headers(previous)[-2:]
    return node.index - previous.index <= _MAX_PART_DISTANCE


def _is_horizontal(rows: list[Row]) -> bool:
    """Return whether each column is a phase, as in a roadmap that reads from left to right."""
    is_wide = 1 < len(rows) <= len(rows[0]) + 1 and len(rows[0]) >= _MIN_GROUP_COUNT
    return is_wide and any(all(map(_is_time_or_number, row)) for row in rows)


def _is_time_or_number(cell: Cell) -> bool:
    return bool(TIME_ONLY_TERMS.fullmatch(cell.text) or _PHASE_NUMBER_TERMS.fullmatch(cell.text))


def _align_rows(rows: list[Row], model: Row) -> list[Row]:
    """Give rows as many cells as model has."""
    return [[*row, *(Cell() for _ in model[len(row) :])][: len(model)] for row in rows]


def _find_name_column(rows: list[Row], headers: list[str]) -> int | None:
    """Return the best column. One headed like an attribute is read only if no other has names."""
    header_scores = list(map(_score_header, headers)) or [0] * len(rows[0])
    for is_attribute in (False, True):
        scores = {
            index: _score_column(rows, index, header_score)
            for index, header_score in enumerate(header_scores)
            if (header_score < 0) == is_attribute
        }
        if max(scores.values(), default=0) > 0:
            return max(scores, key=scores.__getitem__)
    return None


def _score_column(rows: list[Row], index: int, header_score: float) -> float:
    """Return how well a column names the rows. The score is 0 for a column of dates or numbers."""
    filled = [row[index] for row in rows if row[index].blocks]
    names = list({cell.text for cell in filled if _is_name(cell)})
    # A column that starts at the top can have merged or repeated cells, which group the rows.
    is_grouping = len(names) >= _MIN_GROUP_COUNT and any(row[index].blocks for row in rows[:1])
    is_named = header_score == _HEADER_SCORES[0][1] and is_grouping
    coverage = len(names) / (len({cell.text for cell in filled}) if is_named else len(rows))
    # Numbers such as "Phase 1" name only groups of rows. Single rows have a better name.
    has_names = any(map(is_item, filled)) or (is_named and len(names) <= len(rows) / 2)
    if coverage <= 0.5 or not has_names:
        return 0
    work_ratio = sum(map(is_work, names)) / len(names)
    short_ratio = sum(len(name) <= _MAX_NAME_LENGTH for name in names) / len(names)
    return header_score + 2 * coverage + work_ratio + short_ratio - index / 3


def _is_name(cell: Cell) -> bool:
    return is_item(cell) or bool(_PHASE_NUMBER_TERMS.match(cell.text))


def _score_header(header: str) -> float:
    for terms, score in _HEADER_SCORES:
        if find_column([header], terms):
            return score
    return _ATTRIBUTE_SCORE if _ATTRIBUTE_TERMS.search(header) else 0


def _group_rows(rows: list[Row], index: int) -> list[list[Row]]:
    """Return each row of the top level together with the rows that belong to it."""
    named = [row for row in rows if _is_name(row[index])]
    top_ids = {id(row) for row in _select_top_level(named, index)}
    groups: list[list[Row]] = []
    for row in rows:
        is_repeated = bool(groups) and row[index].text == groups[-1][0][index].text
        if id(row) in top_ids and not is_repeated:
            groups.append([row])
        elif groups and (is_repeated or not row[index].blocks or _is_name(row[index])):
            groups[-1].append(row)
    return groups


def _select_top_level(rows: list[Row], index: int) -> list[Row]:
    """Return the summary rows of a nested table, or all rows of a flat one."""
    depth_getters: tuple[Callable[[Row], float], ...] = (
        lambda row: _get_number_depth(row[0]),
        lambda row: not _PHASE_NUMBER_TERMS.match(row[index].text),
        lambda row: not row[index].blocks[0].is_bold,
        lambda row: not row[index].text.isupper(),
        lambda row: _get_indent_depth(row[index], rows[0][index]),
    )
    for get_depth in depth_getters:
        depths = list(map(get_depth, rows))
        # A first row that is above all others is the project itself.
        start = len(rows) > 1 and depths[0] < min(depths[1:])
        top_depth = min(depths[start:], default=0)
        top = [row for row, depth in zip(rows, depths, strict=True) if depth == top_depth]
        if _MIN_GROUP_COUNT <= len(top) <= len(rows) / 2 and depths[start] == top_depth:
            return top
    return rows


def _get_number_depth(cell: Cell) -> int:
    """Return 0 for a cell that starts with "2" or "2.0", and 1 for "2.1" or no number."""
    marker = cell.blocks[0].marker if cell.blocks else ""
    match = _OUTLINE_NUMBER_PATTERN.match(marker or cell.text)
    return match[1].count(".") if match else 1


def _get_indent_depth(cell: Cell, first: Cell) -> int:
    is_centered = abs(cell.left + cell.right - first.left - first.right) < _MIN_INDENT
    return 0 if is_centered else round((cell.left - first.left) / (2 * _MIN_INDENT))


def _get_name_blocks(row: Row, index: int, rows: list[Row]) -> list[Block]:
    cell = row[index]
    # A row is one phase, unless the table only holds lists of them.
    if len(rows) < _MIN_GROUP_COUNT and cell.blocks[0].marker:
        return split_cell(cell)
    column_right = max(other[index].right for other in rows)
    block = split_cell(Cell(_select_first_paragraph(cell.blocks, column_right)))[0]
    text = _join_split_words(block)
    # A narrow gap joins a name with the number in the next column.
    if index + 1 < len(row) and not row[index + 1].text.isdecimal():
        number_count = sum(other[index + 1].text.isdecimal() for other in rows)
        if number_count > len(rows) / 2:
            text = _TRAILING_NUMBER_PATTERN.sub("", text)
    return [replace(block, text=text)]


def _select_first_paragraph(blocks: list[Block], column_right: float) -> list[Block]:
    """Return the blocks before the first line break that the column's width does not explain."""
    for count, (block, following) in enumerate(pairwise(blocks), 1):
        word_width = _CHARACTER_WIDTH_EM * block.last.size * (following.text + " ").index(" ")
        is_short = block.last.right + word_width < column_right
        if is_short and following.text[:1].isupper() and is_item(Cell(blocks[:count])):
            return blocks[:count]
    return blocks


def _join_split_words(block: Block) -> str:
    """Return the text of block without the line breaks that a narrow column forces inside words."""
    text = block.text
    for line, following in pairwise(block.lines):
        ending = following.text.partition(" ")[0]
        if line.text.isalpha() and _WORD_ENDING_TERMS.fullmatch(ending) and ending.islower():
            text = text.replace(f"{line.text} {ending}", line.text + ending)
    return text


def _create_entry(block: Block, row: TableRow, table: Node) -> Entry:
    label, body = split_label(block.text, block.bold_prefix)
    return Entry(label or body, body if label else "", block.first.page, table, row)
