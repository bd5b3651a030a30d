from uuid import UUID

from planloom.accounts.models import User
from planloom.auth.current_user import get_current_user
from planloom.github import issues, outbound, repositories
from planloom.github.connections import open_client
from planloom.github.directories import create_slug
from planloom.github.schemas import (
    IssueChoice,
    ProjectGitHub,
    RepositoryChoice,
    RepositoryCreation,
    RepositoryPreview,
)
from planloom.github.status import load_status
from planloom.github.tree import build_tree
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router
from planloom.projects.access import load_project, load_project_row
from planloom.projects.models import Project
from planloom.realtime.schemas import ProjectChange
from planloom.tasks.access import lock_editable_task
from planloom.tasks.models import Task

router = Router()
limit_github_requests = limiter.shared_limit("30 per minute", "github", key_func=get_account_key)


@router.add_route("GET", "/projects/<uuid:project_id>/github")
def get_project_github(project_id: UUID) -> ProjectGitHub:
    user = get_current_user()
    return load_status(load_project(user, project_id), user)


@router.add_route("GET", "/projects/<uuid:project_id>/github/preview")
def get_repository_preview(project_id: UUID) -> RepositoryPreview:
    project = load_project(get_current_user(), project_id, owner_only=True)
    tree = build_tree(project)
    name = create_slug(project.name)
    return RepositoryPreview(
        suggested_name=name if name and name.isascii() else "project",
        file_paths=sorted(tree.files),
        task_counts_by_directory={
            path: len(item.task_lines) for path, item in tree.directories.items()
        },
        digest=tree.compute_digest(),
    )


@router.add_route("POST", "/projects/<uuid:project_id>/github/repository")
@limit_github_requests
def create_repository(project_id: UUID, body: RepositoryCreation) -> ProjectGitHub:
    """Repeating the request continues an interrupted creation."""
    project, user = _load_owned_project(project_id)
    repositories.create_repository(project, user, body)
    return load_status(project, user)


@router.add_route("PUT", "/projects/<uuid:project_id>/github/repository")
@limit_github_requests
def link_repository(project_id: UUID, body: RepositoryChoice) -> ProjectGitHub:
    project, user = _load_owned_project(project_id)
    repositories.link_repository(project, user, body.repository)
    return load_status(project, user)


@router.add_route("POST", "/projects/<uuid:project_id>/github/relink")
@limit_github_requests
def relink_repository(project_id: UUID) -> ProjectGitHub:
    project, user = _load_owned_project(project_id)
    repositories.relink_repository(project, user)
    return load_status(project, user)


@router.add_route("DELETE", "/projects/<uuid:project_id>/github/repository")
def remove_repository(project_id: UUID) -> ProjectGitHub:
    project, user = _load_owned_project(project_id)
    repositories.remove_repository(project, user)
    return load_status(project, user)


@router.add_route("POST", "/projects/<uuid:project_id>/github/issue-queue")
def queue_missing_issues(project_id: UUID) -> ProjectGitHub:
    """Create an issue for every task that has none, in the background."""
    project, user = _load_owned_project(project_id)
    outbound.queue_missing_issues(project, user)
    return load_status(project, user)


@router.add_route("DELETE", "/projects/<uuid:project_id>/github/issue-queue")
def clear_issue_queue(project_id: UUID) -> ProjectGitHub:
    project, user = _load_owned_project(project_id)
    outbound.clear_issue_queue(project)
    return load_status(project, user)


@router.add_route("POST", "/tasks/<uuid:task_id>/issue")
@limit_github_requests
def create_task_issue(task_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, task = lock_editable_task(user, task_id)
    issues.load_linked_repository(project.id)
    with open_client(project.owner_id) as client:
        change = issues.create_issue(client, task, user)
    # The issue of a finished task waits to be closed.
    outbound.send_next_github_write.enqueue(project.owner_id)
    return change


@router.add_route("PUT", "/tasks/<uuid:task_id>/issue")
@limit_github_requests
def link_task_issue(task_id: UUID, body: IssueChoice) -> ProjectChange:
    """Only the owner may, because a link lets the assignee close the issue as the owner."""
    user = get_current_user()
    project, task = load_project_row(user, Task, task_id, owner_only=True, for_update=True)
    issues.load_linked_repository(project.id)
    with open_client(project.owner_id) as client:
        return issues.link_issue(client, task, user, body.issue)


@router.add_route("DELETE", "/tasks/<uuid:task_id>/issue")
def unlink_task_issue(task_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, task = lock_editable_task(user, task_id)
    return issues.unlink_issue(project, task, user)


def _load_owned_project(project_id: UUID) -> tuple[Project, User]:
    user = get_current_user()
    return load_project(user, project_id, owner_only=True, for_update=True), user
