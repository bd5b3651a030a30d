from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import select

from planloom.activity.models import ActivityEvent
from planloom.projects.models import Member
from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.notifications.inbox import list_titles


@pytest.fixture(autouse=True)
def set_today(monkeypatch):
    monkeypatch.setattr("planloom.forecast.state.get_today", lambda time_zone: date(2027, 3, 15))


@pytest.fixture(autouse=True)
def task_ids(factory, project, member):
    """Two overdue tasks of two days each, both assigned to the member."""
    dates = {"start_date": date(2027, 3, 1), "due_date": date(2027, 3, 2)}
    tasks = [factory.create_task(project, assignee_id=member.user.id, **dates) for _ in range(2)]
    return [str(task.id) for task in tasks]


@pytest.fixture
def reschedules_path(project):
    return f"/projects/{project.id}/reschedules"


def find_reassigned_id(preview):
    [task_id] = [
        change["id"]
        for change in preview["changes"]
        if change["before"]["assigneeId"] != change["after"]["assigneeId"]
    ]
    return task_id


def test_preview_has_both_finish_dates_and_changes_nothing(get_preview, load_cards):
    cards = load_cards()

    preview = get_preview()

    assert (preview["previousFinishDate"], preview["finishDate"]) == ("2027-03-16", "2027-03-18")
    assert load_cards() == cards


def test_applying_writes_the_previewed_dates(get_preview, apply_reschedule, load_cards):
    expected = {change["id"]: change["after"]["dueDate"] for change in get_preview()["changes"]}

    apply_reschedule()

    assert {task_id: card["dueDate"] for task_id, card in load_cards().items()} == expected
    assert get_preview()["changes"] == []


def test_rebalancing_gives_work_to_a_free_member(session, owner, apply_reschedule, get_preview):
    apply_reschedule(rebalance=True)

    event = session.scalars(select(ActivityEvent)).one()
    assert event.payload["taskCountsByAssigneeId"] == {str(owner.user.id): 1}
    assert get_preview()["finishDate"] == "2027-03-16"


def test_only_the_owner_reschedules(member, project, reschedules_path, apply_reschedule):
    responses = [
        member.get(f"/projects/{project.id}/reschedule-preview"),
        member.post(reschedules_path, {"version": ""}),
        member.post(apply_reschedule()),
    ]

    assert [get_error(response) for response in responses] == [(403, "forbidden")] * 3


def test_preview_is_refused_after_a_task_changed(
    owner, task_ids, reschedules_path, get_preview, load_cards
):
    version = get_preview()["version"]
    owner.patch(f"/tasks/{task_ids[0]}", {"status": "done"})
    cards = load_cards()

    response = owner.post(reschedules_path, {"version": version})

    assert get_error(response) == (409, "reschedule_outdated")
    assert load_cards() == cards


def test_concurrent_retries_apply_once(session, owner, reschedules_path, get_preview):
    body = {"id": uuid4(), "version": get_preview()["version"]}

    responses = run_concurrently([lambda: owner.post(reschedules_path, body)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert session.scalars(select(ActivityEvent.type)).all() == ["project_rescheduled"]


def test_reschedule_is_undoable_until_it_is_undone(owner, get_preview, apply_reschedule):
    undo_path = apply_reschedule()
    assert get_preview()["undoable"]["rescheduleId"] in undo_path

    owner.post(undo_path)

    assert get_preview()["undoable"] is None


@pytest.mark.parametrize(
    "edit", [{"dueDate": "2027-04-01"}, {"assigneeId": None}, {"status": "done"}]
)
def test_undo_keeps_a_task_that_changed_since(owner, task_ids, apply_reschedule, load_cards, edit):
    original_cards = load_cards()
    undo_path = apply_reschedule()
    edited_id, other_id = task_ids
    owner.patch(f"/tasks/{edited_id}", edit)
    edited_card = load_cards()[edited_id]

    assert owner.post(undo_path).json["skippedCount"] == 1
    assert load_cards() == {edited_id: edited_card, other_id: original_cards[other_id]}


def test_undo_leaves_a_started_task_with_its_new_assignee(
    owner, get_preview, apply_reschedule, load_cards
):
    task_id = find_reassigned_id(get_preview(rebalance=True))
    undo_path = apply_reschedule(rebalance=True)
    owner.patch(f"/tasks/{task_id}", {"status": "in_progress"})

    owner.post(undo_path)

    assert load_cards()[task_id]["assigneeId"] == str(owner.user.id)


def test_undo_assigns_nothing_to_a_removed_member(
    session, owner, member, project, get_preview, apply_reschedule, load_cards
):
    task_id = find_reassigned_id(get_preview(rebalance=True))
    undo_path = apply_reschedule(rebalance=True)
    session.delete(session.get(Member, (project.id, member.user.id)))
    session.commit()

    owner.post(undo_path)

    assert load_cards()[task_id]["assigneeId"] == str(owner.user.id)


def test_repeating_an_undo_records_one_event(session, owner, apply_reschedule):
    undo_path = apply_reschedule()

    assert [owner.post(undo_path).status_code for _ in range(2)] == [200, 200]
    assert len(session.scalars(select(ActivityEvent)).all()) == 2


def test_only_the_latest_reschedule_can_be_undone(owner, apply_reschedule):
    first_undo_path = apply_reschedule()
    apply_reschedule(rebalance=True)

    assert get_error(owner.post(first_undo_path)) == (409, "reschedule_outdated")


def test_only_a_reassigned_task_notifies(owner, member, apply_reschedule):
    undo_path = apply_reschedule(rebalance=True)
    assert list_titles(member) == []

    owner.post(undo_path)

    assert list_titles(member) == ["Maya assigned you a task"]
