"""Recognizes the dates, periods and durations that say when an entry of a schedule takes place."""

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.vocabulary import Terms

TIME_EXPRESSION = (
    rf"(?:{DATE_EXPRESSION}|\b<numbered.periods>(?: ?#?\d+|-\d+| <numbered.words>\b)"
    r"|\b\d+(?:\.\d)?(?:st|nd|rd|th)?(?: ?[-–] ?\d+(?:st|nd|rd|th)?)? ?<numbered.periods>\b"
    r"|\b\d\d?/\d\d?\b|\bq[1-4]\b|\b<dates.seasons>,? 20\d\d\b|\b20\d\d\b|\btb[ad]\b"
    r"|\b<dates.months>\b(?= ?[-–—:/)|]|$))"
)
TIME_RANGE_EXPRESSION = (
    rf"(?:<dates.weekdays>\.?,? )?{TIME_EXPRESSION}"
    rf"(?:(?: ?[-–—&,/] ?| <dates.range> )(?:{TIME_EXPRESSION}|\d+(?:st|nd|rd|th)?\b))*"
)
TIME_TERMS = Terms(TIME_EXPRESSION)
LEADING_TIME_TERMS = Terms(
    rf"\(?(?:<dates.prepositions> )*(?:<dates.weekdays>\.?,? )?(?:\d\d? ?[-–] ?)?{TIME_EXPRESSION}"
)
