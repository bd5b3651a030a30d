"""Extracts what the project hands over."""

from collections.abc import Iterable, Iterator
from itertools import chain

from planloom.analysis.builtin.entries import (
    Entry,
    EntryRules,
    collect_entries,
    create_entry,
    read_entries,
)
from planloom.analysis.builtin.fields.candidates import (
    ListSource,
    ProseSource,
    Source,
    select_items,
)
from planloom.analysis.builtin.fields.findings import Finding, convert_entry
from planloom.analysis.builtin.fields.promises import (
    read_created,
    read_described_features,
    read_promised,
    read_section_prose,
    read_stated,
)
from planloom.analysis.builtin.item_kinds import ItemKind, classify_item
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.sections import (
    Sections,
    compile_numbered_terms,
    read_groups,
    select_project_level,
)
from planloom.analysis.builtin.table_rows import find_column, get_headers
from planloom.analysis.builtin.topics import SCHEDULE_TOPICS, Topic
from planloom.analysis.builtin.vocabulary import Terms

_KIND_WEIGHTS = {
    ItemKind.ARTIFACT: 1.5,
    ItemKind.CREATION: 1.0,
    ItemKind.FEATURE: 1.0,
    ItemKind.NAME: 0.5,
    ItemKind.AIM: -0.5,
    ItemKind.STATEMENT: -0.5,
    ItemKind.HEADING: -1.5,
}
_COLUMN_TERMS = Terms(r"\b<columns.deliverables>\b")
_RULES = EntryRules(frozenset([Topic.DELIVERABLES, Topic.OUTPUTS, Topic.OUTCOMES]), _COLUMN_TERMS)
_FEATURE_RULES = EntryRules(
    frozenset([Topic.FEATURES, Topic.SCOPE, Topic.DELIVERABLES]), _COLUMN_TERMS
)
_NEUTRAL_TOPICS = (Topic.ACTIVITIES, Topic.PURPOSE, None)
_HEADER_TERMS = Terms(r"\b(?:<headings.deliverables>|<headings.outputs>)\b")
_NUMBERED_TERMS = compile_numbered_terms("deliverables")
_PRECEDING_SERIES_TERMS = Terms(r"c1\b")
_STORY_TERMS = Terms(r"\b<headings.stories>\b")
_PHASE_TERMS = compile_numbered_terms("phases")
_MIN_NAME_WORD_COUNT = 2


def extract_deliverables(sections: Sections, goals: list[Finding]) -> list[Finding]:
    """Read the stated deliverables, or else the features or the scope that stand in for them."""
    find = sections.find_sections
    stated = select_project_level(find(Topic.DELIVERABLES))
    unscheduled = [node for node in stated if node.subject.topics.isdisjoint(SCHEDULE_TOPICS)]
    scheduled = [node for node in stated if node not in unscheduled]
    sources: list[Source] = [
        ListSource(7, lambda: _read_numbered(sections, chain(*map(Node.walk_descendants, stated)))),
        ListSource(7, lambda: [_read_shared(unscheduled, goals)]),
        ListSource(6, lambda: _read_lists(unscheduled)),
        ListSource(5, lambda: _read_lists(scheduled)),
        ListSource(5, lambda: _read_lists(select_project_level(find(Topic.OUTPUTS)))),
        ListSource(5, lambda: _read_numbered(sections, sections.nodes)),
        ListSource(4, lambda: _read_columns(sections)),
        ListSource(4, lambda: _read_lists(_find_mentions(sections))),
        ProseSource(4, lambda: read_section_prose(stated or find(Topic.OUTPUTS))),
        ListSource(3.5, lambda: _read_features(find(Topic.FEATURES))),
        ListSource(3.5, lambda: _read_features(find(Topic.SCOPE))),
        ProseSource(2.5, lambda: read_stated(sections.all_sentences)),
        ListSource(2, lambda: _read_features(find(Topic.FEATURES, is_exact=False))),
        ListSource(2, lambda: _read_lists(find(Topic.OUTCOMES))),
        ListSource(2, lambda: _read_features(_find_stories(sections))),
        ListSource(2, lambda: map(_read_feature_section, sections.find_lists(Topic.OVERVIEW))),
        ProseSource(1.5, lambda: read_described_features(find(Topic.FEATURES))),
        ProseSource(1.5, lambda: read_section_prose(find(Topic.OUTCOMES))),
        ListSource(1.25, lambda: _read_features(find(Topic.SCOPE, is_exact=False))),
        ProseSource(0.75, lambda: read_promised(sections.all_sentences)),
        ListSource(0.75, lambda: map(_read_feature_section, sections.find_lists(*_NEUTRAL_TOPICS))),
        ProseSource(0.5, lambda: read_created(goals)),
    ]
    return select_items(sources, _KIND_WEIGHTS, used=goals)


