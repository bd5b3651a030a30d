"""Extracts the date by which the project ends."""

from datetime import date

from planloom.analysis.builtin.dates import DateReader
from planloom.analysis.builtin.fields.findings import Finding
from planloom.analysis.builtin.vocabulary import Terms
from planloom.analysis.pdf import PdfDocument

_CUE_TERMS = Terms(r"\b<dates.deadline>\b[^.\d]{0,24}$")
_CUE_SEARCH_LENGTH = 90


def extract_deadline(
    document: PdfDocument, phases: list[Finding], dates: DateReader
) -> Finding | None:
    """Return the latest of the dates that follow a cue such as "End date" or that end a phase."""
    has_dated_end = bool(phases and phases[-1].end_date)
    candidates = [phase for phase in phases if phase.end_date and has_dated_end]
    for page in document.pages:
        text = page.text.replace("\n", " ")
        for mention in dates.find_dates(text):
            offset = max(mention.start - _CUE_SEARCH_LENGTH, 0)
            if match := _CUE_TERMS.search(text[offset : mention.start]):
                quote = text[offset + match.start() : mention.end]
                candidates.insert(0, Finding(quote, quote, page.number, end_date=mention.last_day))
    return max(candidates, key=lambda finding: finding.end_date or date.min, default=None)
