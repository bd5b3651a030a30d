"""Finds title candidates in prose, for a document whose headings do not name the project."""

import re
from collections import defaultdict
from collections.abc import Iterator
from enum import Enum, auto
from itertools import islice

from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.fields.names import (
    CAMEL_CASE_PATTERN,
    get_subject_words,
    is_generic,
    names_product,
)
from planloom.analysis.builtin.fields.title_evidence import BodyText, TitleCandidate
from planloom.analysis.builtin.phrases import count_words, split_sentences
from planloom.analysis.builtin.vocabulary import FUNCTION_WORDS, Terms, fold_text

_PROPER_NAME_PATTERN = re.compile(
    r'[“"«] ?(?P<quoted>[A-Z][^“”"»]{2,60}?)[,.]? ?[”"»]'
    r"|\b(?:[A-Z]|[a-z]+[A-Z])[\w’-]*(?:\.[a-zA-Z]+)?"
    r"(?: (?:(?:and|of|&|d[eu]s?|del|de la) )?(?:[A-Z][\w’-]*|\([A-Z]+\)))*"
)
_OPENER_TERMS = Terms(r"(?:<titles.articles>|<sentences.continuation>|<titles.pronouns>)(?: |$)")
_NAMING_TERMS = Terms(r"\b<titles.naming> $")
_APPOSITION_TERMS = Terms(r"\b<titles.apposition> $")
_DEFINITION_TERMS = Terms(
    r"(?:\.? <titles.definition>|(?:,| ?[:–—]) <sentences.article>) (?:\S+ ){0,6}\w+"
)
_PREDICATE_TERMS = Terms(r" <titles.predicates>\b")
_SUBJECT_TERMS = Terms(r"\b<titles.subject> (?=\w)")
_SUBJECT_END_TERMS = Terms(r"[,;:] |[.!?:]$| \(| [–—-] | (?=<titles.clauses> )|$")
_CREATION_TERMS = Terms(r"<titles.creation> <sentences.article> ")
_PROJECT_TERMS = Terms(r"\b(?:<sentences.description>|<sentences.stated_goal>)\b")
_CONTEXT_LENGTH = 40
_MIN_STATEMENT_WORD_COUNT = 7
_MAX_STATEMENT_COUNT = 40
_MAX_PARAGRAPH_LENGTH = 4000
_MIN_SUBJECT_WORD_COUNT = 3
_MAX_SUBJECT_LENGTH = 120


class _Cue(Enum):
    """Evidence that a capitalized phrase is the project's name."""

    NAMING = auto()
    DEFINITION = auto()
    PRODUCT_DEFINITION = auto()
    APPOSITION = auto()
    PREDICATE = auto()
    QUOTES = auto()
    CAMEL_CASE = auto()
    PRODUCT = auto()


_CUE_WEIGHTS = {
    _Cue.NAMING: 3.0,
    _Cue.DEFINITION: 1.5,
    _Cue.PRODUCT_DEFINITION: 1.0,
    _Cue.APPOSITION: 0.8,
    _Cue.PREDICATE: 0.8,
    _Cue.QUOTES: 0.8,
    _Cue.CAMEL_CASE: 1.0,
    _Cue.PRODUCT: 1.2,
}
_MIN_NAME_WEIGHT = 1.0
_MENTION_WEIGHT = 3.0
_NAME_RELEVANCE_WEIGHT = 1.0
_SUBJECT_BASE_SCORE = 1.0
_SUBJECT_RELEVANCE_WEIGHT = 2.0
_PROJECT_STATEMENT_WEIGHT = 0.8
_PRODUCT_WEIGHT = 0.4
_POSITION_PENALTY = 0.04


def find_prose_names(body: BodyText, goals: list[Finding]) -> Iterator[TitleCandidate]:
    """Yield the names and the subjects in the first goal and sentences, and that goal itself."""
    sentences = (
        Finding(text, text, block.first.page)
        for block in body.blocks
        if count_words(block.text) >= _MIN_STATEMENT_WORD_COUNT
        for text in split_sentences(block.text[:_MAX_PARAGRAPH_LENGTH])
    )
    statements = [*goals[:1], *islice(sentences, _MAX_STATEMENT_COUNT)]
    yield from _find_proper_names(statements, body)
    yield from _find_subjects(statements, body)
    for goal in goals[:1]:
        verb = _CREATION_TERMS.match(goal.text)
        subject = goal.text[verb.end() if verb else 0 :]
        yield TitleCandidate(subject, goal.quote, goal.page, _score_subject(subject, body))


