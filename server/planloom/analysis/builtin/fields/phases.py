"""Extracts the project's phases or milestones with their dates."""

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
from planloom.analysis.builtin.layout.outline import Node
from planloom.analysis.builtin.phrases import get_content_words, polish_phrase, shorten_phrase
from planloom.analysis.builtin.sections import Sections, compile_numbered_terms, get_sentences
from planloom.analysis.builtin.table_rows import find_column, get_headers
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms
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
_PROJECT_DATE_TERMS = Terms(r"<dates.deadline>|<dates.start>")
_MAX_NAME_WORD_COUNT = 12
_MIN_PHASE_COUNT = 2


def extract_phases(sections: Sections, dates: DateReader) -> list[Finding]:
    """Read one schedule, because a document often states the same one in several forms."""
    for entries in _find_schedules(sections):
        phases = remove_duplicates(
            _convert_entry(entry, dates)
            for entry in entries
            if not _PROJECT_DATE_TERMS.fullmatch(entry.name)
        )
        if len(phases) >= _MIN_PHASE_COUNT:
            return phases
    return []


def _find_schedules(sections: Sections) -> Iterator[list[Entry]]:
    """Yield the candidate lists of phases, the most reliable first."""
    for topic in (Topic.MILESTONES, Topic.SCHEDULE):
        for section in sections.find_sections(topic):
            numbered = [
                node for node in section.walk_descendants() if _NUMBERED_TERMS.match(node.text)
            ]
            yield _select_series(numbered)
            yield collect_entries(section, _RULES)
    for table in sections.tables:
        if find_column(get_headers(table)[:2], _COLUMN_TERMS):
            yield read_entries(table, _RULES)
    yield _select_series(sections.find_numbered(_NUMBERED_TERMS))
    for section in sections.find_sections(Topic.MILESTONES, Topic.SCHEDULE, is_exact=False):
        yield collect_entries(section, _RULES)
    for section in sections.find_sections(Topic.MILESTONES, Topic.SCHEDULE, Topic.ACTIVITIES):
        complements = find_complements(get_sentences(section), _ORDINAL_TERMS)
        yield [Entry(phase.text, "", phase.node.page, phase.node) for phase in complements]


def _select_series(nodes: list[Node]) -> list[Entry]:
    """Return the first node of each number, in the first series such as "Phase 1", "Phase 2"."""
    series: dict[str, dict[str, Node]] = {}
    for node in nodes:
        if match := _NUMBERED_TERMS.match(node.text):
            series.setdefault(match["word"], {}).setdefault(match["number"].strip(), node)
    for members in series.values():
        if len(members) >= _MIN_PHASE_COUNT:
            return [create_entry(node) for node in members.values()]
    return []


def _convert_entry(entry: Entry, dates: DateReader) -> Finding:
    text = f"{entry.name}: {entry.description}" if entry.description else entry.name
    name = _remove_times(text) or _find_name_below(entry) or entry.name.partition(" (")[0]
    finding = Finding(polish_phrase(name, MAX_PHASE_NAME_LENGTH), text, entry.page)

    if entry.row:
        sources = [" | ".join(cell.text for cell in entry.row.cells)]
    else:
        sources = [text, *(child.text for child in entry.node.children[:2] if len(child.text) < 80)]
    mentions = next(filter(None, map(dates.find_dates, sources)), [])
    if not mentions:
        return finding
    first_day, last_day = mentions[0].first_day, mentions[:2][-1].last_day
    return replace(
        finding, start_date=first_day if first_day < last_day else None, end_date=last_day
    )


def _remove_times(text: str) -> str:
    """Return the name in text, without its number, its dates and its description."""
    if match := _PREFIX_TERMS.match(text):
        text = text[match.end() :]
    if text.startswith("("):
        text = text[1:].replace(")", "", 1)
    if match := _SUFFIX_TERMS.search(text[:200]):
        text = text[: match.start()]
    label, body = split_label(text, "")
    return shorten_phrase(label or body, _MAX_NAME_WORD_COUNT) if get_content_words(text) else ""


def _find_name_below(entry: Entry) -> str:
    """Name an entry such as "Week 3" after its only line of content."""
    children = entry.node.children
    return _remove_times(children[0].text) if len(children) == 1 and not entry.row else ""
