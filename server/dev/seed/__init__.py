"""The sample team and its projects. Dates are relative to the day of seeding."""

from sqlalchemy import select

from dev.seed.activity import seed_activity
from dev.seed.deliverables import seed_deliverables
from dev.seed.discussion import seed_discussion
from dev.seed.documents import seed_source_document
from dev.seed.friends import seed_friends
from dev.seed.github import seed_github
from dev.seed.notifications import seed_notifications
from dev.seed.projects import seed_projects
from dev.seed.sprints import seed_sprints
from dev.seed.tasks import seed_task_origins
from dev.seed.users import seed_users
from planloom.accounts.models import User
from planloom.database import commit_transaction, get_session


def seed_database() -> None:
    """Add the sample data, unless the database already has a user."""
    if get_session().scalar(select(User.id).limit(1)):
        return
    users = seed_users()
    seed_friends(users)
    seed_projects(users)
    seed_task_origins()
    seed_sprints()
    seed_source_document()
    seed_deliverables(users)
    seed_discussion(users)
    seed_activity()
    seed_notifications(users)
    seed_github()
    commit_transaction()
