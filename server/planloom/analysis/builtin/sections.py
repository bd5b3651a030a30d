"""Finds the sections, paragraphs and sentences that each field is read from."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import islice
from typing import TypeVar

from planloom.analysis.builtin.entries import NUMBER_EXPRESSION, REFERENCE_TERMS
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import count_words, split_sentences
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms

_PART_TERMS = Terms(
    rf"(?:<numbered.phases>|<numbered.periods>|<numbered.other>){NUMBER_EXPRESSION}"
)
_SECTION_TERMS = Terms(r"<numbered.sections> ")
_MIN_SENTENCE_WORD_COUNT = 5
_MIN_LIST_LENGTH = 3
_MAX_SECTION_COUNT = 50
_MAX_SECTION_DISTANCE = 3
_MAX_SENTENCE_COUNT = 70
_MAX_DOCUMENT_SENTENCE_COUNT = 400
INTRODUCTORY_TOPICS = frozenset([Topic.OVERVIEW, Topic.BACKGROUND, Topic.PURPOSE])
_ITEM_TOPICS = frozenset([Topic.GOALS, Topic.DELIVERABLES])
_EXCLUDED_TOPICS = frozenset([Topic.EXCLUDED])
_UNRELATED_TOPICS = frozenset([Topic.EXCLUDED, Topic.OTHER])


T = TypeVar("T")


@dataclass(frozen=True, slots=True)
class Sentence:
    text: str
    node: Node


class Sections:
    def __init__(self, root: Node) -> None:
        self.root = root
        self.nodes = _collect_included(root, is_excluded=False)
        self._classified_nodes = [node for node in self.nodes if node.subject.topics]

    def find_sections(self, *topics: Topic, is_exact: bool = True) -> list[Node]:
        """Return the outermost headings, labels and lead-ins that name one of topics."""
        sections: list[Node] = []
        for node in self._classified_nodes:
            if (
                node.subject.is_exact == is_exact
                and not node.subject.topics.isdisjoint(topics)
                and (node.children or node.label)
                and not (
                    node.parent
                    and node.parent.subject.topics == {Topic.OTHER}
                    and Topic.PURPOSE in node.subject.topics
                )
                and not _is_divided(node, topics)
                and not (sections and sections[-1] in node.walk_ancestors())
            ):
                sections.append(node)
                if len(sections) == _MAX_SECTION_COUNT:
                    break
        return sections

    def find_numbered(self, terms: Terms) -> list[Node]:
        """Return the nodes that start like "Phase 2". terms is from compile_numbered_terms."""
        return [node for node in self.nodes if terms.match(node.text[:40])]

    @cached_property
    def tables(self) -> list[Node]:
        return [node for node in self.nodes if node.table]

    def find_lists(self, *topics: Topic | None) -> list[Node]:
        """Return the nodes with a list below them, in sections on topics. None is no topic."""
        lists = (
            node
            for node in self.nodes
            if sum(child.kind == NodeKind.LIST_ITEM for child in node.children) >= _MIN_LIST_LENGTH
            and node.kind != NodeKind.LIST_ITEM
            and set(_get_nearest_topics(node) or [None]).issubset(topics)
        )
        return list(islice(lists, _MAX_SECTION_COUNT))

    @cached_property
    def opening_sentences(self) -> list[Sentence]:
        """The first sentences of prose, where a document says what it is about."""
        return self._collect_sentences(_split_prose, _MAX_SENTENCE_COUNT)

    @cached_property
    def all_sentences(self) -> list[Sentence]:
        """The sentences of prose and of list items."""
        return self._collect_sentences(_split_node, _MAX_DOCUMENT_SENTENCE_COUNT)

    def _collect_sentences(
        self, split_node: Callable[[Node], list[Sentence]], max_count: int
    ) -> list[Sentence]:
        sentences: list[Sentence] = []
        for node in self.nodes:
            topics = get_topics(node)
            if not topics or not topics <= _UNRELATED_TOPICS:
                sentences += split_node(node)
            if len(sentences) >= max_count:
                break
        return sentences


def _is_divided(node: Node, topics: tuple[Topic, ...]) -> bool:
    """Return whether a section such as "Purpose and audience" has a subsection on one of topics."""
    return Topic.OTHER in node.subject.topics and any(
        child.subject.is_exact
        and child.subject.topics.issubset(topics)
        and (child.children or child.label)
        for child in node.children
    )


def _get_nearest_topics(node: Node) -> frozenset[Topic]:
    subjects = (other.subject for other in (node, *node.walk_ancestors()))
    return next((subject.topics for subject in subjects if subject.topics), frozenset())


def compile_numbered_terms(key: str) -> Terms:
    return Terms(rf"(?P<word><numbered.{key}>)(?P<number>{NUMBER_EXPRESSION})(?: ?[:.,(–—-]| |$)")


def get_topics(node: Node) -> frozenset[Topic]:
    """Return the topics of node's own label, or else those of the heading above it."""
    if node.subject.is_exact or not node.parent:
        return node.subject.topics
    if node.parent.kind == NodeKind.HEADING:
        return node.parent.subject.topics
    return get_topics(node.parent)


