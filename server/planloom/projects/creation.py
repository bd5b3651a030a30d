"""Creates a project from a reviewed summary."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, select

from planloom.accounts.models import User
from planloom.accounts.quota import consume_project_quota, lock_user
from planloom.activity.models import ActivityEvent, ActivityType
from planloom.activity.recording import record_activity
from planloom.analysis.schemas import ProjectSummary
from planloom.auth.current_user import get_current_user
from planloom.clock import get_today
from planloom.database import get_session
from planloom.deliverables.models import Deliverable
from planloom.documents.access import load_document
from planloom.documents.models import DocumentStatus, SourceDocument
from planloom.errors import ApiError, ErrorCode, InvalidFieldError
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.projects.models import Member, MemberRole, Project
from planloom.projects.schemas import ProjectCreation, ProjectDetail
from planloom.projects.summary_saving import replace_summary
from planloom.realtime.events import publish_user_change
from planloom.realtime.rooms import replace_project_room
from planloom.realtime.schemas import UserTopic

router = Router()


@router.add_route("POST", "/projects", status=HTTPStatus.CREATED)
def create_project(body: ProjectCreation) -> ProjectDetail:
    # Under the user's lock, a repeated request waits for the first and then finds its project.
    owner = lock_user(get_current_user().id)
    project = get_session().get(Project, body.id)
    if project is None:
        project = _insert_project(owner, body)
    elif project.owner_id != owner.id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"id {body.id} belongs to another project")
    elif ProjectSummary.model_validate(project.summary) != body.summary:
        # The owner edited the summary between a request that timed out and this retry.
        _require_unchanged_project(load_project(owner, project.id, for_update=True))
        replace_summary(project, body.summary)
    return ProjectDetail.model_validate(project)


def _require_unchanged_project(project: Project) -> None:
    """A retry can come days after a lost response, and must not undo the changes since."""
    has_changes = exists().where(
        ActivityEvent.project_id == project.id, ActivityEvent.type != ActivityType.PROJECT_CREATED
    )
    if get_session().scalar(select(has_changes)):
        message = f"Project {project.id} exists and has changed since its creation"
        raise ApiError(ErrorCode.PROJECT_ALREADY_CREATED, message)


def _insert_project(owner: User, creation: ProjectCreation) -> Project:
    consume_project_quota(owner.id)
    document = _load_analyzed_document(owner, creation.document_id)
    summary = creation.summary
    project = Project(
        id=creation.id,
        owner_id=owner.id,
        name=summary.title,
        summary=summary.model_dump(mode="json"),
        work_items=document.work_items if document else [],
        start_date=get_today(owner.time_zone),
        deadline=summary.deadline,
        members=[Member(user=owner, role=MemberRole.OWNER)],
    )
    session = get_session()
    session.add(project)
    session.flush()
    session.add_all(
        Deliverable(project_id=project.id, name=item.text, position=index)
        for index, item in enumerate(summary.deliverables)
    )
    if document:
        document.project_id = project.id
    record_activity(
        project, owner, ActivityType.PROJECT_CREATED, project.id, {"name": project.name}
    )
    replace_project_room(project)
    publish_user_change([owner.id], UserTopic.PROJECTS, UserTopic.DOCUMENTS)
    return project


def _load_analyzed_document(owner: User, document_id: UUID | None) -> SourceDocument | None:
    if document_id is None:
        return None
    document = load_document(owner, document_id, for_update=True)
    if document.status is not DocumentStatus.DONE:
        raise InvalidFieldError("documentId", f"expected status done, got {document.status}")
    return document
