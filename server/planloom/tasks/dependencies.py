"""The dependency graph. The caller holds the project's lock, which serializes the cycle check."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.tasks.models import Task, TaskDependency, TaskStatus

_SELECT_FIRST_BLOCKER = (
    select(Task.id, Task.title)
    .join(TaskDependency, TaskDependency.depends_on_id == Task.id)
    .where(TaskDependency.task_id == bindparam("task_id"), Task.status != TaskStatus.DONE)
    .order_by(Task.position, Task.id)
    .limit(1)
)


def require_finished_dependencies(task: Task) -> None:
    blocker = get_session().execute(_SELECT_FIRST_BLOCKER, {"task_id": task.id}).first()
    if blocker is not None:
        raise ApiError(
            ErrorCode.TASK_LOCKED,
            f"Task {task.id} cannot leave todo before task {blocker.id} is done",
            {"taskId": str(blocker.id), "title": blocker.title},
        )


def list_dependent_ids(task: Task) -> list[UUID]:
    statement = select(TaskDependency.task_id).where(TaskDependency.depends_on_id == task.id)
    return list(get_session().scalars(statement))


def list_dependency_ids(task: Task) -> list[UUID]:
    statement = select(TaskDependency.depends_on_id).where(TaskDependency.task_id == task.id)
    return list(get_session().scalars(statement))


def replace_dependencies(task: Task, dependency_ids: Collection[UUID]) -> bool:
    """Make task wait on exactly dependency_ids, and return whether that changed anything."""
    session = get_session()
    current_ids = set(list_dependency_ids(task))
    added_ids = set(dependency_ids) - current_ids
    removed_ids = current_ids - set(dependency_ids)
    if added_ids:
        _require_same_project(task, added_ids)
        _require_no_cycle(task, added_ids)
        session.add_all(
            TaskDependency(project_id=task.project_id, task_id=task.id, depends_on_id=added_id)
            for added_id in added_ids
        )
    if removed_ids:
        is_removed = TaskDependency.depends_on_id.in_(removed_ids)
        session.execute(delete(TaskDependency).where(TaskDependency.task_id == task.id, is_removed))
    return bool(added_ids or removed_ids)


def _require_same_project(task: Task, dependency_ids: set[UUID]) -> None:
    statement = select(Task.id).where(
        Task.project_id == task.project_id, Task.id.in_(dependency_ids)
    )
    if missing_ids := dependency_ids - set(get_session().scalars(statement)):
        missing_id = min(missing_ids)
        raise ApiError(
            ErrorCode.DEPENDENCY_NOT_FOUND,
            f"dependsOn: project {task.project_id} has no task {missing_id}",
            {"taskId": str(missing_id)},
        )


def _require_no_cycle(task: Task, dependency_ids: set[UUID]) -> None:
    """Refuse a dependency that is task itself or waits on it, directly or through other tasks."""
    descendants = select(Task.id).where(Task.id == task.id).cte(recursive=True)
    descendants = descendants.union(
        select(TaskDependency.task_id).join(
            descendants, TaskDependency.depends_on_id == descendants.c.id
        )
    )
    statement = select(Task.id, Task.title).where(
        Task.id.in_(dependency_ids), Task.id.in_(select(descendants.c.id))
    )
    descendant = get_session().execute(statement.limit(1)).first()
    if descendant is not None:
        raise ApiError(
            ErrorCode.DEPENDENCY_CYCLE,
            f"dependsOn: making task {task.id} wait on task {descendant.id} creates a cycle",
            {"taskId": str(descendant.id), "title": descendant.title},
        )
