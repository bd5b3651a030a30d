import pytest
from sqlalchemy import select

from planloom.notifications.delivery import BATCH_SIZE, deliver_notifications
from planloom.push.models import PushDevice
from tests.api_client import get_error
from tests.notifications.inbox import list_items


def test_each_device_gets_the_payload_of_its_platform(
    factory, member, project, gateway, assign_task, run_jobs, sent_mail
):
    ios_token = gateway.register_device(member)
    android_token = gateway.register_device(factory.sign_in(member.user), platform="android")

    task_id = assign_task()
    run_jobs()

    [body] = gateway.request_bodies
    ios, android = sorted(body["notifications"], key=lambda item: item["platform"])
    target = {
        "id": list_items(member)[0]["id"],
        "kind": "task_assigned",
        "projectId": str(project.id),
        "targetId": str(task_id),
    }
    assert (ios["tokens"], ios["topic"], ios["push_type"]) == ([ios_token], "app.planloom", "alert")
    assert (android["tokens"], android.get("topic")) == ([android_token], None)
    assert ios["data"] == android["data"] == {"body": target}
    assert ios["message"] == "Build the dock API\nRiverside Bike Share"
    assert gateway.authorization == "Bearer gateway-token"
    assert sent_mail == []


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_dead_token_is_deleted_and_the_user_is_mailed(
    session, owner, member, gateway, assign_task, run_jobs, sent_mail, platform
):
    owner_token = gateway.register_device(owner)
    gateway.register_device(member, "unregistered", platform)

    assign_task()
    run_jobs()

    assert session.scalars(select(PushDevice.token)).all() == [owner_token]
    assert len(sent_mail) == 1


def test_unrecognized_error_keeps_the_token(session, member, gateway, assign_task, run_jobs):
    token = gateway.register_device(member, "rejected")

    assign_task()
    run_jobs()

    assert session.scalars(select(PushDevice.token)).all() == [token]


@pytest.mark.parametrize(("is_failing", "expected"), [(False, (1, 0)), (True, (0, 1))])
def test_failed_push_is_retried_and_finally_mailed(
    set_time, app, member, gateway, assign_task, run_jobs, sent_mail, is_failing, expected
):
    token = gateway.register_device(member)
    gateway.is_failing = True
    assign_task()
    run_jobs()
    assert sent_mail == []

    gateway.is_failing = is_failing
    set_time("2027-03-01 00:06")
    deliver_notifications.run(app)
    run_jobs()

    assert (len(gateway.take_pushes(token)), len(sent_mail)) == expected


def test_large_backlog_respects_the_request_limit(factory, member, gateway, assign_task, run_jobs):
    tokens = [gateway.register_device(factory.sign_in(member.user)) for _ in range(26)]
    for _ in range(4):
        assign_task()

    run_jobs()

    assert [len(body["notifications"]) for body in gateway.request_bodies] == [BATCH_SIZE, 4]
    assert {len(gateway.take_pushes(token)) for token in tokens} == {4}


def test_signing_out_removes_the_token(member, gateway, assign_task, run_jobs):
    gateway.register_device(member)
    member.post("/auth/logout")

    assign_task()
    run_jobs()

    assert gateway.request_bodies == []


def test_token_moves_to_the_next_user_of_the_device(
    member, outsider, gateway, assign_task, run_jobs
):
    token = gateway.register_device(member)
    outsider.put("/push-token", {"platform": "ios", "token": token})

    assign_task()
    run_jobs()

    assert gateway.take_pushes(token) == []


def test_new_token_replaces_the_old_one(session, member, gateway):
    gateway.register_device(member)
    token = gateway.register_device(member)

    assert session.scalars(select(PushDevice.token)).all() == [token]


@pytest.mark.parametrize("token", ["", "two words", "a" * 1025])
def test_malformed_token_is_refused(member, token):
    assert get_error(member.put("/push-token", {"platform": "ios", "token": token}))[0] == 422
