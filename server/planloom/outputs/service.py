"""Adds and removes outputs. The caller holds the project's lock and has checked the rights."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.database import get_session
from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.errors import ApiError, ErrorCode, require_count_limit
from planloom.outputs.access import OutputParent
from planloom.outputs.models import MAX_OUTPUT_COUNT, Output
from planloom.outputs.schemas import LinkCreation
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic
from planloom.storage import delete_file_after_commit
from planloom.tasks.models import Task


def list_outputs(parent: OutputParent) -> Sequence[Output]:
    statement = select(Output).where(_match_parent(parent)).order_by(Output.created_at)
    return get_session().scalars(statement).all()


def add_link_output(
    project: Project, parent: OutputParent, author: User | None, link: LinkCreation
) -> None:
    """author is None for a pull request that comes from GitHub."""
    add_output(project, parent, author, Output(id=link.id, name=link.name, url=link.url))


def add_output(project: Project, parent: OutputParent, author: User | None, output: Output) -> None:
    """Attach output, which has its id and content, to parent. A repeated id adds nothing."""
    session = get_session()
    if existing := session.get(Output, output.id):
        if (existing.task_id or existing.deliverable_id) != parent.id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {output.id} belongs to another output")
        if output.storage_key:
            delete_file_after_commit(output.storage_key)
        return

    _require_unaccepted(parent)
    output_count = session.execute(select(func.count()).where(_match_parent(parent))).scalar_one()
    require_count_limit(
        ErrorCode.OUTPUT_LIMIT_EXCEEDED, "outputs", output_count + 1, MAX_OUTPUT_COUNT
    )
    output.project_id = project.id
    output.author_id = author.id if author else None
    if isinstance(parent, Task):
        output.task_id = parent.id
        activity_type = (
            ActivityType.TASK_OUTPUT_ADDED if author else ActivityType.TASK_GITHUB_OUTPUT_ADDED
        )
    else:
        output.deliverable_id = parent.id
        activity_type = ActivityType.DELIVERABLE_OUTPUT_ADDED
    session.add(output)
    record_activity(project, author, activity_type, parent.id, _build_payload(parent, output))


def get_parent(output: Output) -> OutputParent:
    if output.task_id:
        return get_session().get_one(Task, output.task_id)
    return get_session().get_one(Deliverable, output.deliverable_id)


def remove_output(project: Project, parent: OutputParent, actor: User, output: Output) -> None:
    _require_unaccepted(parent)
    get_session().delete(output)
    if output.storage_key:
        delete_file_after_commit(output.storage_key)
    activity_type = (
        ActivityType.TASK_OUTPUT_REMOVED
        if isinstance(parent, Task)
        else ActivityType.DELIVERABLE_OUTPUT_REMOVED
    )
    record_activity(project, actor, activity_type, parent.id, _build_payload(parent, output))


def publish_output_change(project: Project, parent: OutputParent) -> ProjectChange:
    if isinstance(parent, Task):
        return publish_project_change(project, task_ids=[parent.id])
    # The summary says which deliverables have an output.
    return publish_project_change(project, ProjectTopic.DELIVERABLES, ProjectTopic.PROJECT)


def _match_parent(parent: OutputParent) -> ColumnElement[bool]:
    return (Output.task_id if isinstance(parent, Task) else Output.deliverable_id) == parent.id


def _require_unaccepted(parent: OutputParent) -> None:
    if isinstance(parent, Deliverable) and parent.status is DeliverableStatus.ACCEPTED:
        message = f"The outputs of accepted deliverable {parent.id} cannot change"
        raise ApiError(ErrorCode.DELIVERABLE_ACCEPTED, message)


def _build_payload(parent: OutputParent, output: Output) -> dict[str, object]:
    output_name = output.name or output.url
    if isinstance(parent, Task):
        return {"title": parent.title, "assigneeId": parent.assignee_id, "outputName": output_name}
    return {"name": parent.name, "outputName": output_name}
