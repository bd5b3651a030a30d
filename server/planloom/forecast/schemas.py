from datetime import date
from uuid import UUID

from planloom.schema import Schema


class ProjectForecast(Schema):
    finish_date: date | None
    # Calendar days from finish_date to the deadline; negative when late.
    days_to_spare: int | None
    # The percentage of tasks that are done.
    progress: int
    delaying_task_id: UUID | None
    # The delaying task is on schedule, but its own dates miss the deadline.
    is_planned_late: bool
    critical_task_ids: list[UUID]
