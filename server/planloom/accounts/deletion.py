"""Deletes an account in one transaction.

Foreign keys delete the user's own rows and clear the columns that refer to them. This module does
what they cannot: files, sockets, outside grants, and references inside text and JSON.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from planloom.accounts.anonymization import anonymize_project
from planloom.accounts.models import User
from planloom.apple.jobs import queue_apple_revocation
from planloom.auth.models import UserSession
from planloom.auth.sessions import end_sessions
from planloom.database import get_session
from planloom.documents.service import discard_document, list_unfinished_documents
from planloom.exports.models import ExportJob
from planloom.exports.removal import delete_exports
from planloom.exports.service import rebuild_exports_naming
from planloom.friends.models import FriendshipStatus
from planloom.friends.service import list_contact_ids
from planloom.github.revocation import queue_github_revocation
from planloom.mail.models import OutgoingMail
from planloom.members.service import remove_member
from planloom.projects.models import Project
from planloom.projects.participants import list_participant_ids, list_participated_project_ids
from planloom.projects.service import remove_project
from planloom.realtime.events import publish_project_change, publish_user_change
from planloom.realtime.schemas import ProjectTopic, UserTopic


def remove_account(user: User) -> None:
    """Delete user, the projects that they own, and their personal data in other projects."""
    session = get_session()
    # A rename takes this lock before those of its projects. It does not block references to user.
    select_user = select(User.id).where(User.id == user.id)
    if session.scalar(select_user.with_for_update(key_share=True)) is None:
        return
    # Other requests lock a project and then refer to a user, so the exclusive lock comes after the
    # projects'. It blocks new references, which makes the second list complete.
    _lock_projects(user.id)
    session.execute(select_user.with_for_update())
    projects = _lock_projects(user.id)

    related_ids = list_participant_ids([project.id for project in projects])
    related_ids |= list_contact_ids(user.id, *FriendshipStatus)
    end_sessions(UserSession.user_id == user.id)
    queue_apple_revocation(user.id)
    queue_github_revocation(user.id)
    delete_exports(ExportJob.user_id == user.id)
    for document in list_unfinished_documents(user):
        discard_document(user, document)
    for project in projects:
        if project.owner_id == user.id:
            remove_project(project)
        else:
            _leave_project(project, user)

    rebuild_exports_naming(user.id)
    session.execute(delete(User).where(User.id == user.id))
    # The deletion above waits for a running delivery of notifications, which can add mail.
    session.execute(delete(OutgoingMail).where(OutgoingMail.named_user_ids.contains([user.id])))
    publish_user_change(
        related_ids, UserTopic.FRIENDS, UserTopic.NOTIFICATIONS, UserTopic.PROJECTS, UserTopic.WORK
    )


def _lock_projects(user_id: UUID) -> Sequence[Project]:
    statement = (
        select(Project)
        .where(Project.id.in_(list_participated_project_ids(user_id)))
        .order_by(Project.id)
        .with_for_update(key_share=True)
    )
    return get_session().scalars(statement, execution_options={"populate_existing": True}).all()


def _leave_project(project: Project, user: User) -> None:
    if user.id in project.member_ids:
        remove_member(project, user, user.id)
    anonymize_project(project, user.id)
    publish_project_change(project, *ProjectTopic)
