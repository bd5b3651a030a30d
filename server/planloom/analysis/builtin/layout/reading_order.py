"""Moves an element that a page draws late, such as a slide's title, to where it is read."""

from itertools import groupby
from typing import NamedTuple

from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.layout.tables import Table

# A page with more elements than this is a chart or a map, which has no reading order.
_MAX_ELEMENT_COUNT = 120


class _Box(NamedTuple):
    element: Block | Table
    page: int
    left: float
    right: float
    top: float


def sort_elements(elements: list[Block | Table]) -> list[Block | Table]:
    """Keep the drawing order, except that no element follows one that is directly below it."""
    result: list[Block | Table] = []
    for _, page_boxes in groupby(map(_measure_element, elements), key=lambda box: box.page):
        boxes: list[_Box] = []
        bottom = float("-inf")
        for box in page_boxes:
            is_late = box.top < bottom and len(boxes) < _MAX_ELEMENT_COUNT
            boxes.insert(_find_index(box, boxes) if is_late else len(boxes), box)
            bottom = max(bottom, box.top)
        result += [box.element for box in boxes]
    return result


def _measure_element(element: Block | Table) -> _Box:
    if isinstance(element, Block):
        blocks = [element]
    else:
        blocks = [block for cell in element.rows[0] for block in cell.blocks]
    first = blocks[0].first
    return _Box(element, first.page, blocks[0].left, max(block.right for block in blocks), first.y)


def _find_index(box: _Box, boxes: list[_Box]) -> int:
    """Return the index of the first box below box that no box above it follows."""
    overlapping = [
        (index, other)
        for index, other in enumerate(boxes)
        if other.left < box.right and box.left < other.right
    ]
    last_above = max((index for index, other in overlapping if other.top <= box.top), default=-1)
    return next((index for index, _ in overlapping if index > last_above), len(boxes))
