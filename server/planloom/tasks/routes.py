from http import HTTPStatus
from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.realtime.schemas import ProjectChange
from planloom.tasks.access import load_task, lock_editable_task
from planloom.tasks.schemas import StepCreation, StepUpdate, TaskCreation, TaskDetail, TaskUpdate
from planloom.tasks.service import add_task, change_task, load_task_detail, remove_task
from planloom.tasks.steps import add_step, edit_step, remove_step

router = Router()


@router.add_route("POST", "/projects/<uuid:project_id>/tasks", status=HTTPStatus.CREATED)
def create_task(project_id: UUID, body: TaskCreation) -> ProjectChange:
    """Add a task to the end of To do."""
    user = get_current_user()
    return add_task(load_project(user, project_id, for_update=True), user, body)


@router.add_route("GET", "/tasks/<uuid:task_id>")
def get_task(task_id: UUID) -> TaskDetail:
    _, task = load_task(get_current_user(), task_id)
    return load_task_detail(task)


@router.add_route("PATCH", "/tasks/<uuid:task_id>")
def update_task(task_id: UUID, body: TaskUpdate) -> ProjectChange:
    """Edit, assign or move a task. A move older than the task's latest one is `stale_move`."""
    user = get_current_user()
    project, task = load_task(user, task_id, for_update=True)
    return change_task(project, task, user, body)


@router.add_route("DELETE", "/tasks/<uuid:task_id>")
def delete_task(task_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, task = load_task(user, task_id, for_update=True)
    return remove_task(project, task, user)


@router.add_route("POST", "/tasks/<uuid:task_id>/steps", status=HTTPStatus.CREATED)
def create_step(task_id: UUID, body: StepCreation) -> ProjectChange:
    user = get_current_user()
    project, task = lock_editable_task(user, task_id)
    return add_step(project, task, user, body)


@router.add_route("PATCH", "/tasks/<uuid:task_id>/steps/<uuid:step_id>")
def update_step(task_id: UUID, step_id: UUID, body: StepUpdate) -> ProjectChange:
    user = get_current_user()
    project, task = lock_editable_task(user, task_id)
    return edit_step(project, task, user, step_id, body)


@router.add_route("DELETE", "/tasks/<uuid:task_id>/steps/<uuid:step_id>")
def delete_step(task_id: UUID, step_id: UUID) -> ProjectChange:
    user = get_current_user()
    project, task = lock_editable_task(user, task_id)
    return remove_step(project, task, user, step_id)
