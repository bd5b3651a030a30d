from uuid import uuid4

import pytest
from sqlalchemy import select

from planloom.analysis.pdf import MAX_FILE_SIZE_BYTES
from planloom.documents.models import SourceDocument
from tests.api_client import get_error
from tests.documents.uploads import get_summaries_used, upload_file
from tests.pdf_builder import BRIEF_TITLE


@pytest.mark.parametrize("mime_type", ["application/pdf", "application/octet-stream", "text/plain"])
def test_upload_accepts_any_reported_mime_type(owner, mime_type):
    response = upload_file(owner, mime_type=mime_type)

    assert (response.status_code, response.json["status"]) == (201, "uploaded")


def test_file_name_is_kept_as_text(owner):
    response = upload_file(owner, fileName=" ../Re\u0301sume\u0301 计划\x00.pdf ")

    assert response.json["fileName"] == "../Résumé 计划.pdf"


@pytest.mark.parametrize("file_name", ["2027", "null", '"brief"'])
def test_file_name_that_looks_like_json_is_kept(owner, file_name):
    assert upload_file(owner, fileName=file_name).json["fileName"] == file_name


def test_long_file_name_is_shortened_and_keeps_its_extension(owner):
    assert upload_file(owner, fileName="📄" * 300 + ".PDF").json["fileName"] == "📄" * 62 + ".PDF"


def test_repeated_upload_stores_one_file(owner, files_directory):
    document_id = str(uuid4())

    responses = [upload_file(owner, id=document_id) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert len(list(files_directory.iterdir())) == 1


def test_id_of_another_users_document_is_a_conflict(owner, outsider):
    document_id = upload_file(owner).json["id"]

    assert get_error(upload_file(outsider, id=document_id)) == (409, "id_conflict")


def test_file_of_exactly_the_limit_is_accepted(owner):
    assert upload_file(owner, bytes(MAX_FILE_SIZE_BYTES)).json["sizeBytes"] == MAX_FILE_SIZE_BYTES


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_oversized_file_is_refused_and_not_stored(owner, files_directory, excess_bytes):
    response = upload_file(owner, bytes(MAX_FILE_SIZE_BYTES + excess_bytes))

    assert get_error(response) == (413, "payload_too_large")
    assert not files_directory.exists()


@pytest.mark.parametrize("file_field", [{}, {"file": "text"}])
def test_form_without_a_file_is_refused(owner, file_field):
    form = {"id": str(uuid4()), "fileName": "brief.pdf", **file_field}

    assert get_error(owner.post("/documents", data=form)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("counter", "expected_code"),
    [("projects_created", "project_quota_exceeded"), ("summaries_used", "summary_quota_exceeded")],
)
def test_upload_needs_both_quotas(factory, counter, expected_code):
    client = factory.create_client(**{counter: 5})

    assert get_error(upload_file(client)) == (403, expected_code)


def test_uploads_are_rate_limited_per_account(owner, member):
    responses = [upload_file(owner, b"%PDF-") for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]
    assert upload_file(member, b"%PDF-").status_code == 201


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("POST", "/analyze"), ("POST", "/cancel"), ("PUT", "/summary")],
)
def test_only_the_uploader_reaches_a_document(outsider, analyzed_path, method, suffix):
    body = {"summary": {"title": "Changed"}} if method == "PUT" else None

    assert outsider.send_request(method, analyzed_path + suffix, body).status_code == 404


def test_list_has_the_callers_documents_newest_first(owner, outsider):
    for client, file_name in [(owner, "old.pdf"), (outsider, "other.pdf"), (owner, "new.pdf")]:
        upload_file(client, fileName=file_name)

    documents = owner.get("/documents").json["documents"]

    assert [document["fileName"] for document in documents] == ["new.pdf", "old.pdf"]


def test_edits_to_the_unsaved_summary_are_kept(owner, analyzed_path):
    owner.put(f"{analyzed_path}/summary", {"summary": {"title": "Room booking"}})

    assert owner.get(analyzed_path).json["summary"]["title"] == "Room booking"


def test_edits_leave_the_analyzed_summary_intact(owner, analyzed_path, session):
    owner.put(f"{analyzed_path}/summary", {"summary": {"title": "Room booking"}})

    assert session.scalar(select(SourceDocument.summary))["title"] == BRIEF_TITLE


def test_summary_cannot_be_supplied_without_an_analysis(owner):
    path = f"/documents/{upload_file(owner).json['id']}/summary"

    assert get_error(owner.put(path, {"summary": {"title": "Free"}})) == (422, "invalid_request")


def test_discarding_deletes_the_file_and_restores_no_quota(owner, analyzed_path, files_directory):
    owner.delete(analyzed_path)

    assert owner.get("/documents").json["documents"] == []
    assert list(files_directory.iterdir()) == []
    assert get_summaries_used(owner) == 1
