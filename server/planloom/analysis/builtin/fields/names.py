"""Separates a project's name from the generic words and the kind of document around it."""

import re

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.phrases import count_words, get_content_words, load_content_words
from planloom.analysis.builtin.topics import classify_heading
from planloom.analysis.builtin.vocabulary import FUNCTION_WORDS, Terms, fold_text

_GENERIC_WORDS = load_content_words("titles.generic")
_PRODUCT_WORDS = load_content_words("titles.products")
_UNSPECIFIC_WORDS = (
    _PRODUCT_WORDS
    | load_content_words("titles.modifiers")
    | load_content_words("titles.technologies")
)
# A number, an ordinal, a version, a course's or a student's code, or a single letter.
_IDENTIFIER_PATTERN = re.compile(r"[a-z]?\d+[a-z]{0,2}|[a-z]{1,4}\d{3,}[a-z]?|[ivx]{1,3}|\w")
CAMEL_CASE_PATTERN = re.compile(r"[a-z]{2}[A-Z]\w")
COURSE_CODE_PATTERN = re.compile(r"\b[A-Z]{2,6}[ -]?[A-Z]?\d{3,5}[A-Z]?\b")
_SEPARATOR_PATTERN = re.compile(r" ?: | ?[–—|·•] ?|(?: |(?<=\d))- | -(?=\w)")
# A status in brackets, or a remark of several words in parentheses.
_REMARK_PATTERN = re.compile(r" (?:\[[\w ]+\]|\((?:[a-z]+ ){2,}[a-z]+\))$")
_PARENTHESES_PATTERN = re.compile(r" ?\(([^()]*)\)")
_LEADING_IDENTIFIER_PATTERN = re.compile(r"\W*[^\W\d]{2,} #?\d{1,2}\b[.,]? ")
_TRAILING_IDENTIFIER_PATTERN = re.compile(r"[ ,-]+(?:[^\W\d]{4,} ?#?|[vV] ?)\d+(?:\.\d+)*$")
_DANGLING_WORDS = FUNCTION_WORDS - {"it", "in", "on"}
# The kind of a document at the start of a heading, at its end, or between two names.
_KIND_TERMS = Terms(
    r"^(?:<titles.articles> )?(?:(?=\S+ \S)<titles.document_kinds>(?<=\w)(?P<prefix>)"
    r"(?: <titles.connectors>|\.)? )"
    r"|(?:^| )<titles.document_kinds>(?: ?\(\w+\))?$"
    r"| <titles.labels> <titles.document_kinds>(?: <titles.connectors>)? "
)
_COURSE_TERMS = Terms("<titles.courses>")
_PARTY_LABEL_TERMS = Terms(r"(?:\w+ ){0,2}<titles.cover_labels>(?: \w+)?(?:\(s\))? ?(?::|$)")
_PARTY_TERMS = Terms(rf"\b<titles.cover>\b|{DATE_EXPRESSION}|@|https?:|www\.")
_ANGLE_BRACKETS = str.maketrans("", "", "<>")
_MAX_PART_COUNT = 2
_MAX_LABEL_WORD_COUNT = 4
_MAX_HEADING_LENGTH = 300
MAX_NAME_WORD_COUNT = 28


def get_name_words(text: str) -> frozenset[str]:
    """Return the words of text that can tell one project from another."""
    words = get_content_words(text) - _GENERIC_WORDS
    return frozenset(word for word in words if not _IDENTIFIER_PATTERN.fullmatch(word))


def is_generic(text: str) -> bool:
    """Return whether text only has the words of a form, a course, a team or a heading."""
    text = COURSE_CODE_PATTERN.sub("", text).strip()
    return bool(
        not get_name_words(text) or _COURSE_TERMS.fullmatch(text) or classify_heading(text).is_exact
    )


def names_product(text: str) -> bool:
    return not _PRODUCT_WORDS.isdisjoint(get_content_words(text))


def get_subject_words(text: str) -> frozenset[str]:
    """Return the words that say what a project is about. "Simple web application" has none."""
    return get_name_words(text) - _UNSPECIFIC_WORDS


def is_product_kind(text: str) -> bool:
    """Return whether text is like "Web application". "Student management system" is not."""
    return get_content_words(text) <= _UNSPECIFIC_WORDS


def is_party_label(text: str) -> bool:
    """Return whether text is a label such as "Prepared by:", whose value is not a project."""
    return bool(_PARTY_LABEL_TERMS.fullmatch(text))


def extract_name(text: str) -> str:
    """Return the parts of a heading that can name a project, or an empty string."""
    word_count = count_words(text)
    is_label = text.endswith(":") and word_count <= _MAX_LABEL_WORD_COUNT
    is_long = word_count > MAX_NAME_WORD_COUNT or len(text) > _MAX_HEADING_LENGTH
    if is_label or is_long or _PARTY_LABEL_TERMS.match(text):
        return ""
    text = _REMARK_PATTERN.sub("", text.rstrip(":").translate(_ANGLE_BRACKETS))
    text = _PARENTHESES_PATTERN.sub(_remove_generic_remark, text)
    parts = [
        _trim_part(piece)
        for part in _SEPARATOR_PATTERN.split(text)
        for piece in _split_at_document_kind(_trim_part(part))
    ]
    names = [
        part
        for part in parts
        if not is_generic(part) and (names_product(part) or not _PARTY_TERMS.search(part))
    ]
    names = [name for name in names if not is_product_kind(name)] or names
    return ": ".join(names[:_MAX_PART_COUNT])


def _remove_generic_remark(match: re.Match[str]) -> str:
    return "" if is_generic(match[1]) else match[0]


def _split_at_document_kind(text: str) -> list[str]:
    for match in _KIND_TERMS.finditer(text):
        # A single word such as "Plan" can also start a name.
        if match["prefix"] is None or " " in match[0].strip() or text[: match.end()].isupper():
            return [text[: match.start()], *_split_at_document_kind(text[match.end() :])]
    return [text]


def _trim_part(text: str) -> str:
    """Remove an identifier such as "Team 4" or "v1.2" from each end, and a dangling word."""
    if (match := _LEADING_IDENTIFIER_PATTERN.match(text)) and not get_name_words(match[0]):
        text = text[match.end() :]
    if (match := _TRAILING_IDENTIFIER_PATTERN.search(text)) and not get_name_words(match[0]):
        text = text[: match.start()]
    words = text.split()
    while words and fold_text(words[-1]) in _DANGLING_WORDS:
        words.pop()
    text = " ".join(words)
    return text[1:-1] if _PARENTHESES_PATTERN.fullmatch(text) else text
