"""A user uses every feature and deletes their account. Then every table and file is searched."""

import io
from zipfile import ZipFile, is_zipfile

import pytest
from sqlalchemy import Text, cast, exists, select, update

from planloom.accounts.models import User
from planloom.billing.purchases import Store
from planloom.database import Base
from planloom.tasks.models import Task
from tests import project_work as work
from tests.apple.conftest import apple, apple_server, flow  # noqa: F401
from tests.billing.conftest import shared_stores, stores  # noqa: F401
from tests.documents.uploads import upload_file
from tests.github.conftest import connect, github, github_server  # noqa: F401

EMAIL = "zephyrine@example.com"
PUSH_TOKEN = "5e" * 32
# Each occurs only in the data of the user who is deleted.
PERSONAL_TEXTS = [
    "Zephyrine",
    "Quillfeather",
    "Xanthippe",
    "Glassblower",
    "Private remark",
    "Private project",
    "Private file",
    PUSH_TOKEN,
]
SKILLS = "Glassblower, design, research, backend, testing, writing, mobile, project management"


@pytest.fixture
def user(factory):
    return factory.create_client("Xanthippe Quillfeather", email=EMAIL)


@pytest.fixture
def usage(request, files_directory, user, owner, member, outsider, run_jobs, monkeypatch):
    def refuse_mail(_mail, _message):
        raise OSError("The mail stays in the outbox")

    monkeypatch.setattr(type(user.app.extensions["mail"]), "send", refuse_mail)
    work.require_success(request.getfixturevalue("connect")(user, "zephyrine"))
    use_own_project(user, owner, run_jobs)
    surviving_ids = [
        use_transferred_project(user, owner, run_jobs),
        use_joined_project(user, owner, member, run_jobs),
        use_former_project(user, owner, run_jobs),
    ]
    use_account(request, user, member, outsider)
    quote_job_title_in_reasons(request.getfixturevalue("session"), user)
    for client in (user, owner, member):
        work.create_row(client, "/exports", format="zip")
    for project_id in surviving_ids:
        for export_format in ("json", "csv"):
            work.create_row(owner, "/exports", projectId=project_id, format=export_format)
    run_jobs()
    user.connect_socket()


def use_own_project(user, teammate, run_jobs):
    project_id = work.create_project_from_brief(user, run_jobs, "Private project")
    work.add_member(user, project_id, teammate)
    task_id = work.work_on_task(
        user, project_id, teammate, comment="Private remark", file_content=b"Private file"
    )
    work.create_row(user, f"/projects/{project_id}/announcements", body="Private remark")
    work.require_success(user.put(f"/projects/{project_id}/invite"))
    work.create_repository(user, project_id)
    work.require_success(user.post(f"/tasks/{task_id}/issue"))
    work.create_row(teammate, "/exports", projectId=project_id)


def use_transferred_project(user, new_owner, run_jobs):
    project_id = work.create_project_from_brief(user, run_jobs, "Transferred")
    work.add_member(user, project_id, new_owner)
    work.create_row(user, f"/projects/{project_id}/announcements", body="We open in May")
    work.require_success(user.put(f"/projects/{project_id}/owner", {"userId": new_owner.user.id}))
    return project_id


def use_joined_project(user, owner, member, run_jobs):
    """Leaves an accepted plan and an undoable reschedule."""
    project_id = work.create_project_from_brief(owner, run_jobs, "Joined")
    work.add_member(owner, project_id, user, jobTitle="Glassblower", skills=SKILLS)
    work.add_member(owner, project_id, member)
    work.accept_plan(owner, project_id, run_jobs)
    task_id = work.work_on_task(
        user, project_id, owner, comment="Private remark", file_content=b"Shared file"
    )
    work.post_comment(owner, task_id, "please check", member, user)
    work.create_row(user, f"/projects/{project_id}/tasks", title="Sand", assigneeId=user.user.id)
    work.reschedule_project(owner, project_id)
    return project_id


