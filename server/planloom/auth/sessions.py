"""Bearer-token sessions."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from planloom.accounts.models import User
from planloom.auth.models import UserSession
from planloom.auth.tokens import generate_token, hash_token
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.realtime.rooms import disconnect_sessions

SESSION_LIFETIME = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)


def start_session(user: User) -> str:
    """Create a session for user and return its token."""
    token = generate_token()
    expires_at = get_now() + SESSION_LIFETIME
    get_session().add(UserSession(user=user, token_hash=hash_token(token), expires_at=expires_at))
    return token


def find_session(token: str) -> UserSession | None:
    """Return the unexpired session of token. Use extends a session's lifetime."""
    now = get_now()
    user_session = get_session().scalar(
        select(UserSession).where(
            UserSession.token_hash == hash_token(token), UserSession.expires_at > now
        )
    )
    if user_session and user_session.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        user_session.expires_at = now + SESSION_LIFETIME
        commit_transaction()
    return user_session


def end_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match conditions and disconnect their sockets."""
    disconnect_sessions(select(UserSession.id).where(*conditions))
    get_session().execute(delete(UserSession).where(*conditions))
