"""Creates, links and removes a project's repository. The caller has checked the owner's right."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.auth.tokens import generate_token
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.encryption import encrypt_text
from planloom.errors import ApiError, ErrorCode, NotFoundError
from planloom.github.client import GitHubClient
from planloom.github.connections import lock_connection, open_client
from planloom.github.errors import GitHubError, RateLimitedError, RefusedError
from planloom.github.models import GitHubConnection, GitHubRepository
from planloom.github.removal import STALE_TOPICS, detach_repository, restore_issue_links
from planloom.github.resources import RemoteRepository
from planloom.github.schemas import RepositoryCreation
from planloom.github.tree import build_tree
from planloom.projects.access import load_project
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.services import get_settings

logger = logging.getLogger(__name__)

# The tolerated difference between GitHub's clock and this server's.
CLOCK_SKEW = timedelta(minutes=1)
COMMIT_MESSAGE = "Add the project structure and plan"
DESCRIPTION = "Planned with Planloom"


def create_repository(project: Project, owner: User, creation: RepositoryCreation) -> None:
    """Create the repository with the previewed files, or continue an interrupted creation."""
    with open_client(owner.id) as client:
        repository = get_session().get(GitHubRepository, project.id)
        if repository and repository.url and repository.pending_files is None:
            if repository.name == creation.name:
                return
            raise _create_conflict(project)
        remote = _find_created_repository(client, repository) if repository else None
        if repository is None or remote is None:
            repository, remote = _start_creation(client, project, owner, creation)
        _lock_owned_project(project, owner)
        _store_remote(repository, remote, owner)
        commit_transaction()

        client.commit_files(remote, repository.pending_files or {}, COMMIT_MESSAGE)
        _install_webhook(client, repository, remote)
        _lock_owned_project(project, owner)
        repository.pending_files = None
        _record_change(project, owner, ActivityType.PROJECT_REPOSITORY_CREATED, repository)


def link_repository(project: Project, owner: User, full_name: str) -> None:
    """Use an existing repository, whose files stay as they are."""
    with open_client(owner.id) as client:
        remote = client.get_repository_by_name(full_name)
        _require_write_access(remote)
        _lock_owned_project(project, owner)
        repository = get_session().get(GitHubRepository, project.id)
        if repository and repository.github_id == remote.id:
            return
        if repository:
            raise _create_conflict(project)
        repository = _add_repository(project, owner, remote.full_name, remote.private)
        _store_remote(repository, remote, owner)
        restore_issue_links(repository)
        _record_change(project, owner, ActivityType.PROJECT_REPOSITORY_LINKED, repository)
        commit_transaction()
        _install_webhook(client, repository, remote)


def relink_repository(project: Project, owner: User) -> None:
    """Resume the synchronization of an unlinked project with the owner's connection."""
    with open_client(owner.id) as client:
        _, github_id = _load_created_repository(project)
        remote = client.get_repository(github_id)
        _require_write_access(remote)
        _lock_owned_project(project, owner)
        # The repository is detached if the previous owner left during the request.
        repository, _ = _load_created_repository(project)
        _store_remote(repository, remote, owner)
        repository.poll_error = None
        repository.next_poll_at = get_now()
        publish_project_change(project, ProjectTopic.GITHUB, ProjectTopic.PROJECT)
        commit_transaction()
        _install_webhook(client, repository, remote)


def remove_repository(project: Project, owner: User) -> None:
    """On GitHub, only the webhook is deleted."""
    with lock_connection(owner.id):
        _lock_owned_project(project, owner)
        repository = get_session().get(GitHubRepository, project.id)
        if repository is None:
            return
        github_id, webhook_id = repository.github_id, repository.webhook_id
        detach_repository(project, owner, repository)
        publish_project_change(project, *STALE_TOPICS)
    if github_id and webhook_id:
        try:
            with open_client(owner.id) as client:
                client.delete_webhook(github_id, webhook_id)
        except GitHubError as error:
            logger.info("The webhook of project %s remains on GitHub: %s", project.id, error)


def get_webhook_path(project_id: UUID) -> str:
    return f"/github/webhooks/{project_id}"


def _load_created_repository(project: Project) -> tuple[GitHubRepository, int]:
    repository = get_session().get(GitHubRepository, project.id, populate_existing=True)
    if repository is None or repository.github_id is None:
        raise NotFoundError("Repository of project", project.id)
    return repository, repository.github_id


