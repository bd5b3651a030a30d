"""Reads and writes announcements. A caller that writes holds the project's lock."""

from uuid import UUID

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.accounts.profiles import load_profiles
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.announcements.models import Announcement
from planloom.announcements.schemas import (
    AnnouncementCreation,
    AnnouncementDetail,
    AnnouncementPage,
)
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.notifications.triggers import notify_announcement
from planloom.pagination import load_page
from planloom.projects.models import Project


def load_announcement_page(project: Project, cursor: int | None) -> AnnouncementPage:
    statement = select(Announcement).where(Announcement.project_id == project.id)
    rows, next_cursor = load_page(statement, Announcement.sequence_number, cursor)
    profiles = load_profiles(row.author_id for row in rows)
    items = [
        AnnouncementDetail(
            id=row.id, author=profiles.get(row.author_id), body=row.body, created_at=row.created_at
        )
        for row in rows
    ]
    return AnnouncementPage(items=items, next_cursor=next_cursor)


def add_announcement(project: Project, author: User, creation: AnnouncementCreation) -> None:
    """Repeating an id replaces the body, because it may have changed before the retry."""
    session = get_session()
    if existing := session.get(Announcement, creation.id):
        if (existing.project_id, existing.author_id) != (project.id, author.id):
            message = f"id {creation.id} belongs to another project or author"
            raise ApiError(ErrorCode.ID_CONFLICT, message)
        existing.body = creation.body
        return
    session.add(Announcement(project_id=project.id, author_id=author.id, **dict(creation)))
    record_activity(project, author, ActivityType.ANNOUNCEMENT_POSTED, creation.id, {})
    notify_announcement(project, author, creation.id)


def remove_announcement(project: Project, actor: User, announcement_id: UUID) -> None:
    """Do nothing if the project has no such announcement, so that a retry succeeds."""
    session = get_session()
    announcement = session.get(Announcement, announcement_id)
    if announcement and announcement.project_id == project.id:
        session.delete(announcement)
        record_activity(project, actor, ActivityType.ANNOUNCEMENT_DELETED, announcement_id, {})
