"""Reads the phases that a document states in sentences."""

from collections.abc import Iterator

from planloom.analysis.builtin.entries import Entry
from planloom.analysis.builtin.fields.findings import find_complements
from planloom.analysis.builtin.fields.phase_names import PHASE_LABEL_EXPRESSION
from planloom.analysis.builtin.fields.schedule_scores import MIN_PHASE_COUNT
from planloom.analysis.builtin.layout.nodes import Node, NodeKind
from planloom.analysis.builtin.phrases import split_enumeration
from planloom.analysis.builtin.sections import Sections, Sentence, get_sentences
from planloom.analysis.builtin.times import TIME_ONLY_TERMS, TIME_RANGE_EXPRESSION, TIME_TERMS
from planloom.analysis.builtin.topics import SCHEDULE_TOPICS, Topic
from planloom.analysis.builtin.vocabulary import Terms

_ORDINAL_TERMS = Terms(r"\b<sentences.phase> ")
_ENUMERATION_TERMS = Terms(r"\b<sentences.phase_list> ")
# Without a comma before it, the last conjunction separates the last two names.
_SEPARATOR_TERMS = Terms(
    r"(?:(?P<last>, <sentences.conjunction> | <sentences.conjunction> (?!.*,))|, )(?![^(]*\))"
)
_LABELLED_TERMS = Terms(rf"{PHASE_LABEL_EXPRESSION} ?[:(–—-]")
_TIMED_TERMS = Terms(rf"(?:<dates.prepositions> )+(?:{TIME_RANGE_EXPRESSION}|<dates.months>\b),? ")


def read_prose_schedule(sections: Sections) -> list[Entry]:
    """Return the first sentences that name several phases, each with a number or a time."""
    for section in sections.find_sections(*SCHEDULE_TOPICS, Topic.ACTIVITIES, Topic.SCOPE):
        is_schedule = not SCHEDULE_TOPICS.isdisjoint(section.subject.topics)
        for phrases in _find_phrases(get_sentences(section), is_schedule):
            if len(phrases) >= MIN_PHASE_COUNT:
                return list(map(_create_entry, phrases))
    return []


def _create_entry(phrase: Sentence) -> Entry:
    """Give the phrase a node of its own, so that it does not take its paragraph's dates."""
    node = Node(NodeKind.PARAGRAPH, phrase.text, phrase.node.page)
    return Entry(phrase.text, "", node.page, node)


def _find_phrases(sentences: list[Sentence], is_schedule: bool) -> Iterator[list[Sentence]]:
    yield find_complements(sentences, _ORDINAL_TERMS)
    yield [sentence for sentence in sentences if _LABELLED_TERMS.match(sentence.text)]
    for complement in find_complements(sentences, _ENUMERATION_TERMS):
        yield [Sentence(text, complement.node) for text in _split_names(complement.text)]
    if is_schedule:
        yield [sentence for sentence in sentences if _TIMED_TERMS.match(sentence.text)]
        for sentence in sentences:
            phrases = [Sentence(text, sentence.node) for text in _split_names(sentence.text)]
            if len(_select_dated(phrases)) == len(phrases):
                yield phrases
        yield _select_dated(sentences)


def _select_dated(phrases: list[Sentence]) -> list[Sentence]:
    """Return none if only two have a time, because those state the project's start and end."""
    dated = [
        phrase
        for phrase in phrases
        if TIME_TERMS.search(phrase.text) and not TIME_ONLY_TERMS.fullmatch(phrase.text)
    ]
    return dated if len(dated) > MIN_PHASE_COUNT and len(dated) > len(phrases) / 2 else []


def _split_names(text: str) -> list[str]:
    if len(names := split_enumeration(text, splits_phrases=False)) > 1:
        return names
    names, start = [], 0
    for separator in _SEPARATOR_TERMS.finditer(text):
        names.append(text[start : separator.start()])
        start = separator.end()
        if separator["last"]:
            break
    return [*names, text[start:]]
