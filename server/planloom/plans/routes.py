from http import HTTPStatus
from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router
from planloom.plans import editing
from planloom.plans.acceptance import accept_preview
from planloom.plans.generation import discard_preview, start_generation
from planloom.plans.previews import load_plan_state
from planloom.plans.schemas import (
    PlanAcceptance,
    PlanGeneration,
    PlanState,
    PlanTaskCreation,
    PlanTaskUpdate,
    PlanUpdate,
)
from planloom.projects.access import load_project
from planloom.projects.models import Project
from planloom.realtime.schemas import ProjectChange

router = Router()


def _lock_owned_project(project_id: UUID) -> Project:
    return load_project(get_current_user(), project_id, owner_only=True, for_update=True)


@router.add_route("POST", "/projects/<uuid:project_id>/generate-tasks", status=HTTPStatus.ACCEPTED)
@limiter.limit("1200 per hour")
@limiter.limit("30 per hour", key_func=get_account_key)
def generate_tasks(project_id: UUID, body: PlanGeneration) -> PlanState:
    """Start a job that replaces the preview. It creates no task and uses no quota."""
    project = _lock_owned_project(project_id)
    start_generation(project, body.id)
    return load_plan_state(project)


@router.add_route("GET", "/projects/<uuid:project_id>/plan")
def get_plan(project_id: UUID) -> PlanState:
    return load_plan_state(load_project(get_current_user(), project_id, owner_only=True))


@router.add_route("PATCH", "/projects/<uuid:project_id>/plan")
def update_plan(project_id: UUID, body: PlanUpdate) -> PlanState:
    return editing.change_start_date(_lock_owned_project(project_id), body.start_date)


@router.add_route("DELETE", "/projects/<uuid:project_id>/plan")
def delete_plan(project_id: UUID) -> None:
    """Discard the preview, or cancel its generation."""
    discard_preview(_lock_owned_project(project_id))


@router.add_route("POST", "/projects/<uuid:project_id>/plan/accept")
def accept_plan(project_id: UUID, body: PlanAcceptance) -> ProjectChange:
    return accept_preview(_lock_owned_project(project_id), get_current_user(), body.version)


@router.add_route("POST", "/projects/<uuid:project_id>/plan/tasks", status=HTTPStatus.CREATED)
def create_plan_task(project_id: UUID, body: PlanTaskCreation) -> PlanState:
    return editing.add_task(_lock_owned_project(project_id), body)


@router.add_route("PATCH", "/projects/<uuid:project_id>/plan/tasks/<uuid:task_id>")
def update_plan_task(project_id: UUID, task_id: UUID, body: PlanTaskUpdate) -> PlanState:
    return editing.edit_task(_lock_owned_project(project_id), task_id, body)


@router.add_route("DELETE", "/projects/<uuid:project_id>/plan/tasks/<uuid:task_id>")
def delete_plan_task(project_id: UUID, task_id: UUID) -> PlanState:
    """The task's dependents inherit its dependencies."""
    return editing.set_task_deleted(_lock_owned_project(project_id), task_id, is_deleted=True)


@router.add_route("POST", "/projects/<uuid:project_id>/plan/tasks/<uuid:task_id>/restore")
def restore_plan_task(project_id: UUID, task_id: UUID) -> PlanState:
    return editing.set_task_deleted(_lock_owned_project(project_id), task_id, is_deleted=False)
