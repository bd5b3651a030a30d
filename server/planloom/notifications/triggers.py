"""One function per event that notifies users. Call it in the transaction of the change."""

from collections.abc import Iterable, Mapping
from datetime import UTC
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import aliased

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.deliverables.models import Deliverable
from planloom.friends.models import Friendship
from planloom.notifications.creation import NotificationDraft, create_notifications
from planloom.notifications.models import NotificationKind
from planloom.projects.models import Project
from planloom.tasks.models import Task, TaskDependency, TaskStatus

_blocker, _other_dependency = aliased(Task), aliased(TaskDependency)
_SELECT_UNBLOCKED_TASKS = (
    select(Task.id, Task.title, Task.due_date, Task.assignee_id)
    .join(TaskDependency, TaskDependency.task_id == Task.id)
    .where(
        TaskDependency.depends_on_id == bindparam("dependency_id"),
        Task.status == TaskStatus.TODO,
        Task.assignee_id.is_not(None),
        Task.assignee_id.is_distinct_from(bindparam("actor_id")),
        ~exists().where(
            _other_dependency.task_id == Task.id,
            _other_dependency.depends_on_id == _blocker.id,
            _blocker.id != bindparam("dependency_id"),
            _blocker.status != TaskStatus.DONE,
        ),
    )
)


def notify_assignee(actor: User, task: Task) -> None:
    if task.assignee_id is not None:
        draft = NotificationDraft(
            user_id=task.assignee_id,
            kind=NotificationKind.TASK_ASSIGNED,
            target_id=task.id,
            project_id=task.project_id,
            actor_id=actor.id,
            target_name=task.title,
            due_date=task.due_date,
        )
        create_notifications([draft])


def notify_assignees(project: Project, actor: User, task_counts: Mapping[UUID, int]) -> None:
    """Send each user in task_counts one notification for all of their new tasks."""
    drafts = [
        NotificationDraft(
            user_id=user_id,
            kind=NotificationKind.TASKS_ASSIGNED,
            target_id=project.id,
            project_id=project.id,
            actor_id=actor.id,
            task_count=task_count,
        )
        for user_id, task_count in task_counts.items()
    ]
    create_notifications(drafts)


def notify_unblocked_assignees(actor: User | None, dependency: Task) -> None:
    """Notify the assignees of the tasks whose only unfinished dependency is dependency.

    Call it just before dependency is done or deleted.
    """
    actor_id = actor.id if actor else None
    parameters = {"dependency_id": dependency.id, "actor_id": actor_id}
    drafts = [
        NotificationDraft(
            user_id=task.assignee_id,
            kind=NotificationKind.TASK_UNBLOCKED,
            target_id=task.id,
            project_id=dependency.project_id,
            actor_id=actor_id,
            target_name=task.title,
            due_date=task.due_date,
        )
        for task in get_session().execute(_SELECT_UNBLOCKED_TASKS, parameters)
    ]
    create_notifications(drafts)


def notify_mentioned_users(
    actor: User, task: Task, comment_id: UUID, user_ids: Iterable[UUID]
) -> None:
    """Notify each user once per comment, so an edit can pass all of the comment's mentions."""
    drafts = [
        NotificationDraft(
            user_id=user_id,
            kind=NotificationKind.MENTIONED,
            target_id=task.id,
            project_id=task.project_id,
            actor_id=actor.id,
            comment_id=comment_id,
            target_name=task.title,
            deduplication_id=f"mention:{comment_id}",
        )
        for user_id in user_ids
    ]
    create_notifications(drafts)


def notify_announcement(project: Project, actor: User, announcement_id: UUID) -> None:
    drafts = [
        NotificationDraft(
            user_id=user_id,
            kind=NotificationKind.ANNOUNCEMENT_POSTED,
            target_id=announcement_id,
            project_id=project.id,
            actor_id=actor.id,
        )
        for user_id in project.member_ids
    ]
    create_notifications(drafts)


def notify_added_members(project: Project, actor: User, user_ids: Iterable[UUID]) -> None:
    drafts = [
        NotificationDraft(
            user_id=user_id,
            kind=NotificationKind.ADDED_TO_PROJECT,
            target_id=project.id,
            project_id=project.id,
            actor_id=actor.id,
        )
        for user_id in user_ids
    ]
    create_notifications(drafts)


def notify_friend_request(request: Friendship) -> None:
    """A request that is withdrawn and sent again on the same day notifies once."""
    request_date = request.created_at.astimezone(UTC).date()
    draft = NotificationDraft(
        user_id=request.addressee_id,
        kind=NotificationKind.FRIEND_REQUESTED,
        target_id=request.requester_id,
        actor_id=request.requester_id,
        deduplication_id=f"friend_request:{request.requester_id}:{request_date}",
    )
    create_notifications([draft])


def notify_deliverable_review(
    actor: User, deliverable: Deliverable, kind: NotificationKind, user_id: UUID | None
) -> None:
    if user_id is not None:
        draft = NotificationDraft(
            user_id=user_id,
            kind=kind,
            target_id=deliverable.id,
            project_id=deliverable.project_id,
            actor_id=actor.id,
            target_name=deliverable.name,
        )
        create_notifications([draft])
