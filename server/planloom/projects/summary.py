"""Serves the summary of an existing project.

The project's name, its deadline and its Deliverable rows can also be changed elsewhere, so they
take precedence over the stored summary, which supplies their citations.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.analysis.schemas import (
    MAX_ITEM_COUNT,
    ProjectSummary,
    SummaryItem,
)
from planloom.auth.current_user import get_current_user
from planloom.database import get_session
from planloom.deliverables.listing import list_deliverable_rows
from planloom.documents.models import SourceDocument
from planloom.documents.schemas import SummarySource
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.projects.models import Project
from planloom.projects.schemas import SavedSummary, SummaryUpdate
from planloom.projects.summary_saving import list_protected_ids, save_summary

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/summary")
def get_project_summary(project_id: UUID) -> SavedSummary:
    return _load_saved_summary(load_project(get_current_user(), project_id))


@router.add_route("PUT", "/projects/<uuid:project_id>/summary")
def update_project_summary(project_id: UUID, body: SummaryUpdate) -> SavedSummary:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    save_summary(project, body)
    record_activity(
        project, user, ActivityType.PROJECT_SUMMARY_UPDATED, project.id, {"name": project.name}
    )
    return _load_saved_summary(project)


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
        protected_deliverable_ids=list_protected_ids(project),
        source=SummarySource.model_validate(document) if document else None,
    )
