"""Describes a project's repository and the progress of its issues."""

from sqlalchemy import func, select

from planloom.accounts.models import User
from planloom.clock import get_now
from planloom.database import get_session
from planloom.github.models import GitHubConnection, GitHubRepository, IssueLink
from planloom.github.outbound import get_hourly_limit_end
from planloom.github.schemas import IssueProgress, ProjectGitHub, RepositoryDetail, RepositoryState
from planloom.projects.models import Project
from planloom.tasks.models import Task


def load_status(project: Project, user: User) -> ProjectGitHub:
    session = get_session()
    connection = session.get(GitHubConnection, user.id)
    repository = session.get(GitHubRepository, project.id)
    return ProjectGitHub(
        login=connection.login if connection else None,
        repository=_describe_repository(repository) if repository else None,
        issues=_load_progress(project, repository),
    )


def _describe_repository(repository: GitHubRepository) -> RepositoryDetail:
    if repository.pending_files is not None:
        state = RepositoryState.INCOMPLETE
    else:
        state = RepositoryState.LINKED if repository.connected_user_id else RepositoryState.UNLINKED
    return RepositoryDetail(
        state=state,
        full_name=repository.full_name,
        url=repository.url,
        is_private=repository.is_private,
        has_webhook=repository.webhook_id is not None,
        poll_error=repository.poll_error,
    )


def _load_progress(project: Project, repository: GitHubRepository | None) -> IssueProgress:
    session = get_session()
    task_count, issue_count, queued_count = session.execute(
        select(
            func.count(),
            func.count(Task.github_issue_number),
            func.count(IssueLink.write_due_at).filter(Task.github_issue_number.is_(None)),
        )
        .select_from(Task)
        .outerjoin(IssueLink)
        .where(Task.project_id == project.id)
    ).one()
    delay_ends = []
    if queued_count and (connection := session.get(GitHubConnection, project.owner_id)):
        delay_ends = [connection.rate_limited_until, get_hourly_limit_end(project.owner_id)]
    return IssueProgress(
        task_count=task_count,
        issue_count=issue_count,
        queued_count=queued_count,
        resumes_at=max((end for end in delay_ends if end and end > get_now()), default=None),
        queue_error=repository.queue_error if repository else None,
    )
