"""Arranges blocks and tables as a tree of sections, paragraphs and nested lists."""

from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from enum import Enum, auto

from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.layout.forms import unfold_form
from planloom.analysis.builtin.layout.headings import (
    HeadingStyle,
    detect_heading,
    parse_number,
    split_label,
)
from planloom.analysis.builtin.layout.tables import Table
from planloom.analysis.builtin.phrases import count_words, split_sentences
from planloom.analysis.builtin.topics import (
    NO_SUBJECT,
    Subject,
    Topic,
    classify_heading,
    classify_lead_in,
)
from planloom.analysis.builtin.vocabulary import Terms

_INDENT_TOLERANCE = 4.0
_MAX_DEPTH = 12
_MAX_LEAD_IN_WORD_COUNT = 30
_MAX_TITLE_INDEX = 6
_MIN_CONTAINED_TOPIC_COUNT = 4
_MAIN_TOPICS = frozenset(
    [
        Topic.GOALS,
        Topic.DELIVERABLES,
        Topic.RISKS,
        Topic.SCOPE,
        Topic.OVERVIEW,
        Topic.BACKGROUND,
        Topic.SCHEDULE,
    ]
)
_DOCUMENT_KIND_TERMS = Terms(r"\b<titles.document_kinds>\b")
_MAX_NAME_WORD_COUNT = 4


class NodeKind(Enum):
    HEADING = auto()
    PARAGRAPH = auto()
    LIST_ITEM = auto()
    TABLE = auto()


@dataclass(eq=False, slots=True)
class Node:
    """label is the name that a text starts with, in bold or before a colon; body is the rest.

    index is the node's position in document order.
    """

    kind: NodeKind
    text: str
    page: int
    label: str = ""
    body: str = ""
    subject: Subject = NO_SUBJECT
    block: Block | None = None
    table: Table | None = None
    index: int = 0
    parent: "Node | None" = None
    children: list["Node"] = field(default_factory=list)

    def walk_descendants(self) -> Iterator["Node"]:
        for child in self.children:
            yield child
            yield from child.walk_descendants()

    def walk_ancestors(self) -> Iterator["Node"]:
        node = self.parent
        while node:
            yield node
            node = node.parent


def build_outline(elements: list[Block | Table], body: BodyStyle) -> Node:
    builder = _OutlineBuilder(body)
    for element in elements:
        if isinstance(element, Table):
            builder.add_table(element)
        else:
            builder.add_block(element)
    for index, node in enumerate(builder.root.walk_descendants()):
        node.index = index
        node.subject = _classify_node(node)
    _unclassify_containers(builder.root)
    return builder.root


def _unclassify_containers(node: Node) -> set[Topic]:
    """Clear the subject of a title such as "Project Plan", which contains every kind of section.

    Return the topics of the headings below node.
    """
    topics: set[Topic] = set()
    for child in node.children:
        if child.kind == NodeKind.HEADING:
            topics |= _unclassify_containers(child) | child.subject.exact_topics
    is_title = node.index < _MAX_TITLE_INDEX and _DOCUMENT_KIND_TERMS.search(node.text)
    other_topics = (topics & _MAIN_TOPICS) - node.subject.topics
    if len(other_topics) >= (1 if is_title else _MIN_CONTAINED_TOPIC_COUNT):
        node.subject = NO_SUBJECT
    return topics


