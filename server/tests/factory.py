from datetime import date
from itertools import count
from uuid import uuid4

from werkzeug.security import generate_password_hash

from planloom.accounts.models import User
from planloom.analysis.schemas import ProjectSummary
from planloom.auth.models import UserSession
from planloom.auth.sessions import SESSION_LIFETIME
from planloom.auth.tokens import generate_token, hash_token
from planloom.clock import get_now
from planloom.friends.models import Friendship, FriendshipStatus
from planloom.projects.models import Member, MemberRole, Project
from planloom.tasks.models import Task, TaskDependency
from tests.api_client import ApiClient

PASSWORD = "correct horse"
PASSWORD_HASH = generate_password_hash(PASSWORD, "pbkdf2:sha256:1")


class Factory:
    """Commits rows directly, to arrange a test."""

    def __init__(self, app, session):
        self.app = app
        self.session = session
        self.positions = count(1)

    def save(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def create_user(self, display_name="Sam Rivera", **fields):
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "email_verified": True,
            "password_hash": PASSWORD_HASH,
        }
        return self.save(User(display_name=display_name, **(defaults | fields)))

    def sign_in(self, user, lifetime=SESSION_LIFETIME):
        token = generate_token()
        expires_at = get_now() + lifetime
        self.save(UserSession(user_id=user.id, token_hash=hash_token(token), expires_at=expires_at))
        return ApiClient(self.app, user, token)

    def create_client(self, display_name="Sam Rivera", **fields):
        return self.sign_in(self.create_user(display_name, **fields))

    def create_friendship(self, requester, addressee, status=FriendshipStatus.ACCEPTED):
        return self.save(
            Friendship(requester_id=requester.id, addressee_id=addressee.id, status=status)
        )

    def create_project(self, owner, members=(), name="Riverside Bike Share", **fields):
        defaults = {
            "summary": ProjectSummary(title=name).model_dump(mode="json"),
            "start_date": date(2027, 3, 1),
        }
        rows = [Member(user=owner, role=MemberRole.OWNER), *(Member(user=user) for user in members)]
        return self.save(Project(owner_id=owner.id, name=name, members=rows, **(defaults | fields)))

    def create_task(self, project, title="Build the dock API", depends_on=(), **fields):
        defaults = {"creator_id": project.owner_id, "position": next(self.positions)}
        task = self.save(Task(project_id=project.id, title=title, **(defaults | fields)))
        for other in depends_on:
            self.save(
                TaskDependency(project_id=project.id, task_id=task.id, depends_on_id=other.id)
            )
        return task
