"""Applies an edited summary to a locked project, its deliverables and its tasks' phases."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import case, exists, select, update

from planloom.analysis.schemas import (
    ProjectSummary,
)
from planloom.database import get_session
from planloom.deliverables.listing import list_deliverable_rows
from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.deliverables.service import copy_rows_to_summary, require_deliverable_capacity
from planloom.errors import ApiError, ErrorCode
from planloom.outputs.models import Output
from planloom.projects.models import Project
from planloom.projects.schemas import PhaseRename, SummaryUpdate
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.tasks.models import Task

_STALE_TOPICS = (
    ProjectTopic.PROJECT,
    ProjectTopic.DELIVERABLES,
    ProjectTopic.PLAN,
    ProjectTopic.TASK,
)


def replace_summary(project: Project, summary: ProjectSummary) -> None:
    """Save summary in a locked project. Its deliverables are matched with the rows by name."""
    previous_names = {item["text"] for item in project.summary["deliverables"]}
    ids_by_name = {row.name: row.id for row in list_deliverable_rows(project)}
    kept_ids = [ids_by_name.pop(item.text, uuid4()) for item in summary.deliverables]
    removed_ids = [row_id for name, row_id in ids_by_name.items() if name in previous_names]
    body = SummaryUpdate(
        summary=summary, deliverable_ids=kept_ids, removed_deliverable_ids=removed_ids
    )
    save_summary(project, body)


def save_summary(project: Project, body: SummaryUpdate) -> None:
    _remove_deliverables(project, body.removed_deliverable_ids)
    _save_deliverables(project, body)
    task_ids = _rename_task_phases(project, body.renamed_phases)
    project.name = body.summary.title
    project.deadline = body.summary.deadline
    project.summary = body.summary.model_dump(mode="json")
    copy_rows_to_summary(project)
    publish_project_change(project, *_STALE_TOPICS, task_ids=task_ids)


def list_protected_ids(project: Project) -> list[UUID]:
    statement = select(Deliverable.id).where(
        Deliverable.project_id == project.id,
        (Deliverable.status != DeliverableStatus.PENDING)
        | exists().where(Output.deliverable_id == Deliverable.id),
    )
    return list(get_session().scalars(statement))


def _remove_deliverables(project: Project, removed_ids: list[UUID]) -> None:
    protected_ids = list_protected_ids(project)
    for row in list_deliverable_rows(project):
        if row.id not in removed_ids:
            continue
        if row.id in protected_ids:
            message = f"Deliverable {row.id} has an output or a status"
            raise ApiError(ErrorCode.DELIVERABLE_IN_USE, message, {"name": row.name})
        get_session().delete(row)


def _save_deliverables(project: Project, body: SummaryUpdate) -> None:
    """Rename, add and order the rows. A row that body does not mention stays, after the rest."""
    session = get_session()
    is_foreign = Deliverable.id.in_(body.deliverable_ids) & (Deliverable.project_id != project.id)
    if session.scalar(select(exists().where(is_foreign))):
        raise ApiError(ErrorCode.ID_CONFLICT, "deliverableIds has an id from another project")

    remaining_rows = {row.id: row for row in list_deliverable_rows(project)}
    rows = []
    for row_id, item in zip(body.deliverable_ids, body.summary.deliverables, strict=True):
        row = remaining_rows.pop(row_id, None) or Deliverable(id=row_id, project_id=project.id)
        row.name = item.text
        rows.append(row)
    require_deliverable_capacity(len(rows) + len(remaining_rows))
    for position, row in enumerate([*rows, *remaining_rows.values()]):
        row.position = position
    session.add_all(rows)


def _rename_task_phases(project: Project, renames: list[PhaseRename]) -> Sequence[UUID]:
    """Return the ids of the changed tasks. One statement lets two phases swap their names."""
    new_names = {rename.old_name: rename.new_name for rename in renames}
    if not new_names:
        return []
    statement = (
        update(Task)
        .where(Task.project_id == project.id, Task.phase.in_(new_names))
        .values(phase=case(new_names, value=Task.phase))
        .returning(Task.id)
    )
    return get_session().scalars(statement).all()
