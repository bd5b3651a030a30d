"""Finds the lists, tables and numbered headings that can be a project's schedule."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from itertools import islice, takewhile

from planloom.analysis.builtin.entries import Entry, EntryRules, collect_entries, create_entry
from planloom.analysis.builtin.fields.phase_names import PHASE_NUMBER_EXPRESSION
from planloom.analysis.builtin.fields.schedule_prose import read_prose_schedule
from planloom.analysis.builtin.fields.schedule_scores import (
    MIN_PHASE_COUNT,
    MIN_SCORE,
    SUFFICIENT_SCORE,
    Schedule,
    has_cue,
    score_schedule,
)
from planloom.analysis.builtin.fields.schedule_tables import continues_table, read_table_schedule
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.sections import Sections
from planloom.analysis.builtin.table_rows import PHASE_COLUMN_TERMS
from planloom.analysis.builtin.times import LEADING_TIME_TERMS, TIME_ONLY_TERMS, TIME_TERMS
from planloom.analysis.builtin.topics import SCHEDULE_TOPICS, Topic
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_ITEM_COUNT

_RULES = EntryRules(SCHEDULE_TOPICS, PHASE_COLUMN_TERMS, groups_by_period=False)
_SERIES_TERMS = Terms(
    r"(?:(?P<ordinal><numbered.ordinals>) )?(?P<word><numbered.phases>|<numbered.periods>)"
    rf"(?(ordinal)|s?(?P<number>{PHASE_NUMBER_EXPRESSION}))(?: ?[:.,(–—-]|[ ']|$)"
)
_FIRST_NUMBER_TERMS = Terms(r"\W*(?:0?[01](?!\d)|(?:[ia]|<numbered.first>)$)")
_FIELD_TERMS = Terms(r"(?:<dates.deadline>|<dates.start>|<phases.fields>)[:.]?")
_MAX_TIME_OFFSET = 80
_CUE_ENTRY_COUNT = 2
_MAX_CANDIDATE_COUNT = 200
_MAX_EXPANDED_COUNT = 3
# A later candidate that is only slightly better usually restates the earlier one.
_SCORE_MARGIN = 0.3


def find_schedule(sections: Sections) -> list[Entry]:
    """Return the entries of the candidate with the most evidence, or none if it has too little."""
    best: list[Entry] = []
    min_score = MIN_SCORE
    for find_candidates in (_find_named_schedules, _find_other_schedules):
        for schedule in map(
            _remove_fields, islice(find_candidates(sections), _MAX_CANDIDATE_COUNT)
        ):
            if (score := score_schedule(schedule)) > min_score:
                best, min_score = schedule.entries, score + _SCORE_MARGIN
        if min_score >= SUFFICIENT_SCORE:
            break
    return _expand_entries(best) or read_prose_schedule(sections)


def _remove_fields(schedule: Schedule) -> Schedule:
    """Remove entries such as "Start date", "Author" and "Total"."""
    entries = [entry for entry in schedule.entries if not _FIELD_TERMS.fullmatch(entry.name)]
    return replace(schedule, entries=entries)


def _find_named_schedules(sections: Sections) -> Iterator[Schedule]:
    """Yield the series such as "Phase 1", and the content of the sections about the schedule."""
    yield from _find_series(sections.nodes)
    named = [node for node in sections.nodes if node.subject.topics & SCHEDULE_TOPICS]
    yield from map(_read_following_siblings, (node for node in named if not node.children))
    read_nodes: set[Node] = set()
    for section in sorted(named, key=lambda node: Topic.MILESTONES not in node.subject.topics):
        entries = [entry for entry in collect_entries(section, _RULES) if not entry.row]
        yield Schedule(_attach_times(entries))
        nodes = [node for node in section.walk_descendants() if node not in read_nodes]
        read_nodes.update(nodes)
        yield from map(read_table_schedule, _group_tables(node for node in nodes if node.table))
        timeline = _select_timeline(nodes)
        yield Schedule(timeline, is_partial=_omits_items(timeline))


def _read_following_siblings(heading: Node) -> Schedule:
    """Read the dated headings after an empty section, whose subheadings have its own style."""
    siblings = heading.parent.children if heading.parent else []
    following = siblings[siblings.index(heading) + 1 :] if heading.kind == NodeKind.HEADING else []
    nodes = takewhile(lambda node: TIME_TERMS.search(node.text), following[:MAX_ITEM_COUNT])
    return Schedule([create_entry(replace(node, parent=heading)) for node in nodes])


def _find_other_schedules(sections: Sections) -> Iterator[Schedule]:
    """Yield the tables, lists and sequences of subheadings that start with a time or with work."""
    for tables in _group_tables(sections.tables):
        rows = tables[0].table.rows[:_CUE_ENTRY_COUNT] if tables[0].table else []
        if has_cue(cell.text for row in rows for cell in row):
            yield read_table_schedule(tables)
    for parent in (sections.root, *sections.nodes):
        if len(parent.children) > MIN_PHASE_COUNT:
            for nodes in _group_siblings(parent):
                texts = (
                    node.text
                    for item in nodes[:_CUE_ENTRY_COUNT]
                    for node in (item, *item.children[:1])
                )
                if len(nodes) > MIN_PHASE_COUNT and has_cue(texts):
                    yield Schedule(list(map(create_entry, nodes)))


def _group_siblings(parent: Node) -> Iterable[list[Node]]:
    """Return the list items, the subheadings and the labelled paragraphs of parent."""
    nodes_by_kind: dict[NodeKind, list[Node]] = {}
    for node in parent.children:
        if node.text and (node.kind != NodeKind.PARAGRAPH or node.label or node.text.endswith(":")):
            nodes_by_kind.setdefault(node.kind, []).append(node)
    return nodes_by_kind.values()


def _group_tables(tables: Iterable[Node]) -> list[list[Node]]:
    groups: list[list[Node]] = []
    for table in tables:
        if groups and continues_table(groups[-1][-1], table):
            groups[-1].append(table)
        else:
            groups.append([table])
    return groups


def _find_series(nodes: list[Node]) -> Iterator[Schedule]:
    """Yield each series such as "Phase 1", "Phase 2". A number that recurs starts a new one."""
    series_by_word: dict[str, list[dict[str, Node]]] = {}
    for node in nodes:
        match = _SERIES_TERMS.match(node.text[:30])
        if not match:
            continue
        # In "Phase 1 was short", the number starts a sentence, which counts only with a time.
        is_sentence = match[0][-1] in " '" and node.text[match.end() :][:1].islower()
        if is_sentence and not TIME_TERMS.search(node.text[match.end() : _MAX_TIME_OFFSET]):
            continue
        series = series_by_word.setdefault(match["word"].removesuffix("s"), [{}])
        number = match["ordinal"] or match["number"].strip()
        if number in series[-1] and number != next(reversed(series[-1])):
            series.append({})
        if "." not in number or number.partition(".")[0] not in series[-1]:
            series[-1].setdefault(number, node)
    for series in series_by_word.values():
        for index, members in enumerate(series):
            entries = list(map(create_entry, members.values()))
            is_partial = not _FIRST_NUMBER_TERMS.match(next(iter(members))) or _omits_items(entries)
            yield Schedule(entries, is_partial=is_partial, is_restated=index > 0)


def _omits_items(entries: list[Entry]) -> bool:
    """Return whether entries are most but not all of a list, as "M1" and "M2" after "Kickoff"."""
    parent = entries[0].node.parent if entries else None
    items = [node for node in parent.children if node.kind == NodeKind.LIST_ITEM] if parent else []
    return {entry.node for entry in entries} < set(items) and len(items) <= 2 * len(entries)


def _attach_times(entries: list[Entry]) -> list[Entry]:
    """Join each line that has only a time with the line that it dates."""
    is_time = [
        not entry.node.children and bool(TIME_ONLY_TERMS.fullmatch(entry.node.text))
        for entry in entries
    ]
    if sum(is_time) < max(MIN_PHASE_COUNT, len(entries) / 4):
        return entries
    step = 1 if is_time[0] else -1
    return [
        replace(named, name=timed.node.text, description=named.node.text)
        for index, timed in enumerate(entries)
        if is_time[index] and index + step < len(entries) and not is_time[index + step]
        for named in [entries[index + step]]
    ]


def _select_timeline(nodes: list[Node]) -> list[Entry]:
    """Return the nodes that start with a date or a period, at the depth that has most of them."""
    nodes_by_depth: dict[int, list[Node]] = {}
    for node in nodes:
        if LEADING_TIME_TERMS.match(node.text[:60]):
            nodes_by_depth.setdefault(len(list(node.walk_ancestors())), []).append(node)
    timeline = max([[], *nodes_by_depth.values()], key=len)
    return list(map(create_entry, timeline))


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
