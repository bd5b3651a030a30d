"""Splits text into sentences and shapes it into whole, short phrases."""

import re

from planloom.analysis.builtin.vocabulary import FUNCTION_WORDS, Terms, fold_text, get_words

_SENTENCE_END_PATTERN = re.compile(r"[.!?][”\")]?(?:\d{1,2}(?:,\d{1,2})*)? (?=[“\"(¿]?[^\W\d_a-z])")
_ABBREVIATION_TERMS = Terms(r"\(?(?:<sentences.abbreviations>)")
_INITIAL_PATTERN = re.compile(r"(?:^|[A-Z]\S* |by )[A-Z]$")
_CLAUSE_TERMS = Terms(r"; | [–—] |—|: |,? (?=<sentences.clause>\b)")
_ADJUNCT_TERMS = Terms(r" \(|,? (?=<sentences.adjunct>\b)")
_ATTRIBUTE_TERMS = Terms(r"(?<=[\w)])[ ,;|(–—→-]+<sentences.attribute> ?:")
_VERBS = get_words("words.verbs")
_INFINITIVE_TERMS = Terms(r"<sentences.infinitive>\b")
_SHORT_WORDS = get_words("words.short")
_FOUR_LETTER_WORD_PATTERN = re.compile(r"[^aeiou](?:[aeiou].|[lrht][aeiou]).")
_DANGLING_WORDS = FUNCTION_WORDS | get_words("words.list_openers")
_CATEGORY_WORDS = FUNCTION_WORDS | get_words("words.categories")
_INLINE_NUMBER_TERMS = Terms(
    r"(?:^|[,;]? (?:<sentences.conjunction> )?)\(?(?:\d|[a-h]|i{2,3}|iv|i)\) "
)
_SEMICOLON_TERMS = Terms(r"; (?:<sentences.conjunction> )?")
_CONJUNCTION_TERMS = Terms(
    r", (?:<sentences.conjunction> )?| <sentences.conjunction> (?=<sentences.article> )"
)
_INFINITIVE_CONJUNCTION_TERMS = Terms(r",? <sentences.conjunction> to |, to ")
_ARTICLE_TERMS = Terms(r"<sentences.article> ")
_BARE_CONJUNCTION_TERMS = Terms(r"<sentences.conjunction>")
_COMMA_TERMS = Terms(r", ")
_NOISE_PATTERN = re.compile(r" ?\[\d[\d, –-]*\]|\*\*|[\U0001f000-\U0001faff☀-➿•]|_{3,}")
_STRAY_SPACE_PATTERN = re.compile(r" (?:(?=[,.)](?: |$))|(?<=\( ))")
_CONTENT_WORD_PATTERN = re.compile(r"[^\W_]+")
_MIN_CLAUSE_WORD_COUNT = 5
_MAX_ACRONYM_LENGTH = 4


def count_words(text: str) -> int:
    """Count the words of a text that has single spaces, as every line of a page does."""
    return text.strip().count(" ") + 1 if text else 0


def get_content_words(text: str) -> frozenset[str]:
    return frozenset([word.removesuffix("s") for word in _find_words(text) - FUNCTION_WORDS])


def load_content_words(key: str) -> frozenset[str]:
    """Return the vocabulary's words for key in the form that get_content_words gives."""
    return get_content_words(" ".join(get_words(key)))


def _find_words(text: str) -> set[str]:
    tokens = set(fold_text(text).split())
    words = set(filter(str.isalnum, tokens))
    return words.union(_CONTENT_WORD_PATTERN.findall(" ".join(tokens - words)))


def split_sentences(text: str) -> list[str]:
    sentences = []
    start = 0
    for match in _SENTENCE_END_PATTERN.finditer(text):
        last_word = text[text.rfind(" ", 0, match.start()) + 1 : match.start()]
        is_initial = len(last_word) == 1 and _ends_with_initial(text[start : match.start()])
        if not is_initial and not _ABBREVIATION_TERMS.fullmatch(last_word):
            sentences.append(text[start : match.end() - 1])
            start = match.end()
    return [*sentences, text[start:]]


def _ends_with_initial(text: str) -> bool:
    last_words = text.rsplit(" ", 2)[-2:]
    return bool(_INITIAL_PATTERN.search(" ".join(last_words)))


def shorten_phrase(text: str, max_word_count: int) -> str:
    """Return the first sentence of text, without its trailing clauses if it is too long.

    The result exceeds max_word_count when no clause ends early enough.
    """
    sentence, *following = split_sentences(text)
    # A rhetorical question only introduces the statement.
    if sentence.endswith("?") and following and count_words(sentence) < 8:
        sentence = following[0]
    if ":" in sentence and (attribute := _ATTRIBUTE_TERMS.search(sentence)):
        sentence = sentence[: attribute.start()]
    if count_words(sentence) <= max_word_count:
        return sentence
    longer_prefixes = []
    for terms in (_CLAUSE_TERMS, _ADJUNCT_TERMS):
        prefixes = _find_prefixes(sentence, terms)
        if fitting := [prefix for prefix in prefixes if count_words(prefix) <= max_word_count]:
            return fitting[-1]
        longer_prefixes += prefixes
    if count_words(sentence) > 2 * max_word_count:
        longer_prefixes += [
            prefix
            for prefix in _find_prefixes(sentence, _COMMA_TERMS)
            if count_words(prefix) > max_word_count
        ]
    return min(longer_prefixes, key=len, default=sentence)


