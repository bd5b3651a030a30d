"""Random moves, dependency edits and deletions, compared with rules computed from the board."""

from collections import Counter
from graphlib import CycleError, TopologicalSorter
from random import Random

import pytest

STATUSES = ["todo", "todo", "in_progress", "review", "done"]
TASK_COUNT = 10
OPERATION_COUNT = 120


def has_cycle(dependencies_by_id):
    try:
        TopologicalSorter(dependencies_by_id).prepare()
    except CycleError:
        return True
    return False


def get_dependencies_by_id(cards):
    return {task_id: card["dependsOn"] for task_id, card in cards.items()}


def choose_operation(random, cards):
    """Return the method, task id and body of a request, and the error code that it must get."""
    task_id = random.choice(list(cards))
    card = cards[task_id]
    kind = random.choices(["move", "depend", "delete"], [12, 8, 1])[0]
    if kind == "delete":
        return "DELETE", task_id, None, None
    if kind == "depend":
        dependency_ids = random.sample(list(cards), random.randint(0, 3))
        is_refused = has_cycle(get_dependencies_by_id(cards) | {task_id: dependency_ids})
        code = "dependency_cycle" if is_refused else None
        return "PATCH", task_id, {"dependsOn": dependency_ids}, code
    status = random.choice(STATUSES)
    is_blocked = any(cards[other_id]["status"] != "done" for other_id in card["dependsOn"])
    is_refused = is_blocked and card["status"] == "todo" and status != "todo"
    body = {"status": status, "position": random.choice([None, random.randint(0, 3)])}
    return "PATCH", task_id, body, "task_locked" if is_refused else None


def apply_change(cards, change):
    for task_id in change["deletedTaskIds"]:
        del cards[task_id]
    cards.update((card["id"], card) for card in change["tasks"])


@pytest.mark.parametrize("seed", range(3))
def test_no_cycle_forms_and_no_locked_task_leaves_todo(project, owner, seed):
    random = Random(seed)
    cards = {}
    outcomes = Counter()

    for _ in range(OPERATION_COUNT):
        while len(cards) < TASK_COUNT:
            apply_change(cards, owner.post(f"/projects/{project.id}/tasks", {"title": "New"}).json)
        method, task_id, body, expected_code = choose_operation(random, cards)

        response = owner.send_request(method, f"/tasks/{task_id}", body)

        assert response.json.get("code") == expected_code
        if expected_code is None:
            apply_change(cards, response.json)
        board = owner.get(f"/projects/{project.id}/board").json
        assert {card["id"]: card for card in board["tasks"]} == cards
        assert not has_cycle(get_dependencies_by_id(cards))
        outcomes[expected_code or method] += 1

    assert set(outcomes) == {"PATCH", "DELETE", "dependency_cycle", "task_locked"}
