"""Extracts the project's name, as opposed to the kind of document or its authors."""

import re
from collections.abc import Iterator
from dataclasses import replace
from itertools import pairwise, takewhile

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.fields.project_name import find_project_name
from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.layout.nodes import NodeKind
from planloom.analysis.builtin.phrases import (
    count_words,
    get_content_words,
    polish_phrase,
)
from planloom.analysis.builtin.sections import INTRODUCTORY_TOPICS, Sections
from planloom.analysis.builtin.topics import Topic, classify_heading
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_TITLE_LENGTH

_LABEL_TERMS = Terms(r"(?:<headings.title>|<titles.labels>) ?(?:[:–—-] ?|$)")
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
_VERSION_PATTERN = re.compile(r" \(?v ?\d+(?:\.\d+)*\)?$", re.IGNORECASE)
_KIND_TERMS = Terms(r"\b<titles.document_kinds>\b")
_APPOSITIVE_TERMS = Terms(r", <sentences.article> | ?[–—] ")
_TRAILING_PHRASE_TERMS = Terms(r",| (?=<titles.prepositions> )")
_CREATION_TERMS = Terms(r"<titles.creation> <sentences.article> ")
_OPENING_TOPICS = INTRODUCTORY_TOPICS | {Topic.GOALS, Topic.SCOPE}
_PRODUCT_TERMS = Terms(r"\b<titles.products>\b")
_ACTIVITY_NOUN_TERMS = Terms(r"\w{4,}(?:[cst]ion|cao|ung)")
_SEPARATOR_PATTERN = re.compile(r" ?: | [–—|·-] |—")
_MAX_CANDIDATE_COUNT = 14
_MAX_CANDIDATE_WORD_COUNT = 28
_LABEL_SEARCH_PAGE_COUNT = 4
_FALLBACK_TITLE_LENGTH = 70
_MIN_STANDALONE_WORD_COUNT = 5
_NAME_SEARCH_SENTENCE_COUNT = 20


def extract_title(
    blocks: list[Block], body: BodyStyle, sections: Sections, goals: list[Finding]
) -> Finding | None:
    """Prefer a labelled name, then the cover's title, then a name in prose, then the first goal."""
    for text, page in _find_labelled_names(blocks, sections):
        if name := _fit_title(text):
            return Finding(name, text, page)
    sentences = sections.opening_sentences
    prose = " ".join([*(sentence.text for sentence in sentences), *(goal.text for goal in goals)])
    title = (
        _find_cover_title(blocks, body, prose, is_required=False)
        or find_project_name(sentences[:_NAME_SEARCH_SENTENCE_COUNT])
        or _find_cover_title(blocks, body, prose, is_required=True)
    )
    if title:
        return replace(title, text=_fit_title(title.text))
    for goal in goals[:1]:
        verb = _CREATION_TERMS.match(goal.text)
        subject = goal.text[verb.end() if verb else 0 :]
        return replace(goal, text=_fit_title(subject, _FALLBACK_TITLE_LENGTH))
    return None


def _find_cover_title(
    blocks: list[Block], body: BodyStyle, prose: str, is_required: bool
) -> Finding | None:
    """Unless is_required, reject a title that shares no word with the document's prose."""
    cover = list(takewhile(lambda block: _is_on_cover(block, blocks[0]), blocks))
    cover = cover[:_MAX_CANDIDATE_COUNT]
    prose_words = get_content_words(prose)
    candidates = [
        (_score_candidate(cover, index, name, prose, prose_words), -index, name)
        for index, block in enumerate(cover)
        if _is_candidate(block, index, body)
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
    if (
        count_words(name) == 1
        and negated_index
        and _is_same_title(cover[-negated_index - 1], block)
    ):
        name = f"{cover[-negated_index - 1].text}: {name}"
    return Finding(name, block.text, block.first.page)


def _is_same_title(previous: Block, block: Block) -> bool:
    """Return whether previous is the first line of a title whose second line is a common noun."""
    return (
        (previous.first.size, previous.first.font_name) == (block.first.size, block.first.font_name)
        and bool(_ACTIVITY_NOUN_TERMS.fullmatch(block.text))
        and not _COVER_TERMS.search(previous.text)
    )


def _find_labelled_names(blocks: list[Block], sections: Sections) -> Iterator[tuple[str, int]]:
    for section in sections.find_sections(Topic.TITLE):
        value = section.children[0] if section.children and not section.label else None
        if value and value.kind == NodeKind.PARAGRAPH and section.page == 1:
            yield value.text, value.page
    for block, following in pairwise(blocks):
        if block.first.page > _LABEL_SEARCH_PAGE_COUNT:
            return
        match = _LABEL_TERMS.match(block.text)
        # A bare "Title" on a later page is a person's, in a signature block.
        if match and (block.first.page == 1 or " " in match[0].strip(" :")):
            text = block.text[match.end() :] or following.text
            is_label = (
                text.endswith(":")
                or classify_heading(text).is_exact
                or _COVER_TERMS.match(text)
                or _COVER_LABEL_TERMS.fullmatch(f"{text}:")
            )
            if not is_label and count_words(text) <= _MAX_CANDIDATE_WORD_COUNT:
                yield text, block.first.page


def _is_on_cover(block: Block, first: Block) -> bool:
    """Return whether block precedes the document's prose and sections, on its first page."""
    is_prose = count_words(block.text) > 2 * _MAX_CANDIDATE_WORD_COUNT and not block.is_bold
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
        and count_words(block.text) <= _MAX_CANDIDATE_WORD_COUNT
    )


def _remove_document_kind(text: str) -> str:
    """Return the parts of text that can name a project, or an empty string."""
    if _COVER_LABEL_TERMS.match(text):
        return ""
    parts: list[str] = []
    for part in _SEPARATOR_PATTERN.split(_VERSION_PATTERN.sub("", text)):
        match = _KIND_PREFIX_TERMS.match(part)
        # A single word such as "Plan" can also start a name.
        if match and (" " in match["kind"] or match["connector"] is not None):
            part = part[match.end() :]
        if match := _KIND_SUFFIX_TERMS.search(part):
            part = part[: match.start()]
        is_cover_text = _COVER_TERMS.search(part) and not _is_descriptive(part)
        is_generic = classify_heading(part).is_exact or _KIND_TERMS.fullmatch(part)
        if (
            sum(map(str.isalpha, part)) > 1
            and get_content_words(part)
            and not (is_cover_text or is_generic)
        ):
            parts.append(part)
    return ": ".join(parts[:2])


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


def _fit_title(text: str, max_length: int = MAX_TITLE_LENGTH) -> str:
    """Shorten text to max_length by dropping its subtitle or its last phrases."""
    if len(text) > max_length:
        name = text.partition(": ")[0]
        appositive = _APPOSITIVE_TERMS.search(text[:max_length])
        ends = [match.start() for match in _TRAILING_PHRASE_TERMS.finditer(text[: max_length + 12])]
        ends = [end for end in ends if max_length / 2 < end <= max_length]
        has_short_subtitle = bool(ends) and count_words(text[len(name) : ends[-1]]) > 2
        if (
            name != text
            and count_words(name) >= _MIN_STANDALONE_WORD_COUNT
            and not has_short_subtitle
        ):
            return _fit_title(name, max_length)
        if appositive or ends:
            text = text[: appositive.start() if appositive else ends[-1]]
    return polish_phrase(text, MAX_TITLE_LENGTH)
