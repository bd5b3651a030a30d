from io import BytesIO

import pytest
from sqlalchemy import select

from planloom.activity.models import ActivityEvent, ActivityType
from planloom.documents.models import SourceDocument
from planloom.storage import get_file_path, store_file
from planloom.tasks.models import Task
from tests.api_client import get_error, receive_events


def update_project(client, project, **fields):
    return client.patch(f"/projects/{project.id}", fields)


def set_archived(client, project, archived):
    return client.put(f"/projects/{project.id}/archived", {"archived": archived})


def create_stored_file(app):
    with app.app_context():
        return get_file_path(store_file(BytesIO(b"content")))


def create_document(app, factory, project):
    """Attach a document to project and return the path of its file."""
    path = create_stored_file(app)
    factory.save(
        SourceDocument(project_id=project.id, storage_key=path.name, file_name="a", size_bytes=7)
    )
    return path


def test_renaming_changes_the_title_of_the_summary(owner, project):
    detail = update_project(owner, project, name="  Harbor Bikes ").json

    assert (detail["name"], detail["summary"]["title"]) == ("Harbor Bikes", "Harbor Bikes")


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": "x" * 81},
        {"workingWeekdays": []},
        {"workingWeekdays": [0]},
        {"deadline": "2027-02-28"},
    ],
)
def test_invalid_setting_is_refused_by_name(owner, project, fields):
    [field_path] = update_project(owner, project, **fields).json["details"]["fields"]

    assert field_path.startswith(*fields)


def test_working_weekdays_are_sorted_and_unique(owner, project):
    detail = update_project(owner, project, workingWeekdays=[7, 1, 1]).json

    assert detail["workingWeekdays"] == [1, 7]


def test_omitted_deadline_stays_and_null_clears_it(owner, project):
    update_project(owner, project, deadline="2027-04-30")

    assert update_project(owner, project, startDate="2027-03-08").json["deadline"] == "2027-04-30"
    assert update_project(owner, project, deadline=None).json["deadline"] is None


def test_schedule_change_marks_the_forecast_stale(owner, member, project):
    socket = member.connect_socket()

    update_project(owner, project, workingWeekdays=[1, 2, 3, 4])

    assert "forecast" in receive_events(socket, "project.changed")[0]["staleTopics"]


def test_repeated_change_records_one_event(session, owner, project):
    for _ in range(2):
        update_project(owner, project, name="Harbor Bikes")

    assert session.scalars(select(ActivityEvent.type)).all() == [ActivityType.PROJECT_RENAMED]


def test_member_cannot_change_archive_or_delete_the_project(member, project):
    responses = [
        update_project(member, project, name="Mine"),
        set_archived(member, project, True),
        member.delete(f"/projects/{project.id}"),
    ]

    assert set(map(get_error, responses)) == {(403, "forbidden")}


def test_archived_project_is_read_only_until_it_is_restored(owner, project):
    set_archived(owner, project, True)
    refusal = update_project(owner, project, name="Harbor Bikes")
    set_archived(owner, project, False)

    assert get_error(refusal) == (409, "project_archived")
    assert update_project(owner, project, name="Harbor Bikes").status_code == 200


def test_deletion_removes_the_tasks(factory, session, owner, project):
    factory.create_task(project, depends_on=[factory.create_task(project)])

    owner.delete(f"/projects/{project.id}")

    assert session.scalars(select(Task)).all() == []


def test_deletion_revokes_the_project_for_its_members(owner, member, project):
    socket = member.connect_socket()

    owner.delete(f"/projects/{project.id}")

    assert receive_events(socket, "user.changed")[0]["revokedProjectIds"] == [str(project.id)]


def test_deletion_removes_the_document_of_that_project_only(app, factory, owner, project):
    projects = [project, factory.create_project(owner.user)]
    paths = [create_document(app, factory, row) for row in projects]

    owner.delete(f"/projects/{project.id}")

    assert [path.exists() for path in paths] == [False, True]


def test_deletion_does_not_restore_quota(factory):
    client = factory.create_client(projects_created=5)

    client.delete(f"/projects/{factory.create_project(client.user).id}")

    assert client.get("/account").json["projectsCreated"] == 5
