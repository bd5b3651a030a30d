"""A deletion holds the user's exclusive lock, so whatever runs beside it can form a deadlock."""

import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import text

from planloom.accounts import deletion
from planloom.clock import get_now, get_today
from planloom.notifications import reminders
from planloom.notifications.delivery import deliver_notifications
from tests import project_work as work
from tests.notifications.inbox import list_items

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until_done_or_blocked(future, engine):
    while not future.done():
        with engine.connect() as connection:
            if connection.scalar(COUNT_LOCK_WAITS):
                return
        time.sleep(0.01)


@pytest.fixture
def delete_during_job(app, engine, monkeypatch):
    """Start a job once the deletion has its locks, and return the deletion's status code."""

    def delete_account(client, job):
        futures = []
        end_sessions = deletion.end_sessions

        def start_job_and_end_sessions(*conditions):
            futures.append(executor.submit(job.run, app))
            wait_until_done_or_blocked(futures[0], engine)
            end_sessions(*conditions)

        monkeypatch.setattr(deletion, "end_sessions", start_job_and_end_sessions)
        with ThreadPoolExecutor() as executor:
            response = client.delete("/account")
        futures[0].result()
        return response.status_code

    return delete_account


def test_reminder_job_skips_the_deleted_user(
    factory, owner, member, project, delete_during_job, monkeypatch
):
    monkeypatch.setattr(reminders, "get_reminder_time", lambda *_: get_now() - timedelta(minutes=1))
    for client in (owner, member):
        factory.create_task(
            project,
            assignee_id=client.user.id,
            due_date=get_today("UTC"),
            created_at=get_now() - timedelta(days=1),
        )

    assert delete_during_job(member, reminders.create_due_reminders) == 204
    assert [item["kind"] for item in list_items(owner)] == ["due_today"]


def test_delivery_job_skips_the_deleted_user(
    owner, member, project, delete_during_job, run_jobs, sent_mail
):
    work.create_row(owner, f"/projects/{project.id}/tasks", title="Sand", assigneeId=member.user.id)

    assert delete_during_job(member, deliver_notifications) == 204
    run_jobs()
    assert sent_mail == []
