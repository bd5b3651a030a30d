from functools import partial
from uuid import uuid4

import pytest

from tests.api_client import get_error
from tests.concurrency import run_concurrently


@pytest.fixture
def task(factory, project, member):
    steps = [{"text": text, "done": False} for text in ("Scan", "Unlock", "Ride")]
    return factory.create_task(project, assignee_id=member.user.id, tech_steps=steps)


@pytest.fixture
def step_paths(task, member):
    steps = member.get(f"/tasks/{task.id}").json["techSteps"]
    return [f"/tasks/{task.id}/steps/{step['id']}" for step in steps]


def list_steps(client, task):
    steps = client.get(f"/tasks/{task.id}").json["techSteps"]
    return [(step["text"], step["done"]) for step in steps]


def test_tick_updates_the_card(member, step_paths):
    card = member.patch(step_paths[1], {"done": True}).json["tasks"][0]

    assert (card["doneStepCount"], card["stepCount"]) == (1, 3)


def test_concurrent_ticks_all_survive(task, owner, member, step_paths):
    run_concurrently(
        [
            partial(owner.patch, step_paths[0], {"done": True}),
            partial(member.patch, step_paths[2], {"done": True}),
        ]
    )

    assert list_steps(owner, task) == [("Scan", True), ("Unlock", False), ("Ride", True)]


def test_tick_finds_its_step_after_an_earlier_one_is_removed(task, owner, member, step_paths):
    owner.delete(step_paths[0])

    member.patch(step_paths[1], {"done": True})

    assert list_steps(owner, task) == [("Unlock", True), ("Ride", False)]


def test_rewording_a_step_keeps_its_tick(task, member, step_paths):
    member.patch(step_paths[0], {"done": True})

    member.patch(step_paths[0], {"text": " Scan the code "})

    assert list_steps(member, task)[0] == ("Scan the code", True)


def test_removed_step_cannot_be_ticked(member, step_paths):
    member.delete(step_paths[0])

    assert get_error(member.patch(step_paths[0], {"done": True})) == (404, "not_found")


def test_repeated_addition_adds_one_step(task, member, list_activity):
    body = {"id": uuid4(), "text": "Return"}

    for _ in range(2):
        member.post(f"/tasks/{task.id}/steps", body)

    assert list_steps(member, task)[3:] == [("Return", False)]
    assert len(list_activity()) == 1


def test_step_101_is_refused(factory, project, owner):
    task = factory.create_task(project, tech_steps=[{"text": "Scan", "done": False}] * 100)

    response = owner.post(f"/tasks/{task.id}/steps", {"text": "One more"})

    assert get_error(response) == (409, "step_limit_exceeded")


def test_retry_with_edited_text_keeps_the_edit(task, member):
    step_id = uuid4()

    for text in ("Retrun", "Return"):
        member.post(f"/tasks/{task.id}/steps", {"id": step_id, "text": text})

    assert list_steps(member, task)[3:] == [("Return", False)]
