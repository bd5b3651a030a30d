"""Arranges blocks and tables as a tree of sections, paragraphs and nested lists."""

from dataclasses import replace
from itertools import zip_longest

from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.layout.forms import unfold_form
from planloom.analysis.builtin.layout.headings import (
    HeadingStyle,
    detect_heading,
    parse_number,
    split_label,
)
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.layout.repairs import fill_empty_sections, remove_contents
from planloom.analysis.builtin.layout.subjects import assign_subjects
from planloom.analysis.builtin.layout.tables import Table
from planloom.analysis.builtin.phrases import count_words
from planloom.analysis.builtin.topics import (
    Topic,
    classify_heading,
)

_INDENT_TOLERANCE = 4.0
_MAX_DEPTH = 12
_MAX_NAME_WORD_COUNT = 4
_OPENING_TOPICS = frozenset([Topic.OVERVIEW, Topic.BACKGROUND, Topic.PURPOSE, Topic.GOALS])
_TABULAR_TOPICS = frozenset(
    [Topic.GOALS, Topic.DELIVERABLES, Topic.RISKS, Topic.MILESTONES, Topic.SCHEDULE]
)


def build_outline(elements: list[Block | Table], body: BodyStyle) -> Node:
    builder = _OutlineBuilder(body)
    elements = remove_contents(elements)
    for element, following in zip_longest(elements, elements[1:]):
        if isinstance(element, Table):
            builder.add_table(element)
        else:
            builder.add_block(element, following if isinstance(following, Block) else None)
    for index, node in enumerate(builder.root.walk_descendants()):
        node.index = index
    assign_subjects(builder.root)
    fill_empty_sections(builder.root)
    return builder.root


class _OutlineBuilder:
    def __init__(self, body: BodyStyle) -> None:
        self.root = Node(NodeKind.HEADING, "", page=1)
        self._body = body
        self._headings: list[tuple[HeadingStyle, Node]] = []
        self._open_items: list[tuple[Block, Node]] = []

    def add_block(self, block: Block, following: Block | None) -> None:
        if not block.text:
            return
        style = detect_heading(block, self._body) or self._find_sibling_style(block)
        if style and not self._is_inside_list(block, style, following):
            self._add_heading(block, style)
        else:
            self._add_text(block)

    def add_table(self, table: Table) -> None:
        for part in unfold_form(table):
            parent = self._find_table_parent()
            self._open_items = []
            if isinstance(part, Table):
                page = next(block.first.page for cell in part.rows[0] for block in cell.blocks)
                _attach_node(Node(NodeKind.TABLE, "", page, table=part), parent)
                continue
            if part.label:
                self._add_heading(part.label, HeadingStyle.for_form_label(self._body))
            for block, following in zip_longest(part.blocks, part.blocks[1:]):
                self.add_block(block, following)

    def _find_table_parent(self) -> Node:
        """Return the open section, or a paragraph that starts with a section's name."""
        for _, node in self._open_items[-1:]:
            topics = classify_heading(node.label).exact_topics
            if node.kind == NodeKind.PARAGRAPH and topics & _TABULAR_TOPICS:
                return node
        return self._get_section()

    def _get_section(self) -> Node:
        return self._headings[-1][1] if self._headings else self.root

    def _is_inside_list(self, block: Block, style: HeadingStyle, following: Block | None) -> bool:
        """Return whether a block that looks like a heading is an item of a list."""
        if any(style.follows(heading) for heading, _ in self._headings):
            return False
        if not style.is_bold and not style.is_uppercase and style.size <= self._body.size:
            is_after_lead_in = bool(self._open_items) and self._open_items[-1][1].text.endswith(":")
            if "." not in block.marker[:-1] and (
                is_after_lead_in or self._is_among_lines(block, following)
            ):
                return True
        return self._continues_list(block)

    def _is_among_lines(self, block: Block, following: Block | None) -> bool:
        """Return whether a plain block is followed by its like, and not by a section's content."""
        if following is None or block.text.endswith(":"):
            return False
        if block.marker:
            return _is_next_item(following, block)
        return (
            any(style.is_bold or style.size > self._body.size for style, _ in self._headings[1:])
            and not following.marker
            and abs(following.left - block.left) < _INDENT_TOLERANCE
            and count_words(following.text) <= 2 * _MAX_NAME_WORD_COUNT
        )

    def _find_sibling_style(self, block: Block) -> HeadingStyle | None:
        """Return a style for a block that is a heading only by resembling an open heading."""
        is_name = count_words(block.text) <= _MAX_NAME_WORD_COUNT and not block.text.endswith(".")
        if not (is_name or block.bold_prefix) or self._continues_list(block):
            return None
        for style, node in reversed(self._headings):
            if block.is_numbered and node.block and _is_next_item(block, node.block):
                return replace(style, number=parse_number(block.marker)[1])
        for style, node in self._headings[-1:]:
            is_plain = not style.is_bold and style.size == block.first.size <= self._body.size
            is_label = is_name and not block.marker and block.text.endswith(":")
            if is_plain and is_label and style.has_colon and node.children:
                return style
        return None

    def _continues_list(self, block: Block) -> bool:
        return block.is_numbered and any(
            node.kind == NodeKind.LIST_ITEM and _is_next_item(block, other)
            for other, node in self._open_items
        )

    def _add_heading(self, block: Block, style: HeadingStyle) -> None:
        del self._headings[style.find_depth([other for other, _ in self._headings]) :]
        del self._headings[_MAX_DEPTH:]
        node = _create_node(NodeKind.HEADING, block)
        if self._headings and _is_peer_section(node, style, *self._headings[-1]):
            self._headings.pop()
        _attach_node(node, self._get_section())
        self._headings.append((style, node))
        self._open_items = []

    def _close_excluded_section(self, node: Node) -> None:
        """End a section such as "Version history" at a paragraph labelled "Description:"."""
        if node.kind != NodeKind.PARAGRAPH or not (node.label and self._headings):
            return
        is_excluded = classify_heading(self._get_section().text).exact_topics == {Topic.EXCLUDED}
        if is_excluded and classify_heading(node.label).exact_topics & _OPENING_TOPICS:
            self._headings.pop()

    def _add_text(self, block: Block) -> None:
        while self._open_items and not _is_child(block, *self._open_items[-1]):
            self._open_items.pop()
        del self._open_items[_MAX_DEPTH:]
        parent = self._open_items[-1][1] if self._open_items else self._get_section()
        is_item = block.marker or parent.kind == NodeKind.PARAGRAPH
        node = _create_node(NodeKind.LIST_ITEM if is_item else NodeKind.PARAGRAPH, block)
        if not self._open_items:
            self._close_excluded_section(node)
            parent = self._get_section()
        _attach_node(node, parent)
        self._open_items.append((block, node))


