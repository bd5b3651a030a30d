"""Reads the calendar dates that a document states."""

import calendar
import re
from collections import Counter
from dataclasses import dataclass
from datetime import date
from functools import cached_property

from planloom.analysis.builtin.vocabulary import Terms, fold_text, get_lines
from planloom.schema import MAX_DATE, MIN_DATE

_MONTH_LINES = get_lines("dates.months")
_MONTH_PATTERNS = [re.compile("|".join(_MONTH_LINES[index::12])) for index in range(12)]
_DAY = r"\d{1,2}(?:st|nd|rd|th|er)?"
_YEAR = r"(?:,? (?:del? )?|,|-)(?:19|20)\d\d"
DATE_EXPRESSION = (
    r"\b(?:20\d\d[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]20\d\d|\d\d?/\d\d?/\d\d"
    r"|\d\d?[-.]\d\d[-.][1-3]\d|\d\d?-<dates.months>-\d\d"
    rf"|{_DAY}(?: of | de |\.? |-)<dates.months>\b\.?(?:{_YEAR})?"
    rf"|<dates.months>\.?(?: {_DAY}\b(?:{_YEAR})?|{_YEAR})|q[1-4] 20\d\d)(?!\w)"
)
_DATE_TERMS = Terms(DATE_EXPRESSION)
# "10/13" is a date only if it stands alone, because it can be a fraction or a pair of numbers.
_SHORT_DATE_EXPRESSION = r"(?:^|(?<=[(–-])|(?<=[|:–-] ))(?!24/7)\d\d?/\d\d?(?= ?[|:)–-]|$)"
_ANY_DATE_TERMS = Terms(rf"{DATE_EXPRESSION}|{_SHORT_DATE_EXPRESSION}")
_NUMERIC_DATE_PATTERN = re.compile(r"\b(?!24/7\b)(\d\d?)(?:/|[-.](?=\d\d?[-.]\d\d))(\d\d?)\b")
_RANGE_START_TERMS = Terms(
    # In "Week 3 - 5 May", the first number is not a day.
    r"(?:(?:^|[|:(,] ?|\b<dates.prepositions> |[a-z] (?=\d+[-–]$))(?P<day>\d\d?)(?:st|nd|rd|th)?"
    r"|(?:^|[|:(,] ?|[a-z] )(?<!\d )(?P<month><dates.months>))(?: ?[-–] ?| <dates.range> )$"
)
_RANGE_SEARCH_LENGTH = 24
_MAX_MONTHS_BACK = 6
_YEAR_PATTERN = re.compile(r"20\d\d\b")
_ENGLISH_PATTERN = re.compile(r" (?:the|and) ")


@dataclass(frozen=True, slots=True)
class DateMention:
    """A month or a quarter covers the days from first_day to last_day."""

    first_day: date
    last_day: date
    start: int
    end: int


class DateReader:
    """Resolves a missing year and the order of day and month from the rest of the document."""

    def __init__(self, document_text: str) -> None:
        self._document_text = document_text

    def find_dates(self, text: str, previous_day: date | None = None) -> list[DateMention]:
        """A date without a year follows previous_day, the date before text in a schedule."""
        if not any(map(str.isdigit, text)):
            return []
        mentions: list[DateMention] = []
        for match in _ANY_DATE_TERMS.finditer(text):
            try:
                first_day, last_day = self._parse_date(match[0], text[match.end() :], previous_day)
            except ValueError:
                continue
            start = mentions[-1].end if mentions else 0
            first_day = _find_range_start(text[start : match.start()], first_day)
            if MIN_DATE <= first_day <= MAX_DATE:
                mentions.append(DateMention(first_day, last_day, *match.span()))
                previous_day = last_day
        return mentions

    def _parse_date(
        self, text: str, following_text: str, previous_day: date | None
    ) -> tuple[date, date]:
        numbers = [int(number) for number in re.findall(r"\d+", text)]
        if text[0] == "q":
            return _get_month_range(numbers[1], numbers[0] * 3 - 2, numbers[0] * 3)
        month = _find_month(text)
        if numbers[0] > 99:
            return _get_month_range(numbers[0], month, month) if month else (date(*numbers),) * 2
        if month:
            day, *years = numbers
        else:
            month, day, *years = numbers
            if month > 12 or (day <= 12 and self._is_day_first):
                month, day = day, month
        if not years:
            years = [self._infer_year(month, following_text, previous_day)]
        return (date(years[0] + 2000 * (years[0] < 100), month, day),) * 2

    def _infer_year(self, month: int, following_text: str, previous_day: date | None) -> int:
        if match := _YEAR_PATTERN.search(following_text):
            # In "15 November to 3 February 2032", the first date is in the year before.
            next_month = _find_month(fold_text(following_text[: match.start()])) or month
            return int(match[0]) - (month > next_month)
        if previous_day:
            return previous_day.year + (previous_day.month - month > _MAX_MONTHS_BACK)
        if self._only_year is None:
            raise ValueError("The date has no year, and the document has no predominant year.")
        return self._only_year

    @cached_property
    def _only_year(self) -> int | None:
        """The year of the document's full dates, if they all have the same one."""
        text = self._document_text
        years = {
            int(match[0])
            for match in _YEAR_PATTERN.finditer(text)
            if _DATE_TERMS.search(text[max(match.start() - 14, 0) : match.end() + 6])
        }
        return years.pop() if len(years) == 1 else None

    @cached_property
    def _is_day_first(self) -> bool:
        votes = Counter(
            int(first) > 12
            for first, second in _NUMERIC_DATE_PATTERN.findall(self._document_text)
            if (int(first) > 12) != (int(second) > 12)
        )
        if votes:
            return votes[True] > votes[False]
        return not _ENGLISH_PATTERN.search(self._document_text)


def _find_month(text: str) -> int | None:
    for word in re.findall(r"[a-z]{3,}", text):
        for number, pattern in enumerate(_MONTH_PATTERNS, 1):
            if pattern.fullmatch(word):
                return number
    return None


def _get_month_range(year: int, first_month: int, last_month: int) -> tuple[date, date]:
    day_count = calendar.monthrange(year, last_month)[1]
    return date(year, first_month, 1), date(year, last_month, day_count)


def _find_range_start(preceding_text: str, day: date) -> date:
    """Return the start of a range such as "3-5 May 2031" or "April to May 2031", or else day."""
    match = _RANGE_START_TERMS.search(preceding_text[-_RANGE_SEARCH_LENGTH:])
    if match and match["day"] and 0 < int(match["day"]) < day.day:
        return day.replace(day=int(match["day"]))
    if match and match["month"] and (month := _find_month(match["month"])):
        return date(day.year - (month > day.month), month, 1)
    return day
