"""Extracts the project's phases or milestones with their dates."""

from collections import Counter
from dataclasses import replace

from planloom.analysis.builtin.dates import DateReader
from planloom.analysis.builtin.entries import (
    NUMBER_EXPRESSION,
    Entry,
)
from planloom.analysis.builtin.fields.findings import Finding, remove_duplicates
from planloom.analysis.builtin.fields.schedule_scores import (
    MIN_PHASE_COUNT,
    PHASE_NUMBER_EXPRESSION,
    get_time_texts,
)
from planloom.analysis.builtin.fields.schedules import find_schedule
from planloom.analysis.builtin.layout.headings import split_label
from planloom.analysis.builtin.layout.nodes import NodeKind
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
    polish_phrase,
    shorten_phrase,
)
from planloom.analysis.builtin.sections import (
    Sections,
)
from planloom.analysis.builtin.table_rows import TableRow, find_column
from planloom.analysis.builtin.times import TIME_EXPRESSION, TIME_RANGE_EXPRESSION
from planloom.analysis.builtin.vocabulary import Terms, fold_text, get_words
from planloom.analysis.schemas import MAX_PHASE_NAME_LENGTH

_SEPARATOR = r"[ :,.|–—-]"
_PREFIX_TERMS = Terms(
    rf"(?:(?:<numbered.phases>{PHASE_NUMBER_EXPRESSION}|(?:<dates.prepositions> )?{TIME_RANGE_EXPRESSION}"
    rf"|\([^()]{{0,20}}{TIME_EXPRESSION}[^()]{{0,30}}\)){_SEPARATOR}*)+"
)
_SUFFIX_TERMS = Terms(
    rf" ?[(\[][^()]{{0,20}}?{TIME_EXPRESSION}| ?\(<numbered.phases>{NUMBER_EXPRESSION}\)"
    rf"|{_SEPARATOR}+(?:<dates.prepositions>:? )*{TIME_RANGE_EXPRESSION}(?= ?[:.(–—-]|$)"
)
_STATE_WORDS = get_words("words.states")
_NUMBER_ONLY_TERMS = Terms(rf"<numbered.phases>s?{NUMBER_EXPRESSION}(?: \w+)?")
_DESCRIPTION_COLUMN_TERMS = Terms(r"\b<columns.names>\b")
_MAX_NAME_WORD_COUNT = 12


def extract_phases(sections: Sections, dates: DateReader) -> list[Finding]:
    """Read one schedule, because a document often states the same one in several forms."""
    entries = find_schedule(sections)
    # A label that several entries share, such as a team's name, does not tell them apart.
    label_counts = Counter(entry.name for entry in entries)
    phases = remove_duplicates(
        _convert_entry(entry, dates, has_shared_label=label_counts[entry.name] > 1)
        for entry in entries
    )
    return phases if len(phases) >= MIN_PHASE_COUNT else []


def _convert_entry(entry: Entry, dates: DateReader, has_shared_label: bool) -> Finding:
    text = f"{entry.name}: {entry.description}" if entry.description else entry.name
    name = _remove_times(entry.description or text if has_shared_label else text)
    name = name or _name_period(entry)
    if entry.row and _NUMBER_ONLY_TERMS.fullmatch(name):
        name = _add_row_description(name, entry.row)
    finding = Finding(polish_phrase(name, MAX_PHASE_NAME_LENGTH), text, entry.page)

    mentions = next(filter(None, map(dates.find_dates, get_time_texts(entry))), [])
    if not mentions:
        return finding
    # A row's dates include those of the rows nested in it. Later dates in a text are often asides.
    mentions = mentions if entry.row else mentions[:2]
    first_day = min(mention.first_day for mention in mentions)
    last_day = max(mention.last_day for mention in mentions)
    return replace(
        finding, start_date=first_day if first_day < last_day else None, end_date=last_day
    )


def _add_row_description(name: str, row: TableRow) -> str:
    """Say what a row named "Phase 2 completion" is about, if it has a description column."""
    for index in find_column(row.headers, _DESCRIPTION_COLUMN_TERMS):
        description = _remove_times(row.cells[index].text)
        if description and description != name:
            return f"{name}: {description}"
    return name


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
    has_words = any(not word.isdecimal() for word in get_content_words(text))
    return shorten_phrase(label or body, _MAX_NAME_WORD_COUNT) if has_words else ""


def _name_period(entry: Entry) -> str:
    """Name an entry such as "Week 3" after the work below it."""
    period = entry.name.partition(" (")[0].rstrip(": ")
    nodes = [] if entry.row else entry.node.walk_descendants()
    # A label of one word, such as a person's name, does not say what the work is.
    work = [
        _remove_times(node.body if count_words(node.label) == 1 else node.text)
        for node in nodes
        if node.text and not node.subject.is_exact
    ]
    work = [text for text in work if text]
    if len(work) == 1 or (work and entry.node.children[0].kind == NodeKind.HEADING):
        return work[0]
    return f"{period}: {work[0]}" if work else period
