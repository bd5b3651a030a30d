"""Adds, edits and removes members. The caller holds the project's lock."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select, update

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activities, record_activity
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode, require_count_limit
from planloom.friends.models import FriendshipStatus
from planloom.friends.service import list_contact_ids
from planloom.github import removal as repository_removal
from planloom.invites.links import revoke_invite
from planloom.members.schemas import MemberProfile, TeamUpdate
from planloom.notifications.triggers import notify_added_members
from planloom.projects.models import MAX_MEMBER_COUNT, Member, MemberRole, Project
from planloom.realtime.events import publish_project_change, publish_user_change
from planloom.realtime.rooms import replace_project_room
from planloom.realtime.schemas import ProjectTopic, UserTopic
from planloom.tasks.models import Task, TaskStatus


def change_team(project: Project, actor: User, change: TeamUpdate) -> None:
    """Apply change. Removing or updating a user who is not a member does nothing."""
    previous_ids = set(project.member_ids)
    removed_ids = previous_ids.intersection(change.removed_user_ids)
    requested_ids = dict.fromkeys(profile.user_id for profile in change.added)
    added_ids = [user_id for user_id in requested_ids if user_id not in previous_ids]

    _remove_members(project, actor, removed_ids)
    _add_members(project, actor, added_ids)
    changed_ids = _set_profiles(project, [*change.added, *change.updated])
    updated_ids = [user_id for user_id in changed_ids if user_id in previous_ids]
    record_activities(project, actor, ActivityType.MEMBER_PROFILE_UPDATED, updated_ids, {})
    unassigned_task_ids = _unassign_open_tasks(project, removed_ids)

    if removed_ids - {actor.id}:
        # Otherwise a removed member could join again with the link that they were sent.
        revoke_invite(project)
    stale_topics = {ProjectTopic.PROJECT, ProjectTopic.PLAN}
    # An account's deletion passes here too, so no project keeps a deleted user's GitHub login.
    if removed_ids and repository_removal.detach_personal_repository(project, actor, removed_ids):
        stale_topics.update(repository_removal.STALE_TOPICS)
    if added_ids or removed_ids:
        replace_project_room(project)
        publish_user_change(project.member_ids, UserTopic.PROJECTS, UserTopic.FRIENDS)
        publish_user_change(removed_ids, UserTopic.FRIENDS, revoked_project_ids=[project.id])
    # New rows have not loaded their users.
    get_session().flush()
    get_session().expire(project, ["members"])
    notify_added_members(project, actor, added_ids)
    publish_project_change(project, *sorted(stale_topics), task_ids=unassigned_task_ids)


def remove_member(project: Project, actor: User, user_id: UUID) -> None:
    """Remove user_id from the project. If that is the actor, the activity says that they left."""
    change_team(project, actor, TeamUpdate(removed_user_ids=[user_id]))


def transfer_ownership(project: Project, actor: User, new_owner_id: UUID) -> None:
    """Make a member the owner. The previous owner stays as a member."""
    members = {member.user_id: member for member in project.members}
    if new_owner_id not in members:
        message = f"userId: user {new_owner_id} is not a member of project {project.id}"
        raise ApiError(ErrorCode.NOT_MEMBER, message)
    if new_owner_id == project.owner_id:
        return
    members[project.owner_id].role = MemberRole.MEMBER
    # The unique index on the owner's role is checked after each row.
    get_session().flush()
    members[new_owner_id].role = MemberRole.OWNER
    project.owner_id = new_owner_id
    # An invite makes its user a friend of the owner, which the new owner has not offered.
    revoke_invite(project)
    if project.github_repository:
        # The previous owner's tokens must not act for the new owner.
        project.github_repository.connected_user_id = None
    record_activity(project, actor, ActivityType.MEMBER_MADE_OWNER, new_owner_id, {})
    publish_user_change(project.member_ids, UserTopic.PROJECTS)
    publish_project_change(project, ProjectTopic.PROJECT, ProjectTopic.PLAN, ProjectTopic.GITHUB)


def _remove_members(project: Project, actor: User, user_ids: Collection[UUID]) -> None:
    if project.owner_id in user_ids:
        message = f"The owner of project {project.id} must transfer it before leaving"
        raise ApiError(ErrorCode.OWNER_CANNOT_LEAVE, message)
    project.members = [member for member in project.members if member.user_id not in user_ids]
    activity_type = (
        ActivityType.MEMBER_LEFT if actor.id in user_ids else ActivityType.MEMBER_REMOVED
    )
    record_activities(project, actor, activity_type, user_ids, {})


def _add_members(project: Project, actor: User, user_ids: Sequence[UUID]) -> None:
    if not user_ids:
        return
    require_count_limit(
        ErrorCode.MEMBER_LIMIT_EXCEEDED,
        "members",
        len(project.members) + len(user_ids),
        MAX_MEMBER_COUNT,
    )
    # FOR KEY SHARE waits for the deletion of an account, which also deletes its friendships.
    added_users = select(User.id).where(User.id.in_(user_ids))
    get_session().execute(added_users.with_for_update(read=True, key_share=True))
    friend_ids = list_contact_ids(project.owner_id, FriendshipStatus.ACCEPTED)
    for user_id in user_ids:
        if user_id not in friend_ids:
            message = f"User {user_id} is not an accepted friend of the project's owner"
            raise ApiError(ErrorCode.NOT_FRIEND, message, {"userId": str(user_id)})
        project.members.append(Member(user_id=user_id))
    activity_type = (
        ActivityType.MEMBER_JOINED if actor.id in user_ids else ActivityType.MEMBER_ADDED
    )
    record_activities(project, actor, activity_type, user_ids, {})


def _set_profiles(project: Project, profiles: Sequence[MemberProfile]) -> list[UUID]:
    """Return the ids of the members whose profile changed."""
    changed_ids = []
    members = {member.user_id: member for member in project.members}
    for profile in profiles:
        member = members.get(profile.user_id)
        if member and (member.job_title, member.skills) != (profile.job_title, profile.skills):
            member.job_title = profile.job_title
            member.skills = profile.skills
            changed_ids.append(member.user_id)
    return changed_ids


def _unassign_open_tasks(project: Project, user_ids: Collection[UUID]) -> Sequence[UUID]:
    statement = (
        update(Task)
        .where(Task.project_id == project.id, Task.status != TaskStatus.DONE)
        .where(Task.assignee_id.in_(user_ids))
        .values(assignee_id=None, assignment_reason="")
        .returning(Task.id)
    )
    return get_session().scalars(statement).all()
