"""Constant-time conversion between calendar dates and consecutive working-day indexes."""

from collections.abc import Iterable
from datetime import date, timedelta

DEFAULT_WORKING_WEEKDAYS = (1, 2, 3, 4, 5)


class WorkCalendar:
    """Numbers the working days. Weekdays are ISO numbers: Monday is 1 and Sunday is 7."""

    def __init__(self, working_weekdays: Iterable[int] = DEFAULT_WORKING_WEEKDAYS) -> None:
        weekdays = sorted(set(working_weekdays))
        if not weekdays or weekdays[0] < 1 or weekdays[-1] > 7:
            raise ValueError(f"working_weekdays must hold numbers from 1 to 7, got {weekdays}")
        self._weekdays = weekdays
        self._preceding_counts = [
            sum(working_weekday < weekday for working_weekday in weekdays)
            for weekday in range(1, 8)
        ]

    def get_start_index(self, day: date) -> int:
        """Return the index of the first working day on or after day."""
        # Ordinal 1 is a Monday.
        week, weekday_offset = divmod(day.toordinal() - 1, 7)
        return week * len(self._weekdays) + self._preceding_counts[weekday_offset]

    def get_end_index(self, day: date) -> int:
        """Return the index of the last working day on or before day."""
        return self.get_start_index(day + timedelta(days=1)) - 1

    def get_date(self, index: int) -> date:
        week, position = divmod(index, len(self._weekdays))
        return date.fromordinal(week * 7 + self._weekdays[position])

    def count_working_days(self, start_date: date, end_date: date) -> int:
        """Count the working days from start_date to end_date, both included."""
        return max(0, self.get_end_index(end_date) - self.get_start_index(start_date) + 1)
