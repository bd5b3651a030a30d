"""The order of the cards in a column. The caller holds the project's lock."""

import math
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from planloom.database import get_session
from planloom.tasks.models import Task, TaskStatus

# Up to MAX_POSITION, a float can still halve a gap of MIN_POSITION_GAP.
MAX_POSITION = 1e9
MIN_POSITION_GAP = 1e-6

_IS_IN_COLUMN = (Task.project_id == bindparam("project_id")) & (Task.status == bindparam("status"))
_SELECT_LAST_POSITION = select(func.max(Task.position)).where(_IS_IN_COLUMN)
_SELECT_NEIGHBOURS = (
    select(Task.id, Task.position)
    .where(
        _IS_IN_COLUMN,
        Task.id != bindparam("task_id"),
        Task.position >= bindparam("start"),
        Task.position < bindparam("end"),
    )
    .order_by(Task.position, Task.id)
)


def get_end_position(project_id: UUID, status: TaskStatus) -> float:
    """Return a position after every card of the column."""
    parameters = {"project_id": project_id, "status": status}
    return (get_session().scalar(_SELECT_LAST_POSITION, parameters) or 0) + 1


def reserve_position(task: Task, status: TaskStatus, position: float) -> tuple[float, list[UUID]]:
    """Return the position for task in the column, and the ids of the cards moved to make room.

    If position is too close to another card's, the cards between the two nearest integers are
    spread evenly, with task after any card that it ties with. The rest of the column keeps its
    positions, so the moves that other devices have queued still land where they were dropped.
    """
    if not _load_neighbours(task, status, position - MIN_POSITION_GAP, position + MIN_POSITION_GAP):
        return position, []
    start = math.floor(position)
    neighbours = _load_neighbours(task, status, start, start + 1)
    task_ids = list(neighbours)
    task_ids.insert(sum(other <= position for other in neighbours.values()), task.id)
    positions = {task_id: start + index / len(task_ids) for index, task_id in enumerate(task_ids)}
    if neighbours:
        rows = [{"id": task_id, "position": positions[task_id]} for task_id in neighbours]
        get_session().execute(update(Task), rows)
    return positions[task.id], list(neighbours)


def _load_neighbours(task: Task, status: TaskStatus, start: float, end: float) -> dict[UUID, float]:
    """Return the other cards' positions from start up to end, in ascending order."""
    column = {"project_id": task.project_id, "status": status, "task_id": task.id}
    rows = get_session().execute(_SELECT_NEIGHBOURS, {**column, "start": start, "end": end})
    return {row.id: row.position for row in rows}
