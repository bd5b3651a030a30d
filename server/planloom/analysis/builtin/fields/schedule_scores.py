"""Scores the evidence that a list, a table or a series is the project's schedule."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from planloom.analysis.builtin.entries import Entry
from planloom.analysis.builtin.fields.phase_names import (
    PHASE_LABEL_EXPRESSION,
    PHASE_NUMBER_EXPRESSION,
    get_full_text,
)
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import count_words, get_content_words, starts_with_verb
from planloom.analysis.builtin.table_rows import PHASE_COLUMN_TERMS, WORK_COLUMN_TERMS, find_column
from planloom.analysis.builtin.times import TIME_HEADER_TERMS, TIME_TERMS
from planloom.analysis.builtin.topics import SCHEDULE_TOPICS, Subject, Topic
from planloom.analysis.builtin.vocabulary import Terms

MIN_PHASE_COUNT = 2
MIN_SCORE = 3.0
# No weaker source is searched once a candidate has this score.
SUFFICIENT_SCORE = 4.5

_WORK_TERMS = Terms(r"\b(?:<phases.early>|<phases.middle>|<phases.late>)|^\w{3,}ing\b")
_CUE_TERMS = Terms(
    r"\b(?:<phases.early>|<phases.middle>|20\d\d|\d\d?/\d|q[1-4]"
    r"|(?:<dates.months>|<numbered.periods>|<columns.phases>|<columns.work>|<columns.times>)\b)"
)
_EARLY_TERMS = Terms(r"\b<phases.early>")
_LATE_TERMS = Terms(r"\b<phases.late>")
_PHASE_TERMS = Terms(
    rf"\b{PHASE_LABEL_EXPRESSION}|\b<phases.kinds>(?: ?[:(–—-]|$)"
    r"|^<phases.kinds> "
)
_PART_TERMS = Terms(rf"{PHASE_LABEL_EXPRESSION}|<numbered.periods>{PHASE_NUMBER_EXPRESSION}")
_UNRELATED_TERMS = Terms(r"\b(?:<phases.procurement>|<phases.unrelated>)\b")
_PERIOD_COLUMN_TERMS = Terms(r"<numbered.periods>\b")
_UNRELATED_COLUMN_TERMS = Terms(r"\b<columns.records>\b|^<columns.risks>\b")
_HISTORY_TERMS = Terms(r"\b<lead_ins.history>\b")
_METHOD_TERMS = Terms(r"\b<lead_ins.method>\b")
_OTHER_LIST_TOPICS = (
    frozenset(Topic) - SCHEDULE_TOPICS - {Topic.ACTIVITIES, Topic.OVERVIEW, Topic.TITLE}
)
_MAX_DETAIL_LENGTH = 80
_MAX_WORK_OFFSET = 45
_MAX_TIME_CELL_LENGTH = 50
_MAX_NAME_WORD_COUNT = 15
_MIN_SIGNIFICANT_RATIO = 0.35
_SAMPLE_SIZE = 8


@dataclass(frozen=True, slots=True)
class Schedule:
    """A candidate. header is that of the table column that names the entries. is_partial means
    that the entries leave out some of their series or list, and is_restated that an earlier series
    has the same numbers."""

    entries: list[Entry]
    header: str = ""
    is_partial: bool = False
    is_restated: bool = False


def score_schedule(schedule: Schedule) -> float:
    if len(schedule.entries) < MIN_PHASE_COUNT:
        return 0
    return sum(collect_evidence(schedule).values())


def collect_evidence(schedule: Schedule) -> dict[str, float]:
    """Return the points for each kind of evidence. Their sum is the score."""
    entries = schedule.entries
    sample = entries[:: 1 + (len(entries) - 1) // _SAMPLE_SIZE]
    headers = entries[0].row.headers if entries[0].row else []

    def measure_ratio(predicate: Callable[[Entry], object]) -> float:
        return sum(bool(predicate(entry)) for entry in sample) / len(sample)

    def measure_majority(predicate: Callable[[Entry], object]) -> float:
        ratio = measure_ratio(predicate)
        return ratio if ratio >= _MIN_SIGNIFICANT_RATIO else 0

    heading = _score_heading(entries[0].node)
    times = max(measure_majority(_has_time), 0.75 * any(map(TIME_HEADER_TERMS.search, headers)))
    column = _score_columns(schedule.header, headers, is_dated_section=heading >= 2 and times > 0)
    numbering = 3 * measure_ratio(_is_named_phase)
    periods = 1.5 * measure_majority(lambda entry: _PART_TERMS.match(entry.name))
    names = sorted([max(heading, 0), max(column, 0), max(numbering, periods)])
    return {
        # A heading, a column header and numbering are redundant evidence.
        "named as phases": names[2] + (names[0] + names[1]) / 3,
        "named as something else": (min(heading, 0) + min(column, 0)) * (1 - numbering / 3),
        "times": 2 * times,
        "steps": 0.4 * (measure_majority(_is_numbered) + measure_majority(_is_described)),
        "work": 1.5 * measure_ratio(lambda entry: is_work(_get_work_text(entry))),
        "lifecycle order": _has_lifecycle_order(entries)
        * (0.75 + 1.5 * measure_majority(_is_stage_name)),
        "unrelated items": -6 * measure_majority(_is_unrelated),
        "prose": -measure_majority(lambda entry: count_words(entry.name) > _MAX_NAME_WORD_COUNT),
        "length": min(len(entries), 7) / 8 - 0.5 - (len(entries) > 20) / 2,
        "neither named nor timed": -0.5 * (not names[2] and times < 1),
        "partial series": -1.5 * schedule.is_partial,
        "restated series": -1.0 * schedule.is_restated,
    }


def has_cue(texts: Iterable[str]) -> bool:
    """Return whether the first texts of a candidate make it worth the cost of scoring."""
    return bool(_CUE_TERMS.search(" | ".join(text[:_MAX_DETAIL_LENGTH] for text in texts)))


def is_work(text: str) -> bool:
    return starts_with_verb(text) or bool(_WORK_TERMS.search(text[:_MAX_WORK_OFFSET]))


def get_time_texts(entry: Entry) -> list[str]:
    """Return the texts that can state when entry takes place."""
    if entry.row:
        texts = [cell.text for cell in entry.row.cells]
        short_texts = [text for text in texts if len(text) <= _MAX_TIME_CELL_LENGTH]
        return [" | ".join(short_texts), *(text for text in texts if text not in short_texts)]
    details = [
        child.text
        for index, child in enumerate(entry.node.children)
        if len(child.text) < _MAX_DETAIL_LENGTH
        and (index < 2 or (child.label and TIME_HEADER_TERMS.search(child.label)))
    ]
    texts = [get_full_text(entry), entry.node.text, " | ".join(details)]
    return list(filter(None, dict.fromkeys(texts)))


def _score_heading(node: Node) -> float:
    """Score the nearest heading or list introduction above node that has a subject."""
    # Each heading or list item in between makes node a detail of something else.
    distance = 0
    for ancestor in node.walk_ancestors():
        topics = ancestor.subject.topics
        if _PART_TERMS.match(ancestor.text) and ancestor.index > 1:
            return -1.5
        if topics & SCHEDULE_TOPICS:
            is_plain_list = ancestor is node.parent and node.kind == NodeKind.LIST_ITEM
            return _score_schedule_heading(ancestor.subject, is_plain_list) / (1 + distance)
        if ancestor.kind == NodeKind.HEADING and _METHOD_TERMS.search(ancestor.text[:40]):
            return 1.25 if distance <= 1 else 0
        if not distance and (
            topics & _OTHER_LIST_TOPICS or _HISTORY_TERMS.search(ancestor.text[:40])
        ):
            return -2.5
        if topics and ancestor.kind == NodeKind.HEADING:
            return 0
        distance += ancestor.kind != NodeKind.PARAGRAPH
    return 0


def _score_schedule_heading(subject: Subject, is_plain_list: bool) -> float:
    if Topic.MILESTONES in subject.topics:
        return 3.4 if subject.is_exact else 2.6
    if Topic.GOALS in subject.topics:
        return 0
    if not subject.is_exact or Topic.OTHER in subject.topics:
        return 1.25
    # The paragraphs, tables and subsections of a plan are often about something else.
    return 3.4 if is_plain_list else 2


def _score_columns(header: str, headers: list[str], is_dated_section: bool) -> float:
    """A column such as "Version" or "Role" counts against a table that nothing else supports."""
    if find_column([header], PHASE_COLUMN_TERMS):
        return 3
    is_work_column = bool(WORK_COLUMN_TERMS.search(header))
    if not (is_work_column or is_dated_section) and any(
        map(_UNRELATED_COLUMN_TERMS.search, headers)
    ):
        return -2
    if any(map(PHASE_COLUMN_TERMS.search, headers[:3])) or any(
        map(_PERIOD_COLUMN_TERMS.match, headers[:1])
    ):
        return 2
    return 1 if is_work_column else 0


def _is_named_phase(entry: Entry) -> bool:
    texts = [entry.name, entry.row.cells[0].text if entry.row else entry.node.text]
    return any(_PHASE_TERMS.search(text[:40]) for text in set(texts))


def _has_time(entry: Entry) -> bool:
    """Return False for a time in the middle of a sentence, which is usually not the entry's own."""
    return any(
        TIME_TERMS.search(text)
        if entry.row or len(text) < _MAX_DETAIL_LENGTH
        else TIME_TERMS.search(f"{text[:40]} {text[-30:]}")
        for text in get_time_texts(entry)
    )


