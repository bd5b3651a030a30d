"""Revokes a user's GitHub grant after they disconnect or delete their account."""

import logging
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select

from planloom.clock import get_now
from planloom.database import get_session
from planloom.github.errors import DisconnectedError, GitHubError
from planloom.github.models import GitHubConnection, GitHubRevocation
from planloom.github.tokens import get_access_token, get_oauth_app
from planloom.jobs import define_job

logger = logging.getLogger(__name__)

REVOCATION_RETRY_PERIOD = timedelta(days=7)


def queue_github_revocation(user_id: UUID) -> None:
    """Call this before deleting the user, in the same transaction. It suits any user."""
    session = get_session()
    if connection := session.get(GitHubConnection, user_id):
        revocation = GitHubRevocation(
            id=uuid4(),
            github_user_id=connection.github_user_id,
            encrypted_access_token=connection.encrypted_access_token,
            encrypted_refresh_token=connection.encrypted_refresh_token,
            access_token_expires_at=connection.access_token_expires_at,
        )
        session.add(revocation)
        revoke_github_grant.enqueue(revocation.id)


@define_job()
def revoke_github_grant(revocation_id: UUID) -> None:
    session = get_session()
    revocation = session.get(GitHubRevocation, revocation_id, with_for_update={"skip_locked": True})
    if revocation is None:
        return
    # Revoking the grant would also end a newer connection to the same GitHub account.
    is_in_use = session.scalar(
        select(exists().where(GitHubConnection.github_user_id == revocation.github_user_id))
    )
    try:
        access_token = get_access_token(revocation)
        get_oauth_app().revoke_access("token" if is_in_use else "grant", access_token)
    except DisconnectedError:
        logger.info("GitHub had already revoked the tokens of revocation %s", revocation_id)
    except GitHubError as error:
        logger.warning("GitHub revocation %s failed: %s", revocation_id, error)
        return
    session.delete(revocation)


@define_job(interval=timedelta(hours=1))
def enqueue_pending_github_revocations() -> None:
    session = get_session()
    is_expired = GitHubRevocation.created_at <= get_now() - REVOCATION_RETRY_PERIOD
    session.execute(delete(GitHubRevocation).where(is_expired))
    for revocation_id in session.scalars(select(GitHubRevocation.id)):
        revoke_github_grant.enqueue(revocation_id)
