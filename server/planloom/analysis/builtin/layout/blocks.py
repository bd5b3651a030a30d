"""Joins wrapped lines into blocks: paragraphs, headings, list items and the text of cells."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from itertools import pairwise

from planloom.analysis.builtin.vocabulary import FUNCTION_WORDS, get_words
from planloom.analysis.text.lines import Line

_MARKER_PATTERN = re.compile(
    r"(?P<bullet>[•·§Ø»➝→⇒]+ ?|[-–—*+>o◊ü!] |-(?=[A-Z]|\d+%? ))"
    r"|(?P<number>\(?(?:\d{1,2}|[a-zA-Z]|[ivx]{1,5}|[IVX]{1,5})(?:\)|\.-?) "
    r"|(?:[A-Z]\.)?\d{1,2}(?:\.\d{1,2})+\.? (?=[^\W\d_a-z])|\d{1,2}[.)](?=[A-Z]))"
)
# What a template tells its user to write, in angle brackets.
_INSTRUCTION_PATTERN = re.compile(r"(?:^|(?<=:) )<(?:[^<> ]+ ){3,}[^<>]+>[.?]?$")
# A date, a label or an identifier, which starts each item of a list that has no bullets.
_ITEM_START_PATTERN = re.compile(
    r"\d\d?/\d\d?(?:/\d+)? ?[:–—-] |[A-Z]\w+(?: \w+){0,2}: "
    r"|[A-Z]\w* ?\d+ [–—-] |[A-Z]{1,3}-\d[\d.]* [A-Z]"
)
_SENTENCE_ENDINGS = (".", ":", "!", "?", ";", ".”", '."', ".)")
_DEFAULT_LINE_SPACING_EM = 1.2
_SPACING_TOLERANCE = 1.22
_SENTENCE_SPACING_TOLERANCE = 1.09
_MAX_LOOSE_SPACING_EM = 2.45
_SIZE_TOLERANCE = 0.12
_MIN_BODY_SIZE_SHARE = 0.15
_MAX_TITLE_SPACING_EM = 1.8
_MAX_HEADING_SPACING_EM = 1.45
# Bounds the cost of the rules that read a whole paragraph.
_MAX_BLOCK_LENGTH = 4000
_LONG_LINE_LENGTH = 55
_MIN_FULL_TITLE_WIDTH_RATIO = 0.7
_MIN_HYPHENATED_LINE_SHARE = 0.025
_COMPOUND_WORDS = get_words("words.compounds")


@dataclass(slots=True)
class Block:
    """text excludes marker, which is a bullet or a number such as "2.1"."""

    text: str
    marker: str
    lines: list[Line]
    left: float
    right: float
    first: Line = field(init=False)
    last: Line = field(init=False)

    def __post_init__(self) -> None:
        self.first, self.last = self.lines[0], self.lines[-1]

    def add_line(self, line: Line, is_hyphenated: bool) -> None:
        self.text = join_text(self.text, line.text, is_hyphenated)
        self.lines.append(line)
        self.last = line
        self.left = min(self.left, line.left)
        self.right = max(self.right, line.right)

    @property
    def is_bold(self) -> bool:
        return self.first.is_bold and self.last.is_bold

    @property
    def is_numbered(self) -> bool:
        return self.marker not in ("", "•")

    @property
    def bold_prefix(self) -> str:
        """The bold text at the start of a block that is not bold throughout."""
        if not (self.first.is_bold or self.first.bold_prefix):
            return ""
        prefix = ""
        for line in self.lines:
            prefix = join_text(prefix, line.text if line.is_bold else line.bold_prefix)
            if not line.is_bold:
                return split_marker(prefix)[1]
        return ""


@dataclass(frozen=True)
class BodyStyle:
    size: float
    font_name: str
    line_spacing_em: float
    right: float
    is_hyphenated: bool


def measure_body_style(pages: list[list[Line]]) -> BodyStyle:
    sizes: defaultdict[float, int] = defaultdict(int)
    font_names: defaultdict[str, int] = defaultdict(int)
    spacings: defaultdict[float, int] = defaultdict(int)
    for lines in pages:
        for line in lines:
            sizes[line.size] += len(line.text)
            font_names[line.font_name] += len(line.text)
        for previous, line in pairwise(lines):
            if line.text[0].islower():
                spacing = round((line.y - previous.y) / (line.size or 1), 2)
                if 0.8 < spacing < 3:
                    spacings[spacing] += len(previous.text)
    all_lines = [line for lines in pages for line in lines]
    long_lines = [line for line in all_lines if len(line.text) > _LONG_LINE_LENGTH]
    rights = sorted(line.right for line in long_lines or all_lines)
    hyphen_count = sum(line.text.endswith("-") for line in long_lines)
    common_size = max(sizes, key=sizes.__getitem__, default=0.0)
    # Tables in a smaller font can hold more text than the paragraphs do.
    min_count = _MIN_BODY_SIZE_SHARE * sum(sizes.values())
    body_sizes = (size for size in sizes if sizes[size] >= min_count and size < 1.25 * common_size)
    return BodyStyle(
        size=max(body_sizes, default=common_size),
        font_name=max(font_names, key=font_names.__getitem__, default=""),
        line_spacing_em=max(spacings, key=spacings.__getitem__, default=_DEFAULT_LINE_SPACING_EM),
        right=rights[int(len(rights) * 0.9)] if rights else 0.0,
        is_hyphenated=hyphen_count > _MIN_HYPHENATED_LINE_SHARE * len(long_lines),
    )


def build_blocks(pages: list[list[Line]], body: BodyStyle) -> list[Block]:
    blocks: list[Block] = []
    for lines in pages:
        for index, line in enumerate(lines):
            marker, text = split_marker(line.text)
            block = blocks[-1] if blocks else None
            if block and _continues_block(block, marker, lines[index : index + 8], body):
                block.add_line(line, body.is_hyphenated)
            else:
                blocks.append(Block(text, marker, [line], line.left, line.right))
    for block in blocks:
        if ">" in block.text[-2:]:
            block.text = _INSTRUCTION_PATTERN.sub("", block.text)
    return [block for block in blocks if block.text or block.is_numbered]


def split_marker(text: str) -> tuple[str, str]:
    match = _MARKER_PATTERN.match(text + " ")
    if not match:
        return "", text
    return "•" if match["bullet"] else match["number"].strip(), text[match.end() :].lstrip("• ")


def join_text(text: str, continuation: str, is_hyphenated: bool = False) -> str:
    """Join two lines. In a document that is_hyphenated, remove a hyphen that only splits a word."""
    if text[-1:] == "-" and text[-2:-1].isalnum():
        stem = text[:-1].rpartition(" ")[2]
        parts = {stem.lower(), continuation.partition(" ")[0].rstrip(".,")}
        is_split_word = (
            is_hyphenated
            and continuation[:1].islower()
            and stem[1:].islower()
            and "-" not in stem + continuation.partition(" ")[0]
            and parts.isdisjoint(_COMPOUND_WORDS)
        )
        return (text[:-1] if is_split_word else text) + continuation
    return f"{text} {continuation}".strip()


def _continues_block(block: Block, marker: str, next_lines: list[Line], body: BodyStyle) -> bool:
    previous, line = block.last, next_lines[0]
    if not block.text:
        return not marker and line.shares_baseline(previous) and line.left - block.right < 40
    if (
        len(block.text) > _MAX_BLOCK_LENGTH
        or abs(line.size - previous.size) > _SIZE_TOLERANCE * line.size
    ):
        return False
    is_dash = line.text[0] in "–—" and not block.first.text.startswith(line.text[0])
    if marker and not (is_dash and _is_wrapped(block, next_lines, body)):
        return False
    if line.page != previous.page:
        is_aligned = block.left - 2 < line.left < block.first.text_left + 2 * line.size
        return (
            is_aligned and _is_mid_sentence(previous, line) and _is_wrapped(block, next_lines, body)
        )
    spacing_em = (line.y - previous.y) / (line.size or 1)
    is_below = 0.6 < spacing_em < _MAX_LOOSE_SPACING_EM
    if not is_below or line.left > previous.right or line.right < previous.left:
        return False
    if _starts_row(block, next_lines) or _starts_item(block, line):
        return False
    body_spacing_em = max(body.line_spacing_em, _DEFAULT_LINE_SPACING_EM)
    if _is_mid_sentence(previous, line):
        is_tight = spacing_em <= body_spacing_em * _SPACING_TOLERANCE
        return is_tight or len(block.lines) > 1 or _is_wrapped(block, next_lines, body)
    is_unfinished = not previous.text.endswith(_SENTENCE_ENDINGS)
    if (
        is_unfinished
        and spacing_em < _MAX_TITLE_SPACING_EM
        and _continues_title(previous, line, body)
    ):
        return True
    tolerance = _SPACING_TOLERANCE if is_unfinished else _SENTENCE_SPACING_TOLERANCE
    is_long = (
        is_unfinished
        and len(previous.text) > _LONG_LINE_LENGTH
        and not block.is_bold
        and (not line.is_bold or line.text.endswith(".") or len(line.text) > _LONG_LINE_LENGTH)
    )
    return (
        spacing_em <= body_spacing_em * tolerance
        and not (_has_label(line) or (_changes_weight(previous, line) and not is_long))
        and _is_aligned(block, line)
        and _is_wrapped(block, next_lines, body)
    )


def _is_mid_sentence(previous: Line, line: Line) -> bool:
    if previous.text.endswith(_SENTENCE_ENDINGS):
        return line.text[0].islower() and previous.text.endswith(("e.g.", "i.e.", "etc.", "vs."))
    if previous.is_bold and not line.is_bold and not line.bold_prefix and len(previous.text) < 40:
        return False
    last_word = previous.text.rpartition(" ")[2]
    return (
        line.text[0].islower()
        or previous.text.endswith((",", "-", "&", "/", "("))
        or last_word in FUNCTION_WORDS
    )


def _continues_title(previous: Line, line: Line, body: BodyStyle) -> bool:
    """Return whether previous is a line of a cover title that fills the width of the page, or of a
    later heading that wraps in a narrow column."""
    is_same_style = (previous.size, previous.font_name) == (line.size, line.font_name)
    if not is_same_style or line.size <= 1.15 * body.size:
        return False
    if line.page == 1:
        return previous.right - previous.left > _MIN_FULL_TITLE_WIDTH_RATIO * body.right
    is_tight = line.y - previous.y < _MAX_HEADING_SPACING_EM * line.size
    return is_tight and previous.text.isupper() and line.text.isupper()


def _changes_weight(previous: Line, line: Line) -> bool:
    return previous.is_bold != line.is_bold and (line.is_bold or not line.bold_prefix)


def _has_label(line: Line) -> bool:
    return line.bold_prefix.endswith(":") or line.text.startswith(f"{line.bold_prefix}:")


def _is_aligned(block: Block, line: Line) -> bool:
    previous = block.last
    is_centered = abs((line.left + line.right) - (previous.left + previous.right)) < line.size
    if is_centered or abs(line.left - previous.text_left) < 0.5 * line.size:
        return True
    # A first line can be indented or hanging.
    return len(block.lines) == 1 and (
        not previous.text.endswith(_SENTENCE_ENDINGS) or abs(line.left - previous.left) < 2
    )


def _starts_item(block: Block, line: Line) -> bool:
    """Return whether line starts as block does, as in "3/7 - Review" after "3/1 - Design"."""
    return (
        not block.marker
        and abs(line.left - block.first.left) < 2
        and bool(_ITEM_START_PATTERN.match(line.text) and _ITEM_START_PATTERN.match(block.text))
    )


def _starts_row(block: Block, next_lines: list[Line]) -> bool:
    """Return whether the next line has a cell beside it that block's last line overlaps."""
    line = next_lines[0]
    return (
        len(next_lines) > 1
        and line.right + 2 * line.size < next_lines[1].left < block.last.right
        and next_lines[1].shares_baseline(line)
        and not line.text[0].islower()
    )


def _is_wrapped(block: Block, next_lines: list[Line], body: BodyStyle) -> bool:
    """Return whether the next line's first word would not have fitted on block's last line."""
    previous, line = block.last, next_lines[0]
    limit = min(
        (
            other.left
            for other in next_lines[1:]
            if other.left > block.right and other.y < line.y + line.size
        ),
        default=body.right,
    )
    if len(block.lines) > 1:
        limit = min(limit, max(block.right, line.right))
    character_width = (line.right - line.left) / len(line.text)
    word_width = (len(line.text.partition(" ")[0]) + 1) * character_width
    is_display_text = line.size > 1.3 * body.size and line.size == previous.size
    return is_display_text or previous.right + word_width + 1.5 * line.size > limit
