"""Reduces the text of a summary item to its first clause, in the case of running text."""

import re

from planloom.planning.drafting.brief import Brief
from planloom.planning.drafting.language import Language
from planloom.planning.drafting.words import get_key

EDGE_CHARACTERS = " .,;:!?¡¿*•·–—-_#|"
MAX_ACRONYM_LENGTH = 4

NUMBERING_PATTERN = re.compile(
    r"^(?:[^\w\"“«'($€£]+|\(?(?:\d{1,2}(?:\.\d+)*[.)]|\d\.\d[.\d]*|\w\))\s)+"
)
BRACKETS_PATTERN = re.compile(r"\s*(?:\([^()]*\)?|\[[^\[\]]*\]|https?://\S+)")
SENTENCE_END_PATTERN = re.compile(
    r"[.!?](?<=[\w)%”]{2}.)(?<!\bvs.)(?<!\b[DMS][rst].)\s+(?=[A-ZÀ-Ý])"
)
NAME_CONTINUATION_PATTERN = re.compile(r" [A-Z][a-z]+ [a-z]{3}")
CLAUSE_PUNCTUATION_PATTERN = re.compile(r"[-.!?:;–—|(\[]")
NAME_END_PATTERN = re.compile(r"\s*[:;]\s+|\s+[-–—|]+\s+|—")
CAPITALIZED_WORD_PATTERN = re.compile(
    r"[“\"«][^”\"»]*[”\"»]|(?<![A-Z]/)\b[A-ZÀ-Ý][a-zà-ÿ]*\b(?![.+#&]\S)"
)


def split_sentences(text: str) -> list[str]:
    return SENTENCE_END_PATTERN.split(text)


def remove_label(text: str, language: Language) -> str:
    """Return text without its bullet, its number and a label such as "Deliverable 2:"."""
    unnumbered = NUMBERING_PATTERN.sub("", " ".join(text.split()))
    return language.grammar.label.sub("", unnumbered).strip(EDGE_CHARACTERS) or unnumbered


def split_name(text: str, language: Language) -> tuple[str, str]:
    """Return the first clause of text and the explanation that follows it, which can be empty."""
    unlabeled = remove_label(text, language)
    if not CLAUSE_PUNCTUATION_PATTERN.search(unlabeled):
        return unlabeled.strip(EDGE_CHARACTERS), ""
    sentence = split_sentences(unlabeled)[0]
    name, *rest = NAME_END_PATTERN.split(BRACKETS_PATTERN.sub("", sentence), maxsplit=1)
    opening, _, last_word = name.rpartition(" ")
    if rest and last_word in language.grammar.function_words:
        name = opening
    return name.strip(EDGE_CHARACTERS), "".join(rest).strip(EDGE_CHARACTERS)


def normalize_case(text: str, brief: Brief) -> str:
    """Lowercase the words that are capitalized only as a heading or as the start of a sentence."""
    words = text.split()
    if words and words[0].istitle() and words[0].isalpha() and text[1:].islower():
        return text if words[0] in brief.proper_nouns else text.lower()
    if (
        text.isupper()
        and len(words) > 1
        and any(len(word) > MAX_ACRONYM_LENGTH + 1 for word in words)
    ):
        return " ".join(lowercase_unless_acronym(word, brief.language) for word in words)
    function_words = brief.language.grammar.function_words
    is_heading = not any(word.islower() and word not in function_words for word in words)

    def lowercase_match(match: re.Match[str]) -> str:
        word = match[0]
        is_letter = len(word) == 1 and (match.start() > 0 or word.lower() not in function_words)
        if word in brief.proper_nouns or is_letter or not word.isalpha():
            return word
        if is_heading and is_final_name(match, brief.language):
            return word
        is_common = is_heading or is_in_opening(match) or is_common_word(match, brief.language)
        return word.lower() if is_common else word

    return CAPITALIZED_WORD_PATTERN.sub(lowercase_match, text)


def is_common_word(match: re.Match[str], language: Language) -> bool:
    """Return whether match is a known noun outside a name, as in "Acme Cloud"."""
    grammar, key = language.grammar, get_key(match[0])
    is_known = key in language.kinds_by_noun or key in language.compound_heads
    previous_word = match.string[: match.start()].split()[-1]
    is_in_name = not previous_word.islower() or NAME_CONTINUATION_PATTERN.match(
        match.string, match.end()
    )
    return (is_known or key in grammar.action_nouns) and not is_in_name


def is_final_name(match: re.Match[str], language: Language) -> bool:
    """Return whether match is an unknown word that ends a phrase such as "Move to Leeds"."""
    key = get_key(match[0])
    is_unknown = key not in language.kinds_by_noun and key not in language.ignored_keys
    words = match.string.split()
    is_last = len(words) == 3 and words[-1] == match[0]
    return is_last and is_unknown and words[1] in language.grammar.name_prepositions


def is_in_opening(match: re.Match[str]) -> bool:
    """Return whether no lowercase word precedes match."""
    return not any(word.islower() for word in match.string[: match.start()].split())


def lowercase_unless_acronym(word: str, language: Language) -> str:
    lowercase = word.lower()
    is_known = lowercase in language.grammar.function_words or lowercase in language.verbs
    return word if len(word) < MAX_ACRONYM_LENGTH and not is_known else lowercase
