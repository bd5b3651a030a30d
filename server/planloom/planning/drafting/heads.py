"""Finds the head noun of a phrase, which is "guide" in "user guide for porters"."""

from typing import NamedTuple

from planloom.planning.drafting.language import Language
from planloom.planning.drafting.words import split_keys


class NounGroup(NamedTuple):
    """The words of a phrase that precede its first preposition or subclause."""

    text: str
    keys: list[str]
    head_index: int

    @property
    def head_key(self) -> str:
        return self.keys[self.head_index] if self.keys else ""


EMPTY_NOUN_GROUP = NounGroup("", [], 0)


def find_noun_group(text: str, language: Language) -> NounGroup:
    group_text = language.grammar.head_end.split(text, maxsplit=1)[0]
    keys = split_keys(group_text)
    indexes = range(len(keys))
    for index in reversed(indexes) if language.grammar.head_is_last else indexes:
        if keys[index] not in language.non_head_keys and not keys[index].isdigit():
            return NounGroup(group_text, keys, index)
    return NounGroup(group_text, keys, 0)
