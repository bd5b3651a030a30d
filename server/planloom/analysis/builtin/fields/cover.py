"""Picks the project's name among the lines of a cover page."""

import re
from itertools import takewhile

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
)
from planloom.analysis.builtin.sections import INTRODUCTORY_TOPICS
from planloom.analysis.builtin.topics import Topic, classify_heading
from planloom.analysis.builtin.vocabulary import Terms

_KIND_PREFIX_TERMS = Terms(
    r"(?P<kind><titles.document_kinds>)(?: ?\(\w+\))?(?:(?P<connector> <titles.connectors> |$)| )"
)
_KIND_SUFFIX_TERMS = Terms(r"[ (]+<titles.document_kinds>(?: ?\(\w+\))?\)?(?: v?[\d.]+)?$")
_COVER_TERMS = Terms(
    rf"\b<titles.cover>\b|{DATE_EXPRESSION}|@|https?:|www\.|^[a-z]{{1,4}}[ -]?\d{{1,5}}[a-z]?$"
    r"|^[a-z]{2,4} ?\d{4}\b|^[\d\W]+$"
)
_COVER_LABEL_TERMS = Terms(
    r"(?:\w+ )?(?:<titles.cover>|<titles.cover_labels>)(?: name| id)?(?:\(s\))? ?:"
)
# A version, a status in brackets, or a remark of several words in parentheses.
_REMARK_PATTERN = re.compile(
    r" (?:\(?[vV] ?\d+(?:\.\d+)*\)?|\[[\w ]+\]|\((?:[a-z]+ ){2,}[a-z]+\))$"
)
_KIND_TERMS = Terms(r"\b<titles.document_kinds>\b")
_INNER_KIND_TERMS = Terms(
    r"(?<=\w) <titles.labels> <titles.document_kinds> (?!<titles.connectors> )(?=\w)"
)
_AUTHOR_SUFFIX_TERMS = Terms(r"[ ,–—-]+<titles.author_suffix>$")
_OPENING_TOPICS = INTRODUCTORY_TOPICS | {Topic.GOALS, Topic.SCOPE}
_PRODUCT_TERMS = Terms(r"\b<titles.products>\b")
_ACTIVITY_NOUN_TERMS = Terms(r"\w{4,}(?:[cst]ion|cao|ung)")
_SEPARATOR_PATTERN = re.compile(r" ?: | [–—|·-] |—")
_MAX_CANDIDATE_COUNT = 14
MAX_CANDIDATE_WORD_COUNT = 28


def find_cover_title(
    blocks: list[Block],
    body: BodyStyle,
    prose: str,
    is_required: bool,
    needs_prominence: bool = False,
) -> Finding | None:
    """Unless is_required, reject a title that shares no word with the document's prose.

    With needs_prominence, reject one that is neither first nor larger than the body text.
    """
    cover = list(takewhile(lambda block: _is_on_cover(block, blocks[0]), blocks))
    cover = cover[:_MAX_CANDIDATE_COUNT]
    prose_words = get_content_words(prose)
    candidates = [
        (_score_candidate(cover, index, name, prose, prose_words), -index, name)
        for index, block in enumerate(cover)
        if _is_candidate(block, index, body)
        and not _follows_cover_label(cover, index)
        and not _is_row_label(block, cover[index + 1 : index + 2], body)
        and (name := _remove_document_kind(block.text))
        and not _is_personal_name(name, block, cover, prose)
    ]
    if not candidates:
        return None
    _, negated_index, name = max(candidates)
    block = cover[-negated_index]
    is_unrelated = get_content_words(name).isdisjoint(prose_words)
    if is_unrelated and not is_required and not _KIND_TERMS.search(block.text):
        return None
    if needs_prominence and negated_index and block.first.size <= body.size + 0.4:
        return None
    if (
        count_words(name) == 1
        and negated_index
        and _is_same_title(cover[-negated_index - 1], block)
    ):
        name = f"{cover[-negated_index - 1].text}: {name}"
    return Finding(name, block.text, block.first.page)


def is_cover_label(text: str) -> bool:
    """Return whether text is a label or a heading, and so not the value of another label."""
    return bool(
        text.endswith(":")
        or classify_heading(text).is_exact
        or _COVER_TERMS.match(text)
        or _COVER_LABEL_TERMS.fullmatch(f"{text}:")
    )


def _is_same_title(previous: Block, block: Block) -> bool:
    """Return whether previous is the first line of a title whose second line is a common noun."""
    return (
        (previous.first.size, previous.first.font_name) == (block.first.size, block.first.font_name)
        and bool(_ACTIVITY_NOUN_TERMS.fullmatch(block.text))
        and not _COVER_TERMS.search(previous.text)
    )


