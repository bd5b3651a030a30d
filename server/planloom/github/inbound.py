"""Applies GitHub's issues and pull requests to the tasks.

A webhook only triggers a poll, and a poll reads the current state. So the order and the number of
deliveries do not matter, and the echo of Planloom's own write finds nothing to change.
"""

import logging
import re
from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from graphlib import TopologicalSorter
from itertools import islice
from uuid import UUID, uuid4

from sqlalchemy import select

from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.errors import ApiError, ErrorCode
from planloom.github.client import GitHubClient
from planloom.github.connections import lock_existing_project, open_client
from planloom.github.errors import RefusedError, UnavailableError
from planloom.github.issues import load_linked_repository
from planloom.github.models import GitHubRepository, IssueLink, PullRequestLink
from planloom.github.resources import Issue, IssueStatus
from planloom.jobs import QueueName, define_job
from planloom.outputs.schemas import LinkCreation
from planloom.outputs.service import add_link_output, list_outputs
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.tasks.models import Task, TaskDependency, TaskStatus
from planloom.tasks.moves import move_task

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(minutes=2)
POLL_INTERVAL_WITH_WEBHOOK = timedelta(minutes=10)
# Consecutive polls overlap, in case GitHub's list lags behind its writes.
POLL_OVERLAP = timedelta(minutes=1)
MAX_POLLED_ISSUE_COUNT = 1000
MAX_OUTPUT_NAME_LENGTH = 120

# GitHub ignores a reference in a comment, a code block or a code span.
_IGNORED_TEXT_PATTERN = re.compile(r"<!--.*?(?:-->|\Z)|```.*?(?:```|\Z)|`[^`\n]*`", re.DOTALL)


@define_job(QueueName.LONG)
def poll_github_repository(project_id: UUID) -> None:
    project = get_session().get(Project, project_id)
    if project is None or project.archived:
        return
    try:
        with open_client(project.owner_id) as client:
            _poll_repository(client, project_id)
    except ApiError as error:
        logger.info("The GitHub poll of project %s is postponed: %s", project_id, error)


@define_job(interval=timedelta(minutes=1))
def enqueue_due_github_polls() -> None:
    statement = (
        select(GitHubRepository.project_id)
        .join(Project)
        .where(GitHubRepository.next_poll_at <= get_now(), ~Project.archived)
        .where(GitHubRepository.connected_user_id.is_not(None))
        .where(GitHubRepository.pending_files.is_(None))
    )
    for project_id in get_session().scalars(statement):
        poll_github_repository.enqueue(project_id)


def list_referenced_numbers(pull_request: Issue, full_name: str) -> set[int]:
    """Return the numbers in #12, owner/name#12 and issue URLs of the repository full_name."""
    name = re.escape(full_name)
    pattern = rf"(?:(?<![\w/&.-])(?:{name})?#|/{name}/issues/)(\d{{1,9}})\b"
    text = f"{pull_request.title}\n{pull_request.body or ''}"
    visible_text = _IGNORED_TEXT_PATTERN.sub(" ", text)
    return {int(number) for number in re.findall(pattern, visible_text, re.IGNORECASE)}


def _poll_repository(client: GitHubClient, project_id: UUID) -> None:
    repository, github_id = load_linked_repository(project_id)
    if repository.next_poll_at > get_now():
        # A poll that started after this job was enqueued has read its changes.
        return
    # Committed first, so that a delivery during the requests makes the next poll due again.
    interval = POLL_INTERVAL_WITH_WEBHOOK if repository.webhook_id else POLL_INTERVAL
    repository.next_poll_at = get_now() + interval
    commit_transaction()
    try:
        remote = client.get_repository(github_id)
        issues = list(
            islice(client.list_issues(github_id, repository.poll_cursor), MAX_POLLED_ISSUE_COUNT)
        )
    except UnavailableError as error:
        logger.warning("The GitHub poll of project %s failed: %s", project_id, error)
        repository.next_poll_at = get_now() + POLL_INTERVAL
        return
    except RefusedError as error:
        project = lock_existing_project(project_id)
        if repository.poll_error is not error.code:
            publish_project_change(project, ProjectTopic.GITHUB)
        repository.poll_error = error.code
        return

    project = lock_existing_project(project_id)
    known_state = (repository.url, repository.is_private, repository.poll_error)
    is_repository_changed = known_state != (remote.html_url, remote.private, None)
    repository.full_name, repository.url = remote.full_name, remote.html_url
    repository.is_private, repository.poll_error = remote.private, None
    if len(issues) == MAX_POLLED_ISSUE_COUNT:
        repository.poll_cursor, repository.next_poll_at = issues[-1].updated_at, get_now()
    else:
        cursors = [issue.updated_at - POLL_OVERLAP for issue in issues]
        repository.poll_cursor = max([repository.poll_cursor, *cursors])
    task_ids = _apply_changes(project, issues, remote.full_name)
    topics = [ProjectTopic.GITHUB, ProjectTopic.PROJECT] if is_repository_changed else []
    if task_ids or topics:
        publish_project_change(project, *topics, task_ids=task_ids)


