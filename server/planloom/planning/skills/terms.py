"""Finds known terms in text, whatever their case, accents, hyphens and plural endings."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache

# The optional parts keep ".NET", "C++" and "C#" apart from "net" and "C".
WORD_PATTERN = re.compile(r"(?:(?<!\w)\.(?=(?i:net)\b))?[^\W_]+(?:\+\+|#)?")


def normalize_word(word: str) -> str:
    letters = unicodedata.normalize("NFKD", word.casefold())
    stem = "".join(letter for letter in letters if not unicodedata.combining(letter))
    if len(stem) > 4 and stem.endswith("ies"):
        return stem[:-3] + "y"
    if len(stem) > 3 and stem.endswith("s") and not stem.endswith("ss"):
        stem = stem[:-1]
    return stem[:-1] if len(stem) > 5 and stem.endswith("e") else stem


@lru_cache(maxsize=20_000)
def _split_token(token: str) -> tuple[str, ...]:
    return tuple(map(normalize_word, WORD_PATTERN.findall(unicodedata.normalize("NFC", token))))


def split_words(text: str) -> list[str]:
    return [word for token in text.split() for word in _split_token(token)]


@lru_cache(maxsize=2_000)
def create_term_key(text: str) -> str:
    """Return the same key for "Back-end", "back end" and "backends"."""
    return normalize_word("".join(WORD_PATTERN.findall(unicodedata.normalize("NFC", text))))


class TermIndex:
    def __init__(self, terms: Iterable[str]) -> None:
        self._keys: dict[tuple[str, ...], str] = {}
        self._max_word_counts: dict[str, int] = {}
        for term in terms:
            key = create_term_key(term)
            for words in (tuple(split_words(term)), (key,)):
                if words:
                    self._keys[words] = key
                    word_count = max(len(words), self._max_word_counts.get(words[0], 0))
                    self._max_word_counts[words[0]] = word_count

    def find_terms(self, words: Sequence[str]) -> Iterator[tuple[str, int, int]]:
        """Yield the key, start and end of each term in words. The longest term wins an overlap."""
        next_start = 0
        for start, word in enumerate(words):
            if word not in self._max_word_counts or start < next_start:
                continue
            for end in range(min(len(words), start + self._max_word_counts[word]), start, -1):
                if key := self._keys.get(tuple(words[start:end])):
                    yield key, start, end
                    next_start = end
                    break
