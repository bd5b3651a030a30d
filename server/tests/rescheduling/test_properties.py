"""Invariants of a reschedule through the API, on seeded random projects."""

from datetime import date, timedelta
from itertools import combinations
from random import Random

import pytest

from planloom.projects.models import Member
from planloom.tasks.models import TaskStatus

TODAY = date(2027, 3, 17)
SKILLS = ["backend", "design", "testing", ""]


@pytest.fixture(params=range(12))
def random_project(request, monkeypatch, factory, project):
    monkeypatch.setattr("planloom.forecast.state.get_today", lambda time_zone: TODAY)
    random = Random(request.param)
    project.working_weekdays = sorted(random.sample(range(1, 8), random.randint(3, 7)))
    for skills in random.sample(SKILLS, 2):
        project.members.append(Member(user=factory.create_user(), skills=skills))
    factory.save(project)
    tasks = []
    for _ in range(random.randint(10, 25)):
        start_date = TODAY + timedelta(days=random.randint(-20, 20))
        due_date = start_date + timedelta(days=random.randint(0, 10))
        task = factory.create_task(
            project,
            f"Do the {random.choice(SKILLS)} work",
            depends_on=random.sample(tasks, min(len(tasks), random.randint(0, 3))),
            status=random.choice([TaskStatus.TODO, TaskStatus.TODO, *TaskStatus]),
            assignee_id=random.choice([None, *(member.user_id for member in project.members)]),
            estimate_days=random.choice([None, 1, 4]),
            start_date=random.choice([None, start_date, start_date]),
            due_date=random.choice([None, due_date, due_date]),
        )
        tasks.append(task)


def assert_dependencies_hold(cards):
    for card in cards.values():
        for dependency_id in cards.keys() & card["dependsOn"]:
            assert cards[dependency_id]["dueDate"] < card["startDate"]


def assert_nobody_is_double_booked(cards):
    for first, second in combinations(cards.values(), 2):
        if first["assigneeId"] and first["assigneeId"] == second["assigneeId"]:
            assert first["dueDate"] < second["startDate"] or second["dueDate"] < first["startDate"]


@pytest.mark.usefixtures("random_project")
@pytest.mark.parametrize("rebalance", [False, True])
def test_reschedule_is_feasible_and_reversible(owner, apply_reschedule, load_cards, rebalance):
    original_cards = load_cards()

    undo_path = apply_reschedule(rebalance=rebalance)

    cards = load_cards()
    unfinished_cards = {key: card for key, card in cards.items() if card["status"] != "done"}
    assert_dependencies_hold(unfinished_cards)
    assert_nobody_is_double_booked(unfinished_cards)
    for task_id, card in cards.items():
        original = original_cards[task_id]
        if card["status"] == "done":
            assert card == original
        if card["status"] == "todo":
            assert card["startDate"] >= TODAY.isoformat()
        if card["status"] != "todo" or not rebalance:
            assert card["assigneeId"] == original["assigneeId"]
    owner.post(undo_path)
    assert load_cards() == original_cards
