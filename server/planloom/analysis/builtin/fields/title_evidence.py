"""A possible title, and the evidence that the document's body gives for it."""

import re
from collections import Counter
from dataclasses import dataclass
from functools import cached_property

from planloom.analysis.builtin.fields.names import (
    CAMEL_CASE_PATTERN,
    COURSE_CODE_PATTERN,
    get_name_words,
    get_subject_words,
    is_product_kind,
    names_product,
)
from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.vocabulary import FUNCTION_WORDS, fold_text, get_words

_WORD_PATTERN = re.compile(r"[^\W\d_]{3,}")
_STOP_WORDS = FUNCTION_WORDS | get_words("titles.common")
_MIN_PROSE_LENGTH = 30
_MAX_BODY_LENGTH = 12_000
_STEM_LENGTH = 6
_KEYWORD_COUNT = 48

_VOCABULARY_WEIGHT = 4.6
_MENTION_WEIGHT = 2.5
_PRODUCT_WEIGHT = 0.8
_PRODUCT_KIND_PENALTY = 3.0
_PERSON_PENALTY = 3.0
_COURSE_PENALTY = 1.5


@dataclass(frozen=True, slots=True)
class TitleCandidate:
    """score is the weighted sum of the evidence for name."""

    name: str
    quote: str
    page: int
    score: float


class BodyText:
    """The prose outside the cover. A project's name recurs there, and an author's does not."""

    def __init__(self, blocks: list[Block], cover_indexes: list[int]) -> None:
        self.blocks: list[Block] = []
        length = 0
        for index, block in enumerate(blocks):
            if len(block.text) >= _MIN_PROSE_LENGTH and index not in cover_indexes:
                self.blocks.append(block)
                length += len(block.text)
                if length >= _MAX_BODY_LENGTH:
                    break
        self._text = " " + " ".join([block.text for block in self.blocks])[:_MAX_BODY_LENGTH]
        self._folded_text = fold_text(self._text)

    def score_name(self, name: str, line_text: str, is_person: bool) -> float:
        """Return the evidence for a name in line_text that does not depend on its layout."""
        if is_product_kind(name):
            return -_PRODUCT_KIND_PENALTY
        return (
            _VOCABULARY_WEIGHT * self.measure_vocabulary(name)
            + _MENTION_WEIGHT * self.measure_mentions(name.partition(": ")[0])
            + _PRODUCT_WEIGHT * names_product(name)
            - _PERSON_PENALTY * is_person
            - _COURSE_PENALTY * self.is_course_line(line_text)
        )

    def measure_mentions(self, name: str) -> float:
        """Return from 0 to 1 how often the body has the whole of name.

        Its words can be joined, as in CamelCase. A single capitalized word does not count where it
        is in lowercase.
        """
        spellings = {fold_text(name), fold_text(name).replace(" ", "")}
        count = sum(map(self._folded_text.count, spellings))
        if count and " " not in name and not name.islower():
            count -= self._text.count(name.lower())
        return count / (count + 3)

    def measure_vocabulary(self, name: str) -> float:
        """Return from 0 to 1 how many of name's words the body uses. Repetition adds little."""
        stems = [f" {word[:_STEM_LENGTH]}" for word in get_name_words(name)]
        counts = map(self._folded_text.count, stems)
        return sum(count / (count + 0.5) for count in counts) / (len(stems) + 0.6)

    def measure_relevance(self, text: str) -> float:
        """Return from 0 to 1 the count of text's words, against that of the top two keywords."""
        counts = self._keyword_counts
        top_count = sum(count for _, count in counts.most_common(2))
        return min(sum(counts[word] for word in get_subject_words(text)) / (top_count or 1), 1)

    @cached_property
    def _keyword_counts(self) -> Counter[str]:
        words = _WORD_PATTERN.findall(self._folded_text)
        frequent = Counter(word for word in words if word not in _STOP_WORDS)
        counts: Counter[str] = Counter()
        for word, count in frequent.most_common(_KEYWORD_COUNT):
            counts.update(dict.fromkeys(get_subject_words(word), count))
        return counts

    def _has_lowercase(self, word: str) -> bool:
        return f" {word.lower()[:_STEM_LENGTH]}" in self._text

    def is_personal_name(self, name: str) -> bool:
        """Return whether name is several capitalized words that the body never has in lowercase."""
        words = _WORD_PATTERN.findall(name)
        return (
            len(words) > 1
            and all(word[0].isupper() for word in words)
            and not any(len(word) > 3 and self._has_lowercase(word) for word in words)
            and not (CAMEL_CASE_PATTERN.search(name) or names_product(name))
            and fold_text("".join(words)) not in self._folded_text
        )

    def is_course_line(self, text: str) -> bool:
        """Return whether text has a code such as "CS 410" that the body does not use."""
        code = COURSE_CODE_PATTERN.search(text)
        return code is not None and code[0] not in self._text

    def restore_case(self, name: str) -> str:
        """Return the body's spelling of an uppercase name, if it is capitalized there."""
        for match in re.finditer(rf"\b{re.escape(name)}\b", self._text, re.IGNORECASE):
            if match[0][0].isupper() and match[0].split()[-1][0].isupper():
                return match[0]
        return name
