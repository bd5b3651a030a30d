"""A user's connection to GitHub, and the lock that serializes their requests.

The lock order is the connection's, then a project's. No request to GitHub is sent while a project
is locked or a write is uncommitted, so a slow GitHub delays nobody's move.
"""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger, cast, func, select

from planloom.clock import get_now
from planloom.database import commit_transaction, db, get_session, roll_back_transaction
from planloom.errors import NotFoundError
from planloom.github.client import GitHubClient
from planloom.github.errors import DisconnectedError, RateLimitedError, UnavailableError
from planloom.github.models import GitHubConnection, GitHubRepository
from planloom.github.resources import TokenResponse
from planloom.github.revocation import queue_github_revocation
from planloom.github.tokens import (
    get_access_token,
    get_oauth_app,
    refresh_access_token,
    store_tokens,
)
from planloom.github.transport import MIN_RATE_LIMIT_DELAY
from planloom.projects.access import lock_project
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change, publish_user_change
from planloom.realtime.schemas import ProjectTopic, UserTopic

LOCK_TIMEOUT_SECONDS = 30
LOCK_RETRY_SECONDS = 0.1
MAX_BACKOFF_DELAY = timedelta(hours=1)
BACKOFF_RESET_PERIOD = timedelta(minutes=15)


@contextmanager
def lock_connection(user_id: UUID) -> Iterator[None]:
    """Hold the user's lock across commits, and commit at the end. A killed process releases it."""
    commit_transaction()
    key = int.from_bytes(user_id.bytes[:8], signed=True)
    deadline = time.monotonic() + LOCK_TIMEOUT_SECONDS
    # A blocking wait would occupy a pooled connection, and enough waiters would exhaust the pool.
    while time.monotonic() < deadline:
        with db.engine.begin() as lock_holder:
            if lock_holder.scalar(select(func.pg_try_advisory_xact_lock(cast(key, BigInteger)))):
                get_session().expire_all()
                yield
                commit_transaction()
                return
        time.sleep(LOCK_RETRY_SECONDS)
    raise UnavailableError(f"The lock of user {user_id} is held after {LOCK_TIMEOUT_SECONDS} s")


@contextmanager
def open_client(user_id: UUID) -> Iterator[GitHubClient]:
    """Yield a client under the user's lock, and record a revocation or a rate limit."""
    with lock_connection(user_id):
        connection = get_session().get(GitHubConnection, user_id)
        if connection is None:
            raise DisconnectedError(f"User {user_id} has no GitHub connection")
        if connection.rate_limited_until and connection.rate_limited_until > get_now():
            raise RateLimitedError(connection.rate_limited_until)
        try:
            yield GitHubClient(
                get_oauth_app().api_url,
                get_access_token(connection),
                lambda: refresh_access_token(connection),
            )
        except DisconnectedError:
            roll_back_transaction()
            _delete_connection(connection)
            commit_transaction()
            raise
        except RateLimitedError as error:
            roll_back_transaction()
            retry_at = _extend_backoff(connection) if error.is_estimate else error.retry_at
            connection.rate_limited_until = retry_at
            _publish_to_linked_projects(user_id)
            commit_transaction()
            raise RateLimitedError(retry_at) from error


def save_connection(user_id: UUID, tokens: TokenResponse) -> None:
    remote_user = GitHubClient(get_oauth_app().api_url, tokens.access_token).get_user()
    with lock_connection(user_id):
        session = get_session()
        connection = session.get(GitHubConnection, user_id) or GitHubConnection(user_id=user_id)
        connection.github_user_id = remote_user.id
        connection.login = remote_user.login
        connection.rate_limited_until = None
        store_tokens(connection, tokens)
        session.add(connection)
        publish_user_change([user_id], UserTopic.ACCOUNT)


def remove_connection(user_id: UUID) -> None:
    with lock_connection(user_id):
        if connection := get_session().get(GitHubConnection, user_id):
            queue_github_revocation(user_id)
            _delete_connection(connection)


def lock_existing_project(project_id: UUID) -> Project:
    """Lock a project that may have been deleted during a request to GitHub."""
    project = lock_project(project_id)
    if project is None:
        raise NotFoundError("Project", project_id)
    return project


def _extend_backoff(connection: GitHubConnection) -> datetime:
    """Double the delay of a recent rate limit, and return when the new delay ends.

    Only time resets the delay, because reads succeed while GitHub still limits writes.
    """
    now, previous_end = get_now(), connection.rate_limited_until
    if connection.backoff_delay and previous_end and now - previous_end < BACKOFF_RESET_PERIOD:
        connection.backoff_delay = min(2 * connection.backoff_delay, MAX_BACKOFF_DELAY)
    else:
        connection.backoff_delay = MIN_RATE_LIMIT_DELAY
    return now + connection.backoff_delay


def _delete_connection(connection: GitHubConnection) -> None:
    """The foreign key marks the user's projects as unlinked."""
    _publish_to_linked_projects(connection.user_id)
    publish_user_change([connection.user_id], UserTopic.ACCOUNT)
    get_session().delete(connection)


def _publish_to_linked_projects(user_id: UUID) -> None:
    statement = (
        select(GitHubRepository.project_id)
        .where(GitHubRepository.connected_user_id == user_id)
        .order_by(GitHubRepository.project_id)
    )
    for project_id in get_session().scalars(statement).all():
        if project := lock_project(project_id):
            publish_project_change(project, ProjectTopic.GITHUB, ProjectTopic.PROJECT)
