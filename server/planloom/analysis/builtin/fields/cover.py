"""Finds title candidates among the lines of a cover page."""

from collections.abc import Iterator

from planloom.analysis.builtin.fields.names import (
    MAX_NAME_WORD_COUNT,
    extract_name,
    get_subject_words,
    is_generic,
    is_party_label,
)
from planloom.analysis.builtin.fields.title_evidence import BodyText, TitleCandidate
from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.layout.subjects import DOCUMENT_KIND_TERMS
from planloom.analysis.builtin.phrases import count_words
from planloom.analysis.builtin.sections import INTRODUCTORY_TOPICS
from planloom.analysis.builtin.topics import Topic, classify_heading
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_TITLE_LENGTH

_ACTIVITY_NOUN_TERMS = Terms(r"\w{4,}(?:[cst]ion|cao|ung)")
_OPENING_TOPICS = INTRODUCTORY_TOPICS | {Topic.GOALS, Topic.SCOPE}
_MAX_COVER_BLOCK_COUNT = 18
_MAX_SHORT_NAME_WORD_COUNT = 4
_HEADING_SEARCH_BLOCK_COUNT = 60
_TITLE_SIZE_RATIO = 1.7
_MIN_SUBTITLE_VOCABULARY = 0.4

_SIZE_WEIGHT = 2.5
_LARGEST_WEIGHT = 2.5
_EMPHASIS_WEIGHT = 0.8
_FIRST_LINE_WEIGHT = 1.0
_KIND_WEIGHT = 1.0
_POSITION_PENALTY = 0.1
_SECTION_HEADING_PENALTY = 3.0


def select_cover_lines(blocks: list[Block], style: BodyStyle) -> list[int]:
    """Return the indexes of the blocks that can be a title. They precede the prose and sections."""
    indexes = []
    for index, block in enumerate(blocks[:_MAX_COVER_BLOCK_COUNT]):
        if block.first.page != blocks[0].first.page or _starts_body(block):
            break
        if _can_be_title(blocks, index, style):
            indexes.append(index)
    return indexes


def _starts_body(block: Block) -> bool:
    if len(block.text) >= 40:
        max_word_count = MAX_NAME_WORD_COUNT / (2 if block.text.endswith(".") else 1)
        return count_words(block.text) > max_word_count and not block.is_bold
    topics = classify_heading(block.text).exact_topics
    return not topics.isdisjoint(_OPENING_TOPICS) and not DOCUMENT_KIND_TERMS.search(block.text)


def find_cover_names(
    indexes: list[int], blocks: list[Block], style: BodyStyle, body: BodyText
) -> Iterator[TitleCandidate]:
    """Yield the name in each of the blocks at indexes."""
    names = {index: name for index in indexes if (name := _read_cover_name(blocks[index], style))}
    sizes = sorted([style.size, *(blocks[index].first.size for index in indexes)])
    # The largest line of a cover is its title, even if it looks like a person's name.
    persons = {
        index
        for index, name in names.items()
        if blocks[index].first.size <= sizes[-2] and body.is_personal_name(name)
    }
    title_size = max((blocks[index].first.size for index in names.keys() - persons), default=0)
    joinable = {
        index: name
        for index, name in names.items()
        if index not in persons and not body.is_course_line(blocks[index].text)
    }
    for index, name in names.items():
        block = blocks[index]
        neighbors = blocks[max(index - 1, 0) : index + 2]
        score = (
            body.score_name(name, block.text, index in persons)
            + _SIZE_WEIGHT * _measure_size(block, style)
            + _LARGEST_WEIGHT * (block.first.size == title_size > style.size + 0.4)
            + _EMPHASIS_WEIGHT * (block.is_bold or block.text.isupper())
            + _FIRST_LINE_WEIGHT * (index == min(names) < 2)
            + _KIND_WEIGHT * bool(DOCUMENT_KIND_TERMS.search(block.text))
            + _KIND_WEIGHT * any(DOCUMENT_KIND_TERMS.search(other.text) for other in neighbors)
            - _POSITION_PENALTY * index
            - _SECTION_HEADING_PENALTY * _is_section_heading(blocks, index)
        )
        title = _join_subtitle(joinable, index, body) or name
        if index and " " not in title and _completes_line(blocks[index - 1], block):
            title = f"{blocks[index - 1].text}: {title}"
        yield TitleCandidate(title, block.text, block.first.page, score)


