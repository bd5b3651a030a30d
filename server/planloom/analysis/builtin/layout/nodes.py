"""The nodes of a document's outline."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import Enum, auto

from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.layout.tables import Table
from planloom.analysis.builtin.topics import NO_SUBJECT, Subject


class NodeKind(Enum):
    HEADING = auto()
    PARAGRAPH = auto()
    LIST_ITEM = auto()
    TABLE = auto()


@dataclass(eq=False, slots=True)
class Node:
    """label is the name that a text starts with, in bold or before a colon; body is the rest.

    index is the node's position in document order. sentences is a cache for sections.py.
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
    sentences: list[str] | None = None
    parent: "Node | None" = None
    children: list["Node"] = field(default_factory=list)

    def walk_descendants(self) -> Iterator["Node"]:
        for child in self.children:
            yield child
            if child.children:
                yield from child.walk_descendants()

    def walk_ancestors(self) -> Iterator["Node"]:
        node = self.parent
        while node:
            yield node
            node = node.parent
