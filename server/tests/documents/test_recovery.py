import os
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete, select, update

from planloom.accounts.models import User
from planloom.clock import get_now
from planloom.documents.jobs import delete_abandoned_documents, recover_analyses, run_analysis
from planloom.documents.models import SourceDocument
from planloom.job_recovery import MAX_ATTEMPT_COUNT, hold_worker_lock
from planloom.storage_cleanup import delete_unreferenced_files
from tests.documents.uploads import start_analysis, upload_file


def get_past_time(**duration):
    return get_now() - timedelta(**duration)


@pytest.fixture
def update_documents(session):
    def set_values(**values):
        session.execute(update(SourceDocument).values(**values))
        session.commit()

    return set_values


@pytest.fixture
def lost_path(owner, job_queue):
    """The path of a document whose job message was lost."""
    path = start_analysis(owner)
    job_queue.messages.clear()
    return path


@pytest.fixture
def recover_document(app, owner, lost_path, update_documents, run_jobs):
    def run_recovery(**values):
        update_documents(**values)
        recover_analyses.run(app)
        run_jobs()
        return owner.get(lost_path).json

    return run_recovery


def test_lost_message_is_enqueued_again(recover_document):
    assert recover_document(updated_at=get_past_time(minutes=1))["status"] == "done"


def test_analysis_that_no_worker_takes_fails(recover_document):
    assert recover_document(updated_at=get_past_time(hours=1))["error"] == "engine_failed"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(1, "analyzing"), (5, "done")])
def test_connected_worker_keeps_its_attempt_until_the_time_limit(
    app, lost_path, recover_document, age_minutes, expected_status
):
    started_at = get_past_time(minutes=age_minutes)

    with app.app_context(), hold_worker_lock(UUID(lost_path.rpartition("/")[2])):
        document = recover_document(attempt_count=1, attempt_started_at=started_at)

    assert document["status"] == expected_status


def test_recovery_leaves_a_running_analysis_alone(app, owner, intercept_analysis, job_queue):
    intercept_analysis(lambda _: recover_analyses.run(app))
    path = start_analysis(owner)
    job_queue.messages.clear()

    run_analysis.run(app, UUID(path.rpartition("/")[2]))

    assert owner.get(path).json["status"] == "done"


def test_attempt_that_lost_its_lock_and_its_repetition_count_once(
    app, owner, intercept_analysis, run_jobs, monkeypatch
):
    def repeat_attempt(_report_stage):
        intercept_analysis(lambda _: None)
        recover_analyses.run(app)
        run_jobs()

    monkeypatch.setattr("planloom.job_recovery._is_worker_connected", lambda _: False)
    intercept_analysis(repeat_attempt)
    path = start_analysis(owner)

    run_jobs()

    assert owner.get(path).json["status"] == "done"
    assert owner.get("/account").json["summariesUsed"] == 1


def test_attempt_of_a_dead_worker_is_repeated(recover_document):
    document = recover_document(attempt_count=1, attempt_started_at=get_past_time(seconds=1))

    assert document["status"] == "done"


def test_analysis_fails_after_its_last_attempt(recover_document):
    document = recover_document(
        attempt_count=MAX_ATTEMPT_COUNT, attempt_started_at=get_past_time(minutes=5)
    )

    assert (document["status"], document["error"]) == ("failed", "timeout")


@pytest.mark.usefixtures("analyzed_path")
def test_only_old_uploads_without_a_summary_are_deleted(
    app, owner, update_documents, files_directory
):
    upload_file(owner, fileName="abandoned.pdf")
    update_documents(updated_at=get_past_time(days=2))
    upload_file(owner, fileName="recent.pdf")

    delete_abandoned_documents.run(app)

    documents = owner.get("/documents").json["documents"]
    assert [document["fileName"] for document in documents] == ["recent.pdf", "brief.pdf"]
    assert len(list(files_directory.iterdir())) == 2


@pytest.mark.usefixtures("analyzed_path")
def test_unsaved_document_of_a_deleted_account_is_deleted(app, session, files_directory):
    session.execute(delete(User))
    session.commit()

    delete_abandoned_documents.run(app)

    assert list(files_directory.iterdir()) == []


def write_old_file(path):
    path.parent.mkdir(exist_ok=True)
    path.touch()
    os.utime(path, (0, 0))


def test_only_old_unreferenced_files_are_deleted(app, owner, session, files_directory):
    upload_file(owner)
    storage_key = session.scalar(select(SourceDocument.storage_key))
    write_old_file(files_directory / storage_key)
    write_old_file(files_directory / "unreferenced")
    (files_directory / "uncommitted").touch()

    delete_unreferenced_files.run(app)

    assert {path.name for path in files_directory.iterdir()} == {storage_key, "uncommitted"}


def test_no_file_is_deleted_when_the_database_refers_to_none(app, files_directory):
    write_old_file(files_directory / "of-another-database")

    delete_unreferenced_files.run(app)

    assert (files_directory / "of-another-database").exists()
