from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select

from dev.fake_language_model import MODEL_NAME, FakeLanguageModel
from planloom.analysis.schemas import AnalysisStage
from planloom.documents.models import SourceDocument
from planloom.engines import EngineSettings, create_engines
from planloom.projects.models import Project
from tests import pdf_builder
from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.documents.uploads import get_summaries_used, start_analysis, upload_file

BRIEF = pdf_builder.build_brief()


def call_in_thread(function):
    """Send a request from inside a job, without sharing the job's application context."""
    with ThreadPoolExecutor(1) as executor:
        return executor.submit(function).result()


def test_analysis_gives_a_cited_summary_and_counts_once(owner, analyzed_path):
    document = owner.get(analyzed_path).json

    assert (document["status"], document["pages"]) == ("done", 1)
    assert [(item["text"], item["page"]) for item in document["summary"]["goals"]] == [
        (text, 1) for text in pdf_builder.BRIEF_SECTIONS["Goals"]
    ]
    assert get_summaries_used(owner) == 1


def test_analyzing_a_finished_document_again_counts_nothing(owner, analyzed_path, run_jobs):
    response = owner.post(f"{analyzed_path}/analyze")
    run_jobs()

    assert response.json["status"] == "done"
    assert get_summaries_used(owner) == 1


def test_message_delivered_to_two_workers_counts_once(app, owner, job_queue):
    start_analysis(owner)
    job_queue.messages.append(job_queue.messages[0])

    run_concurrently([partial(job_queue.run_next_job, app)] * 2)

    assert get_summaries_used(owner) == 1


def test_stage_is_visible_while_the_analysis_runs(owner, intercept_analysis, run_jobs):
    path = start_analysis(owner)
    documents = []
    intercept_analysis(lambda _: documents.append(call_in_thread(lambda: owner.get(path).json)))

    run_jobs()

    assert [(row["status"], row["stage"]) for row in documents] == [("analyzing", "matching_pages")]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(pdf_builder.build_scan(3), "no_text", id="scan"),
        pytest.param(pdf_builder.encrypt_pdf(BRIEF), "password_required", id="password"),
        pytest.param(BRIEF[: len(BRIEF) // 2], "damaged", id="truncated"),
        pytest.param(b"PK\x03\x04 a Word file", "not_pdf", id="other format"),
        pytest.param(b"", "not_pdf", id="empty"),
        pytest.param(pdf_builder.build_scan(61), "too_many_pages", id="61 pages"),
    ],
)
def test_unreadable_file_gives_its_cause_and_uses_no_quota(
    owner, run_jobs, content, expected_error
):
    path = start_analysis(owner, content)
    run_jobs()

    document = owner.get(path).json
    assert (document["status"], document["error"]) == ("failed", expected_error)
    assert get_summaries_used(owner) == 0


def test_pdf_with_only_an_owner_password_is_read(owner, run_jobs):
    path = start_analysis(owner, pdf_builder.encrypt_pdf(BRIEF, user_password=""))
    run_jobs()

    assert owner.get(path).json["title"] == pdf_builder.BRIEF_TITLE


def test_partly_scanned_pdf_names_the_pages_without_text(owner, run_jobs):
    path = start_analysis(owner, pdf_builder.merge_pdfs(BRIEF, pdf_builder.build_scan(2)))
    run_jobs()

    assert owner.get(path).json["pagesWithoutText"] == [2, 3]


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [(SoftTimeLimitExceeded(), "timeout"), (KeyError("font"), "engine_failed")],
)
def test_interrupted_analysis_fails(owner, intercept_analysis, run_jobs, error, expected_error):
    def raise_error(_report_stage):
        raise error

    intercept_analysis(raise_error)
    path = start_analysis(owner)
    run_jobs()

    assert owner.get(path).json["error"] == expected_error


def test_model_that_returns_only_malformed_json_fails_the_job(owner, replace_services, run_jobs):
    with FakeLanguageModel() as model:
        model.replies = ['{"title": "Harbor", "goals": [{"text": ']
        settings = EngineSettings(llm_base_url=model.base_url, llm_model=MODEL_NAME)
        replace_services(engines=create_engines(settings))
        path = start_analysis(owner)
        run_jobs()

    document = owner.get(path).json
    assert len(model.requests) > 1
    assert (document["error"], document["summary"]) == ("engine_failed", None)
    assert get_summaries_used(owner) == 0


