"""Words an entry of a schedule as the name of a phase."""

from planloom.analysis.builtin.entries import NUMBER_EXPRESSION, Entry
from planloom.analysis.builtin.layout.headings import split_label
from planloom.analysis.builtin.layout.nodes import NodeKind
from planloom.analysis.builtin.phrases import count_words, get_content_words, shorten_phrase
from planloom.analysis.builtin.table_rows import (
    NAME_COLUMN_TERMS,
    TableRow,
    find_column,
    split_cell,
)
from planloom.analysis.builtin.times import TIME_EXPRESSION, TIME_RANGE_EXPRESSION
from planloom.analysis.builtin.vocabulary import Terms

PHASE_NUMBER_EXPRESSION = rf"(?:{NUMBER_EXPRESSION}| <numbered.words>\b)"
# "Phase 2", "Phase two" or "Second phase".
PHASE_LABEL_EXPRESSION = (
    rf"(?:<numbered.phases>s?{PHASE_NUMBER_EXPRESSION}(?:(?:[-–]| ?& ?| and )\d\d?\b(?![/.]\d))?"
    r"|<numbered.ordinals> <numbered.phases>\b)"
)

_SEPARATOR = r"[ :,.|~–—-]"
_PREFIX_TERMS = Terms(
    rf"(?:(?:{PHASE_LABEL_EXPRESSION}|(?:<dates.prepositions>[ -])*{TIME_RANGE_EXPRESSION}"
    rf"|\([^()]{{0,20}}(?:{TIME_EXPRESSION}[^()]{{0,30}}|<numbered.sections> \d)\))"
    rf"{_SEPARATOR}*){{1,4}}"
)
_SUFFIX_TERMS = Terms(
    rf" ?[(\[][^()]{{0,20}}?{TIME_EXPRESSION}| ?\((?:{PHASE_LABEL_EXPRESSION}[ –-]*){{1,2}}\)"
    rf"|{_SEPARATOR}+(?:<dates.prepositions>:?[ -])*{TIME_RANGE_EXPRESSION}(?= ?[:.(–—-]|$)"
)
# "Phase 2 completion" has no name besides its number.
_STATE_TERMS = Terms(rf"{PHASE_LABEL_EXPRESSION} <phases.states>")
_NUMBER_ONLY_TERMS = Terms(rf"{PHASE_LABEL_EXPRESSION}(?: \w+)?")
_SENTENCE_TERMS = Terms(rf"{PHASE_LABEL_EXPRESSION}(?='s | <sentences.auxiliary> )")
_SUBJECT_TERMS = Terms(r"<sentences.planned> ")
_MAX_NAME_WORD_COUNT = 12
_MAX_TITLE_WORD_COUNT = 6


def name_phase(entry: Entry, has_shared_label: bool) -> str:
    if match := _SENTENCE_TERMS.match(entry.name):
        return entry.name[: match.end()]
    text = entry.description if has_shared_label and entry.description else get_full_text(entry)
    name = remove_times(text) or _name_period(entry)
    return _complete_row_name(name, entry.row) if entry.row else name


def get_full_text(entry: Entry) -> str:
    return f"{entry.name}: {entry.description}" if entry.description else entry.name


def remove_times(text: str) -> str:
    """Return the name in text, without its number, its dates and its description."""
    if not _STATE_TERMS.fullmatch(text) and (match := _PREFIX_TERMS.match(text)):
        text = text[match.end() :]
    if match := _SUBJECT_TERMS.match(text):
        text = text[match.end() :]
    if text.startswith("("):
        text = text[1:].replace(")", "", 1)
    if match := _SUFFIX_TERMS.search(text[:200]):
        text = text[: match.start()]
    label, body = split_label(text, "")
    has_words = any(not word.isdecimal() for word in get_content_words(text))
    return shorten_phrase(label or body, _MAX_NAME_WORD_COUNT) if has_words else ""


def _complete_row_name(name: str, row: TableRow) -> str:
    """Join the number of a phase that has no name of its own with its row's description."""
    if _NUMBER_ONLY_TERMS.fullmatch(name):
        for index in find_column(row.headers, NAME_COLUMN_TERMS):
            cell = row.cells[index]
            description = remove_times(split_cell(cell)[0].text) if cell.blocks else ""
            if description and description != name:
                return f"{name}: {description}"
    elif count_words(name) > _MAX_TITLE_WORD_COUNT and _NUMBER_ONLY_TERMS.fullmatch(
        number := row.cells[0].text
    ):
        return f"{number}: {name}"
    return name


def _name_period(entry: Entry) -> str:
    """Name an entry such as "Week 3" after the work below it."""
    period = entry.name.partition(" (")[0].rstrip(": ")
    nodes = [] if entry.row else entry.node.walk_descendants()
    # A label of one word, such as a person's name, does not say what the work is.
    work = [
        remove_times(node.body if count_words(node.label) == 1 else node.text)
        for node in nodes
        if node.text and not node.subject.is_exact
    ]
    work = [text for text in work if text]
    if len(work) == 1 or (work and entry.node.children[0].kind == NodeKind.HEADING):
        return work[0]
    return f"{period}: {work[0]}" if work else period