def _is_on_cover(block: Block, first: Block) -> bool:
    """Return whether block precedes the document's prose and sections, on its first page."""
    is_prose = count_words(block.text) > 2 * MAX_CANDIDATE_WORD_COUNT and not block.is_bold
    topics = classify_heading(block.text).exact_topics if len(block.text) < 40 else frozenset()
    is_section = not topics.isdisjoint(_OPENING_TOPICS) and not _KIND_TERMS.search(block.text)
    return block.first.page == first.first.page and not (is_prose or is_section)


def _is_personal_name(name: str, block: Block, blocks: list[Block], prose: str) -> bool:
    """Return whether name is a few capitalized words that the prose never uses in lowercase."""
    words = re.findall(r"[^\W\d_]{3,}", name.partition(" (")[0])
    is_largest = all(other.first.size < block.first.size for other in blocks if other is not block)
    return (
        len(words) > 1
        and not (is_largest or _KIND_TERMS.search(block.text) or _is_descriptive(name))
        and all(word[0].isupper() for word in words)
        and not any(f" {word.lower()} " in prose for word in words)
        and any(separator in block.text for separator in (",", " - ", " · ", " | "))
    )


def _is_candidate(block: Block, index: int, body: BodyStyle) -> bool:
    is_prominent = block.is_bold or block.first.size > body.size + 0.4 or block.text.isupper()
    is_prose = block.text.endswith((".", ":")) and not (index == 0 and is_prominent)
    has_room = is_prominent or (index < 3 and len(block.lines) == 1)
    return (
        has_room
        and not (is_prose or block.marker)
        and count_words(block.text) <= MAX_CANDIDATE_WORD_COUNT
    )


def _follows_cover_label(cover: list[Block], index: int) -> bool:
    """Return whether a block is one of the values below a label such as "Prepared by:"."""
    style = (cover[index].first.size, cover[index].is_bold)
    for block in reversed(cover[:index]):
        if block.text.endswith(":"):
            is_label = _COVER_TERMS.search(block.text) or _COVER_LABEL_TERMS.match(block.text)
            return bool(is_label) and style[0] <= block.first.size
        if (block.first.size, block.is_bold) != style:
            break
    return False


def _is_row_label(block: Block, following: list[Block], body: BodyStyle) -> bool:
    return block.first.size <= body.size + 0.4 and any(
        other.first.shares_baseline(block.first) and other.first.size == block.first.size
        for other in following
    )


def _remove_document_kind(text: str) -> str:
    """Return the parts of text that can name a project, or an empty string."""
    if _COVER_LABEL_TERMS.match(text):
        return ""
    parts: list[str] = []
    for part in _split_title(text):
        match = _KIND_PREFIX_TERMS.match(part)
        # A single word such as "Plan" can also start a name.
        if match and (" " in match["kind"] or match["connector"] is not None):
            part = part[match.end() :]
        if match := _KIND_SUFFIX_TERMS.search(part):
            part = part[: match.start()]
        if part.startswith("(") and part.endswith(")"):
            part = part[1:-1]
        is_cover_text = _COVER_TERMS.search(part) and not _is_descriptive(part)
        is_generic = classify_heading(part).is_exact or _KIND_TERMS.fullmatch(part)
        if (
            sum(map(str.isalpha, part)) > 1
            and get_content_words(part)
            and not (is_cover_text or is_generic)
        ):
            parts.append(part)
    return ": ".join(parts[:2])


def _split_title(text: str) -> list[str]:
    text = _REMARK_PATTERN.sub("", text)
    if authors := _AUTHOR_SUFFIX_TERMS.search(text):
        text = text[: authors.start()]
    if kind := _INNER_KIND_TERMS.search(text):
        text = f"{text[: kind.start()]}: {text[kind.end() :]}"
    return _SEPARATOR_PATTERN.split(text)


def _is_descriptive(text: str) -> bool:
    return bool(_PRODUCT_TERMS.search(text))


def _score_candidate(
    cover: list[Block], index: int, name: str, prose: str, prose_words: frozenset[str]
) -> float:
    """Favor large, early text that is next to the kind of document and that recurs in the prose."""
    block = cover[index]
    words = get_content_words(name)
    neighbors = cover[max(index - 1, 0) : index + 2]
    signs = (
        block.is_bold,
        _KIND_TERMS.search(block.text)
        or any(_KIND_TERMS.fullmatch(other.text) for other in neighbors),
        name.partition(":")[0].lower() in prose.lower(),
        _is_descriptive(name),
    )
    prominence = block.first.size * (1 - 0.025 * index)
    recurrence = 0.55 + 0.45 * len(words & prose_words) / len(words)
    return prominence * recurrence * (1 + 0.12 * sum(map(bool, signs)))
