from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import accumulate
from uuid import UUID

from sqlalchemy import func, select

from planloom.accounts.models import User
from planloom.accounts.schemas import UserProfile
from planloom.clock import get_today
from planloom.database import get_session
from planloom.forecast.jobs import refresh_listed_forecasts, serialize_finish
from planloom.forecast.models import StoredForecast
from planloom.forecast.progress import TaskCounts, count_tasks
from planloom.forecast.service import is_forecast_current, load_stored_forecasts, refresh_forecasts
from planloom.overview.schemas import ProjectListItem
from planloom.projects.models import Member, MemberRole, Project
from planloom.tasks.models import Task

MAX_LISTED_MEMBER_COUNT = 5
# One request forecasts at most this many tasks, and leaves the other projects to a job.
MAX_FORECAST_TASK_COUNT = 2_000


def load_project_list(user: User) -> list[ProjectListItem]:
    """Return the projects of user, the most recently joined first."""
    statement = (
        select(Project)
        .join(Project.members)
        .where(Member.user_id == user.id)
        .order_by(Member.created_at.desc(), Project.id)
    )
    projects = get_session().scalars(statement).all()
    project_ids = [project.id for project in projects]
    task_counts = count_tasks(project_ids, get_today(user.time_zone))
    forecasts = _load_forecasts(user, projects, task_counts)
    delaying_titles = _load_delaying_titles(forecasts.values())
    first_members, member_counts = _load_teams(project_ids)

    def build_item(project: Project) -> ProjectListItem:
        counts = task_counts[project.id]
        forecast = forecasts.get(project.id)
        return ProjectListItem(
            id=project.id,
            name=project.name,
            role=MemberRole.OWNER if project.owner_id == user.id else MemberRole.MEMBER,
            archived=project.archived,
            revision=project.revision,
            progress=counts.progress,
            task_count=counts.total,
            done_task_count=counts.done,
            overdue_task_count=0 if project.archived else counts.overdue,
            finish_date=forecast.finish_date if forecast else None,
            days_to_spare=forecast.days_to_spare if forecast else None,
            delaying_task_title=delaying_titles.get(project.id),
            is_planned_late=forecast.is_planned_late if forecast else False,
            member_count=member_counts.get(project.id, 0),
            first_members=first_members[project.id],
        )

    return [build_item(project) for project in projects]


def _load_forecasts(
    user: User, projects: Sequence[Project], task_counts: dict[UUID, TaskCounts]
) -> dict[UUID, StoredForecast]:
    """Return the active projects' forecasts. Those left to the job are stale or missing."""
    active_projects = [project for project in projects if not project.archived]
    forecasts = load_stored_forecasts(active_projects, user.time_zone)
    stale_projects = [
        project
        for project in active_projects
        if project.id not in forecasts or not is_forecast_current(forecasts[project.id], project)
    ]
    stale_projects.sort(key=lambda project: task_counts[project.id].total)
    running_totals = accumulate(task_counts[project.id].total for project in stale_projects)
    immediate_count = sum(total <= MAX_FORECAST_TASK_COUNT for total in running_totals)
    deferred_finishes = {
        str(project.id): serialize_finish(forecasts.get(project.id))
        for project in stale_projects[immediate_count:]
    }
    if deferred_finishes:
        refresh_listed_forecasts.enqueue(str(user.id), deferred_finishes)
    return forecasts | refresh_forecasts(stale_projects[:immediate_count], user.time_zone)


def _load_delaying_titles(forecasts: Iterable[StoredForecast]) -> dict[UUID, str]:
    """Return the title of the task that causes each delay, by project id."""
    task_ids = [UUID(item.delaying_task_id) for item in forecasts if item.delaying_task_id]
    rows = get_session().execute(select(Task.project_id, Task.title).where(Task.id.in_(task_ids)))
    return {row.project_id: row.title for row in rows}


def _load_teams(project_ids: list[UUID]) -> tuple[dict[UUID, list[UserProfile]], dict[UUID, int]]:
    """Return the first members and the member count, each by project id."""
    order = [Member.role != MemberRole.OWNER, Member.created_at, Member.user_id]
    members = (
        select(
            Member.project_id,
            Member.user_id,
            func.row_number().over(partition_by=Member.project_id, order_by=order).label("rank"),
            func.count().over(partition_by=Member.project_id).label("member_count"),
        )
        .where(Member.project_id.in_(project_ids))
        .subquery()
    )
    rows = get_session().execute(
        select(members.c.project_id, members.c.member_count, User.id, User.display_name)
        .join(User, User.id == members.c.user_id)
        .where(members.c.rank <= MAX_LISTED_MEMBER_COUNT)
        .order_by(members.c.rank)
    )
    first_members: dict[UUID, list[UserProfile]] = defaultdict(list)
    member_counts = {}
    for project_id, member_count, user_id, display_name in rows:
        first_members[project_id].append(UserProfile(id=user_id, display_name=display_name))
        member_counts[project_id] = member_count
    return first_members, member_counts
