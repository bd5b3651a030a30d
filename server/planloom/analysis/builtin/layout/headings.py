"""Recognizes headings and run-in labels, and decides how headings nest."""

import re
from dataclasses import dataclass
from typing import Self

from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.topics import classify_heading

MAX_LABEL_WORD_COUNT = 10

_MAX_HEADING_WORD_COUNT = 22
_MAX_PLAIN_HEADING_WORD_COUNT = 8
_LARGE_SIZE_RATIO = 1.08
_SIZE_TOLERANCE = 0.45
_ANONYMOUS_FONT_PATTERN = re.compile(r"(?:F|TT\w+|T\d+_?|font)?\d*", re.IGNORECASE)
_BARE_NUMBER_PATTERN = re.compile(r"(?:\d{1,2}|[IVX]{1,4}) (?:[|·–—-] )?(?=[^\W\d_a-z])")
_LABEL_PATTERN = re.compile(r"(?P<label>[^:.]{2,90}?(?:\.\w[^:.]{0,40}?)*?)(?: ?:| [–—-]|—) (?=\S)")


@dataclass(frozen=True, slots=True)
class HeadingStyle:
    size: float
    is_bold: bool = False
    is_italic: bool = False
    is_uppercase: bool = False
    has_colon: bool = False
    number: tuple[int, ...] = ()
    numeral: str = ""

    @classmethod
    def for_form_label(cls, body: BodyStyle) -> Self:
        return cls(body.size, is_bold=True, numeral="form")

    def follows(self, other: Self) -> bool:
        """Return whether this heading's number comes next after that of other."""
        return (
            bool(self.number)
            and self.numeral == other.numeral
            and len(self.number) == len(other.number)
            and self.number[:-1] == other.number[:-1]
            and self.number[-1] == other.number[-1] + 1
            and abs(self.size - other.size) < 1.1
        )

    def find_depth(self, ancestors: list[Self]) -> int:
        """Return how many of the open headings, outermost first, contain this one."""
        indexes = range(len(ancestors) - 1, -1, -1)
        for index in indexes:
            other = ancestors[index]
            if self.follows(other):
                return index
            if len(self.number) > 1 and self.number[:-1] == other.number:
                return index + 1
        for index in indexes:
            if self._is_sibling(ancestors[index]):
                return index
        return next((index + 1 for index in indexes if not self._outranks(ancestors[index])), 0)

    def _is_sibling(self, other: Self) -> bool:
        is_new_list = self.number == (1,) and other.number > (1,)
        return (
            abs(self.size - other.size) <= _SIZE_TOLERANCE
            and (self.is_bold, self.is_italic) == (other.is_bold, other.is_italic)
            and (self.numeral, len(self.number)) == (other.numeral, len(other.number))
            and self.is_uppercase == other.is_uppercase
            and (self.has_colon == other.has_colon or bool(self.number))
            and not is_new_list
        )

    def _outranks(self, other: Self) -> bool:
        if abs(self.size - other.size) > _SIZE_TOLERANCE:
            return self.size > other.size
        if self.number and other.number and self.numeral == other.numeral:
            return len(self.number) < len(other.number)
        if self.is_bold != other.is_bold:
            return self.is_bold
        return self.is_uppercase > other.is_uppercase or self.has_colon < other.has_colon


def detect_heading(block: Block, body: BodyStyle) -> HeadingStyle | None:
    """Return the style of block if it is a heading. A bare section number moves to its marker."""
    text = block.text
    word_count = text.count(" ") + 1
    is_fragment = text[0] == "(" or (text.islower() and block.first.size <= body.size)
    if word_count > _MAX_HEADING_WORD_COUNT or is_fragment or not any(map(str.isalpha, text)):
        return None
    is_large = block.first.size >= _LARGE_SIZE_RATIO * body.size
    if block.marker == "•":
        is_heading = (is_large or block.is_bold) and classify_heading(text).is_exact
    elif is_large or block.is_bold:
        is_sentence = text.endswith((".", ",", ";")) and word_count > MAX_LABEL_WORD_COUNT / 2
        is_heading = not is_sentence and (block.is_bold or not block.bold_prefix)
    else:
        is_heading = word_count <= _MAX_PLAIN_HEADING_WORD_COUNT and _is_plain_heading(block, body)
    if not is_heading:
        return None
    if not block.marker and (match := _BARE_NUMBER_PATTERN.match(text)):
        block.marker, block.text = match[0].partition(" ")[0], text[match.end() :]
    numeral, number = parse_number(block.marker)
    return HeadingStyle(
        size=block.first.size,
        is_bold=block.is_bold,
        is_italic=block.first.is_italic,
        is_uppercase=text.isupper() and len(text) > 4,
        has_colon=text.endswith(":"),
        number=number,
        numeral=numeral,
    )


def split_label(text: str, bold_prefix: str) -> tuple[str, str]:
    """Return the name that text starts with and the rest, or an empty label and text."""
    if bold_prefix and text.startswith(bold_prefix):
        rest = text[len(bold_prefix) :].strip()
        is_separated = bold_prefix[-1] in ":.–—-?" or rest[:1] in ":–—-." or rest[:1].isupper()
        if is_separated and bold_prefix.count(" ") < 2 * MAX_LABEL_WORD_COUNT:
            return bold_prefix.rstrip(":.–—- "), rest.lstrip(":.–—- ")
    has_separator = ": " in text or "- " in text or "– " in text or "— " in text
    match = _LABEL_PATTERN.match(text) if has_separator else None
    if match and match["label"].count(" ") < MAX_LABEL_WORD_COUNT:
        label = match["label"]
        if label.count("(") == label.count(")"):
            return label, text[match.end() :]
    return "", text


def _is_plain_heading(block: Block, body: BodyStyle) -> bool:
    """Return whether a short block in the body font is a heading by its wording."""
    text = block.text
    if text.endswith((".", ",", ";")) or text[0].islower() or block.bold_prefix:
        return False
    if text.isupper() and len(text) > 5:
        return True
    # Some printer drivers name fonts by number, which hides their weight.
    is_anonymous = _ANONYMOUS_FONT_PATTERN.fullmatch(block.first.font_name)
    if is_anonymous and block.first.font_name != body.font_name and ": " not in text:
        return True
    if "." in block.marker.rstrip(".") and ": " not in text:
        return True
    return (
        classify_heading(text).is_exact
        and ": " not in text
        and not (block.marker and not block.marker[0].isdigit() and block.marker.islower())
    )


def parse_number(marker: str) -> tuple[str, tuple[int, ...]]:
    """Return the numeral system of marker and its value, such as ("1", (2, 3)) for "2.3"."""
    parts = re.findall(r"\w+", marker)
    if not parts:
        return marker, ()
    if parts[-1].isdecimal():
        return "1", tuple(int(part) if part.isdecimal() else 0 for part in parts)
    return ("I" if parts[0][0] in "IVX" else "A" if parts[0].isupper() else "a"), ()
