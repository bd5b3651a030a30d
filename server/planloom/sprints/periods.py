"""Divides the calendar into sprint periods around the existing sprints. It reads no database."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from planloom.planning.work_calendar import WorkCalendar
from planloom.schema import MAX_DATE

# A shorter gap before an existing sprint gets no sprint of its own.
MIN_GAP = timedelta(days=3)
_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    start_date: date
    end_date: date
    # None for a period that has no sprint yet.
    sprint_id: UUID | None = None


def generate_periods(
    first_date: date,
    existing_periods: Sequence[Period],
    week_count: int,
    working_weekdays: Collection[int],
) -> Iterator[Period]:
    """Yield consecutive periods from first_date to MAX_DATE. existing_periods is ordered by date.

    A new period starts on a working day and ends with a working week, unless an existing one
    starts sooner.
    """
    calendar = WorkCalendar(working_weekdays)
    first_weekday = _get_first_weekday(working_weekdays)

    def divide_gap(start_date: date, last_date: date) -> Iterator[Period]:
        while (start_date := calendar.get_date(calendar.get_start_index(start_date))) <= last_date:
            # Counting from the nearest start of a week avoids a first period of a day or two.
            offset = (start_date.isoweekday() - first_weekday + 4) % 7 - 4
            end_date = min(start_date + timedelta(days=7 * week_count - offset - 1), last_date)
            if last_date - start_date + _DAY >= MIN_GAP:
                yield Period(start_date, calendar.get_date(calendar.get_end_index(end_date)))
            start_date = end_date + _DAY

    next_date = first_date
    for period in existing_periods:
        if period.end_date >= first_date:
            yield from divide_gap(next_date, period.start_date - _DAY)
            yield period
            next_date = period.end_date + _DAY
    yield from divide_gap(next_date, MAX_DATE)


def _get_first_weekday(working_weekdays: Collection[int]) -> int:
    """Return the ISO weekday that follows the longest break, or the earliest of several."""

    def count_days_since_work(weekday: int) -> int:
        return min((weekday - other - 1) % 7 for other in working_weekdays)

    return max(sorted(working_weekdays), key=count_days_since_work)
