"""One room per user and one per project, across all web processes."""

from uuid import UUID

from flask import current_app
from socketio import Server
from sqlalchemy import Select, select

from planloom.auth.models import UserSession
from planloom.database import get_session, run_after_commit
from planloom.projects.models import Member, Project
from planloom.realtime.models import SocketConnection


def get_socket_server() -> Server:
    return current_app.extensions["socketio"].server


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_project_room(project_id: UUID, membership_revision: int) -> str:
    return f"project:{project_id}:{membership_revision}"


def replace_project_room(project: Project) -> None:
    """Move the current members of a locked project to a new room, after its membership changed.

    A removed member's socket stays in the old room, to which nothing is sent again. So removal
    holds even if Redis loses a message.
    """
    project.membership_revision += 1
    room = get_project_room(project.id, project.membership_revision)
    statement = (
        select(SocketConnection.socket_id)
        .join(UserSession)
        .join(Member, Member.user_id == UserSession.user_id)
        .join(Project)
        .where(Project.id == project.id, Project.membership_revision == project.membership_revision)
    )

    def enter_room() -> None:
        for socket_id in get_session().scalars(statement).all():
            get_socket_server().enter_room(socket_id, room)

    run_after_commit(enter_room)


def disconnect_sessions(session_ids: Select[UUID]) -> None:
    """Disconnect the sockets of the sessions after the commit. Call it before deleting them."""
    statement = select(SocketConnection.socket_id).where(
        SocketConnection.session_id.in_(session_ids)
    )
    socket_ids = get_session().scalars(statement).all()

    def disconnect_sockets() -> None:
        for socket_id in socket_ids:
            get_socket_server().disconnect(socket_id)

    run_after_commit(disconnect_sockets)
