"""Assigns a subject to each heading, label and list introduction of an outline."""

from planloom.analysis.builtin.layout.headings import split_label
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import count_words, split_sentences
from planloom.analysis.builtin.topics import (
    NO_SUBJECT,
    Subject,
    Topic,
    classify_heading,
    classify_lead_in,
)
from planloom.analysis.builtin.vocabulary import Terms

_MAX_NAME_WORD_COUNT = 4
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
_SECTION_NUMBER_TERMS = Terms(
    r"<numbered.sections> (?:[\d.]+|[ivx]+|[a-h]|<numbered.words>)\b[ :.–—-]+(?=\w)"
)
DOCUMENT_KIND_TERMS = Terms(r"\b<titles.document_kinds>\b")


def assign_subjects(root: Node) -> None:
    for node in root.walk_descendants():
        node.subject = _classify_node(node)
    _unclassify_containers(root)


def _classify_node(node: Node) -> Subject:
    if node.kind == NodeKind.HEADING and (number := _SECTION_NUMBER_TERMS.match(node.text)):
        name = node.text[number.end() :]
        node.label, node.body = split_label(name, "")
        return classify_heading(node.label or name)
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


def _unclassify_containers(node: Node) -> set[Topic]:
    """Clear the subject of a title such as "Project Plan", which contains every kind of section.

    Return the topics of the headings below node.
    """
    topics: set[Topic] = set()
    for child in node.children:
        if child.kind == NodeKind.HEADING:
            topics |= _unclassify_containers(child) | child.subject.exact_topics
    is_title = node.index < _MAX_TITLE_INDEX and DOCUMENT_KIND_TERMS.search(node.text)
    other_topics = (topics if node.index == 0 else topics & _MAIN_TOPICS) - node.subject.topics
    if len(other_topics) >= (1 if is_title else _MIN_CONTAINED_TOPIC_COUNT):
        node.subject = NO_SUBJECT
    return topics