def _is_peer_section(
    node: Node, style: HeadingStyle, other_style: HeadingStyle, other: Node
) -> bool:
    """Return whether node is the "1 Introduction" after an "Abstract" in the same font."""
    if not style.number or other_style.number:
        return False
    is_alike = (style.size, style.is_bold) == (other_style.size, other_style.is_bold)
    is_summary = Topic.OVERVIEW in classify_heading(other.text).topics
    return is_alike and is_summary and classify_heading(node.text).is_exact


def _is_next_item(block: Block, previous: Block) -> bool:
    number, previous_number = parse_number(block.marker)[1], parse_number(previous.marker)[1]
    return (
        len(number) == len(previous_number) == 1
        and number[0] == previous_number[0] + 1
        and abs(block.left - previous.left) <= 2 * _INDENT_TOLERANCE
        and abs(block.first.size - previous.first.size) < 0.5
    )


def _is_child(block: Block, parent_block: Block, parent: Node) -> bool:
    indent = block.left - parent_block.left
    if parent.kind == NodeKind.PARAGRAPH:
        if block.marker:
            return indent > -_INDENT_TOLERANCE or parent.text.endswith(":")
        is_first_line_indent = abs(block.first.left - parent_block.first.left) < _INDENT_TOLERANCE
        if is_first_line_indent and not parent.text.endswith(":"):
            return False
        # Browsers draw bullets as graphics, which leaves only the indent.
        return indent > 2 * _INDENT_TOLERANCE and (
            parent.text.endswith(":") or len(block.lines) > 1 or indent < 45
        )
    # The numbers of a list can be aligned to the right.
    text_indent = block.first.text_left - parent_block.first.text_left
    if block.is_numbered and parent_block.is_numbered and abs(text_indent) < 1:
        return False
    if abs(indent) <= _INDENT_TOLERANCE:
        return parent_block.is_numbered and block.marker == "•"
    return indent > 0


def _create_node(kind: NodeKind, block: Block) -> Node:
    label, body = split_label(block.text, block.bold_prefix)
    return Node(kind, block.text, block.first.page, label, body, block=block)


def _attach_node(node: Node, parent: Node) -> None:
    node.parent = parent
    parent.children.append(node)
