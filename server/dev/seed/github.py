"""The sample project's repository and issues, in the database and in the fake GitHub."""

from sqlalchemy import select

from dev.fake_github.state import (
    STATE_PATH,
    URL_PREFIX,
    Commit,
    FakeGitHub,
    State,
    Token,
    compute_user_id,
)
from planloom.auth.tokens import generate_token
from planloom.clock import get_now
from planloom.database import get_session
from planloom.encryption import encrypt_text
from planloom.github.issues import format_body
from planloom.github.models import GitHubConnection, GitHubRepository, IssueLink
from planloom.github.repositories import COMMIT_MESSAGE, get_webhook_path
from planloom.github.resources import IssueStatus
from planloom.github.tree import PLAN_ORDER, build_tree
from planloom.projects.models import Project
from planloom.services import get_settings
from planloom.tasks.models import Task, TaskStatus

LOGIN = "maya-okafor"
WEBHOOK_ID = 1


def seed_github() -> None:
    session, settings = get_session(), get_settings()
    project = session.scalars(select(Project).where(Project.name == "Riverside Bike Share")).one()
    access_token, webhook_secret = generate_token(), generate_token()
    fake = FakeGitHub(settings.storage_directory / STATE_PATH)
    fake.state = State(
        tokens={access_token: Token(login=LOGIN, refresh_token=None, expires_at=None)}
    )
    remote = fake.add_repository(LOGIN, "riverside-bike-share", private=True)
    tree = remote.add_tree(build_tree(project).files)
    remote.head = remote.add_commit(Commit(message=COMMIT_MESSAGE, tree=tree, parents=[]))

    connection = GitHubConnection(
        user_id=project.owner_id,
        github_user_id=compute_user_id(LOGIN),
        login=LOGIN,
        encrypted_access_token=encrypt_text(access_token),
    )
    repository = GitHubRepository(
        project_id=project.id,
        connected_user_id=project.owner_id,
        personal_owner_id=project.owner_id,
        github_id=remote.id,
        url=settings.get_public_url(f"{URL_PREFIX}/{remote.full_name}"),
        full_name=remote.full_name,
        is_private=remote.private,
        webhook_id=WEBHOOK_ID,
        encrypted_webhook_secret=encrypt_text(webhook_secret),
        poll_cursor=get_now(),
    )
    for row in (connection, repository):
        session.add(row)
        session.flush()

    tasks = select(Task).filter_by(project_id=project.id, phase="Build").order_by(*PLAN_ORDER)
    for task in session.scalars(tasks).all():
        is_closed = task.status is TaskStatus.DONE
        state = "closed" if is_closed else "open"
        issue = fake.add_issue(remote, task.title, body=format_body(task), state=state)
        task.github_issue_number = issue.number
        link = IssueLink(task_id=task.id, project_id=project.id)
        link.issue_status = IssueStatus.COMPLETED if is_closed else IssueStatus.OPEN
        link.issue_updated_at = issue.updated_at
        session.add(link)

    config = {
        "url": settings.get_public_url(get_webhook_path(project.id)),
        "secret": webhook_secret,
    }
    remote.hooks[WEBHOOK_ID] = {"events": ["issues", "pull_request"], "config": config}
    fake.save_state()
