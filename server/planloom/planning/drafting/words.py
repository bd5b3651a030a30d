"""Splits and normalizes words, so that texts can be compared in any supported language."""

import re
import unicodedata
from functools import lru_cache
from itertools import pairwise

CACHE_SIZE = 20_000
STEM_LENGTH = 6

WORD_PATTERN = re.compile(r"[^\W_]+")
SUFFIX_PATTERN = re.compile(r"(?<=\w{4})(?:ation|acion|ment|ing|ion|ed|er|ar|ir|y|a|o)$")


@lru_cache(maxsize=CACHE_SIZE)
def fold_word(word: str) -> str:
    """Return word in lowercase and without accents."""
    decomposed = unicodedata.normalize("NFKD", word.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


@lru_cache(maxsize=CACHE_SIZE)
def get_key(word: str) -> str:
    """Return the form that the singular and the plural of word have in common."""
    folded = fold_word(word)
    if len(folded) <= 3:
        return folded
    if folded.endswith("ies"):
        return folded[:-3] + "y"
    if folded.endswith("xes"):
        return folded[:-2]
    singular = folded if folded.endswith("ss") else folded.removesuffix("s")
    return singular.removesuffix("e") if len(singular) > 4 else singular


@lru_cache(maxsize=CACHE_SIZE)
def get_stem(key: str) -> str:
    """Return the form that key shares with related words, as "deploy" does with "deployment"."""
    return SUFFIX_PATTERN.sub("", key).removesuffix("e")[:STEM_LENGTH]


@lru_cache(maxsize=CACHE_SIZE)
def get_token_keys(token: str) -> tuple[str, ...]:
    """Return the keys of the words in token, which can contain punctuation but no white space."""
    return tuple(map(get_key, WORD_PATTERN.findall(token)))


def split_keys(text: str) -> list[str]:
    return [key for token in text.split() for key in get_token_keys(token)]


def join_keys(text: str) -> str:
    """Return a form of text that ignores case, accents, plurals and punctuation."""
    return " ".join(split_keys(text))


def list_keywords(text: str) -> list[str]:
    """Return the keys of every word and of every pair of adjacent words in text."""
    return add_key_pairs(split_keys(text))


def add_key_pairs(keys: list[str]) -> list[str]:
    return keys + list_key_pairs(keys)


def list_key_pairs(keys: list[str]) -> list[str]:
    return list(map(" ".join, pairwise(keys)))


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
