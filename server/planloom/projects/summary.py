"""Reads and saves the summary of an existing project.

The project's name, its deadline and its Deliverable rows can also be changed elsewhere, so they
take precedence over the stored summary, which supplies their citations.
"""

from collections.abc import Sequence
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from sqlalchemy import case, exists, select, update

from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.analysis.schemas import (
    MAX_ITEM_COUNT,
    MAX_PHASE_NAME_LENGTH,
    ProjectSummary,
    SummaryItem,
)
from planloom.auth.current_user import get_current_user
from planloom.database import get_session
from planloom.deliverables.listing import list_deliverable_rows
from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.deliverables.service import require_deliverable_capacity
from planloom.documents.models import SourceDocument
from planloom.documents.schemas import SummarySource
from planloom.errors import ApiError, ErrorCode
from planloom.http.router import Router
from planloom.outputs.models import Output
from planloom.projects.access import load_project
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.schema import InputSchema, Schema
from planloom.tasks.models import Task

_STALE_TOPICS = (
    ProjectTopic.PROJECT,
    ProjectTopic.DELIVERABLES,
    ProjectTopic.PLAN,
    ProjectTopic.TASK,
)

router = Router()


class SavedSummary(Schema):
    summary: ProjectSummary
    deliverable_ids: list[UUID] = Field(description="The id of each item of summary.deliverables.")
    protected_deliverable_ids: list[UUID] = Field(
        description="The deliverables that have an output or a status, and cannot be removed."
    )
    source: SummarySource | None


class PhaseRename(InputSchema):
    old_name: str = Field(min_length=1, max_length=MAX_PHASE_NAME_LENGTH)
    new_name: str = Field(min_length=1, max_length=MAX_PHASE_NAME_LENGTH)


class SummaryUpdate(InputSchema):
    summary: ProjectSummary
    deliverable_ids: list[UUID] = Field(
        description="The id of each item of summary.deliverables. A new id adds a deliverable."
    )
    removed_deliverable_ids: list[UUID] = Field(default=[], max_length=MAX_ITEM_COUNT)
    renamed_phases: list[PhaseRename] = Field(
        default=[], max_length=MAX_ITEM_COUNT, description="Applied to the project's tasks."
    )

    @model_validator(mode="after")
    def check_deliverable_ids(self) -> Self:
        ids = self.deliverable_ids + self.removed_deliverable_ids
        if len(set(ids)) != len(ids):
            raise ValueError("deliverableIds and removedDeliverableIds must not repeat an id")
        if len(self.deliverable_ids) != len(self.summary.deliverables):
            raise ValueError("deliverableIds must have one id per item of summary.deliverables")
        return self


@router.add_route("GET", "/projects/<uuid:project_id>/summary")
def get_project_summary(project_id: UUID) -> SavedSummary:
    return _load_saved_summary(load_project(get_current_user(), project_id))


@router.add_route("PUT", "/projects/<uuid:project_id>/summary")
def update_project_summary(project_id: UUID, body: SummaryUpdate) -> SavedSummary:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    _save_summary(project, body)
    record_activity(
        project, user, ActivityType.PROJECT_SUMMARY_UPDATED, project.id, {"name": project.name}
    )
    return _load_saved_summary(project)


def replace_summary(project: Project, summary: ProjectSummary) -> None:
    """Save summary in a locked project. Its deliverables are matched with the rows by name."""
    previous_names = {item["text"] for item in project.summary["deliverables"]}
    ids_by_name = {row.name: row.id for row in list_deliverable_rows(project)}
    kept_ids = [ids_by_name.pop(item.text, uuid4()) for item in summary.deliverables]
    removed_ids = [row_id for name, row_id in ids_by_name.items() if name in previous_names]
    body = SummaryUpdate(
        summary=summary, deliverable_ids=kept_ids, removed_deliverable_ids=removed_ids
    )
    _save_summary(project, body)


def _save_summary(project: Project, body: SummaryUpdate) -> None:
    _remove_deliverables(project, body.removed_deliverable_ids)
    _save_deliverables(project, body)
    task_ids = _rename_task_phases(project, body.renamed_phases)
    project.name = body.summary.title
    project.deadline = body.summary.deadline
    project.summary = body.summary.model_dump(mode="json")
    publish_project_change(project, *_STALE_TOPICS, task_ids=task_ids)


def build_current_summary(project: Project, deliverable_names: Sequence[str]) -> ProjectSummary:
    summary = ProjectSummary.model_validate(project.summary)
    items_by_text = {item.text: item for item in summary.deliverables}
    summary.deliverables = [
        items_by_text.get(name) or SummaryItem(text=name)
        for name in deliverable_names[:MAX_ITEM_COUNT]
    ]
    summary.title = project.name
    if summary.deadline != project.deadline:
        summary.deadline = project.deadline
        summary.deadline_citation = None
    return summary


def _load_saved_summary(project: Project) -> SavedSummary:
    deliverables = list_deliverable_rows(project)[:MAX_ITEM_COUNT]
    document = get_session().scalar(
        select(SourceDocument).where(SourceDocument.project_id == project.id)
    )
    return SavedSummary(
        summary=build_current_summary(project, [row.name for row in deliverables]),
        deliverable_ids=[row.id for row in deliverables],
        protected_deliverable_ids=_list_protected_ids(project),
        source=SummarySource.model_validate(document) if document else None,
    )


def _list_protected_ids(project: Project) -> list[UUID]:
    statement = select(Deliverable.id).where(
        Deliverable.project_id == project.id,
        (Deliverable.status != DeliverableStatus.PENDING)
        | exists().where(Output.deliverable_id == Deliverable.id),
    )
    return list(get_session().scalars(statement))


def _remove_deliverables(project: Project, removed_ids: list[UUID]) -> None:
    protected_ids = _list_protected_ids(project)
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