def _apply_changes(project: Project, issues: list[Issue], full_name: str) -> set[UUID]:
    """Return the ids of the tasks to publish."""
    items_by_number: dict[int | None, list[Issue]] = defaultdict(list)
    for item in issues:
        numbers = list_referenced_numbers(item, full_name) if item.pull_request else {item.number}
        for number in numbers:
            items_by_number[number].append(item)
    rows = get_session().execute(
        select(Task, IssueLink)
        .join(IssueLink)
        .where(Task.project_id == project.id, Task.github_issue_number.in_(items_by_number))
    )
    linked_tasks = {task.id: (task, link) for task, link in rows}
    task_ids: set[UUID] = set()
    for task, link in (linked_tasks[task_id] for task_id in _sort_by_dependency(linked_tasks)):
        for item in items_by_number[task.github_issue_number]:
            if item.pull_request:
                task_ids.update(_apply_pull_request(project, task, item))
            else:
                task_ids.update(_apply_issue_state(project, task, link, item))
    return task_ids


def _sort_by_dependency(task_ids: Collection[UUID]) -> list[UUID]:
    """Put dependencies first, so that one that this poll finishes does not lock its dependent."""
    sorter = TopologicalSorter[UUID]({task_id: [] for task_id in task_ids})
    statement = select(TaskDependency).where(
        TaskDependency.task_id.in_(task_ids), TaskDependency.depends_on_id.in_(task_ids)
    )
    for dependency in get_session().scalars(statement):
        sorter.add(dependency.task_id, dependency.depends_on_id)
    return list(sorter.static_order())


def _apply_issue_state(project: Project, task: Task, link: IssueLink, issue: Issue) -> list[UUID]:
    if link.issue_updated_at and issue.updated_at < link.issue_updated_at:
        return []
    previous_status = link.issue_status
    link.issue_status, link.issue_updated_at = issue.status, issue.updated_at
    is_synchronized = issue.is_closed == (task.status is TaskStatus.DONE)
    # A member's move that is still queued overrides the issue's state.
    if issue.status is previous_status or is_synchronized or link.write_due_at:
        return []
    if issue.status is IssueStatus.DISMISSED:
        payload = {"title": task.title, "issueNumber": issue.number}
        record_activity(project, None, ActivityType.TASK_GITHUB_ISSUE_DISMISSED, task.id, payload)
        return [task.id]
    status = TaskStatus.DONE if issue.is_closed else TaskStatus.IN_PROGRESS
    return _move_task(project, task, status, issue)


def _apply_pull_request(project: Project, task: Task, pull_request: Issue) -> list[UUID]:
    session = get_session()
    is_merged = pull_request.pull_request and pull_request.pull_request.merged_at
    if (
        not pull_request.is_from_collaborator
        or pull_request.draft
        or (pull_request.is_closed and not is_merged)
        or session.get(PullRequestLink, (task.id, pull_request.number)) is not None
    ):
        return []
    session.add(PullRequestLink(task_id=task.id, number=pull_request.number))
    if all(output.url != pull_request.html_url for output in list_outputs(task)):
        name = f"#{pull_request.number} {pull_request.title}"[:MAX_OUTPUT_NAME_LENGTH]
        output = LinkCreation(id=uuid4(), url=pull_request.html_url, name=name)
        try:
            add_link_output(project, task, None, output)
        except ApiError as error:
            logger.info("Task %s has no room for a pull request: %s", task.id, error)
    if pull_request.is_closed or task.status in (TaskStatus.REVIEW, TaskStatus.DONE):
        return [task.id]
    return _move_task(project, task, TaskStatus.REVIEW, pull_request)


def _move_task(project: Project, task: Task, status: TaskStatus, cause: Issue) -> list[UUID]:
    # GitHub's times are whole seconds, so the latest local move can seem to be the later one.
    moved_at = max(cause.updated_at, task.status_updated_at or cause.updated_at)
    try:
        return move_task(project, task, None, status, moved_at=moved_at)
    except ApiError as error:
        if error.code is not ErrorCode.TASK_LOCKED:
            raise
        payload = {
            "title": task.title,
            "toStatus": status,
            "dependencyTitle": error.details["title"],
        }
        record_activity(project, None, ActivityType.TASK_GITHUB_MOVE_BLOCKED, task.id, payload)
        return [task.id]
