from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from planloom.database import get_session
from planloom.tasks.models import Task, TaskStatus


@dataclass(frozen=True)
class TaskCounts:
    total: int = 0
    done: int = 0
    overdue: int = 0

    @property
    def progress(self) -> int:
        """The percentage of done tasks, rounded half up."""
        return (200 * self.done + self.total) // (2 * self.total) if self.total else 0


def count_tasks(project_ids: Collection[UUID], today: date) -> dict[UUID, TaskCounts]:
    is_done = Task.status == TaskStatus.DONE
    rows = get_session().execute(
        select(
            Task.project_id,
            func.count(),
            func.count().filter(is_done),
            func.count().filter(~is_done, Task.due_date < today),
        )
        .where(Task.project_id.in_(project_ids))
        .group_by(Task.project_id)
    )
    counts = dict.fromkeys(project_ids, TaskCounts())
    return counts | {project_id: TaskCounts(*values) for project_id, *values in rows}
