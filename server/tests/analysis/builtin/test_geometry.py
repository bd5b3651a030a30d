"""Table rows and running headers, from lines at exact positions."""

import pytest

from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.layout.margins import remove_margin_lines
from planloom.analysis.builtin.layout.tables import find_tables
from planloom.analysis.pdf import PdfDocument, PdfPage
from planloom.analysis.text.lines import Line


def create_line(text, left, y, page=1):
    return Line(text, page, left, left, left + 5 * len(text), y, 10, "Helvetica", False, False, "")


def read_table(*positioned_texts):
    lines = [create_line(*arguments) for arguments in positioned_texts]
    (table,) = find_tables([Block(line.text, "", [line], line.left, line.right) for line in lines])
    return [[cell.text for cell in row] for row in table.rows]


def test_first_line_of_a_bottom_aligned_cell_stays_in_its_row():
    rows = read_table(
        ("Survey", 50, 100),
        ("May", 250, 100),
        ("Paths and", 50, 120),
        ("Borders", 50, 132),
        ("June", 250, 132),
    )

    assert rows == [["Survey", "May"], ["Paths and Borders", "June"]]


def test_row_that_is_drawn_in_two_passes_is_one_row():
    rows = read_table(
        ("Survey", 50, 100),
        ("Ines", 150, 100),
        ("May", 250, 100),
        ("Path", 50, 130),
        ("Tom", 150, 130),
        ("Works", 50, 142),
        ("June", 250, 130),
    )

    assert rows == [["Survey", "Ines", "May"], ["Path Works", "Tom", "June"]]


@pytest.mark.parametrize("shift", [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5])
def test_running_header_is_removed_at_any_height(shift):
    pages = [
        PdfPage(
            number,
            [
                create_line("Riverside Park", 50, y + shift, number),
                create_line(text, 50, 200 + shift, number),
            ],
        )
        for number, y, text in [(1, 40, "Paths"), (2, 40.6, "Borders")]
    ]

    remaining = remove_margin_lines(PdfDocument(pages))

    assert [[line.text for line in lines] for lines in remaining] == [["Paths"], ["Borders"]]


def test_tall_row_stays_in_its_table():
    rows = [["Survey", "Ines", "May"], ["Paths", "Tom", "June"]]
    texts = [
        (text, 50 + 100 * column, 100 + 90 * index)
        for index, row in enumerate(rows)
        for column, text in enumerate(row)
    ]

    assert read_table(*texts) == rows
