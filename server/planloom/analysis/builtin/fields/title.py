"""Extracts the project's name, as opposed to the kind of document or its authors."""

import re
from collections.abc import Iterator
from dataclasses import replace

from planloom.analysis.builtin.fields.cover import (
    MAX_CANDIDATE_WORD_COUNT,
    find_cover_title,
    is_cover_label,
)
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.fields.project_name import find_project_name
from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.layout.nodes import NodeKind
from planloom.analysis.builtin.phrases import (
    count_words,
    polish_phrase,
    split_sentences,
)
from planloom.analysis.builtin.sections import Sections
from planloom.analysis.builtin.topics import Topic
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.pdf import PdfPage
from planloom.analysis.schemas import MAX_TITLE_LENGTH

_LABEL_TERMS = Terms(r"(?:<headings.title>|<titles.labels>) ?(?:[:–—-] ?|$)")
_HEADER_LABEL_TERMS = Terms(r"(?=\w+ \w)<headings.title> ?: ")
_APPOSITIVE_TERMS = Terms(r", <sentences.article> | ?[–—] ")
_TRAILING_PHRASE_TERMS = Terms(r",| (?=<titles.prepositions> )")
_CREATION_TERMS = Terms(r"<titles.creation> <sentences.article> ")
_LABEL_SEARCH_PAGE_COUNT = 4
_MIN_STANDALONE_WORD_COUNT = 5
_NAME_SEARCH_SENTENCE_COUNT = 20


def extract_title(
    first_page: PdfPage,
    blocks: list[Block],
    body: BodyStyle,
    sections: Sections,
    goals: list[Finding],
) -> Finding | None:
    """Prefer a labelled name, then the cover's title, then a name in prose, then the first goal."""
    for text, page in _find_labelled_names(blocks, sections):
        if name := _fit_title(text):
            return Finding(name, text, page)
    sentences = sections.opening_sentences
    prose = " ".join([*(sentence.text for sentence in sentences), *(goal.text for goal in goals)])
    title = (
        _find_header_name(first_page)
        or find_cover_title(blocks, body, prose, is_required=False)
        or find_project_name(sentences[:_NAME_SEARCH_SENTENCE_COUNT])
        or find_cover_title(blocks, body, prose, is_required=True, needs_prominence=bool(goals))
    )
    if title:
        return replace(title, text=_fit_title(_restore_case(title.text, prose)))
    for goal in goals[:1]:
        verb = _CREATION_TERMS.match(goal.text)
        subject = goal.text[verb.end() if verb else 0 :]
        return replace(goal, text=_fit_title(subject))
    return None


def _find_labelled_names(blocks: list[Block], sections: Sections) -> Iterator[tuple[str, int]]:
    for section in sections.find_sections(Topic.TITLE):
        value = section.children[0] if section.children and not section.label else None
        if value and value.kind == NodeKind.PARAGRAPH and section.page == 1:
            yield value.text, value.page
    for index, block in enumerate(blocks):
        if block.first.page > _LABEL_SEARCH_PAGE_COUNT:
            return
        match = _LABEL_TERMS.match(block.text)
        # A bare "Title" on a later page is a person's, in a signature block.
        if match and (block.first.page == 1 or " " in match[0].strip(" :")):
            text = block.text[match.end() :] or _find_value(block, blocks[index + 1 : index + 5])
            if len(text) > MAX_TITLE_LENGTH:
                text = split_sentences(text)[0]
            if not is_cover_label(text) and count_words(text) <= MAX_CANDIDATE_WORD_COUNT:
                yield text, block.first.page


def _find_value(label: Block, following: list[Block]) -> str:
    """Return the text beside label, or the text below it if label heads a column."""
    if not following:
        return ""
    below = [block for block in following if not block.first.shares_baseline(label.first)]
    is_header = label.is_bold and following[0].is_bold and below and not below[0].is_bold
    return (below if is_header else following)[0].text


def _find_header_name(first_page: PdfPage) -> Finding | None:
    """Return the name in a running header such as "Project name: Tidewatch"."""
    for line in first_page.lines:
        if (match := _HEADER_LABEL_TERMS.match(line.text)) and line.text[match.end() :]:
            return Finding(line.text[match.end() :], line.text, line.page)
    return None


def _restore_case(name: str, prose: str) -> str:
    """Return the prose's spelling of an uppercase name, if it is capitalized there."""
    if name.isupper():
        for match in re.finditer(rf"\b{re.escape(name)}\b", prose, re.IGNORECASE):
            if match[0][0].isupper() and match[0].split()[-1][0].isupper():
                return match[0]
    return name


def _fit_title(text: str) -> str:
    """Shorten text to MAX_TITLE_LENGTH by dropping its subtitle or its last phrases."""
    max_length = MAX_TITLE_LENGTH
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
            return _fit_title(name)
        if appositive or ends:
            text = text[: appositive.start() if appositive else ends[-1]]
    return polish_phrase(text, MAX_TITLE_LENGTH)
