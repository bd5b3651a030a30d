"""Lists the entries of a section, whether they are list items, table rows or subheadings."""

import re
from dataclasses import dataclass

from planloom.analysis.builtin.layout.headings import split_label
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import count_words, is_category, starts_with_verb
from planloom.analysis.builtin.table_rows import TableRow, find_column, get_headers, read_rows
from planloom.analysis.builtin.topics import Topic, classify_heading
from planloom.analysis.builtin.vocabulary import Terms

NUMBER_EXPRESSION = (
    r" ?[#-]?(?:\d{1,2}(?:\.\d{1,2})*[a-z]?|(?<= )(?:[ivx]{1,4}|[a-f](?=[:.]| [-–—])))\b"
)
REFERENCE_TERMS = Terms(r"\b<sentences.reference>\b")

_NUMBER_PREFIX_TERMS = Terms(
    r"(?:(?:<numbered.goals>|<numbered.deliverables>|<numbered.risks>|<numbered.other>)"
    rf"{NUMBER_EXPRESSION}|[a-u]{{1,2}}\d\d?(?:\.\d+)+"
    r"|<numbered.identifiers>-?\d{1,3}(?:\.\d+)*(?= )"
    r"|[a-z]{1,4}[-_.]?\d{1,3}(?:\.\d+)*(?= ?[:.)–—-] ))[ :.)·–—-]*"
)
_PERIOD_TERMS = Terms(rf"(?:<numbered.phases>|<numbered.periods>){NUMBER_EXPRESSION}|.* phase:?$")
_ATTRIBUTE_TERMS = Terms(r"<sentences.attribute>")
# A section with subsections on these topics is a chapter, whose subheadings are not entries.
_CHAPTER_TOPICS = frozenset([Topic.BACKGROUND, Topic.PURPOSE, Topic.SCOPE])
_CAPTION_PATTERN = re.compile(r"(?:fig(?:ure|ura)?|table|tabla|tableau)\.? ?\d", re.IGNORECASE)
_MAX_GROUP_NAME_WORD_COUNT = 4
_MAX_LINE_ENTRY_WORD_COUNT = 25


@dataclass(frozen=True, slots=True)
class Entry:
    """name is the entry's text, or its label if it has a description. details is the paragraph
    below an entry that has no description."""

    name: str
    description: str
    page: int
    node: Node
    row: TableRow | None = None
    details: str = ""


@dataclass(frozen=True)
class EntryRules:
    """topics are those of the subsections that hold more entries. With prefers_details, a short
    name above a list is a category and the list holds the entries. With has_categories, names such
    as "Budget" classify entries. With groups_by_period, "Phase 1" is a group and not an entry."""

    topics: frozenset[Topic]
    column_terms: Terms
    prefers_details: bool = False
    has_categories: bool = False
    groups_by_period: bool = True


def create_entry(node: Node) -> Entry:
    """Return node as an entry, without a prefix such as "Objective 2:"."""
    name, description = (node.label, node.body) if node.label else (node.text, "")
    if match := _NUMBER_PREFIX_TERMS.match(node.text):
        if text := node.text[match.end() :]:
            label, body = split_label(text, node.label[match.end() :])
            name, description = (label, body) if label else (body, "")
        elif node.children and node.children[0].text:
            return create_entry(node.children[0])
    if not description and node.children and node.children[0].kind == NodeKind.PARAGRAPH:
        child = node.children[0]
        is_detail = not (child.text.endswith(":") or _NUMBER_PREFIX_TERMS.match(child.text))
        if is_detail and Topic.OTHER not in child.subject.topics:
            details = child.body if child.subject.is_exact else child.text
            return Entry(name, description, node.page, node, details=details)
    return Entry(name, description, node.page, node)


def collect_entries(section: Node, rules: EntryRules) -> list[Entry]:
    """Return the entries of section. The result is empty for a section of plain prose."""
    return _read_named_paragraphs(section) or _read_children(section, rules)


def _read_children(section: Node, rules: EntryRules) -> list[Entry]:
    listed: list[Entry] = []
    labelled: list[Entry] = []
    subheadings: list[Entry] = []
    has_markers = any(child.block and child.block.marker for child in section.children)
    for child in section.children:
        if child.table:
            listed += read_entries(child, rules) if _continues_entries(child, listed, rules) else []
        elif listed and _is_unstyled_heading(child):
            break
        elif _is_other_subject(child, rules) or _CAPTION_PATTERN.match(child.text):
            continue
        elif _is_group(child, rules) or (has_markers and _is_period_divider(child, rules)):
            listed += collect_entries(child, rules)
        elif child.kind == NodeKind.LIST_ITEM or (
            child.kind == NodeKind.PARAGRAPH and _has_attributes(child)
        ):
            listed.append(create_entry(child))
        elif child.kind == NodeKind.HEADING:
            subheadings.append(create_entry(child))
        elif child.label or _is_line_entry(child):
            labelled.append(create_entry(child))
    has_own_list = any(child.kind == NodeKind.LIST_ITEM for child in section.children)
    is_chapter = any(
        child.kind == NodeKind.HEADING and child.subject.exact_topics & _CHAPTER_TOPICS
        for child in section.children
    )
    is_series = len(subheadings) > 1 and not (is_chapter or (has_own_list and len(listed) > 1))
    entries = listed + subheadings if is_series else listed
    if len(labelled) > max(len(entries), 1):
        entries = labelled + entries
    return sorted(entries, key=lambda entry: entry.node.index)


