"""Corrects an outline where the fonts alone do not show how its sections nest."""

from functools import partial
from itertools import takewhile

from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.layout.tables import Table
from planloom.analysis.builtin.phrases import count_words
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms

_CONTENTS_TERMS = Terms(r"(?:<titles.contents>|<headings.agenda>):?")
_MAX_CONTENTS_INDEX = 40
_MAX_CONTENTS_GAP = 3
_MAX_NAME_WORD_COUNT = 12
_LIST_TOPICS = frozenset(
    [Topic.GOALS, Topic.DELIVERABLES, Topic.FEATURES, Topic.SCOPE, Topic.RISKS]
)


def remove_contents(elements: list[Block | Table]) -> list[Block | Table]:
    """Remove a table of contents without page numbers, which margins.py does not recognize."""
    for start, element in enumerate(elements[:_MAX_CONTENTS_INDEX]):
        if isinstance(element, Block) and _CONTENTS_TERMS.fullmatch(element.text):
            names = [_get_name(other) for other in elements[start + 1 :]]
            end = 0
            for index, name in enumerate(names):
                if not name or name in names[:end] or index - end > _MAX_CONTENTS_GAP:
                    break
                if name in names[index + 1 :]:
                    end = index + 1
            return elements[: start + 1] + elements[start + 1 + end :]
    return elements


def _get_name(element: Block | Table) -> str:
    if isinstance(element, Table) or count_words(element.text) > _MAX_NAME_WORD_COUNT:
        return ""
    return element.text.lower().rstrip(":")


def fill_empty_sections(parent: Node) -> None:
    """Move the headings that follow an empty section such as "Deliverables" into it.

    Its items are then set like the heading itself, or more prominently.
    """
    for node in list(parent.children):
        if node.kind != NodeKind.HEADING or node.parent is not parent:
            continue
        if node.children:
            fill_empty_sections(node)
        elif node.subject.exact_topics & _LIST_TOPICS and not node.label:
            start = parent.children.index(node) + 1
            items = list(takewhile(partial(_is_item, node), parent.children[start:]))
            if len(items) > 1:
                del parent.children[start : start + len(items)]
                node.children = items
                for item in items:
                    item.parent = node


def _is_item(section: Node, node: Node) -> bool:
    is_numbered = all(other.block and other.block.is_numbered for other in (node, section))
    return node.kind == NodeKind.HEADING and not (node.subject.is_exact or is_numbered)
