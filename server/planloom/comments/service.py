"""Writes comments under the project's lock."""

from uuid import UUID

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.clock import get_now
from planloom.comments.models import Comment
from planloom.comments.schemas import CommentContent, CommentCreation
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode, ForbiddenError, NotFoundError
from planloom.notifications.triggers import notify_mentioned_users
from planloom.projects.models import Project
from planloom.tasks.access import load_task
from planloom.tasks.models import Task


def lock_own_comment(user: User, comment_id: UUID) -> tuple[Project, Task, Comment]:
    """Take the project's lock, and return the comment if user wrote it."""
    session = get_session()
    comment = session.get(Comment, comment_id)
    if comment is None:
        raise NotFoundError("Comment", comment_id)
    try:
        project, task = load_task(user, comment.task_id, for_update=True)
    except NotFoundError:
        # The task's id would tell a non-member that the comment exists.
        raise NotFoundError("Comment", comment_id) from None
    if session.get(Comment, comment_id, populate_existing=True) is None:
        raise NotFoundError("Comment", comment_id)
    if comment.author_id != user.id:
        raise ForbiddenError(f"Only its author may change comment {comment_id}")
    return project, task, comment


def add_comment(project: Project, task: Task, author: User, creation: CommentCreation) -> None:
    """Repeating an id edits that comment, because its text may have changed before the retry."""
    session = get_session()
    if existing := session.get(Comment, creation.id):
        if (existing.task_id, existing.author_id) != (task.id, author.id):
            message = f"id {creation.id} belongs to another task or author"
            raise ApiError(ErrorCode.ID_CONFLICT, message)
        edit_comment(project, task, author, existing, creation)
        return
    mentioned_ids = set(creation.mentions)
    _require_members(project, mentioned_ids)
    session.add(Comment(task_id=task.id, author_id=author.id, **dict(creation)))
    payload = {"title": task.title, "commentId": creation.id}
    record_activity(project, author, ActivityType.TASK_COMMENTED, task.id, payload)
    notify_mentioned_users(author, task, creation.id, mentioned_ids)


def edit_comment(
    project: Project, task: Task, author: User, comment: Comment, content: CommentContent
) -> None:
    """A mention of a former member may stay. Only newly mentioned users are notified."""
    if (comment.body, comment.mentions) == (content.body, content.mentions):
        return
    added_ids = set(content.mentions) - set(comment.mentions)
    _require_members(project, added_ids)
    comment.body = content.body
    comment.mentions = content.mentions
    comment.edited_at = get_now()
    notify_mentioned_users(author, task, comment.id, added_ids)


def _require_members(project: Project, user_ids: set[UUID]) -> None:
    if user_ids and (outsider_ids := user_ids - set(project.member_ids)):
        message = f"Mentioned user {min(outsider_ids)} is not a member of project {project.id}"
        raise ApiError(ErrorCode.MENTION_NOT_MEMBER, message)
