"""What other users know about a user: the name, and the job title and skills in a project."""

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.friends.models import FriendshipStatus
from planloom.friends.service import list_contact_ids
from planloom.members.schemas import KnownProfile
from planloom.projects.models import Member, Project
from planloom.realtime.events import publish_project_change, publish_user_change
from planloom.realtime.schemas import ProjectTopic, UserTopic


def list_known_profiles(user: User) -> list[KnownProfile]:
    """Return each teammate's latest filled-in profile from the projects that user belongs to."""
    statement = (
        select(Member.user_id, Member.job_title, Member.skills)
        .where(Member.project_id.in_(select(Member.project_id).where(Member.user_id == user.id)))
        .where(or_(Member.job_title != "", Member.skills != ""))
        .order_by(Member.user_id, Member.created_at.desc())
        .ext(distinct_on(Member.user_id))
    )
    return [KnownProfile.model_validate(row) for row in get_session().execute(statement)]


def publish_name_change(user: User) -> None:
    """Mark stale every screen of another user that shows the display name of user."""
    session = get_session()
    project_ids = select(Member.project_id).where(Member.user_id == user.id)
    # Locking in the order of the ids rules out a deadlock between two such changes.
    projects = session.scalars(
        select(Project)
        .where(Project.id.in_(project_ids))
        .order_by(Project.id)
        .with_for_update(key_share=True)
    )
    for project in projects.all():
        publish_project_change(
            project,
            ProjectTopic.PROJECT,
            ProjectTopic.ACTIVITY,
            ProjectTopic.ANNOUNCEMENTS,
            ProjectTopic.TASK,
        )
    teammate_ids = select(Member.user_id).where(Member.project_id.in_(project_ids)).distinct()
    publish_user_change(session.scalars(teammate_ids), UserTopic.PROJECTS, UserTopic.WORK)
    contact_ids = list_contact_ids(user.id, FriendshipStatus.ACCEPTED, FriendshipStatus.PENDING)
    publish_user_change(contact_ids, UserTopic.FRIENDS)
