"""Removes a project's repository, and restores its issue links if it is linked again.

The caller holds the project's lock.
"""

from collections.abc import Container
from uuid import UUID

from sqlalchemy import BigInteger, delete, insert, literal, select, update

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.database import get_session
from planloom.github.models import FormerIssueLink, GitHubRepository, IssueLink
from planloom.projects.models import Project
from planloom.realtime.schemas import ProjectTopic
from planloom.tasks.models import Task

# What a repository's removal or return makes stale.
STALE_TOPICS = (ProjectTopic.GITHUB, ProjectTopic.PROJECT, ProjectTopic.BOARD, ProjectTopic.TASK)

_COPIED_COLUMNS = ["task_id", "issue_status", "issue_updated_at", "creation_started_at"]


def detach_repository(project: Project, actor: User, repository: GitHubRepository) -> None:
    session = get_session()
    links = (
        select(
            *IssueLink.__table__.columns[*_COPIED_COLUMNS],
            literal(repository.github_id, BigInteger),
            Task.github_issue_number,
        )
        .join_from(IssueLink, Task)
        .where(IssueLink.project_id == project.id)
    )
    session.execute(
        insert(FormerIssueLink).from_select([*_COPIED_COLUMNS, "github_id", "issue_number"], links)
    )
    session.execute(
        update(Task)
        .where(Task.project_id == project.id, Task.github_issue_number.is_not(None))
        .values(github_issue_number=None)
    )
    session.delete(repository)
    payload = {"name": repository.name}
    record_activity(project, actor, ActivityType.PROJECT_REPOSITORY_REMOVED, project.id, payload)


def detach_personal_repository(project: Project, actor: User, user_ids: Container[UUID]) -> bool:
    """Detach the repository if its address names one of user_ids, and return whether it did."""
    repository = project.github_repository
    if repository is None or repository.personal_owner_id not in user_ids:
        return False
    detach_repository(project, actor, repository)
    get_session().expire(project, ["github_repository"])
    return True


def restore_issue_links(repository: GitHubRepository) -> None:
    session = get_session()
    conditions = (
        FormerIssueLink.github_id == repository.github_id,
        FormerIssueLink.task_id == Task.id,
        Task.project_id == repository.project_id,
    )
    links = select(*FormerIssueLink.__table__.columns[*_COPIED_COLUMNS], Task.project_id)
    for statement in (
        insert(IssueLink).from_select([*_COPIED_COLUMNS, "project_id"], links.where(*conditions)),
        update(Task).where(*conditions).values(github_issue_number=FormerIssueLink.issue_number),
        delete(FormerIssueLink).where(*conditions),
    ):
        session.execute(statement, execution_options={"synchronize_session": False})