def _start_creation(
    client: GitHubClient, project: Project, owner: User, creation: RepositoryCreation
) -> tuple[GitHubRepository, RemoteRepository]:
    """Commit the intent first, so that a retry can find a repository whose response was lost."""
    session = get_session()
    tree = build_tree(project)
    if tree.compute_digest() != creation.preview_digest:
        raise ApiError(ErrorCode.GITHUB_PREVIEW_OUTDATED, "previewDigest is not the current tree's")
    full_name = f"{client.get_user().login}/{creation.name}"
    _lock_owned_project(project, owner)
    if previous_attempt := session.get(GitHubRepository, project.id):
        session.delete(previous_attempt)
        session.flush()
    repository = _add_repository(project, owner, full_name, creation.is_private)
    repository.pending_files = tree.files
    commit_transaction()
    try:
        return repository, client.create_repository(creation.name, DESCRIPTION, creation.is_private)
    except (RefusedError, RateLimitedError):
        session.delete(repository)
        commit_transaction()
        raise


def _find_created_repository(
    client: GitHubClient, repository: GitHubRepository
) -> RemoteRepository | None:
    """Return the repository that an interrupted attempt created, if there is one."""
    try:
        if repository.github_id:
            remote = client.get_repository(repository.github_id)
        else:
            remote = client.get_repository_by_name(repository.full_name)
    except RefusedError as error:
        if error.code is ErrorCode.GITHUB_REPOSITORY_NOT_FOUND:
            return None
        raise
    if not remote.permissions.push:
        # The attempt was made with another GitHub account, such as the previous owner's.
        return None
    if repository.github_id:
        return remote
    is_new = remote.created_at >= repository.created_at - CLOCK_SKEW
    is_used = get_session().scalar(select(exists().where(GitHubRepository.github_id == remote.id)))
    return remote if is_new and remote.description == DESCRIPTION and not is_used else None


def _add_repository(
    project: Project, owner: User, full_name: str, is_private: bool
) -> GitHubRepository:
    repository = GitHubRepository(
        project_id=project.id,
        connected_user_id=owner.id,
        personal_owner_id=owner.id,
        full_name=full_name,
        is_private=is_private,
        poll_cursor=get_now() - CLOCK_SKEW,
    )
    get_session().add(repository)
    return repository


def _store_remote(repository: GitHubRepository, remote: RemoteRepository, owner: User) -> None:
    connection = get_session().get_one(GitHubConnection, owner.id)
    repository.connected_user_id = owner.id
    repository.personal_owner_id = (
        owner.id if remote.owner.id == connection.github_user_id else None
    )
    repository.github_id = remote.id
    repository.full_name = remote.full_name
    repository.url = remote.html_url
    repository.is_private = remote.private


def _install_webhook(
    client: GitHubClient, repository: GitHubRepository, remote: RemoteRepository
) -> None:
    """A webhook needs admin rights and a public address. Without one, only polling runs."""
    if repository.webhook_id:
        return
    url = get_settings().get_public_url(get_webhook_path(repository.project_id))
    secret = generate_token()
    repository.encrypted_webhook_secret = encrypt_text(secret)
    # GitHub can send its ping before it responds.
    commit_transaction()
    try:
        repository.webhook_id = client.create_webhook(remote.id, url, secret)
    except GitHubError as error:
        logger.info("Project %s has no webhook: %s", repository.project_id, error)
    commit_transaction()


def _lock_owned_project(project: Project, owner: User) -> None:
    """The project may have been deleted, archived or transferred during a request to GitHub."""
    load_project(owner, project.id, owner_only=True, for_update=True)


def _require_write_access(remote: RemoteRepository) -> None:
    if not remote.permissions.push:
        message = f"The connected account cannot push to {remote.full_name}"
        raise ApiError(ErrorCode.GITHUB_WRITE_ACCESS_MISSING, message)


def _create_conflict(project: Project) -> ApiError:
    return ApiError(ErrorCode.GITHUB_ALREADY_LINKED, f"Project {project.id} has a repository")


def _record_change(
    project: Project, owner: User, activity_type: ActivityType, repository: GitHubRepository
) -> None:
    record_activity(project, owner, activity_type, project.id, {"name": repository.name})
    publish_project_change(project, *STALE_TOPICS)
