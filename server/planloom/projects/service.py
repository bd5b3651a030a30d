"""Changes a project's settings, and deletes it. The caller holds the project's lock."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import delete, select

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.database import get_session
from planloom.documents.models import SourceDocument
from planloom.errors import InvalidFieldError
from planloom.exports.models import ExportJob
from planloom.exports.removal import delete_exports
from planloom.outputs.files import delete_output_files
from planloom.outputs.models import Output
from planloom.projects.models import Project
from planloom.projects.schemas import ProjectUpdate
from planloom.realtime.events import publish_project_change, publish_user_change
from planloom.realtime.schemas import ProjectTopic, UserTopic
from planloom.storage import delete_file_after_commit


def change_settings(project: Project, actor: User, update: ProjectUpdate) -> None:
    values = {
        name: value
        for name, value in update.model_dump(exclude_unset=True, by_alias=False).items()
        if value != getattr(project, name) and (value is not None or name == "deadline")
    }
    stale_topics = [ProjectTopic.PROJECT]
    if name := values.pop("name", None):
        _rename_project(project, actor, name)
    if values:
        _change_schedule(project, actor, values)
        stale_topics += [ProjectTopic.FORECAST, ProjectTopic.PLAN]
    publish_project_change(project, *stale_topics)


def set_archived(project: Project, actor: User, *, archived: bool) -> None:
    if project.archived == archived:
        return
    project.archived = archived
    activity_type = ActivityType.PROJECT_ARCHIVED if archived else ActivityType.PROJECT_RESTORED
    record_activity(project, actor, activity_type, project.id, {"name": project.name})
    publish_project_change(project, ProjectTopic.PROJECT)


def remove_project(project: Project) -> None:
    """Delete the project, everything in it and its stored files, for all of its members."""
    publish_user_change(
        project.member_ids, UserTopic.PROJECTS, UserTopic.FRIENDS, revoked_project_ids=[project.id]
    )
    storage_keys = select(SourceDocument.storage_key).where(SourceDocument.project_id == project.id)
    for storage_key in get_session().scalars(storage_keys):
        delete_file_after_commit(storage_key)
    delete_output_files(Output.project_id == project.id)
    delete_exports(ExportJob.project_id == project.id)
    get_session().execute(delete(Project).where(Project.id == project.id))


def _rename_project(project: Project, actor: User, name: str) -> None:
    payload = {"name": name, "previousName": project.name}
    record_activity(project, actor, ActivityType.PROJECT_RENAMED, project.id, payload)
    project.name = name
    project.summary = project.summary | {"title": name}


def _change_schedule(project: Project, actor: User, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(project, name, value)
    # A deadline from an old brief can precede the start, which must not block other changes.
    if "deadline" in values:
        if project.deadline and project.deadline < project.start_date:
            message = f"{project.deadline} is before startDate {project.start_date}"
            raise InvalidFieldError("deadline", message)
        deadline = project.deadline.isoformat() if project.deadline else None
        project.summary = project.summary | {"deadline": deadline, "deadlineCitation": None}
    payload = {"name": project.name, "fields": list(map(to_camel, values))}
    record_activity(project, actor, ActivityType.PROJECT_SCHEDULE_CHANGED, project.id, payload)