def _find_proper_names(statements: list[Finding], body: BodyText) -> Iterator[TitleCandidate]:
    first_indexes: dict[str, int] = {}
    cues: defaultdict[str, set[_Cue]] = defaultdict(set)
    for index, statement in enumerate(statements):
        for match in _PROPER_NAME_PATTERN.finditer(statement.text):
            name = match["quoted"] or match[0].removesuffix("’s").removesuffix(" Inc")
            if not match["quoted"] and (opener := _OPENER_TERMS.match(name)):
                name = name[opener.end() :]
            if get_subject_words(name):
                first_indexes.setdefault(name, index)
                cues[name].update(_find_cues(name, match))
    for name, index in first_indexes.items():
        weight = sum(_CUE_WEIGHTS[cue] for cue in cues[name])
        if weight >= _MIN_NAME_WEIGHT and not is_generic(name):
            score = (
                weight
                + _MENTION_WEIGHT * body.measure_mentions(name)
                + _NAME_RELEVANCE_WEIGHT * body.measure_relevance(name)
                - _POSITION_PENALTY * index
            )
            yield TitleCandidate(name, statements[index].quote, statements[index].page, score)


def _find_cues(name: str, match: re.Match[str]) -> set[_Cue]:
    before = match.string[max(match.start() - _CONTEXT_LENGTH, 0) : match.start()]
    after = match.string[match.end() : match.end() + 3 * _CONTEXT_LENGTH]
    is_apposition = after.startswith(",")
    can_be_defined = before if is_apposition else count_words(before) < 4
    definition = _DEFINITION_TERMS.match(after) if can_be_defined else None
    defines_product = definition and names_product(definition[0])
    evidence = {
        _Cue.NAMING: _NAMING_TERMS.search(before),
        _Cue.DEFINITION: defines_product or (definition and not is_apposition),
        _Cue.PRODUCT_DEFINITION: defines_product,
        _Cue.APPOSITION: _APPOSITION_TERMS.search(before),
        _Cue.PREDICATE: _PREDICATE_TERMS.match(after),
        _Cue.QUOTES: match["quoted"],
        _Cue.CAMEL_CASE: CAMEL_CASE_PATTERN.search(name),
        _Cue.PRODUCT: count_words(name) > 2 and names_product(name),
    }
    return {cue for cue, is_present in evidence.items() if is_present}


def _find_subjects(statements: list[Finding], body: BodyText) -> Iterator[TitleCandidate]:
    """Yield what statements say is to be made: "ferry timetable" in "build a ferry timetable"."""
    for index, statement in enumerate(statements):
        match = _SUBJECT_TERMS.search(statement.text)
        if match and (subject := _read_subject(statement.text[match.end() :])):
            is_about_project = not index or _PROJECT_TERMS.search(statement.text[: match.end()])
            score = (
                _score_subject(subject, body)
                + _PROJECT_STATEMENT_WEIGHT * bool(is_about_project)
                + _PRODUCT_WEIGHT * names_product(subject)
                - _POSITION_PENALTY * index
            )
            yield TitleCandidate(subject, statement.quote, statement.page, score)


def _score_subject(subject: str, body: BodyText) -> float:
    return _SUBJECT_BASE_SCORE + _SUBJECT_RELEVANCE_WEIGHT * body.measure_relevance(subject)


def _read_subject(text: str) -> str:
    """Return the start of text up to the first end of a clause at which it is specific."""
    subject = ""
    for end in _SUBJECT_END_TERMS.finditer(text):
        phrase = text[: end.start()]
        if len(phrase) > _MAX_SUBJECT_LENGTH:
            break
        word_count = len(get_subject_words(phrase))
        if word_count and fold_text(phrase.rpartition(" ")[2]) not in FUNCTION_WORDS:
            subject = phrase
            if word_count >= _MIN_SUBJECT_WORD_COUNT or end[0] != " ":
                break
    return subject
