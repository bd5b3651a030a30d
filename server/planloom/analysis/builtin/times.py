"""Recognizes the dates, periods and durations that say when an entry of a schedule takes place."""

from planloom.analysis.builtin.dates import DATE_EXPRESSION
from planloom.analysis.builtin.vocabulary import Terms

TIME_EXPRESSION = (
    rf"(?:{DATE_EXPRESSION}|\b<numbered.periods>(?: ?#?\d+|-\d+| <numbered.words>\b)"
    r"|\b\d+(?:\.\d)?(?:st|nd|rd|th)?(?: ?[-–] ?\d+(?:st|nd|rd|th)?)? ?<numbered.periods>\b"
    r"|\b(?:<numbered.words>|<numbered.ordinals>) <numbered.periods>\b"
    r"|\b\d\d?/\d\d?\b|\bq[1-4]\b|\b<dates.seasons>(?:,? 20\d\d\b|(?=:))|\b20\d\d\b|\btb[ad]\b"
    r"|\b<dates.months>\b(?= ?[-–—:/)|]|$))"
)
# The repetition is bounded because a year matches both alternatives, which backtracking multiplies.
TIME_RANGE_EXPRESSION = (
    rf"(?:<dates.weekdays>\.?,? )?{TIME_EXPRESSION}"
    rf"(?:(?: ?[-–—&,/] ?| <dates.range> )(?:{TIME_EXPRESSION}|\d+(?:st|nd|rd|th)?\b)){{0,3}}"
)
TIME_TERMS = Terms(TIME_EXPRESSION)
# The repetition is bounded because a word such as "due" matches both alternatives.
_QUALIFIED_TIME_EXPRESSION = (
    rf"\(?(?:(?:<dates.prepositions>|<columns.times>):?[ -]){{0,6}}(?:\d\d? ?[-–] ?)?"
    rf"{TIME_RANGE_EXPRESSION}"
)
LEADING_TIME_TERMS = Terms(_QUALIFIED_TIME_EXPRESSION)
TIME_ONLY_TERMS = Terms(rf"{_QUALIFIED_TIME_EXPRESSION}[).:]*")
TIME_HEADER_TERMS = Terms(
    r"\b(?:<columns.times>|<numbered.periods>|<dates.months>|[qwm]\d+|20\d\d)\b"
)
