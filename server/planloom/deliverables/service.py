"""Adds, renames and deletes deliverables, and updates the summary's list.

The caller holds the project's lock.
"""

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.analysis.schemas import MAX_ITEM_COUNT, ProjectSummary, SummaryItem
from planloom.database import get_session
from planloom.deliverables.listing import list_deliverable_rows
from planloom.deliverables.models import Deliverable
from planloom.deliverables.schemas import DeliverableCreation
from planloom.errors import ApiError, ErrorCode, require_count_limit
from planloom.outputs.files import delete_output_files
from planloom.outputs.models import Output
from planloom.projects.models import Project


def add_deliverable(project: Project, actor: User, creation: DeliverableCreation) -> None:
    session = get_session()
    if existing := session.get(Deliverable, creation.id):
        if existing.project_id != project.id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {creation.id} belongs to another project")
        # The name may have changed before the retry.
        rename_deliverable(project, actor, existing, creation.name)
        return
    rows = list_deliverable_rows(project)
    require_deliverable_capacity(len(rows) + 1)
    position = rows[-1].position + 1 if rows else 0
    session.add(
        Deliverable(id=creation.id, project_id=project.id, name=creation.name, position=position)
    )
    copy_rows_to_summary(project)
    record_activity(
        project, actor, ActivityType.DELIVERABLE_CREATED, creation.id, {"name": creation.name}
    )


def rename_deliverable(project: Project, actor: User, deliverable: Deliverable, name: str) -> None:
    previous_name = deliverable.name
    if name == previous_name:
        return
    deliverable.name = name
    copy_rows_to_summary(project, previous_names={name: previous_name})
    payload = {"name": name, "previousName": previous_name}
    record_activity(project, actor, ActivityType.DELIVERABLE_RENAMED, deliverable.id, payload)


def remove_deliverable(project: Project, actor: User, deliverable: Deliverable) -> None:
    delete_output_files(Output.deliverable_id == deliverable.id)
    get_session().delete(deliverable)
    copy_rows_to_summary(project)
    record_activity(
        project, actor, ActivityType.DELIVERABLE_DELETED, deliverable.id, {"name": deliverable.name}
    )


def require_deliverable_capacity(count: int) -> None:
    require_count_limit(ErrorCode.DELIVERABLE_LIMIT_EXCEEDED, "deliverables", count, MAX_ITEM_COUNT)


def copy_rows_to_summary(project: Project, previous_names: dict[str, str] | None = None) -> None:
    """previous_names, by current name, lets a renamed item keep its citation."""
    summary = ProjectSummary.model_validate(project.summary)
    items_by_text = {item.text: item for item in summary.deliverables}
    summary.deliverables = []
    for row in list_deliverable_rows(project):
        stored_text = (previous_names or {}).get(row.name, row.name)
        item = items_by_text.get(stored_text) or SummaryItem(text=row.name)
        summary.deliverables.append(item.model_copy(update={"text": row.name}))
    project.summary = summary.model_dump(mode="json")
