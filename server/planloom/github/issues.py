"""Creates a task's issue, links an existing one, and removes the link."""

import re
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.errors import ApiError, ErrorCode
from planloom.github.client import GitHubClient
from planloom.github.connections import lock_existing_project
from planloom.github.markdown import (
    escape_paragraphs,
    format_checklist,
    format_list,
    format_section,
    join_blocks,
    remove_references,
)
from planloom.github.models import GitHubRepository, IssueLink
from planloom.github.resources import Issue
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic
from planloom.tasks.models import Task, TaskStatus

MAX_BODY_LENGTH = 65_536
# How long before an attempt the search for its issue starts, to allow for clock skew.
SEARCH_MARGIN = timedelta(minutes=5)

_ISSUE_PATTERN = re.compile(
    r"#?(?P<number>\d{1,9})|.*?(?P<name>[\w.-]+/[\w.-]+)(?:/issues/|#)(?P<url_number>\d{1,9})\b.*"
)


def load_linked_repository(project_id: UUID) -> tuple[GitHubRepository, int]:
    """Return the repository and its id on GitHub, or refuse an unlinked project."""
    repository = get_session().get(GitHubRepository, project_id)
    if not (
        repository
        and repository.github_id
        and repository.connected_user_id
        and repository.pending_files is None
    ):
        raise ApiError(
            ErrorCode.GITHUB_NOT_LINKED, f"Project {project_id} has no linked repository"
        )
    return repository, repository.github_id


def create_issue(client: GitHubClient, task: Task, actor: User | None) -> ProjectChange:
    """Create the task's issue once, however often an attempt is interrupted.

    actor is None for a queued issue, whose queueing is already in the activity.
    """
    session, project_id, task_id = get_session(), task.project_id, task.id
    _, github_id = load_linked_repository(project_id)
    if task.github_issue_number is not None:
        return publish_project_change(lock_existing_project(project_id), task_ids=[task_id])
    link = _get_or_add_link(task)
    issue = None
    if link.creation_started_at:
        issue = _find_created_issue(client, github_id, task, link.creation_started_at)
    if issue is None:
        link.creation_started_at = get_now()
        commit_transaction()
        issue = client.create_issue(github_id, remove_references(task.title), format_body(task))

    project = lock_existing_project(project_id)
    if session.get(Task, task_id, populate_existing=True) is None:
        return publish_project_change(project, ProjectTopic.GITHUB)
    needs_closing = task.status is TaskStatus.DONE and not issue.is_closed
    link.write_due_at = get_now() if needs_closing else None
    return _attach_issue(project, task, link, issue, actor)


def link_issue(client: GitHubClient, task: Task, actor: User, reference: str) -> ProjectChange:
    """Link an existing issue. Neither the task's status nor the issue's state changes."""
    session = get_session()
    repository, github_id = load_linked_repository(task.project_id)
    issue = client.get_issue(github_id, _parse_issue_number(reference, repository))
    if issue.pull_request:
        raise ApiError(ErrorCode.GITHUB_ISSUE_NOT_FOUND, f"#{issue.number} is a pull request")
    project = lock_existing_project(task.project_id)
    linked_task = session.scalar(
        select(Task).where(Task.project_id == project.id, Task.github_issue_number == issue.number)
    )
    if linked_task is task:
        return publish_project_change(project, task_ids=[task.id])
    if linked_task:
        message = f"Issue {issue.number} is linked to task {linked_task.id}"
        raise ApiError(ErrorCode.GITHUB_ISSUE_TAKEN, message, {"title": linked_task.title})
    detach_issue(task)
    return _attach_issue(project, task, _get_or_add_link(task), issue, actor)


def unlink_issue(project: Project, task: Task, actor: User) -> ProjectChange:
    if task.github_issue_number is not None:
        payload = {"title": task.title, "issueNumber": task.github_issue_number}
        record_activity(project, actor, ActivityType.TASK_ISSUE_UNLINKED, task.id, payload)
        detach_issue(task)
    return publish_project_change(project, ProjectTopic.GITHUB, task_ids=[task.id])


def detach_issue(task: Task) -> None:
    task.github_issue_number = None
    get_session().execute(delete(IssueLink).where(IssueLink.task_id == task.id))


def format_body(task: Task) -> str:
    steps = [(step["text"], step["done"]) for step in task.tech_steps]
    content = join_blocks(
        escape_paragraphs(task.description),
        format_section("Steps", format_checklist(steps)),
        format_section("Risks", format_list(task.risks)),
        f"Due {task.due_date}." if task.due_date else "",
    )
    footer = join_blocks(
        "Closing this issue as completed marks its task as done in Planloom.", _get_marker(task)
    )
    max_content_length = MAX_BODY_LENGTH - len(footer) - 1
    if len(content) > max_content_length:
        content = content[: content.rfind("\n", 0, max_content_length) + 1]
    return f"{content}\n{footer}".lstrip()


def _find_created_issue(
    client: GitHubClient, github_id: int, task: Task, started_at: datetime
) -> Issue | None:
    """Return the issue that the attempt at started_at created, unless another task has it."""
    statement = select(Task.github_issue_number).where(Task.project_id == task.project_id)
    linked_numbers = set(get_session().scalars(statement))
    matches = [
        issue
        for issue in client.list_issues(github_id, started_at - SEARCH_MARGIN)
        if _get_marker(task) in (issue.body or "") and issue.number not in linked_numbers
    ]
    # A later issue or pull request can quote the marker.
    return min(matches, key=lambda issue: issue.number, default=None)


def _get_marker(task: Task) -> str:
    return f"<!-- planloom-task: {task.id} -->"


def _get_or_add_link(task: Task) -> IssueLink:
    session = get_session()
    link = session.get(IssueLink, task.id) or IssueLink(task_id=task.id, project_id=task.project_id)
    session.add(link)
    return link


def _attach_issue(
    project: Project, task: Task, link: IssueLink, issue: Issue, actor: User | None
) -> ProjectChange:
    task.github_issue_number = issue.number
    link.issue_status = issue.status
    link.issue_updated_at = issue.updated_at
    if actor:
        payload = {"title": task.title, "issueNumber": issue.number}
        record_activity(project, actor, ActivityType.TASK_ISSUE_LINKED, task.id, payload)
    return publish_project_change(project, ProjectTopic.GITHUB, task_ids=[task.id])


def _parse_issue_number(reference: str, repository: GitHubRepository) -> int:
    match = _ISSUE_PATTERN.fullmatch(reference)
    full_name = repository.full_name.lower()
    if match is None or (match["name"] or full_name).lower() != full_name:
        message = f"issue: expected a number or the URL of an issue of {repository.full_name}"
        raise ApiError(ErrorCode.GITHUB_ISSUE_NOT_FOUND, message)
    return int(match["number"] or match["url_number"])
