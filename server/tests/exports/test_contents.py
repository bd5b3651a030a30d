import io
import json
import re
from pathlib import Path
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from planloom.database import Base
from planloom.exports import records
from planloom.schema import Schema
from tests import project_work as work
from tests.documents.uploads import upload_file

FORMAT_DOCUMENT = Path(__file__).parents[3] / "docs" / "export.md"


@pytest.fixture
def project_id(owner, member, run_jobs):
    """A project of owner in which member has worked."""
    project_id = work.create_project_from_brief(owner, run_jobs, "Vélos du Rhône")
    work.add_member(owner, project_id, member, skills="Paint")
    work.work_on_task(member, project_id, owner, comment="is it dry?", file_content=b"photo")
    work.create_row(owner, f"/projects/{project_id}/tasks", title="Order the locks")
    work.create_row(owner, f"/projects/{project_id}/announcements", body="We open in May")
    return project_id


def list_values(rows, name):
    return [row[name] for row in rows]


def test_account_export_holds_the_user_and_their_friendships(
    owner, member, project_id, download_export
):
    export = download_export(owner).json

    assert (export["format"], export["version"]) == ("planloom-export", 1)
    assert export["user"]["email"] == owner.user.email
    assert list_values(export["friendships"], "addresseeId") == [str(member.user.id)]
    assert list_values(export["people"], "displayName") == ["Maya Okafor", "Tom Lindqvist"]


def test_account_export_holds_an_owned_projects_records(owner, project_id, download_export):
    [project] = download_export(owner).json["projects"]

    task = project["tasks"][0]
    assert project["name"] == project["summary"]["title"] == "Vélos du Rhône"
    assert list_values(project["tasks"], "title") == ["Paint the docks", "Order the locks"]
    assert task["techSteps"] == [{"text": "Buy paint", "done": False}]
    assert [task["sprintId"]] == list_values(project["sprints"], "id")
    assert task["deliverableIds"][0] in list_values(project["deliverables"], "id")
    assert list_values(project["comments"], "body") == [
        "@Maya Okafor is it dry?",
        "@Tom Lindqvist thank you",
    ]
    assert list_values(project["announcements"], "body") == ["We open in May"]
    assert list_values(project["outputs"], "url") == ["https://example.com/docks", None]
    assert project["activity"][0]["type"] == "project_created"


def test_project_export_equals_that_part_of_the_account_export(
    owner, member, project_id, download_export
):
    export = download_export(member, projectId=project_id).json

    assert export["projects"] == download_export(owner).json["projects"]
    assert "user" not in export


def test_member_exports_only_their_own_work_in_another_project(member, project_id, download_export):
    export = download_export(member).json

    contributions = export["contributions"]
    assert export["projects"] == contributions["announcements"] == []
    assert list_values(contributions["projects"], "name") == ["Vélos du Rhône"]
    assert list_values(contributions["members"], "skills") == ["Paint"]
    assert list_values(contributions["tasks"], "title") == ["Paint the docks"]
    assert list_values(contributions["comments"], "body") == ["@Maya Okafor is it dry?"]
    assert set(list_values(contributions["activity"], "actorId")) == {str(member.user.id)}


def test_former_member_exports_their_comments_but_no_tasks(
    owner, member, project_id, download_export
):
    owner.delete(f"/projects/{project_id}/members/{member.user.id}")

    contributions = download_export(member).json["contributions"]

    assert contributions["projects"] == contributions["tasks"] == []
    assert len(contributions["comments"]) == 1


def test_export_holds_no_secret_and_no_other_email(
    session, owner, member, project_id, download_export
):
    owner.put(f"/projects/{project_id}/invite")
    owner.put("/push-token", {"platform": "ios", "token": "ab" * 32})

    text = download_export(owner).text

    secret_columns = [
        column
        for table in Base.metadata.tables.values()
        for column in table.columns
        if re.search("hash|token|secret|^code$|^storage_key$", column.name)
    ]
    secrets = {value for column in secret_columns for value in session.scalars(select(column))}
    assert {"ab" * 32, owner.user.password_hash} < secrets
    assert [value for value in {*secrets, member.user.email} if value and value in text] == []


def test_zip_holds_the_json_and_each_upload_at_its_path(owner, project_id, download_export):
    task_id = work.create_row(owner, f"/projects/{project_id}/tasks", title="Report")
    work.upload_output(owner, f"/tasks/{task_id}", b"same name")
    upload_file(owner, b"unsaved brief")

    archive = ZipFile(io.BytesIO(download_export(owner, format="zip").data))

    json_name, *upload_names = archive.namelist()
    export = json.loads(archive.read(json_name))
    [project] = export["projects"]
    rows = [*project["documents"], *export["unsavedDocuments"], *project["outputs"][1:]]
    assert list_values(rows, "zipPath") == upload_names
    assert [archive.read(name) for name in upload_names[1:]] == [
        b"unsaved brief",
        b"photo",
        b"same name",
    ]


def test_zip_omits_a_file_that_was_deleted_meanwhile(owner, files_directory, download_export):
    upload_file(owner)
    next(files_directory.iterdir()).unlink()

    archive = ZipFile(io.BytesIO(download_export(owner, format="zip").data))

    assert [Path(name).suffix for name in archive.namelist()] == [".json"]


def test_every_field_is_documented():
    documented_names = set(
        re.findall(r"\w+", " ".join(re.findall("`(.+?)`", FORMAT_DOCUMENT.read_text())))
    )
    record_classes = [
        value
        for value in vars(records).values()
        if isinstance(value, type) and issubclass(value, Schema)
    ]

    field_names = {
        name
        for record_class in record_classes
        for name in record_class.model_json_schema(mode="serialization")["properties"]
    }

    assert field_names - documented_names == set()
