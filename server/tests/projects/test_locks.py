"""Requests that wait for a project's lock while another transaction holds it."""

import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import delete, select, text, update

from planloom.accounts.models import User
from planloom.billing.jobs import refresh_subscription
from planloom.billing.models import Subscription
from planloom.billing.purchases import Store
from planloom.projects.models import Member, Project
from planloom.tasks.models import Task
from tests.api_client import get_error
from tests.billing.conftest import shared_stores, stores  # noqa: F401

WAIT_TIMEOUT_SECONDS = 20
COUNT_WAITING_REQUESTS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def send_during_change(engine, session, project):
    """Start the requests in order, and commit statement once all of them wait for a lock."""

    def wait_until_blocked(request_count):
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            while connection.scalar(COUNT_WAITING_REQUESTS) < request_count:
                assert time.monotonic() < deadline, f"Request {request_count} waits for no lock"
                time.sleep(0.01)

    def send_requests(statement, *senders):
        session.execute(
            update(Project).filter_by(id=project.id).values(revision=Project.revision + 1)
        )
        session.execute(statement)
        with ThreadPoolExecutor() as executor:
            futures = []
            try:
                for send_request in senders:
                    futures.append(executor.submit(send_request))
                    wait_until_blocked(len(futures))
            finally:
                session.commit()
        return [future.result() for future in futures]

    return send_requests


@pytest.fixture
def move_task(factory, project, member):
    task = factory.create_task(project, assignee_id=member.user.id)
    return partial(member.patch, f"/tasks/{task.id}", {"status": "review"})


def test_waiting_move_sees_a_reassignment(send_during_change, move_task, owner):
    [response] = send_during_change(update(Task).values(assignee_id=owner.user.id), move_task)

    assert get_error(response) == (403, "forbidden")


def test_waiting_move_sees_a_deletion(send_during_change, move_task):
    [response] = send_during_change(delete(Task), move_task)

    assert get_error(response) == (404, "not_found")


def test_waiting_move_sees_a_removal(send_during_change, move_task, member):
    [response] = send_during_change(delete(Member).filter_by(user_id=member.user.id), move_task)

    assert get_error(response) == (404, "not_found")


def test_account_deletion_and_rename_do_not_deadlock(send_during_change, member):
    responses = send_during_change(
        update(Project).values(name="Harbor Bikes"),
        partial(member.delete, "/account"),
        partial(member.patch, "/account", {"displayName": "Tom Berg"}),
    )

    assert [response.status_code for response in responses] == [204, 404]


def test_account_deletion_and_purchase_do_not_deadlock(request, send_during_change, member):
    driver = request.getfixturevalue("stores")
    purchase = driver.subscribe(Store.APP_STORE, member)

    responses = send_during_change(
        update(Project).values(name="Harbor Bikes"),
        partial(member.delete, "/account"),
        partial(driver.submit_purchase, member, purchase),
    )

    assert [response.status_code for response in responses] == [204, 404]


def test_account_deletion_and_subscription_lookup_do_not_deadlock(
    request, app, session, send_during_change, member
):
    request.getfixturevalue("stores").subscribe(Store.APP_STORE, member)

    response, _ = send_during_change(
        update(Project).values(name="Harbor Bikes"),
        partial(member.delete, "/account"),
        partial(refresh_subscription.run, app, session.scalar(select(Subscription.id))),
    )

    assert response.status_code == 204


def test_adding_a_friend_during_their_deletion_is_refused(
    send_during_change, factory, owner, outsider
):
    factory.create_friendship(owner.user, outsider.user)
    path = f"/projects/{factory.create_project(owner.user).id}/members"

    [response] = send_during_change(
        delete(User).filter_by(id=outsider.user.id),
        partial(owner.patch, path, {"added": [{"userId": outsider.user.id}]}),
    )

    assert get_error(response) == (409, "not_friend")
