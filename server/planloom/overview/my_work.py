from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import aliased

from planloom.accounts.models import User
from planloom.accounts.schemas import UserProfile
from planloom.database import get_session
from planloom.overview.schemas import MyWork, WorkBlocker, WorkProject, WorkTask
from planloom.projects.models import Member, Project
from planloom.tasks.models import Task, TaskDependency, TaskStatus


def load_my_work(user: User) -> MyWork:
    """Return the active projects of user, and the open tasks assigned to user by due date."""
    session = get_session()
    project_rows = session.execute(
        select(Project.id, Project.name)
        .join(Project.members)
        .where(Member.user_id == user.id, ~Project.archived)
        .order_by(Project.id)
    )
    projects = [WorkProject.model_validate(row) for row in project_rows]
    is_open = _build_open_condition(user, [project.id for project in projects])
    blockers = _load_blockers(is_open)
    task_rows = session.execute(
        select(Task.id, Task.project_id, Task.title, Task.status, Task.due_date)
        .where(is_open)
        .order_by(Task.due_date.nulls_last(), Task.created_at, Task.id)
    )
    tasks = [WorkTask(**row, blockers=blockers[row["id"]]) for row in task_rows.mappings()]
    return MyWork(projects=projects, tasks=tasks)


def _build_open_condition(user: User, project_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(
        Task.assignee_id == user.id,
        Task.status != TaskStatus.DONE,
        Task.project_id.in_(project_ids),
    )


def _load_blockers(task_condition: ColumnElement[bool]) -> dict[UUID, list[WorkBlocker]]:
    """Return the unfinished dependencies by task id, the one that is due last first."""
    blocker = aliased(Task)
    rows = get_session().execute(
        select(Task.id, blocker.id, blocker.title, User.id, User.display_name)
        .join(TaskDependency, TaskDependency.task_id == Task.id)
        .join(blocker, blocker.id == TaskDependency.depends_on_id)
        .outerjoin(User, User.id == blocker.assignee_id)
        .where(task_condition, blocker.status != TaskStatus.DONE)
        .order_by(blocker.due_date.desc(), blocker.id)
    )
    blockers: dict[UUID, list[WorkBlocker]] = defaultdict(list)
    for task_id, blocker_id, title, user_id, display_name in rows:
        assignee = UserProfile(id=user_id, display_name=display_name) if user_id else None
        blockers[task_id].append(WorkBlocker(id=blocker_id, title=title, assignee=assignee))
    return blockers