class _OutlineBuilder:
    def __init__(self, body: BodyStyle) -> None:
        self.root = Node(NodeKind.HEADING, "", page=1)
        self._body = body
        self._headings: list[tuple[HeadingStyle, Node]] = []
        self._open_items: list[tuple[Block, Node]] = []

    def add_block(self, block: Block) -> None:
        if not block.text:
            return
        style = detect_heading(block, self._body) or self._find_sibling_style(block)
        if style and not self._is_inside_list(block, style):
            self._add_heading(block, style)
        else:
            self._add_text(block)

    def add_table(self, table: Table) -> None:
        for part in unfold_form(table):
            self._open_items = []
            if isinstance(part, Table):
                page = next(block.first.page for cell in part.rows[0] for block in cell.blocks)
                _attach_node(Node(NodeKind.TABLE, "", page, table=part), self._get_section())
                continue
            if part.label:
                self._add_heading(part.label, HeadingStyle.for_form_label(self._body))
            for block in part.blocks:
                self.add_block(block)

    def _get_section(self) -> Node:
        return self._headings[-1][1] if self._headings else self.root

    def _is_inside_list(self, block: Block, style: HeadingStyle) -> bool:
        """Return whether a block that looks like a heading is the next item of an open list."""
        is_plain = not style.is_bold and not style.is_uppercase and style.size <= self._body.size
        if is_plain and "." not in block.marker[:-1] and self._is_after_lead_in():
            return True
        return any(
            node.kind == NodeKind.LIST_ITEM
            and _is_next_item(block, other)
            and not any(style.follows(heading) for heading, _ in self._headings)
            for other, node in self._open_items
        )

    def _is_after_lead_in(self) -> bool:
        return bool(self._open_items) and self._open_items[-1][1].text.endswith(":")

    def _find_sibling_style(self, block: Block) -> HeadingStyle | None:
        """Return a style for a block that is a heading only by resembling the last heading."""
        if not self._headings or not (heading := self._headings[-1][1].block):
            return None
        style = self._headings[-1][0]
        if block.bold_prefix and _is_next_item(block, heading):
            return replace(style, number=parse_number(block.marker)[1])
        is_plain = not style.is_bold and style.size == block.first.size <= self._body.size
        is_name = count_words(block.text) <= _MAX_NAME_WORD_COUNT and not block.marker
        has_content = bool(self._headings[-1][1].children)
        if is_plain and is_name and has_content and style.has_colon and block.text.endswith(":"):
            return style
        return None

    def _add_heading(self, block: Block, style: HeadingStyle) -> None:
        del self._headings[style.find_depth([other for other, _ in self._headings]) :]
        del self._headings[_MAX_DEPTH:]
        node = _create_node(NodeKind.HEADING, block)
        if self._headings and _is_peer_section(node, style, *self._headings[-1]):
            self._headings.pop()
        _attach_node(node, self._get_section())
        self._headings.append((style, node))
        self._open_items = []

    def _add_text(self, block: Block) -> None:
        while self._open_items and not _is_child(block, *self._open_items[-1]):
            self._open_items.pop()
        del self._open_items[_MAX_DEPTH:]
        parent = self._open_items[-1][1] if self._open_items else self._get_section()
        is_item = block.marker or parent.kind == NodeKind.PARAGRAPH
        node = _create_node(NodeKind.LIST_ITEM if is_item else NodeKind.PARAGRAPH, block)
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
        # Browsers draw bullets as graphics, which leaves only the indent.
        return indent > 2 * _INDENT_TOLERANCE and (
            parent.text.endswith(":") or len(block.lines) > 1 or indent < 45
        )
    if abs(indent) <= _INDENT_TOLERANCE:
        return parent_block.is_numbered and block.marker == "•"
    return indent > 0


def _create_node(kind: NodeKind, block: Block) -> Node:
    label, body = split_label(block.text, block.bold_prefix)
    return Node(kind, block.text, block.first.page, label, body, block=block)


def _classify_node(node: Node) -> Subject:
    if node.label:
        subject = classify_heading(node.label)
        if subject.is_exact or node.kind == NodeKind.HEADING:
            return subject
    elif node.kind == NodeKind.HEADING or (
        node.children and count_words(node.text) <= _MAX_NAME_WORD_COUNT
    ):
        subject = classify_heading(node.text.rstrip(":"))
        if subject.topics or not node.text.endswith(":"):
            return subject
    if node.children and (node.kind == NodeKind.PARAGRAPH or node.text.endswith(":")):
        sentence = split_sentences(node.text)[-1]
        if count_words(sentence) <= _MAX_LEAD_IN_WORD_COUNT:
            return classify_lead_in(sentence)
    return NO_SUBJECT


def _attach_node(node: Node, parent: Node) -> None:
    node.parent = parent
    parent.children.append(node)
