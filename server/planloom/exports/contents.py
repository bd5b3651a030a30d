"""What an export holds. The arrays are iterators, which encode_json consumes one at a time."""

from collections.abc import Collection, Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select

from planloom.accounts.models import User
from planloom.activity.models import ActivityEvent
from planloom.announcements.models import Announcement
from planloom.billing.models import Subscription
from planloom.clock import get_now
from planloom.comments.models import Comment
from planloom.database import get_session
from planloom.deliverables.models import Deliverable
from planloom.documents.models import SourceDocument
from planloom.exports import records
from planloom.exports.queries import iterate_comments, iterate_records, iterate_tasks
from planloom.friends.models import Friendship, FriendshipStatus
from planloom.friends.service import list_contact_ids
from planloom.notifications.models import Notification
from planloom.notifications.preferences import load_preferences
from planloom.outputs.models import Output
from planloom.projects.models import Member, Project
from planloom.projects.participants import list_participant_ids, list_participated_project_ids
from planloom.sprints.models import Sprint
from planloom.tasks.models import Task

JsonObject = dict[str, object]

# The app shows a declined request to neither user.
_EXPORTED_FRIENDSHIP_STATUSES = (FriendshipStatus.PENDING, FriendshipStatus.ACCEPTED)


def describe_project_export(project: Project) -> JsonObject:
    return _describe_header("project") | {
        "people": _iterate_people(list_participant_ids([project.id])),
        "projects": iter([_describe_project(project)]),
    }


def describe_account_export(user: User) -> JsonObject:
    session = get_session()
    owned_projects = session.scalars(
        select(Project).where(Project.owner_id == user.id).order_by(Project.created_at)
    ).all()
    project_ids = session.scalars(_select_member_project_ids(user)).all()
    contact_ids = list_contact_ids(user.id, *_EXPORTED_FRIENDSHIP_STATUSES)
    return _describe_header("account") | {
        "user": records.UserRecord.model_validate(user),
        "subscriptions": iterate_records(
            records.SubscriptionRecord, Subscription, Subscription.user_id == user.id
        ),
        "disabledNotificationTypes": load_preferences(user).disabled_types,
        "people": _iterate_people({user.id} | contact_ids | list_participant_ids(project_ids)),
        "friendships": iterate_records(
            records.FriendshipRecord,
            Friendship,
            or_(Friendship.requester_id == user.id, Friendship.addressee_id == user.id),
            Friendship.status.in_(_EXPORTED_FRIENDSHIP_STATUSES),
        ),
        "notifications": iterate_records(
            records.NotificationRecord, Notification, Notification.user_id == user.id
        ),
        "unsavedDocuments": _iterate_documents(_is_unsaved_document_of(user)),
        "projects": (_describe_project(project) for project in owned_projects),
        "contributions": _describe_contributions(user, [project.id for project in owned_projects]),
    }


def iterate_uploads(user: User) -> Iterator[tuple[str, str]]:
    """Yield the zip path and the storage key of every file that the account export lists."""
    owned_ids = select(Project.id).where(Project.owner_id == user.id)
    documents = _iterate_documents(
        or_(SourceDocument.project_id.in_(owned_ids), SourceDocument.uploader_id == user.id)
    )
    for document in documents:
        yield document.zip_path, document.storage_key
    for output in _iterate_outputs(
        or_(Output.project_id.in_(owned_ids), Output.author_id == user.id)
    ):
        if output.zip_path and output.storage_key:
            yield output.zip_path, output.storage_key


def list_related_user_ids(user: User) -> set[UUID]:
    """Return every user whom the account export can name or refer to."""
    teammate_ids = list_participant_ids(list_participated_project_ids(user.id))
    return teammate_ids | list_contact_ids(user.id, *FriendshipStatus)


def _describe_header(scope: str) -> JsonObject:
    return {
        "format": records.FORMAT_NAME,
        "version": records.FORMAT_VERSION,
        "scope": scope,
        "exportedAt": get_now(),
    }


def _describe_project(project: Project) -> JsonObject:
    return records.ProjectRecord.model_validate(project).model_dump() | {
        "members": iterate_records(records.MemberRecord, Member, Member.project_id == project.id),
        "documents": _iterate_documents(SourceDocument.project_id == project.id),
        "sprints": iterate_records(records.SprintRecord, Sprint, Sprint.project_id == project.id),
        "tasks": iterate_tasks(Task.project_id == project.id),
        "deliverables": iterate_records(
            records.DeliverableRecord, Deliverable, Deliverable.project_id == project.id
        ),
        "outputs": _iterate_outputs(Output.project_id == project.id),
        "comments": iterate_comments(Task.project_id == project.id),
        "announcements": iterate_records(
            records.AnnouncementRecord, Announcement, Announcement.project_id == project.id
        ),
        "activity": iterate_records(
            records.ActivityRecord, ActivityEvent, ActivityEvent.project_id == project.id
        ),
    }


def _describe_contributions(user: User, owned_ids: list[UUID]) -> JsonObject:
    """What user wrote in others' projects. Projects and tasks need a current membership."""
    joined_ids = _select_member_project_ids(user).where(Member.project_id.not_in(owned_ids))
    return {
        "projects": iterate_records(records.ProjectReference, Project, Project.id.in_(joined_ids)),
        "members": iterate_records(
            records.MemberRecord,
            Member,
            Member.user_id == user.id,
            Member.project_id.not_in(owned_ids),
        ),
        "documents": _iterate_documents(
            SourceDocument.uploader_id == user.id,
            SourceDocument.project_id.is_not(None),
            SourceDocument.project_id.not_in(owned_ids),
        ),
        "tasks": iterate_tasks(
            or_(Task.assignee_id == user.id, Task.creator_id == user.id),
            Task.project_id.in_(joined_ids),
        ),
        "outputs": _iterate_outputs(
            Output.author_id == user.id, Output.project_id.not_in(owned_ids)
        ),
        "comments": iterate_comments(
            Comment.author_id == user.id, Task.project_id.not_in(owned_ids)
        ),
        "announcements": iterate_records(
            records.AnnouncementRecord,
            Announcement,
            Announcement.author_id == user.id,
            Announcement.project_id.not_in(owned_ids),
        ),
        "activity": iterate_records(
            records.ActivityRecord,
            ActivityEvent,
            ActivityEvent.actor_id == user.id,
            ActivityEvent.project_id.not_in(owned_ids),
        ),
    }


def _select_member_project_ids(user: User) -> Select[UUID]:
    return select(Member.project_id).where(Member.user_id == user.id)


def _is_unsaved_document_of(user: User) -> ColumnElement[bool]:
    return (SourceDocument.uploader_id == user.id) & SourceDocument.project_id.is_(None)


def _iterate_people(user_ids: Collection[UUID]) -> Iterator[records.PersonRecord]:
    return iterate_records(records.PersonRecord, User, User.id.in_(user_ids))


def _iterate_documents(*conditions: ColumnElement[bool]) -> Iterator[records.DocumentRecord]:
    return iterate_records(records.DocumentRecord, SourceDocument, *conditions)


def _iterate_outputs(*conditions: ColumnElement[bool]) -> Iterator[records.OutputRecord]:
    return iterate_records(records.OutputRecord, Output, *conditions)
