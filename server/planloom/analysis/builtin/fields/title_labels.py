"""Finds title candidates beside labels such as "Project name", and in running headers."""

from collections.abc import Iterable, Iterator
from itertools import takewhile

from planloom.analysis.builtin.fields.names import extract_name, is_generic
from planloom.analysis.builtin.fields.title_evidence import BodyText, TitleCandidate
from planloom.analysis.builtin.layout.blocks import Block
from planloom.analysis.builtin.phrases import count_words, split_sentences
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_TITLE_LENGTH
from planloom.analysis.text.lines import Line

_LABEL_TERMS = Terms(
    r"(?:(?P<explicit><headings.title>)|<titles.labels>)(?: \([\w ]+\))? ?(?:[:–—-] ?|$)"
)
_SENTENCE_TERMS = Terms(r" <sentences.auxiliary> |<sentences.description>")
_LABEL_SEARCH_PAGE_COUNT = 4

_EXPLICIT_LABEL_WEIGHT = 15.0
_LABEL_WEIGHT = 7.5
_RUNNING_TEXT_WEIGHT = 0.5
_PAGE_PENALTY = 4.0
_SENTENCE_PENALTY = 4.0


def find_labelled_names(blocks: list[Block], body: BodyText) -> Iterator[TitleCandidate]:
    """Yield the value of each label such as "Project name" or "Topic"."""
    for index, block in enumerate(blocks):
        page = block.first.page
        if page > _LABEL_SEARCH_PAGE_COUNT:
            return
        match = _LABEL_TERMS.match(block.text[:60])
        # A bare "Title" on a later page is a person's, in a signature block.
        if not match or (page > 1 and " " not in match[0].strip(" :")):
            continue
        text = block.text[match.end() :] or _find_value(block, blocks[index + 1 : index + 5])
        if len(text) > MAX_TITLE_LENGTH:
            text = split_sentences(text)[0]
        if name := extract_name(text):
            is_explicit = bool(match["explicit"])
            weight = _EXPLICIT_LABEL_WEIGHT if is_explicit else _LABEL_WEIGHT
            is_person = not is_explicit and body.is_personal_name(name)
            weight -= _PAGE_PENALTY * (page - 1)
            weight -= _SENTENCE_PENALTY * bool(_SENTENCE_TERMS.search(name))
            yield TitleCandidate(name, text, page, weight + body.score_name(name, text, is_person))


def _find_value(label: Block, following: list[Block]) -> str:
    """Return the text beside label, or the text below it if label heads a column."""
    if not following:
        return ""
    below = [block for block in following if not block.first.shares_baseline(label.first)]
    is_bold_row = label.is_bold and following[0].is_bold and below and not below[0].is_bold
    is_header = below and (is_bold_row or is_generic(following[0].text))
    value, *rest = below if is_header else following
    continuation = takewhile(lambda block: _continues_value(value, block), rest)
    return " ".join(block.text for block in (value, *continuation))


def _continues_value(value: Block, block: Block) -> bool:
    """Return whether block is more of value's line, which wide spaces have divided."""
    return (
        block.first.shares_baseline(value.first)
        and block.first.font_name == value.first.font_name
        and count_words(value.text) == 1
        and ":" not in block.text
    )


def find_running_names(lines: Iterable[Line], body: BodyText) -> Iterator[TitleCandidate]:
    """Yield the names in lines, which are a page's running header and footer."""
    for line in lines:
        label = _LABEL_TERMS.match(line.text)
        if name := extract_name(line.text[label.end() if label else 0 :]):
            weight = _LABEL_WEIGHT if label else _RUNNING_TEXT_WEIGHT
            score = weight + body.score_name(name, line.text, body.is_personal_name(name))
            yield TitleCandidate(name, line.text, line.page, score)
