from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from planloom.clock import get_now
from planloom.exports import contents, jobs
from planloom.exports.models import ExportJob
from planloom.exports.writing import write_export
from tests.api_client import get_error, receive_events
from tests.concurrency import run_concurrently


def list_statuses(client):
    return [export["status"] for export in client.get("/exports").json["exports"]]


def count_files(files_directory):
    return len(list(files_directory.glob("*")))


@pytest.fixture
def update_exports(session):
    def set_values(**values):
        session.execute(update(ExportJob).values(**values))
        session.commit()

    return set_values


@pytest.fixture
def start_lost_export(app, owner):
    """Start an export whose message never reaches a worker."""
    owner.post("/exports", {})
    app.extensions["planloom.services"].job_queue.messages.clear()


def test_export_is_pending_until_a_worker_has_written_it(owner, run_jobs):
    path = f"/exports/{owner.post('/exports', {}).json['id']}"
    assert (list_statuses(owner), owner.get(path).status_code) == (["pending"], 404)

    run_jobs()

    [export] = owner.get("/exports").json["exports"]
    response = owner.get(path)
    assert (export["status"], export["sizeBytes"]) == ("ready", len(response.data))
    assert response.headers["Content-Disposition"] == f"attachment; filename={export['fileName']}"


def test_finished_export_is_published(owner, run_jobs):
    owner.post("/exports", {})
    socket = owner.connect_socket()

    run_jobs()

    assert receive_events(socket, "user.changed")[0]["staleTopics"] == ["exports"]


def test_only_its_owner_reaches_an_export(anonymous, owner, member, project, create_export):
    path = create_export(owner, projectId=project.id)

    assert [client.get(path).status_code for client in (owner, member, anonymous)] == [
        200,
        404,
        401,
    ]
    assert list_statuses(member) == []


def test_repeated_id_returns_the_finished_export(owner, create_export):
    export_id = uuid4()
    create_export(owner, id=export_id)

    assert owner.post("/exports", {"id": export_id}).json["status"] == "ready"


def test_id_of_another_users_export_is_refused(owner, member):
    export_id = owner.post("/exports", {}).json["id"]

    assert get_error(member.post("/exports", {"id": export_id})) == (409, "id_conflict")


def test_concurrent_requests_start_one_export(owner):
    responses = run_concurrently([lambda: owner.post("/exports", {})] * 4)

    assert len({response.json["id"] for response in responses}) == 1


def test_new_export_replaces_the_previous_file(owner, create_export, files_directory):
    paths = [create_export(owner), create_export(owner)]

    assert [owner.get(path).status_code for path in paths] == [404, 200]
    assert count_files(files_directory) == 1


def test_duplicate_message_writes_no_second_file(app, owner, create_export, files_directory):
    export_id = create_export(owner).rpartition("/")[2]

    jobs.run_export.run(app, export_id)

    assert count_files(files_directory) == 1


def test_exports_are_rate_limited(owner):
    statuses = [owner.post("/exports", {}).status_code for _ in range(21)]

    assert statuses == [202] * 20 + [429]


def test_format_must_suit_the_scope(owner, project):
    bodies = [{"format": "csv"}, {"format": "zip", "projectId": project.id}]

    assert [owner.post("/exports", body).status_code for body in bodies] == [422, 422]


def test_non_member_cannot_export_a_project(outsider, project):
    assert outsider.post("/exports", {"projectId": project.id}).status_code == 404


def test_removed_member_cannot_download_their_export(owner, member, project, create_export):
    path = create_export(member, projectId=project.id)
    assert member.get(path).status_code == 200

    owner.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert (member.get(path).status_code, list_statuses(member)) == (404, [])


def test_deleting_a_project_deletes_its_exports(
    owner, member, project, create_export, files_directory
):
    create_export(member, projectId=project.id)

    owner.delete(f"/projects/{project.id}")

    assert count_files(files_directory) == 0


def test_expired_export_is_refused_and_then_deleted(
    app, owner, create_export, update_exports, files_directory
):
    path = create_export(owner)
    update_exports(expires_at=get_now())
    assert (owner.get(path).status_code, list_statuses(owner)) == (404, [])

    jobs.delete_expired_exports.run(app)

    assert count_files(files_directory) == 0


def test_write_error_fails_the_export_and_leaves_no_file(
    owner, create_export, files_directory, monkeypatch
):
    def raise_disk_error(user):
        raise OSError("No space left on device")

    monkeypatch.setattr(contents, "iterate_uploads", raise_disk_error)

    create_export(owner, format="zip")

    assert (list_statuses(owner), count_files(files_directory)) == (["failed"], 0)


@pytest.mark.parametrize(
    ("column_name", "age", "attempt_count", "expected_status"),
    [
        pytest.param("updated_at", timedelta(minutes=1), 0, "ready", id="lost message"),
        pytest.param("updated_at", timedelta(hours=1), 0, "failed", id="no worker"),
        pytest.param("attempt_started_at", timedelta(seconds=1), 1, "ready", id="lost worker"),
        pytest.param("attempt_started_at", timedelta(seconds=1), 2, "failed", id="lost twice"),
    ],
)
@pytest.mark.usefixtures("start_lost_export")
def test_recovery(
    app, owner, update_exports, run_jobs, column_name, age, attempt_count, expected_status
):
    update_exports(attempt_count=attempt_count, **{column_name: get_now() - age})

    jobs.recover_exports.run(app)
    run_jobs()

    assert list_statuses(owner) == [expected_status]


def test_recovery_leaves_a_running_export_alone(app, owner, create_export, monkeypatch):
    written_attempts = []

    def recover_and_write(attempt):
        written_attempts.append(attempt)
        jobs.recover_exports.run(app)
        return write_export(attempt)

    monkeypatch.setattr(jobs, "write_export", recover_and_write)

    create_export(owner)

    assert (list_statuses(owner), len(written_attempts)) == (["ready"], 1)


def test_export_is_one_snapshot(factory, owner, project, download_export, monkeypatch):
    factory.create_task(project, "Before")
    iterate_tasks = contents.iterate_tasks

    def add_task_and_iterate(*conditions):
        factory.create_task(project, "During")
        return iterate_tasks(*conditions)

    monkeypatch.setattr(contents, "iterate_tasks", add_task_and_iterate)

    [exported] = download_export(owner).json["projects"]

    assert [task["title"] for task in exported["tasks"]] == ["Before"]


@pytest.mark.usefixtures("project")
def test_export_that_overlaps_a_teammates_deletion_is_written_again(
    owner, member, download_export, files_directory, monkeypatch
):
    def write_and_delete_member(attempt):
        file = write_export(attempt)
        run_concurrently([lambda: member.delete("/account")])
        return file

    monkeypatch.setattr(jobs, "write_export", write_and_delete_member)

    people = download_export(owner).json["people"]

    assert [person["displayName"] for person in people] == ["Maya Okafor"]
    assert count_files(files_directory) == 1
