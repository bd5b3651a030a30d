from http import HTTPStatus
from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.deliverables import review, service
from planloom.deliverables.access import lock_deliverable
from planloom.deliverables.listing import list_deliverable_details
from planloom.deliverables.schemas import (
    DeliverableCreation,
    DeliverableList,
    DeliverableSendBack,
    DeliverableUpdate,
)
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic

# The project's summary lists the deliverables, and which of them can be removed.
STALE_TOPICS = (ProjectTopic.DELIVERABLES, ProjectTopic.PROJECT)

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/deliverables")
def list_deliverables(project_id: UUID) -> DeliverableList:
    project = load_project(get_current_user(), project_id)
    return DeliverableList(deliverables=list_deliverable_details(project))


@router.add_route("POST", "/projects/<uuid:project_id>/deliverables", status=HTTPStatus.CREATED)
def create_deliverable(project_id: UUID, body: DeliverableCreation) -> ProjectChange:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    service.add_deliverable(project, user, body)
    return publish_project_change(project, *STALE_TOPICS)


@router.add_route("PATCH", "/deliverables/<uuid:deliverable_id>")
def update_deliverable(deliverable_id: UUID, body: DeliverableUpdate) -> ProjectChange:
    user = get_current_user()
    project, deliverable = lock_deliverable(user, deliverable_id, owner_only=True)
    service.rename_deliverable(project, user, deliverable, body.name)
    return publish_project_change(project, *STALE_TOPICS)


@router.add_route("DELETE", "/deliverables/<uuid:deliverable_id>")
def delete_deliverable(deliverable_id: UUID) -> ProjectChange:
    """Delete the deliverable and its outputs. Its tasks stay."""
    user = get_current_user()
    project, deliverable = lock_deliverable(user, deliverable_id, owner_only=True)
    service.remove_deliverable(project, user, deliverable)
    return publish_project_change(project, *STALE_TOPICS, ProjectTopic.TASK)


@router.add_route("POST", "/deliverables/<uuid:deliverable_id>/submit")
def submit_deliverable(deliverable_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, deliverable = lock_deliverable(user, deliverable_id)
    review.mark_submitted(project, user, deliverable)
    return publish_project_change(project, *STALE_TOPICS)


@router.add_route("POST", "/deliverables/<uuid:deliverable_id>/accept")
def accept_deliverable(deliverable_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, deliverable = lock_deliverable(user, deliverable_id, owner_only=True)
    review.mark_accepted(project, user, deliverable)
    return publish_project_change(project, *STALE_TOPICS)


@router.add_route("POST", "/deliverables/<uuid:deliverable_id>/send-back")
def send_back_deliverable(deliverable_id: UUID, body: DeliverableSendBack) -> ProjectChange:
    """Return a submitted or an accepted deliverable to pending."""
    user = get_current_user()
    project, deliverable = lock_deliverable(user, deliverable_id, owner_only=True)
    review.mark_sent_back(project, user, deliverable, body.note)
    return publish_project_change(project, *STALE_TOPICS)
