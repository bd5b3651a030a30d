"""The queue of writes to GitHub: issues to create, close or reopen.

Each job sends one write and enqueues the next, so a killed worker loses at most one response.
"""

import logging
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.errors import ErrorCode
from planloom.github.client import GitHubClient
from planloom.github.connections import lock_existing_project, open_client
from planloom.github.errors import GitHubError, RefusedError, UnavailableError
from planloom.github.issues import create_issue, detach_issue, load_linked_repository
from planloom.github.models import GitHubConnection, GitHubRepository, IssueLink
from planloom.github.tree import PLAN_ORDER
from planloom.jobs import QueueName, define_job
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.tasks.models import Task, TaskStatus

logger = logging.getLogger(__name__)

# GitHub asks for a second between writes, and allows a user 500 creations an hour in all apps.
WRITE_INTERVAL = timedelta(seconds=1)
MAX_HOURLY_ISSUE_COUNT = 450
OUTAGE_DELAY = timedelta(minutes=1)
REFUSAL_DELAY = timedelta(minutes=15)

_IS_UNCREATED = IssueLink.issue_updated_at.is_(None)


def queue_state_change(project: Project, task: Task) -> None:
    """Close or reopen the issue of a task that a member finished or reopened."""
    statement = update(IssueLink).where(IssueLink.task_id == task.id)
    get_session().execute(statement.values(write_due_at=get_now()))
    send_next_github_write.enqueue(project.owner_id)


def queue_missing_issues(project: Project, owner: User) -> None:
    """Queue an issue for every task that has none, in the order of the plan."""
    repository, _ = load_linked_repository(project.id)
    repository.queue_error = None
    missing = select(Task.id).filter_by(project_id=project.id, github_issue_number=None)
    task_ids = get_session().scalars(missing.order_by(*PLAN_ORDER)).all()
    if task_ids:
        first_due_at = get_now() - timedelta(microseconds=len(task_ids))
        rows = [
            {
                "task_id": task_id,
                "project_id": project.id,
                "write_due_at": first_due_at + timedelta(microseconds=index),
            }
            for index, task_id in enumerate(task_ids)
        ]
        statement = insert(IssueLink)
        changes = {"write_due_at": statement.excluded.write_due_at}
        get_session().execute(
            statement.on_conflict_do_update(index_elements=["task_id"], set_=changes), rows
        )
        payload = {"taskCount": len(task_ids)}
        record_activity(project, owner, ActivityType.PROJECT_ISSUES_QUEUED, project.id, payload)
        send_next_github_write.enqueue(owner.id)
    publish_project_change(project, ProjectTopic.GITHUB)


def clear_issue_queue(project: Project) -> None:
    statement = update(IssueLink).where(IssueLink.project_id == project.id, _IS_UNCREATED)
    get_session().execute(statement.values(write_due_at=None))
    publish_project_change(project, ProjectTopic.GITHUB)


def get_hourly_limit_end(user_id: UUID) -> datetime | None:
    """Return when the user may create issues again, or None if they may now."""
    window = timedelta(hours=1)
    oldest_counted_at = get_session().scalar(
        select(IssueLink.creation_started_at)
        .join(GitHubRepository)
        .where(GitHubRepository.connected_user_id == user_id)
        .where(IssueLink.creation_started_at > get_now() - window)
        .order_by(IssueLink.creation_started_at.desc())
        .offset(MAX_HOURLY_ISSUE_COUNT - 1)
        .limit(1)
    )
    return oldest_counted_at + window if oldest_counted_at else None


@define_job(QueueName.LONG)
def send_next_github_write(user_id: UUID) -> None:
    try:
        with open_client(user_id) as client:
            _send_next_write(client, get_session().get_one(GitHubConnection, user_id))
    except GitHubError as error:
        logger.info("The GitHub writes of user %s are postponed: %s", user_id, error)


@define_job(interval=timedelta(seconds=30))
def enqueue_due_github_writes() -> None:
    statement = _select_due_links().with_only_columns(GitHubRepository.connected_user_id).distinct()
    for user_id in get_session().scalars(statement):
        if user_id:
            send_next_github_write.enqueue(user_id)


def _select_due_links() -> Select[IssueLink]:
    return (
        select(IssueLink)
        .join_from(IssueLink, GitHubRepository)
        .join(Project)
        .where(IssueLink.write_due_at <= get_now(), ~Project.archived)
    )


def _send_next_write(client: GitHubClient, connection: GitHubConnection) -> None:
    if connection.next_write_at > get_now():
        # The job of the previous write has enqueued its successor.
        return
    session = get_session()
    statement = _select_due_links().where(GitHubRepository.connected_user_id == connection.user_id)
    link = session.scalar(statement.order_by(_IS_UNCREATED, IssueLink.write_due_at).limit(1))
    if link is None:
        return
    task = session.get_one(Task, link.task_id)
    delay = WRITE_INTERVAL
    try:
        if task.github_issue_number is not None:
            _send_state(client, task, link, task.github_issue_number)
        elif get_hourly_limit_end(connection.user_id):
            return
        else:
            # A killed worker's job is redelivered at once, while GitHub may still be processing
            # its request. This delay makes the search for the issue start after that.
            connection.next_write_at = get_now() + OUTAGE_DELAY
            commit_transaction()
            _create_queued_issue(client, task)
    except UnavailableError as error:
        logger.warning("The issue of task %s was not written: %s", task.id, error)
        delay = OUTAGE_DELAY
    connection.next_write_at = get_now() + delay
    send_next_github_write.enqueue(connection.user_id, delay_seconds=delay.total_seconds())


def _create_queued_issue(client: GitHubClient, task: Task) -> None:
    try:
        create_issue(client, task, None)
    except RefusedError as error:
        project = lock_existing_project(task.project_id)
        get_session().get_one(GitHubRepository, project.id).queue_error = error.code
        clear_issue_queue(project)


def _send_state(client: GitHubClient, task: Task, link: IssueLink, number: int) -> None:
    session = get_session()
    _, github_id = load_linked_repository(task.project_id)
    sent_due_at = link.write_due_at
    # A move during the request changes write_due_at, and so stays queued.
    finish_write = update(IssueLink).where(
        IssueLink.task_id == task.id, IssueLink.write_due_at == sent_due_at
    )
    try:
        issue = client.set_issue_state(github_id, number, is_closed=task.status is TaskStatus.DONE)
    except RefusedError as error:
        if _is_issue_removed(client, github_id, error):
            project = lock_existing_project(task.project_id)
            detach_issue(task)
            publish_project_change(project, ProjectTopic.GITHUB, task_ids=[task.id])
        else:
            session.execute(finish_write.values(write_due_at=get_now() + REFUSAL_DELAY))
        return
    session.execute(finish_write.values(write_due_at=None))
    store_state = update(IssueLink).where(IssueLink.task_id == task.id)
    session.execute(
        store_state.values(issue_status=issue.status, issue_updated_at=issue.updated_at)
    )


def _is_issue_removed(client: GitHubClient, github_id: int, error: RefusedError) -> bool:
    """A 404 can also mean lost access, and a 410 disabled issues. Both can be temporary."""
    is_missing = error.code is ErrorCode.GITHUB_ISSUE_NOT_FOUND
    if not is_missing or error.github_status == HTTPStatus.NOT_FOUND:
        return False
    try:
        return client.get_repository(github_id).has_issues
    except RefusedError:
        return False