def _find_mentions(sections: Sections) -> list[Node]:
    """Return the sections that mention deliverables, except those that list phases."""
    return [
        section
        for section in sections.find_sections(Topic.DELIVERABLES, Topic.OUTPUTS, is_exact=False)
        if not all(_PHASE_TERMS.match(child.text) for child in section.children)
    ]


def _find_stories(sections: Sections) -> list[Node]:
    activities = sections.find_sections(Topic.ACTIVITIES)
    return [node for node in activities if _STORY_TERMS.search(node.text)]


def _read_lists(sections: list[Node]) -> Iterator[list[Finding]]:
    return read_groups(sections, _read_section)


def _read_features(sections: list[Node]) -> Iterator[list[Finding]]:
    return read_groups(sections, _read_feature_section)


def _read_feature_section(section: Node) -> list[Finding]:
    return _read_section(section, _FEATURE_RULES)


def _read_section(section: Node, rules: EntryRules = _RULES) -> list[Finding]:
    return _convert_entries(_expand_groups(collect_entries(section, rules)))


def _expand_groups(entries: list[Entry]) -> list[Entry]:
    """Replace the groups with their members, if most entries that have members are groups."""
    parents = [entry for entry in entries if entry.node.children]
    group_nodes = {entry.node for entry in parents if _is_group(entry)}
    if 2 * len(group_nodes) < len(parents):
        return entries
    return [
        member
        for entry in entries
        for member in (_collect_members(entry) if entry.node in group_nodes else [entry])
    ]


def _convert_entries(entries: list[Entry]) -> list[Finding]:
    return [convert_entry(entry, _MIN_NAME_WORD_COUNT) for entry in entries]


def _is_group(entry: Entry) -> bool:
    """Return whether entry, such as "Back end", only groups the artifacts that are handed over."""
    members = _collect_members(entry)
    if len(members) < 2 or entry.description:
        return False
    if classify_item(entry.name) != ItemKind.NAME and not entry.node.text.endswith(":"):
        return False
    artifact_count = sum(classify_item(member.name) == ItemKind.ARTIFACT for member in members)
    return artifact_count > len(members) / 2


def _collect_members(entry: Entry) -> list[Entry]:
    return [create_entry(node) for node in entry.node.children if node.kind == NodeKind.LIST_ITEM]


def _read_shared(sections: list[Node], goals: list[Finding]) -> list[Finding]:
    """Read the items of a section such as "Goals and deliverables" that are not goals."""
    if not sections or Topic.GOALS not in sections[0].subject.topics:
        return []
    goal_quotes = {goal.quote for goal in goals}
    findings = []
    for entry in collect_entries(sections[0], _RULES):
        members = _collect_members(entry) if not entry.description else []
        findings += _convert_entries(members or [entry])
    others = [finding for finding in findings if finding.quote not in goal_quotes]
    return others if len(others) < len(findings) else []


def _read_numbered(sections: Sections, nodes: Iterable[Node]) -> list[list[Finding]]:
    """Read a series such as "D1", unless it is one of the series "C1", "D1" and "E1"."""
    numbered = [node for node in nodes if _NUMBERED_TERMS.match(node.text[:40])]
    if len(numbered) < 2 or any(
        _PRECEDING_SERIES_TERMS.match(node.text) for node in sections.nodes
    ):
        return []
    return [_convert_entries(list(map(create_entry, numbered)))]


def _read_columns(sections: Sections) -> Iterable[list[Finding]]:
    """Read the deliverables column of each table. Tables with the same headers are one list."""
    rules = EntryRules(frozenset(), _HEADER_TERMS)
    columns: dict[tuple[str, ...], list[Finding]] = {}
    for table in sections.tables:
        if find_column(headers := get_headers(table), _HEADER_TERMS):
            columns.setdefault(tuple(headers), []).extend(
                _convert_entries(read_entries(table, rules))
            )
    return columns.values()
