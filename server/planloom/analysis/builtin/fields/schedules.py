"""Finds the lists, tables and numbered headings that can be a project's schedule."""

from collections.abc import Iterator

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.entries import (
    NUMBER_EXPRESSION,
    Entry,
    EntryRules,
    collect_entries,
    create_entry,
    read_entries,
)
from planloom.analysis.builtin.fields.findings import find_complements
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.sections import (
    Sections,
    compile_numbered_terms,
    get_sentences,
    select_project_level,
)
from planloom.analysis.builtin.table_rows import find_column, get_headers
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms

TIME_EXPRESSION = (
    rf"(?:{DATE_EXPRESSION}|\b<numbered.periods> ?\d+|\b\d+(?: ?[-–] ?\d+)? <numbered.periods>\b"
    r"|\b\d\d?/\d\d?\b|\bq[1-4]\b|\b20\d\d\b|\btb[ad]\b|\b<dates.months>\b(?= ?[-–—:/)]|$))"
)
MIN_PHASE_COUNT = 2
_COLUMN_TERMS = Terms(r"\b<columns.phases>\b")
_RULES = EntryRules(
    frozenset([Topic.MILESTONES, Topic.SCHEDULE]), _COLUMN_TERMS, groups_by_period=False
)
_METHOD_TERMS = Terms(r"\b<lead_ins.method>\b")
_WORK_COLUMN_TERMS = Terms(r"\b<columns.work>\b")
_NUMBERED_TERMS = compile_numbered_terms("phases")
_ORDINAL_TERMS = Terms(r"\b<sentences.phase> ")
_PERIOD_TERMS = compile_numbered_terms("periods")
_SCHEDULE_TERMS = Terms(
    rf"{TIME_EXPRESSION}|\b<numbered.phases>{NUMBER_EXPRESSION}|^\d\d?(?: ?[-–] ?\d\d?)? \|"
)
_TIME_TERMS = Terms(rf"(?:<dates.prepositions> )?{TIME_EXPRESSION}")
_MAX_DETAIL_LENGTH = 80
_MAX_EXPANDED_COUNT = 3


def find_schedules(sections: Sections) -> Iterator[list[Entry]]:
    """Yield the candidate lists of phases, the most reliable first."""
    milestones = select_project_level(sections.find_sections(Topic.MILESTONES))
    # Of two lists of milestones, the longer one is the plan and the shorter one its summary.
    lists = [next(filter(_has_enough_entries, _read_section(node)), []) for node in milestones]
    yield from sorted(lists, key=lambda entries: (not _is_scheduled(entries), -len(entries)))
    schedules = sections.find_sections(Topic.SCHEDULE)
    for section in schedules:
        yield from filter(_is_scheduled, _read_section(section))
    for table in sections.tables:
        if find_column(get_headers(table)[:2], _COLUMN_TERMS):
            yield read_entries(table, _RULES)
    yield _select_series(sections.nodes, _NUMBERED_TERMS)
    for section in schedules:
        if Topic.GOALS not in section.subject.topics:
            yield list(filter(_is_listed, collect_entries(section, _RULES)))
    yield from _find_implied_schedules(sections)


def _find_implied_schedules(sections: Sections) -> Iterator[list[Entry]]:
    """Yield the candidates that no heading names exactly."""
    for section in sections.find_sections(Topic.MILESTONES, is_exact=False):
        yield collect_entries(section, _RULES)
    for section in sections.find_sections(Topic.SCHEDULE, is_exact=False):
        yield from filter(_is_scheduled, _read_section(section))
    yield _select_series(sections.nodes, _PERIOD_TERMS)
    for table in sections.tables:
        if find_column(get_headers(table), _WORK_COLUMN_TERMS):
            yield from filter(_is_scheduled, [read_entries(table, _RULES)])
    for section in sections.find_sections(Topic.MILESTONES, Topic.SCHEDULE, Topic.ACTIVITIES):
        complements = find_complements(get_sentences(section), _ORDINAL_TERMS)
        yield [Entry(phrase.text, "", phrase.node.page, phrase.node) for phrase in complements]
    for section in sections.find_sections(Topic.ACTIVITIES, Topic.SCOPE):
        yield from filter(_is_scheduled, [collect_entries(section, _RULES)])
    for section in sections.find_sections(Topic.ACTIVITIES):
        if _METHOD_TERMS.search(section.text):
            yield from filter(_are_named_steps, [collect_entries(section, _RULES)])


def _are_named_steps(entries: list[Entry]) -> bool:
    """Return whether entries are a numbered list such as "1. Data collection: ..."."""
    return len(entries) > MIN_PHASE_COUNT and all(
        entry.description and entry.node.block and entry.node.block.is_numbered for entry in entries
    )


def _has_enough_entries(entries: list[Entry]) -> bool:
    return len(entries) >= MIN_PHASE_COUNT


def _read_section(section: Node) -> Iterator[list[Entry]]:
    nodes = list(section.walk_descendants())
    yield _select_series(nodes, _NUMBERED_TERMS)
    # A section can show its schedule both as a list and as a table.
    entries = collect_entries(section, _RULES)
    rows = [entry for entry in entries if entry.row]
    yield rows if len(rows) >= MIN_PHASE_COUNT else _expand_entries(entries)
    yield _select_series(nodes, _PERIOD_TERMS)


def _is_listed(entry: Entry) -> bool:
    """Return False for the subsections of a plan, such as "3.2 Reporting"."""
    block = entry.node.block
    return entry.node.kind != NodeKind.HEADING or bool(block and "." not in block.marker[:-1])


def _is_scheduled(entries: list[Entry]) -> bool:
    """Return whether most entries have a date, a period or the number of a phase."""
    count = sum(any(map(_SCHEDULE_TERMS.search, get_time_texts(entry))) for entry in entries)
    return count > len(entries) / 2


def get_time_texts(entry: Entry) -> list[str]:
    """Return the texts that can state when entry takes place."""
    if entry.row:
        return [" | ".join(cell.text for cell in entry.row.cells)]
    details = [
        child.text for child in entry.node.children[:2] if len(child.text) < _MAX_DETAIL_LENGTH
    ]
    return [entry.node.text, *details]


def _select_series(nodes: list[Node], terms: Terms) -> list[Entry]:
    """Return the first node of each number, in the first series such as "Phase 1", "Phase 2"."""
    series: dict[str, dict[str, Node]] = {}
    for node in nodes:
        match = terms.match(node.text[:40])
        # In "Sprint 1 was short", the number starts a sentence and not a name.
        if match and not (match[0].endswith(" ") and node.text[match.end() :][:1].islower()):
            word = match["word"].removesuffix("s")
            series.setdefault(word, {}).setdefault(match["number"].strip(), node)
    for members in series.values():
        if len(members) >= MIN_PHASE_COUNT:
            return [create_entry(node) for node in members.values()]
    return []


def _expand_entries(entries: list[Entry]) -> list[Entry]:
    """In a short schedule, replace each phase that has its own schedule with that schedule."""
    if len(entries) > _MAX_EXPANDED_COUNT:
        return entries
    expanded = []
    for entry in entries:
        details = [] if entry.row else collect_entries(entry.node, _RULES)
        is_timeline = all(_TIME_TERMS.match(detail.name) for detail in details)
        expanded += details if is_timeline and len(details) > len(entries) else [entry]
    return expanded
