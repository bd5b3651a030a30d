from http import HTTPStatus
from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.realtime.schemas import ProjectChange
from planloom.rescheduling.previews import build_preview
from planloom.rescheduling.schemas import (
    RescheduleCreation,
    RescheduleOptions,
    ReschedulePreview,
    RescheduleUndo,
)
from planloom.rescheduling.service import apply_reschedule, revert_reschedule

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/reschedule-preview")
@limiter.limit("120 per minute", key_func=get_account_key)
def get_reschedule_preview(project_id: UUID, query: RescheduleOptions) -> ReschedulePreview:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True)
    return build_preview(project, user, rebalance=query.rebalance)


@router.add_route("POST", "/projects/<uuid:project_id>/reschedules", status=HTTPStatus.CREATED)
def create_reschedule(project_id: UUID, body: RescheduleCreation) -> ProjectChange:
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    return apply_reschedule(project, user, body)


@router.add_route("POST", "/projects/<uuid:project_id>/reschedules/<uuid:reschedule_id>/undo")
def undo_reschedule(project_id: UUID, reschedule_id: UUID) -> RescheduleUndo:
    """Restore the previous values, except on tasks that have changed or been done since."""
    user = get_current_user()
    project = load_project(user, project_id, owner_only=True, for_update=True)
    return revert_reschedule(project, user, reschedule_id)
