import io
from uuid import uuid4

import pytest
from werkzeug.http import parse_options_header

from planloom.outputs.models import MAX_OUTPUT_COUNT, MAX_OUTPUT_FILE_BYTES, Output
from tests.api_client import get_error
from tests.concurrency import run_concurrently

OUTPUT_ID = str(uuid4())
OUTPUT_PATH = f"/outputs/{OUTPUT_ID}"


@pytest.fixture
def task_path(factory, project):
    return f"/tasks/{factory.create_task(project).id}"


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("example.com/x", "https://example.com/x"),
        ("  HTTP://Example.com/A b ", "http://example.com/A%20b"),
        ("example.com:8443/x?y=1#z", "https://example.com:8443/x?y=1#z"),
        ("http://wiki/page", "http://wiki/page"),
    ],
)
def test_a_link_is_accepted_as_people_type_it(member, path, list_deliverables, typed, expected):
    member.post(f"{path}/link", {"id": uuid4(), "url": typed})

    assert [output["url"] for output in list_deliverables()[0]["outputs"]] == [expected]


@pytest.mark.parametrize(
    "url",
    ["javascript:alert(1)", "ftp://example.com", "maya@example.com", "the report", "report", ""],
)
def test_non_http_url_is_refused(member, path, url):
    response = member.post(f"{path}/link", {"id": uuid4(), "url": url})

    assert response.status_code == 422
    assert "url" in response.json["details"]["fields"]


def test_a_download_is_an_opaque_attachment_with_the_same_bytes(owner, member, path, upload_output):
    content = bytes(range(256))
    upload_output(member, path, content, id=OUTPUT_ID, fileName="page.html")

    with owner.get(f"{OUTPUT_PATH}/file") as response:
        assert response.data == content
        assert response.mimetype == "application/octet-stream"
        assert response.headers["Content-Disposition"] == "attachment; filename=page.html"


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Résumé 报告.pdf", "Résumé 报告.pdf"),
        ("../a\\b.txt", ".._a_b.txt"),
        ('a"\r\nb\x01.txt', 'a" b_.txt'),
    ],
)
def test_any_file_name_downloads(member, path, upload_output, file_name, expected):
    upload_output(member, path, id=OUTPUT_ID, fileName=file_name)

    with member.get(f"{OUTPUT_PATH}/file") as response:
        _, options = parse_options_header(response.headers["Content-Disposition"])

    assert options["filename"] == expected


def test_concurrent_retries_store_one_file(
    member, path, upload_output, list_deliverables, count_new_files
):
    responses = run_concurrently([lambda: upload_output(member, path, id=OUTPUT_ID)] * 3)

    assert {response.status_code for response in responses} == {201}
    assert (len(list_deliverables()[0]["outputs"]), count_new_files()) == (1, 1)


def test_an_id_of_another_parent_conflicts(owner, path, task_path, upload_output):
    upload_output(owner, path, id=OUTPUT_ID)

    assert get_error(upload_output(owner, task_path, id=OUTPUT_ID)) == (409, "id_conflict")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_the_size_limit_is_exact(member, path, upload_output, extra_bytes, expected_status):
    response = upload_output(member, path, bytes(MAX_OUTPUT_FILE_BYTES + extra_bytes))

    assert response.status_code == expected_status


def test_an_oversized_body_is_refused_before_it_is_read(member, path):
    response = member.post(
        f"{path}/file",
        content_type="multipart/form-data; boundary=b",
        environ_overrides={"CONTENT_LENGTH": str(2 * MAX_OUTPUT_FILE_BYTES)},
    )

    assert get_error(response) == (413, "payload_too_large")


def test_no_connection_is_held_while_the_body_is_read(engine, member, path):
    connection_counts = set()

    class ObservedStream(io.BytesIO):
        def readinto(self, buffer):
            connection_counts.add(engine.pool.checkedout())
            return super().readinto(buffer)

    member.post(
        f"{path}/file",
        input_stream=ObservedStream(b"--b--\r\n"),
        content_type="multipart/form-data; boundary=b",
    )

    assert connection_counts == {0}


def test_a_refused_upload_leaves_no_file(outsider, path, upload_output, count_new_files):
    assert upload_output(outsider, path).status_code == 404
    assert count_new_files() == 0


def test_a_removed_member_cannot_download(owner, member, project, path, upload_output):
    upload_output(member, path, id=OUTPUT_ID)

    owner.delete(f"/projects/{project.id}/members/{member.user.id}")

    assert member.get(f"{OUTPUT_PATH}/file").status_code == 404


def test_only_an_editor_adds_an_output_to_a_task(owner, member, task_path, upload_output):
    assert upload_output(member, task_path).status_code == 403
    assert upload_output(owner, task_path).status_code == 201
    assert len(member.get(f"{task_path}/outputs").json["outputs"]) == 1


def test_a_member_cannot_delete_the_output_of_another(owner, member, path, upload_output):
    upload_output(owner, path, id=OUTPUT_ID)

    assert member.delete(OUTPUT_PATH).status_code == 403


@pytest.mark.parametrize("role", ["owner", "member"])
def test_the_author_or_the_owner_deletes_the_file(
    request, member, path, upload_output, count_new_files, role
):
    upload_output(member, path, id=OUTPUT_ID)

    assert request.getfixturevalue(role).delete(OUTPUT_PATH).status_code == 200
    assert count_new_files() == 0


@pytest.mark.parametrize(
    ("parent", "deleted"), [("task", "task"), ("deliverable", "deliverable"), ("task", "project")]
)
def test_files_are_deleted_with_what_holds_them(
    owner, project, path, task_path, upload_output, count_new_files, parent, deleted
):
    paths = {"task": task_path, "deliverable": path, "project": f"/projects/{project.id}"}
    upload_output(owner, paths[parent])
    assert count_new_files() == 1

    owner.delete(paths[deleted])

    assert count_new_files() == 0


def test_an_output_protects_its_deliverable_in_the_summary(
    owner, project, deliverable, path, upload_output
):
    upload_output(owner, path)

    summary = owner.get(f"/projects/{project.id}/summary").json

    assert summary["protectedDeliverableIds"] == [str(deliverable.id)]


def test_an_output_is_refused_at_the_limit(session, member, project, deliverable, path):
    fields = {"project_id": project.id, "deliverable_id": deliverable.id, "name": ""}
    session.add_all(Output(url="https://example.com/", **fields) for _ in range(MAX_OUTPUT_COUNT))
    session.commit()

    response = member.post(f"{path}/link", {"id": uuid4(), "url": "example.com"})

    assert get_error(response) == (409, "output_limit_exceeded")
