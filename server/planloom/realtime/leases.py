"""A socket's row is a lease, which expires if the socket's web process dies."""

import logging
import time
from datetime import timedelta
from uuid import UUID

from flask import Flask
from flask_socketio import join_room
from sqlalchemy import ColumnElement, Select, delete, select, update

from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.jobs import define_job
from planloom.realtime.models import SocketConnection
from planloom.realtime.rooms import get_socket_server

logger = logging.getLogger(__name__)

RENEWAL_INTERVAL = timedelta(minutes=1)
LEASE_DURATION = 3 * RENEWAL_INTERVAL
# The sockets whose rows have been committed. Nothing is sent to this room.
LEASED_ROOM = "leased"


def acquire_lease(socket_id: str, session_id: UUID) -> None:
    """Commit the row of the socket that is connecting."""
    expires_at = get_now() + LEASE_DURATION
    get_session().add(
        SocketConnection(socket_id=socket_id, session_id=session_id, expires_at=expires_at)
    )
    commit_transaction()
    join_room(LEASED_ROOM)


def release_lease(socket_id: str) -> None:
    get_session().execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))
    commit_transaction()


def renew_leases() -> None:
    """Renew the leases of this process's sockets, and disconnect each socket that has none.

    Such a socket's session ended while Redis was down, or its lease expired during an outage.
    """
    server = get_socket_server()
    socket_ids = {socket_id for socket_id, _ in server.manager.get_participants("/", LEASED_ROOM)}
    is_local = SocketConnection.socket_id.in_(socket_ids)
    session = get_session()
    session.execute(
        update(SocketConnection)
        .where(SocketConnection.socket_id.in_(_select_unlocked_ids(is_local)))
        .values(expires_at=get_now() + LEASE_DURATION)
    )
    leased_ids = set(session.scalars(select(SocketConnection.socket_id).where(is_local)))
    commit_transaction()
    for socket_id in socket_ids - leased_ids:
        server.disconnect(socket_id, ignore_queue=True)


def renew_leases_forever(app: Flask) -> None:
    while True:
        time.sleep(RENEWAL_INTERVAL.total_seconds())
        try:
            with app.app_context():
                renew_leases()
        except Exception:
            logger.exception("Renewing the socket leases failed")


@define_job(interval=RENEWAL_INTERVAL)
def delete_expired_leases() -> None:
    expired_ids = _select_unlocked_ids(SocketConnection.expires_at <= get_now())
    get_session().execute(
        delete(SocketConnection).where(SocketConnection.socket_id.in_(expired_ids))
    )


def _select_unlocked_ids(condition: ColumnElement[bool]) -> Select[str]:
    """Waiting for a row could deadlock with a request that ends several sessions."""
    return select(SocketConnection.socket_id).where(condition).with_for_update(skip_locked=True)
