"""Shortens a text at a phrase boundary, so that what remains is still a complete phrase."""

import re
from itertools import chain

from planloom.planning.drafting.language import Language
from planloom.planning.drafting.words import get_key

MAX_EXCESS_LENGTH = 40
TOLERATED_EXCESS_LENGTH = 12
LOOKAHEAD_LENGTH = 25
MIN_CUT_LENGTH = 16
MIN_CUT_WORD_COUNT = 3
MIN_INFORMATIVE_LENGTH = 22


def shorten_text(text: str, language: Language, target_length: int) -> str:
    """Cut text at the strongest boundary within target_length, or else at the nearest one."""
    if len(text) <= target_length:
        return text
    max_length = target_length + MAX_EXCESS_LENGTH
    boundaries = language.grammar.boundaries
    is_tolerable = len(text) <= target_length + TOLERATED_EXCESS_LENGTH
    all_cuts: list[int] = []
    for boundary in boundaries if is_tolerable else boundaries + language.grammar.weak_boundaries:
        cuts = find_cuts(text, boundary, language, max_length)
        if good_cuts := [cut for cut in cuts if MIN_INFORMATIVE_LENGTH <= cut <= target_length]:
            return text[: good_cuts[-1]].rstrip(",")
        all_cuts += cuts
    if all_cuts and not is_tolerable:
        nearest_cut = min(all_cuts, key=lambda cut: abs(cut - target_length))
        return text[:nearest_cut].rstrip(",")
    return text if len(text) <= max_length else truncate_text(text, max_length)


def truncate_text(text: str, max_length: int) -> str:
    """Cut text after a word, or inside a word when the words before it are too short to inform."""
    space_index = text.rfind(" ", MIN_INFORMATIVE_LENGTH, max_length)
    return text[: max_length if space_index == -1 else space_index] + "…"


def find_longest_prefix(text: str, language: Language, max_length: int) -> str:
    """Return the longest complete phrase that starts text, or "" when none fits max_length."""
    if len(text) <= max_length:
        return text
    boundaries = language.grammar.boundaries
    cuts = chain(*(find_cuts(text, boundary, language, max_length) for boundary in boundaries))
    return text[: max(cuts, default=0)].rstrip(",")


def find_cuts(
    text: str, boundary: re.Pattern[str], language: Language, max_length: int
) -> list[int]:
    """Return the offsets of boundary at which text can end."""
    # In "billing and stock modules", the head that both words share is still to come.
    needs_head = language.grammar.head_is_last and boundary in language.grammar.weak_boundaries
    return [
        match.start()
        for match in boundary.finditer(text, MIN_CUT_LENGTH, max_length + LOOKAHEAD_LENGTH)
        if match.start() <= max_length
        and is_complete(text[: match.start()], language)
        and (not needs_head or ends_with_head(text[: match.start()], language))
    ]


def is_complete(prefix: str, language: Language) -> bool:
    words = prefix.split()
    return (
        len(words) >= MIN_CUT_WORD_COUNT
        and words[-1] not in language.grammar.function_words
        and prefix.count("“") + prefix.count("«") == prefix.count("”") + prefix.count("»")
        and prefix.count('"') % 2 == 0
        and not language.grammar.incomplete_ending.search(prefix)
    )


def ends_with_head(prefix: str, language: Language) -> bool:
    last_word = prefix.rpartition(" ")[2]
    return last_word.endswith("s") or get_key(last_word) in language.kinds_by_noun
