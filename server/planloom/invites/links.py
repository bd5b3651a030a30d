"""The owner's side of an invite. A caller that writes holds the project's lock."""

from datetime import timedelta

from sqlalchemy import delete

from planloom.clock import get_now
from planloom.database import get_session
from planloom.invites.codes import generate_code
from planloom.invites.models import Invite
from planloom.invites.schemas import CurrentInvite, InviteLink
from planloom.projects.models import Project
from planloom.services import get_settings

INVITE_LIFETIME = timedelta(days=7)


def load_current_invite(project: Project) -> CurrentInvite:
    invite = get_session().get(Invite, project.id)
    if invite is None or invite.expires_at <= get_now():
        return CurrentInvite(link=None)
    url = get_settings().get_public_url(f"/join/{invite.code}")
    return CurrentInvite(link=InviteLink(code=invite.code, url=url, expires_at=invite.expires_at))


def renew_invite(project: Project) -> None:
    """Make the invite last INVITE_LIFETIME from now. An expired code is replaced, not revived."""
    link = load_current_invite(project).link
    code = link.code if link else generate_code()
    get_session().merge(
        Invite(project_id=project.id, code=code, expires_at=get_now() + INVITE_LIFETIME)
    )
    get_session().flush()


def revoke_invite(project: Project) -> None:
    get_session().execute(delete(Invite).where(Invite.project_id == project.id))