def _find_prefixes(sentence: str, boundaries: Terms) -> list[str]:
    prefixes = (sentence[: match.start()] for match in boundaries.finditer(sentence))
    return [
        prefix
        for prefix in prefixes
        if count_words(prefix) >= _MIN_CLAUSE_WORD_COUNT
        and prefix.count("(") == prefix.count(")")
        and fold_text(prefix.rpartition(" ")[2]) not in FUNCTION_WORDS
    ]


def remove_noise(text: str) -> str:
    """Remove reference marks, emoji and stray spaces."""
    if not text.isascii() or "[" in text or "**" in text or "___" in text:
        text = " ".join(_NOISE_PATTERN.sub("", text).split())
    return _STRAY_SPACE_PATTERN.sub("", text.strip())


def polish_phrase(text: str, max_length: int) -> str:
    """Return text as an item reads: capitalized, balanced, and with no dangling end."""
    text = remove_noise(text).lstrip(":;,.–—-) ")
    is_cut = len(text) > max_length or text.endswith(":")
    if len(text) > max_length:
        text = text[: max_length + 1].rpartition(" ")[0] or text[:max_length]
    if text.count("(") > text.count(")"):
        text = text[: text.rfind("(")]
    text = text.rstrip(":;,.–—-|/& ")
    while is_cut and " " in text and text.rpartition(" ")[2] in _DANGLING_WORDS:
        text = text.rpartition(" ")[0]
    text = text.rstrip(":;, ")
    separator_index = max(text.rfind(", "), text.rfind("; "))
    if separator_index >= 0 and _BARE_CONJUNCTION_TERMS.fullmatch(text[separator_index + 2 :]):
        text = text[:separator_index]
    if text[:1] in '“"' and text[-1:] in '”"' and not re.search('[“”"]', text[1:-1]):
        text = text[1:-1]
    elif text.count("“") != text.count("”"):
        text = text.replace("“", "").replace("”", "")
    if text.isupper() and " " in text:
        text = " ".join(map(_recase_word, text.split()))
    word = text.partition(" ")[0]
    is_plain_word = word.replace("-", "").replace("'", "").replace("’", "").rstrip(",").isalpha()
    is_lowercase = word.partition("-")[0].partition("'")[0].islower()
    return text[0].upper() + text[1:] if is_plain_word and is_lowercase else text


def _recase_word(word: str) -> str:
    """Convert a word of an uppercase phrase to title case, unless it looks like an acronym."""
    if fold_text(word) in FUNCTION_WORDS - {"it"}:
        return word.lower()
    letters = fold_text(word.strip("(),:"))
    is_word = letters in _SHORT_WORDS or _FOUR_LETTER_WORD_PATTERN.fullmatch(letters)
    is_acronym = len(letters) <= _MAX_ACRONYM_LENGTH and not is_word
    return word if is_acronym or not letters.isalpha() else word.title()


def starts_with_verb(text: str) -> bool:
    """Return whether text starts like a goal: with "to" or with an infinitive."""
    word = fold_text(text.partition(" ")[0]).rstrip(",")
    return word == "to" or word in _VERBS or bool(_INFINITIVE_TERMS.match(text[:60]))


def is_category(text: str) -> bool:
    """Return whether text only names a kind of item, as "Budget" does in a list of risks."""
    return _find_words(text) <= _CATEGORY_WORDS


def split_enumeration(text: str, splits_phrases: bool) -> list[str]:
    """Return the members of a list inside a sentence, or only text if it has no such list.

    With splits_phrases, commas and conjunctions between noun phrases also separate members.
    """
    if len(parts := _split_text(text, _INLINE_NUMBER_TERMS)) > 2:
        has_own_statement = (
            starts_with_verb(parts[0]) and count_words(parts[0]) > _MIN_CLAUSE_WORD_COUNT
        )
        return parts if has_own_statement else parts[1:]
    if len(parts := _split_text(text, _SEMICOLON_TERMS)) > (1 if splits_phrases else 2):
        return parts
    parts = _split_text(text, _INFINITIVE_CONJUNCTION_TERMS)
    if all(
        starts_with_verb(part) and count_words(part) >= _MIN_CLAUSE_WORD_COUNT for part in parts
    ):
        return parts
    if splits_phrases and _are_parallel(parts := _split_text(text, _CONJUNCTION_TERMS), text):
        return parts
    return [text]


def _split_text(text: str, separators: Terms) -> list[str]:
    """Split text at the separators that are outside parentheses."""
    parts = []
    start = 0
    for match in separators.finditer(text):
        if text.count("(", 0, match.start()) <= text.count(")", 0, match.start()):
            parts.append(text[start : match.start()])
            start = match.end()
    return [*parts, text[start:]]


def _are_parallel(parts: list[str], text: str) -> bool:
    """Return whether parts are separate noun phrases and not the words of a single phrase."""
    if all(_ARTICLE_TERMS.match(part) for part in parts):
        return True
    is_clause = any(
        _CLAUSE_TERMS.search(f" {part}") or starts_with_verb(part) for part in parts[1:]
    )
    return (
        "," in text and not is_clause and all(2 <= count_words(part) <= 10 for part in parts[:-1])
    )
