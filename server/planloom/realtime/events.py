"""Publishes changes to the sockets, after the commit."""

from collections.abc import Collection, Iterable
from uuid import UUID

from planloom.database import run_after_commit
from planloom.projects.models import Project
from planloom.realtime.rooms import get_project_room, get_socket_server, get_user_room
from planloom.realtime.schemas import ProjectChange, ProjectTopic, UserChange, UserTopic
from planloom.schema import Schema
from planloom.tasks.cards import load_cards

# Above this count, fetching the compressed board is cheaper than receiving the cards.
MAX_EVENT_CARD_COUNT = 100


def publish_project_change(
    project: Project,
    *stale_topics: ProjectTopic,
    task_ids: Collection[UUID] = (),
    deleted_task_ids: Collection[UUID] = (),
) -> ProjectChange:
    """Raise the revision of a locked project and describe the change to its members.

    Call it once per transaction, after the writes. task_ids are the tasks whose card or detail
    changed; the board's ETag relies on every such change being published.
    """
    project.revision += 1
    change = ProjectChange(
        project_id=project.id,
        revision=project.revision,
        deleted_task_ids=list(deleted_task_ids),
        stale_topics=list(stale_topics),
    )
    if len(task_ids) > MAX_EVENT_CARD_COUNT:
        change.stale_topics += [ProjectTopic.BOARD, ProjectTopic.TASK]
    elif task_ids:
        change.tasks = load_cards(project.id, task_ids)
    room = get_project_room(project.id, project.membership_revision)
    _emit_after_commit("project.changed", change, [room])
    return change


def publish_user_change(
    user_ids: Iterable[UUID], *stale_topics: UserTopic, revoked_project_ids: Collection[UUID] = ()
) -> None:
    change = UserChange(
        stale_topics=list(stale_topics), revoked_project_ids=list(revoked_project_ids)
    )
    _emit_after_commit("user.changed", change, [get_user_room(user_id) for user_id in user_ids])


def _emit_after_commit(event_name: str, change: Schema, rooms: list[str]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast to every socket.
    if rooms:
        payload = change.model_dump(mode="json")
        run_after_commit(lambda: get_socket_server().emit(event_name, payload, to=rooms))
