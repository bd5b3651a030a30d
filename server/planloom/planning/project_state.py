"""A running project, as the forecast and the reschedule read it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from planloom.planning.graph import TaskGraph, build_graph
from planloom.planning.work_calendar import DEFAULT_WORKING_WEEKDAYS, WorkCalendar


@dataclass(slots=True)
class ProjectTask:
    id: str
    status: str = "todo"
    """One of todo, in_progress, review and done."""
    start_date: date | None = None
    due_date: date | None = None
    estimate_days: int | None = None
    depends_on: Sequence[str] = ()
    completed_date: date | None = None
    assignee_id: str | None = None
    # Only rebalancing reads the fields below.
    title: str = ""
    step_texts: Sequence[str] = ()
    skill_hints: Sequence[str] = ()

    @property
    def is_done(self) -> bool:
        return self.status == "done"

    @property
    def is_started(self) -> bool:
        return self.status in ("in_progress", "review")

    @property
    def is_in_review(self) -> bool:
        return self.status == "review"

    def count_planned_days(self, calendar: WorkCalendar) -> int:
        """Return the working days between the dates, else the estimate, else 1."""
        if self.start_date and self.due_date:
            return max(1, calendar.count_working_days(self.start_date, self.due_date))
        return self.estimate_days or 1


@dataclass(frozen=True, slots=True)
class ProjectState:
    tasks: Sequence[ProjectTask]
    today: date
    start_date: date | None = None
    deadline: date | None = None
    working_weekdays: Sequence[int] = DEFAULT_WORKING_WEEKDAYS

    @property
    def earliest_work_date(self) -> date:
        return max(self.today, self.start_date or self.today)

    def build_unfinished_graph(self) -> tuple[list[ProjectTask], TaskGraph]:
        """Return the tasks that are not done and the dependencies among them."""
        unfinished_tasks = [task for task in self.tasks if not task.is_done]
        done_ids = frozenset(task.id for task in self.tasks if task.is_done)
        return unfinished_tasks, build_graph(unfinished_tasks, done_ids)