def use_former_project(user, owner, run_jobs):
    """Leaves a plan preview that has not been accepted."""
    project_id = work.create_project_from_brief(owner, run_jobs, "Former")
    work.add_member(owner, project_id, user, skills=SKILLS)
    work.generate_plan(owner, project_id, run_jobs)
    work.work_on_task(
        user, project_id, owner, comment="Private remark", file_content=b"Shared file"
    )
    work.require_success(owner.delete(f"/projects/{project_id}/members/{user.user.id}"))
    return project_id


def use_account(request, user, addressee, requester):
    request.getfixturevalue("stores").subscribe(Store.APP_STORE, user)
    for response in (
        user.patch("/account", {"displayName": "Zephyrine Quillfeather"}),
        user.post("/friend-requests", {"userId": addressee.user.id}),
        requester.post("/friend-requests", {"userId": user.user.id}),
        user.patch("/notification-preferences", {"type": "deadline", "isEnabled": False}),
        user.put("/push-token", {"platform": "ios", "token": PUSH_TOKEN}),
        user.post("/auth/password-reset-code", {"email": EMAIL}),
        request.getfixturevalue("flow").sign_in(EMAIL),
        upload_file(user, b"Private file", fileName="Private file.pdf"),
    ):
        work.require_success(response)


def quote_job_title_in_reasons(session, user):
    """Which skill a generated reason quotes depends on the brief, so this sets a known one."""
    statement = update(Task).where(Task.assignee_id == user.user.id)
    session.execute(statement.values(assignment_reason="Works as Glassblower"))
    session.commit()


def read_stored_data(session, files_directory):
    """Yield the location and the text of every column and of every stored file."""
    for table in Base.metadata.tables.values():
        for column in table.columns:
            yield str(column), repr(session.scalars(select(cast(column, Text))).all())
    for path in files_directory.iterdir():
        contents = [path.read_bytes()]
        if is_zipfile(path):
            archive = ZipFile(io.BytesIO(contents[0]))
            contents += map(archive.read, archive.namelist())
        yield "files", repr(contents)


def find_personal_data(session, files_directory, user):
    texts = [text.lower() for text in [*PERSONAL_TEXTS, str(user.user.id)]]
    return {
        (location, text)
        for location, content in read_stored_data(session, files_directory)
        for text in texts
        if text in content.lower()
    }


def list_unused_references(session, user):
    """Return the columns that refer to a user, but in which user does not occur."""
    columns = [
        column
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.references(User.__table__.c.id)
    ]
    return [
        str(column)
        for column in columns
        if not session.scalar(select(exists().where(column == user.user.id)))
    ]


def test_no_table_or_file_holds_personal_data(session, files_directory, user, usage, run_jobs):
    assert list_unused_references(session, user) == [], "usage must cover every feature"
    locations = {location for location, _ in find_personal_data(session, files_directory, user)}
    assert locations >= {
        "activity_events.payload",
        "applied_reschedules.changes",
        "comments.mentions",
        "files",
        "github_repositories.url",
        "outgoing_mail.text_body",
        "plan_previews.tasks",
        "tasks.assignment_reason",
    }

    assert user.delete("/account").status_code == 204

    assert find_personal_data(session, files_directory, user) == set()
    run_jobs()
    assert find_personal_data(session, files_directory, user) == set()


def test_surviving_projects_keep_their_files(files_directory, user, owner, usage, run_jobs):
    user.delete("/account")
    run_jobs()

    exports = owner.get("/exports").json["exports"]
    [zip_id] = [export["id"] for export in exports if export["format"] == "zip"]
    archive = ZipFile(io.BytesIO(owner.get(f"/exports/{zip_id}").data))
    contents = [archive.read(name) for name in archive.namelist()[1:]]
    brief_count = sum(content.startswith(b"%PDF") for content in contents)
    assert (brief_count, contents[brief_count:]) == (3, [b"Shared file"] * 2)
    # The one further file is the export of the third user.
    assert len(list(files_directory.iterdir())) == len(contents) + len(exports) + 1
