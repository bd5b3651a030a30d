from datetime import date, timedelta

import pytest

from planloom.planning.work_calendar import WorkCalendar

FRIDAY = date(2027, 3, 5)
SATURDAY = date(2027, 3, 6)
MONDAY = date(2027, 3, 8)


def test_start_on_a_day_off_moves_to_the_next_working_day():
    calendar = WorkCalendar()
    assert calendar.get_date(calendar.get_start_index(SATURDAY)) == MONDAY


def test_end_on_a_day_off_moves_to_the_previous_working_day():
    calendar = WorkCalendar()
    assert calendar.get_date(calendar.get_end_index(SATURDAY)) == FRIDAY


def test_count_includes_both_ends():
    assert WorkCalendar().count_working_days(FRIDAY, MONDAY) == 2


def test_count_of_a_reversed_range_is_zero():
    assert WorkCalendar().count_working_days(MONDAY, FRIDAY) == 0


@pytest.mark.parametrize("weekdays", [[7], [7, 1, 2, 3, 4], [2, 2, 6], range(1, 8)])
def test_consecutive_indexes_enumerate_the_working_days(weekdays):
    calendar = WorkCalendar(weekdays)
    days = [FRIDAY + timedelta(days=offset) for offset in range(800)]
    expected = [day for day in days if day.isoweekday() in weekdays]
    first_index = calendar.get_start_index(FRIDAY)
    assert [calendar.get_date(first_index + n) for n in range(len(expected))] == expected


@pytest.mark.parametrize("weekdays", [[], [0, 1], [8]])
def test_invalid_weekdays_are_refused(weekdays):
    with pytest.raises(ValueError, match="working_weekdays"):
        WorkCalendar(weekdays)
