"""Extracts the project's phases or milestones with their dates."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import replace

from planloom.analysis.builtin.dates import DATE_EXPRESSION, DateReader
from planloom.analysis.builtin.entries import (
    NUMBER_EXPRESSION,
    Entry,
    EntryRules,
    collect_entries,
    create_entry,
    read_entries,
)
from planloom.analysis.builtin.fields.findings import Finding, find_complements, remove_duplicates
from planloom.analysis.builtin.layout.headings import split_label
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import get_content_words, polish_phrase, shorten_phrase
from planloom.analysis.builtin.sections import (
    Sections,
    compile_numbered_terms,
    get_sentences,
    select_project_level,
)
from planloom.analysis.builtin.table_rows import find_column, get_headers
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms, fold_text, get_words
from planloom.analysis.schemas import MAX_PHASE_NAME_LENGTH

_COLUMN_TERMS = Terms(r"\b<columns.phases>\b")
_RULES = EntryRules(
    frozenset([Topic.MILESTONES, Topic.SCHEDULE]), _COLUMN_TERMS, groups_by_period=False
)
_NUMBERED_TERMS = compile_numbered_terms("phases")
_TIME = (
    rf"(?:{DATE_EXPRESSION}|\b<numbered.periods> ?\d+|\b\d+(?: ?[-–] ?\d+)? <numbered.periods>\b"
    r"|\b\d\d?/\d\d?\b|\bq[1-4]\b|\b20\d\d\b|\btb[ad]\b|\b<dates.months>\b(?= ?[-–—:/)]|$))"
)
_TIME_RANGE = rf"{_TIME}(?:(?: ?[-–—&,/] ?| <dates.range> )(?:{_TIME}|\d+\b))*"
_SEPARATOR = r"[ :,.|–—-]"
_PREFIX_TERMS = Terms(
    rf"(?:(?:<numbered.phases>{NUMBER_EXPRESSION}|(?:<dates.prepositions> )?{_TIME_RANGE}"
    rf"|\([^()]{{0,20}}{_TIME}[^()]{{0,30}}\)){_SEPARATOR}*)+"
)
_SUFFIX_TERMS = Terms(
    rf" ?[(\[][^()]{{0,20}}?{_TIME}"
    rf"|{_SEPARATOR}+(?:<dates.prepositions>:? )*{_TIME_RANGE}(?= ?[:.(–—-]|$)"
)
_ORDINAL_TERMS = Terms(r"\b<sentences.phase> ")
_STATE_WORDS = get_words("words.states")
_PERIOD_TERMS = compile_numbered_terms("periods")
_SCHEDULE_TERMS = Terms(
    rf"{_TIME}|\b<numbered.phases>{NUMBER_EXPRESSION}|^\d\d?(?: ?[-–] ?\d\d?)? \|"
)
_PROJECT_DATE_TERMS = Terms(r"<dates.deadline>|<dates.start>")
_MAX_NAME_WORD_COUNT = 12
_MIN_PHASE_COUNT = 2
_MAX_DETAIL_LENGTH = 80


def extract_phases(sections: Sections, dates: DateReader) -> list[Finding]:
    """Read one schedule, because a document often states the same one in several forms."""
    for entries in _find_schedules(sections):
        named = [entry for entry in entries if not _PROJECT_DATE_TERMS.fullmatch(entry.name)]
        # A label that several entries share, such as a team's name, does not tell them apart.
        label_counts = Counter(entry.name for entry in named)
        phases = remove_duplicates(
            _convert_entry(entry, dates, has_shared_label=label_counts[entry.name] > 1)
            for entry in named
        )
        if len(phases) >= _MIN_PHASE_COUNT:
            return phases
    return []


def _find_schedules(sections: Sections) -> Iterator[list[Entry]]:
    """Yield the candidate lists of phases, the most reliable first."""
    schedules = sections.find_sections(Topic.SCHEDULE)
    for section in select_project_level(sections.find_sections(Topic.MILESTONES)):
        yield from _read_section(section)
    for section in schedules:
        yield from filter(_is_scheduled, _read_section(section))
    for table in sections.tables:
        if find_column(get_headers(table)[:2], _COLUMN_TERMS):
            yield read_entries(table, _RULES)
    yield _select_series(sections.nodes, _NUMBERED_TERMS)
    for section in schedules:
        yield [
            entry for entry in collect_entries(section, _RULES) if entry.row or _is_listed(entry)
        ]
    for section in sections.find_sections(Topic.MILESTONES, is_exact=False):
        yield collect_entries(section, _RULES)
    for section in sections.find_sections(Topic.SCHEDULE, is_exact=False):
        yield from filter(_is_scheduled, _read_section(section))
    yield _select_series(sections.nodes, _PERIOD_TERMS)
    for section in sections.find_sections(Topic.MILESTONES, Topic.SCHEDULE, Topic.ACTIVITIES):
        complements = find_complements(get_sentences(section), _ORDINAL_TERMS)
        yield [Entry(phase.text, "", phase.node.page, phase.node) for phase in complements]
    for section in sections.find_sections(Topic.ACTIVITIES, Topic.SCOPE):
        yield from filter(_is_scheduled, [collect_entries(section, _RULES)])


def _read_section(section: Node) -> Iterator[list[Entry]]:
    nodes = list(section.walk_descendants())
    yield _select_series(nodes, _NUMBERED_TERMS)
    # A section can show its schedule both as a list and as a table.
    entries = collect_entries(section, _RULES)
    rows = [entry for entry in entries if entry.row]
    yield rows if len(rows) >= _MIN_PHASE_COUNT else entries
    yield _select_series(nodes, _PERIOD_TERMS)


def _is_listed(entry: Entry) -> bool:
    """Return False for the subsections of a plan, such as "3.2 Reporting"."""
    block = entry.node.block
    return entry.node.kind != NodeKind.HEADING or bool(block and "." not in block.marker[:-1])


def _is_scheduled(entries: list[Entry]) -> bool:
    """Return whether most entries have a date, a period or the number of a phase."""
    count = sum(any(map(_SCHEDULE_TERMS.search, _get_context(entry))) for entry in entries)
    return count > len(entries) / 2


def _get_context(entry: Entry) -> list[str]:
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
        if len(members) >= _MIN_PHASE_COUNT:
            return [create_entry(node) for node in members.values()]
    return []


def _convert_entry(entry: Entry, dates: DateReader, has_shared_label: bool) -> Finding:
    text = f"{entry.name}: {entry.description}" if entry.description else entry.name
    name = _remove_times(entry.description or text if has_shared_label else text) or _name_period(
        entry
    )
    finding = Finding(polish_phrase(name, MAX_PHASE_NAME_LENGTH), text, entry.page)

    mentions = next(filter(None, map(dates.find_dates, _get_context(entry))), [])
    if not mentions:
        return finding
    first_day, last_day = mentions[0].first_day, mentions[:2][-1].last_day
    return replace(
        finding, start_date=first_day if first_day < last_day else None, end_date=last_day
    )


def _remove_times(text: str) -> str:
    """Return the name in text, without its number, its dates and its description."""
    match = _PREFIX_TERMS.match(text)
    # "Phase 2 completion" has no name besides its number.
    if match and fold_text(text[match.end() :]) not in _STATE_WORDS:
        text = text[match.end() :]
    if text.startswith("("):
        text = text[1:].replace(")", "", 1)
    if match := _SUFFIX_TERMS.search(text[:200]):
        text = text[: match.start()]
    label, body = split_label(text, "")
    return shorten_phrase(label or body, _MAX_NAME_WORD_COUNT) if get_content_words(text) else ""


def _name_period(entry: Entry) -> str:
    """Name an entry such as "Week 3" after the work below it."""
    period = entry.name.partition(" (")[0].rstrip(": ")
    nodes = [] if entry.row else entry.node.walk_descendants()
    work = [_remove_times(node.text) for node in nodes if node.text and not node.subject.is_exact]
    work = [text for text in work if text]
    if len(work) == 1 or (work and entry.node.children[0].kind == NodeKind.HEADING):
        return work[0]
    return f"{period}: {work[0]}" if work else period
