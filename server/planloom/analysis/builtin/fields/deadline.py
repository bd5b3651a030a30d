"""Extracts the date by which the project ends."""

import re
from collections.abc import Iterator
from datetime import date

from planloom.analysis.builtin.dates import DateReader
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.pdf import PdfDocument, PdfPage

_CUE_TERMS = Terms(r" <dates.deadline>\b")
_GAP_PATTERN = re.compile(r"[^.\d]{0,24}")
_DATE_SEARCH_LENGTH = 60


def extract_deadline(
    document: PdfDocument, phases: list[Finding], dates: DateReader
) -> Finding | None:
    """Return the latest of the dates that follow a cue such as "End date" or that end a phase."""
    candidates = [finding for page in document.pages for finding in _find_stated(page, dates)]
    if phases and phases[-1].end_date:
        candidates += phases
    return max(candidates, key=lambda finding: finding.end_date or date.min, default=None)


def _find_stated(page: PdfPage, dates: DateReader) -> Iterator[Finding]:
    text = " " + page.text.replace("\n", " ")
    for cue in _CUE_TERMS.finditer(text):
        following = text[cue.end() : cue.end() + _DATE_SEARCH_LENGTH]
        for mention in dates.find_dates(following)[:1]:
            if _GAP_PATTERN.fullmatch(following, 0, mention.start):
                quote = text[cue.start() : cue.end() + mention.end]
                yield Finding(quote, quote, page.number, end_date=mention.last_day)
