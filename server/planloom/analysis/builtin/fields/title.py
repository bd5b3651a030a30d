"""Chooses the project's name, as opposed to the kind of document or its authors."""

from collections.abc import Iterable
from operator import attrgetter

from planloom.analysis.builtin.fields.cover import (
    find_cover_names,
    select_cover_lines,
)
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.fields.project_name import find_prose_names
from planloom.analysis.builtin.fields.title_evidence import BodyText
from planloom.analysis.builtin.fields.title_labels import find_labelled_names, find_running_names
from planloom.analysis.builtin.layout.blocks import Block, BodyStyle
from planloom.analysis.builtin.phrases import count_words, polish_phrase
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.schemas import MAX_TITLE_LENGTH
from planloom.analysis.text.lines import Line

_BOUNDARY_TERMS = (
    Terms(r", <sentences.article> | ?[–—] "),
    Terms(r" (?=<titles.adjuncts> )"),
    Terms(r",| (?=<titles.prepositions> )"),
)
_MIN_CUT_LENGTH = 40
_MIN_STANDALONE_WORD_COUNT = 5
_CONFIDENT_SCORE = 7.0


def extract_title(
    blocks: list[Block],
    running_lines: Iterable[Line],
    style: BodyStyle,
    goals: list[Finding],
) -> Finding | None:
    """Return the best-scoring candidate. Prose is searched only if the layout is inconclusive."""
    cover = select_cover_lines(blocks, style)
    body = BodyText(blocks, cover)
    candidates = [*find_labelled_names(blocks, body), *find_cover_names(cover, blocks, style, body)]
    if all(candidate.score < _CONFIDENT_SCORE for candidate in candidates):
        candidates += [*find_running_names(running_lines, body), *find_prose_names(body, goals)]
    if not candidates:
        return None
    best = max(candidates, key=attrgetter("score"))
    name = ": ".join(_recase_part(part, body) for part in best.name.split(": "))
    return Finding(_fit_title(name), best.quote, best.page)


def _recase_part(part: str, body: BodyText) -> str:
    return polish_phrase(body.restore_case(part), len(part)) if part.isupper() else part


def _fit_title(text: str) -> str:
    """Shorten text to MAX_TITLE_LENGTH by dropping its subtitle or its last phrases."""
    if len(text) > MAX_TITLE_LENGTH:
        name = text.partition(": ")[0]
        end = _find_phrase_end(text)
        has_short_subtitle = count_words(text[len(name) : end]) > 2 and end < len(text)
        if (
            name != text
            and count_words(name) >= _MIN_STANDALONE_WORD_COUNT
            and not has_short_subtitle
        ):
            return _fit_title(name)
        text = text[:end]
    return polish_phrase(text, MAX_TITLE_LENGTH)


def _find_phrase_end(text: str) -> int:
    """Return the last offset that fits, at the strongest kind of boundary that text has."""
    for terms in _BOUNDARY_TERMS:
        ends = [match.start() for match in terms.finditer(text[: MAX_TITLE_LENGTH + 20])]
        if ends := [end for end in ends if _MIN_CUT_LENGTH <= end <= MAX_TITLE_LENGTH]:
            return ends[-1]
    return len(text)
