from datetime import date, timedelta

import pytest

from planloom.notifications.delivery import deliver_notifications
from planloom.notifications.reminders import MAX_LOCAL_REMINDER_COUNT, create_due_reminders
from planloom.tasks.models import TaskStatus
from tests.concurrency import run_concurrently
from tests.notifications.inbox import list_items, list_titles, set_switch

DUE_DATE = date(2027, 3, 15)

pytestmark = pytest.mark.usefixtures("set_time")


@pytest.fixture
def run_reminders(app, set_time):
    def run_job(time):
        set_time(time)
        create_due_reminders.run(app)

    return run_job


@pytest.fixture
def task(factory, member, project):
    return factory.create_task(project, assignee_id=member.user.id, due_date=DUE_DATE)


def list_kinds(client):
    return [item["kind"] for item in list_items(client)]


def list_local_reminders(client):
    return client.get("/local-reminders").json["reminders"]


@pytest.mark.parametrize(
    ("time_zone", "first_hour", "second_hour"),
    [
        # Daylight saving time starts there on 14 March.
        ("America/Los_Angeles", "2027-03-14 15", "2027-03-15 15"),
        ("Pacific/Auckland", "2027-03-13 19", "2027-03-14 19"),
    ],
)
def test_reminders_fire_at_nine_in_the_zone_of_the_assignee(
    member, task, run_reminders, time_zone, first_hour, second_hour
):
    member.patch("/account", {"timeZone": time_zone})
    kinds = []

    for hour in (first_hour, second_hour):
        for time in (f"{hour}:59", f"{hour[:-2]}{int(hour[-2:]) + 1}:00"):
            run_reminders(time)
            kinds.append(list_kinds(member))

    assert kinds == [[], ["due_tomorrow"], ["due_tomorrow"], ["due_today", "due_tomorrow"]]


@pytest.mark.parametrize(("has_device", "expected"), [(True, (1, 0)), (False, (0, 1))])
def test_two_workers_remind_an_assigned_owner_once(
    app, factory, owner, project, gateway, sent_mail, set_time, run_jobs, has_device, expected
):
    factory.create_task(project, assignee_id=owner.user.id, due_date=DUE_DATE)
    token = gateway.register_device(owner) if has_device else "none"
    set_time("2027-03-15 09:00")

    run_concurrently([lambda: create_due_reminders.run(app)] * 2)
    run_concurrently([lambda: deliver_notifications.run(app)] * 2)
    run_jobs()

    assert list_titles(owner) == ["Due today"]
    assert (len(gateway.take_pushes(token)), len(sent_mail)) == expected


@pytest.mark.parametrize(
    ("time", "expected"), [("2027-03-15 17:30", ["due_today"]), ("2027-03-16 09:00", [])]
)
def test_only_a_current_reminder_is_caught_up(member, task, run_reminders, time, expected):
    run_reminders(time)

    assert list_kinds(member) == expected


def test_reminder_that_outlived_its_day_is_not_delivered(
    member, task, run_reminders, set_time, run_jobs, sent_mail
):
    run_reminders("2027-03-15 09:00")
    set_time("2027-03-16 08:00")

    run_jobs()

    assert list_titles(member) == ["Deadline reached"]
    assert sent_mail == []


def test_task_created_after_nine_waits_for_the_next_reminder(
    factory, owner, project, set_time, run_reminders
):
    set_time("2027-03-14 15:00")
    factory.create_task(project, due_date=DUE_DATE)

    run_reminders("2027-03-14 15:01")
    run_reminders("2027-03-15 09:00")

    assert list_kinds(owner) == ["due_today"]


def test_new_due_date_reminds_again(owner, member, task, run_reminders):
    run_reminders("2027-03-15 09:00")
    owner.patch(f"/tasks/{task.id}", {"dueDate": "2027-03-20"})

    run_reminders("2027-03-20 09:00")

    assert list_kinds(member) == ["due_today", "due_today"]


def test_done_task_and_archived_project_remind_nobody(factory, owner, project, run_reminders):
    factory.create_task(project, due_date=DUE_DATE, status=TaskStatus.DONE)
    factory.create_task(factory.create_project(owner.user, archived=True), due_date=DUE_DATE)

    assert list_local_reminders(owner) == []
    run_reminders("2027-03-15 09:00")
    assert list_items(owner) == []


def test_switch_stops_both_kinds_of_reminder(member, task, run_reminders):
    set_switch(member, "deadline", False)

    assert list_local_reminders(member) == []
    run_reminders("2027-03-15 09:00")
    assert list_items(member) == []


def test_local_reminders_are_the_future_ones_in_the_zone_of_the_user(member, task, set_time):
    member.patch("/account", {"timeZone": "Europe/Berlin"})
    set_time("2027-03-14 12:00")

    [reminder] = list_local_reminders(member)

    assert (reminder["title"], reminder["remindAt"]) == ("Due today", "2027-03-15T09:00:00+01:00")
    assert reminder["target"]["targetId"] == str(task.id)


def test_local_reminders_are_limited_to_the_earliest(factory, owner, project):
    for day_count in reversed(range(35)):
        factory.create_task(project, due_date=DUE_DATE + timedelta(days=2 * day_count))

    days = [reminder["remindAt"][:10] for reminder in list_local_reminders(owner)]

    assert days == [
        str(DUE_DATE + timedelta(days=index - 1)) for index in range(MAX_LOCAL_REMINDER_COUNT)
    ]


def test_server_with_a_gateway_lists_no_local_reminder(member, task, gateway):
    assert list_local_reminders(member) == []