def get_sentences(section: Node) -> list[Sentence]:
    """Return the prose of section, without that of subsections on other subjects."""
    return list(islice(_walk_sentences(section, section.subject.topics), _MAX_SENTENCE_COUNT))


def _walk_sentences(node: Node, topics: frozenset[Topic]) -> Iterator[Sentence]:
    yield from _split_prose(node, is_section=bool(node.subject.topics & topics))
    for child in node.children:
        if not child.subject.is_exact or child.subject.topics & topics:
            yield from _walk_sentences(child, topics)


def _split_prose(node: Node, is_section: bool = False) -> list[Sentence]:
    if node.kind != NodeKind.PARAGRAPH and not (is_section and node.label):
        if count_words(node.text) < 3 * _MIN_SENTENCE_WORD_COUNT or node.block is None:
            return []
        if node.block.marker == "•" and get_topics(node).isdisjoint(INTRODUCTORY_TOPICS):
            return []
    has_item_topic = node.parent and node.parent.subject.exact_topics & _ITEM_TOPICS
    min_word_count = 2 if is_section or has_item_topic else _MIN_SENTENCE_WORD_COUNT
    return _split_node(node, min_word_count)


def _split_node(node: Node, min_word_count: int = _MIN_SENTENCE_WORD_COUNT) -> list[Sentence]:
    if node.sentences is None:
        texts = split_sentences(node.body if node.subject.is_exact else node.text)
        node.sentences = [text for text in texts if not REFERENCE_TERMS.search(text)]
    return [Sentence(text, node) for text in node.sentences if count_words(text) >= min_word_count]


def _collect_included(parent: Node, is_excluded: bool) -> list[Node]:
    """Return the descendants of parent, without sections such as "Out of scope" and their text."""
    nodes = []
    for node in parent.children:
        is_node_excluded = node.subject.topics == _EXCLUDED_TOPICS or (
            is_excluded and node.kind != NodeKind.HEADING
        )
        if not is_node_excluded:
            nodes.append(node)
        if node.children:
            nodes += _collect_included(node, is_node_excluded)
    return nodes


def select_project_level(sections: list[Node]) -> list[Node]:
    """Drop the sections that belong to one phase or one list item, unless there are no others."""
    headings = [
        node
        for node in sections
        if node.kind != NodeKind.LIST_ITEM
        and not any(map(_is_part, node.walk_ancestors()))
        and sum(_get_name(other) == _get_name(node) for other in sections) <= 2
    ]
    return headings or sections


def _is_part(node: Node) -> bool:
    return bool(_PART_TERMS.match(node.text)) and not _SECTION_TERMS.match(node.text)


def _get_name(node: Node) -> str:
    return node.label or node.text


def read_groups(sections: list[Node], read_section: Callable[[Node], list[T]]) -> Iterator[list[T]]:
    """Yield the items of each run of sections that directly follow one another.

    A document that returns to a topic later restates its items in other words.
    """
    items: list[T] = []
    previous = None
    for section in sections:
        if len(items) > 1 and previous and not _is_next_section(section, previous):
            yield items
            items = []
        if section_items := read_section(section):
            items += section_items
            previous = section
    yield items


def read_first_group(sections: list[Node], read_section: Callable[[Node], list[T]]) -> list[T]:
    return next(read_groups(sections, read_section))


def _is_next_section(section: Node, previous: Node) -> bool:
    if section.parent is None or section.parent is not previous.parent:
        return _get_name(section) == _get_name(previous)
    siblings = section.parent.children
    return siblings.index(section) - siblings.index(previous) <= _MAX_SECTION_DISTANCE
