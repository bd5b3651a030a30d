"""Reads comments, with the current names of their authors and mentioned users."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from planloom.accounts.profiles import load_profiles
from planloom.comments.models import MENTION_MARKER, Comment
from planloom.comments.schemas import CommentDetail, CommentPage, MentionedUser
from planloom.database import get_session
from planloom.pagination import load_page


def load_comment_page(task_id: UUID, cursor: int | None) -> CommentPage:
    statement = select(Comment).where(Comment.task_id == task_id)
    comments, next_cursor = load_page(statement, Comment.sequence_number, cursor)
    return CommentPage(items=describe_comments(comments), next_cursor=next_cursor)


def load_comments(comment_ids: Collection[UUID]) -> dict[UUID, CommentDetail]:
    """Return the comments by id, in two queries. A deleted comment has no entry."""
    comments = get_session().scalars(select(Comment).where(Comment.id.in_(comment_ids))).all()
    return {comment.id: comment for comment in describe_comments(comments)}


def describe_comments(comments: Sequence[Comment]) -> list[CommentDetail]:
    profiles = load_profiles(
        user_id for comment in comments for user_id in (comment.author_id, *comment.mentions)
    )
    names = {user_id: profile.display_name for user_id, profile in profiles.items()}
    return [
        CommentDetail(
            id=comment.id,
            author=profiles.get(comment.author_id),
            body=comment.body,
            mentions=[
                MentionedUser(id=user_id, display_name=names.get(user_id))
                for user_id in comment.mentions
            ],
            created_at=comment.created_at,
            edited_at=comment.edited_at,
        )
        for comment in comments
    ]


def format_comment_text(comment: CommentDetail) -> str:
    """Return the body as plain text, with "@Name" at each mention."""
    first_part, *parts = comment.body.split(MENTION_MARKER)
    return first_part + "".join(
        f"@{user.display_name or 'Deleted user'}{part}"
        for user, part in zip(comment.mentions, parts, strict=True)
    )
