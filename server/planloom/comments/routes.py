from http import HTTPStatus
from uuid import UUID

from planloom.auth.current_user import get_current_user
from planloom.comments.listing import load_comment_page
from planloom.comments.schemas import CommentContent, CommentCreation, CommentPage
from planloom.comments.service import add_comment, edit_comment, lock_own_comment
from planloom.database import get_session
from planloom.http.router import Router
from planloom.pagination import PageQuery
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange
from planloom.tasks.access import load_task

router = Router()


@router.add_route("GET", "/tasks/<uuid:task_id>/comments")
def list_comments(task_id: UUID, query: PageQuery) -> CommentPage:
    """Newest first."""
    _, task = load_task(get_current_user(), task_id)
    return load_comment_page(task.id, query.cursor)


@router.add_route("POST", "/tasks/<uuid:task_id>/comments", status=HTTPStatus.CREATED)
def create_comment(task_id: UUID, body: CommentCreation) -> ProjectChange:
    user = get_current_user()
    project, task = load_task(user, task_id, for_update=True)
    add_comment(project, task, user, body)
    return publish_project_change(project, task_ids=[task.id])


@router.add_route("PUT", "/comments/<uuid:comment_id>")
def update_comment(comment_id: UUID, body: CommentContent) -> ProjectChange:
    user = get_current_user()
    project, task, comment = lock_own_comment(user, comment_id)
    edit_comment(project, task, user, comment, body)
    return publish_project_change(project, task_ids=[task.id])


@router.add_route("DELETE", "/comments/<uuid:comment_id>")
def delete_comment(comment_id: UUID) -> ProjectChange:
    project, task, comment = lock_own_comment(get_current_user(), comment_id)
    get_session().delete(comment)
    return publish_project_change(project, task_ids=[task.id])
