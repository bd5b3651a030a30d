"""Loads the terms in languages/ as regular expressions.

The terms of all languages are merged, so a document needs no language detection and can mix them.
"""

import re
import tomllib
import unicodedata
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from pathlib import Path

from planloom.analysis.builtin.alternations import join_alternatives

LANGUAGE_DIRECTORY = Path(__file__).with_name("languages")

_ACCENTED_PATTERN = re.compile("[à-ɏ]")


def fold_text(text: str) -> str:
    """Return text in lowercase without accents. Every character keeps its offset."""
    if text.isascii():
        return text.lower()
    # "İ" is the only character whose lowercase form is longer.
    return _remove_accents(text.replace("İ", "i").lower())


def _remove_accents(text: str) -> str:
    for letter in set(_ACCENTED_PATTERN.findall(text)):
        text = text.replace(letter, unicodedata.normalize("NFD", letter)[0])
    return text.replace("’", "'")


def _load_terms() -> dict[str, list[str]]:
    terms: defaultdict[str, list[str]] = defaultdict(list)
    for path in sorted(LANGUAGE_DIRECTORY.glob("*/*.toml")):
        for group, entries in tomllib.loads(path.read_text(encoding="utf-8")).items():
            for name, lines in entries.items():
                terms[f"{group}.{name}"] += _remove_accents(lines).strip().splitlines()
    return dict(terms)


_TERMS = _load_terms()


def get_lines(key: str) -> list[str]:
    """Return the lines of key, such as "headings.goals", in every language."""
    return _TERMS[key]


def get_words(key: str) -> frozenset[str]:
    """Return the terms of a key that holds plain words separated by spaces."""
    return frozenset(" ".join(_TERMS[key]).split())


@cache
def _get_expression(key: str) -> str:
    return join_alternatives(_TERMS[key])


class Terms:
    """A pattern that ignores case and accents. Match offsets apply to the original text.

    In template, <group.name> stands for the terms of that key.
    """

    def __init__(self, template: str) -> None:
        expression = re.sub(r"<(\w+\.\w+)>", lambda match: _get_expression(match[1]), template)
        # Terms start with a letter or a digit, so a search need not try them at the end of a word.
        self._pattern = re.compile(re.sub(r"^\\b", r"\\b(?=\\w)", expression))

    def search(self, text: str) -> re.Match[str] | None:
        return self._pattern.search(fold_text(text))

    def match(self, text: str) -> re.Match[str] | None:
        return self._pattern.match(fold_text(text))

    def fullmatch(self, text: str) -> re.Match[str] | None:
        return self._pattern.fullmatch(fold_text(text))

    def finditer(self, text: str) -> Iterator[re.Match[str]]:
        return self._pattern.finditer(fold_text(text))


FUNCTION_WORDS = get_words("words.function")
