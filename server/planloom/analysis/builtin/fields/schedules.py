"""Finds the lists, tables and numbered headings that can be a project's schedule."""

from collections.abc import Iterable, Iterator
from dataclasses import replace

from planloom.analysis.builtin.entries import Entry, EntryRules, collect_entries, create_entry
from planloom.analysis.builtin.fields.findings import find_complements
from planloom.analysis.builtin.fields.schedule_scores import (
    MIN_PHASE_COUNT,
    MIN_SCORE,
    PHASE_NUMBER_EXPRESSION,
    SUFFICIENT_SCORE,
    Schedule,
    score_schedule,
)
from planloom.analysis.builtin.fields.schedule_tables import continues_table, read_table_schedule
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.sections import Sections, get_sentences
from planloom.analysis.builtin.times import LEADING_TIME_TERMS
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms

_RULES = EntryRules(
    frozenset([Topic.MILESTONES, Topic.SCHEDULE]),
    Terms(r"\b<columns.phases>\b"),
    groups_by_period=False,
)
_SERIES_TERMS = Terms(
    rf"(?P<word><numbered.phases>|<numbered.periods>)s?(?P<number>{PHASE_NUMBER_EXPRESSION})"
    r"(?: ?[:.,(–—-]| |$)"
)
_FIRST_NUMBER_TERMS = Terms(r"\W*(?:0?[01]\b|[ia]$|one$|1\D)")
_FIELD_TERMS = Terms(r"(?:<dates.deadline>|<dates.start>|<phases.fields>)[:.]?")
_ORDINAL_TERMS = Terms(r"\b<sentences.phase> ")
_MAX_EXPANDED_COUNT = 3
# A later candidate that is only slightly better usually restates the earlier one.
_SCORE_MARGIN = 0.3


def find_schedule(sections: Sections) -> list[Entry]:
    """Return the entries of the candidate with the most evidence, or none if it has too little."""
    best: list[Entry] = []
    min_score = MIN_SCORE
    for find_candidates in (_find_named_schedules, _find_other_schedules):
        for schedule in map(_remove_fields, find_candidates(sections)):
            if (score := score_schedule(schedule)) > min_score:
                best, min_score = schedule.entries, score + _SCORE_MARGIN
        if min_score >= SUFFICIENT_SCORE:
            break
    return _expand_entries(best) or _read_ordinal_sentences(sections)


def _remove_fields(schedule: Schedule) -> Schedule:
    """Remove entries such as "Start date", "Author" and "Total"."""
    entries = [entry for entry in schedule.entries if not _FIELD_TERMS.fullmatch(entry.name)]
    return replace(schedule, entries=entries)


def _find_named_schedules(sections: Sections) -> Iterator[Schedule]:
    """Yield the series such as "Phase 1", and the content of the sections about the schedule."""
    yield from _find_series(sections.nodes)
    for is_exact in (True, False):
        for section in sections.find_sections(*_RULES.topics, is_exact=is_exact):
            nodes = list(section.walk_descendants())
            yield from _read_tables(node for node in nodes if node.table)
            yield Schedule([entry for entry in collect_entries(section, _RULES) if not entry.row])
            yield Schedule(_select_timeline(nodes))


def _find_other_schedules(sections: Sections) -> Iterator[Schedule]:
    """Yield every table, list and sequence of subheadings."""
    yield from _read_tables(sections.tables)
    for parent in (sections.root, *sections.nodes):
        if len(parent.children) > MIN_PHASE_COUNT:
            for kind in (NodeKind.LIST_ITEM, NodeKind.HEADING, NodeKind.PARAGRAPH):
                nodes = [node for node in parent.children if node.kind == kind]
                if kind == NodeKind.PARAGRAPH:
                    nodes = [node for node in nodes if node.label or node.text.endswith(":")]
                if len(nodes) > MIN_PHASE_COUNT:
                    yield Schedule(list(map(create_entry, nodes)))


def _read_tables(tables: Iterable[Node]) -> Iterator[Schedule]:
    groups: list[list[Node]] = []
    for table in tables:
        if groups and continues_table(groups[-1][-1], table):
            groups[-1].append(table)
        else:
            groups.append([table])
    return map(read_table_schedule, groups)


def _find_series(nodes: list[Node]) -> Iterator[Schedule]:
    """Yield each series such as "Phase 1", "Phase 2". A number that recurs starts a new one."""
    series_by_word: dict[str, list[dict[str, Node]]] = {}
    for node in nodes:
        match = _SERIES_TERMS.match(node.text[:40])
        if not match:
            continue
        # In "Phase 1 was short", the number starts a sentence and not a name.
        if match[0].endswith(" ") and node.text[match.end() :][:1].islower():
            continue
        series = series_by_word.setdefault(match["word"].removesuffix("s"), [{}])
        number = match["number"].strip()
        if number in list(series[-1])[:-1]:
            series.append({})
        if "." not in number or number.partition(".")[0] not in series[-1]:
            series[-1].setdefault(number, node)
    for series in series_by_word.values():
        for members in series:
            is_partial = not _FIRST_NUMBER_TERMS.match(next(iter(members)))
            yield Schedule(list(map(create_entry, members.values())), is_partial=is_partial)


def _select_timeline(nodes: list[Node]) -> list[Entry]:
    """Return the nodes that start with a date or a period, at the depth that has most of them."""
    nodes_by_depth: dict[int, list[Node]] = {}
    for node in nodes:
        if LEADING_TIME_TERMS.match(node.text[:60]):
            nodes_by_depth.setdefault(len(list(node.walk_ancestors())), []).append(node)
    timeline = max([[], *nodes_by_depth.values()], key=len)
    return list(map(create_entry, timeline))


def _read_ordinal_sentences(sections: Sections) -> list[Entry]:
    """Read prose such as "In the first phase, we will ..."."""
    for section in sections.find_sections(*_RULES.topics, Topic.ACTIVITIES):
        phrases = find_complements(get_sentences(section), _ORDINAL_TERMS)
        if len(phrases) >= MIN_PHASE_COUNT:
            return [Entry(phrase.text, "", phrase.node.page, phrase.node) for phrase in phrases]
    return []


def _expand_entries(entries: list[Entry]) -> list[Entry]:
    """In a short schedule, replace each phase that has its own schedule with that schedule."""
    if len(entries) > _MAX_EXPANDED_COUNT:
        return entries
    expanded = []
    for entry in entries:
        details = [] if entry.row else collect_entries(entry.node, _RULES)
        is_timeline = all(LEADING_TIME_TERMS.match(detail.name) for detail in details)
        expanded += details if is_timeline and len(details) > len(entries) else [entry]
    return expanded
