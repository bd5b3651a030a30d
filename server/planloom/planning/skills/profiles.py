"""Splits a member's free-text skills and job title into single skills."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

from planloom.planning.schemas import TeamMember
from planloom.planning.skills.terms import WORD_PATTERN, create_term_key, split_words
from planloom.planning.skills.vocabulary import load_vocabulary

MAX_LABEL_LENGTH = 40
_MAX_PHRASE_WORD_COUNT = 3
_SEPARATOR = re.compile(
    r"[,;/|\n•·():，、]|\s[&+\-–—]\s|\.(?:\s|$)|\s(?:and|or|y|et|ou)\s", re.IGNORECASE
)
_NEGATION = re.compile(r"(?:no|not|never|except|sin|pas|sans)\s(?!code|sql)", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Skill:
    term: str
    label: str
    """The member's own words for the skill."""
    is_job_title: bool


def parse_skills(member: TeamMember) -> list[Skill]:
    return [
        Skill(term, label[:MAX_LABEL_LENGTH], is_job_title)
        for text, is_job_title in ((member.skills, False), (member.job_title, True))
        for phrase in _SEPARATOR.split(unicodedata.normalize("NFC", text))
        for term, label in _parse_phrase(phrase.strip(" \t\r-*\"'"), is_job_title)
    ]


def _parse_phrase(phrase: str, is_job_title: bool) -> Iterator[tuple[str, str]]:
    """Yield the term and label of each known term in phrase, and of each other subject word."""
    if _NEGATION.match(phrase):
        return
    vocabulary = load_vocabulary()
    spans = [match.span() for match in WORD_PATTERN.finditer(phrase)]
    words = split_words(phrase)
    known_terms = list(vocabulary.index.find_terms(words))
    is_single_skill = is_job_title or (
        len(words) <= _MAX_PHRASE_WORD_COUNT and len(known_terms) <= 1
    )
    unknown_positions = set(range(len(words)))
    for term, start, end in known_terms:
        unknown_positions -= set(range(start, end))
        # In "React developer" and "database design", the specific term says what the member knows.
        if term not in vocabulary.ambiguous_terms or len(known_terms) != 2 or start == 0:
            yield term, phrase if is_single_skill else phrase[spans[start][0] : spans[end - 1][1]]
    for position in sorted(unknown_positions):
        word = phrase[slice(*spans[position])]
        is_subject = len(word) > 2 and not word.isdigit()
        if is_subject and words[position] not in vocabulary.filler_words:
            yield create_term_key(word), phrase if is_single_skill else word
