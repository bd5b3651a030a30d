"""Revokes a user's Apple grant after their account is deleted."""

import logging
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from planloom.apple.client import AppleError
from planloom.apple.models import AppleIdentity, AppleRevocation
from planloom.clock import get_now
from planloom.database import get_session
from planloom.encryption import decrypt_text
from planloom.jobs import define_job
from planloom.services import get_services

logger = logging.getLogger(__name__)

REVOCATION_RETRY_PERIOD = timedelta(days=7)


def queue_apple_revocation(user_id: UUID) -> None:
    """Call this before deleting the user, in the same transaction. It suits any user."""
    session = get_session()
    for identity in session.scalars(select(AppleIdentity).where(AppleIdentity.user_id == user_id)):
        revocation = AppleRevocation(
            id=uuid4(),
            encrypted_refresh_token=identity.encrypted_refresh_token,
            expires_at=get_now() + REVOCATION_RETRY_PERIOD,
        )
        session.add(revocation)
        revoke_apple_grant.enqueue(revocation.id)


@define_job()
def revoke_apple_grant(revocation_id: UUID) -> None:
    session = get_session()
    client = get_services().apple_client
    revocation = session.get(AppleRevocation, revocation_id, with_for_update={"skip_locked": True})
    if revocation is None or client is None:
        return
    try:
        client.revoke_token(decrypt_text(revocation.encrypted_refresh_token))
    except AppleError as error:
        logger.warning("Apple revocation %s failed: %s", revocation_id, error)
        return
    session.delete(revocation)


@define_job(interval=timedelta(hours=1))
def enqueue_pending_apple_revocations() -> None:
    session = get_session()
    session.execute(delete(AppleRevocation).where(AppleRevocation.expires_at <= get_now()))
    for revocation_id in session.scalars(select(AppleRevocation.id)):
        revoke_apple_grant.enqueue(revocation_id)