def test_retry_after_a_failure_can_succeed(owner, intercept_analysis, run_jobs):
    intercept_analysis(lambda _: 1 / 0)
    path = start_analysis(owner)
    run_jobs()
    intercept_analysis(lambda _: None)

    owner.post(f"{path}/analyze")
    run_jobs()

    document = owner.get(path).json
    assert (document["status"], document["error"]) == ("done", None)


def test_canceling_a_waiting_analysis_uses_no_quota(owner, run_jobs):
    path = start_analysis(owner)

    owner.post(f"{path}/cancel")
    run_jobs()

    assert owner.get(path).status_code == 404
    assert get_summaries_used(owner) == 0


@pytest.mark.parametrize("has_later_stage", [True, False])
def test_canceling_a_running_analysis_uses_no_quota(
    owner, intercept_analysis, run_jobs, has_later_stage
):
    def cancel_analysis(report_stage):
        call_in_thread(lambda: owner.post(f"{path}/cancel"))
        if has_later_stage:
            report_stage(AnalysisStage.MATCHING_PAGES)

    path = start_analysis(owner)
    intercept_analysis(cancel_analysis)
    run_jobs()

    assert get_summaries_used(owner) == 0


def test_canceling_too_late_keeps_the_summary(owner, analyzed_path):
    assert get_error(owner.post(f"{analyzed_path}/cancel")) == (409, "analysis_finished")
    assert owner.get(analyzed_path).json["status"] == "done"


def test_ten_parallel_analyses_at_four_of_five_give_one_summary(app, factory, job_queue):
    client = factory.create_client(summaries_used=4)
    for _ in range(10):
        start_analysis(client, BRIEF)

    run_concurrently([partial(job_queue.run_next_job, app)] * 10)

    documents = client.get("/documents").json["documents"]
    assert Counter((row["status"], row["error"]) for row in documents) == {
        ("done", None): 1,
        ("failed", "summary_quota_exceeded"): 9,
    }
    assert get_summaries_used(client) == 5


def test_analysis_is_refused_once_the_quota_is_used(factory, run_jobs):
    client = factory.create_client(summaries_used=4)
    document_id = upload_file(client).json["id"]
    start_analysis(client)
    run_jobs()

    response = client.post(f"/documents/{document_id}/analyze")

    assert get_error(response) == (403, "summary_quota_exceeded")


def create_project(client, document_path):
    document = client.get(document_path).json
    summary = document.get("summary") or {"title": "Harbor"}
    body = {"id": uuid4(), "summary": summary, "documentId": document_path.split("/")[-1]}
    return client.post("/projects", body)


def test_project_receives_the_work_items_of_its_document(owner, analyzed_path, session):
    work_items = [{"text": "Send a reminder", "page": 1, "parentText": ""}]
    session.scalars(select(SourceDocument)).one().work_items = work_items
    session.commit()

    create_project(owner, analyzed_path)

    assert session.scalar(select(Project.work_items)) == work_items


def test_saved_summary_names_its_source(owner, analyzed_path):
    project_id = create_project(owner, analyzed_path).json["id"]

    source = owner.get(f"/projects/{project_id}/summary").json["source"]

    assert source == {"fileName": "brief.pdf", "pages": 1, "pagesWithoutText": []}


def test_document_creates_only_one_project(owner, analyzed_path):
    create_project(owner, analyzed_path)

    assert owner.get("/documents").json["documents"] == []
    assert create_project(owner, analyzed_path).status_code == 404
    assert owner.get("/account").json["projectsCreated"] == 1


def test_project_cannot_use_another_users_document(outsider, analyzed_path):
    assert create_project(outsider, analyzed_path).status_code == 404


def test_project_cannot_use_an_unfinished_analysis(owner):
    assert get_error(create_project(owner, start_analysis(owner))) == (422, "invalid_request")
