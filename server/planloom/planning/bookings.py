"""The days that a running project's tasks take from each member."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from planloom.planning.project_state import ProjectState
from planloom.planning.schemas import Booking
from planloom.planning.work_calendar import WorkCalendar
from planloom.schema import MAX_DATE


def list_bookings(project: ProjectState) -> list[Booking]:
    """An unfinished task keeps its dates. An overdue one takes its assignee's first free days."""
    calendar = WorkCalendar(project.working_weekdays)
    bookings: dict[str, list[Booking]] = defaultdict(list)
    overdue_days: Counter[str] = Counter()
    for task in project.tasks:
        member_id = task.assignee_id
        start_date, due_date = task.start_date or task.due_date, task.due_date or task.start_date
        if task.is_done or not (member_id and start_date and due_date):
            continue
        if due_date >= project.today:
            booking = Booking(member_id=member_id, start_date=start_date, due_date=due_date)
            bookings[member_id].append(booking)
        else:
            # As in the forecast, a started task needs one more day.
            overdue_days[member_id] += 1 if task.is_started else task.count_planned_days(calendar)

    first_day = calendar.get_start_index(project.today)
    for member_id, day_count in overdue_days.items():
        last_day = _find_last_day(first_day, day_count, bookings[member_id], calendar)
        due_date = calendar.get_date(min(last_day, calendar.get_end_index(MAX_DATE)))
        booking = Booking(member_id=member_id, start_date=project.today, due_date=due_date)
        bookings[member_id].append(booking)
    return [booking for member_bookings in bookings.values() for booking in member_bookings]


def _find_last_day(
    first_day: int, day_count: int, bookings: Sequence[Booking], calendar: WorkCalendar
) -> int:
    """Return the index of the day that completes day_count unbooked days from first_day."""
    last_day = first_day + day_count - 1
    next_day = first_day
    for booking in sorted(bookings, key=lambda booking: booking.start_date):
        start = max(next_day, calendar.get_start_index(booking.start_date))
        end = calendar.get_end_index(booking.due_date)
        if start <= min(end, last_day):
            last_day += end - start + 1
            next_day = end + 1
    return last_day
