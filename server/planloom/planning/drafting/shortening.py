"""Shortens a text at a phrase boundary, so that what remains is still a complete phrase."""

from collections.abc import Iterator
from itertools import chain

from planloom.planning.drafting.language import Language
from planloom.planning.drafting.words import get_key

MAX_EXCESS_LENGTH = 40
TOLERATED_EXCESS_LENGTH = 12
MIN_CUT_LENGTH = 16
MIN_CUT_WORD_COUNT = 3
MIN_INFORMATIVE_LENGTH = 22


def shorten_text(text: str, language: Language, target_length: int) -> str:
    """Cut text at the strongest boundary within target_length, or else at the first after it."""
    if len(text) <= target_length:
        return text
    max_length = target_length + MAX_EXCESS_LENGTH
    all_cuts: list[int] = []
    for cuts in find_cuts(text, language, max_length):
        if good_cuts := [cut for cut in cuts if MIN_INFORMATIVE_LENGTH <= cut <= target_length]:
            return text[: good_cuts[-1]].rstrip(",")
        all_cuts += cuts
    if len(text) <= target_length + TOLERATED_EXCESS_LENGTH:
        return text
    if all_cuts:
        nearest_cut = min(all_cuts, key=lambda cut: abs(cut - target_length))
        return text[:nearest_cut].rstrip(",")
    return text if len(text) <= max_length else text[:max_length].rsplit(" ", 1)[0] + "…"


def find_longest_prefix(text: str, language: Language, max_length: int) -> str:
    """Return the longest complete phrase that starts text, or "" when none fits max_length."""
    if len(text) <= max_length:
        return text
    *strong_cuts, _ = find_cuts(text, language, max_length)
    return text[: max(chain(*strong_cuts), default=0)].rstrip(",")


def find_cuts(text: str, language: Language, max_length: int) -> Iterator[list[int]]:
    """Yield the offsets at which text can end, from the strongest boundaries to the weakest."""
    for boundary in language.grammar.boundaries:
        yield [
            match.start()
            for match in boundary.finditer(text, MIN_CUT_LENGTH)
            if match.start() <= max_length and is_complete(text, match.start(), language)
        ]


def is_complete(text: str, offset: int, language: Language) -> bool:
    grammar = language.grammar
    prefix = text[:offset]
    words = prefix.split()
    if len(words) < MIN_CUT_WORD_COUNT or words[-1] in grammar.function_words:
        return False
    if prefix.count("“") != prefix.count("”") or prefix.count("«") != prefix.count("»"):
        return False
    if prefix.count('"') % 2 or grammar.incomplete_ending.search(prefix):
        return False
    # In "return and scenario modules", the head of both words is still to come.
    if grammar.head_is_last and grammar.list_separator.match(text, offset):
        return words[-1].endswith("s") or get_key(words[-1]) in language.kinds_by_noun
    return True
