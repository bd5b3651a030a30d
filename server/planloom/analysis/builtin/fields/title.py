"""Extracts the project's name, as opposed to the kind of document or its authors."""

import re
from collections.abc import Iterator
from itertools import pairwise

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
    polish_phrase,
    shorten_phrase,
)
from planloom.analysis.builtin.sections import Sections, Sentence
from planloom.analysis.builtin.topics import classify_heading
from planloom.analysis.builtin.vocabulary import Terms, fold_text
from planloom.analysis.schemas import MAX_TITLE_LENGTH

_LABEL_TERMS = Terms(r"(?:<headings.title>|<titles.labels>) ?(?:[:–—-] ?|$)")
_KIND_PREFIX_TERMS = Terms(
    r"(?:<titles.document_kinds>(?: ?\(\w+\))?(?: <titles.connectors> |$| (?=v?\d))"
    r"|(?=\w+ <titles.document_kinds> )<titles.document_kinds> )"
)
_KIND_SUFFIX_TERMS = Terms(r"[ (]+<titles.document_kinds>(?: ?\(\w+\))?\)?(?: v?[\d.]+)?$")
_COVER_TERMS = Terms(
    rf"\b<titles.cover>\b|{DATE_EXPRESSION}|@|https?:|www\.|^[a-z]{{1,4}}[ -]?\d{{1,5}}[a-z]?$"
    r"|^[a-z]{2,4} ?\d{4}\b|^[\d\W]+$"
)
_COVER_LABEL_TERMS = Terms(r"(?:\w+ )?<titles.cover>(?: \w+)?(?:\(s\))? ?:")
_NAMING_TERMS = Terms(r"\b(?:<sentences.artifact>|<titles.labels>),? <titles.naming> ")
_DEFINITION_TERMS = Terms(r" <titles.definition> ")
_PRONOUN_TERMS = Terms(r"<sentences.continuation>|there|here")
_PROPER_NAME_PATTERN = re.compile(
    r'[“"]?(?P<name>[A-Z][\w.’-]*(?: (?:and |of |& )?[A-Z(][\w.’)-]*)*)[”"]?'
)
_VERSION_PATTERN = re.compile(r" \(?v ?\d+(?:\.\d+)*\)?$", re.IGNORECASE)
_PRODUCT_TERMS = Terms(r"\b<titles.products>\b")
_SEPARATOR_PATTERN = re.compile(r" ?: | [–—|·-] |—")
_MAX_CANDIDATE_COUNT = 14
_MAX_CANDIDATE_WORD_COUNT = 28
_LABEL_SEARCH_PAGE_COUNT = 4
_FALLBACK_WORD_COUNT = 8
_NAME_SEARCH_SENTENCE_COUNT = 20


def extract_title(
    blocks: list[Block],
    body: BodyStyle,
    sections: Sections,
    goals: list[Finding],
    document_text: str,
) -> Finding | None:
    """Prefer a labelled name, then the first page's most prominent name, then the first goal."""
    for text, page in _find_labelled_names(blocks):
        if name := _fit_title(text):
            return Finding(name, text, page)
    first_blocks = [block for block in blocks if block.first.page == blocks[0].first.page]
    body_text = fold_text(" ".join(document_text.split()))
    candidates = [
        (_score_candidate(block, index, name, body_text), -index, name)
        for index, block in enumerate(first_blocks[:_MAX_CANDIDATE_COUNT])
        if _is_candidate(block, index, body) and (name := _remove_document_kind(block.text))
    ]
    if candidates:
        _, index, name = max(candidates)
        return Finding(_fit_title(name), first_blocks[-index].text, first_blocks[0].first.page)
    if named := _find_named_subject(sections.opening_sentences[:_NAME_SEARCH_SENTENCE_COUNT]):
        return named
    fallbacks = [(goal.text, goal.page) for goal in goals[:1]] + [
        (sentence.text, sentence.node.page) for sentence in sections.opening_sentences[:1]
    ]
    for text, page in fallbacks:
        return Finding(_fit_title(shorten_phrase(text, _FALLBACK_WORD_COUNT)), text, page)
    return None


def _find_labelled_names(blocks: list[Block]) -> Iterator[tuple[str, int]]:
    for block, following in pairwise(blocks):
        if block.first.page > _LABEL_SEARCH_PAGE_COUNT:
            return
        match = _LABEL_TERMS.match(block.text)
        # A bare "Title" on a later page is a person's, in a signature block.
        if match and (block.first.page == 1 or " " in match[0].strip(" :")):
            text = block.text[match.end() :] or following.text
            is_label = text.endswith(":") or classify_heading(text).is_exact
            if not is_label and count_words(text) <= _MAX_CANDIDATE_WORD_COUNT:
                yield text, block.first.page


def _is_candidate(block: Block, index: int, body: BodyStyle) -> bool:
    is_prominent = block.is_bold or block.first.size > body.size + 0.4 or block.text.isupper()
    is_prose = block.text.endswith((".", ":")) and not (index == 0 and is_prominent)
    has_room = is_prominent or (index < 3 and len(block.lines) == 1)
    return (
        has_room
        and not (is_prose or block.marker)
        and count_words(block.text) <= _MAX_CANDIDATE_WORD_COUNT
    )


def _find_named_subject(sentences: list[Sentence]) -> Finding | None:
    """Return the name in a sentence such as "Tidewatch is an app" or "an app called Tidewatch"."""
    for sentence in sentences:
        text = sentence.text
        name = None
        if match := _NAMING_TERMS.search(text):
            name = _PROPER_NAME_PATTERN.match(text, match.end())
        elif match := _DEFINITION_TERMS.search(text):
            name = _PROPER_NAME_PATTERN.fullmatch(text, 0, match.start())
        if name and not _PRONOUN_TERMS.fullmatch(name["name"]):
            return Finding(_fit_title(name["name"]), text, sentence.node.page)
    return None


def _remove_document_kind(text: str) -> str:
    """Return the parts of text that can name a project, or an empty string."""
    if _COVER_LABEL_TERMS.match(text):
        return ""
    parts: list[str] = []
    for part in _SEPARATOR_PATTERN.split(_VERSION_PATTERN.sub("", text)):
        if match := _KIND_PREFIX_TERMS.match(part):
            part = part[match.end() :]
        if match := _KIND_SUFFIX_TERMS.search(part):
            part = part[: match.start()]
        is_cover_text = _COVER_TERMS.search(part) and not _is_descriptive(part)
        if get_content_words(part) and not is_cover_text and not classify_heading(part).is_exact:
            parts.append(part)
    return ": ".join(parts[:2])


def _is_descriptive(text: str) -> bool:
    return bool(_PRODUCT_TERMS.search(text))


def _score_candidate(block: Block, index: int, name: str, body_text: str) -> float:
    """Favor large, early text that the rest of the document refers to."""
    folded_name = fold_text(name.partition(":")[0])
    words = get_content_words(name)
    repeated_count = sum(body_text.count(word) > 1 for word in words)
    score = block.first.size * (1.1 if block.is_bold else 1) * (1 - 0.025 * index)
    score *= 0.6 + 0.4 * repeated_count / len(words)
    if body_text.count(folded_name) > 2:
        score *= 1.15
    if _is_descriptive(name) and count_words(name) <= _FALLBACK_WORD_COUNT:
        score *= 1.15
    return score


def _fit_title(text: str) -> str:
    name = text.partition(": ")[0]
    if len(text) > MAX_TITLE_LENGTH and count_words(name) >= 5:
        text = name
    return polish_phrase(text, MAX_TITLE_LENGTH)
