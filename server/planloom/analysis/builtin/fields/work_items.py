"""Extracts the requirements, features and activities that planning turns into steps."""

from collections.abc import Iterator
from functools import cache

from planloom.analysis.builtin.entries import Entry, EntryRules, create_entry, read_entries
from planloom.analysis.builtin.fields.findings import convert_entry, create_finding
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import (
    count_words,
    polish_phrase,
    split_sentences,
    starts_with_verb,
)
from planloom.analysis.builtin.sections import Sections
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_ITEM_LENGTH, WorkItem

MAX_WORK_ITEM_COUNT = 300

_WORK_TOPICS = frozenset(
    [
        Topic.ACTIVITIES,
        Topic.FEATURES,
        Topic.DELIVERABLES,
        Topic.OUTPUTS,
        Topic.SCOPE,
        Topic.MILESTONES,
        Topic.SCHEDULE,
    ]
)
# The entries of these sections are in the summary, and only their details are work items.
_SUMMARY_TOPICS = frozenset([Topic.DELIVERABLES, Topic.MILESTONES, Topic.SCHEDULE])
_TABLE_RULES = EntryRules(
    frozenset(), Terms(r"\b(?:<headings.activities>|<columns.deliverables>)\b")
)
_PART_TERMS = Terms(r"(?:<numbered.phases>|<numbered.other>|<numbered.deliverables>) ?\d")
_PART_NAME_TERMS = Terms(r"(?:<numbered.phases>|<numbered.periods>|<numbered.other>) [\d.ivx]+")
_OPENER_TERMS = Terms(r"\b<lead_ins.verbs> ?:$")
_REQUIREMENT_TERMS = Terms(r"\b<sentences.requirement>\b")
_MAX_SENTENCES_PER_PARAGRAPH = 3
_MIN_WORD_COUNT = 2
_MAX_NAME_WORD_COUNT = 4


def extract_work_items(sections: Sections) -> list[WorkItem]:
    items: dict[tuple[str, str], WorkItem] = {}
    # Siblings share these results.
    contains_work, get_parent_text = cache(_contains_work), cache(_get_parent_text)
    for node in sections.nodes:
        if _is_section(node) or not contains_work(node.parent):
            continue
        for text, page, parent_text in _read_node(node, get_parent_text(node.parent)):
            is_name = text == parent_text or _PART_NAME_TERMS.fullmatch(text)
            if count_words(text) >= _MIN_WORD_COUNT and not is_name and "://" not in text:
                items.setdefault(
                    (text, parent_text), WorkItem(text=text, page=page, parent_text=parent_text)
                )
        if len(items) >= MAX_WORK_ITEM_COUNT:
            break
    return list(items.values())[:MAX_WORK_ITEM_COUNT]


def _is_section(node: Node) -> bool:
    return node.subject.is_exact and (bool(node.children) or Topic.OTHER in node.subject.topics)


def _contains_work(node: Node | None) -> bool:
    """Return whether the nearest section with a known subject is about the work to be done."""
    if node is None:
        return False
    if node.subject.topics & _WORK_TOPICS or _PART_TERMS.match(node.text):
        return True
    return not node.subject.is_exact and _contains_work(node.parent)


def _read_node(node: Node, parent_text: str) -> Iterator[tuple[str, int, str]]:
    """Yield the text, the page and the parent text of each work item in node."""
    if node.table:
        for entry in read_entries(node, _TABLE_RULES):
            row_name = _get_row_name(entry)
            if row_name or not _is_summary_entry(node):
                yield (
                    convert_entry(entry, _MIN_WORD_COUNT).text,
                    entry.page,
                    row_name or parent_text,
                )
    elif node.kind == NodeKind.PARAGRAPH and not node.label:
        sentences = split_sentences(node.text)[:_MAX_SENTENCES_PER_PARAGRAPH]
        for sentence in sentences:
            is_work = starts_with_verb(sentence) or _REQUIREMENT_TERMS.search(sentence)
            if is_work and not sentence.endswith(":"):
                yield create_finding(sentence, node.page).text, node.page, parent_text
    else:
        entry = create_entry(node)
        has_details, is_item = count_words(entry.description) > 3, not _is_summary_entry(node)
        name = create_finding(entry.name, node.page).text if has_details or is_item else ""
        if has_details:
            yield create_finding(entry.description, node.page).text, node.page, name
        if is_item:
            yield name, node.page, parent_text


def _get_parent_text(node: Node | None) -> str:
    """Return the name of node or of its nearest named ancestor. "This includes:" is not a name."""
    if node is None:
        return ""
    is_lead_in = node.kind == NodeKind.PARAGRAPH and (
        count_words(node.text) > _MAX_NAME_WORD_COUNT or _OPENER_TERMS.search(node.text)
    )
    is_generic = bool(node.subject.topics) and node.kind != NodeKind.HEADING
    if is_generic or (is_lead_in and not node.label):
        return _get_parent_text(node.parent)
    text = node.text if node.kind == NodeKind.HEADING else create_entry(node).name
    return polish_phrase(text, MAX_ITEM_LENGTH)


def _get_row_name(entry: Entry) -> str:
    """Return the text of a cell before the entry's own, such as the name of its phase."""
    for cell in entry.row.cells if entry.row else []:
        if entry.name in cell.text:
            break
        if sum(map(str.isalpha, cell.text)) > 4:
            return polish_phrase(cell.text, MAX_ITEM_LENGTH)
    return ""


def _is_summary_entry(node: Node) -> bool:
    return bool(node.parent and node.parent.subject.exact_topics & _SUMMARY_TOPICS)