def _read_named_paragraphs(section: Node) -> list[Entry]:
    """Read a section in which each paragraph follows a line such as "Design:"."""
    names, paragraphs = section.children[::2], section.children[1::2]
    is_series = 1 < len(names) == len(paragraphs) and all(
        name.text.endswith(":")
        and count_words(name.text) <= _MAX_GROUP_NAME_WORD_COUNT
        and not (name.children or classify_heading(name.text).topics & _CHAPTER_TOPICS)
        and paragraph.kind == NodeKind.PARAGRAPH
        and paragraph.text.endswith(".")
        for name, paragraph in zip(names, paragraphs, strict=True)
    )
    if not is_series:
        return []
    return [
        Entry(name.text.rstrip(" :"), "", name.page, name, details=paragraph.text)
        for name, paragraph in zip(names, paragraphs, strict=True)
    ]


def _continues_entries(table: Node, previous: list[Entry], rules: EntryRules) -> bool:
    """Return False for a table on another subject, whose heading was not recognized."""
    if not previous:
        return True
    headers, row = get_headers(table), previous[-1].row
    if not row:
        return bool(headers)
    return headers in ([], row.headers) or bool(find_column(headers, rules.column_terms))


def read_entries(node: Node, rules: EntryRules) -> list[Entry]:
    entries = []
    for row in read_rows(node, rules.column_terms):
        for block in row.item_blocks:
            text = block.text
            if (match := _NUMBER_PREFIX_TERMS.match(text)) and match.end() < len(text):
                text = text[match.end() :]
            label, body = split_label(text, block.bold_prefix)
            entries.append(Entry(label or body, body if label else "", block.first.page, node, row))
    return entries


def _is_other_subject(node: Node, rules: EntryRules) -> bool:
    topics = node.subject.topics
    if not topics or topics & rules.topics:
        return False
    if rules.groups_by_period and node.children and _PERIOD_TERMS.match(node.text):
        return False
    if rules.has_categories and is_category(node.label or node.text):
        return False
    if node.kind == NodeKind.LIST_ITEM and not node.text.endswith(":"):
        return bool(node.subject.exact_topics & {Topic.EXCLUDED}) or (
            not rules.prefers_details and node.subject.exact_topics == {Topic.OTHER}
        )
    if node.kind == NodeKind.HEADING and topics <= {Topic.FEATURES} and not rules.prefers_details:
        return False
    return node.subject.is_exact or Topic.EXCLUDED in topics


def _is_group(node: Node, rules: EntryRules) -> bool:
    """Return whether node only introduces or categorizes the entries below it."""
    if _NUMBER_PREFIX_TERMS.match(node.text) or (rules.has_categories and _has_attributes(node)):
        return False
    if node.kind == NodeKind.HEADING:
        if node.subject.exact_topics & rules.topics:
            return not node.label
        if node.text.endswith("?") and any(child.children for child in node.children):
            return True
        if node.parent and len(node.parent.children) == 1 and len(node.children) > 1:
            return True
    if any(child.kind != NodeKind.PARAGRAPH for child in node.children):
        return _introduces_list(node, rules)
    return node.kind == NodeKind.PARAGRAPH and node.text.endswith(":") and not node.children


def _introduces_list(node: Node, rules: EntryRules) -> bool:
    """Return False if node is itself an entry, with its details in the list below it."""
    if _PERIOD_TERMS.match(node.text):
        return rules.groups_by_period
    is_short = count_words(node.text) <= _MAX_GROUP_NAME_WORD_COUNT
    is_name = bool(node.label or is_short) and _has_sibling_group(node)
    if node.kind == NodeKind.PARAGRAPH and not is_name:
        return True
    if node.subject.topics & rules.topics and not node.label:
        return True
    if rules.has_categories and node.kind == NodeKind.LIST_ITEM:
        return is_category(node.text)
    return rules.prefers_details and is_short and not starts_with_verb(node.text)


def _is_period_divider(node: Node, rules: EntryRules) -> bool:
    """Return whether node is a line such as "Milestone 2: May 3", with no list marker."""
    return (
        rules.groups_by_period
        and not (node.children or node.block is None or node.block.marker)
        and bool(_PERIOD_TERMS.match(node.text))
    )


def _has_sibling_group(node: Node) -> bool:
    siblings = node.parent.children if node.parent else []
    return any(
        other is not node and other.kind == node.kind and other.children for other in siblings
    )


def _is_line_entry(node: Node) -> bool:
    """Return whether a paragraph is an item of a list that has neither bullets nor an indent."""
    return (
        count_words(node.text) <= _MAX_LINE_ENTRY_WORD_COUNT
        and (bool(node.children) or not node.text.endswith(":"))
        and ". " not in node.text
        and not REFERENCE_TERMS.search(node.text)
    )


def _is_unstyled_heading(node: Node) -> bool:
    """Return whether node starts a new section in a document that has only one text style."""
    section = node.parent
    return (
        node.kind == NodeKind.PARAGRAPH
        and bool(node.children)
        and not node.text.endswith((":", "."))
        and count_words(node.text) <= _MAX_GROUP_NAME_WORD_COUNT
        and section is not None
        and section.children[0].kind == NodeKind.LIST_ITEM
        and not _PERIOD_TERMS.match(node.text)
    )


def _has_attributes(node: Node) -> bool:
    """Return whether labels such as "Impact:" and "Mitigation:" are listed below node."""
    return any(_ATTRIBUTE_TERMS.fullmatch(child.label) for child in node.children)