def _get_work_text(entry: Entry) -> str:
    """Return the name of entry, or what follows a name that is only a number or a time."""
    if _PART_TERMS.match(entry.name) or TIME_TERMS.match(entry.name):
        details = [child.text for child in entry.node.children[:2]]
        return " ".join([entry.description or entry.name, *details])
    return entry.name


def _is_stage_name(entry: Entry) -> bool:
    """Return whether the name has only words such as "Design and development"."""
    words = get_content_words(entry.name)
    return bool(words) and all(map(_WORK_TERMS.match, words))


def _has_lifecycle_order(entries: list[Entry]) -> bool:
    """Return whether entries lead from preparation to completion."""
    return (
        len(entries) > MIN_PHASE_COUNT
        and bool(_EARLY_TERMS.search(_get_work_text(entries[0])))
        and any(_LATE_TERMS.search(_get_work_text(entry)) for entry in entries[-2:])
    )


def _is_unrelated(entry: Entry) -> bool:
    """Return whether entry is a step of a tender, a holiday, a person or a section's name."""
    if entry.name.endswith("?") or _UNRELATED_TERMS.search(
        get_full_text(entry)[:_MAX_DETAIL_LENGTH]
    ):
        return True
    return (
        entry.node.kind == NodeKind.HEADING
        and entry.node.subject.is_exact
        and not (_is_named_phase(entry) or is_work(entry.name))
    )


def _is_numbered(entry: Entry) -> bool:
    block = entry.node.block
    return entry.node.kind == NodeKind.LIST_ITEM and bool(block and block.is_numbered)


def _is_described(entry: Entry) -> bool:
    return entry.node.kind != NodeKind.HEADING and bool(entry.description)
