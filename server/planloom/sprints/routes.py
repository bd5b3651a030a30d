"""Changes to sprints. `GET /projects/{project_id}` lists them."""

from http import HTTPStatus
from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.clock import get_today
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.realtime.schemas import ProjectChange
from planloom.sprints.access import lock_sprint
from planloom.sprints.plans import apply_proposals, propose_sprints
from planloom.sprints.schemas import (
    SprintClosure,
    SprintCreation,
    SprintPlan,
    SprintPlanAcceptance,
    SprintPlanOptions,
    SprintUpdate,
)
from planloom.sprints.service import (
    activate_sprint,
    add_sprint,
    edit_sprint,
    finish_sprint,
    remove_sprint,
)

router = Router()


@router.add_route("POST", "/projects/<uuid:project_id>/sprints", status=HTTPStatus.CREATED)
def create_sprint(project_id: UUID, body: SprintCreation) -> ProjectChange:
    user = get_current_user()
    return add_sprint(load_project(user, project_id, for_update=True), user, body)


@router.add_route("PATCH", "/sprints/<uuid:sprint_id>")
def update_sprint(sprint_id: UUID, body: SprintUpdate) -> ProjectChange:
    user = get_current_user()
    project, sprint = lock_sprint(user, sprint_id)
    return edit_sprint(project, sprint, user, body)


@router.add_route("DELETE", "/sprints/<uuid:sprint_id>")
def delete_sprint(sprint_id: UUID) -> ProjectChange:
    """Delete the sprint and leave its tasks without one."""
    user = get_current_user()
    project, sprint = lock_sprint(user, sprint_id)
    return remove_sprint(project, sprint, user)


@router.add_route("POST", "/sprints/<uuid:sprint_id>/start")
def start_sprint(sprint_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, sprint = lock_sprint(user, sprint_id)
    return activate_sprint(project, sprint, user)


@router.add_route("POST", "/sprints/<uuid:sprint_id>/close")
def close_sprint(sprint_id: UUID, body: SprintClosure) -> ProjectChange:
    user = get_current_user()
    project, sprint = lock_sprint(user, sprint_id)
    return finish_sprint(project, sprint, user, body.next_sprint_id)


@router.add_route("GET", "/projects/<uuid:project_id>/sprint-plan")
def preview_sprint_plan(project_id: UUID, query: SprintPlanOptions) -> SprintPlan:
    user = get_current_user()
    project = load_project(user, project_id)
    return propose_sprints(project, query.week_count, get_today(user.time_zone))


@router.add_route("POST", "/projects/<uuid:project_id>/sprint-plan")
def accept_sprint_plan(project_id: UUID, body: SprintPlanAcceptance) -> ProjectChange:
    """Apply the previewed sprints, all or none. Repeating the request changes nothing."""
    user = get_current_user()
    return apply_proposals(load_project(user, project_id, for_update=True), user, body.sprints)
