"""The invited user's side of an invite."""

from http import HTTPStatus

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.accounts.schemas import UserProfile
from planloom.clock import get_now
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.friends.service import create_friendship
from planloom.invites.codes import parse_code
from planloom.invites.models import Invite
from planloom.invites.schemas import InvitePreview
from planloom.members.schemas import MemberProfile, TeamUpdate
from planloom.members.service import change_team
from planloom.projects.access import lock_project
from planloom.projects.models import Project


def load_invite_preview(user: User, text: str) -> InvitePreview:
    project = _load_invited_project(text)
    return InvitePreview(
        project_id=project.id,
        project_name=project.name,
        owner=UserProfile.model_validate(get_session().get_one(User, project.owner_id)),
        member_count=len(project.members),
        is_member=user.id in project.member_ids,
    )


def join_project(user: User, text: str) -> Project:
    """Make user a friend of the owner and a member. For a member it changes nothing."""
    lock_project(_load_invited_project(text).id)
    # The invite can be revoked while this request waits for the lock.
    project = _load_invited_project(text)
    if user.id not in project.member_ids:
        create_friendship(project.owner_id, user.id)
        change_team(project, user, TeamUpdate(added=[MemberProfile(user_id=user.id)]))
    return project


def _load_invited_project(text: str) -> Project:
    project = get_session().scalar(
        select(Project)
        .join(Invite)
        .where(Invite.code == parse_code(text), Invite.expires_at > get_now(), ~Project.archived)
    )
    if project is None:
        message = "code is unknown, expired or revoked, or its project is archived"
        raise ApiError(ErrorCode.INVALID_INVITE, message, status=HTTPStatus.NOT_FOUND)
    return project
