"""Authenticates sockets and puts them in their rooms."""

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio import Manager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import select

from planloom.auth.sessions import find_session
from planloom.database import get_session
from planloom.errors import ErrorCode
from planloom.projects.models import Member, Project
from planloom.realtime.leases import acquire_lease, release_lease, renew_leases_forever
from planloom.realtime.rooms import get_project_room, get_user_room


def configure_sockets(app: Flask, manager: Manager, async_mode: str) -> None:
    socketio = SocketIO(
        app,
        async_mode=async_mode,
        client_manager=manager,
        transports=["websocket"],
        # A socket authenticates with a token and never with a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", _handle_connect)
    socketio.on_event("disconnect", _handle_disconnect)
    if async_mode == "gevent":
        socketio.start_background_task(renew_leases_forever, app)


def _handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    user_session = find_session(token) if isinstance(token, str) else None
    if user_session is None:
        raise SocketRefusedError(ErrorCode.UNAUTHENTICATED.value)
    user_id = user_session.user_id
    # Committing first means that a concurrent membership change either sees this socket or is
    # seen by the query below.
    acquire_lease(_get_socket_id(), user_session.id)
    join_room(get_user_room(user_id))
    projects = get_session().execute(
        select(Project.id, Project.membership_revision)
        .join(Member)
        .where(Member.user_id == user_id)
    )
    for project_id, membership_revision in projects:
        join_room(get_project_room(project_id, membership_revision))


def _handle_disconnect(_reason: str) -> None:
    release_lease(_get_socket_id())


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