def _completes_line(previous: Block, block: Block) -> bool:
    """Return whether block is a common noun that only completes the generic line above it."""
    return (
        (previous.first.size, previous.first.font_name) == (block.first.size, block.first.font_name)
        and bool(_ACTIVITY_NOUN_TERMS.fullmatch(block.text))
        and is_generic(previous.text)
    )


def _read_cover_name(block: Block, style: BodyStyle) -> str:
    """In the size of a title, a colon introduces a subtitle and does not end a label."""
    return extract_name(block.text.rstrip(":") if _measure_size(block, style) == 1 else block.text)


def _measure_size(block: Block, style: BodyStyle) -> float:
    """Return 0 for the size of the body text, and 1 for that of a typical title or more."""
    return min((block.first.size / (style.size or 1) - 1) / (_TITLE_SIZE_RATIO - 1), 1)


def _is_prominent(block: Block, style: BodyStyle) -> bool:
    return block.is_bold or block.first.size > style.size + 0.4 or block.text.isupper()


def _can_be_title(blocks: list[Block], index: int, style: BodyStyle) -> bool:
    block = blocks[index]
    is_prominent = _is_prominent(block, style)
    is_prose = block.text.endswith(".") and not (index == 0 and is_prominent)
    return (
        (is_prominent or (index < 4 and len(block.lines) == 1))
        and not (is_prose or block.marker or ";" in block.text)
        and count_words(block.text) <= MAX_NAME_WORD_COUNT
        and not _follows_party_label(blocks, index)
        and not _is_row_label(block, blocks[index + 1 : index + 2], style)
    )


def _follows_party_label(blocks: list[Block], index: int) -> bool:
    """Return whether a block is one of the values below a label such as "Prepared by:"."""
    style = (blocks[index].first.size, blocks[index].is_bold)
    for block in reversed(blocks[:index]):
        if is_party_label(block.text):
            return style[0] <= block.first.size
        if (block.first.size, block.is_bold) != style:
            break
    return False


def _is_row_label(block: Block, following: list[Block], style: BodyStyle) -> bool:
    return block.first.size <= style.size + 0.4 and any(
        other.first.shares_baseline(block.first) and other.first.size == block.first.size
        for other in following
    )


def _is_section_heading(blocks: list[Block], index: int) -> bool:
    """Return whether a block is smaller than an earlier one and looks like a later heading."""
    line = blocks[index].first
    return any(block.first.size > line.size for block in blocks[:index]) and any(
        (block.first.size, block.first.font_name) == (line.size, line.font_name)
        and len(block.text) < 40
        and classify_heading(block.text).is_exact
        for block in blocks[index + 1 : index + _HEADING_SEARCH_BLOCK_COUNT]
    )


def _join_subtitle(names: dict[int, str], index: int, body: BodyText) -> str:
    """Return a short name and the description below it, if one of them is names[index]."""
    for start in (index, index - 1):
        name, subtitle = names.get(start, ""), names.get(start + 1, "")
        title = f"{name}: {subtitle}"
        if (
            0 < count_words(name) <= _MAX_SHORT_NAME_WORD_COUNT
            and count_words(subtitle) > 1
            and title.count(": ") == 1
            and len(title) <= MAX_TITLE_LENGTH
            and get_subject_words(subtitle)
            and name.lower() not in subtitle.lower()
            and body.measure_vocabulary(subtitle) >= _MIN_SUBTITLE_VOCABULARY
            and (start == index or count_words(name) == 1 or body.measure_mentions(name))
        ):
            return title
    return ""
