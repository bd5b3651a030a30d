from datetime import timedelta

import pytest

from planloom.clock import get_now
from tests.api_client import get_error, receive_events


def get_past_time(minutes):
    return get_now() - timedelta(minutes=minutes)


def send_move(client, task, status, **fields):
    return client.patch(f"/tasks/{task.id}", {"status": status, "updatedAt": get_now(), **fields})


def get_status(client, task):
    return client.get(f"/tasks/{task.id}").json["status"]


def test_move_reaches_a_teammate_as_the_same_change(task, member, owner):
    socket = owner.connect_socket()

    response = send_move(member, task, "in_progress")

    assert response.json["tasks"][0]["status"] == "in_progress"
    assert receive_events(socket, "project.changed") == [response.json]


def test_move_records_both_statuses(task, member, list_activity):
    send_move(member, task, "review")

    payload = {"title": task.title, "fromStatus": "todo", "toStatus": "review"}
    assert list_activity() == [("task_moved", payload)]


def test_ten_quick_moves_on_a_board_of_80_keep_their_drop_order(
    factory, project, owner, list_column
):
    tasks = [factory.create_task(project, f"Task {index}") for index in range(80)]
    moved_tasks = tasks[::-8]

    for task in moved_tasks:
        send_move(owner, task, "review")

    assert list_column("review") == [task.title for task in moved_tasks]


def test_locked_task_cannot_leave_todo_and_names_its_blocker(factory, project, owner):
    finished = factory.create_task(project, "Finished", status="done")
    blocker = factory.create_task(project, "Blocker", status="in_progress")
    task = factory.create_task(project, depends_on=[finished, blocker])

    response = send_move(owner, task, "in_progress")

    assert get_error(response) == (409, "task_locked")
    assert response.json["details"] == {"taskId": str(blocker.id), "title": "Blocker"}


def test_finishing_the_dependency_unlocks_the_task(factory, project, owner):
    blocker = factory.create_task(project)
    task = factory.create_task(project, depends_on=[blocker])
    send_move(owner, blocker, "done")

    assert send_move(owner, task, "in_progress").status_code == 200


def test_reopening_the_dependency_locks_the_task_again(factory, project, owner):
    blocker = factory.create_task(project, status="done")
    task = factory.create_task(project, depends_on=[blocker])
    send_move(owner, blocker, "review")

    assert get_error(send_move(owner, task, "in_progress")) == (409, "task_locked")


def test_started_task_reaches_done_although_its_dependency_reopened(factory, project, owner):
    blocker = factory.create_task(project)
    task = factory.create_task(project, depends_on=[blocker], status="in_progress")

    assert send_move(owner, task, "done").status_code == 200


def test_locked_task_is_reordered_without_an_activity_event(
    factory, project, owner, list_column, list_activity
):
    blocker = factory.create_task(project, "Blocker")
    task = factory.create_task(project, "Locked", depends_on=[blocker])

    send_move(owner, task, "todo", position=0)

    assert (list_column("todo"), list_activity()) == (["Locked", "Blocker"], [])


def test_repeated_drops_into_one_gap_keep_their_order(factory, project, owner, list_column):
    factory.create_task(project, "First", status="done", position=1)
    factory.create_task(project, "Last", status="done", position=2)
    tasks = [factory.create_task(project, f"Task {index}") for index in range(60)]
    positions = {"First": 1, "Last": 2}

    for task in tasks:
        first_position, second_position = sorted(positions.values())[:2]
        change = send_move(owner, task, "done", position=(first_position + second_position) / 2)
        positions |= {card["title"]: card["position"] for card in change.json["tasks"]}

    assert list_column("done") == ["First", *(task.title for task in reversed(tasks)), "Last"]


def test_drops_on_the_same_position_keep_their_drop_order(factory, project, owner, list_column):
    tasks = [factory.create_task(project, f"Task {index}") for index in range(2)]
    factory.create_task(project, "Last", status="done", position=6)

    for task in tasks:
        send_move(owner, task, "done", position=5)

    assert list_column("done") == ["Task 0", "Task 1", "Last"]


def test_replayed_move_applies_once(task, member, list_activity):
    moved_at = get_past_time(5)
    first = send_move(member, task, "review", updatedAt=moved_at)

    second = send_move(member, task, "review", updatedAt=moved_at)

    assert second.json["tasks"] == first.json["tasks"]
    assert len(list_activity()) == 1


def test_move_older_than_the_latest_one_is_stale(task, member, owner):
    send_move(owner, task, "done")

    response = send_move(member, task, "review", updatedAt=get_past_time(5))

    assert get_error(response) == (409, "stale_move")
    assert get_status(member, task) == "done"


def test_queued_move_survives_a_later_title_edit(task, member, owner):
    owner.patch(f"/tasks/{task.id}", {"title": "Renamed"})

    assert send_move(member, task, "review", updatedAt=get_past_time(5)).status_code == 200


def test_queued_move_survives_the_replay_of_an_earlier_one(task, member):
    send_move(member, task, "in_progress", updatedAt=get_past_time(9))

    send_move(member, task, "review", updatedAt=get_past_time(8))

    assert get_status(member, task) == "review"


def test_move_from_the_future_does_not_outrank_the_next_one(task, member, owner):
    send_move(member, task, "review", updatedAt=get_now() + timedelta(days=1))

    send_move(owner, task, "done")

    assert get_status(owner, task) == "done"


def test_lock_outranks_recency(factory, project, owner):
    blocker = factory.create_task(project)
    task = factory.create_task(project, depends_on=[blocker], status_updated_at=get_now())

    response = send_move(owner, task, "done", updatedAt=get_past_time(5))

    assert get_error(response) == (409, "task_locked")


def test_refusal_of_the_first_queued_move_leaves_the_others_to_apply(
    factory, project, member, list_column
):
    reassigned = factory.create_task(project, "Reassigned", assignee_id=project.owner_id)
    tasks = [factory.create_task(project, title, assignee_id=member.user.id) for title in "AB"]

    responses = [send_move(member, task, "review") for task in [reassigned, *tasks]]

    assert [response.status_code for response in responses] == [403, 200, 200]
    assert list_column("review") == ["A", "B"]


@pytest.mark.parametrize(
    "body",
    [
        {"status": "blocked"},
        {"position": 2},
        {"status": "done", "position": 1e300},
        {"status": "done", "updatedAt": "2027-03-12T09:00:00"},
    ],
)
def test_malformed_move_is_refused(task, member, body):
    assert get_error(member.patch(f"/tasks/{task.id}", body)) == (422, "invalid_request")


@pytest.mark.parametrize("moved_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
def test_extreme_move_time_leaves_the_task_readable(task, member, moved_at):
    send_move(member, task, "review", updatedAt=moved_at)

    assert member.get(f"/tasks/{task.id}").status_code == 200


def test_task_counts_as_reopened_from_leaving_done_until_it_is_done_again(task, member):
    statuses = ["review", "done", "todo", "in_progress", "done"]

    cards = [send_move(member, task, status).json["tasks"][0] for status in statuses]

    assert [card["wasReopened"] for card in cards] == [False, False, True, True, False]


def test_reopening_a_former_members_task_unassigns_it(project, task, owner, member):
    send_move(member, task, "done")
    owner.delete(f"/projects/{project.id}/members/{member.user.id}")

    [card] = send_move(owner, task, "todo").json["tasks"]

    assert card["assigneeId"] is None


def test_reopening_a_members_task_keeps_its_assignee(task, owner, member):
    send_move(member, task, "done")

    [card] = send_move(owner, task, "todo").json["tasks"]

    assert card["assigneeId"] == str(member.user.id)
