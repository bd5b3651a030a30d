"""Applies GitHub's issues and pull requests to the tasks.

A webhook only triggers a poll, and a poll reads the current state. So the order and the number of
deliveries do not matter, and the echo of Planloom's own write finds nothing to change.
"""

import logging
import re
from datetime import timedelta
from itertools import islice
from uuid import UUID, uuid4

from sqlalchemy import select

from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.github.client import GitHubClient
from planloom.github.connections import lock_existing_project, open_client
from planloom.github.errors import RefusedError
from planloom.github.issues import load_linked_repository
from planloom.github.models import GitHubRepository, IssueLink, PullRequestLink
from planloom.github.resources import Issue
from planloom.jobs import QueueName, define_job
from planloom.outputs.schemas import LinkCreation
from planloom.outputs.service import add_link_output, list_outputs
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.tasks.models import Task, TaskStatus
from planloom.tasks.moves import move_task

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(minutes=2)
POLL_INTERVAL_WITH_WEBHOOK = timedelta(minutes=10)
# Consecutive polls overlap, in case GitHub's list lags behind its writes.
POLL_OVERLAP = timedelta(minutes=1)
MAX_POLLED_ISSUE_COUNT = 1000
MAX_OUTPUT_NAME_LENGTH = 120
COLLABORATOR_ASSOCIATIONS = {"OWNER", "MEMBER", "COLLABORATOR"}

LinkedTasks = dict[int | None, tuple[Task, IssueLink]]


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
    # A pull request template often has an example reference in a comment.
    visible_text = re.sub(r"<!--.*?(?:-->|\Z)", "", text, flags=re.DOTALL)
    return {int(number) for number in re.findall(pattern, visible_text, re.IGNORECASE)}


def _poll_repository(client: GitHubClient, project_id: UUID) -> None:
    repository, github_id = load_linked_repository(project_id)
    next_poll_at = get_now() + (
        POLL_INTERVAL_WITH_WEBHOOK if repository.webhook_id else POLL_INTERVAL
    )
    try:
        remote = client.get_repository(github_id)
        issues = list(
            islice(client.list_issues(github_id, repository.poll_cursor), MAX_POLLED_ISSUE_COUNT)
        )
    except RefusedError as error:
        project = lock_existing_project(project_id)
        if repository.poll_error is not error.code:
            publish_project_change(project, ProjectTopic.GITHUB)
        repository.poll_error, repository.next_poll_at = error.code, next_poll_at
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
        repository.next_poll_at = next_poll_at
    task_ids = _apply_changes(project, issues, remote.full_name)
    topics = [ProjectTopic.GITHUB, ProjectTopic.PROJECT] if is_repository_changed else []
    if task_ids or topics:
        publish_project_change(project, *topics, task_ids=task_ids)


def _apply_changes(project: Project, issues: list[Issue], full_name: str) -> set[UUID]:
    """Return the ids of the tasks to publish."""
    numbers_by_item = [
        list_referenced_numbers(item, full_name) if item.pull_request else {item.number}
        for item in issues
    ]
    rows = get_session().execute(
        select(Task, IssueLink)
        .join(IssueLink)
        .where(Task.project_id == project.id)
        .where(Task.github_issue_number.in_(set().union(*numbers_by_item)))
    )
    linked_tasks: LinkedTasks = {task.github_issue_number: (task, link) for task, link in rows}
    task_ids: set[UUID] = set()
    for item, numbers in zip(issues, numbers_by_item, strict=True):
        for task, link in (linked_tasks[n] for n in sorted(numbers) if n in linked_tasks):
            if item.pull_request:
                task_ids.update(_apply_pull_request(project, task, item))
            else:
                task_ids.update(_apply_issue_state(project, task, link, item))
    return task_ids


def _apply_issue_state(project: Project, task: Task, link: IssueLink, issue: Issue) -> list[UUID]:
    if link.issue_updated_at and issue.updated_at < link.issue_updated_at:
        return []
    was_closed = link.is_closed
    link.is_closed, link.issue_updated_at = issue.is_closed, issue.updated_at
    is_in_step = issue.is_closed == (task.status is TaskStatus.DONE)
    # A member's move that is still queued overrides the issue's state.
    if issue.is_closed == was_closed or is_in_step or link.write_due_at:
        return []
    status = TaskStatus.DONE if issue.is_closed else TaskStatus.IN_PROGRESS
    return _move_task(project, task, status, issue)


def _apply_pull_request(project: Project, task: Task, pull_request: Issue) -> list[UUID]:
    session = get_session()
    is_merged = pull_request.pull_request and pull_request.pull_request.merged_at
    if (
        pull_request.author_association not in COLLABORATOR_ASSOCIATIONS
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
        payload: dict[str, object] = {
            "title": task.title,
            "toStatus": status,
            "dependencyTitle": error.details["title"],
        }
        record_activity(project, None, ActivityType.TASK_GITHUB_MOVE_BLOCKED, task.id, payload)
        return [task.id]
